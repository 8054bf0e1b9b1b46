import { getReplacedEntries } from "../../src/chatbox/outbox";

const ENTRIES = {
  message: { kind: "message" },
  edit: { kind: "message", waitsInOrder: true },
  link: { kind: "link" },
  clear: { kind: "clear" },
  test: { kind: "test", waitsInOrder: true },
};

it.each([
  ["message", "message", false, true],
  ["message", "message", true, false],
  ["message", "edit", false, false],
  ["edit", "message", false, false],
  ["test", "message", false, false],
  ["link", "message", false, true],
  ["link", "clear", false, false],
  ["clear", "edit", true, true],
  ["clear", "test", false, false],
])(
  "a new %s after a waiting %s, with stacking %s, replaces it: %s",
  (newName, waitingName, isStacking, expected) => {
    expect(
      getReplacedEntries([ENTRIES[waitingName]], ENTRIES[newName], isStacking),
    ).toHaveLength(expected ? 1 : 0);
  },
);
