import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { getCategoryPhrases } from "../../lang/phrasebook";
import { selectLanguage } from "../../redux/selectors/locale-selectors";
import { selectPhrases } from "../../redux/slices/phrases-slice";
import { savePhrase } from "../../redux/thunks/phrase-thunks";
import { InlineMessage } from "../inline-message";
import { SCROLL_PROPS } from "../scroll-containers";
import { NoPhrases } from "./no-phrases";
import { MINE_CATEGORY } from "./phrase-categories";
import { PhraseTile } from "./phrase-tile";

export function PhraseGrid({ category, columnCount, header }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const language = useSelector(selectLanguage);
  const ownPhrases = useSelector(selectPhrases);
  const isMine = category === MINE_CATEGORY;
  const phrases = isMine
    ? ownPhrases
    : getCategoryPhrases(category.id, language);

  function renderTile({ item: { text } }) {
    const longPressAction = isMine
      ? {
          label: t("phrases.edit"),
          onPress: () => router.navigate("/edit-phrases"),
        }
      : {
          label: t("phrases.addToMine"),
          onPress: () => dispatch(savePhrase(text)),
        };
    return (
      <PhraseTile
        text={text}
        tint={isMine ? null : category.tint}
        actions={[longPressAction]}
        onLongPress={longPressAction.onPress}
      />
    );
  }

  return (
    <FlatList
      // FlatList cannot change its number of columns, and each category starts at the top.
      key={`${category.id} ${columnCount}`}
      {...SCROLL_PROPS}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? { gap: 12 } : undefined}
      data={phrases}
      renderItem={renderTile}
      ListHeaderComponent={header}
      ListEmptyComponent={NoPhrases}
      ListFooterComponent={
        phrases.length > 0 && (
          <InlineMessage
            text={isMine ? t("phrases.dragHint") : t("phrases.addHint")}
          />
        )
      }
    />
  );
}
