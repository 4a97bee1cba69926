.shell {
  display: grid;
  grid-template: auto 1fr / 14.5rem minmax(0, 1fr);
  min-height: 100dvh;

  > header {
    position: sticky;
    top: 0;
    z-index: 5;
    grid-column: 1 / -1;
  }
  > main {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: var(--xl);
    align-content: start;
    max-width: 90rem;
    padding: var(--xl) var(--xxl);
  }

  /* A frame around the whole window, so that no corner of a drill looks live. */
  &.practice::after {
    content: '';
    position: fixed;
    inset: 0;
    z-index: 6;
    border: 4px solid var(--work-face);
    pointer-events: none;
  }
}

/* Keeps a focused field clear of the band above and the buttons below. */
html {
  scroll-padding: 6rem 0;
}

.skip:not(:focus) {
  position: absolute;
  translate: 0 -100%;
}

.mode-band {
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--l);
  justify-content: space-between;
  align-items: center;
  padding: var(--s) var(--xl);

  .lucide {
    vertical-align: -0.2em;
  }
  strong {
    margin: 0 var(--s) 0 var(--xs);
    font-size: 1.25rem;
    font-weight: 800;
    letter-spacing: 0.08em;
  }
  .clock {
    font-weight: 700;
    font-variant-numeric: tabular-nums;
  }
  &.live {
    background: var(--service-face);
    color: var(--service-ink);
  }
  &.practice {
    border-bottom: 4px dashed var(--work-ink);
    background: var(--work-face);
    color: var(--work-ink);
  }
}

.shell > nav {
  display: flex;
  flex-direction: column;
  gap: 2px;
  padding: var(--l) var(--m);
  border-right: 1px solid var(--rule);
  background: var(--surface);

  .brand {
    padding: var(--m);
  }

  > :is(a, button) {
    display: flex;
    gap: var(--m);
    align-items: center;
    justify-content: start;
    min-height: 3rem;
    padding: 0 var(--m);
    border: 0;
    border-radius: var(--radius-control);
    color: var(--ink);
    font-weight: 700;
    text-decoration: none;

    &:hover {
      background: var(--pressed);
    }
    &[aria-current] {
      background: var(--ink);
      color: var(--surface);
    }
  }

  .tag {
    margin-left: auto;
  }
  > a:last-of-type {
    margin-top: var(--xl);
  }
}

.sign-in {
  max-width: 28rem;
  margin: 10vh auto;
  padding: var(--l);
}
.page-head {
  display: flex;
  flex-wrap: wrap;
  gap: var(--m);
  align-items: center;
  justify-content: space-between;
}

.stack,
.section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--l);
  align-content: start;
}
.tight,
.section {
  gap: var(--s);
}
.loose {
  gap: var(--xxl);
}
.narrow {
  max-width: 45rem;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(24rem, 100%), 1fr));
  gap: var(--xxl);
  align-items: start;
}
.pair {
  display: flex;
  flex-wrap: wrap;
  gap: var(--l);
  > * {
    flex: 1 1 auto;
  }
}

.form-foot {
  padding: var(--m) 0;
  border-top: 1px solid var(--rule);

  > .main {
    min-width: min(10rem, 100%);
  }
}

@media (width > 50rem) and (height > 40rem) {
  main > form > .form-foot {
    position: sticky;
    bottom: 0;
    z-index: 3;
    background: var(--ground);
  }
  .shell > nav {
    position: sticky;
    top: 3rem;
    height: calc(100dvh - 3rem);
    overflow-y: auto;
  }
  td time {
    white-space: nowrap;
  }
  .release {
    position: sticky;
    bottom: 0;
    z-index: 3;
  }
}

@media (width <= 50rem) {
  .shell {
    grid-template: auto auto 1fr / minmax(0, 1fr);

    > header {
      position: static;
    }
    > main {
      padding: var(--l);
    }

    > nav {
      flex-flow: row wrap;
      padding: var(--s);
      border-bottom: 1px solid var(--rule);

      .brand,
      .lucide {
        display: none;
      }
      > a:last-of-type {
        margin-top: 0;
      }
    }
  }
}
