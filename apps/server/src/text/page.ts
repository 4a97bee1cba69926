import { Language } from '@storm/core/language';
import type { Mode } from '@storm/core/server-info';
import type { Reader } from '@storm/strings/format';
import { settingsStrings } from '@storm/strings/settings';
import { shellStrings } from '@storm/strings/shell';
import { textPageStrings } from '@storm/strings/text-page';
import { html, type Content } from './html.ts';
import { statusSections, type Detail, type PlaceStatus } from './sections.ts';

export const MOST_PAGE_BYTES = 9900;

/** Tried in turn until the page fits. */
const DETAILS: Detail[] = [
  { quoteCharacters: 420, mostAlerts: 12 },
  { quoteCharacters: 160, mostAlerts: 12 },
  { quoteCharacters: 0, mostAlerts: 12 },
  { quoteCharacters: 0, mostAlerts: 5 },
];

export interface Frame {
  mode: Mode;
  language: Language;
  title: string;
  /** The query that asked for this page, for the links to its other languages. */
  query: Record<string, string>;
}

export const linkTo = (query: Record<string, string>): string =>
  `/text?${new URLSearchParams(query).toString()}`;

export function page({ mode, language, title, query }: Frame, content: Content): string {
  const t = textPageStrings[language];
  const languages = Language.options
    .filter((other) => other !== language)
    .map(
      (lang) =>
        html`<a lang="${lang}" href="${linkTo({ ...query, lang })}">${settingsStrings[lang].ownName}</a> · `,
    );
  return html`<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width" />
      <meta name="color-scheme" content="light dark" />
      <link rel="icon" href="data:," />
      <title>${title}</title>
      <style>
        body {
          font: 1.1em/1.4 sans-serif;
          max-width: 40em;
          margin: auto;
          padding: 16px;
          overflow-wrap: anywhere;
          background: Canvas;
          color: CanvasText;
        }
        h1 {
          font-size: max(1em, min(1.4em, 10vw));
        }
        h2 {
          font-size: max(1em, min(1.3em, 9vw));
          border-bottom: 2px solid;
        }
        blockquote {
          margin: 0;
          padding-left: 0.7em;
          border-left: 3px solid;
        }
        input,
        button {
          font: inherit;
          padding: 0.5em;
          max-width: 90%;
        }
      </style>
      <main>
        ${mode !== 'live' && html`<p><mark>${shellStrings[language].modes[mode]}</mark></p>`}
        <h1>${title}</h1>
        ${content}
        <hr />
        <form action="/text">
          <input type="hidden" name="lang" value="${language}" />
          <label>${t.searchLabel}<br /><input name="q" maxlength="100" /></label>
          <button>${t.search}</button>
        </form>
        <p>${languages}<a href="/app/">${t.fullApp}</a></p>
      </main>
    </html>`.markup;
}

export function statusPage(frame: Frame, status: PlaceStatus, reader: Reader, footer: Content): string {
  let markup = '';
  for (const detail of DETAILS) {
    markup = page(frame, [statusSections(status, reader, detail), footer]);
    if (Buffer.byteLength(markup) <= MOST_PAGE_BYTES) break;
  }
  return markup;
}
