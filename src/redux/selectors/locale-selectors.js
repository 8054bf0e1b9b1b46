import { createSelector } from "@reduxjs/toolkit";

import { createDateFormatters } from "../../lang/date-formatters";
import { i18n } from "../../lang/i18n";
import { getFormatLocale, resolveLanguage } from "../../lang/languages";

const selectLanguageTags = (state) => state.device.locale.languageTags;

export const selectLanguage = createSelector(
  [(state) => state.settings.language, selectLanguageTags],
  resolveLanguage,
);

/** The `t` function, for code outside components. */
export const selectTranslator = createSelector([selectLanguage], (language) =>
  i18n.getFixedT(language),
);

/** Null if it is off, or the same as the app's language. */
export function selectSecondLanguage(state) {
  const { secondLanguage } = state.settings;
  return secondLanguage === selectLanguage(state) ? null : secondLanguage;
}

const selectFormatLocale = createSelector(
  [selectLanguage, selectLanguageTags],
  getFormatLocale,
);

export const selectDateFormatters = createSelector(
  [
    selectFormatLocale,
    (state) => state.device.locale.uses24HourClock,
    // A formatter keeps the time zone that the phone had when it was created.
    (state) => state.device.locale.timeZone,
  ],
  createDateFormatters,
);
