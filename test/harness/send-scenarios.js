import * as fc from "fast-check";

import {
  chunkedSendResumed,
  nextChunkRequested,
} from "../../src/redux/slices/chatbox-slice";
import { transcriptAppended } from "../../src/redux/slices/draft-slice";
import { sendChunks } from "../../src/redux/thunks/chunk-thunks";
import { refillDraft, typeDraft } from "../../src/redux/thunks/draft-thunks";
import { clearChatbox } from "../../src/redux/thunks/message-thunks";
import {
  startBroadcast,
  stopBroadcast,
} from "../../src/redux/thunks/status-thunks";
import {
  connectToTarget,
  sendConnectionTest,
} from "../../src/redux/thunks/target-thunks";
import { sendVideoUrl } from "../../src/redux/thunks/video-thunks";
import { launchStore } from "./launch-store";
import { PROPERTY_OPTIONS } from "./property";

// They give display durations from 3 s to 20 s, and reach both limits of a packet.
const MESSAGE_SUFFIXES = [
  "",
  " and then".repeat(5),
  "",
  ` ${"x".repeat(125)}`,
  "",
  ` ${"あ".repeat(100)}`,
];

/** Each event takes the app and the index of its step. */
export const SEND_EVENTS = {
  sendMessage: (app, index) =>
    app.sendText(
      `message ${index}.${MESSAGE_SUFFIXES[index % MESSAGE_SUFFIXES.length]}`,
    ),
  sendHebrew: (app) => app.sendText("ש".repeat(130)),
  sendChunks: (app, index) =>
    app.dispatch(sendChunks([`chunk ${index}a.`, `chunk ${index}b.`], "typed")),
  resumeChunks: (app) => app.dispatch(chunkedSendResumed()),
  requestChunk: (app) => app.dispatch(nextChunkRequested()),
  sendLink: (app) => app.dispatch(sendVideoUrl("https://video.example/a")),
  sendTest: (app) => app.dispatch(sendConnectionTest()),
  clearChatbox: (app) => app.dispatch(clearChatbox()),
  async startBroadcast(app) {
    const { device, status } = app.getState();
    if (device.isForeground && !status.foreverOn) {
      await app.dispatch(startBroadcast());
    }
  },
  stopBroadcast: (app) => app.dispatch(stopBroadcast()),
  typeCharacter: (app) =>
    app.dispatch(typeDraft(`${app.getState().draft.text}k`)),
  emptyDraft: (app) => app.dispatch(typeDraft("")),
  dictateText: (app) => app.dispatch(transcriptAppended("private")),
  refillDraft: (app) => app.dispatch(refillDraft("private")),
  switchTarget: (app, index) =>
    app.dispatch(
      connectToTarget({ ip: `192.168.1.${100 + index}`, port: 9000 }),
    ),
  loseWifi: (app) => app.setNetworkType("cellular"),
  enterBackground: (app) => app.setForeground(false),
  failSocket: (app) => Object.assign(app.udp, { isFailing: true }),
  async endFaults(app) {
    app.udp.isFailing = false;
    await app.setNetworkType("wifi");
    await app.setForeground(true);
  },
};

/** Records the store's state at the moment of each OSC datagram and mDNS query. */
function recordStates({ udp, services, getState }) {
  for (const records of [udp.datagrams, services.mdns.queries]) {
    records.forEach((record) => Object.assign(record, { state: getState() }));
    records.push = (record) =>
      Array.prototype.push.call(records, { ...record, state: getState() });
  }
}

/** Calls `assertion(app)` after each of many seeded sequences of `events`. */
export function assertForAllScenarios(
  { stored, events, stepCount = 24, settleMs = 240_000 },
  assertion,
) {
  const stepArbitrary = fc.record({
    event: fc.constantFrom(...events),
    // Mostly within the rate limit, where sends compete.
    delayMs: fc.oneof(
      fc.constantFrom(0, 1500, 3000),
      fc.nat(300),
      fc.nat(1500),
      fc.nat(5000),
    ),
  });

  async function runScenario(steps) {
    const app = await launchStore({ stored });
    recordStates(app);
    await app.dispatch(startBroadcast());
    for (const [index, { event, delayMs }] of steps.entries()) {
      await event(app, index);
      await app.advanceTime(delayMs);
    }
    await app.advanceTime(settleMs);
    assertion(app);
  }

  return fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: stepCount, maxLength: stepCount }),
      runScenario,
    ),
    {
      ...PROPERTY_OPTIONS,
      numRuns: 30,
      endOnFailure: true,
    },
  );
}
