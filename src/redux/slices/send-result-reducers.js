import { opensPopup } from "../../chatbox/outbox";
import { MIN_SEND_INTERVAL_MS } from "../../chatbox/protocol";
import { getDisplayDurationMs } from "../../chatbox/text-layout";
import { VIDEO_LINK_DEFERRAL_SEC } from "../../constants/limits";
import { SendKind } from "../../constants/states";
import { createTimedReducer } from "../shared-actions";
import { pauseChunkedSend, recordSentChunk } from "./chunked-send-reducers";

// The part of the chatbox slice that records what a completed send changed.

function recordDisplayDurations(state, send, nowMs) {
  const heldText = send.chunk?.text ?? send.liveText;
  state.refreshHoldUntilMs =
    heldText === "" ? 0 : nowMs + getDisplayDurationMs(heldText);
  state.displayedMessages = send.messages.map((message) => ({
    ...message,
    expiresAtMs:
      message.expiresAtMs ?? nowMs + getDisplayDurationMs(message.text),
  }));

  if (send.kind === SendKind.CHUNK) {
    recordSentChunk(state, send);
  } else if (state.chunkedSend && nowMs < state.chunkHoldUntilMs) {
    state.chunkedSend.shouldRepeat = state.chunkedSend.sentCount > 0;
  }
  state.chunkHoldUntilMs =
    send.kind === SendKind.CHUNK ? state.refreshHoldUntilMs : 0;
  state.isChunkRequested = false;
}

function recordBubble(state, send, { text, timestamp, nowMs }) {
  // A refresh that repeats the text keeps its first time, so that nothing renders.
  if (
    send.kind !== SendKind.STATUS_REFRESH ||
    text !== state.lastSentInput?.text
  ) {
    state.lastSentInput = { text, sentAt: timestamp };
  }
  state.displayedLiveText = send.liveText;
  if (state.pendingLiveText?.text === send.liveText) {
    state.pendingLiveText = null;
  }
  if (send.kind === SendKind.MESSAGE || send.kind === SendKind.CHUNK) {
    state.lastMessageId = (send.chunk ?? send.messages.at(-1))?.id ?? null;
    state.lastMessageAtMs = nowMs;
  }
  recordDisplayDurations(state, send, nowMs);
}

function completeSend(state, nowMs) {
  state.activeSend = null;
  // A send that timed out may still have left, so failures count too.
  state.rateLimitedUntilMs = nowMs + MIN_SEND_INTERVAL_MS;
}

export const sendResultReducers = {
  /** Payload: `{ send, text, startedAtMs }`. */
  inputSent: createTimedReducer((state, { payload }) => {
    const send = state.activeSend;
    if (send.kind === SendKind.LINK) {
      state.linkHoldUntilMs = payload.nowMs + VIDEO_LINK_DEFERRAL_SEC * 1000;
    }
    if (!opensPopup(send)) {
      recordBubble(state, send, payload);
    }
    state.hasLastSendFailed = false;
    completeSend(state, payload.nowMs);
  }),

  /** Payload: `{ send, hasLocalNetwork, wasRefreshFailing }`. */
  inputFailed: createTimedReducer((state, { payload: { send, nowMs } }) => {
    // If the packet did leave, its live text must remain withdrawable.
    state.displayedLiveText ||= send.liveText;
    state.hasLastSendFailed = true;
    pauseChunkedSend(state);
    completeSend(state, nowMs);
  }),
};
