import type { Bounds } from '@storm/core/geo/geometry';
import table from './generated/counties.ts';
import { spellingKey } from './spelling.ts';
import type { County } from './tables.ts';

export type { County };

/** From the Perdido River to Palm Beach, and from Key West to Georgia. */
export const FLORIDA_BOUNDS: Bounds = [-87.64, 24.39, -79.97, 31.01];

/** All 67, by name. Their outlines are in `county-outlines.ts`, which is far larger. */
export const COUNTIES: readonly County[] = table;

const BY_FIPS = new Map(COUNTIES.map((county) => [county.fips, county]));
const BY_NAME = new Map(COUNTIES.map((county) => [spellingKey(county.name), county]));
// Its name until 1997, which some state tables still use.
BY_NAME.set('dade', BY_NAME.get('miamidade')!);

export function countyByFips(fips: string): County | undefined {
  return BY_FIPS.get(fips);
}

/** Takes the spellings that sources use, such as "SAINT JOHNS", "De Soto" and "Lee County". */
export function countyNamed(name: string): County | undefined {
  return BY_NAME.get(spellingKey(name).replace(/county$/, ''));
}
