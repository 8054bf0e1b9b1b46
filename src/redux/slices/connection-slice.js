import { createAction, createSlice } from "@reduxjs/toolkit";

import { ConnectionStatus, SendKind } from "../../constants/states";
import { activeAddressChanged } from "../shared-actions";
import { inputFailed } from "./chatbox-slice";
import { addEntryResultMatchers } from "./entry-results";

const NO_ERROR = {
  lastError: null,
  isProbeError: false,
  isRefreshFailing: false,
};

const initialState = {
  ...NO_ERROR,
  status: ConnectionStatus.DISCONNECTED,
  /** `{ port }` once the game has answered from the target's IP, or null. */
  foundGame: null,
  /** The MessageResult of the last connection test, or null. */
  testResult: null,
};

export const gameQueryRequested = createAction("connection/gameQueryRequested");

export const connectionSlice = createSlice({
  name: "connection",
  initialState,
  reducers: {
    sendSucceeded(state) {
      Object.assign(state, NO_ERROR, { status: ConnectionStatus.READY });
    },
    sendFailed(state, { payload: { errorMessage, isProbeError } }) {
      state.status = ConnectionStatus.ERROR;
      state.lastError = errorMessage;
      state.isProbeError = isProbeError;
    },
    /** Payload: `{ port }`, or null if the game did not answer. */
    gameQueryEnded(state, { payload: foundGame }) {
      state.foundGame = foundGame;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(activeAddressChanged, () => initialState)
      .addCase(inputFailed, (state, { payload: { send } }) => {
        state.isRefreshFailing ||= send.kind === SendKind.STATUS_REFRESH;
      });
    addEntryResultMatchers(builder, (state, { kind }, result) => {
      if (kind === SendKind.TEST) {
        state.testResult = result;
      }
    });
  },
});

export const { sendSucceeded, sendFailed, gameQueryEnded } =
  connectionSlice.actions;
