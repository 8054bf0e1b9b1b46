import { convertToVisualOrder } from "../../src/chatbox/right-to-left";
import { parseMessageText, truncateEnd } from "../../src/chatbox/text";
import { wrapLines } from "../../src/chatbox/wrap-lines";

const VISUAL_GREETING = "\ufe8e\ufe92\ufea3\ufeae\ufee3";

it.each([
  ["Arabic", "مرحبا", VISUAL_GREETING],
  ["Persian letters", "پچگ", "\ufb93\ufb7d\ufb58"],
  ["lam before an alef with hamza", "الأمر", "\ufeae\ufee3\ufef7\ufe8d"],
  ["a vowel mark inside lam-alef", "\u0644\u064e\u0627", "\ufefb\u064e"],
  ["Hebrew", "שלום", "\u05dd\u05d5\u05dc\u05e9"],
  ["a number in brackets", "\u05d0\u05d1 (2/4)", "(2/4) \u05d1\u05d0"],
  ["a Latin word", "\u05d0\u05d1 Quest 3", "Quest 3 \u05d1\u05d0"],
  ["a Latin sentence", "say \u05d0\u05d1!", "say \u05d1\u05d0!"],
  ["emoji sequences", "👩‍🚀 \u05d0\u05d1 😀", "😀 \u05d1\u05d0 👩‍🚀"],
  ["a timer line", "مرحبا\nOnline: 01:05", `${VISUAL_GREETING}\nOnline: 01:05`],
])("converts text with %s", (_title, text, expected) => {
  expect(convertToVisualOrder(text)).toBe(expected);
});

it.each([
  ["another script", "こんにちは ".repeat(20)],
  ["presentation forms", VISUAL_GREETING],
  ["a link", "https://ar.example/مرحبا"],
])("does not change %s", (_title, text) => {
  expect(convertToVisualOrder(text)).toBe(text);
});

describe("a long message", () => {
  const packetText = convertToVisualOrder(`مرحبا${" يا صديقي".repeat(12)}`);

  it("has its first word at the right end of the top line", () => {
    expect(packetText.split("\n")[0].slice(-5)).toBe(VISUAL_GREETING);
  });

  it("has no line that the game must wrap", () => {
    expect(wrapLines(packetText)).toEqual(packetText.split("\n"));
  });
});

it("counts the line breaks that the packet adds", () => {
  expect(parseMessageText("ש".repeat(140))).toMatchObject({
    length: 146,
    error: "tooLong",
  });
});

it("truncates to the length of the packet", () => {
  expect(convertToVisualOrder(truncateEnd("ש".repeat(200), 144))).toHaveLength(
    144,
  );
});
