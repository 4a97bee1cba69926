/* The board fills the window, so the desk's page has narrow margins and small controls. */
.shell > main:has(.board) {
  --control-height: 2.25rem;

  gap: var(--m);
  max-width: none;
  padding: var(--m) var(--l) var(--xl);

  :is(.page-head, .board) :is(button, .button):not(.maplibregl-ctrl *, dialog *) {
    min-height: var(--control-height);
    padding-inline: var(--m);
  }
  > .columns {
    margin-top: var(--xl);
  }
}

/* Its panels reach the window's foot, and showing a row of theirs must not scroll the page. */
html:has(.board) {
  scroll-padding-bottom: 0;
}

.board {
  display: grid;
  grid-template: 'map side' minmax(0, 1fr) / minmax(0, 1fr) 23rem;
  gap: var(--l);
  height: max(30rem, 100dvh - 8.25rem);

  &.roomy {
    grid-template: 'list map side' minmax(0, 1fr) / 21rem minmax(0, 1fr) 24rem;
  }
}

.board-side {
  display: grid;
  grid-area: side;
  grid-template: auto auto minmax(0, 1fr) / minmax(0, 1fr);
  gap: var(--s);
}
.board-list {
  grid-area: list;
}
.panel {
  position: relative;
  overflow-y: auto;
  scrollbar-width: thin;

  &:focus-visible,
  :focus-visible {
    outline-offset: -3px;
  }
}

.needs-sign .sign {
  gap: var(--m);
  padding: var(--m) 1.25rem;

  font-size: 0.875rem;

  .sign-title {
    font-size: 1.5rem;
  }
}

.panel-switch {
  display: flex;
  border-bottom: 1px solid var(--outline);

  > button {
    flex: 1;
    border: 0;
    border-bottom: 4px solid transparent;
    border-radius: 0;
    background: none;
    color: var(--quietInk);
    font-size: 0.9375rem;
    white-space: nowrap;

    &[aria-pressed='true'] {
      border-color: var(--ink);
      color: var(--ink);
    }
  }
}

.board .needs {
  padding-top: var(--xs);

  .row {
    flex-wrap: nowrap;
    padding: var(--s) var(--m);
  }
  .row-text {
    flex-basis: 0;
  }
  .row .buttons {
    flex: none;
    flex-direction: column;
    align-items: stretch;
  }
}
.names {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 0;
  font-size: 0.875rem;
  list-style: none;
}
.lines > li {
  display: flex;
  gap: var(--s);
  align-items: center;
  padding: 0 var(--m);

  > a {
    flex: 1;
    padding: 6px 0;
  }
}

.situation-map {
  display: grid;
  grid-area: map;
  grid-template: minmax(0, 1fr) auto / minmax(0, 1fr);
  gap: var(--s);

  .map-frame {
    position: relative;
    height: auto;
  }
}
@media (prefers-color-scheme: dark) {
  .maplibregl-ctrl-group {
    filter: invert(0.88);
  }
}
.view-all {
  position: absolute;
  top: 10px;
  left: 10px;
}
.map-troubles {
  position: absolute;
  bottom: 10px;
  left: 10px;
  padding: 0;
  list-style: none;
  pointer-events: none;

  .tag {
    white-space: normal;
  }
}

.loop-bar,
.ticks {
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--m);
  align-items: center;
}
:is(.loop-bar, .ticks) > label,
.layer-list label {
  display: flex;
  gap: 6px;
  align-items: center;
  min-height: 2rem;
  cursor: pointer;
}
.loop-time {
  display: grid;
  min-width: 5rem;
  font-variant-numeric: tabular-nums;
  line-height: 1.2;
}
.loop-track {
  display: grid;
  flex: 1 1 9rem;

  input {
    width: 100%;
    height: 1.5rem;
    accent-color: var(--link);
  }
}
.loop-key {
  display: flex;
  gap: 6px;
  align-items: center;
  font-size: 0.75rem;
  line-height: 1;
  white-space: nowrap;

  > span {
    flex: 1;
    height: 6px;
  }
}

.layer-list {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 2px;

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    color: var(--quietInk);
    font-size: 0.8125rem;
    font-weight: 800;
    letter-spacing: 0.08em;
    text-transform: uppercase;

    label {
      min-height: 1.75rem;
    }
  }
  ul {
    padding: 0;
    background: var(--surface);
    list-style: none;
  }
  li {
    border-top: 1px solid var(--rule);
  }
  li > button {
    --control-height: 1.875rem;

    justify-content: start;
    width: 100%;
    padding-block: 3px 2px;
    border: 0;
    border-radius: 0;
    font-size: 0.9375rem;
    font-weight: 400;
    line-height: 1.25;
    text-align: left;

    .lucide {
      vertical-align: -0.3em;
    }
  }
  li li > button > :first-child {
    margin-left: calc(1rem + var(--s));
  }
  li:has(> .thing) {
    border-left: 4px solid var(--ink);
  }
  .thing {
    padding: 0 var(--m) var(--m);
    font-size: 0.875rem;
  }
  .swatch {
    flex: none;
    width: 1rem;
    height: 1rem;
    background: currentColor;
  }
  [data-mark='area'] .swatch {
    border: 1px solid var(--outline);
    border-radius: 2px;
  }
  [data-mark='cone'] .swatch {
    background: var(--quietInk);
    clip-path: polygon(0 100%, 45% 0, 100% 0, 100% 55%);
  }
  [data-mark='dashes'] .swatch {
    height: 0;
    border-top: 2px dashed var(--ink);
    background: none;
  }
  [data-mark='house'] .swatch {
    clip-path: polygon(50% 0, 100% 50%, 85% 50%, 85% 100%, 15% 100%, 15% 50%, 0 50%);
  }
  [data-mark='cross'] .swatch {
    clip-path: polygon(
      20% 0,
      50% 30%,
      80% 0,
      100% 20%,
      70% 50%,
      100% 80%,
      80% 100%,
      50% 70%,
      20% 100%,
      0 80%,
      30% 50%,
      0 20%
    );
  }
  [data-mark='triangle'] .swatch {
    clip-path: polygon(50% 0, 100% 100%, 0 100%);
  }
  .figure {
    flex: none;
    margin-left: auto;
    font-weight: 800;
    font-variant-numeric: tabular-nums;
  }
}

.see {
  font-size: 0.9375rem;

  .field > :is(input, select):not([type='file']) {
    min-height: 2.25rem;
    padding-block: var(--xs);
  }
  .field-and-button .field + button {
    align-self: end;
    margin-top: 0;
  }
}
.household {
  display: grid;
  grid-template-columns: 3fr 2fr;
  gap: var(--xs) var(--s);

  .ticks {
    grid-column: 1 / -1;
  }
}
.their-sign {
  display: grid;
  gap: 6px;
  padding: var(--l) 1.25rem;
  border-radius: var(--radius-sign);
  outline: 2px solid;
  outline-offset: -7px;

  h2 {
    font-size: 1.625rem;
    line-height: 1.15;
  }
  .lucide {
    vertical-align: -0.25em;
  }
  .fact {
    display: flex;
    gap: var(--m);
    justify-content: space-between;
    padding-top: 6px;
    border-top: 1px solid;

    b {
      text-align: right;
    }
  }
}
.their-rows > li {
  padding: var(--s) var(--m);

  .tag {
    white-space: normal;
  }
}

/* The longest part stands beside the other two, until all three fit side by side. */
.handover {
  grid-template-rows: auto 1fr;

  > :nth-child(2) {
    grid-row: span 2;
  }
}
.handover-part > h2 {
  border-bottom: 3px solid var(--ink);
}

/* Read from across a room: the type grows with the screen, and the board has all of it. */
html:has(.wall) {
  font-size: max(100%, 0.95vw);
}
.shell:has(.wall) {
  grid-template-columns: minmax(0, 1fr);

  > nav {
    display: none;
  }
  > main:has(.board) {
    padding-bottom: var(--m);
  }
}
.wall {
  position: relative;

  h1 {
    position: absolute;
    clip-path: inset(50%);
  }
  .page-head > .button {
    position: absolute;
    right: 0;
    bottom: 0;
    z-index: 2;
  }
  .board {
    height: max(30rem, 100dvh - 5rem);
  }
  .board-side {
    padding-bottom: 2.75rem;
  }
}

@media (width <= 62rem) {
  .board,
  .wall .board {
    grid-template: 'side' auto 'map' 80dvh / minmax(0, 1fr);
    height: auto;
  }
  .board .needs .row,
  .panel-switch {
    flex-wrap: wrap;
  }
}
