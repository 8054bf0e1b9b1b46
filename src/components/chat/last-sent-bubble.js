import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import {
  selectLastSentInput,
  selectOutbox,
} from "../../redux/slices/chatbox-slice";
import { AppText } from "../app-text";
import { ChatboxBubble } from "../chatbox-bubble";

export function LastSentBubble() {
  const { t } = useTranslation();
  const input = useSelector(selectLastSentInput);
  return (
    <ChatboxBubble
      text={input?.text ?? ""}
      placeholder={input ? t("chat.bubbleCleared") : t("chat.bubbleEmpty")}
    />
  );
}

/** Says that something newer than the bubble is waiting, or has failed. */
export function PendingSendCaption() {
  const { t } = useTranslation();
  const waitingCount = useSelector((state) => selectOutbox(state).length);
  const hasFailed = useSelector((state) => state.chatbox.hasLastSendFailed);
  if (waitingCount > 0) {
    return (
      <AppText variant="caption" color="accent">
        {t("chat.waiting", { total: waitingCount })}
      </AppText>
    );
  }
  return (
    hasFailed && (
      <AppText variant="caption" color="danger">
        {t("chat.lastSendFailed")}
      </AppText>
    )
  );
}
