import { createSlice } from "@reduxjs/toolkit";

import { prepareText } from "../../chatbox/text";
import { DEFAULT_INTERVAL_SEC } from "../../constants/limits";
import { BroadcastState } from "../../constants/states";
import {
  appBackgrounded,
  appForegrounded,
  appLaunched,
  createTimedReducer,
  rotationSwitched,
} from "../shared-actions";
import { EMPTY_FIELD, refillFieldText, setFieldText } from "./field-text";
import { defaultIntervalChanged } from "./settings-slice";

const MAX_RESUME_DELAY_MS = 10 * 60 * 1000;
const SESSION_TIMEOUT_MS = 6 * 60 * 60 * 1000;

function getTimeSinceForegroundMs({ lastForegroundAt }, timestamp) {
  // The difference is negative if the clock was set back.
  return Math.abs(Date.parse(timestamp) - Date.parse(lastForegroundAt));
}

function setBroadcastState(state, broadcastState) {
  state.state = broadcastState;
  state.foreverOn = broadcastState !== BroadcastState.IDLE;
  if (!state.foreverOn) {
    state.intervalSec = state.pendingIntervalSec ?? state.intervalSec;
    state.pendingIntervalSec = null;
  }
}

function expireSession(state, timestamp) {
  if (
    state.lastForegroundAt === null ||
    getTimeSinceForegroundMs(state, timestamp) <= SESSION_TIMEOUT_MS
  ) {
    return;
  }
  if (!state.foreverOn && !state.showTimer) {
    state.sessionStartedAt = null;
  }
  state.isResetOffered = state.sessionStartedAt !== null;
}

function commitText(state, text) {
  state.committedText = text;
  state.uneditedText = state.text;
}

export const statusSlice = createSlice({
  name: "status",
  initialState: {
    ...EMPTY_FIELD,
    /** What a broadcast sends. Null only before the launch. */
    committedText: null,
    /** The field's text at the last commit or change of rotation. */
    uneditedText: "",
    foreverOn: false,
    showTimer: false,
    sessionStartedAt: null,
    durationStartedAt: null,
    intervalSec: DEFAULT_INTERVAL_SEC,
    /** A default interval that was chosen during the broadcast, or null. */
    pendingIntervalSec: null,
    state: BroadcastState.IDLE,
    lastForegroundAt: null,
    isResetOffered: false,
  },
  reducers: {
    statusTextChanged(state, { payload: text }) {
      setFieldText(state, text);
    },
    statusTextRefilled(state, { payload: text }) {
      refillFieldText(state, text);
    },
    intervalChanged(state, { payload: intervalSec }) {
      state.intervalSec = intervalSec;
      state.pendingIntervalSec = null;
    },
    timerToggled: createTimedReducer((state, { payload: { timestamp } }) => {
      state.showTimer = !state.showTimer;
      state.sessionStartedAt ??= timestamp;
    }),
    sessionReset: createTimedReducer((state, { payload: { timestamp } }) => {
      state.sessionStartedAt = timestamp;
      state.isResetOffered = false;
    }),
    resetOfferDeclined(state) {
      state.isResetOffered = false;
    },
    broadcastStarted: createTimedReducer(
      (state, { payload: { text, timestamp } }) => {
        setBroadcastState(state, BroadcastState.BROADCASTING);
        commitText(state, text);
        state.sessionStartedAt ??= timestamp;
        state.durationStartedAt = timestamp;
        state.lastForegroundAt = timestamp;
      },
    ),
    statusUpdated: createTimedReducer((state, { payload }) => {
      commitText(state, payload.text);
      if (!payload.wasDurationRunning) {
        state.durationStartedAt = payload.timestamp;
      }
    }),
    /** Payload: the text of the last status that was in the rotation. */
    rotationEmptied(state, { payload: text }) {
      commitText(state, text);
    },
    broadcastStateChanged(state, { payload: broadcastState }) {
      setBroadcastState(state, broadcastState);
    },
    heartbeatRecorded: createTimedReducer(
      (state, { payload: { timestamp } }) => {
        state.lastForegroundAt = timestamp;
      },
    ),
  },
  extraReducers(builder) {
    builder
      .addCase(
        appLaunched,
        (state, { payload: { timestamp, isForeground } }) => {
          // Version 1.0.0 stored neither field, and broadcast the field's text.
          commitText(state, state.committedText ?? prepareText(state.text));
          state.durationStartedAt ??= timestamp;
          expireSession(state, timestamp);
          if (
            state.lastForegroundAt === null ||
            getTimeSinceForegroundMs(state, timestamp) > MAX_RESUME_DELAY_MS
          ) {
            setBroadcastState(state, BroadcastState.IDLE);
          }
          if (isForeground) {
            state.lastForegroundAt = timestamp;
          }
        },
      )
      .addCase(appForegrounded, (state, { payload: { timestamp } }) => {
        expireSession(state, timestamp);
        state.lastForegroundAt = timestamp;
      })
      .addCase(appBackgrounded, (state, { payload: { timestamp } }) => {
        state.lastForegroundAt = timestamp;
      })
      .addCase(rotationSwitched, (state) => {
        state.uneditedText = state.text;
      })
      .addCase(defaultIntervalChanged, (state, { payload: intervalSec }) => {
        if (state.foreverOn) {
          state.pendingIntervalSec = intervalSec;
        } else {
          state.intervalSec = intervalSec;
        }
      });
  },
});

export const {
  statusTextChanged,
  statusTextRefilled,
  intervalChanged,
  timerToggled,
  sessionReset,
  resetOfferDeclined,
  broadcastStarted,
  statusUpdated,
  rotationEmptied,
  broadcastStateChanged,
  heartbeatRecorded,
} = statusSlice.actions;

export const selectIsForeverOn = (state) => state.status.foreverOn;

/** Whether chat messages carry the timer line. */
export const selectIsTimerInChat = ({ status }) =>
  status.showTimer && !status.foreverOn;
