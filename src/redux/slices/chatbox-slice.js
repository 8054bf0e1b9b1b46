import { createSlice } from "@reduxjs/toolkit";

import { BroadcastState, SendKind } from "../../constants/states";
import {
  activeAddressChanged,
  appBackgrounded,
  appForegrounded,
  appLaunched,
  appShutDown,
  createTimedReducer,
  historyCleared,
} from "../shared-actions";
import {
  chunkedSendReducers,
  getChunkedSendEndMs,
  pauseChunkedSend,
} from "./chunked-send-reducers";
import { sendResultReducers } from "./send-result-reducers";
import {
  broadcastStarted,
  broadcastStateChanged,
  statusUpdated,
} from "./status-slice";

// Players type "brb" and lock the phone.
const BACKGROUND_SEND_TIMEOUT_MS = 2000;
const LIVE_TEXT_TIMEOUT_MS = 60_000;

// Every time that ends in "Ms" is on the monotonic clock.
const initialState = {
  /** The "ip:port" of the game that this state describes. */
  address: null,

  // What is waiting.
  outbox: [],
  chunkedSend: null,
  /** Whether a tap asked for the next chunk. */
  isChunkRequested: false,
  /** `{ text, expiresAtMs }` or null. Empty text withdraws the displayed live text. */
  pendingLiveText: null,
  /** The send that is in flight, or null. */
  activeSend: null,

  // What was last sent to the bubble.
  /** `{ text, sentAt }` or null. */
  lastSentInput: null,
  /** `{ id, text, expiresAtMs }` for each chat message in the last packet. */
  displayedMessages: [],
  displayedLiveText: "",
  lastMessageId: null,
  hasLastSendFailed: false,

  // Until when other sends wait.
  rateLimitedUntilMs: 0,
  chunkHoldUntilMs: 0,
  refreshHoldUntilMs: 0,
  linkHoldUntilMs: null,
  refreshCycleStartedAtMs: -Infinity,
  lastMessageAtMs: -Infinity,
};

function removeEntries(state, entries) {
  if (entries.length > 0) {
    state.outbox = state.outbox.filter(
      (entry) => !entries.some(({ id }) => id === entry.id),
    );
  }
}

/** After this, no later packet repeats any text that was sent before it. */
function endDisplayDurations(state) {
  state.displayedMessages = [];
  if (state.activeSend) {
    state.activeSend.messages = [];
  }
  if (state.chunkedSend) {
    state.chunkedSend.shouldRepeat = false;
  }
  state.chunkHoldUntilMs = 0;
  state.refreshHoldUntilMs = 0;
  state.lastMessageAtMs = -Infinity;
  pauseChunkedSend(state);
}

function resetBubble(state) {
  endDisplayDurations(state);
  state.lastSentInput = null;
  state.displayedLiveText = "";
  state.pendingLiveText = null;
  state.hasLastSendFailed = false;
  state.linkHoldUntilMs = null;
}

export const chatboxSlice = createSlice({
  name: "chatbox",
  initialState,
  reducers: {
    ...chunkedSendReducers,
    ...sendResultReducers,
    entryQueued(state, { payload: { entry, replacedEntries } }) {
      removeEntries(state, replacedEntries);
      if (entry.kind === SendKind.CLEAR) {
        endDisplayDurations(state);
        state.outbox.unshift(entry);
      } else {
        state.outbox.push(entry);
      }
    },
    entriesCanceled(state, { payload: entries }) {
      removeEntries(state, entries);
    },
    liveTextChanged: createTimedReducer(
      (state, { payload: { text, nowMs } }) => {
        state.pendingLiveText = {
          text,
          expiresAtMs: nowMs + LIVE_TEXT_TIMEOUT_MS,
        };
      },
    ),
    sendStarted(state, { payload: { send, startedAtMs } }) {
      removeEntries(state, send.entries);
      state.activeSend = send;
      state.refreshCycleStartedAtMs = startedAtMs;
    },
    holdsExpired: createTimedReducer((state, { payload: { nowMs } }) => {
      if (state.linkHoldUntilMs <= nowMs) {
        state.linkHoldUntilMs = null;
      }
      if (getChunkedSendEndMs(state) <= nowMs) {
        state.chunkedSend = null;
      }
    }),
    linkHoldSkipped(state) {
      state.linkHoldUntilMs = null;
      state.refreshCycleStartedAtMs = -Infinity;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(appLaunched, pauseChunkedSend)
      .addCase(appBackgrounded, (state, { payload: { nowMs } }) => {
        pauseChunkedSend(state);
        for (const entry of state.outbox) {
          entry.expiresAtMs = Math.min(
            entry.expiresAtMs,
            nowMs + BACKGROUND_SEND_TIMEOUT_MS,
          );
        }
      })
      .addCase(appForegrounded, (state, { payload: { nowMs } }) => {
        for (const entry of state.outbox) {
          if (entry.expiresAtMs > nowMs) {
            entry.expiresAtMs = Infinity;
          }
        }
      })
      .addCase(appShutDown, resetBubble)
      .addCase(activeAddressChanged, (state, { payload: address }) => {
        state.address = address;
        resetBubble(state);
      })
      .addCase(historyCleared, (state) => {
        endDisplayDurations(state);
        state.outbox = state.outbox.filter(({ source }) => !source);
        state.chunkedSend = null;
        state.lastSentInput = null;
      })
      // The send on Start replaces the first refresh.
      .addCase(broadcastStarted, (state, { payload: { nowMs } }) => {
        state.refreshCycleStartedAtMs = nowMs;
      })
      .addCase(statusUpdated, (state) => {
        state.refreshCycleStartedAtMs = -Infinity;
      })
      .addCase(broadcastStateChanged, (state, { payload: broadcastState }) => {
        if (broadcastState === BroadcastState.PAUSED) {
          state.refreshCycleStartedAtMs = -Infinity;
        }
      });
  },
});

export const {
  chunkedSendStarted,
  chunkedSendPaused,
  chunkedSendResumed,
  nextChunkRequested,
  chunkedSendCanceled,
  inputSent,
  inputFailed,
  entryQueued,
  entriesCanceled,
  liveTextChanged,
  sendStarted,
  holdsExpired,
  linkHoldSkipped,
} = chatboxSlice.actions;

export const selectOutbox = (state) => state.chatbox.outbox;

export const selectChunkedSend = (state) => state.chatbox.chunkedSend;

export const selectIsSendingChunks = (state) =>
  selectChunkedSend(state)?.isPaused === false;

export const selectLastSentInput = (state) => state.chatbox.lastSentInput;

/** When `holdsExpired` is next due, or Infinity. */
export const selectNextHoldExpiryMs = ({ chatbox }) =>
  Math.min(chatbox.linkHoldUntilMs ?? Infinity, getChunkedSendEndMs(chatbox));
