import { bearingDegrees, distanceKm, type LatLon } from '@storm/core/geo/point';
import { kmToMiles } from '@storm/core/units';
import { defineStrings } from './define.ts';
import { formatDirection, type Reader } from './format.ts';

export const offsetStrings = defineStrings({
  en: {
    underOneMile: 'within 1 mi',
    away: (miles: number, direction: string) => `${miles} mi ${direction}`,
  },
  es: { underOneMile: 'a menos de 1 mi', away: (miles, direction) => `a ${miles} mi al ${direction}` },
  ht: { underOneMile: 'a mwens pase 1 mi', away: (miles, direction) => `a ${miles} mi nan ${direction}` },
});

/** "6 mi southwest". Whole miles, since neither a flash nor a storm is placed more finely. */
export function formatOffset(from: LatLon, to: LatLon, reader: Pick<Reader, 'language'>): string {
  const { underOneMile, away } = offsetStrings[reader.language];
  const miles = kmToMiles(distanceKm(from, to));
  return miles < 1
    ? underOneMile
    : away(Math.round(miles), formatDirection(bearingDegrees(from, to), reader));
}
