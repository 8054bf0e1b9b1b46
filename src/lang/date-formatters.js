/** `uses24HourClock` is the phone's setting, or null to follow `locale`. */
export function createDateFormatters(locale, uses24HourClock) {
  const hourCycle = uses24HourClock ? "h23" : "h12";
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: "numeric",
    minute: "2-digit",
    ...(uses24HourClock !== null && { hourCycle }),
  });
  const dateFormat = new Intl.DateTimeFormat(locale, {
    month: "short",
    day: "numeric",
  });
  return {
    // ICU puts U+202F before AM and PM, a character that many fonts lack.
    formatTime: (date) => timeFormat.format(date).replace("\u202f", " "),
    formatDate: (date) => dateFormat.format(date),
  };
}

/** Returns "today", "yesterday" or null, by the phone's calendar. */
export function getRelativeDay(date, currentEpochMs) {
  const day = new Date(currentEpochMs);
  if (date.toDateString() === day.toDateString()) {
    return "today";
  }
  day.setDate(day.getDate() - 1);
  return date.toDateString() === day.toDateString() ? "yesterday" : null;
}
