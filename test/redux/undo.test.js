import {
  deleteMessage,
  deletePhrase,
  deleteTarget,
} from "../../src/redux/thunks/delete-thunks";
import { refillDraft, typeDraft } from "../../src/redux/thunks/draft-thunks";
import { addPhrase } from "../../src/redux/thunks/phrase-thunks";
import { connectToTarget } from "../../src/redux/thunks/target-thunks";
import { undoToastActions } from "../../src/redux/thunks/undo-thunks";
import {
  createMessageRecord,
  createTextRecords,
  OTHER_TARGET,
  TARGET,
} from "../fixtures/records";
import { launchStore } from "../harness/launch-store";

let app;

async function dispatchAndUndo(...actions) {
  for (const action of [...actions, undoToastActions()]) {
    await app.dispatch(action);
  }
  return app.getState();
}

beforeEach(async () => {
  app = await launchStore({
    stored: {
      targets: { items: [TARGET, OTHER_TARGET] },
      phrases: { items: createTextRecords(30), isCustomized: true },
      messages: { items: [createMessageRecord("hello")] },
    },
  });
});

it("restores every deletion of one toast at its index", async () => {
  const { phrases } = await dispatchAndUndo(
    deletePhrase("2"),
    deletePhrase("3"),
    deletePhrase("1"),
  );

  expect(phrases.items).toEqual(createTextRecords(30));
});

it("restores nothing that an expired toast reported", async () => {
  await app.dispatch(deleteMessage("hello"));
  await app.advanceTime(6000);

  const { messages } = await dispatchAndUndo(deletePhrase("1"));

  expect(messages.items).toEqual([]);
});

it("makes a deleted active target active again", async () => {
  const { targets } = await dispatchAndUndo(deleteTarget(TARGET.id));

  expect(targets.items).toEqual([TARGET, OTHER_TARGET]);
});

it.each([
  [
    "both targets",
    [deleteTarget(TARGET.id), deleteTarget(OTHER_TARGET.id)],
    "192.168.1.20",
  ],
  ["an inactive target", [deleteTarget(OTHER_TARGET.id)], "192.168.1.20"],
  [
    "a target that another has replaced",
    [deleteTarget(TARGET.id), connectToTarget(OTHER_TARGET)],
    "192.168.1.31",
  ],
])(
  "does not redirect messages by restoring %s",
  async (_title, actions, expectedIp) => {
    await dispatchAndUndo(...actions);

    await app.sendText("hi");

    expect(app.udp.getInputDatagrams()).toMatchObject([{ ip: expectedIp }]);
  },
);

it("creates no second target with the same address", async () => {
  const { targets } = await dispatchAndUndo(
    deleteTarget(OTHER_TARGET.id),
    connectToTarget(OTHER_TARGET),
  );

  expect(targets.items).toHaveLength(2);
});

it("creates no second phrase with the same text", async () => {
  const { phrases } = await dispatchAndUndo(
    deletePhrase("2"),
    deletePhrase("1"),
    addPhrase("text 1"),
  );

  expect(phrases.items.filter(({ text }) => text === "text 1")).toHaveLength(1);
});

it("does not exceed a list's limit", async () => {
  const { phrases } = await dispatchAndUndo(
    deletePhrase("1"),
    addPhrase("new"),
  );

  expect(phrases.items.map(({ text }) => text).slice(28)).toEqual([
    "text 30",
    "new",
  ]);
});

it("reports when it could not restore an item", async () => {
  const { toast } = await dispatchAndUndo(deletePhrase("1"), addPhrase("new"));

  expect(toast.messageKey).toBe("toasts.undoRefused");
});

it.each([
  [
    "two refills",
    [typeDraft("mine"), refillDraft("a"), refillDraft("b")],
    "mine",
  ],
  [
    "an edited refill",
    [typeDraft("mine"), refillDraft("a"), typeDraft("a!"), refillDraft("b")],
    "a!",
  ],
])(
  "restores the last written text after %s",
  async (_title, actions, expectedText) => {
    const { draft } = await dispatchAndUndo(...actions);

    expect(draft.text).toBe(expectedText);
  },
);
