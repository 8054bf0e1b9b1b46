import { createSlice, isAnyOf } from "@reduxjs/toolkit";

import { MIN_ROTATION_DISPLAY_SEC } from "../../constants/limits";
import { SendKind } from "../../constants/states";
import { entriesQueued, inputSent, sendStarted } from "./chatbox-slice";
import { removeItem, restoreItem, updateItem } from "./list-reducers";
import { broadcastStateChanged } from "./status-slice";

export const savedStatusesSlice = createSlice({
  name: "savedStatuses",
  initialState: {
    items: [],
    isRotationOn: false,
    rotationIndex: 0,
    /** The `performance.now()` since which the current status has been displayed. */
    displayedSince: null,
  },
  reducers: {
    savedStatusAdded(state, { payload: savedStatus }) {
      state.items.push(savedStatus);
    },
    savedStatusUpdated: updateItem,
    savedStatusRemoved: removeItem,
    savedStatusRestored: restoreItem,
    rotationSwitched(state, { payload: isRotationOn }) {
      state.isRotationOn = isRotationOn;
      state.rotationIndex = 0;
      state.displayedSince = null;
    },
  },
  extraReducers(builder) {
    builder.addCase(sendStarted, (state, { payload: { send, nowMs } }) => {
      const displayedMs = nowMs - (state.displayedSince ?? nowMs);
      if (
        send.kind === SendKind.STATUS_REFRESH &&
        displayedMs >= MIN_ROTATION_DISPLAY_SEC * 1000
      ) {
        state.rotationIndex += 1;
        state.displayedSince = null;
      }
    });
    builder.addCase(inputSent, (state, { payload: { send, startedAtMs } }) => {
      const isStatus =
        send.kind === SendKind.STATUS_START ||
        send.kind === SendKind.STATUS_REFRESH;
      if (isStatus && state.isRotationOn) {
        state.displayedSince ??= startedAtMs;
      }
    });
    // A status that a message, a pause or Stop interrupted gets its full time again.
    builder.addMatcher(
      isAnyOf(entriesQueued, broadcastStateChanged),
      (state) => {
        state.displayedSince = null;
      },
    );
  },
});

export const {
  savedStatusAdded,
  savedStatusUpdated,
  savedStatusRemoved,
  savedStatusRestored,
  rotationSwitched,
} = savedStatusesSlice.actions;

export const selectSavedStatuses = (state) => state.savedStatuses.items;

/** Returns the saved status that the rotation is at, or null if none applies. */
export function selectRotatedStatus({ savedStatuses }) {
  const { items, isRotationOn, rotationIndex } = savedStatuses;
  const rotatedItems = items.filter(({ isInRotation }) => isInRotation);
  if (!isRotationOn || rotatedItems.length === 0) {
    return null;
  }
  return rotatedItems[rotationIndex % rotatedItems.length];
}
