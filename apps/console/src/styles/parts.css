.sign {
  display: flex;
  gap: var(--l);
  align-items: center;
  padding: var(--l) var(--xl);
  border-radius: var(--radius-sign);
  outline: 2px solid;
  outline-offset: -7px;

  > .lucide {
    font-size: 1.75rem;
  }
  .sign-title {
    font-size: 1.625rem;
    font-weight: 800;
    line-height: 1.2;
  }
}

.tag {
  display: inline-block;
  padding: 3px 6px 1px;
  border-radius: var(--radius-tag);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.05em;
  text-transform: uppercase;
  white-space: nowrap;

  & + .tag {
    margin-left: var(--xs);
  }
}

.tag-plain {
  box-shadow: inset 0 0 0 1px var(--outline);
}

.problem {
  display: flex;
  flex-wrap: wrap;
  gap: var(--s);
  align-items: center;
  padding: var(--m);
  border: 2px solid var(--danger);
  border-radius: var(--radius-control);
  background: var(--surface);
  color: var(--danger);
  font-weight: 700;

  p {
    flex: 1 1 12rem;
  }
}

.notice {
  position: fixed;
  right: var(--xl);
  bottom: var(--xl);
  z-index: 7;
  display: flex;
  gap: var(--s);
  max-width: min(36rem, 85vw);
  border-radius: var(--radius-control);
  background: var(--ink);
  color: var(--surface);
  font-weight: 700;
  pointer-events: none;

  &:not(:empty) {
    padding: var(--m) var(--l);
  }
}

.rows,
table {
  border-block: 1px solid var(--rule);
  background: var(--surface);
}
ul.rows {
  padding: 0;
  list-style: none;
}
:is(ul, div).rows > * + *,
tbody tr {
  border-top: 1px solid var(--rule);
}
.empty {
  padding: var(--l);
  color: var(--quietInk);
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: var(--s) var(--l);
  align-items: center;
  padding: var(--m) var(--l);
}
.row-text {
  display: grid;
  flex: 1 1 19rem;
  gap: 2px;
}
.row-title h3 {
  display: inline;
}
.row-title .tag:last-of-type {
  margin-right: var(--xs);
}

table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: var(--s) var(--m);
  text-align: left;
  vertical-align: baseline;
}
thead th,
td time {
  overflow-wrap: normal;
}

dialog {
  width: 34rem;
  max-width: calc(100vw - var(--l));
  max-height: calc(100dvh - var(--l));
  margin: auto;
  padding: 0;
  border: 1px solid var(--outline);
  border-radius: var(--radius-sign);
  background: var(--ground);
  color: var(--ink);
  scroll-padding-bottom: 8rem;

  &.wide {
    width: 64rem;
  }
  &::backdrop {
    background: rgb(0 0 0 / 65%);
  }
  .dialog-body {
    padding: var(--l) var(--xl);
  }
  .map-frame {
    height: 15rem;
  }
}

.release {
  margin: 0 calc(-1 * var(--xl)) calc(-1 * var(--l));
  padding: var(--m) var(--xl) var(--l);
  border-top: 1px solid var(--rule);
  background: var(--surface);

  .field-and-button {
    justify-content: end;
  }
}

/* A phone's notification, not one of our signs, hence the softer corners. */
.notification {
  display: flex;
  gap: var(--m);
  padding: var(--m) var(--l);
  border: 1px solid var(--rule);
  border-radius: 1.125rem;
  background: var(--surface);

  > .lucide {
    width: 2.25rem;
    height: 2.25rem;
    padding: 6px;
    border-radius: var(--radius-control);
    background: var(--service-face);
    color: var(--service-ink);
  }
}

.preview {
  h2 {
    color: var(--quietInk);
    font-size: 0.8125rem;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
  .phones {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(13rem, 100%), 1fr));
    gap: var(--s);
    font-size: 0.8125rem;
    line-height: 1.3;
  }
  figure {
    min-height: 9rem;
    overflow: hidden;
    border: 1px solid var(--rule);
    border-radius: var(--radius-sign);
    background: var(--surface);
  }
  .buttons:empty {
    display: none;
  }
  figcaption {
    padding: var(--s) var(--m) var(--xs);
    font-size: 0.75rem;
    font-weight: 700;
  }

  /* A phone's wallpaper is the same by day and night. */
  .lock-screen {
    background: #22303c;
    color: #f3f5f7;

    > p {
      padding: var(--s) var(--m);
    }
  }
  .notification {
    gap: var(--s);
    margin: 0 var(--s) var(--s);
    padding: var(--s);
    color: var(--ink);

    .written {
      display: -webkit-box;
      overflow: hidden;
      -webkit-box-orient: vertical;
      -webkit-line-clamp: 4;
    }
  }
  :is(.notification, .app-row) > .lucide {
    width: 1.75rem;
    height: 1.75rem;
    padding: var(--xs);
  }
}

.app-row {
  display: flex;
  gap: var(--s);
  padding: var(--s) var(--m);
  border-top: 1px solid var(--rule);

  > .lucide {
    border: 1px solid var(--outline);
    border-radius: var(--radius-control);
  }
  .legend {
    color: var(--quietInk);
    font-size: 0.6875rem;
    font-weight: 800;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
}

.switch {
  display: flex;
  flex-wrap: wrap;
  gap: var(--xs);
  padding: 0;
  border: 0;

  button {
    min-height: 2rem;
    padding: 2px var(--s) 0;
    font-size: 0.875rem;
  }
  [aria-pressed='true'],
  [aria-pressed='true']:hover {
    background: var(--ink);
    color: var(--surface);
  }
}

/* Beside a translation that the English has left behind. */
.behind {
  padding-left: var(--m);
  box-shadow: inset 4px 0 var(--watch-face);
}

.tally {
  display: grid;
  gap: var(--xs);

  .reached {
    background: var(--good);
  }
  .held {
    background: var(--watch-face);
  }
  .failed {
    background: var(--danger);
  }
  .waiting {
    background: var(--outline);
  }
}
.tally-bar {
  display: flex;
  gap: 2px;
  height: 0.5rem;

  /* One failure in a million still shows. */
  > i {
    min-width: 3px;
  }
}
.tally-key {
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--m);
  font-size: 0.875rem;

  i {
    display: inline-block;
    width: 0.6em;
    height: 0.6em;
  }
}

div.feed-preview > *,
p.feed-preview {
  padding: var(--m) var(--l);
}

.map {
  display: grid;
  gap: var(--xs);
}
.map-frame {
  height: clamp(18rem, 100dvh - 27rem, 40rem);
  overflow: hidden;
  border: 1px solid var(--outline);
  border-radius: var(--radius-control);
  background: var(--surface);
  isolation: isolate;
}
.map-canvas {
  height: 100%;
}
.map-canvas canvas:focus-visible {
  outline-offset: -3px;
}
.map-canvas[data-picking='true'] canvas {
  cursor: crosshair;
}

/* Marks the spot that Enter picks. */
.map-canvas[data-picking='true']:has(canvas:focus-visible)::after {
  content: '';
  position: absolute;
  inset: calc(50% - 8px);
  border: 2px solid var(--ink);
  border-radius: 50%;
  pointer-events: none;
}

.map-handle {
  width: 1rem;
  height: 1rem;
  border: 3px solid var(--link);
  background: var(--surface);
  cursor: move;
}

/* Black on white in both schemes: not every scanner reads an inverted code. */
.qr-code {
  width: 13rem;
  background: white;
  fill: black;
  shape-rendering: crispEdges;
}

/* Large text on a narrow screen: words get the whole width, and a table's cells stack. */
@media (width < 18rem) {
  h1 {
    font-size: 1.375rem;
  }
  .sign .sign-title {
    font-size: 1.125rem;
  }
  :is(.sign, .notification, .notice) > .lucide {
    display: none;
  }
  .shell > nav > :is(a, button) {
    min-height: 48px;
  }
  tr {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
  }
}

.pipeline-trouble {
  margin-bottom: 1rem;
}

.reading-table {
  container-type: inline-size;
  border: 1px solid var(--rule);
  border-radius: var(--radius-control);
  background: var(--surface);
  font-size: 0.875rem;

  > * {
    display: flex;
    flex-wrap: wrap;
    gap: 0 var(--m);
    align-items: center;
    padding: var(--xs) var(--m);
  }
  > p {
    display: none;
  }
  > div + div {
    border-top: 1px solid var(--rule);
  }
  b {
    flex-basis: 100%;

    &::first-letter {
      text-transform: uppercase;
    }
  }
  label {
    display: flex;
    gap: var(--xs);
    align-items: center;
    min-height: 2rem;
    cursor: pointer;
  }
}

/* With room for columns, their heads stand in for the labels. */
@container (width > 26rem) {
  .reading-table {
    > :is(p, div) {
      display: grid;
      grid-template-columns: minmax(0, 1fr) repeat(5, 4.1rem);
      gap: 0;
    }
    > p {
      border-bottom: 1px solid var(--rule);
      font-size: 0.75rem;
      font-weight: 700;
      text-align: center;
    }
    label {
      justify-content: center;
    }
    label > span {
      position: absolute;
      clip-path: inset(50%);
    }
  }
}
