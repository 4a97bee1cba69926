import { Point, toLatLon, type Position } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { FLORIDA_BOUNDS } from '@storm/florida/counties';
import { digestOf } from '../../runtime/digest.ts';
import type { Fields } from './page.ts';

const MARGIN_DEGREES = 0.5;

/** False for Web Mercator metres, for 0,0 and for anything else that is not a position near Florida. */
export function isNearFlorida(position: Position): boolean {
  const [west, south, east, north] = FLORIDA_BOUNDS;
  return (
    position[0] > west - MARGIN_DEGREES &&
    position[0] < east + MARGIN_DEGREES &&
    position[1] > south - MARGIN_DEGREES &&
    position[1] < north + MARGIN_DEGREES
  );
}

/** A row's geometry comes first: many of FEMA's rows have that and no latitude field. Rounded to 10 m. */
export function pointOf(fields: Fields): LatLon | undefined {
  const written: Position = [Number(fields.text('longitude')), Number(fields.text('latitude'))];
  const position = [Point.safeParse(fields.geometry).data?.coordinates, written].find(
    (candidate) => candidate && isNearFlorida(candidate),
  );
  if (!position) return undefined;
  const { lat, lon } = toLatLon(position);
  return { lat: Number(lat.toFixed(4)), lon: Number(lon.toFixed(4)) };
}

const SAYS_YES = /^(y|yes|true|1|cohabit\w*|on.?site)\b/i;
const SAYS_NO = /^(n$|(no|not|none|false|0|off.?site)\b)|service animals only/i;

/** Undefined for a blank or for words that we do not know: a wrong "yes" has a family turned away at the door. */
export function yesOrNo(text = ''): boolean | undefined {
  if (SAYS_NO.test(text)) return false;
  return SAYS_YES.test(text) || undefined;
}

/** An id that survives a layer being published again, which its row numbers do not. */
export function stableId(prefix: string, ...parts: (string | null | undefined)[]): string {
  return prefix + digestOf(parts.join('|').toLowerCase()).slice(0, 6);
}
