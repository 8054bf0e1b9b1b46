/**
 * A timer on the monotonic clock, so that a change of the phone's date or time
 * cannot move a deadline.
 */
export function createDeadlineTimer(onDeadline) {
  let timeoutId;

  function cancel() {
    clearTimeout(timeoutId);
  }

  /**
   * Replaces the deadline, a `performance.now()` value. If it has passed,
   * `onDeadline` runs synchronously.
   */
  function schedule(deadline) {
    cancel();
    const remainingMs = deadline - performance.now();
    if (remainingMs <= 0) {
      onDeadline();
      return;
    }
    // Native timers can fire slightly early, so the deadline is checked again.
    timeoutId = setTimeout(() => schedule(deadline), Math.ceil(remainingMs));
  }

  return { schedule, cancel };
}
