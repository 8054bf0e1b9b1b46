import { Stack } from "expo-router";
import { useSelector } from "react-redux";

import { useThemeColors } from "../src/contexts/theme-context";
import { selectIsForeverOn } from "../src/redux/slices/status-slice";
import { selectHasActiveTarget } from "../src/redux/slices/targets-slice";

export { CrashScreen as ErrorBoundary } from "../src/components/startup/crash-screen";

export default function RootLayout() {
  const colors = useThemeColors();
  const hasActiveTarget = useSelector(selectHasActiveTarget);
  const isForeverOn = useSelector(selectIsForeverOn);
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      <Stack.Protected guard={hasActiveTarget}>
        <Stack.Screen name="(tabs)" />
      </Stack.Protected>
      {/* A route that is not admitted leads to the first one that is. */}
      <Stack.Screen name="connect" />
      <Stack.Protected guard={hasActiveTarget}>
        <Stack.Screen name="phrases" />
        <Stack.Screen name="test-connection" />
      </Stack.Protected>
      <Stack.Protected guard={isForeverOn}>
        <Stack.Screen
          name="dim"
          options={{ animation: "fade", gestureEnabled: false }}
        />
      </Stack.Protected>
    </Stack>
  );
}
