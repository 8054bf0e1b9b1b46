import { sendDraft, typeDraft } from "../../src/redux/thunks/draft-thunks";
import { launchStore } from "../harness/launch-store";

let app;

function getTypingStatesAfterProbe() {
  return app.listener.getTypingStates().slice(1);
}

beforeEach(async () => {
  app = await launchStore();
  await app.dispatch(typeDraft("h"));
});

it("sends true on the first keystroke", () => {
  expect(getTypingStatesAfterProbe()).toEqual([true]);
});

it.each([
  [1999, [true]],
  [2000, [true, true]],
])(
  "after another keystroke at %i ms has sent %j",
  async (delayMs, expectedStates) => {
    await app.advanceTime(delayMs);

    await app.dispatch(typeDraft("he"));

    expect(getTypingStatesAfterProbe()).toEqual(expectedStates);
  },
);

it.each([
  [2999, [true]],
  [3000, [true, false]],
])("after %i ms idle has sent %j", async (idleMs, expectedStates) => {
  await app.advanceTime(idleMs);

  expect(getTypingStatesAfterProbe()).toEqual(expectedStates);
});

it.each([
  ["Send", () => app.dispatch(sendDraft())],
  ["emptying the box", () => app.dispatch(typeDraft(""))],
  ["backgrounding", () => app.setForeground(false)],
])("sends false immediately on %s", async (_title, stopTyping) => {
  await stopTyping();

  expect(getTypingStatesAfterProbe()).toEqual([true, false]);
});

it("sends no second false on backgrounding", async () => {
  await app.advanceTime(3000);

  await app.setForeground(false);

  expect(getTypingStatesAfterProbe()).toEqual([true, false]);
});
