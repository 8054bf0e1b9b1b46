import { router } from "expo-router";
import Languages from "lucide-react-native/icons/languages";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSelector } from "react-redux";

import { LargeTextContext } from "../../contexts/large-text-context";
import { useChatKeepAwake } from "../../hooks/use-chat-keep-awake";
import { useIsNarrowScreen } from "../../hooks/use-is-narrow-screen";
import { useSetting } from "../../hooks/use-setting";
import { getLanguageName } from "../../lang/language-names";
import { LANGUAGE_CODES } from "../../lang/languages";
import { selectLanguage } from "../../redux/selectors/locale-selectors";
import { WifiBanner } from "../banners/wifi-banner";
import { LastSentBubble, PendingSendCaption } from "../chat/last-sent-bubble";
import { BubbleCard } from "../chatbox-bubble";
import { Chip } from "../chip";
import { ChipStrip } from "../chip-strip";
import { Dock } from "../dock";
import { IconButton } from "../icon-button";
import { ScreenHeader } from "../navigation/screen-header";
import { RowGroup } from "../row-group";
import { Screen } from "../screen";
import { SettingPicker } from "../setting-picker";
import { MINE_CATEGORY, PHRASE_CATEGORIES } from "./phrase-categories";
import { PhraseGrid } from "./phrase-grid";

/** Its height is fixed, so that a send never moves the tiles. */
function BoardBubble() {
  return (
    <BubbleCard className="h-[104px]">
      <ScrollView
        tabIndex={0}
        contentContainerClassName="grow items-center justify-center py-0.5"
      >
        <PendingSendCaption />
        <LastSentBubble />
      </ScrollView>
    </BubbleCard>
  );
}

function SecondLanguageRow() {
  const { t } = useTranslation();
  const appLanguage = useSelector(selectLanguage);
  return (
    <RowGroup>
      <SettingPicker
        name="secondLanguage"
        icon={Languages}
        tint="green"
        title={t("phrases.secondLanguage")}
        values={[
          null,
          ...LANGUAGE_CODES.filter((code) => code !== appLanguage),
        ]}
        getValueLabel={(code) =>
          code === null ? t("phrases.noSecondLanguage") : getLanguageName(code)
        }
      />
    </RowGroup>
  );
}

export function PhrasesScreen() {
  const { t } = useTranslation();
  const [isLargeText] = useSetting("largeChatText");
  const [category, setCategory] = useState(MINE_CATEGORY);
  const isNarrowScreen = useIsNarrowScreen();
  useChatKeepAwake("phrases");

  function renderCategoryChip({ item }) {
    return (
      <Chip
        role="radio"
        aria-checked={item === category}
        isSelected={item === category}
        icon={item.icon}
        iconColor={item.tint}
        label={t(`phrases.categories.${item.id}`)}
        onPress={() => setCategory(item)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t("phrases.title")}>
        <IconButton
          icon={Pencil}
          label={t("phrases.edit")}
          onPress={() => router.navigate("/edit-phrases")}
        />
      </ScreenHeader>
      <LargeTextContext value={isLargeText}>
        <View className="gap-3 px-4 pb-2">
          <BoardBubble />
          {!isNarrowScreen && <SecondLanguageRow />}
          <ChipStrip
            role="radiogroup"
            data={PHRASE_CATEGORIES}
            renderItem={renderCategoryChip}
          />
        </View>
        <PhraseGrid
          category={category}
          columnCount={isLargeText && isNarrowScreen ? 1 : 2}
          // On a small phone this row scrolls with the tiles, to leave them space.
          header={isNarrowScreen ? <SecondLanguageRow /> : null}
        />
        <Dock notices={<WifiBanner />} />
      </LargeTextContext>
    </Screen>
  );
}
