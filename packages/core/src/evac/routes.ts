import { nearestOn, type Position } from '../geo/geometry.ts';
import type { LatLon } from '../geo/point.ts';
import type { Instant } from '../time.ts';
import { nearestFirst, roundKm, type NearRoute } from './features.ts';

/** One road within one county. */
export interface Road {
  id: string;
  name: string;
  county: string | null;
}

/** A few kilometres of a road. */
export interface Stretch {
  road: Road;
  path: Position[];
}

const MOST_ROUTES = 6;
/** Fifty miles. A road further off than this is no way out of here. */
const FARTHEST_ROUTE_KM = 80;
const STRETCHES_SHOWN = 2;

/** The nearest roads, each once and measured to its line, before anything is known of their status. */
export function routesFor(point: LatLon, stretches: readonly Stretch[], updatedAt: Instant): NearRoute[] {
  const measured = stretches
    .map(({ road, path }) => ({
      road,
      path,
      distanceKm: nearestOn({ type: 'LineString', coordinates: path }, point).distanceKm,
    }))
    .filter(({ distanceKm }) => distanceKm <= FARTHEST_ROUTE_KM)
    .sort(nearestFirst);
  const byName = new Map<string, typeof measured>();
  for (const stretch of measured) {
    const own = byName.get(stretch.road.name);
    if (own) own.push(stretch);
    else if (byName.size < MOST_ROUTES) byName.set(stretch.road.name, [stretch]);
  }
  return [...byName.values()].map((own) => {
    const { road, distanceKm } = own[0]!;
    return {
      id: road.id,
      name: road.name,
      county: road.county,
      kind: 'route',
      status: 'unknown',
      updatedAt,
      geometry: {
        type: 'MultiLineString',
        coordinates: own.slice(0, STRETCHES_SHOWN).map(({ path }) => path),
      },
      distanceKm: roundKm(distanceKm),
    };
  });
}
