import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import { useAnnouncement } from "../hooks/use-announcement";
import { AppText } from "./app-text";
import { Icon } from "./icon";

const TONE_ICONS = {
  muted: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/** A hint, result, warning or error beside a control. All but hints are announced. */
export function InlineMessage({
  tone = "muted",
  icon = TONE_ICONS[tone],
  text,
  className = "",
}) {
  const isAnnounced = tone !== "muted";
  useAnnouncement(isAnnounced ? text : null);
  return (
    <View className={`flex-row gap-2 px-1 ${className}`}>
      <View className="pt-px">
        <Icon icon={icon} color={tone} size={16} />
      </View>
      <AppText
        role={isAnnounced ? "alert" : undefined}
        variant="hint"
        color={tone}
        className="flex-1"
      >
        {text}
      </AppText>
    </View>
  );
}
