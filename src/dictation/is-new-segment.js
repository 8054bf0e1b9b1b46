const MIN_PAUSE_MS = 1000;
const MIN_COMMON_PREFIX_RATIO = 0.5;
const MIN_LENGTH_RATIO = 0.75;

/** Removes what a recognizer changes freely: case, spaces and punctuation. */
export function normalizeTranscript(text) {
  return text.toLowerCase().replace(/[\s\p{P}]/gu, "");
}

/**
 * Whether the partial result `text` starts a new segment, `pauseMs` after the
 * words of `previousText` last changed. A revision keeps most of those words.
 */
export function isNewSegment(previousText, text, pauseMs) {
  const previous = normalizeTranscript(previousText);
  const current = normalizeTranscript(text);
  const prefix = previous.slice(
    0,
    Math.ceil(previous.length * MIN_COMMON_PREFIX_RATIO),
  );
  const isRevision =
    current.startsWith(prefix) &&
    current.length >= previous.length * MIN_LENGTH_RATIO;
  return pauseMs >= MIN_PAUSE_MS && !isRevision;
}
