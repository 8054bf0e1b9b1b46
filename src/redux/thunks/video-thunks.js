import { nanoid } from "@reduxjs/toolkit";

import { resolveVideoUrl } from "../../api/resolve-video-url";
import { MAX_MESSAGE_LENGTH } from "../../chatbox/protocol";
import { extractVideoUrl } from "../../video/extract-video-url";
import { normalizeVideoUrl } from "../../video/normalize-video-url";
import { selectIsWifiOn, selectNetwork } from "../slices/device-slice";
import { toastShown } from "../slices/toast-slice";
import {
  resolveCanceled,
  resolveRequested,
  videoFeedbackChanged,
  videoTextChanged,
} from "../slices/video-form-slice";
import { videoLinkAdded, videoLinkUpdated } from "../slices/video-links-slice";
import { sendMessage } from "./message-thunks";

function fitsInMessage(url) {
  return url !== null && url.length <= MAX_MESSAGE_LENGTH;
}

function createVideoLink(originalUrl, fields) {
  return {
    id: nanoid(),
    originalUrl,
    resolvedUrl: null,
    resolveState: "none",
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

/** Sends `url` to the game's keyboard popup. A URL is never truncated. */
export function sendVideoUrl(url, notice = null) {
  return (dispatch, _getState, { services }) => {
    if (!fitsInMessage(url)) {
      const normalizedUrl = normalizeVideoUrl(url);
      const suggestedUrl = fitsInMessage(normalizedUrl) ? normalizedUrl : null;
      dispatch(videoFeedbackChanged({ error: "tooLong", suggestedUrl }));
      return;
    }
    const messageId = nanoid();
    dispatch(
      sendMessage({ id: messageId, text: url, source: "video", notify: false }),
    );
    dispatch(videoFeedbackChanged({ messageId, notice }));
    services.haptics.playSendFeedback();
  };
}

function sendWithoutResolver(
  originalUrl,
  { normalizedUrl = null, notice } = {},
) {
  return (dispatch) => {
    const url = normalizedUrl ?? originalUrl;
    dispatch(sendVideoUrl(url, notice));
    if (fitsInMessage(url)) {
      dispatch(
        videoLinkAdded(
          createVideoLink(originalUrl, { resolvedUrl: normalizedUrl }),
        ),
      );
    }
  };
}

export function submitVideoForm() {
  return (dispatch, getState) => {
    const state = getState();
    const { url, error } = extractVideoUrl(state.videoForm.text);
    if (error) {
      dispatch(videoFeedbackChanged({ error }));
      return;
    }
    dispatch(resolveCanceled());

    if (!state.settings.resolveForHeadset) {
      dispatch(sendWithoutResolver(url));
    } else if (state.settings.resolverBaseUrl === null) {
      const normalizedUrl = normalizeVideoUrl(url);
      const notice = normalizedUrl ? "cleaned" : "unchanged";
      dispatch(sendWithoutResolver(url, { normalizedUrl, notice }));
    } else if (!selectNetwork(state).isConnected || !selectIsWifiOn(state)) {
      dispatch(sendWithoutResolver(url, { notice: "offline" }));
    } else {
      const link = createVideoLink(url, { resolveState: "resolving" });
      dispatch(videoFeedbackChanged({}));
      dispatch(videoLinkAdded(link));
      dispatch(resolveRequested(link));
    }
  };
}

export function resolveAndSendLink({ id, originalUrl }, signal) {
  return async (dispatch, getState, { services }) => {
    const { resolverBaseUrl } = getState().settings;
    // Every failure has the same remedy, so the dialog does not show the cause.
    const reply = await resolveVideoUrl({
      fetch: services.fetch,
      resolverBaseUrl,
      originalUrl,
      signal,
    }).catch(() => null);

    if (signal.aborted) {
      dispatch(videoLinkUpdated({ id, resolveState: "failed" }));
    } else if (reply === null) {
      dispatch(videoLinkUpdated({ id, resolveState: "failed" }));
      dispatch(videoFeedbackChanged({ unresolvedUrl: originalUrl }));
    } else if (reply.reason === "tooLong") {
      dispatch(videoLinkUpdated({ id, resolveState: "none" }));
      dispatch(sendVideoUrl(originalUrl, "resolvedTooLong"));
    } else {
      dispatch(
        videoLinkUpdated({
          id,
          resolveState: "resolved",
          resolvedUrl: reply.url,
        }),
      );
      dispatch(sendVideoUrl(reply.url));
    }
  };
}

/** Puts the URL in `text` into the field, or all of `text` if it has none. */
export function fillVideoForm(text) {
  return (dispatch) => {
    dispatch(videoTextChanged(extractVideoUrl(text).url ?? text));
  };
}

export function pasteVideoLink() {
  return async (dispatch, _getState, { services }) => {
    const text = await services.clipboard.readText();
    if (text === "") {
      dispatch(toastShown({ messageKey: "toasts.clipboardEmpty" }));
    } else {
      dispatch(fillVideoForm(text));
    }
  };
}
