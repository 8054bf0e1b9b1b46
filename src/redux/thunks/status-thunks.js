import { nanoid } from "@reduxjs/toolkit";

import { MAX_MESSAGE_LENGTH } from "../../chatbox/protocol";
import { SendKind } from "../../chatbox/send-queue";
import { truncateEnd } from "../../chatbox/text";
import {
  selectOutgoingStatus,
  selectStatusBody,
} from "../selectors/status-selectors";
import { refreshFailed } from "../slices/connection-slice";
import { getFieldText } from "../slices/field-text";
import {
  refreshBegan,
  rotationSwitched,
  savedStatusAdded,
  selectSavedStatuses,
  statusDisplayed,
} from "../slices/saved-statuses-slice";
import {
  broadcastStarted,
  broadcastStateChanged,
  statusTextChanged,
} from "../slices/status-slice";
import { toastDismissed, toastShown } from "../slices/toast-slice";
import { sendMessage } from "./message-thunks";

export function startBroadcast() {
  return async (dispatch, getState, { broadcastScheduler }) => {
    // The manual send below takes the place of the first refresh.
    broadcastScheduler.deferRefresh(0);
    dispatch(broadcastStarted());
    const result = await dispatch(
      sendMessage({
        text: truncateEnd(
          selectStatusBody(getState(), Date.now()),
          MAX_MESSAGE_LENGTH,
        ),
        source: "status",
        hasTimerLine: getState().status.showTimer,
      }),
    );
    if (result === "sent") {
      dispatch(statusDisplayed(performance.now()));
    }
  };
}

export function stopBroadcast() {
  return (dispatch, _getState, { sendQueue }) => {
    sendQueue.cancel(SendKind.STATUS_START);
    dispatch(broadcastStateChanged("idle"));
  };
}

export function refreshStatus() {
  return async (dispatch, getState, { sendQueue, liveTyping }) => {
    let composedAt;
    const outcome = await sendQueue.enqueue(SendKind.STATUS_REFRESH, () => {
      composedAt = performance.now();
      dispatch(refreshBegan(composedAt));
      const text = selectOutgoingStatus(getState(), Date.now());
      const { notifySound, notifyOnRefresh } = getState().settings;
      const notify = notifySound && notifyOnRefresh;
      return text === "" ? null : { text, sendImmediately: true, notify };
    });

    if (outcome === "sent") {
      dispatch(statusDisplayed(composedAt));
      liveTyping.deferUpdate(0);
    }
    if (outcome === "failed" && !getState().connection.isRefreshFailing) {
      dispatch(refreshFailed());
      dispatch(
        toastShown({ messageKey: "toasts.refreshFailed", isError: true }),
      );
    }
  };
}

export function saveStatus(text) {
  return (dispatch) => {
    // An Undo of an earlier deletion could now exceed MAX_SAVED_STATUS_COUNT.
    dispatch(toastDismissed());
    dispatch(savedStatusAdded({ id: nanoid(), text, isInRotation: true }));
  };
}

export function applySavedStatus(text) {
  return (dispatch, getState) => {
    const previousText = getFieldText(getState().status);
    const isPreviousTextSaved = selectSavedStatuses(getState()).some(
      (saved) => saved.text === previousText,
    );
    dispatch(rotationSwitched(false));
    dispatch(statusTextChanged(text));
    if (previousText !== "" && !isPreviousTextSaved) {
      dispatch(
        toastShown({
          messageKey: "toasts.statusReplaced",
          undoAction: statusTextChanged(previousText),
        }),
      );
    }
  };
}
