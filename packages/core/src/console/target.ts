import { z } from 'zod';
import { toPosition, type Area } from '../geo/geometry.ts';
import { LatLon } from '../geo/point.ts';

const MOST_CORNERS = 100;
/** About a tenth of a square kilometre. Anything less is a line or a slip of the mouse. */
const LEAST_SQUARE_DEGREES = 1e-5;

type Edge = [LatLon, LatLon];

/** Positive if `c` lies to the left of the line from `a` to `b`. */
const sideOf = (a: LatLon, b: LatLon, c: LatLon): number =>
  (b.lon - a.lon) * (c.lat - a.lat) - (b.lat - a.lat) * (c.lon - a.lon);

export function edgesOf(corners: readonly LatLon[]): Edge[] {
  return corners.map((corner, index) => [corner, corners[(index + 1) % corners.length]!]);
}

export function cross([a, b]: Edge, [c, d]: Edge): boolean {
  return sideOf(a, b, c) * sideOf(a, b, d) < 0 && sideOf(c, d, a) * sideOf(c, d, b) < 0;
}

function problemWith(corners: LatLon[]): string | undefined {
  if (corners.length < 3) return 'Draw at least three corners on the map.';
  if (corners.length > MOST_CORNERS) return `Use at most ${MOST_CORNERS} corners.`;
  const edges = edgesOf(corners);
  if (edges.some((edge) => edges.some((other) => cross(edge, other)))) {
    return 'The outline crosses itself. Move or remove a corner.';
  }
  const size = edges.reduce((sum, [a, b]) => sum + sideOf(corners[0]!, a, b), 0) / 2;
  return Math.abs(size) < LEAST_SQUARE_DEGREES
    ? 'The outline encloses nothing. Draw a wider one.'
    : undefined;
}

export const CountyFips = z.string({ error: 'Choose a county.' }).regex(/^12\d{3}$/, 'Choose a county.');

/** Whom an update is for. The whole state has to be asked for by name: no empty area stands for it. */
export const Target = z.discriminatedUnion(
  'kind',
  [
    z.object({ kind: z.literal('state') }),
    z.object({
      kind: z.literal('counties'),
      counties: z.array(CountyFips).min(1, 'Choose at least one county.').max(67),
    }),
    z.object({
      kind: z.literal('polygon'),
      corners: z.array(LatLon).superRefine((corners, check) => {
        const problem = problemWith(corners);
        if (problem) check.addIssue(problem);
      }),
    }),
  ],
  { error: 'Choose the state, counties or a drawn area.' },
);
export type Target = z.infer<typeof Target>;

export function polygonThrough(corners: readonly LatLon[]): Area {
  return { type: 'Polygon', coordinates: [[...corners, corners[0]!].map(toPosition)] };
}
