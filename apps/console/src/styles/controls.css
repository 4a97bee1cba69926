button,
input,
select,
textarea,
::file-selector-button {
  color: inherit;
  font: inherit;
}

button:where(:not(.maplibregl-ctrl *)),
.button,
::file-selector-button {
  display: inline-flex;
  gap: var(--s);
  align-items: center;
  justify-content: center;
  min-height: 3rem;
  padding: 0 var(--l);
  border: 1.5px solid var(--outline);
  border-radius: var(--radius-control);
  background: var(--surface);
  color: var(--ink);
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;

  &:hover {
    background: var(--pressed);
  }
  &:active {
    filter: brightness(0.85);
  }
  &.main {
    border-color: transparent;
    background: var(--service-face);
    color: var(--service-ink);
  }
  &.grave {
    border-color: transparent;
    background: var(--warning-face);
    color: var(--warning-ink);
  }
  &.chip {
    min-height: 2.25rem;
    padding: 0 var(--s) 0 var(--m);
    border-color: var(--link);
    color: var(--link);
  }
  &:disabled {
    border-color: var(--rule);
    background: var(--pressed);
    color: var(--quietInk);
    cursor: not-allowed;
  }
}

::file-selector-button {
  margin-right: var(--m);
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: var(--s);
  align-items: center;
}
.buttons:empty,
.field-notes:empty {
  display: none;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: var(--xs);
  padding: 0;
}
.field {
  display: grid;
  gap: var(--xs);
  align-content: start;
  min-width: 0;
}
.field > label,
.field-head > label,
legend {
  font-weight: 700;
}
.field-head {
  display: flex;
  justify-content: space-between;
}
.field-error {
  display: flex;
  gap: var(--xs);
  color: var(--danger);
  font-weight: 700;
}

.field > :is(input:not([type='file']), select, textarea) {
  width: 100%;
  min-height: 3rem;
  padding: var(--s) var(--m);
  border: 1.5px solid var(--outline);
  border-radius: var(--radius-control);
  background: var(--surface);
  resize: vertical;

  &[aria-invalid='true'] {
    border-color: var(--danger);
  }
}

input[type='file'],
audio {
  min-width: 0;
  max-width: 100%;
}
input:is([type='radio'], [type='checkbox']) {
  flex: none;
  width: 1.125rem;
  height: 1.125rem;
  accent-color: var(--link);
}

.field-and-button {
  display: flex;
  flex-wrap: wrap;
  gap: var(--s);
  align-items: start;

  .field {
    flex: 1 1 12rem;
  }
  /* Level with the input, below its label. */
  .field + button {
    margin-top: calc(1.4rem + var(--xs));
  }
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: var(--s);
}

.choice {
  display: flex;
  flex: 1 1 auto;
  gap: var(--s);
  align-items: center;
  min-height: 3rem;
  padding: var(--s) var(--m);
  border: 1.5px solid var(--outline);
  border-radius: var(--radius-control);
  background: var(--surface);
  cursor: pointer;

  &:has(small) {
    flex-basis: max(40%, 11rem);
  }
  &:hover {
    background: var(--pressed);
  }
  &:has(:checked) {
    border-color: var(--link);
    outline: 1.5px solid var(--link);
  }
  small {
    display: block;
    color: var(--quietInk);
    font-size: 0.875rem;
  }
}

summary {
  padding: var(--m) var(--l);
  font-weight: 700;
  cursor: pointer;
}
details > :not(summary) {
  padding: 0 var(--l) var(--l);
}

.county-list {
  columns: 8.5rem;

  label {
    display: flex;
    gap: var(--s);
    align-items: center;
    min-height: 2rem;
    cursor: pointer;
  }
}

progress {
  width: 100%;
  accent-color: var(--link);
}

/* Zones keep their places whether or not an order stands in them. */
.groups .choice {
  flex: 1 1 9.25rem;
}

.choice.toned {
  border-left-width: 0.5rem;

  &:has(:checked) {
    border-color: transparent;
    outline: 2px solid;
    outline-offset: -6px;

    small {
      color: inherit;
    }
    input {
      accent-color: currentcolor;
    }
  }
}

/* The words of an order that come translated. */
.fixed-part {
  padding: var(--s) var(--m);
  border-radius: var(--radius-tag);
  font-weight: 700;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: var(--s);

  > .button {
    flex: 1 1 10rem;
  }
  > .button[aria-current='true'] {
    border-color: transparent;
    background: var(--ink);
    color: var(--surface);
  }
}

.notice:has(button) {
  flex-wrap: wrap;
  align-items: center;

  button {
    min-height: 2.75rem;
    pointer-events: auto;
  }
}

/* A refused change, beside what has changed since it was begun. */
.outdated {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  overflow: hidden;
  border: 2px solid var(--watch-face);
  border-radius: var(--radius-control);
  background: var(--surface);

  > p {
    display: flex;
    gap: var(--s);
    padding: var(--m);
    background: var(--watch-face);
    color: var(--watch-ink);
    font-weight: 700;
  }
  table {
    table-layout: fixed;
  }
  thead th:first-child {
    width: 22%;
  }
  tbody th::first-letter {
    text-transform: uppercase;
  }
  small {
    display: block;
    color: var(--quietInk);
  }
  ins {
    background: var(--watch-face);
    color: var(--watch-ink);
    text-decoration: none;
  }
  del {
    color: var(--quietInk);
  }
  > .buttons {
    padding: var(--m);

    > p {
      flex: 1 1 12rem;
    }
  }
}
/* A long difference has to scroll with the dialog. */
.release:has(.outdated) {
  position: static;
}
