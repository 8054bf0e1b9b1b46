import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useColorScheme } from "react-native";

import { ThemeContext } from "../../contexts/theme-context";
import { ThemedView } from "../themed-view";

/** The root of everything visible, so mounting it ends the splash screen. */
export function ThemeRoot({ appearance, children }) {
  const systemTheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = appearance === "system" ? systemTheme : appearance;

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme === "dark" ? "light" : "dark"} />
      <ThemedView className="bg-background">{children}</ThemedView>
    </ThemeContext>
  );
}
