/* A shared ride. The map repeats the paints of the app's plain one. */
body {
  padding-top: 1.25rem;
  word-break: auto-phrase;
}

p {
  margin: 0.25rem 0 0;
}

strong {
  font-weight: 500;
}

h2 {
  margin-top: 1.25rem;
  font-size: 0.75rem;
}

[data-part='chauffeur']:not(:empty) {
  padding-bottom: 1.25rem;
  border-bottom: 1px solid var(--line);
}

.muted {
  font-size: 0.9375rem;
}

.behind p {
  margin-top: 1rem;
  padding-left: 0.75rem;
  border-left: 2px solid var(--danger);
  color: var(--danger);
  font-size: 0.9375rem;
}

.headline,
.spread {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  gap: 0.75rem;
}

.headline {
  margin-top: 1.25rem;
}

h1,
.eta {
  margin: 0;
  font-size: 2rem;
  font-weight: 300;
  line-height: 1.15;
}

[data-part='eta'] {
  flex: none;
  text-align: right;
}

.eta {
  color: var(--accent);
  font-variant-numeric: tabular-nums;
}

.plate {
  flex: none;
  max-width: 60%;
  padding: 0.125rem 0.5rem;
  border-radius: 4px;
  background: var(--text);
  color: var(--ground);
  font-weight: 500;
}

figure {
  margin: 1rem 0 0;
}

svg {
  display: block;
  width: calc(100% + 2.5rem);
  margin: 0 -1.25rem 0.5rem;
  border-block: 1px solid var(--line);
}

.stale {
  display: block;
  color: var(--accent);
  font-size: 0.9375rem;
}

.minor {
  stroke: #161617;
}

.major {
  stroke: #242323;
}

.cross {
  stroke: #55555a;
}

.ring,
.way {
  stroke: var(--accent);
}

.way {
  stroke-width: 2.4;
  stroke-linecap: round;
  stroke-dasharray: 0 8;
}

.pickup {
  fill: var(--ground);
  stroke: var(--text);
  stroke-width: 2;
}

.dropoff {
  fill: var(--accent);
}

.bar {
  stroke: var(--muted);
}

text {
  fill: var(--muted);
  font-size: 12px;
}

.car circle {
  fill: var(--accent);
  opacity: 0.16;
}

.car .body {
  fill: var(--text);
  stroke: var(--ground);
  stroke-width: 0.8;
}

.car .glass {
  fill: var(--ground);
}

nav {
  font-size: 0.9375rem;
}

nav a {
  min-width: 2.75rem;
  padding: 0.75rem 0;
}
