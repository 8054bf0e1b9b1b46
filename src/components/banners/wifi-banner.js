import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import {
  hotspotConfirmed,
  selectIsWifiOn,
} from "../../redux/slices/device-slice";
import { Banner } from "../banner";
import { TextButton } from "../text-button";

export function WifiBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isWifiOn = useSelector(selectIsWifiOn);
  if (isWifiOn) {
    return null;
  }
  return (
    <Banner tone="warning" icon={WifiOff} text={t("wifi.off")}>
      <TextButton
        label={t("wifi.confirmHotspot")}
        onPress={() => dispatch(hotspotConfirmed())}
      />
    </Banner>
  );
}
