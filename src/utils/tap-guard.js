const REPEAT_INTERVAL_MS = 400;

function doBoundsOverlap(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/**
 * Returns `acceptTap(element, isGuarded)`. After a guarded tap it briefly returns
 * false for that element, and for any element that is now at its position.
 */
export function createTapGuard() {
  let guardedTap = null;

  return function acceptTap(element, isGuarded) {
    const nowMs = performance.now();
    const isRepeat =
      guardedTap !== null &&
      nowMs - guardedTap.tappedAtMs < REPEAT_INTERVAL_MS &&
      (element === guardedTap.element ||
        doBoundsOverlap(element.getBoundingClientRect(), guardedTap.bounds));
    if (isGuarded && !isRepeat) {
      guardedTap = {
        element,
        bounds: element.getBoundingClientRect(),
        tappedAtMs: nowMs,
      };
    }
    return !isRepeat;
  };
}
