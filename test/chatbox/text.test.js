import * as fc from "fast-check";

import {
  parseMessageText,
  prepareText,
  truncateEnd,
} from "../../src/chatbox/text";
import { PROPERTY_OPTIONS } from "../harness/property";

describe("prepareText", () => {
  it.each([
    ["trims outer whitespace", " \u3000hi\u00a0\n", "hi"],
    ["composes to NFC", "e\u0301", "\u00e9"],
    ["replaces a lone surrogate", "a\ud83d", "a\ufffd"],
    [
      "turns every line break into LF",
      "a\r\nb\rc\u2028d\u2029e\u0085f\vg\fh",
      "a\nb\nc\nd\ne\nf\ng\nh",
    ],
    ["turns a tab into a space", "a\tb", "a b"],
    ["removes other control characters", "a\0\u001b\u007fb", "ab"],
    ["keeps the joiners of an emoji sequence", "👨‍👩‍👧", "👨‍👩‍👧"],
    ["keeps markup as text", "<b>{x}</b> $& %s", "<b>{x}</b> $& %s"],
  ])("%s", (_title, rawText, expectedText) => {
    expect(prepareText(rawText)).toBe(expectedText);
  });

  it("is idempotent", () => {
    const unit = fc.constantFrom(
      "e",
      "\u0301",
      "\0",
      " ",
      "\r",
      "\n",
      "\ud83d",
      "\ude00",
    );
    fc.assert(
      fc.property(fc.string({ unit }).map(prepareText), (text) => {
        expect(prepareText(text)).toBe(text);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("parseMessageText", () => {
  it.each([
    [" ", 3, "empty"],
    ["x", 144, null],
    ["x", 145, "tooLong"],
    ["😀", 72, null],
    ["😀", 73, "tooLong"],
    ["e\u0301", 144, null],
    ["x", 2000, "tooLong"],
    ["x", 2001, "oversized"],
  ])("for %j × %i returns the error %s", (unit, count, expectedError) => {
    expect(parseMessageText(unit.repeat(count)).error).toBe(expectedError);
  });
});

describe("truncateEnd", () => {
  it.each([
    ["abcd", 4, "abcd"],
    ["abcde", 4, "abc…"],
    ["ab😀c", 4, "ab…"],
    ["a🇯🇵🇯🇵", 8, "a🇯🇵…"],
  ])("truncates %j at %i to %j", (text, maxLength, expectedText) => {
    expect(truncateEnd(text, maxLength)).toBe(expectedText);
  });
});
