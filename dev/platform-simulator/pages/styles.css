:root {
  color-scheme: light dark;
  --page: light-dark(#f5f1e9, #191714);
  --surface: light-dark(#ffffff, #25221c);
  --border: light-dark(#e6dfd2, #3a362e);
  --field-border: #8d877b;
  --text: light-dark(#26282a, #f5f1e9);
  --secondary-text: light-dark(#5a5852, #b5afa4);
  --primary: light-dark(#1b4f46, #66c2bb);
  --primary-tint: light-dark(#e2ede8, #1c3936);
  --on-primary: light-dark(#ffffff, #0d2522);
  --danger: light-dark(#a03636, #f2948a);
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    15px/1.4 system-ui,
    sans-serif;
}
h1,
h2 {
  font-family: Georgia, serif;
}
h1 {
  font-size: 24px;
}
h2 {
  font-size: 18px;
}
a {
  color: var(--primary);
  font-weight: 600;
}
.card {
  display: grid;
  gap: 12px;
  align-content: start;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.label {
  color: var(--secondary-text);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
button {
  min-height: 40px;
  padding: 0 14px;
  border: 0;
  border-radius: 12px;
  background: var(--primary-tint);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
.checkout {
  display: grid;
  min-height: 100dvh;
  padding: 20px;
  place-items: center;
}
.checkout main {
  width: min(100%, 400px);
}
.checkout form {
  display: grid;
  gap: 8px;
}
.checkout button {
  min-height: 52px;
  border-radius: 16px;
}
.amount {
  font-size: 34px;
  font-weight: 700;
}
