import { roundPoint, type LatLon } from '@storm/core/geo/point';
import { Language } from '@storm/core/language';
import type { Place } from '@storm/core/places/place';
import { nearestSignal } from '@storm/core/radio/station';
import { SECOND } from '@storm/core/time';
import { timeZoneAt } from '@storm/florida/county-outlines';
import { searchPlaces } from '@storm/florida/search';
import { textPageStrings } from '@storm/strings/text-page';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Alerts } from '../alerts/index.ts';
import type { Context } from '../context.ts';
import { PreparedReply } from '../http/prepared-reply.ts';
import { OptionalPointQuery, pointOf } from '../http/query.ts';
import type { Radio } from '../radio/index.ts';
import type { Situations } from '../situation/index.ts';
import type { Storms } from '../storms/index.ts';
import { html, type Content } from './html.ts';
import { linkTo, page, statusPage, type Frame } from './page.ts';

const TextQuery = OptionalPointQuery.extend({
  q: z.string().trim().max(100).optional(),
  county: z.string().max(40).optional().describe('Picks among towns of one name'),
  rough: z.stringbool().optional().describe('The point is only near the reader, and so gets no zone'),
  lang: Language.optional(),
});

const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; frame-ancestors 'none'";
const PAGE_LASTS_MS = 5 * SECOND;
const MOST_OTHER_MATCHES = 3;

function languageAsked(acceptLanguage = ''): Language {
  return Language.catch('en').parse(/\b(en|es|ht)\b/.exec(acceptLanguage)?.[1]);
}

/** A place's whole status as one small page, for a connection that can carry nothing else. */
export function serveText(
  { api, clock, settings: { mode } }: Context,
  {
    alerts,
    storms,
    situations,
    radio,
  }: { alerts: Alerts; storms: Storms; situations: Situations; radio: Radio },
): void {
  function pageAt(frame: Frame, point: LatLon, town: Place | undefined, footer?: Content): string {
    const reader = {
      language: frame.language,
      timeZone: town?.timeZone ?? timeZoneAt(point),
      now: clock.now(),
    };
    const status = {
      isCityCentre: town !== undefined || 'rough' in frame.query,
      alerts: alerts.at(point),
      alertsArePartial: alerts.isPartialAt(point),
      alertsFreshness: alerts.freshness(),
      storms: storms.at(point).filter(({ id }) => id.startsWith('al')),
      stormsFreshness: storms.freshness(),
      evac: situations.reportAt(point),
      signal: nearestSignal(point, radio.stations()),
    };
    return statusPage(frame, status, reader, footer);
  }

  function pageFor({ q, county, rough, ...position }: z.infer<typeof TextQuery>, language: Language): string {
    const t = textPageStrings[language];
    const exact = pointOf(position);
    if (exact) {
      const point = roundPoint(exact);
      const query = { lat: String(point.lat), lon: String(point.lon), ...(rough && { rough: 'true' }) };
      return pageAt({ mode, language, title: `${point.lat}, ${point.lon}`, query }, point, undefined);
    }
    const frame = {
      mode,
      language,
      title: 'Storm Radar Alert',
      query: { q: q ?? '', ...(county && { county }) },
    };
    const matches = q ? searchPlaces(q) : [];
    const town = matches.find((match) => match.county === county) ?? matches[0];
    if (!town) return page(frame, html`<p>${q ? t.notFound(q) : t.intro}</p>`);
    const others = matches
      .filter((match) => match !== town)
      .slice(0, MOST_OTHER_MATCHES)
      .map(
        (other) =>
          html` <a href="${linkTo({ q: other.name, county: other.county, lang: language })}"
              >${t.place(other.name, other.county)}</a
            >.`,
      );
    const footer = others.length > 0 && html`<p>${t.otherMatches}${others}</p>`;
    return pageAt({ ...frame, title: t.place(town.name, town.county) }, town, town, footer);
  }

  const pages = new LRUCache<string, { until: number; reply: PreparedReply }>({ max: 1000 });
  alerts.onChange(() => pages.clear());

  const schema = {
    summary: "A place's status as one small HTML page with no script",
    querystring: TextQuery,
  };
  api.get('/text', { schema }, ({ query, headers, url }, reply) => {
    const language = query.lang ?? languageAsked(headers['accept-language']);
    let cached = pages.get(language + url);
    if (!cached || clock.now() >= cached.until) {
      // A shared cache cannot know which language a page without `lang` was in.
      const options = { type: 'text/html', sharedSeconds: query.lang ? PAGE_LASTS_MS / SECOND : 0 };
      cached = {
        until: clock.now() + PAGE_LASTS_MS,
        reply: new PreparedReply(pageFor(query, language), options),
      };
      pages.set(language + url, cached);
    }
    return cached.reply.send(reply.header('content-security-policy', POLICY));
  });
}
