export const STYLESHEET_PATH = '/pages.css';

/** The colors and radii are those of the app's design tokens. */
export const STYLESHEET = `
:root {
  color-scheme: light dark;
  --background: #f4f5f9; --surface: #fff; --border: #e1e4ee; --text: #151a2d; --text-muted: #5b6279;
  --primary: #3450dc; --on-primary: #fff; --primary-muted: #e8ecff;
  --danger: #c4241b; --danger-muted: #ffe7e4; --success: #0b7350; --success-muted: #ddf5e9;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d101b; --surface: #191d2d; --border: #2c3249; --text: #f2f4fb; --text-muted: #a0a7bf;
    --primary: #93a6ff; --on-primary: #0d1340; --primary-muted: #232b55;
    --danger: #ff8f85; --danger-muted: #431b1b; --success: #5fd6a4; --success-muted: #12352b;
  }
}

* { box-sizing: border-box; margin: 0; }
body {
  max-width: 42rem; margin: 0 auto; padding: 20px 16px 40px;
  background: var(--background); color: var(--text);
  font: 1rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere;
}
header { display: flex; align-items: center; gap: 12px; margin-bottom: 32px; font-size: min(1rem, 6vw); font-weight: 700; }
header svg { flex: none; width: 40px; height: 40px; padding: 3px; border-radius: 12px; background: #3450dc; }
main, .card, fieldset { display: grid; gap: 12px; }
footer { display: grid; gap: 4px; margin-top: 28px; color: var(--text-muted); font-size: 0.875rem; }
nav { display: flex; flex-wrap: wrap; column-gap: 24px; }
nav a { padding: 14px 0; }

h1 { font-size: min(1.875rem, 12vw); line-height: 1.2; letter-spacing: -0.02em; }
h2 { font-size: min(1.375rem, 10.5vw); line-height: 1.3; letter-spacing: -0.01em; }
a { color: var(--primary); font-weight: 600; text-underline-offset: 3px; }
ul, ol { display: grid; gap: 8px; padding-left: 1.4em; }
li::marker { color: var(--primary); font-weight: 700; }
dt { font-weight: 600; }
dd + dt { margin-top: 12px; padding-top: 12px; border-top: 1px solid var(--border); }
dd, small, .introduction { color: var(--text-muted); }
small { display: block; font-size: 0.875rem; font-weight: 400; }
.introduction { margin-bottom: 8px; }
.introduction strong { color: var(--text); }
.card { padding: 20px; border-radius: 24px; background: var(--surface); box-shadow: 0 2px 12px rgb(13 16 27 / 5%); }
.value { color: var(--text); font-size: 1.25rem; font-weight: 700; user-select: all; }
.summary { background: var(--primary-muted); box-shadow: none; }
.success-icon { width: 72px; padding: 18px; border-radius: 50%; background: var(--success-muted); color: var(--success); }
.error { padding: 12px 16px; border-radius: 16px; background: var(--danger-muted); color: var(--danger); font-weight: 600; }

label, legend { font-weight: 600; }
legend { padding: 0 0 12px; }
fieldset { min-width: 0; padding: 0; border: 0; }
input[type='text'], button, .button { width: 100%; min-height: 52px; padding: 12px 16px; border-radius: 16px; font: inherit; }
input[type='text'] { border: 1px solid var(--text-muted); background: var(--background); color: inherit; }
#code { font-size: 1.5rem; font-weight: 700; letter-spacing: 0.25em; text-align: center; }
button, .button { border: 0; background: var(--primary); color: var(--on-primary); font-weight: 700; cursor: pointer; }
.button { align-content: center; text-align: center; text-decoration: none; }
:is(button, .button):is(:hover, :active) { opacity: 0.88; }
button.danger { background: var(--danger); color: var(--surface); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
input[type='text']:focus-visible { outline-offset: -1px; }
.choice { display: flex; align-items: center; gap: 12px; padding: 12px 16px; border: 2px solid var(--border); border-radius: 16px; cursor: pointer; }
.choice:has(:checked) { border-color: var(--primary); background: var(--primary-muted); }
.choice input { flex: none; width: 20px; height: 20px; accent-color: var(--primary); }
`;
