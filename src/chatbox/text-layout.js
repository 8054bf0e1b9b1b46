import { eastAsianWidth } from "get-east-asian-width";
import { graphemeSegments } from "unicode-segmenter/grapheme";

import {
  MAX_LINE_COUNT,
  NARROW_CHARACTERS_PER_LINE,
  WIDE_CHARACTERS_PER_LINE,
} from "./protocol";

// In units that make the width of both kinds of character an integer.
const LINE_WIDTH = NARROW_CHARACTERS_PER_LINE * WIDE_CHARACTERS_PER_LINE;
const NARROW_METRICS = {
  width: LINE_WIDTH / NARROW_CHARACTERS_PER_LINE,
  displayMs: 100,
};
const WIDE_METRICS = {
  width: LINE_WIDTH / WIDE_CHARACTERS_PER_LINE,
  displayMs: 200,
};
const MAX_DISPLAY_DURATION_MS = 20_000;

function getMetrics(grapheme) {
  const isWide = eastAsianWidth(grapheme.codePointAt(0)) === 2;
  return isWide ? WIDE_METRICS : NARROW_METRICS;
}

/** Yields each grapheme's end index and its estimated line number in the game. */
export function* layOutGraphemes(text) {
  let lineNumber = 1;
  let usedWidth = 0;
  for (const { segment, index } of graphemeSegments(text)) {
    const width = segment === "\n" ? 0 : getMetrics(segment).width;
    if (segment === "\n" || usedWidth + width > LINE_WIDTH) {
      lineNumber += 1;
      usedWidth = 0;
    }
    usedWidth += width;
    yield { endIndex: index + segment.length, lineNumber };
  }
}

export function exceedsLineLimit(text) {
  return [...layOutGraphemes(text)].some(
    ({ lineNumber }) => lineNumber > MAX_LINE_COUNT,
  );
}

/** Returns how long `text` must stay in the chatbox for players to read it. */
export function getDisplayDurationMs(text) {
  let durationMs = 0;
  for (const { segment } of graphemeSegments(text)) {
    durationMs += getMetrics(segment).displayMs;
  }
  return Math.min(durationMs, MAX_DISPLAY_DURATION_MS);
}
