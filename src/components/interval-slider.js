import Slider from "@react-native-community/slider";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MAX_INTERVAL_SEC, MIN_INTERVAL_SEC } from "../constants/limits";
import { useThemeColors } from "../contexts/theme-context";
import { AppText } from "./app-text";

export function IntervalSlider({ label, intervalSec, onChange }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const valueText = t("common.seconds", { seconds: intervalSec });

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    const newIntervalSec = intervalSec + (actionName === "increment" ? 1 : -1);
    if (
      newIntervalSec >= MIN_INTERVAL_SEC &&
      newIntervalSec <= MAX_INTERVAL_SEC
    ) {
      onChange(newIntervalSec);
    }
  }

  return (
    <View className="pb-1 pt-3">
      <View className="flex-row justify-between gap-3">
        <AppText className="flex-1">{label}</AppText>
        <AppText variant="strong">{valueText}</AppText>
      </View>
      {/* The library's view exposes no value or adjustable trait to screen readers. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={MIN_INTERVAL_SEC}
        aria-valuemax={MAX_INTERVAL_SEC}
        aria-valuenow={intervalSec}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={handleAccessibilityAction}
      >
        <View aria-hidden>
          <Slider
            minimumValue={MIN_INTERVAL_SEC}
            maximumValue={MAX_INTERVAL_SEC}
            step={1}
            tapToSeek
            value={intervalSec}
            onValueChange={onChange}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.track}
            thumbTintColor={colors.primary}
            style={{ height: 44 }}
          />
        </View>
      </View>
    </View>
  );
}
