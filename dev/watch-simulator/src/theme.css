@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 500;
  src: url('@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  src: url('@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf');
}

/* The app's colors. The watch's display sets `color-scheme: dark`, and so always gets the second value. */
:root {
  --background: light-dark(#f4f5f9, #0d101b);
  --surface: light-dark(#ffffff, #191d2d);
  --surface-muted: light-dark(#eceef5, #2c3249);
  --text: light-dark(#151a2d, #f2f4fb);
  --text-muted: light-dark(#5b6279, #a0a7bf);
  --primary: light-dark(#3450dc, #93a6ff);
  --on-primary: light-dark(#ffffff, #0d1340);
  --warning: light-dark(#8f5200, #ffc25e);

  color-scheme: light dark;
  word-spacing: 1px;
  background: var(--background);
  color: var(--text);
  font:
    500 14px/1.4 'Plus Jakarta Sans',
    sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  padding: 20px;
}

h1 {
  font-size: 26px;
  letter-spacing: -0.5px;
}

h2 {
  font-size: 16px;
}

button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 14px;
  border: 0;
  border-radius: 14px;
  background: var(--surface-muted);
  color: inherit;
  font: inherit;
  font-weight: 700;
  cursor: pointer;

  &:active,
  &:disabled {
    opacity: 0.6;
  }

  &[aria-pressed='true'] {
    background: var(--primary);
    color: var(--on-primary);
  }
}

.card {
  display: grid;
  gap: 10px;
  padding: 18px;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 2px 12px #0d101b0d;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.button-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;

  > button {
    padding-inline: 4px;
  }

  > :only-child {
    grid-column: span 2;
  }
}

.muted {
  color: var(--text-muted);
}

.warning {
  color: var(--warning);
}
