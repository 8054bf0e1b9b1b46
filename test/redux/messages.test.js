import { hotspotConfirmed } from "../../src/redux/slices/device-slice";
import { settingsChanged } from "../../src/redux/slices/settings-slice";
import { timerToggled } from "../../src/redux/slices/status-slice";
import {
  clearChatbox,
  retryMessage,
  sendChatMessage,
} from "../../src/redux/thunks/message-thunks";
import { connectToTarget } from "../../src/redux/thunks/target-thunks";
import { sendVideoUrl } from "../../src/redux/thunks/video-thunks";
import {
  createMessageRecord,
  getTimestampMinutesAgo,
  OTHER_TARGET,
  TARGET,
} from "../fixtures/records";
import { launchStore } from "../harness/launch-store";

const TIMER_ON = {
  status: { showTimer: true, sessionStartedAt: getTimestampMinutesAgo(65) },
};

const sendTyped = (text) => sendChatMessage(text, "typed");

it("sends silently when the notification sound is off", async () => {
  const app = await launchStore({
    stored: { settings: { notifySound: false } },
  });

  await app.dispatch(sendTyped("hello"));

  expect(app.listener.getInputs()).toEqual([["hello", true, false]]);
});

it("drops the oldest row beyond 50", async () => {
  const items = Array.from({ length: 50 }, (_, index) =>
    createMessageRecord(`row ${index + 1}`),
  );
  const app = await launchStore({ stored: { messages: { items } } });

  await app.dispatch(sendTyped("newest"));

  expect(app.getHistory()).toHaveLength(50);
  expect(app.getHistory()[0]).toEqual(["row 49", "sent"]);
});

it("sends the timer line but keeps it out of the history", async () => {
  const app = await launchStore({ stored: TIMER_ON });

  await app.dispatch(sendTyped("hello"));

  expect(app.listener.getTexts()).toEqual(["hello\nOnline: 01:05"]);
  expect(app.getHistory()).toEqual([["hello", "sent"]]);
});

it("adds no history row for Clear chatbox", async () => {
  const app = await launchStore();

  await app.dispatch(clearChatbox());

  expect(app.getHistory()).toEqual([]);
});

describe("a video link", () => {
  let app;

  beforeEach(async () => {
    app = await launchStore({ stored: TIMER_ON });
    await app.dispatch(sendVideoUrl("https://video.example/a"));
  });

  it("gets no timer line", () => {
    expect(app.listener.getTexts()).toEqual(["https://video.example/a"]);
  });

  it("adds a video row to the history", () => {
    expect(app.getState().messages.items).toMatchObject([
      { source: "video", result: "sent" },
    ]);
  });
});

describe("a queued message", () => {
  let app;

  beforeEach(async () => {
    app = await launchStore();
    await app.dispatch(sendTyped("first"));
    await app.dispatch(sendTyped("second"));
  });

  it("is not called sent before it is", () => {
    expect(app.getHistory()[1]).toEqual(["second", "queued"]);
  });

  it("is marked as replaced by a newer one", async () => {
    await app.dispatch(sendTyped("third"));

    expect(app.getHistory()[1]).toEqual(["second", "replaced"]);
  });

  it("is reported to the player when a newer one replaces it", async () => {
    await app.dispatch(sendTyped("third"));

    expect(app.getState().toast.messageKey).toBe("toasts.messageReplaced");
  });

  it.each([
    ["a target switch", () => app.dispatch(connectToTarget(OTHER_TARGET))],
    ["backgrounding", () => app.setForeground(false)],
  ])("fails on %s and is never posted", async (_title, interrupt) => {
    await interrupt();
    await app.setForeground(true);
    await app.advanceTime(5000);

    expect(app.getHistory()[1]).toEqual(["second", "failed"]);
    expect(app.listener.getTexts()).toEqual(["first"]);
  });

  it("survives a reconnection to the same target", async () => {
    await app.dispatch(connectToTarget(TARGET));
    await app.advanceTime(1500);

    expect(app.listener.getTexts()).toEqual(["first", "second"]);
  });
});

describe("after a socket error", () => {
  let app;

  beforeEach(async () => {
    app = await launchStore({ stored: TIMER_ON });
    app.udp.isFailing = true;
    await app.dispatch(sendTyped("hello"));
    app.udp.isFailing = false;
    await app.advanceTime(60_000);
  });

  it("sets the connection state to error", () => {
    expect(app.getState().connection).toMatchObject({
      status: "error",
      lastError: "UDP send to 192.168.1.20:9000 failed: simulated error",
    });
  });

  it("retries nothing automatically", () => {
    expect(app.listener.getTexts()).toEqual([]);
  });

  it("restores ready on the next success", async () => {
    await app.dispatch(sendTyped("again"));

    expect(app.getState().connection).toMatchObject({
      status: "ready",
      lastError: null,
    });
  });

  it("retries with the original sound and timer line", async () => {
    await app.dispatch(settingsChanged({ notifySound: false }));
    await app.dispatch(timerToggled());

    await app.dispatch(retryMessage(app.getState().messages.items[0]));

    expect(app.listener.getInputs()).toEqual([
      ["hello\nOnline: 01:06", true, true],
    ]);
  });
});

describe("the network type", () => {
  it.each([
    ["wifi", "sent"],
    ["ethernet", "sent"],
    ["cellular", "failed"],
    ["none", "failed"],
  ])("%s gives the result %s", async (networkType, expectedResult) => {
    const app = await launchStore({ networkType });

    await app.dispatch(sendTyped("hello"));

    expect(app.getHistory()).toEqual([["hello", expectedResult]]);
  });

  it("is checked again when a queued message is due", async () => {
    const app = await launchStore();
    await app.dispatch(sendTyped("first"));
    await app.dispatch(sendTyped("second"));

    await app.setNetworkType("cellular");
    await app.advanceTime(1500);

    expect(app.listener.getTexts()).toEqual(["first"]);
  });

  it("ends a confirmed hotspot when it changes", async () => {
    const app = await launchStore({ networkType: "none" });
    await app.dispatch(hotspotConfirmed());

    await app.setNetworkType("cellular");
    await app.dispatch(sendTyped("hello"));

    expect(app.listener.getTexts()).toEqual([]);
  });
});

it.each([
  ["a network change", (app) => app.setNetworkType("ethernet")],
  ["backgrounding", (app) => app.setForeground(false)],
])("discards the socket on %s", async (_title, changeDevice) => {
  const app = await launchStore();
  app.udp.discardSocket.mockClear();

  await changeDevice(app);

  expect(app.udp.discardSocket).toHaveBeenCalledTimes(1);
});
