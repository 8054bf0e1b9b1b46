import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { saveFieldLink } from "../../redux/thunks/saved-link-thunks";
import { submitVideoForm } from "../../redux/thunks/video-thunks";
import { Button } from "../button";
import { openLinkNameScreen } from "./open-link-name-screen";

export function VideoButtons() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOversized = useSelector(
    (state) => state.videoForm.oversizedText !== null,
  );
  return (
    <View className="flex-row gap-2">
      <Button
        isIconOnly
        variant="secondary"
        icon={BookmarkPlus}
        label={t("video.save")}
        disabled={isOversized}
        onPress={() => openLinkNameScreen(dispatch(saveFieldLink()))}
      />
      <Button
        label={t("video.send")}
        disabled={isOversized}
        onPress={() => dispatch(submitVideoForm())}
        className="flex-1"
      />
    </View>
  );
}
