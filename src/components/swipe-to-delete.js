import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useSharedValue, withTiming } from "react-native-reanimated";

import { Icon } from "./icon";

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 80;

/** Calls `onDelete` after a swipe in either direction. */
export function SwipeToDelete({ isEnabled, onDelete, children }) {
  const translateX = useSharedValue(0);
  // The background and the animated style cost more than the row, and most rows
  // are never swiped.
  const [hasSwiped, setHasSwiped] = useState(false);

  const panGesture = Gesture.Pan()
    // Worklet callbacks would be serialized for every row that mounts.
    .runOnJS(true)
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => setHasSwiped(true))
    .onUpdate(({ translationX }) => translateX.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= DELETE_DISTANCE) {
        onDelete();
      } else {
        translateX.set(withTiming(0));
      }
    });

  return (
    <View>
      {hasSwiped && (
        <View className="absolute bottom-px left-px right-px top-px flex-row items-center justify-between rounded-2xl bg-rose-tint px-6">
          <Icon icon={Trash2} color="danger" />
          <Icon icon={Trash2} color="danger" />
        </View>
      )}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View
          style={hasSwiped ? { transform: [{ translateX }] } : undefined}
        >
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
