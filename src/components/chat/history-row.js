import Repeat2 from "lucide-react-native/icons/repeat-2";
import Star from "lucide-react-native/icons/star";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { MessageResult, MessageSource } from "../../constants/states";
import { useTimestampFormatters } from "../../hooks/use-timestamp-formatters";
import { selectMessage } from "../../redux/slices/messages-slice";
import { deleteMessage } from "../../redux/thunks/delete-thunks";
import { refillDraft } from "../../redux/thunks/draft-thunks";
import { repeatMessage, retryMessage } from "../../redux/thunks/message-thunks";
import { savePhrase } from "../../redux/thunks/phrase-thunks";
import { AppText } from "../app-text";
import { SwipeRow } from "../swipe-row";
import { TextButton } from "../text-button";

const RESULT_COLORS = {
  [MessageResult.QUEUED]: "accent",
  [MessageResult.SENT]: "muted",
  [MessageResult.FAILED]: "danger",
  [MessageResult.REPLACED]: "warning",
};
const RETRY_LABEL_KEYS = {
  [MessageResult.FAILED]: "common.retry",
  [MessageResult.REPLACED]: "history.resend",
};

function MessageRow({ message, focusInput }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatTimestamp } = useTimestampFormatters();
  const { id, text, source, sentAt, result } = message;

  // Only a status that consists of the timer line has no text.
  const title = text || t("history.timerOnly");
  const time = formatTimestamp(sentAt);
  const details =
    source === MessageSource.TYPED
      ? [time]
      : [time, t(`history.sources.${source}`)];
  const resultText = t(`history.results.${result}`);
  const retryLabelKey = RETRY_LABEL_KEYS[result];
  const repeatAction = {
    label: t("chat.sayAgain"),
    icon: Repeat2,
    onPress: () => dispatch(repeatMessage(message)),
  };
  const saveAction = {
    label: t("history.saveAsPhrase"),
    icon: Star,
    onPress: () => dispatch(savePhrase(text)),
  };

  function refillInput() {
    dispatch(refillDraft(text));
    focusInput();
  }

  return (
    <SwipeRow
      label={[title, ...details, resultText].join(", ")}
      accessibilityHint={t("history.refillHint")}
      menuTitle={title}
      actions={text ? [repeatAction, saveAction] : [repeatAction]}
      // A queued row is retained until it has a final result.
      canDelete={result !== MessageResult.QUEUED}
      onPress={text ? refillInput : undefined}
      onDelete={() => dispatch(deleteMessage(id))}
      button={
        retryLabelKey && (
          <TextButton
            isGuarded
            label={t(retryLabelKey)}
            onPress={() => dispatch(retryMessage(message))}
          />
        )
      }
    >
      <AppText numberOfLines={5} className="mt-2.5">
        {title}
      </AppText>
      <AppText variant="caption" color="muted" className="mb-2.5">
        {`${details.join(" · ")} · `}
        <AppText variant="caption" color={RESULT_COLORS[result]}>
          {resultText}
        </AppText>
      </AppText>
    </SwipeRow>
  );
}

/** Selects its own message, so that a new result does not render the list. */
export const HistoryRow = memo(function HistoryRow({ messageId, focusInput }) {
  const message = useSelector((state) => selectMessage(state, messageId));
  return message && <MessageRow message={message} focusInput={focusInput} />;
});
