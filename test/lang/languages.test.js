import { getLanguageName } from "../../src/lang/language-names";
import { getFormatLocale, resolveLanguage } from "../../src/lang/languages";

it.each([
  [["de-AT"], "de"],
  [["zh-TW"], "zh-Hant"],
  [["zh-HK"], "zh-Hant"],
  [["zh-CN"], "zh-Hans"],
  [["zh-Hans-HK"], "zh-Hans"],
  [["pt-BR", "es-MX"], "es"],
  [["pt-BR"], "en"],
])(
  "resolves the phone languages %j to %s",
  (languageTags, expectedLanguage) => {
    expect(resolveLanguage("system", languageTags)).toBe(expectedLanguage);
  },
);

it.each([
  ["en", ["en-GB"], "en-GB"],
  ["ja", ["en-GB"], "ja"],
])(
  "formats dates for %s on a %j phone as %s",
  (language, languageTags, expectedLocale) => {
    expect(getFormatLocale(language, languageTags)).toBe(expectedLocale);
  },
);

it.each([
  ["zh-Hant", "繁體中文"],
  ["en-US", "English (US)"],
  ["xx-YY", "xx-YY"],
])("names %s %j", (languageTag, expectedName) => {
  expect(getLanguageName(languageTag)).toBe(expectedName);
});
