import MessageCircleOff from "lucide-react-native/icons/message-circle-off";
import Pencil from "lucide-react-native/icons/pencil";
import Repeat2 from "lucide-react-native/icons/repeat-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { useSetting } from "../../hooks/use-setting";
import { useTimestampFormatters } from "../../hooks/use-timestamp-formatters";
import { selectLastMessage } from "../../redux/selectors/chatbox-selectors";
import { selectLastSentInput } from "../../redux/slices/chatbox-slice";
import { editLastMessage } from "../../redux/thunks/draft-thunks";
import {
  clearChatbox,
  repeatLastMessage,
} from "../../redux/thunks/message-thunks";
import { AppText } from "../app-text";
import { BubbleCard } from "../chatbox-bubble";
import { SwitchControl } from "../switch-control";
import { TextButton } from "../text-button";
import { LastSentBubble, PendingSendCaption } from "./last-sent-bubble";

function LastSentLabel() {
  const { t } = useTranslation();
  const { formatTimestamp } = useTimestampFormatters();
  const sentAt = useSelector((state) => selectLastSentInput(state)?.sentAt);
  const label = t("chat.lastSent");
  return (
    <AppText role="heading" variant="label" color="muted">
      {sentAt ? `${label} · ${formatTimestamp(sentAt)}` : label}
    </AppText>
  );
}

export function LastSentCard({ focusInput }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isStacking, setIsStacking] = useSetting("stackMessages");
  const hasLastMessage = useSelector(
    (state) => selectLastMessage(state) !== null,
  );

  function startEdit() {
    dispatch(editLastMessage());
    focusInput();
  }

  return (
    <BubbleCard>
      <View className="flex-row items-center gap-2 px-2">
        <View className="flex-1">
          <LastSentLabel />
          <PendingSendCaption />
        </View>
        <SwitchControl
          label={t("chat.stackMessages")}
          accessibilityHint={t("chat.stackMessagesHint")}
          isOn={isStacking}
          onChange={setIsStacking}
          className="max-w-[55%]"
        >
          <AppText variant="hint" color="muted" className="shrink text-right">
            {t("chat.stackMessages")}
          </AppText>
        </SwitchControl>
      </View>
      <LastSentBubble />
      <View className="flex-row flex-wrap justify-evenly gap-x-3">
        <TextButton
          isGuarded
          icon={Repeat2}
          label={t("chat.sayAgain")}
          disabled={!hasLastMessage}
          onPress={() => dispatch(repeatLastMessage())}
        />
        <TextButton
          icon={Pencil}
          label={t("chat.edit")}
          accessibleName={t("chat.editLastMessage")}
          disabled={!hasLastMessage}
          onPress={startEdit}
        />
        <TextButton
          isGuarded
          icon={MessageCircleOff}
          label={t("chat.clear")}
          accessibleName={t("chat.clearChatbox")}
          onPress={() => dispatch(clearChatbox())}
        />
      </View>
    </BubbleCard>
  );
}
