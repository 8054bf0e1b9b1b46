import { createSlice } from "@reduxjs/toolkit";

export const toastSlice = createSlice({
  name: "toast",
  initialState: null,
  reducers: {
    /** Payload: `{ messageKey, isError?, undoAction? }`. */
    toastShown: (_state, { payload: toast }) => toast,
    toastDismissed: () => null,
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
