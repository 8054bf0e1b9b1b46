import { createSlice } from "@reduxjs/toolkit";

export const storageProblemSlice = createSlice({
  name: "storageProblem",
  /** "corrupt", "disabled", "writeFailed" or null. */
  initialState: null,
  reducers: {
    storageWriteFailed: () => "writeFailed",
    storageProblemDismissed: () => null,
  },
});

export const { storageWriteFailed, storageProblemDismissed } =
  storageProblemSlice.actions;
