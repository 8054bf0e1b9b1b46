import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowGroup } from "../row-group";
import { SettingSwitch } from "../setting-switch";
import { VideoLinkField } from "./video-link-field";

export function VideoForm() {
  const { t } = useTranslation();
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
    </View>
  );
}
