import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";

import { IconButton } from "./icon-button";

export function EditDeleteButtons({ name, onEdit, onDelete }) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        variant="plain"
        icon={Pencil}
        label={t("common.editItem", { name })}
        onPress={onEdit}
      />
      <IconButton
        isGuarded
        variant="plain"
        icon={Trash2}
        label={t("common.deleteItem", { name })}
        onPress={onDelete}
      />
    </>
  );
}
