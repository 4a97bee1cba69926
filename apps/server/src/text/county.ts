import { dialUrl, STATE_CONTACTS } from '@storm/core/county/contacts';
import type { Situation } from '@storm/core/situation/situation';
import { countyStrings } from '@storm/strings/county';
import type { Reader } from '@storm/strings/format';
import { recoveryStrings } from '@storm/strings/recovery';
import type { PhrasedSituation } from '@storm/strings/situation-wording';
import { sentences, type Detail } from './detail.ts';
import { html, type Content, type Html } from './html.ts';
import { countyWords, quote } from './quote.ts';

/** Whether people may go back, the county's notices, and what to do first. */
export function recoverySection(
  { goingBack }: Situation,
  { notices }: PhrasedSituation,
  reader: Reader,
  { mostAlerts, orderCharacters }: Detail,
): Content {
  const t = recoveryStrings[reader.language];
  const { photographs, insurance, fema } = t.steps;
  return [
    goingBack && html`<p>${t.question} <b>${t.answers[goingBack.answer]}.</b></p>`,
    notices.length > 0 &&
      html`<h2>${t.notices}</h2>
        ${notices.slice(0, mostAlerts).map((notice) => countyWords(notice, orderCharacters / 2, reader))}`,
    goingBack && html`<p>${sentences(photographs.title, insurance.title, fema.title)}</p>`,
  ];
}

export function countySection(
  { county, contacts, goingBack, household }: Situation,
  reader: Reader,
  { quoteCharacters }: Detail,
): Content {
  if (!county) return false;
  const t = countyStrings[reader.language];
  const { phone, website, transportPhone, reentryRules = '' } = contacts ?? {};
  const call = (number: string): Html => html`<a href="${dialUrl(number)}">${t.call(number)}</a>.`;
  return html`<h2>${t.title(county)}</h2>
    <p>
      ${call(phone ?? STATE_CONTACTS.phone)} ${phone ? t.countyLine : t.stateLine}
      ${website && html`<a href="${website}">${t.countyPage}</a>`}
    </p>
    ${transportPhone && !goingBack && household.hasCar !== true && html`<p>${call(transportPhone)} ${t.ride}</p>`}
    ${goingBack && quote(reentryRules, 'en', quoteCharacters, reader)}`;
}
