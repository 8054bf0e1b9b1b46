import { createSlice } from "@reduxjs/toolkit";

import { carriesPlayerText } from "../../chatbox/outbox";
import { SendKind } from "../../constants/states";
import { activeAddressChanged, historyCleared } from "../shared-actions";
import {
  entriesCanceled,
  entryQueued,
  inputFailed,
  inputSent,
} from "./chatbox-slice";

function getReplacementToast({ entry, replacedEntries }) {
  const replacedEntry = replacedEntries.findLast(carriesPlayerText);
  if (!replacedEntry) {
    return null;
  }
  return entry.kind === SendKind.CLEAR
    ? { messageKey: "toasts.messageCleared" }
    : {
        messageKey: "toasts.messageReplaced",
        replacedMessageId: replacedEntry.id,
      };
}

function getCancellationToast(entries) {
  if (entries.some(carriesPlayerText)) {
    return { messageKey: "toasts.sendCanceled", isError: true };
  }
  return entries.some(({ kind }) => kind === SendKind.CLEAR)
    ? { messageKey: "toasts.clearCanceled", isError: true }
    : null;
}

function getFailureMessageKey({ send, hasLocalNetwork, wasRefreshFailing }) {
  switch (send.kind) {
    // The screen of each shows the failure.
    case SendKind.LIVE_TEXT:
    case SendKind.TEST:
      return null;
    case SendKind.STATUS_REFRESH:
      return wasRefreshFailing ? null : "toasts.refreshFailed";
    default:
      return hasLocalNetwork ? "toasts.sendFailed" : "toasts.noWifi";
  }
}

export const toastSlice = createSlice({
  name: "toast",
  initialState: null,
  reducers: {
    /** Payload: `{ messageKey, values?, isError?, undoActions? }`. */
    toastShown: (_toast, { payload: toast }) => toast,
    toastDismissed: () => null,
    /** Adds to a deletion toast that is showing, so that one Undo restores everything. */
    deletionReported(toast, { payload: { name, undoAction } }) {
      const undoActions = [
        undoAction,
        ...(toast?.isDeletion ? toast.undoActions : []),
      ];
      return {
        messageKey:
          undoActions.length === 1
            ? "toasts.itemDeleted"
            : "toasts.itemsDeleted",
        values: { name, total: undoActions.length },
        undoActions,
        isDeletion: true,
      };
    },
  },
  extraReducers(builder) {
    builder
      .addCase(entryQueued, (toast, { payload }) => {
        const isResent = toast?.replacedMessageId === payload.entry.id;
        return getReplacementToast(payload) ?? (isResent ? null : toast);
      })
      .addCase(
        entriesCanceled,
        (toast, { payload: entries }) => getCancellationToast(entries) ?? toast,
      )
      .addCase(inputFailed, (toast, { payload }) => {
        const messageKey = getFailureMessageKey(payload);
        return messageKey
          ? { messageKey, isError: true, isSendFailure: true }
          : toast;
      })
      .addCase(inputSent, (toast) => (toast?.isSendFailure ? null : toast))
      .addCase(activeAddressChanged, (toast) =>
        toast?.replacedMessageId ? null : toast,
      )
      .addCase(historyCleared, () => null);
  },
});

export const { toastShown, toastDismissed, deletionReported } =
  toastSlice.actions;

export const selectToast = (state) => state.toast;
