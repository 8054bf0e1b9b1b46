import * as fc from "fast-check";

import { wrapLines } from "../../src/chatbox/wrap-lines";
import {
  createMixedTextArbitrary,
  PROPERTY_OPTIONS,
} from "../harness/property";

it.each([
  ["x", 29],
  ["W", 16],
  [".", 58],
  ["中", 15],
])("fits %j %i times on a line", (character, count) => {
  expect(wrapLines(character.repeat(count + 1))).toEqual([
    character.repeat(count),
    character,
  ]);
});

it.each([
  [
    "moves a whole word to the next line",
    "We were in a horror world when the lights went out",
    ["We were in a horror world when", "the lights went out"],
  ],
  [
    "splits a word that is longer than a line",
    `a ${"x".repeat(30)}`,
    ["a", "x".repeat(29), "x"],
  ],
  [
    "starts no line with a full stop",
    `${"中".repeat(15)}。`,
    ["中".repeat(14), "中。"],
  ],
  [
    "ends no line with an opening bracket",
    `${"中".repeat(14)}「中」`,
    ["中".repeat(14), "「中」"],
  ],
  ["keeps an empty line", "a\n\nb", ["a", "", "b"]],
])("%s", (_title, text, expectedLines) => {
  expect(wrapLines(text)).toEqual(expectedLines);
});

it("removes nothing but whitespace from any text", () => {
  const removeWhitespace = (text) => text.replace(/\s/g, "");
  fc.assert(
    fc.property(createMixedTextArbitrary(60), (text) => {
      expect(removeWhitespace(wrapLines(text).join(""))).toBe(
        removeWhitespace(text),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
