import Constants from "expo-constants";
import { Appearance, Linking, Platform } from "react-native";

export function createSystemService(logger) {
  function openSettings() {
    // A managed device can block its settings app.
    Linking.openSettings().catch((error) =>
      logger.logError("system", error.message),
    );
  }

  return {
    appVersion: Constants.expoConfig?.version,
    platformName: Platform.OS,
    platformVersion: String(Platform.Version),
    openSettings,
    setColorScheme,
  };
}

/** colorScheme is "system", "light" or "dark". */
function setColorScheme(colorScheme) {
  Appearance.setColorScheme(
    colorScheme === "system" ? "unspecified" : colorScheme,
  );
}
