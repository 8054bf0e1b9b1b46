import { isAnyOf } from "@reduxjs/toolkit";

import { carriesPlayerText } from "../../chatbox/outbox";
import {
  chunkedSendStarted,
  entriesCanceled,
  entryQueued,
  inputFailed,
  selectIsSendingChunks,
} from "../slices/chatbox-slice";
import { selectIsForeground } from "../slices/device-slice";
import { selectIsForeverOn } from "../slices/status-slice";
import { selectToast, toastDismissed } from "../slices/toast-slice";
import { watchSelector } from "./listener-patterns";

const TOAST_DURATION_MS = 6000;

function reportsUnsentText(action) {
  const { payload } = action;
  if (entryQueued.match(action)) {
    return payload.replacedEntries.some(carriesPlayerText);
  }
  if (entriesCanceled.match(action)) {
    return payload.some(carriesPlayerText);
  }
  return (
    inputFailed.match(action) &&
    (payload.send.entries.length > 0 || Boolean(payload.send.chunk))
  );
}

// The timeout of a toast starts only in the foreground.
const selectVisibleToast = (state) =>
  selectIsForeground(state) ? selectToast(state) : null;

/** Vibration, the toast's timeout and the screen's wake state. */
export function addFeedbackListeners(listeners) {
  listeners.startListening({
    matcher: isAnyOf(entryQueued, chunkedSendStarted, reportsUnsentText),
    effect(action, { extra }) {
      if (reportsUnsentText(action)) {
        extra.services.haptics.playFailureFeedback();
      } else {
        extra.services.haptics.playSendFeedback();
      }
    },
  });

  watchSelector(listeners, selectVisibleToast, async (toast, api) => {
    api.cancelActiveListeners();
    if (toast) {
      await api.delay(TOAST_DURATION_MS);
      api.dispatch(toastDismissed());
    }
  });

  // Also while paused, or the phone would lock before Wi-Fi returns.
  watchSelector(listeners, selectIsForeverOn, (isForeverOn, { extra }) => {
    extra.services.keepAwake.setActive("broadcast", isForeverOn);
  });

  // The chunks can outlast the screen timeout, and a lock would pause them.
  watchSelector(listeners, selectIsSendingChunks, (isSending, { extra }) => {
    extra.services.keepAwake.setActive("chunked-send", isSending);
  });
}
