import { createSlice } from "@reduxjs/toolkit";

import { MAX_VIDEO_LINK_COUNT } from "../../constants/limits";
import { MessageResult, ResolveState, SendKind } from "../../constants/states";
import { appLaunched, historyCleared } from "../shared-actions";
import { addEntryResultMatchers } from "./entry-results";
import { createListReducers } from "./list-reducers";
import { linkRenamed, renameLink, selectSavedLinks } from "./saved-links-slice";

const listReducers = createListReducers({
  maxCount: MAX_VIDEO_LINK_COUNT,
  getKey: ({ originalUrl }) => originalUrl,
  evictsOldest: true,
});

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
    videoLinkUpdated: listReducers.updateItem,
    videoLinkRemoved: listReducers.removeItem,
    videoLinkRestored: listReducers.restoreItem,
  },
  extraReducers(builder) {
    builder
      .addCase(appLaunched, (state) => {
        for (const link of state.items) {
          if (link.resolveState === ResolveState.RESOLVING) {
            link.resolveState = ResolveState.FAILED;
          }
          if (link.result === MessageResult.QUEUED) {
            link.result = MessageResult.FAILED;
          }
        }
      })
      .addCase(linkRenamed, renameLink)
      .addCase(historyCleared, (state) => {
        state.items = [];
      });
    // A link's record, its outbox entry and its history row share one id.
    addEntryResultMatchers(builder, (state, { id, kind }, result) => {
      if (kind === SendKind.LINK) {
        listReducers.updateItem(state, { payload: { id, result } });
      }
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
    ({ resolveState }) => resolveState === ResolveState.RESOLVING,
  );

/** Returns the name that the player gave to `url`, or "". */
export function selectLinkName(state, url) {
  const links = [...selectSavedLinks(state), ...selectVideoLinks(state)];
  return links.find(({ originalUrl }) => originalUrl === url)?.name ?? "";
}
