const IDLE_TIMEOUT_MS = 3000;
// The game hides the indicator by itself after 3 to 5 s.
const REPEAT_INTERVAL_MS = 2000;

export function createTypingIndicator(sendTypingState) {
  let lastShownAt = null;
  let idleTimeoutId;

  function hide() {
    clearTimeout(idleTimeoutId);
    lastShownAt = null;
    sendTypingState(false);
  }

  function hideIfShown() {
    if (lastShownAt !== null) {
      hide();
    }
  }

  function handleKeystroke() {
    const now = performance.now();
    if (lastShownAt === null || now - lastShownAt >= REPEAT_INTERVAL_MS) {
      lastShownAt = now;
      sendTypingState(true);
    }
    clearTimeout(idleTimeoutId);
    idleTimeoutId = setTimeout(hide, IDLE_TIMEOUT_MS);
  }

  return { handleKeystroke, hide, hideIfShown };
}
