import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { BroadcastActivity } from "../constants/states";
import { selectBroadcastActivity } from "../redux/selectors/broadcast-selectors";

const ACTIVITY_TONES = {
  [BroadcastActivity.STOPPED]: "muted",
  [BroadcastActivity.SENDING]: "success",
  [BroadcastActivity.FAILING]: "danger",
};

/** Every component reads the broadcast's state through this hook. */
export function useBroadcastActivity() {
  const { t } = useTranslation();
  const activity = useSelector(selectBroadcastActivity);
  return {
    activity,
    isStarted: activity !== BroadcastActivity.STOPPED,
    text: t(`status.activities.${activity}`),
    tone: ACTIVITY_TONES[activity] ?? "warning",
  };
}
