import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { useThemeColors } from "../contexts/theme-context";

/** Fills its parent diagonally. `from` and `to` are names of theme colours. */
export function GradientFill({ from, to }) {
  const colors = useThemeColors();
  return (
    <LinearGradient
      colors={[colors[from], colors[to]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
