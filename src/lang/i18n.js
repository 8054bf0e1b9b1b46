import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import de from "./de.json";
import en from "./en.json";
import es from "./es.json";
import fr from "./fr.json";
import ja from "./ja.json";
import ko from "./ko.json";
import { FALLBACK_LANGUAGE } from "./languages";
import zhHans from "./zh-Hans.json";
import zhHant from "./zh-Hant.json";

export const i18n = createInstance();

// Strings have no plural forms, because Hermes lacks Intl.PluralRules.
i18n.use(initReactI18next).init({
  resources: {
    en: { translation: en },
    ja: { translation: ja },
    ko: { translation: ko },
    "zh-Hans": { translation: zhHans },
    "zh-Hant": { translation: zhHant },
    es: { translation: es },
    fr: { translation: fr },
    de: { translation: de },
  },
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  // React renders every value as text.
  interpolation: { escapeValue: false },
});
