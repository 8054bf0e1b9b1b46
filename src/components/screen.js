import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Keeps a screen inside the safe area, above the keyboard, and narrow on a tablet. */
export function Screen({ children }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    // It compares its own frame with the window's, so it must be the outermost
    // view. The keyboard's height includes the bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1 }}
    >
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
    </KeyboardAvoidingView>
  );
}
