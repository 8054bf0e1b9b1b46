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
