import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from "expo-brightness";
import { AppState, Platform } from "react-native";

import { createSerialQueue } from "../utils/serial-queue";

// Not 0, which is Android's BRIGHTNESS_OVERRIDE_OFF.
const DIMMED_LEVEL = 0.01;

export function createBrightnessService(logger) {
  const enqueueTask = createSerialQueue();
  const applyLevel = Platform.OS === "ios" ? applyIosLevel : applyAndroidLevel;
  let isDimRequested = false;
  let isAppActive = true;
  let savedLevel = null;

  // The iOS level belongs to the device, and only a foreground app can set it.
  // It is therefore restored on "inactive", which precedes "background".
  if (Platform.OS === "ios") {
    AppState.addEventListener("change", (status) => {
      isAppActive = status === "active";
      scheduleUpdate();
    });
  }

  async function applyIosLevel() {
    if (isDimRequested && isAppActive) {
      savedLevel ??= await getBrightnessAsync();
      await setBrightnessAsync(Math.min(savedLevel, DIMMED_LEVEL));
    } else if (savedLevel !== null) {
      await setBrightnessAsync(savedLevel);
      savedLevel = null;
    }
  }

  // The Android level overrides the system's for this app's window only.
  function applyAndroidLevel() {
    return isDimRequested
      ? setBrightnessAsync(DIMMED_LEVEL)
      : restoreSystemBrightnessAsync();
  }

  function scheduleUpdate() {
    // After an error savedLevel is kept, so the next update can still restore it.
    enqueueTask(applyLevel).catch((error) =>
      logger.logError("brightness", error.message),
    );
  }

  function dim() {
    isDimRequested = true;
    scheduleUpdate();
  }

  function restore() {
    isDimRequested = false;
    scheduleUpdate();
  }

  return { dim, restore };
}
