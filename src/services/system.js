import Constants from "expo-constants";
import { Appearance, Linking } from "react-native";

export function createSystemService() {
  return {
    appVersion: Constants.expoConfig?.version,
    openSettings,
    setColorScheme,
  };
}

function openSettings() {
  Linking.openSettings().catch(() => {
    // A managed device can block its settings app, and there is no alternative.
  });
}

/** colorScheme is "system", "light" or "dark". */
function setColorScheme(colorScheme) {
  Appearance.setColorScheme(
    colorScheme === "system" ? "unspecified" : colorScheme,
  );
}
