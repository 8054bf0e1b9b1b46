import { vars } from "nativewind";
import { useContext } from "react";
import { View } from "react-native";

import { THEME_COLORS } from "../constants/theme";
import { ThemeContext } from "../contexts/theme-context";

const THEME_VARIABLES = {
  light: vars(THEME_COLORS.light),
  dark: vars(THEME_COLORS.dark),
};

/** Defines the colour variables. It is the root view of the app and of each modal. */
export function ThemedView({ className, children }) {
  const theme = useContext(ThemeContext);
  return (
    <View style={THEME_VARIABLES[theme]} className="flex-1">
      <View className={`flex-1 ${className}`}>{children}</View>
    </View>
  );
}
