import { searchPlaces } from '@storm/florida/search';
import type { DrillPart } from '../../drill/scene.ts';

/** The Census geocoder. Any "number street, town" is found, at the middle of that town. */
export const play: DrillPart = (mirror) => {
  mirror.get<{ Querystring: { address: string } }>(
    '/geocoding.geo.census.gov/geocoder/locations/onelineaddress',
    ({ query }) => {
      const [street, ...rest] = query.address.split(',');
      const [town] = searchPlaces(rest[0] ?? '');
      const namesTown = town && !/^\s*fl\s*$/i.test(rest[0] ?? 'fl');
      const match = namesTown && {
        matchedAddress: `${street}, ${town.name}`.toUpperCase(),
        coordinates: { x: town.lon, y: town.lat },
      };
      return { result: { input: { address: query }, addressMatches: match ? [match] : [] } };
    },
  );
};
