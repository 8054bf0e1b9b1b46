import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { splitIntoChunks } from "../../chatbox/chunks";
import { composeChatText } from "../../chatbox/status-text";
import { parseMessageText, TextError } from "../../chatbox/text";
import { exceedsLineLimit } from "../../chatbox/text-layout";
import { selectDraftText, selectEditedMessageId } from "../slices/draft-slice";
import { selectMessage } from "../slices/messages-slice";
import { selectIsTimerInChat } from "../slices/status-slice";
import { selectTimerLine } from "./status-selectors";

/** The timer line that the draft is sent with, or "". An edit follows its original. */
export function selectDraftTimerLine(state) {
  const editedId = selectEditedMessageId(state);
  const hasTimerLine = editedId
    ? selectMessage(state, editedId)?.hasTimerLine
    : selectIsTimerInChat(state);
  return hasTimerLine ? selectTimerLine(state) : "";
}

/** As `parseMessageText`, with the timer line counted where it fits. */
export function measureDraft(fieldText, timerLine) {
  const { text, length, error } = parseMessageText(fieldText);
  const timerLength = error
    ? 0
    : composeChatText(text, timerLine).length - text.length;
  return {
    text,
    error,
    length: length + timerLength,
    isTimerOmitted: timerLength === 0 && error !== TextError.EMPTY,
    hasTooManyLines: error === null && exceedsLineLimit(text),
  };
}

export const selectMeasuredDraft = createSelector(
  [selectDraftText, selectDraftTimerLine],
  measureDraft,
  // The default cache would keep an entry for every string that it has seen.
  { memoize: lruMemoize },
);

/** The result of `splitIntoChunks`, or null unless the draft is too long for one message. */
export const selectDraftSplit = createSelector(
  [selectMeasuredDraft],
  ({ text, error }) =>
    error === TextError.TOO_LONG ? splitIntoChunks(text) : null,
);
