import { InriaSans_400Regular } from "@expo-google-fonts/inria-sans/400Regular";
import { InriaSans_700Bold } from "@expo-google-fonts/inria-sans/700Bold";
import { useFonts } from "expo-font";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { StoreGate } from "./components/startup/store-gate";
import { FONT_FAMILIES } from "./constants/theme";
import { ServicesContext } from "./contexts/services-context";
import { TapGuardContext } from "./contexts/tap-guard-context";
import { createTapGuard } from "./utils/tap-guard";

export function AppRoot({ services, children }) {
  const [acceptTap] = useState(createTapGuard);
  const [areFontsLoaded, fontError] = useFonts({
    [FONT_FAMILIES.sans]: InriaSans_400Regular,
    [FONT_FAMILIES["sans-bold"]]: InriaSans_700Bold,
  });
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <TapGuardContext value={acceptTap}>
            <StoreGate>{children}</StoreGate>
          </TapGuardContext>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
