import { useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { useVisibleHeight } from "../../hooks/use-visible-height";
import { LinkHoldBanner } from "../banners/link-hold-banner";
import { TabBanners } from "../banners/tab-banners";
import { Dock } from "../dock";
import { SCROLL_PROPS } from "../scroll-containers";
import { BroadcastButtons } from "./broadcast-buttons";
import { BroadcastOptions } from "./broadcast-options";
import { SavedStatusChips } from "./saved-status-chips";
import { StatusPreview } from "./status-preview";
import { StatusTextField } from "./status-text-field";

// The height in which the preview, the chips, the field and the dock all fit.
const MIN_FULL_LAYOUT_HEIGHT = 600;

export function StatusScreen() {
  const scrollRef = useRef(null);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isFieldFirst =
    useVisibleHeight() < MIN_FULL_LAYOUT_HEIGHT || isKeyboardVisible;

  useEffect(() => {
    if (isKeyboardVisible) {
      scrollRef.current.scrollTo({ y: 0 });
    }
  }, [isKeyboardVisible]);

  return (
    <>
      <ScrollView ref={scrollRef} {...SCROLL_PROPS}>
        <View className={`gap-3 ${isFieldFirst ? "flex-col-reverse" : ""}`}>
          <View className="gap-3">
            <StatusPreview />
            <SavedStatusChips />
          </View>
          <StatusTextField />
        </View>
        <BroadcastOptions />
      </ScrollView>
      <Dock
        notices={
          <>
            <TabBanners />
            <LinkHoldBanner />
          </>
        }
      >
        <BroadcastButtons />
      </Dock>
    </>
  );
}
