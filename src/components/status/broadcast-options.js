import Clock from "lucide-react-native/icons/clock";
import FoldHorizontal from "lucide-react-native/icons/fold-horizontal";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { useTimestampFormatters } from "../../hooks/use-timestamp-formatters";
import {
  intervalChanged,
  sessionReset,
  timerToggled,
} from "../../redux/slices/status-slice";
import { IntervalSlider } from "../interval-slider";
import { Row } from "../row";
import { RowGroup } from "../row-group";
import { SettingSwitch } from "../setting-switch";
import { SwitchRow } from "../switch-row";
import { TextButton } from "../text-button";
import { BackgroundSwitch } from "./background-switch";
import { ForeverSwitch } from "./forever-switch";

export function BroadcastOptions() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDayAndTime } = useTimestampFormatters();
  const showTimer = useSelector((state) => state.status.showTimer);
  const intervalSec = useSelector((state) => state.status.intervalSec);
  const sessionStartedAt = useSelector(
    (state) => state.status.sessionStartedAt,
  );

  return (
    <RowGroup>
      <ForeverSwitch />
      <SwitchRow
        icon={Timer}
        tint="amber"
        title={t("status.showTimer")}
        isOn={showTimer}
        onChange={() => dispatch(timerToggled())}
      />
      <Row
        icon={Clock}
        tint="violet"
        title={t("status.sessionStarted")}
        subtitle={
          sessionStartedAt
            ? formatDayAndTime(sessionStartedAt)
            : t("status.sessionNotStarted")
        }
      >
        <TextButton
          label={t("status.reset")}
          disabled={sessionStartedAt === null}
          onPress={() => dispatch(sessionReset())}
        />
      </Row>
      <IntervalSlider
        label={t("status.interval")}
        intervalSec={intervalSec}
        onChange={(value) => dispatch(intervalChanged(value))}
      />
      <BackgroundSwitch />
      <SettingSwitch
        name="slimBubble"
        icon={FoldHorizontal}
        tint="blue"
        title={t("status.slimBubble")}
        subtitle={t("status.slimBubbleHint")}
      />
    </RowGroup>
  );
}
