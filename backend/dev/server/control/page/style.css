:root {
  color-scheme: light dark;
  --background: light-dark(#f4f6fa, #121418);
  --card: light-dark(#fff, #1e2127);
  --raised: light-dark(#e9eef6, #2a2e36);
  --text: light-dark(#101828, #f2f4f8);
  --muted: light-dark(#566173, #a3acba);
  --outline: light-dark(#dfe4ec, #31363f);
  --primary: light-dark(#1d63dc, #7aaeff);
  --success: light-dark(#137547, #62d39a);
  --warning: light-dark(#92550a, #f5bc5c);
  --error: light-dark(#c4281c, #ff8f85);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    14px/1.45 Inter,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
header,
.heading,
.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
header {
  position: sticky;
  top: 0;
  justify-content: space-between;
  padding: 12px 24px;
  background: var(--card);
  border-bottom: 1px solid var(--outline);
}
h1,
h2 {
  font-size: 18px;
}
main {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 340px;
  gap: 16px;
  align-items: start;
  max-width: 1440px;
  margin: auto;
  padding: 24px;
}
.column,
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.card {
  padding: 20px;
  border-radius: 16px;
  background: var(--card);
}
.muted {
  color: var(--muted);
  font-weight: 400;
}
.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  gap: 8px;
}
.figures div {
  display: grid;
  padding: 12px;
  border-radius: 12px;
  background: var(--background);
}
.figures strong {
  font-size: 18px;
}
.row {
  display: grid;
  grid-template-columns: 200px minmax(0, 1fr);
  gap: 8px;
  align-items: center;
}
.row,
.message {
  padding-top: 12px;
  border-top: 1px solid var(--outline);
  overflow-wrap: anywhere;
}
.badge {
  padding: 2px 10px;
  border-radius: 12px;
  background: color-mix(in srgb, currentcolor 10%, transparent);
  font-size: 12px;
  font-weight: 600;
}
.ok,
.open {
  color: var(--success);
}
.offline,
.moving {
  color: var(--warning);
}
.alarm,
.fault,
.closed {
  color: var(--error);
}
button,
input,
select {
  height: 32px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
button {
  border-color: transparent;
  background: var(--raised);
  font-weight: 500;
  cursor: pointer;
}
button:hover {
  border-color: var(--primary);
}
button[aria-pressed='true'] {
  background: var(--primary);
  color: var(--card);
}
input[type='number'] {
  width: 72px;
  padding-right: 4px;
}
label {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--muted);
}
label input {
  color: var(--text);
}
pre {
  margin-top: 8px;
  font: inherit;
  white-space: pre-wrap;
}
[aria-busy='true'] main {
  opacity: 0.6;
  cursor: progress;
}
#error {
  position: fixed;
  inset: auto 24px 24px;
  z-index: 1;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--error);
  color: var(--card);
}
@media (width < 900px) {
  main,
  .row {
    grid-template-columns: minmax(0, 1fr);
  }
}
