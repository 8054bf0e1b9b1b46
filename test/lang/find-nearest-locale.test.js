import { findNearestLocale } from "../../src/lang/find-nearest-locale";

const IOS_LOCALES = [
  "de-AT",
  "de-DE",
  "en-AU",
  "en-GB",
  "en-US",
  "es-419",
  "es-ES",
  "ja-JP",
  "zh-CN",
  "zh-HK",
  "zh-TW",
];
const ANDROID_LOCALES = ["cmn-Hans-CN", "cmn-Hant-TW", "en-US"];

it.each([
  ["en-GB", "en-GB"],
  ["en_gb", "en-GB"],
  ["en-DE", "en-US"],
  ["en", "en-US"],
  ["en-AU-u-mu-celsius", "en-AU"],
  ["de-LU", "de-DE"],
  ["es-419", "es-419"],
  ["ja-US", "ja-JP"],
  ["zh", "zh-CN"],
  ["zh-Hans-CN", "zh-CN"],
  ["zh-Hans-HK", "zh-CN"],
  ["zh-Hant-HK", "zh-HK"],
  ["zh-Hant-US", "zh-TW"],
])("maps %s to %s", (languageTag, expectedLocale) => {
  expect(findNearestLocale([languageTag], IOS_LOCALES)).toBe(expectedLocale);
});

it.each([
  ["zh-CN", "cmn-Hans-CN"],
  ["zh-HK", "cmn-Hant-TW"],
])("maps %s to Android's %s", (languageTag, expectedLocale) => {
  expect(findNearestLocale([languageTag], ANDROID_LOCALES)).toBe(
    expectedLocale,
  );
});

it("falls back to another script of the same language", () => {
  expect(findNearestLocale(["zh-Hant-TW"], ["en-US", "zh-CN"])).toBe("zh-CN");
});

it("prefers the first language to an exact match of the second", () => {
  expect(findNearestLocale(["de-LU", "en-US"], IOS_LOCALES)).toBe("de-DE");
});

it("skips an unsupported language", () => {
  expect(findNearestLocale(["is-IS", "ja-JP"], IOS_LOCALES)).toBe("ja-JP");
});

it("returns null when no language is supported", () => {
  expect(findNearestLocale(["is-IS"], IOS_LOCALES)).toBeNull();
});
