import MessageCircleOff from "lucide-react-native/icons/message-circle-off";
import Send from "lucide-react-native/icons/send";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { composeChatText } from "../../chatbox/status-text";
import { parseMessageText } from "../../chatbox/text";
import { joinTranscript } from "../../dictation/join-transcript";
import { useClockSelector } from "../../hooks/use-clock-selector";
import { useDictation } from "../../hooks/use-dictation";
import { useIsNarrowScreen } from "../../hooks/use-is-narrow-screen";
import { selectTimerLine } from "../../redux/selectors/status-selectors";
import { selectDraftText } from "../../redux/slices/draft-slice";
import { selectIsTimerInChat } from "../../redux/slices/status-slice";
import { sendDraft, typeDraft } from "../../redux/thunks/draft-thunks";
import { clearChatbox } from "../../redux/thunks/message-thunks";
import { Button } from "../button";
import { CharacterCounter } from "../character-counter";
import { IconButton } from "../icon-button";
import { InlineMessage } from "../inline-message";
import { InputFrame } from "../input-frame";
import { DictationButton } from "./dictation-button";
import { DictationNotice } from "./dictation-notice";
import { DraftLengthNotice } from "./draft-length-notice";
import { LiveTypingNotice } from "./live-typing-notice";

const selectChatTimerLine = (state, now) =>
  selectTimerLine(state, now, selectIsTimerInChat(state));

export function Composer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const draftText = useSelector(selectDraftText);
  const timerLine = useClockSelector(selectChatTimerLine);
  const dictation = useDictation();
  const isNarrowScreen = useIsNarrowScreen();

  const isListening = dictation.phase === "listening";
  const fieldText = joinTranscript(draftText, dictation.transcript);
  const { text, error } = parseMessageText(fieldText);
  const outgoingText = error ? text : composeChatText(text, timerLine);
  const isTimerOmitted = error !== "empty" && outgoingText === text;

  return (
    <View className="gap-2">
      <InputFrame
        label={t("chat.message")}
        placeholder={t("chat.placeholder")}
        value={fieldText}
        hasError={error === "tooLong" || error === "oversized"}
        readOnly={isListening}
        multiline
        enterKeyHint="send"
        submitBehavior="submit"
        textAlignVertical="top"
        onChangeText={(newText) => dispatch(typeDraft(newText))}
        onSubmitEditing={() => dispatch(sendDraft())}
        className="rounded-3xl"
        inputClassName="min-h-[88px] px-4 pb-1 pt-4 text-large"
      >
        <View className="flex-row flex-wrap items-center justify-end p-2.5 pl-4">
          <View className="grow">
            <CharacterCounter
              length={
                error === "oversized" ? fieldText.length : outgoingText.length
              }
            />
          </View>
          <View className="flex-row items-center gap-1.5">
            <IconButton
              variant="outlined"
              icon={MessageCircleOff}
              label={t("chat.clearChatbox")}
              onPress={() => dispatch(clearChatbox())}
            />
            <DictationButton dictation={dictation} />
            <Button
              isPill
              icon={isNarrowScreen ? null : Send}
              label={t("chat.send")}
              disabled={error !== null || isListening}
              onPress={() => dispatch(sendDraft())}
            />
          </View>
        </View>
      </InputFrame>
      <DictationNotice dictation={dictation} />
      <DraftLengthNotice
        text={outgoingText}
        error={error}
        canSend={!isListening}
      />
      <LiveTypingNotice />
      {timerLine !== "" && (
        <InlineMessage
          icon={Timer}
          text={
            isTimerOmitted
              ? t("chat.timerOmitted")
              : t("chat.timerAppended", { timerLine })
          }
        />
      )}
    </View>
  );
}
