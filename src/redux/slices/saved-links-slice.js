import { createSlice } from "@reduxjs/toolkit";

import { MAX_SAVED_LINK_COUNT } from "../../constants/limits";
import { createListReducers } from "./list-reducers";

const listReducers = createListReducers({
  maxCount: MAX_SAVED_LINK_COUNT,
  getKey: ({ originalUrl }) => originalUrl,
});

/** Gives `name` to the item with `originalUrl`, in either list of links. */
export function renameLink(state, { payload: { originalUrl, name } }) {
  const link = state.items.find((item) => item.originalUrl === originalUrl);
  if (link) {
    link.name = name;
  }
}

export const savedLinksSlice = createSlice({
  name: "savedLinks",
  initialState: { items: [] },
  reducers: {
    savedLinkAdded: listReducers.appendItem,
    savedLinkRemoved: listReducers.removeItem,
    savedLinkRestored: listReducers.restoreItem,
    linkRenamed: renameLink,
  },
});

export const {
  savedLinkAdded,
  savedLinkRemoved,
  savedLinkRestored,
  linkRenamed,
} = savedLinksSlice.actions;

export const selectSavedLinks = (state) => state.savedLinks.items;
