import { createSelector } from "@reduxjs/toolkit";

import { MS_PER_MINUTE } from "../../chatbox/status-text";
import { SendKind } from "../../constants/states";
import { sendStarted } from "../slices/chatbox-slice";
import { selectIsForeground } from "../slices/device-slice";
import { heartbeatRecorded } from "../slices/status-slice";
import { wallClockTicked } from "../slices/wall-clock-slice";
import { watchSelector } from "./listener-patterns";

const HEARTBEAT_INTERVAL_MINUTES = 5;

/** The epoch time from which each displayed value counts its minutes. */
const selectMinuteOrigins = createSelector(
  [
    selectIsForeground,
    (state) => state.status.sessionStartedAt,
    (state) => state.status.durationStartedAt,
  ],
  (isForeground, ...timestamps) =>
    isForeground ? [0, ...timestamps.filter(Boolean).map(Date.parse)] : null,
);

function getDelayToNextMinuteMs(originEpochMs) {
  const elapsedMs = Date.now() - originEpochMs;
  return (
    (Math.floor(elapsedMs / MS_PER_MINUTE) + 1) * MS_PER_MINUTE - elapsedMs
  );
}

function isHeartbeatDue(action, { status }) {
  const isRefresh =
    sendStarted.match(action) &&
    action.payload.send.kind === SendKind.STATUS_REFRESH;
  const getMinute = (epochMs) => Math.floor(epochMs / MS_PER_MINUTE);
  return (
    (isRefresh || wallClockTicked.match(action)) &&
    Math.abs(
      getMinute(Date.now()) - getMinute(Date.parse(status.lastForegroundAt)),
    ) >= HEARTBEAT_INTERVAL_MINUTES
  );
}

export function addWallClockListeners(listeners) {
  let timeoutId;

  watchSelector(listeners, selectMinuteOrigins, (origins, { dispatch }) => {
    function tickClock() {
      timeoutId = setTimeout(
        tickClock,
        Math.min(...origins.map(getDelayToNextMinuteMs)),
      );
      dispatch(wallClockTicked(Date.now()));
    }

    clearTimeout(timeoutId);
    if (origins) {
      tickClock();
    }
  });

  // Lets a broadcast resume after a crash, however long the app had been running.
  listeners.startListening({
    predicate: isHeartbeatDue,
    effect(_action, { dispatch }) {
      dispatch(heartbeatRecorded());
    },
  });
}
