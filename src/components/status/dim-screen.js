import { useFocusEffect } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { useSelector } from "react-redux";

import { MAX_LINE_COUNT } from "../../chatbox/protocol";
import { useServices } from "../../contexts/services-context";
import { useClockSelector } from "../../hooks/use-clock-selector";
import {
  selectBroadcastStateKey,
  selectOutgoingStatus,
} from "../../redux/selectors/status-selectors";
import { AppText } from "../app-text";
import { goBack } from "../navigation/go-back";

const LONG_PRESS_MS = 800;

export function DimScreen() {
  const { t } = useTranslation();
  const { brightness } = useServices();
  const stateKey = useSelector(selectBroadcastStateKey);
  const statusText = useClockSelector(selectOutgoingStatus);

  useFocusEffect(
    useCallback(() => {
      brightness.dim();
      return () => brightness.restore();
    }, [brightness]),
  );

  return (
    <Pressable
      role="button"
      aria-label={t("dim.exitHint")}
      accessibilityActions={[{ name: "activate", label: t("common.back") }]}
      onAccessibilityAction={goBack}
      onAccessibilityTap={goBack}
      onAccessibilityEscape={goBack}
      delayLongPress={LONG_PRESS_MS}
      onLongPress={goBack}
      className="flex-1 items-center justify-center gap-4 bg-black px-8"
    >
      <StatusBar hidden />
      <AppText variant="label" color="on-black" className="text-center">
        {t(stateKey)}
      </AppText>
      <AppText
        variant="large"
        color="on-black"
        numberOfLines={MAX_LINE_COUNT}
        className="text-center"
      >
        {statusText}
      </AppText>
      <AppText variant="caption" color="on-black" className="mt-8 text-center">
        {t("dim.exitHint")}
      </AppText>
    </Pressable>
  );
}
