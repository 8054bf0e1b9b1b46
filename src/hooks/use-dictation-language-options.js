import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../contexts/services-context";
import { getLanguageName } from "../lang/language-names";

/** Returns the props of a SettingDialog for the dictation language. */
export function useDictationLanguageOptions() {
  const { t } = useTranslation();
  const { speech } = useServices();
  const [locales, setLocales] = useState([]);

  useEffect(() => {
    speech
      .getSupportedLocales()
      .then((supported) => setLocales([...supported].sort()));
  }, [speech]);

  return {
    name: "dictationLocale",
    title: t("settings.dictationLanguage"),
    values: ["system", ...locales],
    getValueLabel: (value) =>
      value === "system" ? t("settings.system") : getLanguageName(value),
  };
}
