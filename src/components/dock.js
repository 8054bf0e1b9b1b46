import { useIsFocused } from "expo-router";
import { ScrollView, View } from "react-native";

import { StorageBanner } from "./banners/storage-banner";
import { Toast } from "./toast";

/**
 * The bottom of a screen. `children` are its main controls, which never move.
 * The toast and `notices` grow upward from them, and scroll if space is short.
 */
export function Dock({ notices, children }) {
  // Other tabs and screens stay mounted, and must not announce a notice again.
  const isFocused = useIsFocused();
  return (
    <View className="shrink">
      {isFocused && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="grow-0"
          contentContainerClassName="px-4"
        >
          <Toast />
          <StorageBanner />
          {notices}
        </ScrollView>
      )}
      {children && (
        <View className="gap-2 border-t border-border px-4 py-2">
          {children}
        </View>
      )}
    </View>
  );
}
