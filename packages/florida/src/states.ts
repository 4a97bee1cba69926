import { decodePath } from '@storm/core/evac/path-codec';
import type { Area } from '@storm/core/geo/geometry';
import table from './generated/states.ts';
import { STATE_STEPS_PER_DEGREE } from './tables.ts';

/** A state or territory by its two-digit FIPS code, good to a few kilometres. */
export function outlineOfState(fips: string): Area | undefined {
  const coordinates = table[fips]?.map((ring) => [decodePath(ring, STATE_STEPS_PER_DEGREE)]);
  return coordinates && { type: 'MultiPolygon', coordinates };
}
