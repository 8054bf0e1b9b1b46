import * as fc from "fast-check";

export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };

const TEXT_PIECES = [
  "word",
  "a",
  " ",
  ". ",
  "!",
  "\n",
  "あ",
  "。",
  "、",
  "😀",
  "👨‍👩‍👧‍👦",
  "🇯🇵",
  "q\u0323\u0307",
  "क्षि",
  "مرحبا",
  "x".repeat(40),
];

/** Text that mixes words, sentences, wide characters and multi-unit graphemes. */
export function createMixedTextArbitrary(maxPieceCount) {
  return fc.string({
    unit: fc.constantFrom(...TEXT_PIECES),
    maxLength: maxPieceCount,
    size: "max",
  });
}

/** Uses Node's segmenter, which is independent of the app's. */
export function getGraphemeBoundaries(text) {
  const segments = [...new Intl.Segmenter().segment(text)];
  return [...segments.map(({ index }) => index), text.length];
}
