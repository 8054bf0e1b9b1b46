import { ActivityIndicator, View } from "react-native";

import { useThemeColors } from "../contexts/theme-context";
import { useAnnouncement } from "../hooks/use-announcement";
import { AppText } from "./app-text";
import { Icon } from "./icon";

const TONE_CLASSES = {
  accent: "bg-primary-tint",
  success: "bg-green-tint",
  warning: "bg-amber-tint",
  danger: "bg-rose-tint",
};

/**
 * An announced notice. `children` are its actions, which wrap below the text
 * when space is short. Without `icon`, it shows a spinner.
 */
export function Banner({ tone, icon, text, children }) {
  const colors = useThemeColors();
  useAnnouncement(text);
  return (
    <View
      className={`my-1 flex-row flex-wrap items-center justify-end gap-x-5 rounded-2xl px-4 ${TONE_CLASSES[tone]}`}
    >
      <View className="grow basis-[160px] flex-row items-center gap-2.5 py-2.5">
        {icon ? (
          <Icon icon={icon} color={tone} size={18} />
        ) : (
          <ActivityIndicator aria-hidden color={colors[tone]} />
        )}
        <AppText role="alert" variant="caption" className="shrink">
          {text}
        </AppText>
      </View>
      {children && (
        <View className="max-w-full flex-row flex-wrap items-center justify-end gap-x-5">
          {children}
        </View>
      )}
    </View>
  );
}
