import * as fc from "fast-check";

import { splitIntoChunks } from "../../src/chatbox/chunks";
import { prepareText } from "../../src/chatbox/text";
import { fitsInChatbox } from "../../src/chatbox/text-layout";
import {
  createMixedTextArbitrary,
  getGraphemeBoundaries,
  PROPERTY_OPTIONS,
} from "../harness/property";

const WORD = "x".repeat(60);

it.each([
  [
    "a sentence boundary before a word boundary",
    `${WORD}. ${WORD} ${WORD}`,
    [`${WORD}.`, `${WORD} ${WORD}`],
  ],
  ["a word boundary", `${WORD} ${WORD} ${WORD}`, [`${WORD} ${WORD}`, WORD]],
  [
    "a space, not the dot in a host name",
    `${WORD} ${WORD}.${WORD}`,
    [WORD, `${WORD}.${WORD}`],
  ],
  [
    "a Japanese full stop",
    `${"あ".repeat(100)}。${"い".repeat(60)}`,
    [`${"あ".repeat(100)}。`, "い".repeat(60)],
  ],
  ["a grapheme boundary", "🇯🇵".repeat(50), ["🇯🇵".repeat(34), "🇯🇵".repeat(16)]],
  [
    "the marker on the ninth line",
    "あ".repeat(200),
    ["あ".repeat(132), "あ".repeat(68)],
  ],
  [
    "the ninth short line",
    `${"a\n".repeat(9)}${WORD}`,
    ["a\n".repeat(9).trim(), WORD],
  ],
])("splits at %s", (_title, text, expectedChunks) => {
  expect(splitIntoChunks(text).chunks).toEqual(expectedChunks);
});

it("makes no chunk under 40 units of text that starts with an abbreviation", () => {
  const text = `Dr. Smith told me${" word".repeat(26)}`;

  expect(splitIntoChunks(text).chunks.map(({ length }) => length)).toEqual([
    102, 44,
  ]);
});

it.each([30, 37, 45, 50])(
  "fits 600 units of Japanese in sentences of %i",
  (length) => {
    const text = `${"あ".repeat(length - 1)}。`.repeat(20).slice(0, 600);

    expect(splitIntoChunks(text).excessLength).toBe(0);
  },
);

it("uses word boundaries when sentences would need more than ten chunks", () => {
  const sentence = `${"word ".repeat(15)}end.`;

  expect(splitIntoChunks(Array(11).fill(sentence).join(" ")).excessLength).toBe(
    0,
  );
});

it("reports the length that exceeds ten chunks", () => {
  expect(splitIntoChunks("x".repeat(1390)).excessLength).toBe(30);
});

it("reports a grapheme longer than a message as excess", () => {
  expect(splitIntoChunks(`q${"\u0323".repeat(200)}`)).toEqual({
    chunks: [],
    excessLength: 201,
  });
});

describe("for any text", () => {
  function assertForAllSplits(assertion) {
    fc.assert(
      fc.property(createMixedTextArbitrary(140).map(prepareText), (text) => {
        const { chunks, excessLength } = splitIntoChunks(text);
        assertion(chunks, text.slice(0, text.length - excessLength).trimEnd());
      }),
      PROPERTY_OPTIONS,
    );
  }

  it("rejoins to the original, except for whitespace at the boundaries", () => {
    assertForAllSplits((chunks, text) => {
      let remainder = text;
      for (const chunk of chunks) {
        expect(remainder.slice(0, chunk.length)).toBe(chunk);
        remainder = remainder.slice(chunk.length).trimStart();
      }
      expect(remainder).toBe("");
    });
  });

  it("fits each chunk in 144 units and nine lines", () => {
    assertForAllSplits((chunks) => {
      expect(
        chunks.filter(
          (chunk) => chunk === "" || !fitsInChatbox(`${chunk} (10/10)`),
        ),
      ).toEqual([]);
    });
  });

  it("splits no grapheme", () => {
    assertForAllSplits((chunks, text) => {
      const boundaries = getGraphemeBoundaries(text);
      let endIndex = 0;
      for (const chunk of chunks) {
        endIndex = text.indexOf(chunk, endIndex) + chunk.length;
        expect(boundaries).toContain(endIndex);
      }
    });
  });

  it("fits once the reported excess is cut", () => {
    assertForAllSplits((_chunks, text) => {
      expect(splitIntoChunks(text).excessLength).toBe(0);
    });
  });
});
