import { Trans, useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../app-text";
import { IconTile } from "../icon-tile";

export function InstructionCard({ section, icon, tint }) {
  const { t } = useTranslation();
  const stepsKey = `instructions.${section}.steps`;
  const stepNames = Object.keys(t(stepsKey, { returnObjects: true }));
  return (
    <View className="gap-2.5 rounded-2xl bg-surface p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tint={tint} />
        <AppText role="heading" variant="strong" className="flex-1">
          {t(`instructions.${section}.title`)}
        </AppText>
      </View>
      {stepNames.map((stepName, index) => (
        <View key={stepName} accessible className="flex-row gap-3">
          <AppText variant="strong" color="accent" className="w-10 text-center">
            {index + 1}
          </AppText>
          <AppText className="flex-1">
            <Trans
              t={t}
              i18nKey={`${stepsKey}.${stepName}`}
              components={{ b: <AppText variant="strong" /> }}
            />
          </AppText>
        </View>
      ))}
    </View>
  );
}
