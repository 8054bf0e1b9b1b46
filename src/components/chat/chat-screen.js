import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { useChatKeepAwake } from "../../hooks/use-chat-keep-awake";
import { useFieldRefill } from "../../hooks/use-field-refill";
import { selectMessages } from "../../redux/slices/messages-slice";
import { refillDraft } from "../../redux/thunks/draft-thunks";
import { EmptyState } from "../empty-state";
import { ScreenList } from "../scroll-containers";
import { ChatControls } from "./chat-controls";
import { HistoryRow } from "./history-row";

export function ChatScreen() {
  const { t } = useTranslation();
  const messages = useSelector(selectMessages);
  const { listRef, refillField } = useFieldRefill(refillDraft);
  useChatKeepAwake();

  return (
    <ScreenList
      ref={listRef}
      data={messages}
      renderItem={({ item }) => (
        <HistoryRow message={item} onRefill={refillField} />
      )}
      ListHeaderComponent={ChatControls}
      ListEmptyComponent={
        <EmptyState
          icon={MessageCircle}
          title={t("history.emptyTitle")}
          hint={t("history.emptyHint")}
        />
      }
    />
  );
}
