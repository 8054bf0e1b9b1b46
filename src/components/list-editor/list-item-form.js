import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MAX_MESSAGE_LENGTH } from "../../chatbox/protocol";
import { parseMessageText, TextError } from "../../chatbox/text";
import { getOversizedMessage } from "../../lang/oversized-message";
import { Button } from "../button";
import { CharacterCounter } from "../character-counter";
import { InlineMessage } from "../inline-message";
import { TextField } from "../text-field";

export function ListItemForm({
  inputRef,
  isNew,
  labels,
  fieldText,
  otherItems,
  allowsLongText,
  onChangeText,
  onSubmit,
  onCancel,
}) {
  const { t } = useTranslation();
  const { text, length, error } = parseMessageText(fieldText);

  function getErrorText() {
    if (error === TextError.OVERSIZED) {
      return getOversizedMessage(t);
    }
    if (error === TextError.TOO_LONG && !allowsLongText) {
      return t("phrases.tooLong", { max: MAX_MESSAGE_LENGTH });
    }
    return otherItems.some((item) => item.text === text)
      ? labels.duplicate
      : null;
  }

  const errorText = getErrorText();
  return (
    <>
      {errorText && <InlineMessage tone="danger" text={errorText} />}
      <View className="-mt-2 flex-row items-end gap-2">
        <View className="flex-1">
          <TextField
            ref={inputRef}
            multiline
            autoFocus={!isNew}
            label={isNew ? labels.newItem : labels.editedItem}
            value={fieldText}
            hasError={errorText !== null}
            counter={<CharacterCounter length={length} />}
            onChangeText={onChangeText}
          />
        </View>
        {!isNew && (
          <Button
            isIconOnly
            variant="secondary"
            icon={X}
            label={t("common.cancel")}
            onPress={onCancel}
          />
        )}
        <Button
          isIconOnly
          icon={isNew ? Plus : Check}
          label={isNew ? labels.add : t("common.save")}
          disabled={text === "" || errorText !== null}
          onPress={() => onSubmit(text)}
        />
      </View>
    </>
  );
}
