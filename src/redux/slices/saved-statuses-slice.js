import { createSlice, isAnyOf } from "@reduxjs/toolkit";

import {
  MAX_SAVED_STATUS_COUNT,
  MIN_ROTATION_DISPLAY_SEC,
} from "../../constants/limits";
import { rotationSwitched } from "../shared-actions";
import { inputSent } from "./chatbox-slice";
import {
  createListReducers,
  findIndex,
  markCustomized,
  setDefaultItems,
} from "./list-reducers";
import {
  broadcastStateChanged,
  rotationEmptied,
  statusUpdated,
} from "./status-slice";

const listReducers = createListReducers({
  maxCount: MAX_SAVED_STATUS_COUNT,
  getKey: ({ text }) => text,
});

function setRotation(state, isRotationOn) {
  state.isRotationOn = isRotationOn;
  state.currentId = null;
  state.firstSentAtMs = null;
}

export const savedStatusesSlice = createSlice({
  name: "savedStatuses",
  initialState: {
    items: [],
    isCustomized: false,
    isRotationOn: false,
    currentId: null,
    // When the current status was first and last sent, on the monotonic clock.
    firstSentAtMs: null,
    lastSentAtMs: null,
  },
  reducers: {
    starterStatusesTranslated: setDefaultItems,
    savedStatusAdded: listReducers.appendItem,
    savedStatusUpdated: listReducers.updateItem,
    savedStatusMoved: listReducers.moveItem,
    savedStatusRemoved(state, action) {
      if (action.payload === state.currentId) {
        state.currentId =
          state.items[findIndex(state, state.currentId) + 1]?.id ?? null;
        state.firstSentAtMs = null;
      }
      listReducers.removeItem(state, action);
    },
    savedStatusRestored: listReducers.restoreItem,
  },
  extraReducers(builder) {
    builder
      .addCase(rotationSwitched, (state, { payload: isOn }) =>
        setRotation(state, isOn),
      )
      .addCase(statusUpdated, (state) => setRotation(state, false))
      .addCase(rotationEmptied, (state) => setRotation(state, false))
      // A status that a message, a pause or Stop interrupted gets its full time again.
      .addCase(broadcastStateChanged, (state) => {
        state.firstSentAtMs = null;
      })
      .addCase(inputSent, (state, { payload: { send, startedAtMs } }) => {
        if (send.savedStatusId !== state.currentId) {
          state.firstSentAtMs = null;
        }
        if (send.savedStatusId) {
          state.currentId = send.savedStatusId;
          state.firstSentAtMs ??= startedAtMs;
          state.lastSentAtMs = startedAtMs;
        }
      })
      .addMatcher(
        isAnyOf(
          savedStatusAdded,
          savedStatusUpdated,
          savedStatusMoved,
          savedStatusRemoved,
        ),
        markCustomized,
      );
  },
});

export const {
  starterStatusesTranslated,
  savedStatusAdded,
  savedStatusUpdated,
  savedStatusMoved,
  savedStatusRemoved,
  savedStatusRestored,
} = savedStatusesSlice.actions;

export const selectSavedStatuses = (state) => state.savedStatuses.items;

export const selectRotationTexts = (state) =>
  selectSavedStatuses(state)
    .filter(({ isInRotation }) => isInRotation)
    .map(({ text }) => text);

/** Returns the saved status that the next packet carries, or null without a rotation. */
export function selectRotatedStatus({ savedStatuses, status }) {
  const { items, isRotationOn, currentId, firstSentAtMs, lastSentAtMs } =
    savedStatuses;
  if (!isRotationOn) {
    return null;
  }
  const hasCurrentExpired =
    firstSentAtMs !== null &&
    lastSentAtMs - firstSentAtMs >=
      (MIN_ROTATION_DISPLAY_SEC - status.intervalSec) * 1000;
  const startIndex =
    Math.max(findIndex(savedStatuses, currentId), 0) +
    (hasCurrentExpired ? 1 : 0);
  return (
    [...items.slice(startIndex), ...items].find(
      ({ isInRotation }) => isInRotation,
    ) ?? null
  );
}

export const selectIsRotating = (state) => selectRotatedStatus(state) !== null;
