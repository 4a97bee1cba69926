import {
  boundsOf,
  contains,
  polygonsOf,
  toLatLon,
  type Area,
  type Line,
  type Position,
} from '@storm/core/geo/geometry';
import { TimeSlice } from '../runtime/time-slice.ts';
import { BoxIndex } from '../zones/box-index.ts';

/** Neighbouring outlines are simplified apart, which leaves gaps and overlaps narrower than this. */
const SEAM_DEGREES = 0.02;

type Covers = (position: Position) => boolean;

function unionOf(areas: Area[]): Covers {
  const polygons = areas.flatMap(polygonsOf).map((coordinates): Area => ({ type: 'Polygon', coordinates }));
  const index = new BoxIndex(polygons, boundsOf);
  return (position) => {
    const point = toLatLon(position);
    return index.around(point).some((polygon) => contains(polygon, point));
  };
}

function isSeam([ax, ay]: Position, [bx, by]: Position, covers: Covers): boolean {
  const scale = SEAM_DEGREES / (Math.hypot(bx - ax, by - ay) || 1);
  const [x, y, east, north] = [(ax + bx) / 2, (ay + by) / 2, (ay - by) * scale, (bx - ax) * scale];
  return covers([x + east, y + north]) && covers([x - east, y - north]);
}

function withoutSeams(ring: Position[], covers: Covers): Position[][] {
  const lines: Position[][] = [];
  for (let at = 1; at < ring.length; at++) {
    const [from, to] = [ring[at - 1]!, ring[at]!];
    if (isSeam(from, to, covers)) continue;
    if (lines.at(-1)?.at(-1) === from) lines.at(-1)!.push(to);
    else lines.push([from, to]);
  }
  return lines;
}

/** Each area's share of the line around all of them. Drawn zone by zone, a hurricane warning is a net. */
export async function outerEdges(areas: Area[], slice = new TimeSlice()): Promise<Line[]> {
  const covers = unionOf(areas);
  const edges: Line[] = [];
  for (const area of areas) {
    if (slice.isOver) await slice.yield();
    const coordinates = polygonsOf(area).flatMap((rings) =>
      rings.flatMap((ring) => withoutSeams(ring, covers)),
    );
    edges.push({ type: 'MultiLineString', coordinates });
  }
  return edges;
}
