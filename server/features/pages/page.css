/* These pages are served apart from the app, so they repeat the colours of src/shared/theme.js. */
:root {
  --ground: #0d0d0e;
  --surface: #171718;
  --raised: #232324;
  --line: #333231;
  --edge: #6b6761;
  --text: #f4efe6;
  --muted: #a8a298;
  --accent: #cdb07a;
  --danger: #f0978a;
}

@font-face {
  font-family: Jost;
  src: url('/pages/jost.woff2');
  font-weight: 100 900;
  font-display: swap;
}

* {
  box-sizing: border-box;
}

body {
  max-width: 30rem;
  margin: 0 auto;
  padding: 1.75rem 1.25rem 2.5rem;
  background: var(--ground);
  color: var(--text);
  font:
    1.0625rem/1.45 Jost,
    'Avenir Next',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header,
h2 {
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 500;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

h1 {
  margin: 1.75rem 0 0.75rem;
  font-size: 2rem;
  font-weight: 300;
  line-height: 1.15;
}

h2 {
  margin: 1.75rem 0 0;
  color: var(--muted);
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

label {
  display: block;
  margin: 1.25rem 0 0.375rem;
  color: var(--muted);
  font-size: 0.9375rem;
}

input,
select,
textarea,
button {
  width: 100%;
  min-height: 3.5rem;
  padding: 0.5rem 1rem;
  border: 1px solid var(--edge);
  border-radius: 4px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

button {
  margin-top: 1.25rem;
  border-color: var(--accent);
  background: var(--accent);
  color: var(--ground);
  font-weight: 500;
  cursor: pointer;
}

button.danger {
  border-color: var(--danger);
  background: none;
  color: var(--danger);
}

.muted {
  color: var(--muted);
}

.problem {
  color: var(--danger);
}

.rows {
  margin: 0;
  padding: 0;
  list-style: none;
}

.rows li {
  display: grid;
  padding: 0.75rem 0;
  border-bottom: 1px solid var(--line);
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1.25rem;
  margin-top: 2rem;
}

nav a,
.aside {
  display: inline-block;
  padding: 0.625rem 0;
}

[aria-current='true'] {
  color: var(--text);
  text-decoration: none;
}
