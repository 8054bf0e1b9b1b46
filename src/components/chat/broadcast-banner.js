import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { useBroadcastActivity } from "../../hooks/use-broadcast-activity";
import { stopBroadcast } from "../../redux/thunks/status-thunks";
import { Banner } from "../banner";
import { TextButton } from "../text-button";

export function BroadcastBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isStarted, text, tone } = useBroadcastActivity();
  if (!isStarted) {
    return null;
  }
  return (
    <Banner tone={tone} icon={Radio} text={`${t("tabs.status")} · ${text}`}>
      <TextButton
        isGuarded
        label={t("status.stop")}
        accessibleName={t("chat.stopBroadcast")}
        onPress={() => dispatch(stopBroadcast())}
      />
    </Banner>
  );
}
