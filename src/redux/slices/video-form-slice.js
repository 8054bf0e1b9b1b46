import { createAction, createSlice } from "@reduxjs/toolkit";

import { historyCleared } from "../shared-actions";
import {
  EMPTY_FIELD,
  getFieldText,
  refillFieldText,
  setFieldText,
} from "./field-text";

const CLEARED_FEEDBACK = {
  /** A key of `video.errors`, or null. */
  error: null,
  /** With the error "tooLong": a normalized URL that fits, or null. */
  suggestedUrl: null,
  /** `{ id, url, notice, isFromField }` or null. `notice` is a key of `video.notices`, or null. */
  sentLink: null,
  /** `{ link, code, status }` for the resolver failure dialog, or null. */
  resolveFailure: null,
};

const initialState = { ...EMPTY_FIELD, ...CLEARED_FEEDBACK };

/** Payload: the video link record to resolve and send. */
export const resolveRequested = createAction("videoForm/resolveRequested");
export const resolveCanceled = createAction("videoForm/resolveCanceled");

export const videoFormSlice = createSlice({
  name: "videoForm",
  initialState,
  reducers: {
    videoTextChanged(state, { payload: text }) {
      setFieldText(state, text);
      Object.assign(state, CLEARED_FEEDBACK);
    },
    videoTextRefilled(state, { payload: text }) {
      refillFieldText(state, text);
      Object.assign(state, CLEARED_FEEDBACK);
    },
    /** The field's link is now in a list, so replacing it needs no Undo. */
    videoTextListed(state) {
      state.displacedText ??= "";
    },
    /** Replaces all feedback with the fields in the payload. */
    videoFeedbackChanged(state, { payload: feedback }) {
      Object.assign(state, CLEARED_FEEDBACK, feedback);
    },
  },
  extraReducers(builder) {
    builder.addCase(historyCleared, () => initialState);
  },
});

export const {
  videoTextChanged,
  videoTextRefilled,
  videoTextListed,
  videoFeedbackChanged,
} = videoFormSlice.actions;

export const selectVideoText = (state) => getFieldText(state.videoForm);
