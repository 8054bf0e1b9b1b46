import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import Trash2 from "lucide-react-native/icons/trash-2";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { savedStatusUpdated } from "../../redux/slices/saved-statuses-slice";
import { deleteSavedStatus } from "../../redux/thunks/delete-thunks";
import { applySavedStatus } from "../../redux/thunks/status-thunks";
import { AppText } from "../app-text";
import { Icon } from "../icon";
import { IconButton } from "../icon-button";
import { goBack } from "../navigation/go-back";
import { Touchable } from "../touchable";

export const SavedStatusRow = memo(function SavedStatusRow({
  savedStatus: { id, text, isInRotation },
  isRotationOn,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function handleApply() {
    dispatch(applySavedStatus(text));
    goBack();
  }

  return (
    <View className="flex-row items-center rounded-2xl bg-surface p-1">
      {isRotationOn && (
        <Touchable
          role="checkbox"
          label={t("savedStatuses.includeInRotation", { name: text })}
          aria-checked={isInRotation}
          onPress={() =>
            dispatch(savedStatusUpdated({ id, isInRotation: !isInRotation }))
          }
          className="items-end justify-center pr-2"
        >
          <Icon
            icon={isInRotation ? SquareCheck : Square}
            color={isInRotation ? "accent" : "muted"}
            size={24}
          />
        </Touchable>
      )}
      <Touchable
        label={text}
        accessibilityHint={t("savedStatuses.applyHint")}
        onPress={handleApply}
        className="flex-1 justify-center py-2 pl-3"
      >
        <AppText numberOfLines={3}>{text}</AppText>
      </Touchable>
      <IconButton
        variant="plain"
        icon={Trash2}
        label={t("common.deleteItem", { name: text })}
        onPress={() => dispatch(deleteSavedStatus(id))}
      />
    </View>
  );
});
