import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SectionLabel } from "../section-label";
import { BroadcastBanner } from "./broadcast-banner";
import { ChunkProgress } from "./chunk-progress";
import { Composer } from "./composer";
import { ConnectionBanner } from "./connection-banner";
import { PhraseChips } from "./phrase-chips";

/** Everything on Chat above the history. */
export const ChatControls = memo(function ChatControls() {
  const { t } = useTranslation();
  return (
    <View>
      <ConnectionBanner />
      <View className="gap-3">
        <Composer />
        <PhraseChips />
        <ChunkProgress />
        <BroadcastBanner />
        <SectionLabel>{t("history.title")}</SectionLabel>
      </View>
    </View>
  );
});
