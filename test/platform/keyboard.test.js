import { act, renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter, Dimensions } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { useVisibleHeight } from "../../src/hooks/use-visible-height";

jest.unmock("react-native-keyboard-controller");

function SafeArea({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 16, left: 0 }}>
      {children}
    </SafeAreaInsetsContext>
  );
}

it.each([
  ["it opens", [["keyboardWillShow", 340]], 480],
  [
    "its suggestion bar appears",
    [
      ["keyboardWillShow", 340],
      ["keyboardWillShow", 384],
    ],
    436,
  ],
  [
    "it closes",
    [
      ["keyboardWillShow", 340],
      ["keyboardDidHide", 0],
    ],
    804,
  ],
])(
  "reads the height above the keyboard from the library's events when %s",
  (_title, events, expectedHeight) => {
    Dimensions.set({
      window: { width: 390, height: 844, scale: 1, fontScale: 1 },
    });
    const { result } = renderHook(useVisibleHeight, { wrapper: SafeArea });

    for (const [eventName, height] of events) {
      act(() =>
        DeviceEventEmitter.emit(`KeyboardController::${eventName}`, { height }),
      );
    }

    expect(result.current).toBe(expectedHeight);
  },
);
