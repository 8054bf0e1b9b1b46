import { createSlice } from "@reduxjs/toolkit";

import { ELAPSED_PLACEHOLDER } from "../../chatbox/status-text";
import { DEFAULT_INTERVAL_SEC } from "../../constants/limits";
import {
  addTimestamp,
  appBackgrounded,
  appForegrounded,
  appLaunched,
} from "../shared-actions";
import { setFieldText } from "./field-text";
import { defaultIntervalChanged } from "./settings-slice";

const MAX_RESUME_DELAY_MS = 10 * 60 * 1000;
const STALE_TIMER_DELAY_MS = 6 * 60 * 60 * 1000;

function getTimeSinceForegroundMs(state, now) {
  if (state.lastForegroundAt === null) {
    return Infinity;
  }
  // The difference is negative if the clock was set back.
  return Math.abs(Date.parse(now) - Date.parse(state.lastForegroundAt));
}

function setBroadcastState(state, broadcastState) {
  state.state = broadcastState;
  state.foreverOn = broadcastState !== "idle";
}

function recordAppOpened(state, now) {
  const isTimerRunning =
    state.sessionStartedAt !== null &&
    (state.showTimer || state.text.includes(ELAPSED_PLACEHOLDER));
  if (
    isTimerRunning &&
    getTimeSinceForegroundMs(state, now) > STALE_TIMER_DELAY_MS
  ) {
    state.isResetOffered = true;
  }
  state.lastForegroundAt = now;
}

export const statusSlice = createSlice({
  name: "status",
  initialState: {
    text: "",
    oversizedText: null,
    foreverOn: false,
    showTimer: false,
    sessionStartedAt: null,
    intervalSec: DEFAULT_INTERVAL_SEC,
    state: "idle",
    lastForegroundAt: null,
    isResetOffered: false,
  },
  reducers: {
    statusTextChanged(state, { payload: text }) {
      setFieldText(state, text);
    },
    intervalChanged(state, { payload: intervalSec }) {
      state.intervalSec = intervalSec;
    },
    timerToggled: {
      prepare: addTimestamp,
      reducer(state, { payload: { now } }) {
        state.showTimer = !state.showTimer;
        state.sessionStartedAt ??= now;
      },
    },
    sessionReset: {
      prepare: addTimestamp,
      reducer(state, { payload: { now } }) {
        state.sessionStartedAt = now;
        state.isResetOffered = false;
      },
    },
    resetOfferDeclined(state) {
      state.isResetOffered = false;
    },
    broadcastStarted: {
      prepare: addTimestamp,
      reducer(state, { payload: { now } }) {
        setBroadcastState(state, "broadcasting");
        state.sessionStartedAt ??= now;
        state.lastForegroundAt = now;
      },
    },
    broadcastStateChanged(state, { payload: broadcastState }) {
      setBroadcastState(state, broadcastState);
    },
  },
  extraReducers(builder) {
    builder
      .addCase(appLaunched, (state, { payload: { now } }) => {
        if (getTimeSinceForegroundMs(state, now) > MAX_RESUME_DELAY_MS) {
          setBroadcastState(state, "idle");
        }
        recordAppOpened(state, now);
      })
      .addCase(appForegrounded, (state, { payload: { now } }) => {
        recordAppOpened(state, now);
      })
      .addCase(appBackgrounded, (state, { payload: { now } }) => {
        state.lastForegroundAt = now;
      })
      .addCase(defaultIntervalChanged, (state, { payload: intervalSec }) => {
        if (!state.foreverOn) {
          state.intervalSec = intervalSec;
        }
      });
  },
});

export const {
  statusTextChanged,
  intervalChanged,
  timerToggled,
  sessionReset,
  resetOfferDeclined,
  broadcastStarted,
  broadcastStateChanged,
} = statusSlice.actions;

export const selectIsForeverOn = (state) => state.status.foreverOn;

/** Whether chat messages carry the timer line. */
export const selectIsTimerInChat = ({ status }) =>
  status.showTimer && !status.foreverOn;
