import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Keeps a screen inside the safe area, and at a readable width on a tablet. */
export function Screen({ children }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: top,
        paddingRight: right,
        paddingBottom: bottom,
        paddingLeft: left,
      }}
    >
      <View className="w-full max-w-2xl flex-1 self-center">{children}</View>
    </View>
  );
}
