import { fireEvent, screen } from "@testing-library/react-native";

import { createTextRecords, OTHER_TARGET, TARGET } from "../fixtures/records";
import {
  advanceTime,
  renderApp,
  runAndSettle,
  sendText,
} from "../harness/render-app";

// By label, because a query by role also matches a history row with the same text.
function pressButton(label) {
  return runAndSettle(() => fireEvent.press(screen.getByLabelText(label)));
}

async function pressTwice(firstName, secondName, delayMs = 150) {
  await pressButton(firstName);
  await advanceTime(delayMs);
  await pressButton(secondName);
  await advanceTime(1500);
}

it.each([
  ["Yes", 399, ["Yes"]],
  ["Yes", 400, ["Yes", "Yes"]],
  ["No", 0, ["Yes", "No"]],
])(
  "after the phrase Yes, pressing %s at %i ms sends %j",
  async (name, delayMs, expectedTexts) => {
    const { listener } = await renderApp();

    await pressTwice("Yes", name, delayMs);

    expect(listener.getTexts()).toEqual(expectedTexts);
  },
);

it("does not guard Send", async () => {
  const { listener } = await renderApp();

  await sendText("one");
  await sendText("two");
  await advanceTime(1500);

  expect(listener.getTexts()).toEqual(["one", "two"]);
});

describe("on Status", () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderApp({
      url: "/status-message",
      stored: { status: { text: "AFK" } },
    }));
    await pressTwice("Start", "Stop");
  });

  it("ignores Stop at the position of Start", () => {
    expect(storage.readSlice("status").state).toBe("broadcasting");
  });

  it("ignores Start at the position of Stop", async () => {
    await pressTwice("Stop", "Start");

    expect(storage.readSlice("status").state).toBe("idle");
  });
});

it.each([
  ["phrases", "/edit-phrases", createTextRecords(2)],
  ["savedStatuses", "/saved-statuses", createTextRecords(2)],
  ["targets", "/connect", [OTHER_TARGET, TARGET]],
])("ignores the next row's bin in %s", async (sliceName, url, items) => {
  const { storage } = await renderApp({
    url,
    stored: { [sliceName]: { items } },
  });

  await pressTwice(
    ...items.map(({ text, label }) => `Delete ${text ?? label}`),
  );

  expect(storage.readSlice(sliceName).items).toMatchObject([items[1]]);
});
