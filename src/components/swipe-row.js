import Trash2 from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MenuTouchable } from "./menu-touchable";
import { SwipeToDelete } from "./swipe-to-delete";

/** A list row that a swipe or its menu deletes. `button` is a control at its end. */
export function SwipeRow({
  actions,
  canDelete,
  onDelete,
  button,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const deleteAction = {
    label: t("common.delete"),
    icon: Trash2,
    color: "danger",
    onPress: onDelete,
  };
  return (
    <SwipeToDelete isEnabled={canDelete} onDelete={onDelete}>
      <View className="flex-row items-center gap-3 rounded-2xl bg-surface pr-4">
        <MenuTouchable
          actions={canDelete ? [...actions, deleteAction] : actions}
          className="flex-1 pl-4"
          {...touchableProps}
        />
        {button}
      </View>
    </SwipeToDelete>
  );
}
