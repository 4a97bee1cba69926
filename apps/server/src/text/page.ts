import { Language } from '@storm/core/language';
import { HomeKind } from '@storm/core/places/household';
import type { Mode } from '@storm/core/server-info';
import type { Reader } from '@storm/strings/format';
import { settingsStrings } from '@storm/strings/settings';
import { shellStrings } from '@storm/strings/shell';
import { textPageStrings } from '@storm/strings/text-page';
import { DETAILS, short } from './detail.ts';
import { html, type Content, type Html } from './html.ts';
import { statusSections } from './sections.ts';
import type { PlaceStatus } from './status.ts';
import type { Found, Where } from './where.ts';

const MOST_PAGE_BYTES = 9900;

/** What the reader has chosen, which every link on a page keeps. */
export interface Frame {
  mode: Mode;
  language: Language;
  home: HomeKind | undefined;
  /** Left in the form when it found no place. */
  typed?: string;
}

function link({ language, home }: Frame, where: Where | undefined, label: string): Html {
  const query = new URLSearchParams({ ...where?.query, ...(home && { home }), lang: language });
  return html`<a href="/text?${query.toString()}">${short(label)}</a>`;
}

const inARow = (items: Content[]): Content => items.map((item, index) => [index > 0 && ' · ', item]);

function page(frame: Frame, where: Where | undefined, content: Content): string {
  const { mode, language, home, typed = '' } = frame;
  const t = textPageStrings[language];
  const title = short(where?.title ?? 'Storm Radar Alert');
  const languages = Language.options
    .filter((other) => other !== language)
    .map(
      (other) =>
        html`<span lang="${other}"
          >${link({ ...frame, language: other }, where, settingsStrings[other].ownName)}</span
        >`,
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
        section {
          border: 4px solid;
          padding: 0 0.7em;
        }
        section h2 {
          border: 0;
          margin: 0.5em 0;
        }
        a {
          display: inline-block;
          padding: 0.55em 0;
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
          ${home && html`<input type="hidden" name="home" value="${home}" />`}
          <label>${t.searchLabel}<br /><input name="q" maxlength="100" value="${typed}" /></label>
          <button>${t.search}</button>
        </form>
        <p>${inARow([...languages, html`<a href="/app/">${t.fullApp}</a>`])}</p>
      </main>
    </html>`.markup;
}

const linksTo = (frame: Frame, places: Where[]): Content =>
  inARow(places.map((place) => link(frame, place, place.title)));

/** A page with no answer: only what went wrong, places to choose from, and the form. */
export function askingPage(frame: Frame, { notice, others }: Found): string {
  return page(
    frame,
    undefined,
    html`<p>${notice}</p>
      ${others.length > 0 && html`<p>${linksTo(frame, others)}</p>`}`,
  );
}

function homeChoices(frame: Frame, where: Where): Html {
  const t = textPageStrings[frame.language];
  const choices = HomeKind.options.map((home) =>
    home === frame.home ? html`<b>${t.homes[home]}</b>` : link({ ...frame, home }, where, t.homes[home]),
  );
  return html`<p>${frame.home ? t.yourHome : t.chooseHome}<br />${inARow(choices)}</p>`;
}

export function statusPage(
  frame: Frame,
  found: Found & { where: Where },
  status: PlaceStatus,
  reader: Reader,
): string {
  const { where, notice, others, isInDoubt } = found;
  const aside = [
    notice && html`<p><mark>${notice}</mark></p>`,
    others.length > 0 &&
      html`<p>${textPageStrings[frame.language].otherMatches} ${linksTo(frame, others)}</p>`,
  ];
  let markup = '';
  for (const detail of DETAILS) {
    const sections = statusSections(status, homeChoices(frame, where), reader, detail);
    markup = page(frame, where, isInDoubt ? [aside, sections] : [sections, aside]);
    if (Buffer.byteLength(markup) <= MOST_PAGE_BYTES) break;
  }
  return markup;
}
