import { Occasion } from '@storm/core/console/opening';
import { CountyFips, type Target } from '@storm/core/console/target';
import { LatLon } from '@storm/core/geo/point';
import { z } from 'zod';

/** What an update starts from: a warning, a hurricane or a cell, or only an area. */
export type Start = Occasion | { corners: LatLon[] } | { counties: string[] };

export function writeAddress(start: Start): string {
  const query: Record<string, string> =
    'corners' in start
      ? { corners: start.corners.map(({ lat, lon }) => `${lat},${lon}`).join(';') }
      : 'counties' in start
        ? { counties: start.counties.join(',') }
        : start;
  return `/write?${new URLSearchParams(query).toString()}`;
}

export function occasionIn(query: URLSearchParams): Occasion | undefined {
  return Occasion.safeParse(Object.fromEntries(query)).data;
}

/** An area that cannot be read is left empty, for its author to choose. */
export function targetIn(query: URLSearchParams): Target {
  const listOf = (name: string, separator: string): string[] => query.get(name)?.split(separator) ?? [];
  if (!query.has('corners'))
    return { kind: 'counties', counties: z.array(CountyFips).catch([]).parse(listOf('counties', ',')) };
  const corners = listOf('corners', ';').map((pair) => pair.split(',').map(parseFloat));
  return {
    kind: 'polygon',
    corners: z
      .array(LatLon)
      .catch([])
      .parse(corners.map(([lat, lon]) => ({ lat, lon }))),
  };
}
