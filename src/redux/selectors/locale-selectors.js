import { createSelector } from "@reduxjs/toolkit";

import { createDateFormatters } from "../../lang/date-formatters";
import { getFormatLocale, resolveLanguage } from "../../lang/languages";

const selectLanguageTags = (state) => state.device.locale.languageTags;

export const selectLanguage = createSelector(
  [(state) => state.settings.language, selectLanguageTags],
  resolveLanguage,
);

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
