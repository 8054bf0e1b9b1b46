// Not its PersianShaper, which turns lam before an alef with hamza into U+0000.
import { ArabicShaper } from "arabic-persian-reshaper";
import createBidi from "bidi-js";
import { splitGraphemes } from "unicode-segmenter/grapheme";

import { RIGHT_TO_LEFT_LETTER, wrapLines } from "./wrap-lines";

// Excludes U+FD3E to U+FDFF: keyboards offer those ligatures for ordinary text.
const PRESENTATION_FORM = /[\ufb50-\ufd3d\ufe70-\ufefc]/;
const LINKS = /https?:\/\/\S+/gi;
const MARKED_LAM_ALEF = /\u0644(\p{Mn}+)([\u0622\u0623\u0625\u0627])/gu;
const NEUTRAL_CHARACTER = "\ufffc";
const MAX_BMP_CODE_POINT = 0xffff;

const bidi = createBidi();

function shapeLetters(line) {
  // The shaper drops a vowel mark inside the lam-alef ligature and repeats the alef.
  return ArabicShaper.convertArabic(
    line.replace(MARKED_LAM_ALEF, "\u0644$2$1"),
  );
}

/** bidi-js classifies UTF-16 units, so it gets one unit for each grapheme. */
function getBaseCharacters(graphemes) {
  return graphemes
    .map((grapheme) =>
      grapheme.codePointAt(0) > MAX_BMP_CODE_POINT
        ? NEUTRAL_CHARACTER
        : grapheme[0],
    )
    .join("");
}

function getDirection(paragraph) {
  const [firstLetter] = paragraph.match(/\p{L}/u);
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? "rtl" : "ltr";
}

function reorderLine(line, direction) {
  const graphemes = [...splitGraphemes(line)];
  const characters = getBaseCharacters(graphemes);
  const embedding = bidi.getEmbeddingLevels(characters, direction);
  const mirroredCharacters = bidi.getMirroredCharactersMap(
    characters,
    embedding.levels,
  );
  return bidi
    .getReorderedIndices(characters, embedding)
    .map((index) => mirroredCharacters.get(index) ?? graphemes[index])
    .join("");
}

function convertParagraph(paragraph) {
  if (
    !RIGHT_TO_LEFT_LETTER.test(paragraph.replace(LINKS, "")) ||
    PRESENTATION_FORM.test(paragraph)
  ) {
    return paragraph;
  }
  const direction = getDirection(paragraph);
  // If the game wrapped a reordered paragraph, its end would be on the top line.
  return wrapLines(paragraph)
    .map((line) => reorderLine(shapeLetters(line), direction))
    .join("\n");
}

/**
 * Returns `text` as a packet must carry it, because the game neither joins nor
 * reorders Arabic and Hebrew letters. Other text is unchanged.
 */
export function convertToVisualOrder(text) {
  return text.split("\n").map(convertParagraph).join("\n");
}
