import Wifi from "lucide-react-native/icons/wifi";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { getSubnetPrefix } from "../../network/subnet";
import {
  hotspotRevoked,
  selectLocalNetwork,
} from "../../redux/slices/device-slice";
import { InlineMessage } from "../inline-message";
import { TextButton } from "../text-button";

/** Never shows the phone's own address, which is the wrong one to enter. */
export function WifiStateLine() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const network = useSelector(selectLocalNetwork);
  const isHotspot = useSelector((state) => state.device.isHotspotConfirmed);
  if (network === null) {
    return null;
  }
  if (isHotspot) {
    return (
      <View>
        <InlineMessage icon={Wifi} text={t("wifi.hotspot")} />
        <TextButton
          label={t("wifi.revokeHotspot")}
          onPress={() => dispatch(hotspotRevoked())}
        />
      </View>
    );
  }
  const prefix = getSubnetPrefix(network);
  return (
    <InlineMessage
      icon={Wifi}
      text={prefix ? t("wifi.onWithPrefix", { prefix }) : t("wifi.on")}
    />
  );
}
