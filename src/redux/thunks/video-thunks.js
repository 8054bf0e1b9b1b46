import { nanoid } from "@reduxjs/toolkit";

import { MAX_MESSAGE_LENGTH } from "../../chatbox/protocol";
import {
  MessageResult,
  MessageSource,
  ResolveState,
} from "../../constants/states";
import { extractVideoUrl } from "../../video/extract-video-url";
import {
  isPlaylistUrl,
  normalizeVideoUrl,
} from "../../video/normalize-video-url";
import {
  selectIsForeground,
  selectHasLocalNetwork,
  selectNetwork,
} from "../slices/device-slice";
import {
  resolveCanceled,
  resolveRequested,
  selectVideoText,
  videoFeedbackChanged,
  videoTextListed,
} from "../slices/video-form-slice";
import {
  selectLinkName,
  videoLinkAdded,
  videoLinkUpdated,
} from "../slices/video-links-slice";
import { sendMessage } from "./message-thunks";
import { requestResolvedUrl } from "./resolver-thunks";
import { refillVideoText } from "./video-field-thunks";

function fitsInMessage(url) {
  return url !== null && url.length <= MAX_MESSAGE_LENGTH;
}

function createVideoLink(state, originalUrl) {
  return {
    id: nanoid(),
    originalUrl,
    name: selectLinkName(state, originalUrl),
    resolvedUrl: null,
    resolveState: ResolveState.NONE,
    // Until the outbox accepts it.
    result: MessageResult.FAILED,
    createdAt: new Date().toISOString(),
  };
}

function selectIsInField(state, link) {
  return extractVideoUrl(selectVideoText(state)).url === link.originalUrl;
}

function addVideoLink(link) {
  return (dispatch, getState) => {
    dispatch(videoLinkAdded(link));
    if (selectIsInField(getState(), link)) {
      dispatch(videoTextListed());
    }
  };
}

/** Sends a link to the game's keyboard popup. A URL is never truncated. */
export function sendVideoLink(
  link,
  { notice = null, waitsInOrder = false } = {},
) {
  return (dispatch, getState) => {
    const { id, originalUrl, resolvedUrl } = link;
    const url = resolvedUrl ?? originalUrl;
    if (fitsInMessage(url)) {
      const isAccepted = dispatch(
        sendMessage({
          id,
          text: url,
          source: MessageSource.VIDEO,
          waitsInOrder,
        }),
      );
      dispatch(
        addVideoLink(
          isAccepted ? { ...link, result: MessageResult.QUEUED } : link,
        ),
      );
      dispatch(
        videoFeedbackChanged({
          sentLink: {
            id,
            url,
            notice,
            isFromField: selectIsInField(getState(), link),
          },
        }),
      );
      return;
    }
    // The error appears under the field, so the field must hold its link.
    if (!selectIsInField(getState(), link)) {
      dispatch(refillVideoText(originalUrl));
    }
    const normalizedUrl = normalizeVideoUrl(url);
    dispatch(
      videoFeedbackChanged({
        error: "tooLong",
        suggestedUrl: fitsInMessage(normalizedUrl) ? normalizedUrl : null,
      }),
    );
  };
}

function sendNormalizedLink(link) {
  const resolvedUrl = normalizeVideoUrl(link.originalUrl);
  if (resolvedUrl !== null && resolvedUrl !== link.originalUrl) {
    return sendVideoLink({ ...link, resolvedUrl }, { notice: "cleaned" });
  }
  return sendVideoLink(link, {
    notice: isPlaylistUrl(link.originalUrl) ? "playlist" : "unchanged",
  });
}

export function sendVideoUrl(url) {
  return (dispatch, getState) => {
    const state = getState();
    const link = createVideoLink(state, url);
    dispatch(resolveCanceled());

    if (!state.settings.resolveForHeadset) {
      dispatch(sendVideoLink(link));
    } else if (state.settings.resolverBaseUrl === null) {
      dispatch(sendNormalizedLink(link));
    } else if (
      !selectNetwork(state).isConnected ||
      !selectHasLocalNetwork(state)
    ) {
      dispatch(sendVideoLink(link, { notice: "offline" }));
    } else {
      dispatch(videoFeedbackChanged({}));
      dispatch(addVideoLink({ ...link, resolveState: ResolveState.RESOLVING }));
      dispatch(resolveRequested(link));
    }
  };
}

export function submitVideoForm() {
  return (dispatch, getState) => {
    const { url, error } = extractVideoUrl(selectVideoText(getState()));
    dispatch(error ? videoFeedbackChanged({ error }) : sendVideoUrl(url));
  };
}

export function resolveAndSendLink(link, signal) {
  return async (dispatch, getState) => {
    const { resolverBaseUrl } = getState().settings;
    const { url, error } = await dispatch(
      requestResolvedUrl({
        resolverBaseUrl,
        originalUrl: link.originalUrl,
        signal,
      }),
    );

    if (error || signal.aborted) {
      const failedLink = { ...link, resolveState: ResolveState.FAILED };
      dispatch(videoLinkUpdated(failedLink));
      // Every abort but backgrounding is the player's own action.
      if (error && !(signal.aborted && selectIsForeground(getState()))) {
        dispatch(
          videoFeedbackChanged({
            resolveFailure: { link: failedLink, ...error },
          }),
        );
      }
    } else if (url === null) {
      dispatch(videoLinkUpdated(link));
      dispatch(
        sendVideoLink(link, { notice: "resolvedTooLong", waitsInOrder: true }),
      );
    } else {
      dispatch(
        sendVideoLink(
          { ...link, resolveState: ResolveState.RESOLVED, resolvedUrl: url },
          { waitsInOrder: true },
        ),
      );
    }
  };
}
