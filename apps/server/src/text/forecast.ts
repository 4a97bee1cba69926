import { dangersOf } from '@storm/core/forecast/dangers';
import { headlineOf } from '@storm/core/forecast/headline';
import { forecastStrings } from '@storm/strings/forecast';
import {
  dangerWords,
  dayName,
  laterWords,
  skyWords,
  temperatureWords,
} from '@storm/strings/forecast-wording';
import { formatAge, formatMiles, type Reader } from '@storm/strings/format';
import { sentences, type Detail } from './detail.ts';
import { html, type Content } from './html.ts';
import type { PlaceStatus } from './status.ts';

/** Rip currents are left out, since their statement is among the page's alerts. */
export function forecastSection({ forecast }: PlaceStatus, given: Reader, { mostDays }: Detail): Content {
  const { issuedAt, days, awayKm, isCovered, freshness } = forecast;
  if (!isCovered || !mostDays) return false;
  const reader = { ...given, timeZone: forecast.timeZone ?? given.timeZone };
  const t = forecastStrings[reader.language];
  const title = html`<h2>${t.title}</h2>`;
  const dangers = dangersOf(forecast, [])
    .map((danger) => dangerWords(danger, reader))
    .map(({ title, level, facts }) => html`<p><b>${title}.</b> ${sentences(level, ...facts)}</p>`);
  if (!issuedAt) return [title, dangers, html`<p>${t.reload}</p>`];

  const { later } = headlineOf({ kind: 'unknown' }, forecast, reader.now);
  const rows = days
    .slice(0, mostDays)
    .map(
      (day) =>
        html`<br /><b>${dayName(day, reader)}:</b>
          ${sentences(skyWords(day, reader), ...temperatureWords(day, reader))}`,
    );
  const age = formatAge(issuedAt, reader);
  return [
    title,
    dangers,
    html`<p>${sentences(laterWords(later, reader))}${rows}</p>
      <p>
        ${freshness.state === 'fresh' ? t.basis(age) : html`<b>${t.notRenewed(age)}</b>`}
        ${sentences(awayKm > 0 && t.away(formatMiles(awayKm)), !forecast.severe && t.severe.unknown)}
      </p>`,
  ];
}
