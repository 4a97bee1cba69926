import type { FeatureStatus, Shelter } from '@storm/core/evac/features';
import type { RouteStatus } from '@storm/core/evac/map-data';
import type { Road } from '@storm/core/evac/routes';
import { toLatLon } from '@storm/core/geo/geometry';
import { countyAt } from '@storm/florida/county-outlines';
import { plainWords } from '@storm/florida/spelling';
import { roadName } from '../sources/roads/road-name.ts';

export interface FeatureSummary {
  id: string;
  kind: 'shelter' | 'route';
  name: string;
  county: string | null;
  status: FeatureStatus;
}

const MOST_RESULTS = 25;

/** Every shelter and named route, for staff to pick from. */
export function summariesOf(shelters: Shelter[], roads: Road[], statuses: RouteStatus[]): FeatureSummary[] {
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
      .map((road): FeatureSummary => ({
        ...road,
        kind: 'route',
        status: statuses.find(({ id }) => id === road.id)?.status ?? 'unknown',
      })),
  ];
}

/** "Interstate 75" finds I-75, and "booker sara" finds Booker High School in Sarasota County. */
export function searchSummaries(summaries: FeatureSummary[], query: string): FeatureSummary[] {
  const wanted = plainWords(roadName(query));
  if (!wanted.length) return [];
  return summaries
    .filter(({ name, county }) => {
      const words = plainWords(`${name} ${county ?? ''} county`);
      return wanted.every((start) => words.some((word) => word.startsWith(start)));
    })
    .slice(0, MOST_RESULTS);
}
