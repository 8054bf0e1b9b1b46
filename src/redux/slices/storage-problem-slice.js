import { createSlice } from "@reduxjs/toolkit";

import { StorageProblem } from "../../constants/states";

export const storageProblemSlice = createSlice({
  name: "storageProblem",
  /** A StorageProblem, or null. */
  initialState: null,
  reducers: {
    storageWriteFailed: () => StorageProblem.WRITE_FAILED,
    storageProblemDismissed: () => null,
  },
});

export const { storageWriteFailed, storageProblemDismissed } =
  storageProblemSlice.actions;
