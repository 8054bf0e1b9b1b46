import { NativeModules } from "react-native";

import { clearHistory } from "../../src/redux/thunks/delete-thunks";
import { sendDraft, typeDraft } from "../../src/redux/thunks/draft-thunks";
import {
  clearChatbox,
  editMessage,
} from "../../src/redux/thunks/message-thunks";
import { startBroadcast } from "../../src/redux/thunks/status-thunks";
import { connectToTarget } from "../../src/redux/thunks/target-thunks";
import { createClockService } from "../../src/services/clock";
import { getTimestampMinutesAgo, OTHER_TARGET } from "../fixtures/records";
import {
  launchBroadcast,
  launchStore,
  launchStoreOnDevice,
} from "../harness/launch-store";
import { startTestDevice } from "../harness/test-device";

const STACKING_ON = { settings: { stackMessages: true } };

it("keeps each message of a fast conversation for its display duration", async () => {
  const app = await launchStore({ stored: STACKING_ON });

  for (const [text, delayMs] of [
    ["the portal is on the left", 400],
    ["wait", 500],
    ["no, right", 3100],
    ["sorry", 0],
  ]) {
    await app.sendText(text);
    await app.advanceTime(delayMs);
  }

  expect(app.udp.getTimeline()).toEqual([
    [0, "the portal is on the left"],
    [1500, "the portal is on the left\nwait\nno, right"],
    [4000, "wait\nno, right\nsorry"],
  ]);
});

it("puts the timer line once, last", async () => {
  const status = {
    showTimer: true,
    sessionStartedAt: getTimestampMinutesAgo(65),
  };
  const app = await launchStore({ stored: { ...STACKING_ON, status } });

  await app.sendText("one");
  await app.sendText("two");
  await app.advanceTime(1500);

  expect(app.listener.getTexts()[1]).toBe("one\ntwo\nOnline: 01:05");
});

it("replaces only the edited line", async () => {
  const app = await launchStore({ stored: STACKING_ON });
  await app.sendText("x".repeat(60));
  await app.sendText("teh");
  await app.advanceTime(3000);

  await app.dispatch(editMessage(app.getState().messages.items[0].id, "the"));

  expect(app.listener.getInputs()[2]).toEqual([
    `${"x".repeat(60)}\nthe`,
    true,
    false,
  ]);
});

it("delays a refresh by 15 s", async () => {
  const app = await launchBroadcast(STACKING_ON);
  await app.advanceTime(2000);

  await app.sendText("hi");
  await app.advanceTime(15_000);

  expect(app.udp.getTimeline()[2]).toEqual([17_000, "AFK"]);
});

it.each([
  ["Clear all history", clearHistory()],
  ["a target switch", connectToTarget(OTHER_TARGET)],
])("does not repeat a displayed message after %s", async (_title, action) => {
  const app = await launchStore({ stored: STACKING_ON });
  await app.sendText("old");

  await app.dispatch(action);
  await app.sendText("new");
  await app.advanceTime(1500);

  expect(app.listener.getTexts()).toEqual(["old", "new"]);
});

describe("with ten messages waiting", () => {
  let app;

  beforeEach(async () => {
    app = await launchStore({ stored: STACKING_ON });
    for (let index = 0; index <= 10; index += 1) {
      await app.sendText(`message ${index}`);
    }
  });

  it("keeps the draft of a further send", async () => {
    await app.dispatch(typeDraft("one more"));

    await app.dispatch(sendDraft());

    expect(app.getState().draft.text).toBe("one more");
  });

  it("reports that a further send is refused", async () => {
    await app.sendText("one more");

    expect(app.getState().toast.messageKey).toBe("toasts.outboxFull");
  });

  it("refuses Start", async () => {
    await app.dispatch(startBroadcast());

    expect(app.getState().status.state).toBe("idle");
  });

  it("sends Clear first, and repeats nothing after it", async () => {
    await app.dispatch(clearChatbox());
    await app.sendText("new");
    await app.advanceTime(3000);

    expect(app.listener.getTexts()).toEqual(["message 0", "", "new"]);
  });

  it("marks the waiting messages as replaced on Clear", async () => {
    await app.dispatch(clearChatbox());

    expect(
      app
        .getHistory()
        .slice(1)
        .map(([, result]) => result),
    ).toEqual(Array(10).fill("replaced"));
  });
});

it.each([
  [2999, true],
  [3000, false],
])(
  "%i ms after a message and backgrounding, holds the wake lock: %s",
  async (delayMs, expected) => {
    const device = await startTestDevice({ stored: STACKING_ON });
    device.services.clock = createClockService();
    const app = await launchStoreOnDevice(device);
    await app.sendText("brb");

    await app.setForeground(false);
    await app.advanceTime(delayMs);

    expect(NativeModules.RNBackgroundTimer.isWakeLockHeld).toBe(expected);
  },
);
