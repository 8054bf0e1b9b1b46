import {
  chunkedSendPaused,
  chunkedSendResumed,
  nextChunkRequested,
} from "../../src/redux/slices/chatbox-slice";
import {
  cancelChunkedSend,
  sendChunks,
} from "../../src/redux/thunks/chunk-thunks";
import { typeDraft } from "../../src/redux/thunks/draft-thunks";
import { clearChatbox } from "../../src/redux/thunks/message-thunks";
import { connectToTarget } from "../../src/redux/thunks/target-thunks";
import { OTHER_TARGET } from "../fixtures/records";
import { launchBroadcast, launchStore } from "../harness/launch-store";

const LONG_CHUNK = "x".repeat(100);
const CHUNKS = [LONG_CHUNK, "two", "three"];
const PACKETS = [`${LONG_CHUNK} (1/3)`, "two (2/3)", "three (3/3)"];

it("sends no refresh between chunks", async () => {
  const app = await launchBroadcast({ status: { intervalSec: 3 } });

  await app.dispatch(sendChunks(CHUNKS, "typed"));
  await app.advanceTime(17_500);

  expect(app.listener.getTexts()).toEqual(["AFK", ...PACKETS, "AFK"]);
});

it("sends no live text between chunks", async () => {
  const app = await launchStore({ stored: { settings: { liveTyping: true } } });
  await app.dispatch(sendChunks(CHUNKS, "typed"));

  await app.dispatch(typeDraft("next"));
  await app.advanceTime(30_000);

  expect(app.listener.getTexts()).toEqual([...PACKETS, "next"]);
});

describe("after the first chunk", () => {
  let app;

  beforeEach(async () => {
    app = await launchStore({ stored: { status: { showTimer: true } } });
    await app.dispatch(sendChunks(CHUNKS, "typed"));
  });

  it("displays each chunk for its display duration, and at least 3 s", async () => {
    await app.advanceTime(30_000);

    expect(app.udp.getTimeline()).toEqual([
      [0, PACKETS[0]],
      [10_000, PACKETS[1]],
      [13_000, PACKETS[2]],
    ]);
  });

  it("holds a keep-awake tag", () => {
    expect([...app.services.keepAwake.activeTags]).toEqual(["chunked-send"]);
  });

  it("has a row, with no marker, only for the sent chunk", () => {
    expect(app.getHistory()).toEqual([[LONG_CHUNK, "sent"]]);
  });

  it("ends after the last chunk's display duration", async () => {
    await app.advanceTime(16_000);

    expect(app.storage.readSlice("chatbox").chunkedSend).toBeNull();
  });

  it("sends the next chunk at the rate limit on Next part", async () => {
    await app.dispatch(nextChunkRequested());
    await app.advanceTime(1500);

    expect(app.udp.getTimeline()[1]).toEqual([1500, PACKETS[1]]);
  });

  it("sends exactly one chunk on Next part while paused", async () => {
    await app.dispatch(chunkedSendPaused());

    await app.dispatch(nextChunkRequested());
    await app.advanceTime(30_000);

    expect(app.listener.getTexts()).toEqual(PACKETS.slice(0, 2));
  });

  it("repeats the last chunk if a message interrupts it", async () => {
    await app.advanceTime(14_500);

    await app.sendText("Yes");
    await app.advanceTime(30_000);

    expect(app.listener.getTexts()).toEqual([
      ...PACKETS,
      "Yes\nOnline: 00:00",
      PACKETS[2],
    ]);
  });

  describe("and a message", () => {
    beforeEach(async () => {
      await app.sendText("Yes");
      await app.advanceTime(30_000);
    });

    it("continues with the interrupted chunk", () => {
      expect(app.udp.getTimeline().slice(1)).toEqual([
        [1500, "Yes\nOnline: 00:00"],
        [4500, PACKETS[0]],
        [14_500, PACKETS[1]],
        [17_500, PACKETS[2]],
      ]);
    });

    it("notifies only for the first chunk's first send and the message", () => {
      expect(app.listener.getInputs().map(([, , notify]) => notify)).toEqual([
        true,
        true,
        false,
        false,
        false,
      ]);
    });

    it("adds no second row for the repeated chunk", () => {
      expect(app.getHistory().map(([text]) => text)).toEqual([
        LONG_CHUNK,
        "Yes",
        "two",
        "three",
      ]);
    });
  });

  describe.each([
    ["Pause", () => app.dispatch(chunkedSendPaused())],
    ["backgrounding", () => app.setForeground(false)],
    ["Wi-Fi loss", () => app.setNetworkType("none")],
    ["a target switch", () => app.dispatch(connectToTarget(OTHER_TARGET))],
    ["Clear chatbox", () => app.dispatch(clearChatbox())],
    ["a socket error", () => Object.assign(app.udp, { isFailing: true })],
    [
      "a crash",
      async () => {
        app = await app.restart({ isCrash: true });
      },
    ],
  ])("and %s", (_title, interrupt) => {
    const getChunkPackets = () => app.listener.getTexts().filter(Boolean);

    beforeEach(async () => {
      await interrupt();
      await app.advanceTime(15_000);
      app.udp.isFailing = false;
      await app.setNetworkType("wifi");
      await app.setForeground(true);
      await app.advanceTime(30_000);
    });

    it("does not continue automatically", () => {
      expect(getChunkPackets()).toEqual([PACKETS[0]]);
    });

    it("continues on Resume", async () => {
      await app.dispatch(chunkedSendResumed());
      await app.advanceTime(3000);

      expect(getChunkPackets()).toEqual(PACKETS);
    });
  });

  describe.each([
    ["Cancel", cancelChunkedSend()],
    ["a newer chunked send", sendChunks(["a", "b"], "typed")],
  ])("and %s", (_title, action) => {
    beforeEach(() => app.dispatch(action));

    it("keeps the unsent chunks as replaced rows", () => {
      expect(app.getHistory().slice(1)).toEqual([
        ["two", "replaced"],
        ["three", "replaced"],
      ]);
    });

    it("shows no error", () => {
      expect(app.getState().toast).toBeNull();
    });
  });
});
