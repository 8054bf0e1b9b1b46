import Trash2 from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "./icon";
import { Touchable } from "./touchable";

const DELETE_THRESHOLD = 80;

function renderDeleteBackground() {
  return (
    <View className="flex-1 flex-row items-center justify-between rounded-2xl bg-rose-tint px-6">
      <Icon icon={Trash2} color="danger" />
      <Icon icon={Trash2} color="danger" />
    </View>
  );
}

/**
 * A pressable list row that a swipe in either direction deletes. Screen readers
 * get a delete action. `action` is a separate control at the row's end.
 */
export function SwipeRow({
  label,
  hint,
  canDelete,
  onPress,
  onDelete,
  action,
  children,
}) {
  const { t } = useTranslation();
  return (
    <ReanimatedSwipeable
      enabled={canDelete}
      leftThreshold={DELETE_THRESHOLD}
      rightThreshold={DELETE_THRESHOLD}
      renderLeftActions={renderDeleteBackground}
      renderRightActions={renderDeleteBackground}
      onSwipeableWillOpen={onDelete}
    >
      <View className="flex-row items-center gap-3 rounded-2xl bg-surface pr-4">
        <Touchable
          label={label}
          accessibilityHint={hint}
          accessibilityActions={
            canDelete ? [{ name: "delete", label: t("common.delete") }] : []
          }
          onAccessibilityAction={onDelete}
          onPress={onPress}
          className="flex-1 pl-4"
        >
          {children}
        </Touchable>
        {action}
      </View>
    </ReanimatedSwipeable>
  );
}
