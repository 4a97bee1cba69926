import { Area, Point, polygonsOf } from '@storm/core/geo/geometry';
import type { OutlookArea } from '@storm/core/storms/tropics';
import { toInstant, type Instant } from '@storm/core/time';
import { openKmz, partsOf, thinned, type KmlDocument } from '../../formats/kml.ts';

export interface AreaOutlook {
  issuedAt: Instant | null;
  areas: OutlookArea[];
}

/** About 2 km, on shapes that are hundreds across. */
const TOLERANCE_DEGREES = 0.02;

/** "... - Fri Aug 21 17:40:18 2026", which is UTC though it does not say so. */
function issueTimeOf(name: string): Instant | null {
  const [, day, clock, year] = name.match(/([A-Z][a-z]{2} +\d{1,2}) (\d\d:\d\d:\d\d) (?:UTC )?(\d{4})/) ?? [];
  const time = Date.parse(`${day} ${year} ${clock} UTC`);
  return day && !Number.isNaN(time) ? toInstant(time) : null;
}

/** "20%", "20" or "Near 0%". */
function percentIn(field: unknown): number | null {
  const percent = Number(String(field).match(/^\s*(?:near\s*)?(\d{1,3})\s*%?\s*$/i)?.[1]);
  return percent <= 100 ? percent : null;
}

/** The placemarks of one disturbance each repeat its data. */
function toArea(placemarks: KmlDocument['placemarks']): OutlookArea {
  const field = (name: string): unknown =>
    placemarks.map(({ properties }) => properties?.[name]).find(Boolean);
  const text = ((field('Discussion') as string | undefined) ?? '').replace(/\s+/g, ' ').trim();
  const stated = (period: string): string | undefined =>
    text.match(new RegExp(`chance through ${period}\\D+(\\d+) percent`))?.[1];

  const parts = placemarks.flatMap(({ geometry }) => partsOf(geometry));
  const polygons = parts
    .flatMap((part) => Area.safeParse(part).data ?? [])
    .flatMap((area) => polygonsOf(thinned(area, TOLERANCE_DEGREES)));
  const [position = null] = parts
    .flatMap((part) => Point.safeParse(part).data ?? [])
    .map((point) => thinned(point, 0));
  const area: Area | undefined =
    polygons.length > 1
      ? { type: 'MultiPolygon', coordinates: polygons }
      : polygons[0] && { type: 'Polygon', coordinates: polygons[0] };
  return {
    name: text.match(/^(?:\d+\. )?([A-Z][^:]{2,90}): /)?.[1] ?? null,
    chance2Day: percentIn(field('2day_percentage')) ?? percentIn(stated('48 hours')),
    chance7Day: percentIn(field('7day_percentage')) ?? percentIn(stated('7 days')),
    text,
    geometry: area ?? position,
    position,
  };
}

export function readOutlookKmz(bytes: Uint8Array): AreaOutlook {
  const { name, placemarks } = openKmz(bytes);
  // Any other map would read as an outlook with nothing in it.
  if (!/Outlook|GTWO/i.test(name) || /Pacific/i.test(name))
    throw new Error('a map file is not the Atlantic outlook');
  const disturbances = new Map<unknown, typeof placemarks>();
  for (const placemark of placemarks) {
    const { Disturbance, Discussion } = placemark.properties ?? {};
    // Points and lines without data are captions and arrows. An area counts even then.
    const isDrawn = partsOf(placemark.geometry).some(({ type }) => type.endsWith('Polygon'));
    const key: unknown = String(Disturbance ?? '').trim() || Discussion || (isDrawn && placemark);
    if (key) disturbances.set(key, [...(disturbances.get(key) ?? []), placemark]);
  }
  return { issuedAt: issueTimeOf(name), areas: [...disturbances.values()].map(toArea) };
}
