import InfinityIcon from "lucide-react-native/icons/infinity";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { useAnnouncement } from "../../hooks/use-announcement";
import { useClockSelector } from "../../hooks/use-clock-selector";
import {
  selectBroadcastStateKey,
  selectCanStartBroadcast,
} from "../../redux/selectors/status-selectors";
import {
  startBroadcast,
  stopBroadcast,
} from "../../redux/thunks/status-thunks";
import { SwitchRow } from "../switch-row";

const STATE_COLORS = {
  idle: "muted",
  broadcasting: "success",
  paused: "warning",
};

export function ForeverSwitch() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const broadcastState = useSelector((state) => state.status.state);
  const canStart = useClockSelector(selectCanStartBroadcast);
  const stateText = t(useSelector(selectBroadcastStateKey));
  const isForeverOn = broadcastState !== "idle";
  useAnnouncement(stateText);

  return (
    <SwitchRow
      icon={InfinityIcon}
      tint="cyan"
      title={t("status.forever")}
      subtitle={stateText}
      subtitleColor={STATE_COLORS[broadcastState]}
      isOn={isForeverOn}
      disabled={!isForeverOn && !canStart}
      onChange={(isOn) => dispatch(isOn ? startBroadcast() : stopBroadcast())}
    />
  );
}
