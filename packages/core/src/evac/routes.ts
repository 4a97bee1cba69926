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
const STRETCHES_SHOWN = 2;

/** The nearest roads, each once and measured to its line, before anything is known of their status. */
export function routesFor(point: LatLon, stretches: readonly Stretch[], updatedAt: Instant): NearRoute[] {
  const measured = stretches
    .map(({ road, path }) => ({
      road,
      path,
      distanceKm: nearestOn({ type: 'LineString', coordinates: path }, point).distanceKm,
    }))
    .sort(nearestFirst);
  const names = [...new Set(measured.map(({ road }) => road.name))].slice(0, MOST_ROUTES);
  return names.map((name) => {
    const own = measured.filter(({ road }) => road.name === name).slice(0, STRETCHES_SHOWN);
    return {
      ...own[0]!.road,
      kind: 'route',
      status: 'unknown',
      updatedAt,
      geometry: { type: 'MultiLineString', coordinates: own.map(({ path }) => path) },
      distanceKm: roundKm(own[0]!.distanceKm),
    };
  });
}
