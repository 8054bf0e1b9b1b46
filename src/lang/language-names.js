// Each language's own name. Hermes has no Intl.DisplayNames.
const LANGUAGE_NAMES = {
  ar: "العربية",
  ca: "Català",
  cmn: "普通话",
  cs: "Čeština",
  da: "Dansk",
  de: "Deutsch",
  el: "Ελληνικά",
  en: "English",
  es: "Español",
  fi: "Suomi",
  fr: "Français",
  he: "עברית",
  hi: "हिन्दी",
  hr: "Hrvatski",
  hu: "Magyar",
  id: "Indonesia",
  it: "Italiano",
  ja: "日本語",
  ko: "한국어",
  ms: "Melayu",
  nb: "Norsk",
  nl: "Nederlands",
  pl: "Polski",
  pt: "Português",
  ro: "Română",
  ru: "Русский",
  sk: "Slovenčina",
  sv: "Svenska",
  th: "ไทย",
  tr: "Türkçe",
  uk: "Українська",
  vi: "Tiếng Việt",
  wuu: "吴语",
  yue: "粵語",
  zh: "中文",
  "zh-Hans": "简体中文",
  "zh-Hant": "繁體中文",
};

/** Returns "English (US)" for "en-US", and the tag itself for an unknown language. */
export function getLanguageName(languageTag) {
  if (languageTag in LANGUAGE_NAMES) {
    return LANGUAGE_NAMES[languageTag];
  }
  const [language, ...subtags] = languageTag.split("-");
  return language in LANGUAGE_NAMES
    ? `${LANGUAGE_NAMES[language]} (${subtags.join(", ")})`
    : languageTag;
}
