import { FlatList } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

// Keeps the buttons or the error below a focused field above the keyboard.
const KEYBOARD_OFFSET = 120;

// Plain styles, because NativeWind does not style KeyboardAwareScrollView.
const SCROLL_PROPS = {
  keyboardShouldPersistTaps: "handled",
  contentContainerStyle: {
    gap: 12,
    paddingHorizontal: 16,
    paddingTop: 4,
    paddingBottom: 16,
  },
};

function renderScrollView(props) {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} {...props} />;
}

export function ScreenScrollView(props) {
  return renderScrollView({ ...SCROLL_PROPS, ...props });
}

/** A list of records that have an `id`, below a header that holds the screen's form. */
export function ScreenList(props) {
  return (
    <FlatList
      {...SCROLL_PROPS}
      renderScrollComponent={renderScrollView}
      // On Android, clipping detaches the header and its field loses focus.
      removeClippedSubviews={false}
      {...props}
    />
  );
}
