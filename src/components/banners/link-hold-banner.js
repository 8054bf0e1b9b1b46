import Pause from "lucide-react-native/icons/pause";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { VIDEO_LINK_DEFERRAL_SEC } from "../../constants/limits";
import { BroadcastActivity } from "../../constants/states";
import { useBroadcastActivity } from "../../hooks/use-broadcast-activity";
import { linkHoldSkipped } from "../../redux/slices/chatbox-slice";
import { Banner } from "../banner";
import { TextButton } from "../text-button";

/** Says that the status waits for a link to be copied, after any other `sentences`. */
export function LinkHoldBanner({
  sentences = [],
  tone = "accent",
  icon = Pause,
  children,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isStatusWaiting =
    useBroadcastActivity().activity === BroadcastActivity.WAITING_FOR_LINK;
  const holdSentence =
    isStatusWaiting &&
    t("video.refreshDeferred", { seconds: VIDEO_LINK_DEFERRAL_SEC });
  const text = [...sentences, holdSentence].filter(Boolean).join(" ");
  if (text === "") {
    return null;
  }
  return (
    <Banner tone={tone} icon={icon} text={text}>
      {children}
      {isStatusWaiting && (
        <TextButton
          isGuarded
          label={t("video.resumeNow")}
          onPress={() => dispatch(linkHoldSkipped())}
        />
      )}
    </Banner>
  );
}
