import Wifi from "lucide-react-native/icons/wifi";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectIsWifiOn, selectNetwork } from "../../redux/slices/device-slice";
import { WifiBanner } from "../banners/wifi-banner";
import { Row } from "../row";
import { RowGroup } from "../row-group";

export function WifiStateCard() {
  const { t } = useTranslation();
  const isWifiOn = useSelector(selectIsWifiOn);
  const isHotspot = useSelector((state) => state.device.isHotspotConfirmed);
  const { ipAddress } = useSelector(selectNetwork);
  if (!isWifiOn) {
    return <WifiBanner />;
  }
  return (
    <RowGroup>
      <Row
        icon={Wifi}
        tint="green"
        title={isHotspot ? t("wifi.hotspot") : t("wifi.on")}
        subtitle={ipAddress && t("wifi.phoneAddress", { ip: ipAddress })}
      />
    </RowGroup>
  );
}
