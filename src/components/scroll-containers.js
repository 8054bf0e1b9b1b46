import { FlatList, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

// Keeps a focused field and its error above the dock.
const KEYBOARD_OFFSET = 120;

// Plain styles, because NativeWind does not style KeyboardAwareScrollView.
export const SCROLL_PROPS = {
  keyboardShouldPersistTaps: "handled",
  style: { flex: 1 },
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

// KeyboardAwareScrollView's own wrapper is as tall as its content, and would
// shrink the dock. Both containers therefore add a wrapper with no base height.

export function ScreenScrollView(props) {
  return (
    <View className="flex-1">
      {renderScrollView({ ...SCROLL_PROPS, ...props })}
    </View>
  );
}

/** A list of records that have an `id`, below a header that holds the screen's form. */
export function ScreenList(props) {
  return (
    <View className="flex-1">
      <FlatList
        {...SCROLL_PROPS}
        renderScrollComponent={renderScrollView}
        // On Android, clipping detaches the header and its field loses focus.
        removeClippedSubviews={false}
        {...props}
      />
    </View>
  );
}
