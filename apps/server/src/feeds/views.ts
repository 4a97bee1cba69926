import type { WarningAlert } from '@storm/core/alerts/alert';
import { roundKm, type RoadEvent } from '@storm/core/evac/features';
import { readableBulletin } from '@storm/core/feeds/body';
import { WebAddress, type FeedItem } from '@storm/core/feeds/item';
import { combineFreshness } from '@storm/core/freshness';
import { distanceKm, type LatLon } from '@storm/core/geo/point';
import type { Alerts } from '../alerts/index.ts';
import type { Evac } from '../evac/index.ts';
import type { Watched } from '../runtime/polling/source.ts';
import type { Storms } from '../storms/index.ts';
import { newestFirst, type FeedView } from './feed.ts';

type Polled = Watched<FeedItem[]>;
const itemsOf = (feeds: Polled[]): FeedItem[] => feeds.flatMap(({ value }) => value ?? []);

/** The place's own office, or all of them when it is not known. */
export function officeView(offices: Map<string, Polled>, office: string | undefined): FeedView {
  const own = offices.get(office ?? '');
  const shown = own ? [own] : [...offices.values()];
  return {
    area: own ? office! : 'all',
    inputs: shown.map(({ value }) => value),
    items: () => newestFirst(itemsOf(shown)),
    freshness: combineFreshness(shown.map((feed) => feed.freshness())),
  };
}

export function hurricaneCenterView(storms: Storms): FeedView {
  const { texts, freshness } = storms.texts();
  const items = (): FeedItem[] =>
    texts.map(({ id, title, body, publishedAt, url }) => ({
      id,
      source: 'nhc',
      title,
      body: readableBulletin(body),
      publishedAt,
      author: 'National Hurricane Center',
      url: WebAddress.safeParse(url).data ?? null,
    }));
  return { area: 'all', inputs: [texts], items, freshness };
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
    ...(county && { areaDesc: `${county} County` }),
  };
}

/** From a point: closures first, each group nearest first. Neighbours within a kilometre share one reply. */
export function transportView(evac: Evac, point: LatLon | undefined): FeedView {
  const { events, freshness } = evac.roadEvents();
  const from = point && { lat: Math.round(point.lat * 100) / 100, lon: Math.round(point.lon * 100) / 100 };
  function items(): FeedItem[] {
    if (!from) return newestFirst(events.map(roadItem));
    return events
      .map((event) => ({ ...roadItem(event), distanceKm: roundKm(distanceKm(from, event)) }))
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
    translations: spanish ? { es: { title: spanish.headline || alert.headline, body: bodyOf(spanish) } } : {},
  };
}

/** The sources are national, so another state's alert is shown only to a reader whom it covers. */
export function emergencyView(alerts: Alerts, counties: Polled[], point: LatLon | undefined): FeedView {
  const active = alerts.active();
  const local = active.filter(({ alert }) => alert.source === 'emergency_mgmt');
  const elsewhere = local.filter((entry) => !entry.touchesFlorida && point && entry.covers(point));
  const shown = (): FeedItem[] =>
    [...local.filter(({ touchesFlorida }) => touchesFlorida), ...elsewhere].map(({ alert }) =>
      localAlertItem(alert),
    );
  return {
    area: ['florida', ...elsewhere.map(({ alert }) => alert.id)].join(),
    inputs: [active, ...counties.map(({ value }) => value)],
    items: () => newestFirst([...shown(), ...itemsOf(counties)]),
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
