import { router } from "expo-router";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { selectPhrases } from "../../redux/slices/phrases-slice";
import { sendPhrase } from "../../redux/thunks/phrase-thunks";
import { Chip } from "../chip";
import { ChipStrip } from "../chip-strip";
import { IconButton } from "../icon-button";

export function PhraseStrip() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const phrases = useSelector(selectPhrases);
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        isGuarded
        variant="accent"
        icon={LayoutGrid}
        label={t("phrases.title")}
        onPress={() => router.navigate("/phrases")}
      />
      <ChipStrip
        data={phrases}
        renderItem={({ item }) => (
          <Chip
            isGuarded
            label={item.text}
            onPress={() => dispatch(sendPhrase(item.text))}
            className="max-w-60"
          />
        )}
        className="-mr-4 flex-1"
        contentContainerClassName="gap-2 pr-4"
      />
    </View>
  );
}
