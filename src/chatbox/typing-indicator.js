const IDLE_TIMEOUT_MS = 3000;
// The game hides the indicator by itself after 3 to 5 s.
const REPEAT_INTERVAL_MS = 2000;

export function createTypingIndicator(sendTypingState) {
  let lastShownAtMs = null;
  let idleTimeoutId;

  function hide() {
    clearTimeout(idleTimeoutId);
    lastShownAtMs = null;
    sendTypingState(false);
  }

  function hideIfShown() {
    if (lastShownAtMs !== null) {
      hide();
    }
  }

  function handleKeystroke() {
    const nowMs = performance.now();
    if (lastShownAtMs === null || nowMs - lastShownAtMs >= REPEAT_INTERVAL_MS) {
      lastShownAtMs = nowMs;
      sendTypingState(true);
    }
    clearTimeout(idleTimeoutId);
    idleTimeoutId = setTimeout(hide, IDLE_TIMEOUT_MS);
  }

  return { handleKeystroke, hide, hideIfShown };
}
