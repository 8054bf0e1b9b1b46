import { hotspotConfirmed } from "../../src/redux/slices/device-slice";
import { settingsChanged } from "../../src/redux/slices/settings-slice";
import { timerToggled } from "../../src/redux/slices/status-slice";
import {
  clearHistory,
  deleteMessage,
  deleteTarget,
} from "../../src/redux/thunks/delete-thunks";
import {
  clearChatbox,
  editMessage,
  retryMessage,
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

it("sends silently when the notification sound is off", async () => {
  const app = await launchStore({
    stored: { settings: { notifySound: false } },
  });

  await app.sendText("hello");

  expect(app.listener.getInputs()).toEqual([["hello", true, false]]);
});

describe("an Arabic message", () => {
  let app;

  beforeEach(async () => {
    app = await launchStore();
    await app.sendText("مرحبا");
  });

  it("is sent shaped and in visual order", () => {
    expect(app.listener.getTexts()).toEqual(["\ufe8e\ufe92\ufea3\ufeae\ufee3"]);
  });

  it("is stored in logical order", () => {
    expect(app.getHistory()).toEqual([["مرحبا", "sent"]]);
  });
});

it("does not change the new target's state on a late failure for the previous one", async () => {
  const app = await launchStore();
  let rejectSend;
  jest.spyOn(app.udp, "sendDatagram").mockReturnValueOnce(
    new Promise((_resolve, reject) => {
      rejectSend = reject;
    }),
  );
  await app.sendText("hello");
  await app.dispatch(connectToTarget(OTHER_TARGET));

  rejectSend(new Error("UDP send timed out"));
  await app.advanceTime(0);

  expect(app.getState().connection.status).toBe("ready");
});

it("drops the oldest row beyond 50", async () => {
  const items = Array.from({ length: 50 }, (_, index) =>
    createMessageRecord(`row ${index + 1}`),
  );
  const app = await launchStore({ stored: { messages: { items } } });

  await app.sendText("newest");

  expect(app.getHistory()).toHaveLength(50);
  expect(app.getHistory()[0]).toEqual(["row 49", "sent"]);
});

it("sends the timer line but keeps it out of the history", async () => {
  const app = await launchStore({ stored: TIMER_ON });

  await app.sendText("hello");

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

  it("has no timer line", () => {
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
    await app.sendText("first");
    await app.sendText("second");
  });

  it("has the result queued", () => {
    expect(app.getHistory()[1]).toEqual(["second", "queued"]);
  });

  it("is marked as replaced by a newer one", async () => {
    await app.sendText("third");

    expect(app.getHistory()[1]).toEqual(["second", "replaced"]);
  });

  it("shows a toast when a newer one replaces it", async () => {
    await app.sendText("third");

    expect(app.getState().toast.messageKey).toBe("toasts.messageReplaced");
  });

  it.each([
    ["a target switch", () => app.dispatch(connectToTarget(OTHER_TARGET))],
    ["its target's deletion", () => app.dispatch(deleteTarget(TARGET.id))],
    ["a shutdown", () => app.shutDownApp()],
  ])("fails on %s and is never posted", async (_title, interrupt) => {
    await interrupt();
    await app.setForeground(true);
    await app.advanceTime(5000);

    expect(app.getHistory()[1]).toEqual(["second", "failed"]);
    expect(app.listener.getTexts()).toEqual(["first"]);
  });

  it("is sent within 2 s of backgrounding", async () => {
    await app.setForeground(false);
    await app.advanceTime(1500);

    expect(app.listener.getTexts()).toEqual(["first", "second"]);
  });

  it("is never sent after Clear all history", async () => {
    await app.dispatch(clearHistory());
    await app.advanceTime(5000);

    expect(app.listener.getTexts()).toEqual(["first"]);
  });

  it("is reported as cleared when Clear chatbox replaces it", async () => {
    await app.dispatch(clearChatbox());

    expect(app.getState().toast.messageKey).toBe("toasts.messageCleared");
  });

  it("reports a canceled Clear without referring to History", async () => {
    await app.dispatch(clearChatbox());

    await app.dispatch(connectToTarget(OTHER_TARGET));

    expect(app.getState().toast.messageKey).toBe("toasts.clearCanceled");
  });

  it.each([
    ["is replaced", () => app.sendText("third")],
    ["fails", () => Object.assign(app.udp, { isFailing: true })],
  ])("plays the failure vibration when it %s", async (_title, interrupt) => {
    await interrupt();
    await app.advanceTime(1500);

    expect(app.services.haptics.playFailureFeedback).toHaveBeenCalledTimes(1);
  });

  it("is retained on a reconnection to the same target", async () => {
    await app.dispatch(connectToTarget(TARGET));
    await app.advanceTime(1500);

    expect(app.listener.getTexts()).toEqual(["first", "second"]);
  });
});

it("fails a queued message whose timer was suspended in the background", async () => {
  const app = await launchStore();
  app.services.clock.setTimeout = () => 0;
  await app.sendText("first");
  await app.sendText("second");
  await app.setForeground(false);
  await app.advanceTime(60_000);

  await app.setForeground(true);

  expect(app.getHistory()[1]).toEqual(["second", "failed"]);
});

describe("after a socket error", () => {
  let app;

  beforeEach(async () => {
    app = await launchStore({ stored: TIMER_ON });
    app.udp.isFailing = true;
    await app.sendText("hello");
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
    await app.sendText("again");

    expect(app.getState().connection).toMatchObject({
      status: "ready",
      lastError: null,
    });
  });

  it("retries with the current sound setting and the original's timer line", async () => {
    await app.dispatch(settingsChanged({ notifySound: false }));
    await app.dispatch(timerToggled());

    await app.dispatch(retryMessage(app.getState().messages.items[0]));

    expect(app.listener.getInputs()).toEqual([
      ["hello\nOnline: 01:06", true, false],
    ]);
  });
});

describe("the network type", () => {
  it.each([
    ["wifi", "sent"],
    ["ethernet", "sent"],
    ["cellular", "failed"],
    ["none", "failed"],
  ])("%s produces the result %s", async (networkType, expectedResult) => {
    const app = await launchStore({ networkType });

    await app.sendText("hello");

    expect(app.getHistory()).toEqual([["hello", expectedResult]]);
  });

  it("is checked again when a queued message is due", async () => {
    const app = await launchStore();
    await app.sendText("first");
    await app.sendText("second");

    await app.setNetworkType("cellular");
    await app.advanceTime(1500);

    expect(app.listener.getTexts()).toEqual(["first"]);
  });

  it("ends a confirmed hotspot when it changes", async () => {
    const app = await launchStore({ networkType: "none" });
    await app.dispatch(hotspotConfirmed());

    await app.setNetworkType("cellular");
    await app.sendText("hello");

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

it.each([
  ["video", "https://video.example/a", [false, false]],
  ["status", "AFK", [true, true]],
])(
  "retries a %s row with the flags of its kind",
  async (source, text, expectedFlags) => {
    const row = createMessageRecord(text, { source, result: "failed" });
    const app = await launchStore({ stored: { messages: { items: [row] } } });

    await app.dispatch(retryMessage(row));

    expect(app.listener.getInputs()).toEqual([[text, ...expectedFlags]]);
  },
);

it("loads a link that was queued at a crash as failed", async () => {
  const previousApp = await launchStore();
  await previousApp.sendText("first");
  await previousApp.dispatch(sendVideoUrl("https://video.example/a"));

  const app = await previousApp.restart({ isCrash: true });

  expect(app.getState().videoLinks.items).toMatchObject([{ result: "failed" }]);
});

describe("an edit", () => {
  function launchWithRow(fields) {
    const items = [createMessageRecord("teh", { id: "a", ...fields })];
    return launchStore({ stored: { ...TIMER_ON, messages: { items } } });
  }

  it.each([
    [true, "the\nOnline: 01:05"],
    [false, "the"],
  ])(
    "of a row with hasTimerLine %s sends %j",
    async (hasTimerLine, expectedText) => {
      const app = await launchWithRow({ hasTimerLine });

      await app.dispatch(editMessage("a", "the"));

      expect(app.listener.getTexts()).toEqual([expectedText]);
    },
  );

  it("gets a row if the original was deleted", async () => {
    const app = await launchWithRow();
    await app.dispatch(deleteMessage("a"));

    await app.dispatch(editMessage("a", "the"));

    expect(app.getHistory()).toEqual([["the", "sent"]]);
  });
});
