import { Language } from '@storm/core/language';
import { HomeKind } from '@storm/core/places/household';
import type { Mode } from '@storm/core/server-info';
import type { Reader } from '@storm/strings/format';
import { settingsStrings } from '@storm/strings/settings';
import { shellStrings } from '@storm/strings/shell';
import { textPageStrings } from '@storm/strings/text-page';
import { DETAILS, short } from './detail.ts';
import { documentOf, inARow } from './document.ts';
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
  const main = html`${mode !== 'live' && html`<p><mark>${shellStrings[language].modes[mode]}</mark></p>`}
    <h1>${title}</h1>
    ${content}
    <hr />
    <form action="/text">
      <input type="hidden" name="lang" value="${language}" />
      ${home && html`<input type="hidden" name="home" value="${home}" />`}
      <label>${t.searchLabel}<br /><input name="q" maxlength="100" value="${typed}" /></label>
      <button>${t.search}</button>
    </form>
    <p>${inARow([...languages, html`<a href="/app/">${t.fullApp}</a>`])}</p>`;
  return documentOf(language, title, main);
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
