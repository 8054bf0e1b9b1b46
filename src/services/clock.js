import BackgroundTimer from "react-native-background-timer";

/**
 * Timers that fire without display frames. React Native drives setTimeout from
 * frames, and some phones stop those in the background, even under a service.
 */
export function createClockService() {
  const pendingTimeoutIds = new Set();

  function setTimeout(callback, delayMs) {
    // start() takes a wake lock, so that the CPU cannot sleep through a timer.
    if (pendingTimeoutIds.size === 0) {
      BackgroundTimer.start();
    }
    const timeoutId = BackgroundTimer.setTimeout(() => {
      callback();
      clearTimeout(timeoutId);
    }, Math.ceil(delayMs));
    pendingTimeoutIds.add(timeoutId);
    return timeoutId;
  }

  function clearTimeout(timeoutId) {
    BackgroundTimer.clearTimeout(timeoutId);
    if (pendingTimeoutIds.delete(timeoutId) && pendingTimeoutIds.size === 0) {
      BackgroundTimer.stop();
    }
  }

  return { setTimeout, clearTimeout };
}
