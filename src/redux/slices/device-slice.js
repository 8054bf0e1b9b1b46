import { createSlice, isAnyOf } from "@reduxjs/toolkit";

import { ForegroundServiceState } from "../../constants/states";
import {
  appBackgrounded,
  appForegrounded,
  appLaunched,
  appShutDown,
} from "../shared-actions";

const LOCAL_NETWORK_TYPES = ["wifi", "ethernet"];

function setNetwork(state, network) {
  if (network.type !== state.network.type) {
    state.isHotspotConfirmed = false;
  }
  Object.assign(state.network, network);
}

export const deviceSlice = createSlice({
  name: "device",
  initialState: {
    network: {
      type: "unknown",
      isConnected: true,
      ipAddress: null,
      subnetMask: null,
    },
    locale: { languageTags: [], uses24HourClock: null, timeZone: null },
    isHotspotConfirmed: false,
    isForeground: true,
    foregroundServiceState: ForegroundServiceState.STOPPED,
    hasMissedRefreshes: false,
  },
  reducers: {
    networkChanged(state, { payload: network }) {
      setNetwork(state, network);
    },
    hotspotConfirmed(state) {
      state.isHotspotConfirmed = true;
    },
    hotspotRevoked(state) {
      state.isHotspotConfirmed = false;
    },
    refreshesMissed(state) {
      state.hasMissedRefreshes = true;
    },
    missedRefreshesDismissed(state) {
      state.hasMissedRefreshes = false;
    },
    foregroundServiceChanged(state, { payload: serviceState }) {
      state.foregroundServiceState = serviceState;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(appBackgrounded, (state) => {
        state.isForeground = false;
      })
      .addCase(appShutDown, (state) => {
        state.isForeground = false;
        state.foregroundServiceState = ForegroundServiceState.STOPPED;
      })
      .addMatcher(
        isAnyOf(appLaunched, appForegrounded),
        (state, { payload }) => {
          setNetwork(state, payload.network);
          state.locale = payload.locale;
          state.isForeground = payload.isForeground;
        },
      );
  },
});

export const {
  networkChanged,
  hotspotConfirmed,
  hotspotRevoked,
  refreshesMissed,
  missedRefreshesDismissed,
  foregroundServiceChanged,
} = deviceSlice.actions;

export const selectNetwork = (state) => state.device.network;

export const selectIsForeground = (state) => state.device.isForeground;

export const selectHasLocalNetwork = ({ device }) =>
  LOCAL_NETWORK_TYPES.includes(device.network.type) ||
  device.isHotspotConfirmed;

/** The network while packets may be sent on it, or null. */
export const selectLocalNetwork = (state) =>
  selectHasLocalNetwork(state) ? selectNetwork(state) : null;
