import Send from "lucide-react-native/icons/send";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { TextError } from "../../chatbox/text";
import { DictationPhase } from "../../constants/states";
import { LargeTextContext } from "../../contexts/large-text-context";
import { joinTranscript } from "../../dictation/join-transcript";
import {
  measureDraft,
  selectDraftTimerLine,
  selectMeasuredDraft,
} from "../../redux/selectors/draft-selectors";
import { selectDraftText } from "../../redux/slices/draft-slice";
import { sendDraft, typeDraft } from "../../redux/thunks/draft-thunks";
import { Button } from "../button";
import { CharacterCounter } from "../character-counter";
import { InputFrame } from "../input-frame";
import { DictationButton } from "./dictation-button";

export function Composer({ inputRef, dictation, isShort }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isLargeText = useContext(LargeTextContext);
  const draftText = useSelector(selectDraftText);
  const measuredDraft = useSelector(selectMeasuredDraft);
  const timerLine = useSelector(selectDraftTimerLine);

  const isListening = dictation.phase === DictationPhase.LISTENING;
  const fieldText = joinTranscript(draftText, dictation.transcript);
  const { length, error } = isListening
    ? measureDraft(fieldText, timerLine)
    : measuredDraft;

  return (
    <View className="flex-row items-end gap-2">
      <InputFrame
        ref={inputRef}
        label={t("chat.message")}
        placeholder={t("chat.placeholder")}
        value={fieldText}
        hasError={error === TextError.TOO_LONG || error === TextError.OVERSIZED}
        readOnly={isListening}
        multiline
        enterKeyHint="send"
        submitBehavior="submit"
        textAlignVertical="top"
        onChangeText={(newText) => dispatch(typeDraft(newText))}
        onSubmitEditing={() => dispatch(sendDraft())}
        className="flex-1 rounded-3xl pb-1.5 pl-4 pr-12"
        inputClassName={`p-0 pt-2 ${isShort ? "max-h-[86px]" : "max-h-[138px]"} ${isLargeText ? "text-headline" : "text-large"}`}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current.focus()}
        >
          <CharacterCounter length={length} />
        </Pressable>
        <View className="absolute bottom-1.5 right-1">
          <DictationButton dictation={dictation} />
        </View>
      </InputFrame>
      <Button
        isIconOnly
        // A second tap finds the field empty.
        isGuarded={false}
        icon={Send}
        label={t("chat.send")}
        disabled={error !== null || isListening}
        onPress={() => dispatch(sendDraft())}
        className="mb-1"
      />
    </View>
  );
}
