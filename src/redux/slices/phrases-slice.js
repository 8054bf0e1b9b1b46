import { createSlice, isAnyOf } from "@reduxjs/toolkit";

import { MAX_PHRASE_COUNT } from "../../constants/limits";
import {
  createListReducers,
  markCustomized,
  setDefaultItems,
} from "./list-reducers";

const listReducers = createListReducers({
  maxCount: MAX_PHRASE_COUNT,
  getKey: ({ text }) => text,
});

export const phrasesSlice = createSlice({
  name: "phrases",
  initialState: { items: [], isCustomized: false },
  reducers: {
    defaultPhrasesTranslated: setDefaultItems,
    phraseAdded: listReducers.appendItem,
    phraseUpdated: listReducers.updateItem,
    phraseMoved: listReducers.moveItem,
    phraseRemoved: listReducers.removeItem,
    phraseRestored: listReducers.restoreItem,
  },
  extraReducers(builder) {
    builder.addMatcher(
      isAnyOf(phraseAdded, phraseUpdated, phraseMoved, phraseRemoved),
      markCustomized,
    );
  },
});

export const {
  defaultPhrasesTranslated,
  phraseAdded,
  phraseUpdated,
  phraseMoved,
  phraseRemoved,
  phraseRestored,
} = phrasesSlice.actions;

export const selectPhrases = (state) => state.phrases.items;
