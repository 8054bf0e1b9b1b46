import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { parseMessageText } from "../../chatbox/text";
import { MAX_SAVED_STATUS_COUNT } from "../../constants/limits";
import { getFieldText } from "../../redux/slices/field-text";
import { selectSavedStatuses } from "../../redux/slices/saved-statuses-slice";
import { saveStatus } from "../../redux/thunks/status-thunks";
import { AppText } from "../app-text";
import { Button } from "../button";

/** Offers to save the status field's text, unless it is already saved. */
export function SaveStatusCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const savedStatuses = useSelector(selectSavedStatuses);
  const { text } = parseMessageText(
    useSelector((state) => getFieldText(state.status)),
  );
  if (
    text === "" ||
    savedStatuses.some((savedStatus) => savedStatus.text === text)
  ) {
    return null;
  }
  return (
    <View className="gap-3 rounded-2xl bg-surface p-4">
      <AppText numberOfLines={4}>{text}</AppText>
      <Button
        variant="secondary"
        label={t("savedStatuses.save")}
        disabled={savedStatuses.length >= MAX_SAVED_STATUS_COUNT}
        onPress={() => dispatch(saveStatus(text))}
      />
    </View>
  );
}
