import { MAX_CHUNK_COUNT } from "../constants/limits";
import { MAX_LINE_COUNT, MAX_MESSAGE_LENGTH } from "./protocol";
import { getGraphemeEndIndexes } from "./text";
import { fitsInChatbox } from "./text-layout";

const MIN_CHUNK_LENGTH = 40;
const LONGEST_MARKER = formatChunkMarker(MAX_CHUNK_COUNT, MAX_CHUNK_COUNT);
const MAX_CHUNK_LENGTH = MAX_MESSAGE_LENGTH - LONGEST_MARKER.length;

// A boundary is the end of a match. Latin punctuation needs whitespace after
// it, so that "3.5" and "example.com" are not split.
const SENTENCE_END_PATTERN =
  /[.!?…؟]["'”’»)]*(?=\s)|[。！？]+[」』）”]*|(?=\n)/g;
const WORD_END_PATTERN = /(?=\s)|[、，；。！？]+[」』）”]*/g;

export function formatChunkMarker(chunkNumber, chunkCount) {
  return ` (${chunkNumber}/${chunkCount})`;
}

/** Returns 0 when the first grapheme alone does not fit. */
function getFirstChunkLength(text, boundaryPatterns, minRemainderLength) {
  const fitsInChunk = (length) =>
    fitsInChatbox(text.slice(0, length).trimEnd() + LONGEST_MARKER);
  if (text.length <= MAX_CHUNK_LENGTH && fitsInChunk(text.length)) {
    return text.length;
  }

  const maxLength = Math.min(
    MAX_CHUNK_LENGTH,
    // One more for the space at the boundary, which belongs to neither chunk.
    Math.max(text.length - minRemainderLength - 1, MIN_CHUNK_LENGTH),
    text.split("\n", MAX_LINE_COUNT).join("\n").length,
  );
  const endIndexes = getGraphemeEndIndexes(text, maxLength);
  const textWithLookahead = text.slice(0, maxLength + 1);
  for (const pattern of boundaryPatterns) {
    const boundaryIndex = [...textWithLookahead.matchAll(pattern)]
      .map((match) => match.index + match[0].length)
      .findLast(
        (index) =>
          index >= MIN_CHUNK_LENGTH &&
          endIndexes.includes(index) &&
          fitsInChunk(index),
      );
    if (boundaryIndex !== undefined) {
      return boundaryIndex;
    }
  }
  return endIndexes.findLast(fitsInChunk) ?? 0;
}

function splitAtBoundaries(text, boundaryPatterns) {
  const chunks = [];
  let remainder = text;
  while (remainder !== "" && chunks.length < MAX_CHUNK_COUNT) {
    const isLastChunk = chunks.length === MAX_CHUNK_COUNT - 1;
    const chunkLength = getFirstChunkLength(
      remainder,
      boundaryPatterns,
      isLastChunk ? 0 : MIN_CHUNK_LENGTH,
    );
    if (chunkLength === 0) {
      break;
    }
    chunks.push(remainder.slice(0, chunkLength).trimEnd());
    remainder = remainder.slice(chunkLength).trimStart();
  }
  return { chunks, excessLength: remainder.length };
}

/**
 * Splits prepared text into at most MAX_CHUNK_COUNT chunks that each fit with a
 * marker. `excessLength` is the length of the text that did not fit.
 */
export function splitIntoChunks(text) {
  if (text.length <= MAX_CHUNK_COUNT * MAX_MESSAGE_LENGTH) {
    // Finer boundaries fill each chunk further.
    for (const patterns of [
      [SENTENCE_END_PATTERN, WORD_END_PATTERN],
      [WORD_END_PATTERN],
    ]) {
      const split = splitAtBoundaries(text, patterns);
      if (split.excessLength === 0) {
        return split;
      }
    }
  }
  return splitAtBoundaries(text, []);
}
