import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { MAX_PHRASE_COUNT } from "../../constants/limits";
import { selectPhrases } from "../../redux/selectors/phrase-selectors";
import { addPhrase } from "../../redux/thunks/phrase-thunks";
import { EmptyState } from "../empty-state";
import { InlineMessage } from "../inline-message";
import { ScreenHeader } from "../navigation/screen-header";
import { Screen } from "../screen";
import { ScreenList } from "../scroll-containers";
import { SectionLabel } from "../section-label";
import { PhraseForm } from "./phrase-form";
import { PhraseRow } from "./phrase-row";

export function PhrasesScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const phrases = useSelector(selectPhrases);
  const counts = { total: phrases.length, max: MAX_PHRASE_COUNT };
  return (
    <Screen>
      <ScreenHeader title={t("phrases.title")} />
      <ScreenList
        data={phrases}
        renderItem={({ item, index }) => (
          <PhraseRow
            phrase={item}
            index={index}
            isLast={index === phrases.length - 1}
          />
        )}
        ListHeaderComponent={
          <View className="gap-3">
            {phrases.length < MAX_PHRASE_COUNT ? (
              <PhraseForm
                label={t("phrases.newPhrase")}
                submitLabel={t("phrases.add")}
                onSubmit={(text) => dispatch(addPhrase(text))}
              />
            ) : (
              <InlineMessage
                tone="warning"
                text={t("common.listFull", counts)}
              />
            )}
            <SectionLabel>{t("phrases.listTitle", counts)}</SectionLabel>
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={MessageCircle}
            title={t("phrases.emptyTitle")}
            hint={t("phrases.emptyHint")}
          />
        }
      />
    </Screen>
  );
}
