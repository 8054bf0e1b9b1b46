import { graphemeSegments } from "unicode-segmenter/grapheme";

import GLYPH_WIDTH_RANGES from "./glyph-widths.json";

// Widths are in thousandths of an em.
const LINE_WIDTH = 15_560;
const MISSING_GLYPH_WIDTH = 1000;
// The game's widths are unknown, so this exceeds the average letter of either script.
const RIGHT_TO_LEFT_GLYPH_WIDTH = 750;

export const RIGHT_TO_LEFT_LETTER =
  /(?=\p{L})[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const ZERO_WIDTH_CHARACTER = /[\p{Mn}\p{Cf}]/u;
// Han, kana, Hangul and full-width forms: a line can break beside any of them.
const CJK_CHARACTER = /[\u2e80-\u9fff\uac00-\ud7ff\uf900-\ufaff\uff00-\uffef]/;
const FORBIDDEN_AT_LINE_START =
  /[\p{Pe}\p{Pf}.,:;!?%、。，．：；！？・ー〜々ぁぃぅぇぉっゃゅょゎァィゥェォッャュョヮ]/u;
const FORBIDDEN_AT_LINE_END = /[\p{Ps}\p{Pi}$£¥＄￥]/u;

function getCharacterWidth(character) {
  const codePoint = character.codePointAt(0);
  for (const { start, widths } of GLYPH_WIDTH_RANGES) {
    if (codePoint < start) {
      break;
    }
    if (codePoint < start + widths.length) {
      return widths[codePoint - start];
    }
  }
  if (ZERO_WIDTH_CHARACTER.test(character)) {
    return 0;
  }
  return RIGHT_TO_LEFT_LETTER.test(character)
    ? RIGHT_TO_LEFT_GLYPH_WIDTH
    : MISSING_GLYPH_WIDTH;
}

// The game draws each character of an emoji sequence separately.
function getTextWidth(text) {
  let width = 0;
  for (const character of text) {
    width += getCharacterWidth(character);
  }
  return width;
}

function canBreakBetween(left, right) {
  if (left === " " || left === "-") {
    return true;
  }
  return (
    CJK_CHARACTER.test(left + right) &&
    !FORBIDDEN_AT_LINE_END.test(left) &&
    !FORBIDDEN_AT_LINE_START.test(right)
  );
}

function wrapParagraph(paragraph) {
  const lines = [];
  let startIndex = 0;
  let breakIndex = 0;
  let usedWidth = 0;
  let previousSegment = "";

  for (const { segment, index } of graphemeSegments(paragraph)) {
    if (canBreakBetween(previousSegment, segment)) {
      breakIndex = index;
    }
    const width = getTextWidth(segment);
    // A space can extend past the end of a line.
    while (
      segment !== " " &&
      index > startIndex &&
      usedWidth + width > LINE_WIDTH
    ) {
      const endIndex = breakIndex > startIndex ? breakIndex : index;
      lines.push(paragraph.slice(startIndex, endIndex).trimEnd());
      startIndex = endIndex;
      usedWidth = getTextWidth(paragraph.slice(startIndex, index));
    }
    usedWidth += width;
    previousSegment = segment;
  }
  return [...lines, paragraph.slice(startIndex)];
}

/** Returns the lines on which the game draws prepared `text`. */
export function wrapLines(text) {
  return text.split("\n").flatMap(wrapParagraph);
}
