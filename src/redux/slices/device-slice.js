import { createSlice, isAnyOf } from "@reduxjs/toolkit";

import {
  appBackgrounded,
  appForegrounded,
  appLaunched,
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
    /** "stopped", "starting", "running" or "refused". */
    foregroundServiceState: "stopped",
  },
  reducers: {
    networkChanged(state, { payload: network }) {
      setNetwork(state, network);
    },
    hotspotConfirmed(state) {
      state.isHotspotConfirmed = true;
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

export const { networkChanged, hotspotConfirmed, foregroundServiceChanged } =
  deviceSlice.actions;

export const selectNetwork = (state) => state.device.network;

export const selectIsForeground = (state) => state.device.isForeground;

export const selectIsWifiOn = ({ device }) =>
  LOCAL_NETWORK_TYPES.includes(device.network.type) ||
  device.isHotspotConfirmed;
