/* react-native-safe-area-context measures the insets on a hidden element. These are the insets of a phone. */
body > div[style*='safe-area-inset'] {
  padding: 52px 0 26px !important;
}

/* The camera cutout and the home indicator, which show what the insets keep content clear of. */
body::before,
body::after {
  content: '';
  position: fixed;
  z-index: 1000;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}

body::before {
  top: 11px;
  width: 104px;
  height: 30px;
  background: #000;
}

body::after {
  bottom: 8px;
  width: 132px;
  height: 5px;
  background: light-dark(#151a2d, #f2f4fb);
}

:root {
  color-scheme: light dark;
}

/* A phone draws no scroll bars, and no focus ring or minimum width on a text input. */
* {
  scrollbar-width: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

.system-notice {
  position: fixed;
  z-index: 1000;
  inset: auto 16px 96px;
  padding: 12px 16px;
  border-radius: 12px;
  background: #000d;
  color: #fff;
  font: 14px system-ui;
  pointer-events: none;
}

.picker-input {
  padding: 16px;
  border: 1px solid #8886;
  border-radius: 16px;
  background: none;
  font: 24px PlusJakartaSans_700Bold;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, nothing shrinks unless its style says so. */
svg {
  flex-shrink: 0;
}

/* A browser scrolls a sheet's `overflow: hidden` container to reveal a control while the sheet is opening. */
[role='dialog'] > * {
  overflow: clip !important;
}
