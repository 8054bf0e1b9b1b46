import { createSlice, lruMemoize } from "@reduxjs/toolkit";

/** The time that screens display, so that no render reads the clock. */
export const wallClockSlice = createSlice({
  name: "wallClock",
  initialState: { epochMs: 0 },
  reducers: {
    wallClockTicked(state, { payload: epochMs }) {
      state.epochMs = epochMs;
    },
  },
});

export const { wallClockTicked } = wallClockSlice.actions;

const getDayStartMs = lruMemoize((epochMs) =>
  new Date(epochMs).setHours(0, 0, 0, 0),
);

export const selectEpochMs = (state) => state.wallClock.epochMs;

export const selectDayStartMs = (state) => getDayStartMs(selectEpochMs(state));
