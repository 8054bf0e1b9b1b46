import { createSlice } from "@reduxjs/toolkit";

import { MIN_SEND_INTERVAL_MS } from "../../chatbox/protocol";
import { getDisplayDurationMs } from "../../chatbox/text-layout";
import { VIDEO_LINK_DEFERRAL_SEC } from "../../constants/limits";
import { BroadcastState, SendKind } from "../../constants/states";
import { broadcastStarted, broadcastStateChanged } from "./status-slice";

function getHoldDurationMs({ kind, text }) {
  if (kind === SendKind.CHUNK) {
    return getDisplayDurationMs(text);
  }
  return kind === SendKind.MESSAGE ? getDisplayDurationMs(text) : 0;
}

function completeSend(state, nowMs) {
  state.isSending = false;
  // A send that timed out may still have left, so failures count too.
  state.rateLimitedUntilMs = nowMs + MIN_SEND_INTERVAL_MS;
}

export const chatboxSlice = createSlice({
  name: "chatbox",
  initialState: {
    outbox: [],
    unsentChunks: [],
    chunkCount: 0,
    pendingLiveText: null,
    sentLiveText: "",
    isSending: false,
    rateLimitedUntilMs: 0,
    holdUntilMs: 0,
    liveTextHoldUntilMs: 0,
    linkHoldUntilMs: null,
    refreshCycleStartedAtMs: null,
  },
  reducers: {
    entriesQueued(state, { payload: { entries } }) {
      state.outbox = entries.slice(0, 1);
      state.unsentChunks = entries.slice(1);
      state.chunkCount = entries.length;
    },
    entriesCanceled(state, { payload: entries }) {
      const isKept = (entry) => !entries.some(({ id }) => id === entry.id);
      state.outbox = state.outbox.filter(isKept);
      state.unsentChunks = state.unsentChunks.filter(isKept);
    },
    liveTextChanged(state, { payload: { text, nowMs } }) {
      state.pendingLiveText = text === state.sentLiveText ? null : text;
      state.liveTextHoldUntilMs = nowMs + getDisplayDurationMs(text);
      state.refreshCycleStartedAtMs = nowMs;
    },
    liveTextCanceled(state) {
      state.pendingLiveText = null;
    },
    sendStarted(state, { payload: { send, nowMs } }) {
      const isKept = ({ id }) => id !== send.id;
      state.isSending = true;
      state.outbox = state.outbox.filter(isKept);
      state.unsentChunks = state.unsentChunks.filter(isKept);
      if (send.kind === SendKind.LIVE_TEXT) {
        state.pendingLiveText = null;
        state.sentLiveText = send.text;
      } else {
        state.refreshCycleStartedAtMs = nowMs;
      }
    },
    refreshSkipped(state, { payload: { nowMs } }) {
      state.refreshCycleStartedAtMs = nowMs;
    },
    inputSent(state, { payload: { send, nowMs } }) {
      completeSend(state, nowMs);
      if (send.kind === SendKind.LINK) {
        state.linkHoldUntilMs = nowMs + VIDEO_LINK_DEFERRAL_SEC * 1000;
      } else if (send.kind !== SendKind.LIVE_TEXT) {
        state.holdUntilMs = nowMs + getHoldDurationMs(send);
        state.sentLiveText = "";
        state.pendingLiveText ||= null;
      }
    },
    inputFailed(state, { payload: { nowMs } }) {
      completeSend(state, nowMs);
      state.unsentChunks = [];
    },
    linkHoldEnded(state) {
      state.linkHoldUntilMs = null;
      state.refreshCycleStartedAtMs = null;
    },
  },
  extraReducers(builder) {
    builder
      // The send on Start takes the place of the first refresh.
      .addCase(broadcastStarted, (state, { payload: { nowMs } }) => {
        state.refreshCycleStartedAtMs = nowMs;
      })
      .addCase(broadcastStateChanged, (state, { payload: broadcastState }) => {
        if (broadcastState === BroadcastState.PAUSED) {
          state.refreshCycleStartedAtMs = null;
        }
      });
  },
});

export const {
  entriesQueued,
  entriesCanceled,
  liveTextChanged,
  liveTextCanceled,
  sendStarted,
  refreshSkipped,
  inputSent,
  inputFailed,
  linkHoldEnded,
} = chatboxSlice.actions;

export const selectWaitingEntries = ({ chatbox }) => [
  ...chatbox.outbox,
  ...chatbox.unsentChunks,
];

export const selectIsSendingChunks = ({ chatbox }) =>
  chatbox.unsentChunks.length > 0;
