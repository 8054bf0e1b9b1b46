import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { selectPhrases } from "../../redux/selectors/phrase-selectors";
import { sendPhrase } from "../../redux/thunks/phrase-thunks";
import { Chip } from "../chip";
import { IconButton } from "../icon-button";

export function PhraseChips() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const phrases = useSelector(selectPhrases);
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
      data={phrases}
      renderItem={({ item }) => (
        <Chip
          label={item.text}
          onPress={() => dispatch(sendPhrase(item.text))}
          className="max-w-60"
        />
      )}
      ListHeaderComponent={
        <IconButton
          variant="accent"
          icon={Pencil}
          label={t("phrases.edit")}
          onPress={() => router.navigate("/phrases")}
        />
      }
    />
  );
}
