import { usePathname } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Pressable } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";

import { useThemeColors } from "../contexts/theme-context";
import { selectIsForeground } from "../redux/slices/device-slice";
import { toastDismissed } from "../redux/slices/toast-slice";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { TextButton } from "./text-button";

const TOAST_DURATION_MS = 6000;
const BOTTOM_OFFSET = 12;
// Clears the Start and Stop button.
const STATUS_BOTTOM_OFFSET = 84;

export function Toast() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const bottomOffset =
    usePathname() === "/status-message" ? STATUS_BOTTOM_OFFSET : BOTTOM_OFFSET;
  const toast = useSelector((state) => state.toast);
  const isForeground = useSelector(selectIsForeground);

  // A toast raised in the background waits until the player can see it.
  useEffect(() => {
    if (toast && isForeground) {
      AccessibilityInfo.announceForAccessibility(t(toast.messageKey));
      const timeoutId = setTimeout(
        () => dispatch(toastDismissed()),
        TOAST_DURATION_MS,
      );
      return () => clearTimeout(timeoutId);
    }
  }, [toast, isForeground, dispatch, t]);

  if (!toast) {
    return null;
  }

  function handleUndo() {
    dispatch(toastDismissed());
    dispatch(toast.undoAction);
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={{
        position: "absolute",
        left: 16,
        right: 16,
        bottom: insets.bottom + bottomOffset,
      }}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => dispatch(toastDismissed())}
        style={{ boxShadow: `0 6px 24px -6px ${colors.backdrop}` }}
        className={`flex-row items-center gap-3 rounded-2xl border bg-surface px-4 ${toast.isError ? "border-danger" : "border-primary"}`}
      >
        <Icon
          icon={toast.isError ? CircleAlert : Info}
          color={toast.isError ? "danger" : "accent"}
        />
        <AppText role="alert" className="flex-1 py-3">
          {t(toast.messageKey)}
        </AppText>
        {toast.undoAction && (
          <TextButton label={t("common.undo")} onPress={handleUndo} />
        )}
      </Pressable>
    </KeyboardStickyView>
  );
}
