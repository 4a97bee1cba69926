/* Paper gets the words alone, in black, whatever the screen's scheme. */
@media print {
  @page {
    margin: 15mm;

    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      font: 8pt sans-serif;
    }
  }

  html {
    color-scheme: light;
    font-size: 9.5pt;
  }
  * {
    border-color: black !important;
    background: none !important;
    color: black !important;
  }

  .shell,
  .shell > main,
  .columns,
  .stack,
  .section {
    display: block;
    min-height: 0;
    padding: 0;
  }
  .shell > header {
    position: static;
  }
  .shell > nav,
  .shell.practice::after,
  .skip,
  .notice,
  .row > .buttons,
  .page-head > :is(button, .button, .buttons),
  .board {
    display: none;
  }

  .mode-band {
    margin-bottom: 1rem;
    padding: 0 0 0.25rem;
  }
  h2 {
    margin: 1rem 0 0.25rem;
    break-after: avoid;
  }
  .row,
  .lines > li,
  .names,
  .sign {
    break-inside: avoid;
  }
  .rows,
  .rows > * {
    border-color: #999 !important;
  }
  .row,
  .empty {
    padding: 0.3rem 0;
  }
  .lines > li {
    padding: 0;

    > a {
      padding: 0.15rem 0;
    }
  }
  .needs-sign {
    margin-top: 0.5rem;
  }
  .tag {
    box-shadow: none;
    border: 1px solid;
  }
  .names .button {
    min-height: 0;
    padding: 0.1rem 0.4rem;
  }
  .excerpt {
    display: block;
  }
  a {
    text-decoration: none;
  }
}
