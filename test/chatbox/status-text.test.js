import * as fc from "fast-check";

import {
  composeChatText,
  composeStatusText,
  expandPlaceholders,
  formatTimerLine,
} from "../../src/chatbox/status-text";
import { prepareText } from "../../src/chatbox/text";
import {
  createMixedTextArbitrary,
  getGraphemeBoundaries,
  PROPERTY_OPTIONS,
} from "../harness/property";

const TIMER_LINE = "Online: 01:05";

describe("formatTimerLine", () => {
  it.each([
    [59_999, "Online: 00:00"],
    [3_900_000, "Online: 01:05"],
    [90_000_000, "Online: 25:00"],
    [360_000_000, "Online: 100:00"],
    [-60_000, "Online: 00:00"],
  ])("formats %i ms as %j", (durationMs, expectedLine) => {
    expect(formatTimerLine(durationMs)).toBe(expectedLine);
  });
});

describe("expandPlaceholders", () => {
  it.each([
    ["Asleep {elapsed}", "Asleep 01:05"],
    ["{time} and {time}", "21:42 and 21:42"],
    ["{name} {Time} {} {time", "{name} {Time} {} {time"],
  ])("expands %j to %j", (template, expectedText) => {
    expect(
      expandPlaceholders(template, {
        getLocalTime: () => "21:42",
        elapsedMs: 3_900_000,
      }),
    ).toBe(expectedText);
  });
});

describe("composeChatText", () => {
  it("appends a timer line that fits", () => {
    expect(composeChatText("x".repeat(130), TIMER_LINE)).toBe(
      `${"x".repeat(130)}\nOnline: 01:05`,
    );
  });

  it("omits a timer line that does not fit", () => {
    expect(composeChatText("x".repeat(131), TIMER_LINE)).toBe("x".repeat(131));
  });
});

describe("composeStatusText", () => {
  it.each([
    ["text and the timer line", "AFK", TIMER_LINE, "AFK\nOnline: 01:05"],
    ["the timer line alone", "", TIMER_LINE, "Online: 01:05"],
    ["text alone", "x".repeat(144), "", "x".repeat(144)],
    [
      "truncated text and the timer line",
      "x".repeat(131),
      TIMER_LINE,
      `${"x".repeat(129)}…\nOnline: 01:05`,
    ],
  ])("composes %s", (_title, text, timerLine, expectedText) => {
    expect(composeStatusText(text, timerLine)).toBe(expectedText);
  });

  function assertForAllStatuses(assertion) {
    fc.assert(
      fc.property(
        createMixedTextArbitrary(80).map(prepareText),
        fc.nat().map(formatTimerLine),
        (text, timerLine) => {
          assertion(composeStatusText(text, timerLine), { text, timerLine });
        },
      ),
      PROPERTY_OPTIONS,
    );
  }

  it("never exceeds 144 units", () => {
    assertForAllStatuses((status) =>
      expect(status.length).toBeLessThanOrEqual(144),
    );
  });

  it("always keeps the timer line", () => {
    assertForAllStatuses((status, { timerLine }) =>
      expect(status.split("\n").at(-1)).toBe(timerLine),
    );
  });

  it("never splits a grapheme", () => {
    assertForAllStatuses((status, { text }) => {
      const keptText = status.replace(/…?\n?Online: [\d:]+$/, "");
      expect(getGraphemeBoundaries(text)).toContain(keptText.length);
    });
  });
});
