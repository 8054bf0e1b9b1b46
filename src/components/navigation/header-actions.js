import { router } from "expo-router";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../icon-button";

export function HeaderActions() {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      <IconButton
        icon={Settings}
        label={t("settings.title")}
        onPress={() => router.navigate("/settings")}
      />
      <IconButton
        icon={CircleQuestionMark}
        label={t("instructions.title")}
        onPress={() => router.navigate("/instructions")}
      />
    </View>
  );
}
