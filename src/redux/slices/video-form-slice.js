import { createAction, createSlice } from "@reduxjs/toolkit";

const CLEARED_FEEDBACK = {
  /** "required", "invalid", "tooLong" or null. */
  error: null,
  /** With "tooLong": a normalized URL that fits, or null. */
  suggestedUrl: null,
  /** How the last link was handled: a key of `video.notices`, or null. */
  notice: null,
  /** The history row of the last link, which holds its send result. */
  messageId: null,
  /** The original URL that the resolver failure dialog offers, or null. */
  unresolvedUrl: null,
};

/** Payload: the video link record to resolve and send. */
export const resolveRequested = createAction("videoForm/resolveRequested");
export const resolveCanceled = createAction("videoForm/resolveCanceled");

export const videoFormSlice = createSlice({
  name: "videoForm",
  initialState: { text: "", ...CLEARED_FEEDBACK },
  reducers: {
    videoTextChanged: (state, { payload: text }) => ({
      ...state,
      ...CLEARED_FEEDBACK,
      text,
    }),
    /** Replaces all feedback with the fields in the payload. */
    videoFeedbackChanged: (state, { payload: feedback }) => ({
      ...state,
      ...CLEARED_FEEDBACK,
      ...feedback,
    }),
  },
});

export const { videoTextChanged, videoFeedbackChanged } =
  videoFormSlice.actions;
