import { decodePath, encodePath } from '@storm/core/evac/path-codec';
import type { Road } from '@storm/core/evac/routes';
import type { Position } from '@storm/core/geo/geometry';
import { simplify } from '@turf/simplify';
import { stableId } from '../../formats/arcgis/values.ts';
import type { ShapeRow } from '../fdem/shapes.ts';
import { STEPS_PER_DEGREE } from '../fdem/steps.ts';
import { packShapes, type LooseShape, type Shapes } from './shapes.ts';

/** About 4 m: less than the width of the road. */
const TOLERANCE_DEGREES = 0.00004;
const EDGES_PER_STRETCH = 20;

/** The layer has a row for each city block. Joined end to end they can be simplified, and drawn from afar. */
function joined(segments: Position[][]): Position[][] {
  const unused = new Set(segments);
  const byEnd = new Map<string, Position[][]>();
  for (const segment of segments) {
    for (const end of [String(segment[0]), String(segment.at(-1))])
      byEnd.set(end, [...(byEnd.get(end) ?? []), segment]);
  }
  function extend(chain: Position[]): Position[] {
    for (;;) {
      const end = String(chain.at(-1));
      const next = byEnd.get(end)!.find((segment) => unused.delete(segment));
      if (!next) return chain;
      for (const position of (String(next[0]) === end ? next : next.toReversed()).slice(1))
        chain.push(position);
    }
  }
  return segments.flatMap((segment) =>
    unused.delete(segment) ? [extend(extend([...segment]).reverse())] : [],
  );
}

function* stretchesOf(chain: Position[]): Iterable<Position[]> {
  // turf refuses a line that has no length.
  if (chain.every((position) => String(position) === String(chain[0]))) return;
  const line = { type: 'LineString' as const, coordinates: chain };
  const path = simplify(line, { tolerance: TOLERANCE_DEGREES, highQuality: true, mutate: true }).coordinates;
  const toTheMetre = path.map(([lon, lat]): Position => [Number(lon.toFixed(5)), Number(lat.toFixed(5))]);
  for (let i = 0; i < path.length - 1; i += EDGES_PER_STRETCH)
    yield toTheMetre.slice(i, i + EDGES_PER_STRETCH + 1);
}

/** Groups the rows by road and county. Each shape is one stretch of a road. */
export function packRoutes(rows: Iterable<ShapeRow>): Shapes<Road> {
  const roads = new Map<string, { road: Road; paths: number[][] }>();
  for (const { name, county, parts } of rows) {
    const id = stableId('r', county, name);
    if (!roads.has(id)) roads.set(id, { road: { id, name, county }, paths: [] });
    for (const [path] of parts) roads.get(id)!.paths.push(path!);
  }
  const stretches = [...roads.values()].flatMap(({ paths }, label): LooseShape[] =>
    joined(paths.map((path) => decodePath(path, STEPS_PER_DEGREE)))
      .flatMap((chain) => [...stretchesOf(chain)])
      .map((stretch) => ({ label, paths: [encodePath(stretch, STEPS_PER_DEGREE)] })),
  );
  return packShapes(
    [...roads.values()].map(({ road }) => road),
    () => stretches,
  );
}
