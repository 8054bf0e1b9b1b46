import {
  createDateFormatters,
  getRelativeDay,
} from "../../src/lang/date-formatters";

const DATE = new Date(2027, 0, 8, 21, 42);

it.each([
  ["en-US", null, "9:42 PM"],
  ["en-US", true, "21:42"],
  ["de", null, "21:42"],
  ["ja", false, "午後9:42"],
])(
  "formats a time in %s with the 24-hour setting %s as %j",
  (locale, uses24HourClock, expectedTime) => {
    expect(createDateFormatters(locale, uses24HourClock).formatTime(DATE)).toBe(
      expectedTime,
    );
  },
);

it.each([
  ["en-US", "Jan 8"],
  ["ja", "1月8日"],
])("formats a date in %s as %j", (locale, expectedDate) => {
  expect(createDateFormatters(locale, null).formatDate(DATE)).toBe(
    expectedDate,
  );
});

it.each([
  [8, "today"],
  [9, "yesterday"],
  [10, null],
])(
  "just after midnight on January %i, January 8 is %s",
  (dayOfMonth, expectedDay) => {
    expect(getRelativeDay(DATE, new Date(2027, 0, dayOfMonth, 0, 1))).toBe(
      expectedDay,
    );
  },
);
