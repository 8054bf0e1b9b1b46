function createCondition() {
  const listeners = new Set();
  let isActive = false;
  return {
    isActive: () => isActive,
    setActive(nextIsActive) {
      isActive = nextIsActive;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** The panel's checkboxes set these conditions, and the stand-ins read them. */
export function createSimulatedConditions() {
  return {
    wifiOff: createCondition(),
    background: createCondition(),
    sendFailure: createCondition(),
    microphoneDenied: createCondition(),
    gameNotFound: createCondition(),
  };
}
