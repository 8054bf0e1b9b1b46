import Languages from "lucide-react-native/icons/languages";
import Mic from "lucide-react-native/icons/mic";
import Sun from "lucide-react-native/icons/sun";
import SunMoon from "lucide-react-native/icons/sun-moon";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { THEME_NAMES } from "../../constants/theme";
import { useServices } from "../../contexts/services-context";
import { getLanguageName } from "../../lang/language-names";
import { LANGUAGE_CODES } from "../../lang/languages";
import { RowGroup } from "../row-group";
import { SettingSwitch } from "../setting-switch";
import { SettingPicker } from "./setting-picker";

export function AppSettings() {
  const { t } = useTranslation();
  const { speech } = useServices();
  const [dictationLocales, setDictationLocales] = useState([]);

  useEffect(() => {
    speech
      .getSupportedLocales()
      .then((locales) => setDictationLocales([...locales].sort()));
  }, [speech]);

  return (
    <RowGroup>
      <SettingPicker
        name="language"
        icon={Languages}
        tint="green"
        title={t("settings.language")}
        values={LANGUAGE_CODES}
        getValueLabel={getLanguageName}
      />
      <SettingPicker
        name="dictationLocale"
        icon={Mic}
        tint="cyan"
        title={t("settings.dictationLanguage")}
        values={dictationLocales}
        getValueLabel={getLanguageName}
      />
      <SettingPicker
        name="appearance"
        icon={SunMoon}
        tint="violet"
        title={t("settings.appearance")}
        values={THEME_NAMES}
        getValueLabel={(theme) => t(`settings.themes.${theme}`)}
      />
      <SettingSwitch
        name="keepChatAwake"
        icon={Sun}
        tint="amber"
        title={t("settings.keepChatAwake")}
      />
    </RowGroup>
  );
}
