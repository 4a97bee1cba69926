import { shownLevel, type WarningAlert } from '@storm/core/alerts/alert';
import { roundKm, type RoadEvent } from '@storm/core/evac/features';
import { headlineOf, readableBulletin } from '@storm/core/feeds/body';
import { WebAddress, type FeedItem } from '@storm/core/feeds/item';
import { combineFreshness } from '@storm/core/freshness';
import { distanceKm, type LatLon } from '@storm/core/geo/point';
import type { Storm } from '@storm/core/storms/storm';
import { countyAt } from '@storm/florida/county-outlines';
import type { Alerts } from '../alerts/index.ts';
import type { Evac } from '../evac/index.ts';
import type { Watched } from '../runtime/polling/source.ts';
import type { CenterText, Storms } from '../storms/index.ts';
import { newestFirst, withBackground, type FeedView } from './feed.ts';
import { PRODUCTS } from './office-products/index.ts';

type Polled = Watched<FeedItem[]>;
const itemsOf = (feeds: Polled[]): FeedItem[] => feeds.flatMap(({ value }) => value ?? []);

/** The place's own office, or all of them when it is not known. */
export function officeView(offices: Map<string, Polled>, office: string | undefined): FeedView {
  const own = offices.get(office ?? '');
  const shown = own ? [own] : [...offices.values()];
  return {
    area: own ? office! : 'all',
    inputs: shown.map(({ value }) => value),
    items: () =>
      withBackground(itemsOf(shown), ({ author, title }) =>
        title === PRODUCTS.AFD ? undefined : `${author} ${title}`,
      ),
    freshness: combineFreshness(shown.map((feed) => feed.freshness())),
  };
}

const MID_FLORIDA = { lat: 28, lon: -82 };
/** The whole Gulf, the Bahamas and the western Caribbean. */
const NEARBY_STORM_KM = 1800;

const staysFarAway = ({ position, trackPoints }: Storm): boolean =>
  [position, ...trackPoints].every((point) => distanceKm(point, MID_FLORIDA) > NEARBY_STORM_KM);

export function hurricaneCenterView(storms: Storms): FeedView {
  const [{ texts, freshness }, active] = [storms.texts(), storms.all()];
  function seriesOf({ id, kind }: CenterText): string | undefined {
    // With a storm near, what else may form is not the news.
    if (kind === 'outlook' && !active.every(staysFarAway)) return undefined;
    const isFar = active.some((storm) => id.includes(storm.id.toLowerCase()) && staysFarAway(storm));
    return kind === 'discussion' || isFar ? undefined : id.slice(0, id.indexOf(kind) + kind.length);
  }
  function items(): FeedItem[] {
    const series = new Map(texts.map((text) => [text.id, seriesOf(text)]));
    const all = texts.map(({ id, title, body, publishedAt, url }): FeedItem => ({
      id,
      source: 'nhc',
      title,
      headline: headlineOf(body),
      body: readableBulletin(body),
      publishedAt,
      author: 'National Hurricane Center',
      url: WebAddress.safeParse(url).data ?? null,
    }));
    return withBackground(all, ({ id }) => series.get(id));
  }
  return { area: 'all', inputs: [texts, active], items, freshness };
}

const ROAD_EVENT_NAMES: Record<RoadEvent['kind'], string> = {
  closure: 'Closed',
  crash: 'Crash',
  congestion: 'Congestion',
  construction: 'Road work',
  other: 'Incident',
};

function roadItem({ id, kind, road, direction, county, description, updatedAt }: RoadEvent): FeedItem {
  const where = [road, direction?.replace(/^both$/i, 'in both directions')].filter(Boolean).join(' ');
  return {
    id: `road-${id}`,
    source: 'transport',
    title: where ? `${ROAD_EVENT_NAMES[kind]}: ${where}` : ROAD_EVENT_NAMES[kind],
    body: description,
    publishedAt: updatedAt,
    author: 'FL511',
    url: 'https://fl511.com/',
    closed: kind === 'closure',
    isBackground: kind !== 'closure',
    ...(county && { areaDesc: `${county} County` }),
  };
}

/** About an hour and a half by car. */
const NEARBY_ROAD_KM = 150;

/** From a point: closures first, each group nearest first. Neighbours within a kilometre share one reply. */
export function transportView(evac: Evac, point: LatLon | undefined): FeedView {
  const { events, freshness } = evac.roadEvents();
  const from = point && { lat: Math.round(point.lat * 100) / 100, lon: Math.round(point.lon * 100) / 100 };
  function items(): FeedItem[] {
    if (!from) return newestFirst(events.map(roadItem));
    return events
      .map((event) => ({ ...roadItem(event), distanceKm: roundKm(distanceKm(from, event)) }))
      .map((item) => (item.distanceKm > NEARBY_ROAD_KM ? { ...item, isBackground: true } : item))
      .sort((a, b) => Number(b.closed) - Number(a.closed) || a.distanceKm - b.distanceKm);
  }
  return { area: from ? `${from.lat},${from.lon}` : 'all', inputs: [events], items, freshness };
}

function localAlertItem(alert: WarningAlert): FeedItem {
  const bodyOf = ({ description, instruction }: Pick<WarningAlert, 'description' | 'instruction'>): string =>
    [description, instruction].filter(Boolean).join('\n\n');
  const { spanish } = alert;
  return {
    id: alert.id,
    source: 'emergency_mgmt',
    title: alert.headline || alert.event,
    body: bodyOf(alert),
    publishedAt: alert.sent,
    author: alert.senderName,
    url: null,
    areaDesc: alert.areaDesc,
    severity: alert.severity,
    level: shownLevel(alert),
    translations: spanish ? { es: { title: spanish.headline || alert.headline, body: bodyOf(spanish) } } : {},
  };
}

/** The sources are national, so another state's alert is shown only to a reader whom it covers. */
export function emergencyView(alerts: Alerts, counties: Polled[], point: LatLon | undefined): FeedView {
  const active = alerts.active();
  const local = active.filter(({ alert }) => alert.source === 'emergency_mgmt');
  const elsewhere = local.filter((entry) => !entry.touchesFlorida && point && entry.covers(point));
  const county = point && countyAt(point)?.name;
  const own =
    point &&
    alerts
      .at(point)
      .filter(({ source }) => source === 'emergency_mgmt')
      .map(({ id }) => id);
  // In a storm, thirty counties post at once.
  const isForOthers = ({ id, author }: FeedItem): boolean =>
    !!own && !own.includes(id) && !author.startsWith(`${county} County`);
  function items(): FeedItem[] {
    const shown = [...local.filter(({ touchesFlorida }) => touchesFlorida), ...elsewhere];
    return newestFirst([...shown.map(({ alert }) => localAlertItem(alert)), ...itemsOf(counties)]).map(
      (item) => (isForOthers(item) ? { ...item, isBackground: true } : item),
    );
  }
  return {
    area: own ? [county, ...own, ...elsewhere.map(({ alert }) => alert.id)].join() : 'all',
    inputs: [active, ...counties.map(({ value }) => value)],
    items,
    freshness: combineFreshness([
      alerts.freshness('emergency_mgmt'),
      ...counties.map((feed) => feed.freshness()),
    ]),
  };
}

export function mergedView(views: FeedView[]): FeedView {
  return {
    area: views.map(({ area }) => area).join(' '),
    inputs: views.flatMap(({ inputs }) => inputs),
    items: () => newestFirst(views.flatMap((view) => view.items())),
    freshness: combineFreshness(views.map(({ freshness }) => freshness)),
  };
}
