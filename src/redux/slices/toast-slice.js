import { createSlice } from "@reduxjs/toolkit";

import { SendKind } from "../../constants/states";
import { entriesCanceled, entriesQueued, inputFailed } from "./chatbox-slice";

const CHUNKS_UNSENT_TOAST = {
  messageKey: "toasts.chunksUnsent",
  isError: true,
};

const isChunk = ({ kind }) => kind === SendKind.CHUNK;

export const toastSlice = createSlice({
  name: "toast",
  initialState: null,
  reducers: {
    /** Payload: `{ messageKey, isError?, undoAction? }`. */
    toastShown: (_state, { payload: toast }) => toast,
    toastDismissed: () => null,
  },
  extraReducers(builder) {
    builder
      .addCase(entriesQueued, (toast, { payload: { replacedEntries } }) => {
        if (replacedEntries.some(isChunk)) {
          return CHUNKS_UNSENT_TOAST;
        }
        return replacedEntries.length > 0
          ? { messageKey: "toasts.messageReplaced" }
          : toast;
      })
      .addCase(entriesCanceled, (toast, { payload: entries }) => {
        if (entries.some(isChunk)) {
          return CHUNKS_UNSENT_TOAST;
        }
        return entries.some(({ kind }) => kind !== SendKind.STATUS_START)
          ? { messageKey: "toasts.sendCanceled", isError: true }
          : toast;
      })
      .addCase(inputFailed, (toast, { payload }) => {
        if (payload.send.kind !== SendKind.STATUS_REFRESH) {
          const messageKey = payload.isWifiOn
            ? "toasts.sendFailed"
            : "toasts.noWifi";
          return { messageKey, isError: true };
        }
        return payload.wasRefreshFailing
          ? toast
          : { messageKey: "toasts.refreshFailed", isError: true };
      });
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
