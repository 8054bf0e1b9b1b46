import { selectActiveTarget } from "../../src/redux/slices/targets-slice";
import { assertForAllScenarios, SEND_EVENTS } from "../harness/send-scenarios";

const {
  sendMessage,
  typeCharacter,
  emptyDraft,
  endFaults,
  sendChunks,
  requestChunk,
  sendTest,
} = SEND_EVENTS;
const NUMBERED_TEXTS = /(?:message|chunk) \w+\./g;

function createStoredState(stackMessages) {
  return {
    status: { text: "AFK", showTimer: true, intervalSec: 3 },
    settings: { liveTyping: true, stackMessages },
    draft: { text: "private" },
  };
}

/** Returns each numbered message or chunk in `texts` once, in order of first occurrence. */
function listNumberedTexts(texts) {
  return [...new Set(texts.join("\n").match(NUMBERED_TEXTS))];
}

describe.each([false, true])(
  "for any events, with stacking %s",
  (isStacking) => {
    const options = {
      stored: createStoredState(isStacking),
      // Repeated events are more likely, so that most runs spend time sending.
      events: [
        ...Object.values(SEND_EVENTS),
        ...Array(5).fill(sendMessage),
        typeCharacter,
        emptyDraft,
        endFaults,
        endFaults,
      ],
      settleMs: 120_000,
    };

    it("never sends two packets less than 1,500 ms apart", () =>
      assertForAllScenarios(options, ({ udp }) => {
        const times = udp.getTimeline().map(([time]) => time);
        const gaps = times.slice(1).map((time, index) => time - times[index]);
        expect(Math.min(...gaps)).toBeGreaterThanOrEqual(1500);
      }));

    it("never sends more than 144 units", () =>
      assertForAllScenarios(options, ({ listener }) => {
        expect(
          listener.getTexts().filter(({ length }) => length > 144),
        ).toEqual([]);
      }));

    it("ends with no row queued", () =>
      assertForAllScenarios(options, (app) => {
        expect(
          app.getHistory().filter(([, result]) => result === "queued"),
        ).toEqual([]);
      }));

    it("marks as sent exactly the messages and chunks that the listener received", () =>
      assertForAllScenarios(options, (app) => {
        const sentTexts = app
          .getHistory()
          .filter(([, result]) => result === "sent")
          .map(([text]) => text);
        expect(listNumberedTexts(sentTexts).sort()).toEqual(
          listNumberedTexts(app.listener.getTexts()).sort(),
        );
      }));

    it("sends no refresh while idle or paused", () =>
      assertForAllScenarios(options, ({ udp }) => {
        const refreshes = udp
          .getInputDatagrams()
          .filter(({ text, notify }) => text.startsWith("AFK") && !notify);
        expect(
          refreshes
            .map(({ state }) => state.status.state)
            .filter((value) => value !== "broadcasting"),
        ).toEqual([]);
      }));

    it("never sends restored, refilled or dictated text as live text", () =>
      assertForAllScenarios(options, ({ listener }) => {
        expect(listener.getTexts().join()).not.toContain("private");
      }));

    it("addresses every datagram to the active target's IP", () =>
      assertForAllScenarios(options, ({ udp, services }) => {
        const datagrams = [...udp.datagrams, ...services.mdns.queries];
        expect(datagrams.map(({ ip }) => ip)).toEqual(
          datagrams.map(({ state }) => selectActiveTarget(state).ip),
        );
      }));
  },
);

it("never replaces a message with a chunk, a refresh or live text", () => {
  const sendIfOutboxIsEmpty = (app, index) =>
    app.getState().chatbox.outbox.length === 0 && sendMessage(app, index);
  const events = [sendIfOutboxIsEmpty, sendChunks, typeCharacter, emptyDraft];

  return assertForAllScenarios(
    { stored: createStoredState(false), events, settleMs: 3000 },
    (app) => {
      expect(
        app
          .getHistory()
          .filter(
            ([text, result]) => text.startsWith("message") && result !== "sent",
          ),
      ).toEqual([]);
    },
  );
});

describe("with stacking on and no fault, Clear, link or Start", () => {
  const options = {
    stored: createStoredState(true),
    events: [
      ...Array(5).fill(sendMessage),
      sendChunks,
      requestChunk,
      sendTest,
      typeCharacter,
      emptyDraft,
    ],
    // As many as the outbox holds, so that none is refused.
    stepCount: 10,
  };

  const getMessages = (app) =>
    app
      .getHistory()
      .map(([text]) => text)
      .filter((text) => text.startsWith("message"));

  it("delivers every message in order", () =>
    assertForAllScenarios(options, (app) => {
      expect(
        listNumberedTexts(app.listener.getTexts()).filter((text) =>
          text.startsWith("message"),
        ),
      ).toEqual(listNumberedTexts(getMessages(app)));
    }));

  it("keeps every message in the bubble for its display duration", () =>
    assertForAllScenarios(options, (app) => {
      const packets = app.udp
        .getInputDatagrams()
        .filter(({ sendImmediately }) => sendImmediately);
      for (const message of getMessages(app)) {
        const firstIndex = packets.findIndex(({ text }) =>
          text.includes(message),
        );
        const removedAt =
          packets.slice(firstIndex).find(({ text }) => !text.includes(message))
            ?.sentAt ?? Infinity;
        const readingMs = message.replaceAll("あ", "..").length * 100;
        expect(removedAt - packets[firstIndex].sentAt).toBeGreaterThanOrEqual(
          Math.min(Math.max(readingMs, 3000), 20_000),
        );
      }
    }));
});
