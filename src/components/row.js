import { View } from "react-native";

import { AppText } from "./app-text";
import { IconTile } from "./icon-tile";

/** The layout of a row: icon tile, title, subtitle, and `children` at the end. */
export function Row({
  icon,
  tint,
  title,
  titleColor,
  titleLineCount,
  subtitle,
  subtitleColor = "muted",
  children,
}) {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <IconTile icon={icon} tint={tint} />
      <View className="flex-1">
        <AppText color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
