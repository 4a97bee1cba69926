import type { LatLon } from '@storm/core/geo/point';

/** What an update starts from: a warning's event key, a hurricane's or a cell's id, or only an area. */
export type Start =
  { warning: string } | { storm: string } | { cell: string } | { corners: LatLon[] } | { counties: string[] };

export function writeAddress(start: Start): string {
  const query =
    'corners' in start
      ? { corners: start.corners.map(({ lat, lon }) => `${lat},${lon}`).join(';') }
      : 'counties' in start
        ? { counties: start.counties.join(',') }
        : start;
  return `/write?${new URLSearchParams(query).toString()}`;
}
