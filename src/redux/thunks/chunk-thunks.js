import {
  chunkedSendCanceled,
  chunkedSendStarted,
  selectChunkedSend,
} from "../slices/chatbox-slice";
import { createEntry } from "./message-thunks";

function selectUnsentChunks(state) {
  const chunkedSend = selectChunkedSend(state);
  return chunkedSend?.chunks.slice(chunkedSend.sentCount) ?? [];
}

export function sendChunks(texts, source) {
  return (dispatch, getState) => {
    const state = getState();
    const chunks = texts.map((text) =>
      createEntry(state, { text, source, isChunk: true }),
    );
    dispatch(
      chunkedSendStarted({ chunks, unsentChunks: selectUnsentChunks(state) }),
    );
  };
}

export function cancelChunkedSend() {
  return (dispatch, getState) => {
    dispatch(
      chunkedSendCanceled({ unsentChunks: selectUnsentChunks(getState()) }),
    );
  };
}
