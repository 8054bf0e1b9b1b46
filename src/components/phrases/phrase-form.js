import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { MAX_MESSAGE_LENGTH } from "../../chatbox/protocol";
import { parseMessageText } from "../../chatbox/text";
import { selectPhrases } from "../../redux/selectors/phrase-selectors";
import { Button } from "../button";
import { CharacterCounter } from "../character-counter";
import { TextField } from "../text-field";

export function PhraseForm({
  initialText = "",
  label,
  submitLabel,
  autoFocus,
  onSubmit,
}) {
  const { t } = useTranslation();
  const phrases = useSelector(selectPhrases);
  const [fieldText, setFieldText] = useState(initialText);
  const { text, error } = parseMessageText(fieldText);
  const isDuplicate =
    text !== initialText && phrases.some((phrase) => phrase.text === text);
  const canSubmit = error === null && !isDuplicate;

  function getErrorText() {
    if (error === "tooLong" || error === "oversized") {
      return t("phrases.tooLong", { max: MAX_MESSAGE_LENGTH });
    }
    return isDuplicate ? t("phrases.duplicate") : null;
  }

  function handleSubmit() {
    if (canSubmit) {
      setFieldText("");
      onSubmit(text);
    }
  }

  return (
    <View className="gap-3">
      <TextField
        label={label}
        value={fieldText}
        error={getErrorText()}
        counter={
          <CharacterCounter
            length={error === "oversized" ? fieldText.length : text.length}
          />
        }
        autoFocus={autoFocus}
        onChangeText={setFieldText}
        onSubmitEditing={handleSubmit}
      />
      <Button
        label={submitLabel}
        disabled={!canSubmit}
        onPress={handleSubmit}
      />
    </View>
  );
}
