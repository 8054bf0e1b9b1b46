import MessageCircle from "lucide-react-native/icons/message-circle";
import { useDeferredValue, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { useSelector } from "react-redux";

import { selectMessageIds } from "../../redux/slices/messages-slice";
import { EmptyState } from "../empty-state";
import { SCROLL_PROPS } from "../scroll-containers";
import { SectionLabel } from "../section-label";
import { ConnectionHints } from "./connection-hints";
import { HistoryRow } from "./history-row";
import { LastSentCard } from "./last-sent-card";

// The rows that fit below the card on a tall phone.
const INITIAL_ROW_COUNT = 6;
// In screens: the visible one, and one on either side.
const WINDOW_SIZE = 3;

export function HistoryList({ focusInput }) {
  const { t } = useTranslation();
  const messageIds = useSelector(selectMessageIds);
  // At launch the composer renders first, and the rows follow.
  const showsRows = useDeferredValue(true, false);
  const lastMessageId = useSelector((state) => state.chatbox.lastMessageId);
  const listRef = useRef(null);

  // Scrolls the bubble into the viewport after a send.
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0 });
  }, [lastMessageId]);

  return (
    <FlatList
      {...SCROLL_PROPS}
      ref={listRef}
      strictMode
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      data={showsRows ? messageIds : []}
      keyExtractor={(id) => id}
      renderItem={({ item }) => (
        <HistoryRow messageId={item} focusInput={focusInput} />
      )}
      ListHeaderComponent={
        <View className="gap-1">
          <LastSentCard focusInput={focusInput} />
          <ConnectionHints />
          <SectionLabel>{t("history.title")}</SectionLabel>
        </View>
      }
      ListEmptyComponent={
        messageIds.length === 0 && (
          <EmptyState
            icon={MessageCircle}
            title={t("history.emptyTitle")}
            hint={t("history.emptyHint")}
          />
        )
      }
    />
  );
}
