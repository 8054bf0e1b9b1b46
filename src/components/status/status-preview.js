import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useThemeColors } from "../../contexts/theme-context";
import { useClockSelector } from "../../hooks/use-clock-selector";
import { selectOutgoingStatus } from "../../redux/selectors/status-selectors";
import { AppText } from "../app-text";
import { LineLimitWarning } from "../line-limit-warning";

export function StatusPreview() {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const text = useClockSelector(selectOutgoingStatus);
  return (
    <>
      <View className="items-center overflow-hidden rounded-2xl bg-surface px-4 py-3.5">
        <LinearGradient
          colors={[colors["primary-tint"], colors["primary-clear"]]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <View className="min-w-36 max-w-full rounded-2xl bg-bubble px-6 py-2.5">
          <AppText
            variant={text ? "large" : "body"}
            color={text ? "on-primary" : "on-black"}
            className="text-center"
          >
            {text || t("status.previewEmpty")}
          </AppText>
        </View>
        <View aria-hidden className="-mt-px">
          <Svg width={16} height={8}>
            <Path d="M0 0h16L8 8z" fill={colors.bubble} />
          </Svg>
        </View>
        <AppText variant="caption" color="muted" className="mt-1">
          {t("status.previewCaption")}
        </AppText>
      </View>
      <LineLimitWarning text={text} />
    </>
  );
}
