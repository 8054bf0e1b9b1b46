import ALargeSmall from "lucide-react-native/icons/a-large-small";
import Languages from "lucide-react-native/icons/languages";
import Mic from "lucide-react-native/icons/mic";
import Sun from "lucide-react-native/icons/sun";
import SunMoon from "lucide-react-native/icons/sun-moon";
import { useTranslation } from "react-i18next";

import { THEME_NAMES } from "../../constants/theme";
import { useDictationLanguageOptions } from "../../hooks/use-dictation-language-options";
import { getLanguageName } from "../../lang/language-names";
import { LANGUAGE_CODES } from "../../lang/languages";
import { RowGroup } from "../row-group";
import { SettingPicker } from "../setting-picker";
import { SettingSwitch } from "../setting-switch";

export function AppSettings() {
  const { t } = useTranslation();
  const dictationOptions = useDictationLanguageOptions();
  const systemLabel = t("settings.system");
  return (
    <RowGroup>
      <SettingPicker
        name="language"
        icon={Languages}
        tint="green"
        title={t("settings.language")}
        values={["system", ...LANGUAGE_CODES]}
        getValueLabel={(value) =>
          value === "system" ? systemLabel : getLanguageName(value)
        }
      />
      <SettingPicker icon={Mic} tint="cyan" {...dictationOptions} />
      <SettingPicker
        name="appearance"
        icon={SunMoon}
        tint="violet"
        title={t("settings.appearance")}
        values={["system", ...THEME_NAMES]}
        getValueLabel={(value) =>
          value === "system" ? systemLabel : t(`settings.themes.${value}`)
        }
      />
      <SettingSwitch
        name="largeChatText"
        icon={ALargeSmall}
        tint="blue"
        title={t("settings.largeChatText")}
        subtitle={t("settings.largeChatTextHint")}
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
