import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { useTimestampFormatters } from "../../hooks/use-timestamp-formatters";
import { deleteMessage } from "../../redux/thunks/delete-thunks";
import { retryMessage } from "../../redux/thunks/message-thunks";
import { AppText } from "../app-text";
import { SwipeRow } from "../swipe-row";
import { TextButton } from "../text-button";

const RESULT_COLORS = {
  queued: "accent",
  sent: "muted",
  failed: "danger",
  replaced: "warning",
};
const RETRY_LABEL_KEYS = { failed: "common.retry", replaced: "history.resend" };

export const HistoryRow = memo(function HistoryRow({ message, onRefill }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatTimestamp } = useTimestampFormatters();
  const { id, text, source, sentAt, result } = message;

  // Only a status that consists of the timer line has no text.
  const title = text || t("history.timerOnly");
  const details = [formatTimestamp(sentAt)];
  if (source !== "typed") {
    details.push(t(`history.sources.${source}`));
  }
  const resultText = t(`history.results.${result}`);
  const retryLabelKey = RETRY_LABEL_KEYS[result];

  return (
    <SwipeRow
      label={[title, ...details, resultText].join(", ")}
      hint={t("history.refillHint")}
      // A queued row must stay to show whether its message was sent.
      canDelete={result !== "queued"}
      onPress={text ? () => onRefill(text) : undefined}
      onDelete={() => dispatch(deleteMessage(id))}
      action={
        retryLabelKey && (
          <TextButton
            label={t(retryLabelKey)}
            onPress={() => dispatch(retryMessage(message))}
          />
        )
      }
    >
      <View className="py-2.5">
        <AppText numberOfLines={5}>{title}</AppText>
        <AppText variant="caption" color="muted">
          {`${details.join(" · ")} · `}
          <AppText variant="caption" color={RESULT_COLORS[result]}>
            {resultText}
          </AppText>
        </AppText>
      </View>
    </SwipeRow>
  );
});
