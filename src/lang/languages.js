import { findNearestLocale } from "./find-nearest-locale";

export const LANGUAGE_CODES = [
  "en",
  "ja",
  "ko",
  "zh-Hans",
  "zh-Hant",
  "es",
  "fr",
  "de",
];
export const FALLBACK_LANGUAGE = "en";

/** `setting` is one of LANGUAGE_CODES, or "system" to follow `languageTags`. */
export function resolveLanguage(setting, languageTags) {
  if (setting !== "system") {
    return setting;
  }
  return findNearestLocale(languageTags, LANGUAGE_CODES) ?? FALLBACK_LANGUAGE;
}

/** Returns the phone's regional variant of `language`, such as en-GB, if it has one. */
export function getFormatLocale(language, languageTags) {
  return (
    languageTags.find(
      (tag) => findNearestLocale([tag], LANGUAGE_CODES) === language,
    ) ?? language
  );
}
