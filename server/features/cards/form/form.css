/* This page is served apart from the app, so it repeats the colours of src/shared/theme.js. */
:root {
  --ground: #0d0d0e;
  --surface: #171718;
  --raised: #232324;
  --edge: #6b6761;
  --text: #f4efe6;
  --muted: #a8a298;
  --accent: #cdb07a;
  --danger: #f0978a;
}

@font-face {
  font-family: Jost;
  src: url('/card-form/jost.woff2');
  font-weight: 100 900;
  font-display: swap;
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

::placeholder {
  color: var(--muted);
}

body {
  margin: 0;
  background: var(--ground);
  color: var(--text);
  font:
    1.0625rem/1.35 Jost,
    'Avenir Next',
    system-ui,
    sans-serif;
}

form {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  padding: 8px 20px 4px;
}

p {
  margin: 0 0 20px;
  color: var(--muted);
  font-size: 0.875rem;
}

#fields {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 0 12px;
}

.wide {
  grid-column: span 2;
}

label {
  display: block;
  margin-bottom: 8px;
  color: var(--muted);
  font-size: 0.75rem;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

.field {
  height: 52px;
  padding: 0 16px;
  border: 1px solid var(--edge);
  border-radius: 4px;
  background: var(--surface);
  /* Braintree's frames are light pages, which a browser makes opaque inside a dark one. */
  color-scheme: light;
}

.field.invalid {
  border-color: var(--danger);
}

.field.braintree-hosted-fields-focused {
  border-color: var(--accent);
}

.error {
  min-height: 1.35em;
  margin: 4px 0 10px;
  color: var(--danger);
}

button {
  position: sticky;
  bottom: 0;
  min-height: 56px;
  margin-top: auto;
  border: 0;
  border-radius: 4px;
  background: var(--accent);
  color: var(--ground);
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

button:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

button:disabled {
  background: var(--raised);
  color: var(--muted);
  cursor: default;
}

#checking {
  display: grid;
  place-items: center;
  min-height: 100vh;
  margin: 0;
  padding: 20px;
  font-size: inherit;
  text-align: center;
}

#challenge {
  position: relative;
  /* No bank's page is made for less, and most expect white behind them. */
  height: max(100vh, 400px);
  background: #fff;
  color-scheme: light;
}

/* Cardinal gives the bank's frame a size of its own, wider than a small phone. */
#challenge iframe {
  position: absolute;
  inset: 0;
  width: 100% !important;
  height: 100% !important;
  border: 0;
}
