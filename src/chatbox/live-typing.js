import { createDeadlineTimer } from "./deadline-timer";
import { SendKind } from "./send-queue";

/** Mirrors the draft to the chatbox with silent, automatic sends. */
export function createLiveTyping(sendQueue) {
  const timer = createDeadlineTimer(enqueuePendingText);
  let pendingText = null;
  // Empty while the chatbox shows anything other than the draft, so that
  // emptying the draft never clears a message or a status.
  let displayedText = "";
  let nextUpdateAt = -Infinity;

  function composeInput() {
    const text = pendingText;
    pendingText = null;
    if (text === displayedText) {
      return null;
    }
    displayedText = text;
    return { text, sendImmediately: true, notify: false };
  }

  function enqueuePendingText() {
    sendQueue.enqueue(SendKind.LIVE_TYPING, composeInput);
  }

  function updateText(text) {
    pendingText = text;
    timer.schedule(nextUpdateAt);
  }

  /** Records that other text is in the chatbox and must stay for `delayMs`. */
  function deferUpdate(delayMs) {
    sendQueue.cancel(SendKind.LIVE_TYPING);
    displayedText = "";
    nextUpdateAt = performance.now() + delayMs;
    if (pendingText !== null) {
      timer.schedule(nextUpdateAt);
    }
  }

  function cancelUpdate() {
    sendQueue.cancel(SendKind.LIVE_TYPING);
    timer.cancel();
    pendingText = null;
  }

  return { updateText, deferUpdate, cancelUpdate };
}
