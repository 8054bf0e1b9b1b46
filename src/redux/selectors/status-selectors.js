import {
  composeStatusText,
  expandPlaceholders,
  formatTimerLine,
  joinTimerLine,
} from "../../chatbox/status-text";
import { prepareText } from "../../chatbox/text";
import { selectIsForeground, selectIsWifiOn } from "../slices/device-slice";
import { selectRotatedStatus } from "../slices/saved-statuses-slice";
import { selectIsForeverOn } from "../slices/status-slice";
import { selectDateFormatters } from "./locale-selectors";

// `now` is a Date.now() value.

function selectElapsedMs({ status }, now) {
  return status.sessionStartedAt
    ? now - Date.parse(status.sessionStartedAt)
    : 0;
}

function selectExpandedText(state, template, now) {
  return expandPlaceholders(prepareText(template), {
    getLocalTime: () => selectDateFormatters(state).formatTime(now),
    elapsedMs: selectElapsedMs(state, now),
  });
}

/** Returns "" when the timer line is off. */
export function selectTimerLine(state, now, isOn = state.status.showTimer) {
  return isOn ? formatTimerLine(selectElapsedMs(state, now)) : "";
}

/** The current status, before truncation and without the timer line. */
export function selectStatusBody(state, now) {
  const template = selectRotatedStatus(state)?.text ?? state.status.text;
  return selectExpandedText(state, template, now);
}

/** The text of both the preview and the packet. */
export function selectOutgoingStatus(state, now) {
  return composeStatusText(
    selectStatusBody(state, now),
    selectTimerLine(state, now),
  );
}

/** The length of the field's text with the timer line, before truncation. */
export function selectStatusLength(state, now) {
  const body = selectExpandedText(state, state.status.text, now);
  return joinTimerLine(body, selectTimerLine(state, now)).length;
}

export function selectCanStartBroadcast(state, now) {
  return (
    state.status.oversizedText === null &&
    selectOutgoingStatus(state, now) !== ""
  );
}

/** Returns why a broadcast cannot send: "wifi", "background" or null. */
function selectPauseCause(state) {
  if (!selectIsWifiOn(state)) {
    return "wifi";
  }
  const isServiceRunning = state.device.foregroundServiceState === "running";
  return selectIsForeground(state) || isServiceRunning ? null : "background";
}

export function selectExpectedBroadcastState(state) {
  if (!selectIsForeverOn(state)) {
    return "idle";
  }
  return selectPauseCause(state) ? "paused" : "broadcasting";
}

/** The translation key of the broadcast state, which names the cause of a pause. */
export function selectBroadcastStateKey(state) {
  const broadcastState = selectExpectedBroadcastState(state);
  return broadcastState === "paused"
    ? `status.pauseCauses.${selectPauseCause(state)}`
    : `status.states.${broadcastState}`;
}
