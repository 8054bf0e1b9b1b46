import BatteryWarning from "lucide-react-native/icons/battery-warning";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { useServices } from "../../contexts/services-context";
import { missedRefreshesDismissed } from "../../redux/slices/device-slice";
import { Banner } from "../banner";
import { TextButton } from "../text-button";

export function MissedRefreshesBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { system } = useServices();
  const hasMissedRefreshes = useSelector(
    (state) => state.device.hasMissedRefreshes,
  );
  if (!hasMissedRefreshes) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={BatteryWarning}
      text={t("status.refreshesMissed")}
    >
      <TextButton
        label={t("dictation.openSystemSettings")}
        onPress={system.openSettings}
      />
      <TextButton
        label={t("common.dismiss")}
        onPress={() => dispatch(missedRefreshesDismissed())}
      />
    </Banner>
  );
}
