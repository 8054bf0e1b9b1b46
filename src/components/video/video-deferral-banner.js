import Pause from "lucide-react-native/icons/pause";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { VIDEO_LINK_DEFERRAL_SEC } from "../../constants/limits";
import { selectIsForeverOn } from "../../redux/slices/status-slice";
import { linkHoldEnded } from "../../redux/slices/chatbox-slice";
import { Banner } from "../banner";
import { TextButton } from "../text-button";

export function VideoDeferralBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isDeferring = useSelector(
    (state) =>
      state.chatbox.linkHoldUntilMs !== null && selectIsForeverOn(state),
  );
  if (!isDeferring) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon={Pause}
      text={t("video.refreshDeferred", { seconds: VIDEO_LINK_DEFERRAL_SEC })}
    >
      <TextButton
        label={t("video.resumeNow")}
        onPress={() => dispatch(linkHoldEnded())}
      />
    </Banner>
  );
}
