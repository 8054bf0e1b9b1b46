// The part of the chatbox slice that tracks "Send in parts". `chunkedSend` is
// null or `{ chunks, sentCount, shouldRepeat, isPaused }`.

export function pauseChunkedSend(state) {
  if (state.chunkedSend) {
    state.chunkedSend.isPaused = true;
  }
  state.isChunkRequested = false;
}

export function recordSentChunk({ chunkedSend }, { chunk, chunkNumber }) {
  // The chunked send can be canceled or replaced while a chunk is in flight.
  if (chunkedSend?.chunks[chunkNumber - 1]?.id === chunk.id) {
    chunkedSend.sentCount = chunkNumber;
    chunkedSend.shouldRepeat = false;
  }
}

/** Returns when the last chunk's display duration ends, or Infinity until it is sent. */
export function getChunkedSendEndMs({ chunkedSend, chunkHoldUntilMs }) {
  const isFullySent =
    chunkedSend &&
    chunkedSend.sentCount >= chunkedSend.chunks.length &&
    !chunkedSend.shouldRepeat;
  return isFullySent ? chunkHoldUntilMs : Infinity;
}

function requestNextChunk(state) {
  if (state.chunkedSend) {
    state.chunkedSend.shouldRepeat = false;
    state.chunkHoldUntilMs = 0;
    state.isChunkRequested = true;
  }
}

export const chunkedSendReducers = {
  /** Payload: `{ chunks, unsentChunks }`, the second from the send that it replaces. */
  chunkedSendStarted(state, { payload: { chunks } }) {
    state.chunkedSend = {
      chunks,
      sentCount: 0,
      shouldRepeat: false,
      isPaused: false,
    };
    requestNextChunk(state);
  },
  chunkedSendPaused: pauseChunkedSend,
  chunkedSendResumed(state) {
    if (state.chunkedSend) {
      state.chunkedSend.isPaused = false;
    }
  },
  nextChunkRequested: requestNextChunk,
  /** Payload: `{ unsentChunks }`. */
  chunkedSendCanceled(state) {
    state.chunkedSend = null;
  },
};
