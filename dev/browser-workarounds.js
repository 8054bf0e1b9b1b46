// The slider's web build caches its offset while its tab is off screen, and
// measures again only after a resize event.
document.addEventListener(
  "pointerdown",
  ({ target }) => {
    if (target.closest("[role=slider]")) {
      window.dispatchEvent(new Event("resize"));
    }
  },
  { capture: true },
);

// React Native Web ignores submitBehavior, so Enter would add a line to the
// message. Send follows the input's frame.
document.addEventListener(
  "keydown",
  (event) => {
    const isPlainEnter =
      event.key === "Enter" && !event.shiftKey && !event.isComposing;
    if (isPlainEnter && event.target.matches("textarea[enterkeyhint=send]")) {
      event.preventDefault();
      event.target.parentElement.nextElementSibling.click();
    }
  },
  { capture: true },
);

// An emulated touch ends in a click even after a long press, which would hit the
// menu that the press opened.
const LONG_PRESS_MS = 450;
let touchStartedAtMs = 0;
document.addEventListener(
  "touchstart",
  ({ timeStamp }) => {
    touchStartedAtMs = timeStamp;
  },
  { capture: true },
);
document.addEventListener(
  "touchend",
  (event) => {
    if (
      event.cancelable &&
      event.timeStamp - touchStartedAtMs >= LONG_PRESS_MS
    ) {
      event.preventDefault();
    }
  },
  { capture: true },
);
