import { nanoid } from "@reduxjs/toolkit";

import { MAX_MESSAGE_LENGTH } from "../../chatbox/protocol";
import { truncateEnd } from "../../chatbox/text";
import {
  BroadcastState,
  MessageSource,
  SendKind,
} from "../../constants/states";
import { selectStatusBody } from "../selectors/status-selectors";
import { entriesCanceled } from "../slices/chatbox-slice";
import { getFieldText } from "../slices/field-text";
import {
  rotationSwitched,
  savedStatusAdded,
  selectSavedStatuses,
} from "../slices/saved-statuses-slice";
import {
  broadcastStarted,
  broadcastStateChanged,
  statusTextChanged,
} from "../slices/status-slice";
import { toastDismissed, toastShown } from "../slices/toast-slice";
import { sendMessage } from "./message-thunks";

export function startBroadcast() {
  return (dispatch, getState) => {
    dispatch(broadcastStarted());
    dispatch(
      sendMessage({
        text: truncateEnd(
          selectStatusBody(getState(), Date.now()),
          MAX_MESSAGE_LENGTH,
        ),
        source: MessageSource.STATUS,
        hasTimerLine: getState().status.showTimer,
      }),
    );
  };
}

export function stopBroadcast() {
  return (dispatch, getState) => {
    const { outbox } = getState().chatbox;
    dispatch(
      entriesCanceled(
        outbox.filter(({ kind }) => kind === SendKind.STATUS_START),
      ),
    );
    dispatch(broadcastStateChanged(BroadcastState.IDLE));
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
