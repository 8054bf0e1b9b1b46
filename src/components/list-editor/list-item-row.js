import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import { AppText } from "../app-text";
import { EditDeleteButtons } from "../edit-delete-buttons";
import { Icon } from "../icon";
import { MenuTouchable } from "../menu-touchable";

export function ListItemRow({
  text,
  index,
  itemCount,
  isEdited,
  control,
  onPress,
  onEdit,
  onMove,
  onDelete,
}) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const moveActions = [
    { label: t("common.moveUp"), icon: ChevronUp, toIndex: index - 1 },
    { label: t("common.moveDown"), icon: ChevronDown, toIndex: index + 1 },
  ]
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < itemCount)
    .map(({ label, icon, toIndex }) => ({
      label,
      icon,
      onPress: () => onMove({ fromIndex: index, toIndex }),
    }));

  return (
    <View
      className={`my-1 flex-row items-center rounded-2xl border bg-surface py-1 ${isEdited ? "border-primary" : "border-surface"}`}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPressIn={startDrag}
        className="h-11 w-11 items-center justify-center"
      >
        <Icon icon={GripVertical} color="muted" />
      </Pressable>
      <MenuTouchable
        isGuarded
        label={text}
        menuTitle={text}
        actions={moveActions}
        onPress={onPress}
        className="flex-1 justify-center py-1"
      >
        <AppText numberOfLines={3}>{text}</AppText>
      </MenuTouchable>
      {control}
      <EditDeleteButtons name={text} onEdit={onEdit} onDelete={onDelete} />
    </View>
  );
}
