import { AppState } from "react-native";

export function createAppStateService() {
  const listeners = new Set();
  let isInForeground = AppState.currentState !== "background";

  // Other statuses are ignored: iOS reports "inactive" under a system dialog or
  // Control Center, while the app keeps running.
  AppState.addEventListener("change", (status) => {
    if (status === "active") {
      setForeground(true);
    } else if (status === "background") {
      setForeground(false);
    }
  });

  function setForeground(value) {
    if (value !== isInForeground) {
      isInForeground = value;
      [...listeners].forEach((listener) => listener(value));
    }
  }

  function isForeground() {
    return isInForeground;
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  return { isForeground, subscribe };
}
