import { containsIndexed } from '@storm/core/geo/banded-area';
import { boundsAround, boundsOf, contains, nearestOn, overlaps, type Area } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { COUNTIES, type County } from './counties.ts';
import table from './generated/county-outlines.ts';
import { TIME_ZONES } from './tables.ts';

/** A beach, bridge, key or boat this close to a county belongs to it. */
const OFFSHORE_KM = 12;
/** The outlines are good to about this, so a point further across a land border is in another state. */
const BORDER_KM = 0.5;

const SHAPES = COUNTIES.map((county) => {
  const outline = outlineOf(county);
  return { county, outline, bounds: boundsOf(outline) };
});

export function outlineOf({ fips }: County): Area {
  return table.counties[fips]!;
}

function shapesWithin(km: number, point: LatLon): typeof SHAPES {
  const around = boundsAround(point, km);
  return SHAPES.filter(({ bounds }) => overlaps(bounds, around));
}

/** Whether what lies outside the outlines here is Alabama or Georgia, and not the sea. */
function bordersAnotherState({ lat, lon }: LatLon): boolean {
  if (lon < -87.52) return true;
  if (lon < -87.3) return lat > 30.32;
  return lon < -81.55 ? lat > 30.33 && (lat > 30.65 || lon > -85) : lat > 30.72;
}

/** Undefined outside Florida and its inshore waters. */
export function countyAt(point: LatLon): County | undefined {
  const inside = shapesWithin(0, point).find(({ outline }) => containsIndexed(outline, point));
  if (inside) return inside.county;
  let nearest: County | undefined;
  let reachKm = bordersAnotherState(point) ? BORDER_KM : OFFSHORE_KM;
  for (const { county, outline } of shapesWithin(reachKm, point)) {
    const { distanceKm } = nearestOn(outline, point);
    if (distanceKm < reachKm) [nearest, reachKm] = [county, distanceKm];
  }
  return nearest;
}

/** Exact in Florida. Elsewhere it only tells Eastern from Central Time, by the Alabama line's longitude. */
export function timeZoneAt(point: LatLon): string {
  const county = countyAt(point);
  if (!county) return point.lon < -85.1 ? TIME_ZONES.C : TIME_ZONES.E;
  return county.name === 'Gulf' && contains(table.centralTimeInGulf, point) ? TIME_ZONES.C : county.timeZone;
}
