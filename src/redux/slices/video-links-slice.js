import { createSlice } from "@reduxjs/toolkit";

import { MAX_VIDEO_LINK_COUNT } from "../../constants/limits";
import { appLaunched, historyCleared } from "../shared-actions";
import { removeItem, restoreItem, updateItem } from "./list-reducers";

export const videoLinksSlice = createSlice({
  name: "videoLinks",
  initialState: { items: [] },
  reducers: {
    videoLinkAdded(state, { payload: link }) {
      const otherLinks = state.items.filter(
        ({ originalUrl }) => originalUrl !== link.originalUrl,
      );
      state.items = [link, ...otherLinks].slice(0, MAX_VIDEO_LINK_COUNT);
    },
    videoLinkUpdated: updateItem,
    videoLinkRemoved: removeItem,
    videoLinkRestored(state, action) {
      restoreItem(state, action);
      state.items.splice(MAX_VIDEO_LINK_COUNT);
    },
  },
  extraReducers(builder) {
    builder
      .addCase(appLaunched, (state) => {
        for (const link of state.items) {
          if (link.resolveState === "resolving") {
            link.resolveState = "failed";
          }
        }
      })
      .addCase(historyCleared, (state) => {
        state.items = [];
      });
  },
});

export const {
  videoLinkAdded,
  videoLinkUpdated,
  videoLinkRemoved,
  videoLinkRestored,
} = videoLinksSlice.actions;

export const selectVideoLinks = (state) => state.videoLinks.items;

export const selectIsResolving = (state) =>
  selectVideoLinks(state).some(
    ({ resolveState }) => resolveState === "resolving",
  );
