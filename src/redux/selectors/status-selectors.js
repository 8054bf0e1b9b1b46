import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import {
  composeStatusText,
  expandPlaceholders,
  formatTimerLine,
  getStatusSuffix,
  PLACEHOLDERS,
} from "../../chatbox/status-text";
import { prepareText } from "../../chatbox/text";
import { getPacketLength, joinLines } from "../../chatbox/text-layout";
import {
  selectIsRotating,
  selectRotationTexts,
} from "../slices/saved-statuses-slice";
import { selectIsForeverOn } from "../slices/status-slice";
import { selectEpochMs } from "../slices/wall-clock-slice";
import { selectBroadcastTemplate } from "./broadcast-selectors";
import { selectDateFormatters } from "./locale-selectors";

// `epochMs` is a Date.now() value. Screens omit it and get the stored time.

const prepareFieldText = lruMemoize(prepareText);

function getDurationSinceMs(timestamp, epochMs) {
  return timestamp ? epochMs - Date.parse(timestamp) : 0;
}

function selectBroadcastUses(state, { token }) {
  const templates = selectIsRotating(state)
    ? selectRotationTexts(state)
    : [state.status.committedText ?? ""];
  return templates.some((template) => template.includes(token));
}

export function selectTimerLine(state, epochMs = selectEpochMs(state)) {
  return formatTimerLine(
    getDurationSinceMs(state.status.sessionStartedAt, epochMs),
  );
}

function selectStatusTimerLine(state, epochMs) {
  return state.status.showTimer ? selectTimerLine(state, epochMs) : "";
}

export const selectFieldTemplate = (state) =>
  prepareFieldText(state.status.text);

/** Whether {duration} is counting. Otherwise Start or Update begins it at 00:00. */
export function selectIsDurationRunning(state) {
  return (
    selectIsForeverOn(state) &&
    selectBroadcastUses(state, PLACEHOLDERS.duration)
  );
}

export function selectExpandedText(
  state,
  template,
  epochMs = selectEpochMs(state),
) {
  const { sessionStartedAt, durationStartedAt } = state.status;
  return expandPlaceholders(template, {
    getLocalTime: () => selectDateFormatters(state).formatTime(epochMs),
    elapsedMs: getDurationSinceMs(sessionStartedAt, epochMs),
    durationMs: selectIsDurationRunning(state)
      ? getDurationSinceMs(durationStartedAt, epochMs)
      : 0,
  });
}

/** The text of a refresh at `epochMs`. */
export function selectOutgoingStatus(state, epochMs) {
  return composeStatusText(
    selectExpandedText(state, selectBroadcastTemplate(state), epochMs),
    selectStatusTimerLine(state, epochMs),
    state.settings.slimBubble,
  );
}

/** Whether the preview, and so Start, takes the field's text. */
export function selectIsFieldPreviewed(state) {
  const { text, uneditedText, committedText } = state.status;
  if (selectIsRotating(state)) {
    return text !== uneditedText && selectFieldTemplate(state) !== "";
  }
  return (
    !selectIsForeverOn(state) || selectFieldTemplate(state) !== committedText
  );
}

export function selectPreviewTemplate(state) {
  return selectIsFieldPreviewed(state)
    ? selectFieldTemplate(state)
    : selectBroadcastTemplate(state);
}

/** `text` as a packet would show it, and its `length` before truncation. */
export const selectStatusPreview = createSelector(
  [
    (state) => selectExpandedText(state, selectPreviewTemplate(state)),
    selectStatusTimerLine,
    (state) => state.settings.slimBubble,
  ],
  (body, timerLine, isSlim) => ({
    text: composeStatusText(body, timerLine, isSlim),
    length:
      getPacketLength(joinLines([body, timerLine])) +
      getStatusSuffix(isSlim).length,
  }),
  // The default cache would keep an entry for every string that it has seen.
  { memoize: lruMemoize },
);

/** Whether Start, or Update during a broadcast, has anything to send. */
export function selectCanCommitStatus(state) {
  const { oversizedText, showTimer } = state.status;
  const hasFieldText = selectFieldTemplate(state) !== "";
  if (oversizedText !== null) {
    return false;
  }
  if (selectIsRotating(state)) {
    return hasFieldText || !selectIsForeverOn(state);
  }
  return selectIsFieldPreviewed(state) && (hasFieldText || showTimer);
}

/** The offer shows wherever the session's count does. */
export function selectIsResetOfferShown(state) {
  const { isResetOffered, showTimer, text } = state.status;
  const isTemplateInUse = selectIsForeverOn(state) || selectIsRotating(state);
  return (
    isResetOffered &&
    (showTimer ||
      text.includes(PLACEHOLDERS.elapsed.token) ||
      (isTemplateInUse && selectBroadcastUses(state, PLACEHOLDERS.elapsed)))
  );
}
