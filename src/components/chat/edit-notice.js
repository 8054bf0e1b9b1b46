import Pencil from "lucide-react-native/icons/pencil";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import {
  draftBeforeEditDiscarded,
  draftCleared,
  selectEditedMessageId,
  selectTextBeforeEdit,
} from "../../redux/slices/draft-slice";
import { restoreDraftBeforeEdit } from "../../redux/thunks/draft-thunks";
import { Banner } from "../banner";
import { IconButton } from "../icon-button";
import { TextButton } from "../text-button";

/** Not a toast, because an edit can take longer than a toast lasts. */
export function EditNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isEditing = useSelector(selectEditedMessageId) !== null;
  const hasDisplacedDraft = useSelector(selectTextBeforeEdit) !== "";
  if (!isEditing && !hasDisplacedDraft) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon={Pencil}
      text={isEditing ? t("chat.editing") : t("toasts.draftReplaced")}
    >
      {hasDisplacedDraft && (
        <TextButton
          isGuarded
          label={t("common.undo")}
          onPress={() => dispatch(restoreDraftBeforeEdit())}
        />
      )}
      <IconButton
        isGuarded
        variant="plain"
        icon={X}
        label={isEditing ? t("chat.cancelEdit") : t("chat.discardDraft")}
        onPress={() =>
          dispatch(isEditing ? draftCleared() : draftBeforeEditDiscarded())
        }
      />
    </Banner>
  );
}
