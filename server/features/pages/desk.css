/* What the desk adds to page.css: a wider page, denser controls, and lists of rides. */
body {
  max-width: 72rem;
  padding-top: 1rem;
  font-size: 1rem;
  font-variant-numeric: tabular-nums;
}

header,
footer,
footer form {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 1.75rem;
}

header {
  padding-bottom: 0.75rem;
  border-bottom: 1px solid var(--line);
  font-size: inherit;
  font-weight: inherit;
  letter-spacing: 0;
  text-transform: none;
}

.brand {
  padding: 0.75rem 0;
  font-size: 0.8125rem;
  font-weight: 500;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

header nav {
  margin: 0;
  column-gap: 1.125rem;
}

header nav a {
  text-decoration: none;
}

header nav [aria-current='true'] {
  box-shadow: inset 0 -1px var(--text);
}

footer {
  justify-content: space-between;
  margin-top: 3rem;
}

footer button {
  width: auto;
  margin: 0;
}

input,
select,
textarea,
button {
  min-height: 2.75rem;
  padding: 0.5rem 0.75rem;
}

::placeholder {
  color: var(--muted);
}

[aria-invalid='true'] {
  border-color: var(--danger);
}

button.quiet {
  border-color: var(--edge);
  background: none;
  color: var(--text);
}

button + button {
  margin-top: 0.75rem;
}

.search {
  display: flex;
  flex: 1 1 18rem;
  gap: 0.5rem;
  color: var(--text);
}

.search input {
  min-width: 0;
}

.search button,
.filters button {
  flex: none;
  width: auto;
  margin: 0;
  padding-inline: 1.25rem;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 0.75rem;
}

.filters label {
  margin-top: 0;
}

.narrow {
  max-width: 30rem;
}

.notice,
blockquote {
  margin: 1rem 0;
  padding: 0.75rem 1rem;
  border-left: 2px solid var(--accent);
  background: var(--surface);
}

.notice.problem {
  border-color: var(--danger);
}

.hint {
  margin: 0.375rem 0 0;
  font-size: 0.875rem;
}

.words {
  white-space: pre-line;
}

.acts {
  gap: 0.5rem;
  margin-top: 1rem;
}

.acts a {
  padding-inline: 1rem;
  border: 1px solid var(--edge);
  border-radius: 4px;
  color: var(--text);
  text-decoration: none;
}

.acts a:hover,
.rides li:hover {
  background: var(--surface);
}

.columns {
  display: grid;
  gap: 0 3rem;
}

dl {
  margin: 0;
}

dl div {
  display: flex;
  justify-content: space-between;
  gap: 1.5rem;
  padding: 0.5rem 0;
  border-bottom: 1px solid var(--line);
}

dt {
  flex: none;
  max-width: 60%;
  color: var(--muted);
}

dd {
  margin: 0;
  text-align: right;
}

.rides li {
  position: relative;
  grid-template-columns: 1fr auto;
  gap: 0.25rem 1.5rem;
}

/* The whole row opens the ride. */
.reference::after {
  position: absolute;
  content: '';
  inset: 0;
}

.reference {
  font-weight: 500;
  letter-spacing: 0.04em;
  text-decoration: none;
}

.who,
.stops,
.state {
  display: grid;
  align-content: start;
}

.state {
  grid-area: 1 / 2 / span 2;
  text-align: right;
}

.stops,
.note {
  grid-column: 1 / -1;
}

.stops > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media (min-width: 56rem) {
  .columns {
    grid-template-columns: 1fr 1fr;
  }

  .rides li {
    grid-template-columns: 7rem 1fr 1fr 7rem;
  }

  .stops,
  .state {
    grid-area: auto;
  }

  .note {
    grid-column: 2 / -1;
  }
}
