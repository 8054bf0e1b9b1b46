import Bell from "lucide-react-native/icons/bell";
import BellRing from "lucide-react-native/icons/bell-ring";
import Keyboard from "lucide-react-native/icons/keyboard";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { useSetting } from "../../hooks/use-setting";
import { defaultIntervalChanged } from "../../redux/slices/settings-slice";
import { IntervalSlider } from "../interval-slider";
import { RowGroup } from "../row-group";
import { SettingSwitch } from "../setting-switch";

export function ChatboxSettings() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [notifySound] = useSetting("notifySound");
  const [defaultIntervalSec] = useSetting("defaultIntervalSec");
  return (
    <RowGroup>
      <SettingSwitch
        name="notifySound"
        icon={Bell}
        tint="amber"
        title={t("settings.notifySound")}
        subtitle={t("settings.notifySoundHint")}
      />
      <SettingSwitch
        name="notifyOnRefresh"
        icon={BellRing}
        tint="amber"
        title={t("settings.notifyOnRefresh")}
        disabled={!notifySound}
      />
      <SettingSwitch
        name="liveTyping"
        icon={Keyboard}
        tint="cyan"
        title={t("settings.liveTyping")}
        subtitle={t("settings.liveTypingHint")}
      />
      <IntervalSlider
        label={t("settings.defaultInterval")}
        intervalSec={defaultIntervalSec}
        onChange={(value) => dispatch(defaultIntervalChanged(value))}
      />
    </RowGroup>
  );
}
