import InfinityIcon from "lucide-react-native/icons/infinity";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { useAnnouncement } from "../../hooks/use-announcement";
import { useBroadcastActivity } from "../../hooks/use-broadcast-activity";
import { selectCanCommitStatus } from "../../redux/selectors/status-selectors";
import {
  startBroadcast,
  stopBroadcast,
} from "../../redux/thunks/status-thunks";
import { SwitchRow } from "../switch-row";

export function ForeverSwitch() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isStarted, text, tone } = useBroadcastActivity();
  const canCommit = useSelector(selectCanCommitStatus);
  useAnnouncement(text);

  return (
    <SwitchRow
      isGuarded
      icon={InfinityIcon}
      tint="cyan"
      title={t("status.forever")}
      subtitle={text}
      subtitleColor={tone}
      isOn={isStarted}
      disabled={!isStarted && !canCommit}
      onChange={(isOn) => dispatch(isOn ? startBroadcast() : stopBroadcast())}
    />
  );
}
