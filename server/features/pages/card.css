/* What the card pages add to page.css: they fill a sheet of the app, and look like its forms. */
[hidden] {
  display: none !important;
}

::placeholder {
  color: var(--muted);
}

body {
  max-width: none;
  padding: 0;
  line-height: 1.35;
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
  margin: 0 0 8px;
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
  margin-top: auto;
  border: 0;
}

button:active {
  opacity: 0.8;
}

button:focus-visible {
  outline-color: var(--text);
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
