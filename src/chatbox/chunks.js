import { MAX_CHUNK_COUNT } from "../constants/limits";
import { MAX_LINE_COUNT, MAX_MESSAGE_LENGTH } from "./protocol";
import { getDisplayDurationMs, layOutGraphemes } from "./text-layout";

const MIN_CHUNK_DISPLAY_MS = 3000;

// A boundary is the end of a match. Latin punctuation needs whitespace after
// it, so that "3.5" and "example.com" stay whole.
const SENTENCE_END_PATTERN =
  /[.!?…]["'”’»)]*(?=\s)|[。！？]+[」』）”]*|(?=\n)/g;
const WORD_END_PATTERN = /(?=\s)|[、，；。！？]+[」』）”]*/g;

/** Returns the end index of every prefix of `text` that fits in the chatbox. */
function getFittingEndIndexes(text) {
  const endIndexes = [];
  for (const { endIndex, lineNumber } of layOutGraphemes(text)) {
    if (endIndex > MAX_MESSAGE_LENGTH || lineNumber > MAX_LINE_COUNT) {
      break;
    }
    endIndexes.push(endIndex);
  }
  return endIndexes;
}

/** Returns 0 when the first grapheme alone exceeds MAX_MESSAGE_LENGTH. */
function getFirstChunkLength(text, boundaryPatterns) {
  const endIndexes = getFittingEndIndexes(text);
  const maxLength = endIndexes.at(-1) ?? 0;
  if (maxLength === text.length) {
    return maxLength;
  }
  const textWithLookahead = text.slice(0, maxLength + 1);
  for (const pattern of boundaryPatterns) {
    const boundaryIndex = [...textWithLookahead.matchAll(pattern)]
      .map((match) => match.index + match[0].length)
      .findLast((index) => endIndexes.includes(index));
    if (boundaryIndex !== undefined) {
      return boundaryIndex;
    }
  }
  return maxLength;
}

function splitAtBoundaries(text, boundaryPatterns) {
  const chunks = [];
  let remainder = text;
  while (chunks.length < MAX_CHUNK_COUNT) {
    const chunkLength = getFirstChunkLength(remainder, boundaryPatterns);
    if (chunkLength === 0) {
      break;
    }
    chunks.push(remainder.slice(0, chunkLength).trimEnd());
    remainder = remainder.slice(chunkLength).trimStart();
  }
  return { chunks, excessLength: remainder.length };
}

/**
 * Splits prepared text into at most MAX_CHUNK_COUNT chatbox messages.
 * `excessLength` is the length of the text that did not fit.
 */
export function splitIntoChunks(text) {
  const sentenceSplit = splitAtBoundaries(text, [
    SENTENCE_END_PATTERN,
    WORD_END_PATTERN,
  ]);
  if (sentenceSplit.excessLength === 0) {
    return sentenceSplit;
  }
  // Word boundaries fill each chunk further, so the text may still fit.
  return splitAtBoundaries(text, [WORD_END_PATTERN]);
}

export function getChunkDisplayDurationMs(chunk) {
  return Math.max(getDisplayDurationMs(chunk), MIN_CHUNK_DISPLAY_MS);
}
