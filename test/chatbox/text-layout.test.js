import {
  exceedsLineLimit,
  getDisplayDurationMs,
} from "../../src/chatbox/text-layout";

describe("exceedsLineLimit", () => {
  it.each([
    ["135 wide characters", "あ".repeat(135), false],
    ["136 wide characters", "あ".repeat(136), true],
    ["five lines of 20 W", Array(5).fill("W".repeat(20)).join("\n"), true],
    ["nine short lines", `${"a\n".repeat(8)}a`, false],
    ["ten short lines", `${"a\n".repeat(9)}a`, true],
    [
      "a ninth line of 29 narrow characters",
      "a\n".repeat(8) + "x".repeat(29),
      false,
    ],
    [
      "a ninth line of 30 narrow characters",
      "a\n".repeat(8) + "x".repeat(30),
      true,
    ],
  ])("evaluates %s", (_title, text, expected) => {
    expect(exceedsLineLimit(text)).toBe(expected);
  });
});

describe("getDisplayDurationMs", () => {
  it.each([
    ["x", 80, 8000],
    ["あ", 40, 8000],
    ["😀", 20, 4000],
    ["x", 1, 3000],
    ["あ", 144, 20_000],
  ])("for %j × %i returns %i ms", (unit, count, expectedMs) => {
    expect(getDisplayDurationMs(unit.repeat(count))).toBe(expectedMs);
  });
});
