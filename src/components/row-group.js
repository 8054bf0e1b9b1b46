import { Children } from "react";
import { View } from "react-native";

/** A card whose children are separated by dividers. */
export function RowGroup({ children }) {
  return (
    <View className="rounded-2xl bg-surface px-4">
      {Children.toArray(children).map((child, index) => (
        <View
          key={child.key}
          className={index > 0 ? "border-t border-border" : ""}
        >
          {child}
        </View>
      ))}
    </View>
  );
}
