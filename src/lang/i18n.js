import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { FALLBACK_LANGUAGE } from "./languages";

/** Evaluates a language's file at its first use, not at launch. */
function createLazyResource(loadStrings) {
  return {
    get translation() {
      return loadStrings();
    },
  };
}

export const i18n = createInstance();

// Strings have no plural forms, because Hermes lacks Intl.PluralRules.
i18n.use(initReactI18next).init({
  resources: {
    en: createLazyResource(() => require("./en.json")),
    ja: createLazyResource(() => require("./ja.json")),
    ko: createLazyResource(() => require("./ko.json")),
    "zh-Hans": createLazyResource(() => require("./zh-Hans.json")),
    "zh-Hant": createLazyResource(() => require("./zh-Hant.json")),
    es: createLazyResource(() => require("./es.json")),
    fr: createLazyResource(() => require("./fr.json")),
    de: createLazyResource(() => require("./de.json")),
  },
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  // React renders every value as text.
  interpolation: { escapeValue: false },
});
