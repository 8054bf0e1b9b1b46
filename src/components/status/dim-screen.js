import { useFocusEffect } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { useSelector } from "react-redux";

import { MAX_LINE_COUNT } from "../../chatbox/protocol";
import { wrapLines } from "../../chatbox/wrap-lines";
import { useServices } from "../../contexts/services-context";
import { useBroadcastActivity } from "../../hooks/use-broadcast-activity";
import { useGoBack } from "../../hooks/use-go-back";
import { useToastText } from "../../hooks/use-toast-text";
import { selectLastSentInput } from "../../redux/slices/chatbox-slice";
import { AppText } from "../app-text";

const LONG_PRESS_MS = 800;

export function DimScreen() {
  const { t } = useTranslation();
  const { brightness } = useServices();
  const { text: activityText } = useBroadcastActivity();
  const sentText = useSelector(
    (state) => selectLastSentInput(state)?.text ?? "",
  );
  const toastText = useToastText();
  const goBack = useGoBack();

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
      className="flex-1 items-center justify-center gap-4 bg-black px-3"
    >
      <StatusBar hidden />
      <AppText variant="label" color="on-black" className="text-center">
        {activityText}
      </AppText>
      <AppText
        variant="large"
        color="on-black"
        numberOfLines={MAX_LINE_COUNT}
        className="text-center"
      >
        {wrapLines(sentText).join("\n")}
      </AppText>
      {toastText && (
        <AppText role="alert" color="on-black" className="text-center">
          {toastText}
        </AppText>
      )}
      <AppText variant="caption" color="on-black" className="mt-8 text-center">
        {t("dim.exitHint")}
      </AppText>
    </Pressable>
  );
}
