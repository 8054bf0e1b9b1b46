import { nanoid } from "@reduxjs/toolkit";

import { MAX_MESSAGE_LENGTH } from "../../chatbox/protocol";
import { truncateEnd } from "../../chatbox/text";
import {
  BroadcastState,
  MessageSource,
  SendKind,
} from "../../constants/states";
import {
  selectExpandedText,
  selectFieldTemplate,
  selectIsDurationRunning,
  selectIsFieldPreviewed,
  selectPreviewTemplate,
} from "../selectors/status-selectors";
import { rotationSwitched } from "../shared-actions";
import {
  savedStatusAdded,
  selectIsRotating,
} from "../slices/saved-statuses-slice";
import {
  broadcastStarted,
  broadcastStateChanged,
  statusTextChanged,
  statusTextRefilled,
  statusUpdated,
} from "../slices/status-slice";
import { toastShown } from "../slices/toast-slice";
import {
  cancelEntries,
  checkOutboxCapacity,
  sendMessage,
} from "./message-thunks";
import { createRefillThunk } from "./undo-thunks";

/** Starts broadcasting what the preview shows. */
export function startBroadcast() {
  return (dispatch, getState) => {
    if (!dispatch(checkOutboxCapacity())) {
      return;
    }
    if (selectIsRotating(getState()) && selectIsFieldPreviewed(getState())) {
      dispatch(rotationSwitched(false));
      dispatch(toastShown({ messageKey: "toasts.rotationEnded" }));
    }
    const template = selectPreviewTemplate(getState());
    dispatch(broadcastStarted({ text: template }));
    dispatch(
      sendMessage({
        text: truncateEnd(
          selectExpandedText(getState(), template, Date.now()),
          MAX_MESSAGE_LENGTH,
        ),
        source: MessageSource.STATUS,
        hasTimerLine: getState().status.showTimer,
        startsBroadcast: true,
      }),
    );
  };
}

export function updateBroadcast() {
  return (dispatch, getState) => {
    const state = getState();
    dispatch(
      statusUpdated({
        text: selectFieldTemplate(state),
        wasDurationRunning: selectIsDurationRunning(state),
      }),
    );
    if (selectIsRotating(state)) {
      dispatch(toastShown({ messageKey: "toasts.rotationEnded" }));
    }
  };
}

export function stopBroadcast() {
  return (dispatch) => {
    dispatch(cancelEntries(({ kind }) => kind === SendKind.STATUS_START));
    dispatch(broadcastStateChanged(BroadcastState.IDLE));
  };
}

export function saveStatus(text) {
  return savedStatusAdded({ id: nanoid(), text, isInRotation: true });
}

export const refillStatusText = createRefillThunk({
  selectField: (state) => state.status,
  createRefillAction: statusTextRefilled,
  createRestoreAction: statusTextChanged,
  messageKey: "toasts.statusReplaced",
});
