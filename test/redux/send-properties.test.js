import * as fc from "fast-check";

import { transcriptAppended } from "../../src/redux/slices/draft-slice";
import { refillDraft, typeDraft } from "../../src/redux/thunks/draft-thunks";
import {
  sendChatMessage,
  sendChunks,
} from "../../src/redux/thunks/message-thunks";
import {
  startBroadcast,
  stopBroadcast,
} from "../../src/redux/thunks/status-thunks";
import { launchStore } from "../harness/launch-store";
import { PROPERTY_OPTIONS } from "../harness/property";

const MANUAL_EVENT_NAMES = ["sendMessage", "sendChunks", "start"];

const EVENTS = {
  sendMessage: (app, index) =>
    app.dispatch(sendChatMessage(`message ${index}`, "typed")),
  sendChunks: (app, index) =>
    app.dispatch(
      sendChunks([`message ${index}a`, `message ${index}b`], "typed"),
    ),
  async start(app) {
    const { device, status } = app.getState();
    if (device.isForeground && !status.foreverOn) {
      await app.dispatch(startBroadcast());
    }
  },
  stop: (app) => app.dispatch(stopBroadcast()),
  typeCharacter: (app) =>
    app.dispatch(typeDraft(`${app.getState().draft.text}k`)),
  emptyDraft: (app) => app.dispatch(typeDraft("")),
  dictate: (app) => app.dispatch(transcriptAppended("private")),
  refill: (app) => app.dispatch(refillDraft("private")),
  loseWifi: (app) => app.setNetworkType("cellular"),
  enterBackground: (app) => app.setForeground(false),
  failSocket: (app) => Object.assign(app.udp, { isFailing: true }),
  async recover(app) {
    app.udp.isFailing = false;
    await app.setNetworkType("wifi");
    await app.setForeground(true);
  },
};

// Repeated names are more likely, so that most runs spend time sending.
const stepArbitrary = fc.record({
  eventName: fc.constantFrom(
    ...Object.keys(EVENTS),
    "sendMessage",
    "sendMessage",
    "start",
    "typeCharacter",
    "recover",
    "recover",
  ),
  // Mostly within the rate limit, where sends compete for the queue's slot.
  delayMs: fc.oneof(
    fc.constantFrom(0, 1500, 3000),
    fc.nat(300),
    fc.nat(1500),
    fc.nat(5000),
  ),
});

/** Runs `steps`, and records the broadcast state at the moment of each datagram. */
async function runScenario(steps) {
  const app = await launchStore({
    stored: {
      status: { text: "AFK", intervalSec: 3 },
      settings: { liveTyping: true },
      draft: { text: "private" },
    },
  });
  const { sendDatagram, datagrams } = app.udp;
  app.udp.sendDatagram = async (...args) => {
    const index = datagrams.length;
    const broadcastState = app.getState().status.state;
    await sendDatagram(...args);
    datagrams[index].broadcastState = broadcastState;
  };

  await app.dispatch(startBroadcast());

  const countReplaced = () =>
    app.getHistory().filter(([, result]) => result === "replaced").length;
  let replacedByManualCount = 0;
  for (const [index, { eventName, delayMs }] of steps.entries()) {
    const previousCount = countReplaced();
    await EVENTS[eventName](app, index);
    if (MANUAL_EVENT_NAMES.includes(eventName)) {
      replacedByManualCount += countReplaced() - previousCount;
    }
    await app.advanceTime(delayMs);
  }
  await app.advanceTime(7000);

  return {
    inputs: app.udp.getInputDatagrams(),
    history: app.getHistory(),
    replacedByAutomaticCount: countReplaced() - replacedByManualCount,
  };
}

function assertForAllScenarios(assertion) {
  return fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 20, maxLength: 24 }),
      async (steps) => {
        assertion(await runScenario(steps));
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 100, endOnFailure: true },
  );
}

it("never sends two packets less than 1,500 ms apart", () =>
  assertForAllScenarios(({ inputs }) => {
    const gaps = inputs
      .slice(1)
      .map(({ sentAt }, index) => sentAt - inputs[index].sentAt);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(1500);
  }));

it("never replaces a manual message with a refresh or live typing", () =>
  assertForAllScenarios(({ replacedByAutomaticCount }) => {
    expect(replacedByAutomaticCount).toBe(0);
  }));

it("ends each manual message as sent, failed or replaced", () =>
  assertForAllScenarios(({ history }) => {
    expect(["sent", "failed", "replaced"]).toEqual(
      expect.arrayContaining(history.map(([, result]) => result)),
    );
  }));

it("marks as sent exactly the messages that the listener received", () =>
  assertForAllScenarios(({ inputs, history }) => {
    const isMessage = (text) => text.startsWith("message");
    const sentTexts = history
      .filter(([, result]) => result === "sent")
      .map(([text]) => text);
    expect(sentTexts.filter(isMessage)).toEqual(
      inputs.map(({ text }) => text).filter(isMessage),
    );
  }));

it("sends no status while idle or paused", () =>
  assertForAllScenarios(({ inputs }) => {
    expect(
      inputs.filter(
        ({ text, broadcastState }) =>
          text === "AFK" && broadcastState !== "broadcasting",
      ),
    ).toEqual([]);
  }));

it("never live-types restored, refilled or dictated text", () =>
  assertForAllScenarios(({ inputs }) => {
    expect(inputs.filter(({ text }) => text.includes("private"))).toEqual([]);
  }));
