import { createDeadlineTimer } from "./deadline-timer";
import { SendKind } from "./send-queue";

export const DeferralReason = {
  MESSAGE: "message",
  LIVE_TYPING: "liveTyping",
  VIDEO_LINK: "videoLink",
};

/** Decides when `sendRefresh` runs. */
export function createBroadcastScheduler(sendQueue, sendRefresh) {
  const timer = createDeadlineTimer(runRefresh);
  const deferralsByReason = new Map();
  let intervalMs = null;
  let lastRefreshAt = -Infinity;

  function scheduleRefresh() {
    if (intervalMs === null) {
      return;
    }
    const deferralDeadlines = [...deferralsByReason.values()].map(
      ({ startedAt, delayMs }) => startedAt + Math.max(delayMs, intervalMs),
    );
    timer.schedule(Math.max(lastRefreshAt + intervalMs, ...deferralDeadlines));
  }

  function runRefresh() {
    lastRefreshAt = performance.now();
    scheduleRefresh();
    sendRefresh();
  }

  /** Starts with a refresh, unless one is deferred, or changes the interval. */
  function start(newIntervalMs) {
    intervalMs = newIntervalMs;
    scheduleRefresh();
  }

  function stop() {
    intervalMs = null;
    lastRefreshAt = -Infinity;
    timer.cancel();
    sendQueue.cancel(SendKind.STATUS_REFRESH);
  }

  /**
   * Delays the next refresh by one interval, or by `delayMs` if that is longer.
   * It replaces only the deferral with the same `reason`, so a short message
   * cannot shorten the time reserved for copying a video link.
   */
  function deferRefresh(delayMs, reason = DeferralReason.MESSAGE) {
    deferralsByReason.set(reason, { startedAt: performance.now(), delayMs });
    sendQueue.cancel(SendKind.STATUS_REFRESH);
    scheduleRefresh();
  }

  /** Refreshes at once, unless another deferral's `delayMs` is still running. */
  function cancelDeferral(canceledReason) {
    for (const [reason, { startedAt, delayMs }] of deferralsByReason) {
      if (
        reason === canceledReason ||
        startedAt + delayMs <= performance.now()
      ) {
        deferralsByReason.delete(reason);
      }
    }
    lastRefreshAt = -Infinity;
    scheduleRefresh();
  }

  return { start, stop, deferRefresh, cancelDeferral };
}
