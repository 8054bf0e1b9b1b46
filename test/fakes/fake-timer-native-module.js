import { DeviceEventEmitter } from "react-native";

/** Stands in for NativeModules.RNBackgroundTimer, beneath the library's real JavaScript. */
export function createFakeTimerNativeModule() {
  const nativeModule = {
    isWakeLockHeld: false,
    start() {
      nativeModule.isWakeLockHeld = true;
    },
    stop() {
      nativeModule.isWakeLockHeld = false;
    },
    // Built on setInterval, so that it still fires in a test that freezes setTimeout.
    setTimeout(timeoutId, delayMs) {
      const intervalId = setInterval(() => {
        clearInterval(intervalId);
        DeviceEventEmitter.emit("backgroundTimer.timeout", timeoutId);
      }, delayMs);
    },
    addListener() {},
    removeListeners() {},
  };
  return nativeModule;
}
