import { router } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import Repeat from "lucide-react-native/icons/repeat";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { MAX_MESSAGE_LENGTH } from "../../chatbox/protocol";
import {
  ELAPSED_PLACEHOLDER,
  TIME_PLACEHOLDER,
} from "../../chatbox/status-text";
import { isOversized } from "../../constants/limits";
import { useClockSelector } from "../../hooks/use-clock-selector";
import { getOversizedMessage } from "../../lang/oversized-message";
import { selectStatusLength } from "../../redux/selectors/status-selectors";
import { getFieldText } from "../../redux/slices/field-text";
import { selectRotatedStatus } from "../../redux/slices/saved-statuses-slice";
import { statusTextChanged } from "../../redux/slices/status-slice";
import { CharacterCounter } from "../character-counter";
import { Chip } from "../chip";
import { IconButton } from "../icon-button";
import { InlineMessage } from "../inline-message";
import { TextField } from "../text-field";

const PLACEHOLDER_HINT_KEYS = {
  [TIME_PLACEHOLDER]: "status.insertTime",
  [ELAPSED_PLACEHOLDER]: "status.insertElapsed",
};

export function StatusTextField() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const fieldText = useSelector((state) => getFieldText(state.status));
  const statusLength = useClockSelector(selectStatusLength);
  const isRotating = useSelector(
    (state) => selectRotatedStatus(state) !== null,
  );
  const isFieldOversized = isOversized(fieldText);

  function appendPlaceholder(placeholder) {
    const separator = /\S/.test(fieldText.slice(-1)) ? " " : "";
    dispatch(statusTextChanged(fieldText + separator + placeholder));
  }

  return (
    <View className="gap-2">
      <TextField
        multiline
        label={t("status.text")}
        placeholder={t("status.placeholder")}
        value={fieldText}
        error={isFieldOversized && getOversizedMessage(t)}
        counter={
          <CharacterCounter
            length={isFieldOversized ? fieldText.length : statusLength}
          />
        }
        onChangeText={(text) => dispatch(statusTextChanged(text))}
      />
      {statusLength > MAX_MESSAGE_LENGTH && !isFieldOversized && (
        <InlineMessage
          tone="warning"
          text={t("status.truncated", { max: MAX_MESSAGE_LENGTH })}
        />
      )}
      {isRotating && (
        <InlineMessage icon={Repeat} text={t("status.rotating")} />
      )}
      <View className="flex-row flex-wrap gap-2">
        <IconButton
          variant="accent"
          icon={Bookmark}
          label={t("savedStatuses.title")}
          onPress={() => router.navigate("/saved-statuses")}
        />
        {Object.entries(PLACEHOLDER_HINT_KEYS).map(([placeholder, hintKey]) => (
          <Chip
            key={placeholder}
            label={placeholder}
            accessibilityHint={t(hintKey)}
            onPress={() => appendPlaceholder(placeholder)}
          />
        ))}
      </View>
    </View>
  );
}
