import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { getAddressWarning } from "../../network/address-warning";
import { isInPhoneSubnet } from "../../network/subnet";
import {
  selectHasLocalNetwork,
  selectNetwork,
} from "../../redux/slices/device-slice";
import { AppText } from "../app-text";
import { Icon } from "../icon";
import { RowGroup } from "../row-group";
import { SectionLabel } from "../section-label";

const TONE_ICONS = {
  success: CircleCheck,
  warning: CircleQuestionMark,
  danger: CircleAlert,
};

function Fact({ tone, text, detail }) {
  return (
    <View accessible className="flex-row items-center gap-3 py-3">
      <Icon icon={TONE_ICONS[tone]} color={tone} />
      <View className="flex-1">
        <AppText>{text}</AppText>
        {detail && (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

function NetworkFact() {
  const { t } = useTranslation();
  const hasLocalNetwork = useSelector(selectHasLocalNetwork);
  const isHotspot = useSelector((state) => state.device.isHotspotConfirmed);
  if (isHotspot) {
    return <Fact tone="warning" text={t("wifi.hotspot")} />;
  }
  return hasLocalNetwork ? (
    <Fact tone="success" text={t("wifi.on")} />
  ) : (
    <Fact tone="danger" text={t("connection.noWifi")} />
  );
}

export function ConnectionFacts({ target: { ip }, isGameFound }) {
  const { t } = useTranslation();
  const network = useSelector(selectNetwork);
  const warning = getAddressWarning(ip, network);
  return (
    <>
      <SectionLabel>{t("test.facts")}</SectionLabel>
      <RowGroup>
        <NetworkFact />
        {warning && (
          <Fact
            tone="danger"
            text={ip}
            detail={t(`connect.warnings.${warning}`)}
          />
        )}
        {!warning && isInPhoneSubnet(ip, network) && (
          <Fact tone="success" text={t("test.sameNetwork", { ip })} />
        )}
        {isGameFound ? (
          <Fact tone="success" text={t("test.gameAnswered")} />
        ) : (
          <Fact
            tone="warning"
            text={t("test.noAnswer")}
            detail={t("test.noAnswerHint")}
          />
        )}
      </RowGroup>
    </>
  );
}
