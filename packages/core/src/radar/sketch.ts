// A coarse picture of the newest frame over Florida, small enough for a phone to keep for when it has no signal.
import { z } from 'zod';
import { Freshness } from '../freshness.ts';
import type { Area, Position } from '../geo/geometry.ts';
import { Instant } from '../time.ts';
import { dbzOfLevel, levelOfDbz, NO_COVERAGE, NO_ECHO } from './levels.ts';

const WEAKEST_DBZ = 10;
const STEP_DBZ = 5;

export const Sketch = z.object({
  validTime: Instant,
  north: z.number(),
  west: z.number(),
  stepDegrees: z.number(),
  rows: z
    .array(z.array(z.number().int()))
    .describe(
      'From the north. Each is pairs of a level and how many cells have it: 0 is no coverage, 1 no echo, and any other (level - 66) / 2 dBZ.',
    ),
});
export type Sketch = z.infer<typeof Sketch>;

export const SketchReply = z.object({ sketch: Sketch.nullable(), freshness: Freshness });
export type SketchReply = z.infer<typeof SketchReply>;

function coarsen(level: number): number {
  if (level === NO_COVERAGE) return level;
  const dbz = dbzOfLevel(level);
  return dbz < WEAKEST_DBZ ? NO_ECHO : levelOfDbz(Math.floor(dbz / STEP_DBZ) * STEP_DBZ);
}

export function sketchRow(levels: Uint8Array): number[] {
  const runs: number[] = [];
  for (const level of levels.map(coarsen)) {
    if (runs.at(-2) === level) runs[runs.length - 1]!++;
    else runs.push(level, 1);
  }
  return runs;
}

function ring(west: number, south: number, east: number, north: number): Position[] {
  return [
    [west, north],
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
}

/** One shape for each band of 5 dBZ, named by its lower edge. The shape with no `dbz` is all that radar did not see. */
export function shapesOf({ north, west, stepDegrees, rows }: Sketch): { dbz: number | null; area: Area }[] {
  const polygons = new Map<number, Position[][][]>([[NO_COVERAGE, []]]);
  let east = west;
  rows.forEach((runs, row) => {
    const top = north - row * stepDegrees;
    east = west;
    for (let at = 0; at < runs.length; at += 2) {
      const [level, from] = [runs[at]!, east];
      east += runs[at + 1]! * stepDegrees;
      if (level === NO_ECHO) continue;
      if (!polygons.has(level)) polygons.set(level, []);
      polygons.get(level)!.push([ring(from, top - stepDegrees, east, top)]);
    }
  });
  const sketched = ring(west, north - rows.length * stepDegrees, east, north);
  polygons.get(NO_COVERAGE)!.push([ring(-180, -85, 180, 85), sketched.reverse()]);
  return [...polygons].map(([level, coordinates]) => ({
    dbz: level === NO_COVERAGE ? null : dbzOfLevel(level),
    area: { type: 'MultiPolygon', coordinates },
  }));
}
