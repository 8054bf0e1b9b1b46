import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { MAX_LINE_COUNT, MAX_MESSAGE_LENGTH } from "../../chatbox/protocol";
import { exceedsLineLimit } from "../../chatbox/text-layout";
import { isOversized } from "../../constants/limits";
import { useCursorInsertion } from "../../hooks/use-cursor-insertion";
import { getOversizedMessage } from "../../lang/oversized-message";
import { selectStatusPreview } from "../../redux/selectors/status-selectors";
import { getFieldText } from "../../redux/slices/field-text";
import { statusTextChanged } from "../../redux/slices/status-slice";
import { CharacterCounter } from "../character-counter";
import { InlineMessage } from "../inline-message";
import { InputFrame } from "../input-frame";
import { TextButton } from "../text-button";
import { InsertDialog } from "./insert-dialog";

function LengthNotice({ isFieldOversized, preview }) {
  const { t } = useTranslation();
  if (isFieldOversized) {
    return <InlineMessage tone="danger" text={getOversizedMessage(t)} />;
  }
  if (preview.length > MAX_MESSAGE_LENGTH) {
    return (
      <InlineMessage
        tone="warning"
        text={t("status.truncated", { max: MAX_MESSAGE_LENGTH })}
      />
    );
  }
  return (
    exceedsLineLimit(preview.text) && (
      <InlineMessage
        tone="warning"
        text={t("text.tooManyLines", { max: MAX_LINE_COUNT })}
      />
    )
  );
}

export function StatusTextField() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const fieldText = useSelector((state) => getFieldText(state.status));
  const preview = useSelector(selectStatusPreview);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { inputProps, insertText } = useCursorInsertion(fieldText, (text) =>
    dispatch(statusTextChanged(text)),
  );
  const isFieldOversized = isOversized(fieldText);

  function handleInsert(text) {
    setIsDialogOpen(false);
    insertText(text);
  }

  return (
    <View className="gap-2">
      <InputFrame
        {...inputProps}
        multiline
        label={t("status.text")}
        placeholder={t("status.placeholder")}
        hasError={isFieldOversized}
        textAlignVertical="top"
        className="rounded-2xl px-4"
        inputClassName="max-h-[100px] min-h-11 p-0 pt-3 text-body"
      >
        <View className="flex-row items-center justify-between gap-2">
          <TextButton
            icon={Plus}
            label={t("status.insert")}
            onPress={() => setIsDialogOpen(true)}
          />
          <CharacterCounter
            length={isFieldOversized ? fieldText.length : preview.length}
          />
        </View>
      </InputFrame>
      <LengthNotice isFieldOversized={isFieldOversized} preview={preview} />
      {isDialogOpen && (
        <InsertDialog
          onInsert={handleInsert}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}
