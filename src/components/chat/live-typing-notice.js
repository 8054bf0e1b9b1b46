import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { useSetting } from "../../hooks/use-setting";
import { selectIsDraftLive } from "../../redux/slices/draft-slice";
import { Banner } from "../banner";

export function LiveTypingNotice() {
  const { t } = useTranslation();
  const [isLiveTypingOn] = useSetting("liveTyping");
  const isDraftLive = useSelector(selectIsDraftLive);
  if (!isLiveTypingOn) {
    return null;
  }
  return isDraftLive ? (
    <Banner tone="warning" icon={Eye} text={t("chat.liveTypingOn")} />
  ) : (
    <Banner tone="accent" icon={EyeOff} text={t("chat.liveTypingPaused")} />
  );
}
