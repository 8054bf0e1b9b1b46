import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The height between the status bar and the keyboard. */
export function useVisibleHeight() {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) =>
    keyboard.isVisible ? keyboard.height : 0,
  );
  return height - top - Math.max(keyboardHeight, bottom);
}
