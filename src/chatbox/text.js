import { graphemeSegments } from "unicode-segmenter/grapheme";

import { isOversized } from "../constants/limits";
import { MAX_MESSAGE_LENGTH } from "./protocol";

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
 * Returns the prepared text, and why it cannot be sent as one message:
 * "oversized", "empty", "tooLong" or null.
 */
export function parseMessageText(rawText) {
  if (isOversized(rawText)) {
    return { text: "", error: "oversized" };
  }
  const text = prepareText(rawText);
  if (text === "") {
    return { text, error: "empty" };
  }
  return { text, error: text.length > MAX_MESSAGE_LENGTH ? "tooLong" : null };
}

/** Keeps the start of `text` and ends it in "…" if it exceeds `maxLength`. */
export function truncateEnd(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  let prefix = "";
  for (const { segment } of graphemeSegments(text)) {
    if (prefix.length + segment.length + ELLIPSIS.length > maxLength) {
      break;
    }
    prefix += segment;
  }
  return prefix + ELLIPSIS;
}

/** Keeps the last graphemes of `text` that fit in `maxLength`. */
export function truncateStart(text, maxLength) {
  for (const { index } of graphemeSegments(text)) {
    if (text.length - index <= maxLength) {
      return text.slice(index);
    }
  }
  return "";
}
