import { nanoid } from "@reduxjs/toolkit";

import { MAX_SAVED_LINK_COUNT } from "../../constants/limits";
import { extractVideoUrl } from "../../video/extract-video-url";
import { savedLinkAdded, selectSavedLinks } from "../slices/saved-links-slice";
import { toastShown } from "../slices/toast-slice";
import {
  selectVideoText,
  videoFeedbackChanged,
  videoTextListed,
} from "../slices/video-form-slice";
import { selectLinkName } from "../slices/video-links-slice";

/** Returns the id of the saved link with `url`, or null if the list is full. */
export function saveLink(url) {
  return (dispatch, getState) => {
    dispatch(
      savedLinkAdded({
        id: nanoid(),
        originalUrl: url,
        name: selectLinkName(getState(), url),
      }),
    );
    const savedLink = selectSavedLinks(getState()).find(
      ({ originalUrl }) => originalUrl === url,
    );
    if (!savedLink) {
      dispatch(
        toastShown({
          messageKey: "common.listFull",
          values: { max: MAX_SAVED_LINK_COUNT },
          isError: true,
        }),
      );
    }
    return savedLink?.id ?? null;
  };
}

/** As `saveLink`, for the link in the field. */
export function saveFieldLink() {
  return (dispatch, getState) => {
    const { url, error = null } = extractVideoUrl(selectVideoText(getState()));
    dispatch(videoFeedbackChanged({ error }));
    const id = error ? null : dispatch(saveLink(url));
    if (id !== null) {
      dispatch(videoTextListed());
    }
    return id;
  };
}
