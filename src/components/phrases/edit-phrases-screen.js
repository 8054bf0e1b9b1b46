import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { MAX_PHRASE_COUNT } from "../../constants/limits";
import {
  phraseMoved,
  phraseUpdated,
  selectPhrases,
} from "../../redux/slices/phrases-slice";
import { deletePhrase } from "../../redux/thunks/delete-thunks";
import { addPhrase } from "../../redux/thunks/phrase-thunks";
import { ListEditor } from "../list-editor/list-editor";
import { NoPhrases } from "./no-phrases";

export function EditPhrasesScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const phrases = useSelector(selectPhrases);
  return (
    <ListEditor
      items={phrases}
      maxCount={MAX_PHRASE_COUNT}
      labels={{
        title: t("phrases.editorTitle"),
        newItem: t("phrases.newPhrase"),
        editedItem: t("phrases.phrase"),
        add: t("phrases.add"),
        duplicate: t("phrases.duplicate"),
      }}
      emptyState={<NoPhrases />}
      onAdd={(text) => dispatch(addPhrase(text))}
      onUpdate={(changes) => dispatch(phraseUpdated(changes))}
      onMove={(indexes) => dispatch(phraseMoved(indexes))}
      onDelete={(id) => dispatch(deletePhrase(id))}
    />
  );
}
