import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MAX_HEADER_FONT_SCALE } from "../../constants/theme";
import { useGoBack } from "../../hooks/use-go-back";
import { AppText } from "../app-text";
import { IconButton } from "../icon-button";

export function ScreenHeader({ title, hasBackButton = true, children }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      {hasBackButton && (
        <IconButton
          icon={ArrowLeft}
          label={t("common.back")}
          onPress={goBack}
        />
      )}
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        className="flex-1"
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}
