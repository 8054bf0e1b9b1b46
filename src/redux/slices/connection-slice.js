import { createSlice } from "@reduxjs/toolkit";

import { ConnectionStatus, SendKind } from "../../constants/states";
import { inputFailed } from "./chatbox-slice";

const initialState = {
  status: ConnectionStatus.DISCONNECTED,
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
      Object.assign(state, { ...initialState, status: ConnectionStatus.READY });
    },
    sendFailed(state, { payload: { errorMessage, isProbeError } }) {
      state.status = ConnectionStatus.ERROR;
      state.lastError = errorMessage;
      state.isProbeError = isProbeError;
    },
  },
  extraReducers(builder) {
    builder.addCase(inputFailed, (state, { payload: { send } }) => {
      state.isRefreshFailing ||= send.kind === SendKind.STATUS_REFRESH;
    });
  },
});

export const { connectionReset, sendSucceeded, sendFailed } =
  connectionSlice.actions;
