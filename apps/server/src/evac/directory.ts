import type { FeatureMatch } from '@storm/core/console/desk';
import type { Shelter } from '@storm/core/evac/features';
import type { RouteStatus } from '@storm/core/evac/map-data';
import type { Road } from '@storm/core/evac/routes';
import { toLatLon } from '@storm/core/geo/geometry';
import { countyAt } from '@storm/florida/county-outlines';
import { plainWords } from '@storm/florida/spelling';
import { roadName } from './roads/road-name.ts';

const MOST_RESULTS = 25;

/** Every shelter and named route, for staff to pick from. */
export function summariesOf(shelters: Shelter[], roads: Road[], statuses: RouteStatus[]): FeatureMatch[] {
  return [
    ...shelters.map(({ id, kind, name, status, geometry }) => ({
      id,
      kind,
      name,
      status,
      county: countyAt(toLatLon(geometry.coordinates))?.name ?? null,
    })),
    ...roads
      .filter(({ name }) => name !== '')
      .map((road): FeatureMatch => ({
        ...road,
        kind: 'route',
        status: statuses.find(({ id }) => id === road.id)?.status ?? 'unknown',
      })),
  ];
}

/** "Interstate 75" finds I-75, and "booker sara" finds Booker High School in Sarasota County. */
export function searchSummaries(summaries: FeatureMatch[], query: string): FeatureMatch[] {
  const wanted = plainWords(roadName(query));
  if (!wanted.length) return [];
  return summaries
    .filter(({ name, county }) => {
      const words = plainWords(`${name} ${county ?? ''} county`);
      return wanted.every((start) => words.some((word) => word.startsWith(start)));
    })
    .slice(0, MOST_RESULTS);
}
