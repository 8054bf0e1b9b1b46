import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import {
  hotspotConfirmed,
  hotspotRevoked,
  selectHasLocalNetwork,
  selectNetwork,
} from "../../redux/slices/device-slice";
import { toastShown } from "../../redux/slices/toast-slice";
import { AppText } from "../app-text";
import { Banner } from "../banner";
import { TextButton } from "../text-button";

export function WifiBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasLocalNetwork = useSelector(selectHasLocalNetwork);
  const { type } = useSelector(selectNetwork);
  if (hasLocalNetwork) {
    return null;
  }

  function confirmHotspot() {
    dispatch(hotspotConfirmed());
    dispatch(
      toastShown({
        messageKey: "toasts.hotspotConfirmed",
        undoActions: [hotspotRevoked()],
      }),
    );
  }

  return (
    <Banner tone="warning" icon={WifiOff} text={t("wifi.off")}>
      {/* Wi-Fi with no internet is reported as cellular while mobile data is on. */}
      {type === "cellular" && (
        <AppText variant="caption" className="w-full">
          {t("wifi.noInternet")}
        </AppText>
      )}
      <TextButton
        isGuarded
        label={t("wifi.confirmHotspot")}
        onPress={confirmHotspot}
      />
    </Banner>
  );
}
