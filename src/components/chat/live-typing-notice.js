import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { LiveTypingState } from "../../constants/states";
import { selectLiveTypingState } from "../../redux/selectors/chatbox-selectors";
import { InlineMessage } from "../inline-message";

export function LiveTypingNotice() {
  const { t } = useTranslation();
  const liveTypingState = useSelector(selectLiveTypingState);
  if (liveTypingState === LiveTypingState.OFF) {
    return null;
  }
  return (
    <InlineMessage
      tone={liveTypingState === LiveTypingState.PAUSED ? "muted" : "warning"}
      icon={liveTypingState === LiveTypingState.ACTIVE ? Eye : EyeOff}
      text={t(`chat.liveTyping.${liveTypingState}`)}
      className="py-1.5"
    />
  );
}
