import { Modal, Pressable, View } from "react-native";

import { AppText } from "./app-text";
import { ThemedView } from "./themed-view";
import { Toast } from "./toast";

/** A modal dialog, open for as long as it is rendered. A sheet is at the bottom. */
export function Dialog({ title, isSheet = false, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemedView
        className={`items-center bg-backdrop px-5 py-16 ${isSheet ? "justify-end" : "justify-center"}`}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute bottom-0 left-0 right-0 top-0"
        />
        <View
          onAccessibilityEscape={onClose}
          className="w-full max-w-sm shrink gap-3 rounded-3xl bg-surface p-5"
        >
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={isSheet ? 2 : undefined}
          >
            {title}
          </AppText>
          {children}
        </View>
        {/* A native modal covers the screen's toast. */}
        <View className="absolute left-4 right-4 top-14">
          <Toast />
        </View>
      </ThemedView>
    </Modal>
  );
}
