import { useContext } from "react";
import { useWindowDimensions, View } from "react-native";

import { wrapLines } from "../chatbox/wrap-lines";
import { LargeTextContext } from "../contexts/large-text-context";
import { AppText } from "./app-text";
import { GradientFill } from "./gradient-fill";

// The screen width from which the game's longest line fits in the larger font.
const MIN_WIDTH_FOR_LARGE_FONT = 375;

export function BubbleCard({ className = "", children }) {
  return (
    <View
      className={`overflow-hidden rounded-2xl bg-surface px-2 ${className}`}
    >
      <GradientFill from="primary-tint" to="primary-clear" />
      {children}
    </View>
  );
}

/** The game's bubble. Without `text` it shows `placeholder`. */
export function ChatboxBubble({ text, placeholder }) {
  const { width } = useWindowDimensions();
  // Large text cannot fit the game's lines, and would break each of them again.
  const displayedText = useContext(LargeTextContext)
    ? text
    : wrapLines(text).join("\n");
  return (
    <View className="min-h-[80px] items-center justify-center">
      <View className="min-w-28 max-w-full rounded-2xl bg-bubble px-3.5 py-2">
        <AppText
          variant={text && width >= MIN_WIDTH_FOR_LARGE_FONT ? "large" : "body"}
          color={text ? "on-primary" : "on-black"}
          className="text-center"
        >
          {displayedText || placeholder}
        </AppText>
      </View>
      <View className="-mt-px h-2 w-6 items-center overflow-hidden">
        <View
          className="-mt-2 h-3.5 w-3.5 bg-bubble"
          style={{ transform: [{ rotate: "45deg" }] }}
        />
      </View>
    </View>
  );
}
