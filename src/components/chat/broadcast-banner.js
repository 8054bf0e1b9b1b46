import Pause from "lucide-react-native/icons/pause";
import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { stopBroadcast } from "../../redux/thunks/status-thunks";
import { Banner } from "../banner";
import { TextButton } from "../text-button";

const STATE_PROPS = {
  broadcasting: { tone: "success", icon: Radio },
  paused: { tone: "warning", icon: Pause },
};

export function BroadcastBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const broadcastState = useSelector((state) => state.status.state);
  if (broadcastState === "idle") {
    return null;
  }
  return (
    <Banner
      {...STATE_PROPS[broadcastState]}
      text={t(`chat.broadcast.${broadcastState}`)}
    >
      <TextButton
        label={t("status.stop")}
        accessibleName={t("chat.stopBroadcast")}
        onPress={() => dispatch(stopBroadcast())}
      />
    </Banner>
  );
}
