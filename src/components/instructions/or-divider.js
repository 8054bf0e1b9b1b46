import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../app-text";

export function OrDivider() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-px flex-1 bg-track" />
      <AppText variant="label" color="muted">
        {t("instructions.or")}
      </AppText>
      <View className="h-px flex-1 bg-track" />
    </View>
  );
}
