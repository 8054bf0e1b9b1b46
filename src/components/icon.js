import { memo } from "react";
import { View } from "react-native";

import { useThemeColors } from "../contexts/theme-context";

/** Draws a decorative Lucide icon. `color` is the name of a theme colour. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = "foreground",
  size = 20,
}) {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});
