import { eastAsianWidth } from "get-east-asian-width";
import { splitGraphemes } from "unicode-segmenter/grapheme";

import { MAX_LINE_COUNT, MAX_MESSAGE_LENGTH } from "./protocol";
import { convertToVisualOrder } from "./right-to-left";
import { wrapLines } from "./wrap-lines";

const DISPLAY_MS_PER_NARROW_CHARACTER = 100;
const MIN_DISPLAY_DURATION_MS = 3000;
const MAX_DISPLAY_DURATION_MS = 20_000;

/** Joins the parts that are not empty, one on each line. */
export function joinLines(parts) {
  return parts.filter(Boolean).join("\n");
}

/** Differs from `text.length` only for right-to-left text. */
export function getPacketLength(text) {
  return convertToVisualOrder(text).length;
}

export function exceedsLineLimit(text) {
  return wrapLines(text).length > MAX_LINE_COUNT;
}

export function fitsInChatbox(text) {
  return getPacketLength(text) <= MAX_MESSAGE_LENGTH && !exceedsLineLimit(text);
}

/** Returns how long `text` must remain in the chatbox to be readable. */
export function getDisplayDurationMs(text) {
  let durationMs = 0;
  for (const grapheme of splitGraphemes(text)) {
    durationMs +=
      eastAsianWidth(grapheme.codePointAt(0)) * DISPLAY_MS_PER_NARROW_CHARACTER;
  }
  return Math.min(
    Math.max(durationMs, MIN_DISPLAY_DURATION_MS),
    MAX_DISPLAY_DURATION_MS,
  );
}
