import { createSlice } from "@reduxjs/toolkit";

const initialState = {
  status: "disconnected",
  lastError: null,
  isProbeError: false,
  isRefreshFailing: false,
};

export const connectionSlice = createSlice({
  name: "connection",
  initialState,
  reducers: {
    connectionReset: () => initialState,
    sendSucceeded(state) {
      // Assigning in place keeps the state's identity when nothing changes.
      Object.assign(state, { ...initialState, status: "ready" });
    },
    sendFailed(state, { payload: { errorMessage, isProbeError } }) {
      state.status = "error";
      state.lastError = errorMessage;
      state.isProbeError = isProbeError;
    },
    refreshFailed(state) {
      state.isRefreshFailing = true;
    },
  },
});

export const { connectionReset, sendSucceeded, sendFailed, refreshFailed } =
  connectionSlice.actions;
