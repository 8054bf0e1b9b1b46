export function createAppStateStandIn(background) {
  // A phone moves an app to the background before it ends the process.
  window.addEventListener("pagehide", () => background.setActive(true));
  window.addEventListener("pageshow", ({ persisted }) => {
    if (persisted) {
      background.setActive(false);
    }
  });

  function isForeground() {
    return !background.isActive();
  }
  return {
    isForeground,
    subscribe: (listener) =>
      background.subscribe(() => listener(isForeground())),
  };
}
