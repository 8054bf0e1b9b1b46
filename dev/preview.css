/* In a narrow window the app fills the viewport, and the panel is below it. */
html {
  overflow: hidden auto;
  scrollbar-width: none;
}

/*
 * React Native Web appends a Modal to the body with position: fixed. The
 * transform makes the body its containing block, so dialogs stay in the frame.
 */
body {
  transform: translate(0);
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* Text with no break opportunity, such as a URL, wraps as on a phone. */
div[dir="auto"] {
  min-width: 0;
}

/* A phone draws no focus ring: the input's frame shows the focus. */
#root :is(input, textarea) {
  outline: none;
}

/* Otherwise an emulated touch on a drag handle scrolls the list. */
#root [aria-hidden="true"][tabindex="-1"] {
  touch-action: none;
}

/* A browser would let the Tab key into hidden tabs and decorative switches. */
#root [aria-hidden="true"] :is(button, input, textarea, [tabindex="0"]) {
  visibility: hidden;
}

/* React Native Web draws a small Switch, and ignores thumbColor while it is on. */
#root div:has(> input[role="switch"]) {
  zoom: 1.2;

  > div:first-child {
    height: 100%;
  }

  > div:nth-child(2) {
    background: white !important;
    scale: 0.8;
  }
}

@media (min-width: 800px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #2b303c;
  }

  html > body {
    flex: none;
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 24px;
    box-shadow: 0 0 0 8px black;
  }

  #simulator {
    width: 340px;
    max-height: calc(100dvh - 16px);
    overflow-y: auto;
    border-radius: 16px;
  }
}
