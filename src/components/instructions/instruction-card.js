import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../app-text";
import { IconTile } from "../icon-tile";
import { RichText } from "./rich-text";

export function InstructionCard({ section, icon, tint, children }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5 rounded-2xl bg-surface p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tint={tint} />
        <AppText role="heading" variant="strong" className="flex-1">
          {t(`instructions.${section}.title`)}
        </AppText>
      </View>
      {children}
    </View>
  );
}

export function NumberedSteps({ section }) {
  const { t } = useTranslation();
  const stepsKey = `instructions.${section}.steps`;
  return Object.keys(t(stepsKey, { returnObjects: true })).map(
    (stepName, index) => (
      <View key={stepName} accessible className="flex-row gap-3">
        <AppText variant="strong" color="accent" className="w-10 text-center">
          {index + 1}
        </AppText>
        <RichText i18nKey={`${stepsKey}.${stepName}`} className="flex-1" />
      </View>
    ),
  );
}
