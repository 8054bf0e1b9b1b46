import { createSlice } from "@reduxjs/toolkit";

import { removeItem, restoreItem, updateItem } from "./list-reducers";

export const phrasesSlice = createSlice({
  name: "phrases",
  // Until the first edit, the default phrases apply and follow the language.
  initialState: { items: [], isCustomized: false },
  reducers: {
    phrasesCustomized(state, { payload: phrases }) {
      state.items = phrases;
      state.isCustomized = true;
    },
    phraseAdded(state, { payload: phrase }) {
      state.items.push(phrase);
    },
    phraseMoved(state, { payload: { fromIndex, toIndex } }) {
      const [phrase] = state.items.splice(fromIndex, 1);
      state.items.splice(toIndex, 0, phrase);
    },
    phraseUpdated: updateItem,
    phraseRemoved: removeItem,
    phraseRestored: restoreItem,
  },
});

export const {
  phrasesCustomized,
  phraseAdded,
  phraseMoved,
  phraseUpdated,
  phraseRemoved,
  phraseRestored,
} = phrasesSlice.actions;
