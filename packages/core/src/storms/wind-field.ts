import { toPosition, type Area } from '../geo/geometry.ts';
import { travel, type LatLon } from '../geo/point.ts';
import { KM_PER_NAUTICAL_MILE } from '../units.ts';
import type { Radii } from './storm.ts';

const STEP_DEGREES = 5;

/** Four quarter circles, as the center forecasts them. Undefined if there are no such winds. */
export function windField(centre: LatLon, radiiNm: Radii | null): Area | undefined {
  if (!radiiNm?.some(Boolean)) return undefined;
  const ring = radiiNm.flatMap((radiusNm, quadrant) =>
    Array.from({ length: 90 / STEP_DEGREES + 1 }, (_, step) =>
      toPosition(travel(centre, 90 * quadrant + STEP_DEGREES * step, radiusNm * KM_PER_NAUTICAL_MILE)),
    ),
  );
  return { type: 'Polygon', coordinates: [[...ring, ring[0]!]] };
}
