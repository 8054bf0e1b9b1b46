import { router } from "expo-router";
import Moon from "lucide-react-native/icons/moon";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { useServices } from "../../contexts/services-context";
import { useSetting } from "../../hooks/use-setting";
import { selectIsForeverOn } from "../../redux/slices/status-slice";
import { InlineMessage } from "../inline-message";
import { LinkRow } from "../link-row";
import { RowGroup } from "../row-group";
import { SwitchRow } from "../switch-row";

export function ScreenOptions() {
  const { t } = useTranslation();
  const { foregroundService } = useServices();
  const isForeverOn = useSelector(selectIsForeverOn);
  const isServiceRefused = useSelector(
    (state) => state.device.foregroundServiceState === "refused",
  );
  const [sendInBackground, setSendInBackground] =
    useSetting("sendInBackground");

  async function handleBackgroundSwitch(isOn) {
    if (isOn) {
      // The dialog backgrounds the app, and the service cannot start then.
      await foregroundService.requestNotificationPermission();
    }
    setSendInBackground(isOn);
  }

  return (
    <>
      <RowGroup>
        <LinkRow
          icon={Moon}
          tint="violet"
          title={t("dim.title")}
          subtitle={t("dim.hint")}
          disabled={!isForeverOn}
          onPress={() => router.navigate("/dim")}
        />
        {foregroundService.isSupported && (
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
            onChange={handleBackgroundSwitch}
          />
        )}
      </RowGroup>
      {!foregroundService.isSupported && (
        <InlineMessage text={t("status.keepAppOpen")} />
      )}
    </>
  );
}
