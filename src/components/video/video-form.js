import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { isOversized } from "../../constants/limits";
import { submitVideoForm } from "../../redux/thunks/video-thunks";
import { Button } from "../button";
import { RowGroup } from "../row-group";
import { SectionLabel } from "../section-label";
import { SettingSwitch } from "../setting-switch";
import { VideoDeferralBanner } from "./video-deferral-banner";
import { VideoLinkField } from "./video-link-field";
import { VideoSendResult } from "./video-send-result";

export function VideoForm() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isTextOversized = useSelector((state) =>
    isOversized(state.videoForm.text),
  );
  return (
    <View className="gap-3">
      <VideoLinkField />
      <RowGroup>
        <SettingSwitch
          name="resolveForHeadset"
          icon={WandSparkles}
          tint="violet"
          title={t("video.resolve")}
          subtitle={t("video.resolveHint")}
        />
      </RowGroup>
      <Button
        label={t("video.send")}
        disabled={isTextOversized}
        onPress={() => dispatch(submitVideoForm())}
      />
      <VideoSendResult />
      <VideoDeferralBanner />
      <SectionLabel>{t("video.recentLinks")}</SectionLabel>
    </View>
  );
}
