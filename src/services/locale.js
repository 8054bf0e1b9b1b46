import { getCalendars, getLocales } from "expo-localization";

export function createLocaleService() {
  return { getPreferences };
}

function getPreferences() {
  const [calendar] = getCalendars();
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    uses24HourClock: calendar.uses24hourClock,
    timeZone: calendar.timeZone,
  };
}
