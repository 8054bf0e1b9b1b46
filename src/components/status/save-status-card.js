import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { parseMessageText } from "../../chatbox/text";
import { MAX_SAVED_STATUS_COUNT } from "../../constants/limits";
import { getOversizedMessage } from "../../lang/oversized-message";
import { getFieldText } from "../../redux/slices/field-text";
import { selectSavedStatuses } from "../../redux/slices/saved-statuses-slice";
import { saveStatus } from "../../redux/thunks/status-thunks";
import { AppText } from "../app-text";
import { Button } from "../button";
import { InlineMessage } from "../inline-message";

export function SaveStatusCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const savedStatuses = useSelector(selectSavedStatuses);
  const fieldText = useSelector((state) => getFieldText(state.status));
  const { text, error } = parseMessageText(fieldText);

  function getDisabledReason() {
    if (error === "empty") {
      return t("savedStatuses.noText");
    }
    if (error === "oversized") {
      return getOversizedMessage(t);
    }
    if (savedStatuses.some((savedStatus) => savedStatus.text === text)) {
      return t("savedStatuses.alreadySaved");
    }
    if (savedStatuses.length >= MAX_SAVED_STATUS_COUNT) {
      return t("common.listFull", { max: MAX_SAVED_STATUS_COUNT });
    }
    return null;
  }

  const disabledReason = getDisabledReason();
  return (
    <View className="gap-3 rounded-2xl bg-surface p-4">
      {text !== "" && <AppText numberOfLines={4}>{text}</AppText>}
      {disabledReason && <InlineMessage text={disabledReason} />}
      <Button
        label={t("savedStatuses.save")}
        disabled={disabledReason !== null}
        onPress={() => dispatch(saveStatus(text))}
      />
    </View>
  );
}
