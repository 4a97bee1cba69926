/* The variables come from the design tokens, through theme.ts. */

@font-face {
  /* The name that the map's style asks for. */
  font-family: Overpass700;
  font-weight: 700;
  src: url('@fontsource-variable/overpass/files/overpass-latin-wght-normal.woff2');
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--ground);
  color: var(--ink);
  font:
    1rem/1.4 'Overpass Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.875rem;
  font-weight: 800;
  line-height: 1.15;
}
h1:focus {
  outline: none;
}
h2 {
  font-size: 1.375rem;
  font-weight: 800;
}
h3 {
  font-size: 1rem;
}

.section > h2,
thead th,
.brand {
  color: var(--quietInk);
  font-size: 0.8125rem;
  font-weight: 800;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

a {
  color: var(--link);
}
:focus-visible {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}
.lucide {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  stroke-width: 2.25;
}
.quiet {
  color: var(--quietInk);
  font-size: 0.875rem;
  font-weight: 400;
}
.danger {
  color: var(--danger);
}
.good {
  color: var(--good);
  font-weight: 700;
}
.nowrap {
  white-space: nowrap;
}

/* What an author typed, with its line breaks. */
.written {
  white-space: pre-wrap;
}
.excerpt {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

/* For screen readers alone. */
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
