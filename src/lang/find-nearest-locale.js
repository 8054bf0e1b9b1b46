// Android recognizers can list Mandarin as "cmn", as in "cmn-Hans-CN".
const LANGUAGE_ALIASES = { cmn: "zh" };
const TRADITIONAL_CHINESE_REGIONS = ["tw", "hk", "mo"];

// Keyed by script or language. Any other language defaults to the region that
// has its code, as in "de-DE".
const DEFAULT_REGIONS = { en: "us", pt: "br", hans: "cn", hant: "tw" };

/**
 * Returns the entry of supportedLocales nearest to the first supported language
 * in languageTags, or null. The script takes precedence over the region.
 */
export function findNearestLocale(languageTags, supportedLocales) {
  const locales = supportedLocales.map(parseLanguageTag);

  for (const languageTag of languageTags) {
    const { language, script, region } = parseLanguageTag(languageTag);
    const languageMatches = locales.filter(
      (locale) => locale.language === language,
    );
    if (languageMatches.length === 0) {
      continue;
    }
    const scriptMatches = languageMatches.filter(
      (locale) => locale.script === script,
    );
    const candidates =
      scriptMatches.length > 0 ? scriptMatches : languageMatches;
    const defaultRegion =
      DEFAULT_REGIONS[script] ?? DEFAULT_REGIONS[language] ?? language;
    const nearestLocale =
      candidates.find((locale) => locale.region === region) ??
      candidates.find((locale) => locale.region === defaultRegion) ??
      candidates[0];
    return nearestLocale.tag;
  }
  return null;
}

// Hermes has no Intl.Locale.
function parseLanguageTag(tag) {
  const [languageSubtag, ...subtags] = tag.toLowerCase().split(/[-_]/);
  const language = LANGUAGE_ALIASES[languageSubtag] ?? languageSubtag;
  const script = subtags[0]?.length === 4 ? subtags.shift() : null;
  const [region] = subtags;
  return {
    tag,
    language,
    script: script ?? inferScript(language, region),
    region,
  };
}

function inferScript(language, region) {
  if (language !== "zh") {
    return null;
  }
  return TRADITIONAL_CHINESE_REGIONS.includes(region) ? "hant" : "hans";
}
