import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { phraseMoved, phraseUpdated } from "../../redux/slices/phrases-slice";
import { deletePhrase } from "../../redux/thunks/delete-thunks";
import { editPhrases } from "../../redux/thunks/phrase-thunks";
import { AppText } from "../app-text";
import { Icon } from "../icon";
import { IconButton } from "../icon-button";
import { TextButton } from "../text-button";
import { Touchable } from "../touchable";
import { PhraseForm } from "./phrase-form";

export const PhraseRow = memo(function PhraseRow({
  phrase: { id, text },
  index,
  isLast,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isEditing, setIsEditing] = useState(false);

  function movePhrase(toIndex) {
    dispatch(editPhrases(phraseMoved({ fromIndex: index, toIndex })));
  }

  function handleSave(newText) {
    dispatch(editPhrases(phraseUpdated({ id, text: newText })));
    setIsEditing(false);
  }

  if (isEditing) {
    return (
      <View className="rounded-2xl bg-surface px-4 pb-1 pt-2">
        <PhraseForm
          autoFocus
          initialText={text}
          label={t("phrases.phrase")}
          submitLabel={t("common.save")}
          onSubmit={handleSave}
        />
        <TextButton
          label={t("common.cancel")}
          onPress={() => setIsEditing(false)}
        />
      </View>
    );
  }
  return (
    <View className="flex-row items-center rounded-2xl bg-surface py-1 pr-1">
      <Touchable
        label={t("common.editItem", { name: text })}
        onPress={() => setIsEditing(true)}
        className="flex-1 flex-row items-center gap-2.5 py-2 pl-4"
      >
        <Icon icon={Pencil} color="accent" size={16} />
        <AppText numberOfLines={3} className="flex-1">
          {text}
        </AppText>
      </Touchable>
      <IconButton
        variant="plain"
        icon={ChevronUp}
        label={t("phrases.moveUp", { name: text })}
        disabled={index === 0}
        onPress={() => movePhrase(index - 1)}
      />
      <IconButton
        variant="plain"
        icon={ChevronDown}
        label={t("phrases.moveDown", { name: text })}
        disabled={isLast}
        onPress={() => movePhrase(index + 1)}
      />
      <IconButton
        variant="plain"
        icon={Trash2}
        label={t("common.deleteItem", { name: text })}
        onPress={() => dispatch(editPhrases(deletePhrase(id)))}
      />
    </View>
  );
});
