import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { BroadcastActivity } from "../../constants/states";
import { useBroadcastActivity } from "../../hooks/use-broadcast-activity";
import { stopBroadcast } from "../../redux/thunks/status-thunks";
import { Banner } from "../banner";
import { TextButton } from "../text-button";

export function BroadcastBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { activity, isStarted, text, tone } = useBroadcastActivity();
  // With the keyboard open, this and the chunks' progress would hide the bubble.
  if (!isStarted || activity === BroadcastActivity.WAITING_FOR_CHUNKS) {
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
