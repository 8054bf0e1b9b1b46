import { createDeadlineTimer } from "./deadline-timer";
import { MIN_SEND_INTERVAL_MS } from "./protocol";

export const SendKind = {
  MESSAGE: "message",
  STATUS_START: "statusStart",
  STATUS_REFRESH: "statusRefresh",
  LIVE_TYPING: "liveTyping",
};

function isManual(kind) {
  return kind === SendKind.MESSAGE || kind === SendKind.STATUS_START;
}

/**
 * The rate limiter for every /chatbox/input packet. It holds one entry: the
 * latest wins, except that an automatic send never replaces a manual one.
 *
 * `sendInput(input)` resolves to "sent" or "failed", and never rejects.
 */
export function createSendQueue(sendInput) {
  const timer = createDeadlineTimer(sendQueuedEntry);
  let queuedEntry = null;
  let isSending = false;
  let nextSendAt = -Infinity;

  function scheduleSend() {
    if (queuedEntry && !isSending) {
      timer.schedule(nextSendAt);
    }
  }

  async function sendQueuedEntry() {
    const { composeInput, resolve } = queuedEntry;
    queuedEntry = null;
    const input = composeInput();
    if (input === null) {
      resolve("skipped");
      return;
    }
    isSending = true;
    const outcome = await sendInput(input);
    isSending = false;
    // A send that timed out may still have left, so failures count too.
    nextSendAt = performance.now() + MIN_SEND_INTERVAL_MS;
    resolve(outcome);
    scheduleSend();
  }

  /**
   * `composeInput` runs at send time and returns `{ text, sendImmediately,
   * notify }`, or null to send nothing. Resolves to "sent", "failed",
   * "replaced", "canceled" or "skipped".
   */
  function enqueue(kind, composeInput) {
    if (isManual(queuedEntry?.kind) && !isManual(kind)) {
      return Promise.resolve("skipped");
    }
    queuedEntry?.resolve("replaced");
    return new Promise((resolve) => {
      queuedEntry = { kind, composeInput, resolve };
      scheduleSend();
    });
  }

  /** Cancels the queued entry if it is of one of `kinds`. */
  function cancel(...kinds) {
    if (kinds.includes(queuedEntry?.kind)) {
      timer.cancel();
      queuedEntry.resolve("canceled");
      queuedEntry = null;
    }
  }

  return { enqueue, cancel };
}
