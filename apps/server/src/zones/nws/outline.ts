import { boundsOf, polygonsOf, type Area, type Position } from '@storm/core/geo/geometry';
import { simplify } from '@turf/simplify';
import { z } from 'zod';
import { parseReply } from '../../formats/nws/api.ts';
import { AnyArea } from '../../formats/nws/area.ts';
import { isInFlorida, type Outline, type ZoneKey } from '../zone.ts';

/** In degrees. Official outlines trace every mangrove, and there are thousands of them. */
const TOLERANCES = {
  florida: { area: 0.0005, sketch: 0.004 },
  elsewhere: { area: 0.002, sketch: 0.015 },
};

const Zone = z.object({
  geometry: AnyArea,
  properties: z.object({ cwa: z.array(z.string()).catch([]) }).catch({ cwa: [] }),
});

const round = (degrees: number): number => Math.round(degrees * 1e4) / 1e4;

function spanOf(ring: Position[]): number {
  const [west, south, east, north] = boundsOf({ type: 'LineString', coordinates: ring });
  return Math.max(east - west, north - south);
}

/** Drops the detail and the islets that are smaller than `tolerance`. */
function coarsen(area: Area, tolerance: number): Area {
  // As lines, because turf refuses the degenerate rings that official outlines have.
  const thin = (coordinates: Position[]): Position[] =>
    simplify({ type: 'LineString', coordinates }, { tolerance, highQuality: true }).coordinates.map(
      ([lon, lat]) => [round(lon), round(lat)],
    );
  const isKept = (ring: Position[] | undefined): boolean => !!ring && ring.length >= 4;
  const coordinates = polygonsOf(area)
    .map((rings) => rings.map((ring) => (spanOf(ring) > tolerance ? thin(ring) : [])))
    .filter(([outer]) => isKept(outer))
    .map((rings) => rings.filter(isKept));
  return coordinates.length ? { type: 'MultiPolygon', coordinates } : area;
}

export const sketchOf = (area: Area): Area => coarsen(area, TOLERANCES.florida.sketch);

/** Returns the `Outline` as JSON, ready to store. */
export function readOutline({ key, reply }: { key: ZoneKey; reply: Uint8Array }): string {
  const zone = Zone.safeParse(parseReply(reply));
  if (!zone.success) throw new Error(`${key} came without an outline`);
  const tolerance = isInFlorida(key) ? TOLERANCES.florida : TOLERANCES.elsewhere;
  const area = coarsen(zone.data.geometry, tolerance.area);
  const outline: Outline = {
    area,
    sketch: coarsen(area, tolerance.sketch),
    office: zone.data.properties.cwa[0],
  };
  return JSON.stringify(outline);
}
