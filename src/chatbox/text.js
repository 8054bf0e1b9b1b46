import { graphemeSegments } from "unicode-segmenter/grapheme";

import { isOversized } from "../constants/limits";
import { MAX_MESSAGE_LENGTH } from "./protocol";
import { getPacketLength } from "./text-layout";

export const TextError = {
  OVERSIZED: "oversized",
  EMPTY: "empty",
  TOO_LONG: "tooLong",
};

const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const CONTROL_CHARACTER_PATTERN = /(?!\n)\p{Cc}/gu;
const ELLIPSIS = "…";

/** Returns `rawText` as the counter, the preview and the packet all use it. */
export function prepareText(rawText) {
  return rawText
    .toWellFormed()
    .replace(LINE_BREAK_PATTERN, "\n")
    .replaceAll("\t", " ")
    .replace(CONTROL_CHARACTER_PATTERN, "")
    .normalize("NFC")
    .trim();
}

/**
 * Returns the prepared text, its length in a packet, and the TextError that
 * prevents sending it as one message, or null.
 */
export function parseMessageText(rawText) {
  if (isOversized(rawText)) {
    return { text: "", length: rawText.length, error: TextError.OVERSIZED };
  }
  const text = prepareText(rawText);
  const length = getPacketLength(text);
  if (length === 0) {
    return { text, length, error: TextError.EMPTY };
  }
  return {
    text,
    length,
    error: length > MAX_MESSAGE_LENGTH ? TextError.TOO_LONG : null,
  };
}

/** Returns the index at which each grapheme ends, up to `maxIndex`. */
export function getGraphemeEndIndexes(text, maxIndex) {
  const endIndexes = [];
  for (const { segment, index } of graphemeSegments(text)) {
    if (index + segment.length > maxIndex) {
      break;
    }
    endIndexes.push(index + segment.length);
  }
  return endIndexes;
}

/** Keeps the start of `text` and ends it in "…" if its packet exceeds `maxLength`. */
export function truncateEnd(text, maxLength) {
  if (getPacketLength(text) <= maxLength) {
    return text;
  }
  const truncateAt = (endIndex) => text.slice(0, endIndex) + ELLIPSIS;
  const endIndex = getGraphemeEndIndexes(text, maxLength).findLast(
    (index) => getPacketLength(truncateAt(index)) <= maxLength,
  );
  return truncateAt(endIndex ?? 0);
}
