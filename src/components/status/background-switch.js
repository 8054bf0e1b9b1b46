import Smartphone from "lucide-react-native/icons/smartphone";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { ForegroundServiceState } from "../../constants/states";
import { useServices } from "../../contexts/services-context";
import { useSetting } from "../../hooks/use-setting";
import { InlineMessage } from "../inline-message";
import { SwitchRow } from "../switch-row";

export function BackgroundSwitch() {
  const { t } = useTranslation();
  const { foregroundService } = useServices();
  const isServiceRefused = useSelector(
    (state) =>
      state.device.foregroundServiceState === ForegroundServiceState.REFUSED,
  );
  const [sendInBackground, setSendInBackground] =
    useSetting("sendInBackground");
  if (!foregroundService.isSupported) {
    return <InlineMessage text={t("status.keepAppOpen")} className="py-3" />;
  }

  async function handleChange(isOn) {
    if (isOn) {
      // The dialog backgrounds the app, and the service cannot start then.
      await foregroundService.requestNotificationPermission();
    }
    setSendInBackground(isOn);
  }

  return (
    <SwitchRow
      icon={Smartphone}
      tint="green"
      title={t("status.sendInBackground")}
      subtitle={
        isServiceRefused
          ? t("status.serviceRefused")
          : t("status.sendInBackgroundHint")
      }
      subtitleColor={isServiceRefused ? "danger" : "muted"}
      isOn={sendInBackground}
      onChange={handleChange}
    />
  );
}
