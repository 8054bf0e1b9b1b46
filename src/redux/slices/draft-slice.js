import { createSlice } from "@reduxjs/toolkit";

import { joinTranscript } from "../../dictation/join-transcript";
import { getFieldText, setFieldText } from "./field-text";

const initialState = {
  text: "",
  oversizedText: null,
  source: "typed",
  isTypedFromEmpty: false,
};

export const draftSlice = createSlice({
  name: "draft",
  initialState,
  reducers: {
    draftTyped(state, { payload: text }) {
      if (getFieldText(state) === "") {
        state.source = "typed";
        state.isTypedFromEmpty = true;
      }
      setFieldText(state, text);
    },
    draftReplaced(state, { payload: { text, source } }) {
      setFieldText(state, text);
      state.source = source;
      state.isTypedFromEmpty = false;
    },
    transcriptAppended(state, { payload: transcript }) {
      setFieldText(state, joinTranscript(getFieldText(state), transcript));
      state.source = "voice";
      state.isTypedFromEmpty = false;
    },
    draftCleared: () => initialState,
  },
});

export const { draftTyped, draftReplaced, transcriptAppended, draftCleared } =
  draftSlice.actions;

export const selectDraftText = (state) => getFieldText(state.draft);

/** Whether live typing applies to the current draft. */
export const selectIsDraftLive = ({ draft, settings }) =>
  settings.liveTyping &&
  draft.oversizedText === null &&
  (draft.text === "" || draft.isTypedFromEmpty);
