import { addTo } from '@storm/core/group-by';
import { crossesEastOf, crossingAt, polygonsOf, type Position } from '@storm/core/geo/geometry';
import { columnOf, rowOf, southOf } from '../devices/grid.ts';
import type { Coverage } from '../notice.ts';

type Extent = [west: number, east: number];

/** What one polygon, or one coverage's boxes, hold of one row of the grid. */
interface Strip {
  part: number;
  west: number;
  east: number;
  covers(lat: number, lon: number): boolean;
}

/** Columns `from` to `to` of a row, both included. */
export interface Run {
  row: number;
  from: number;
  to: number;
}

/** Far more than rounding can move a crossing, and far less than a cell. */
const SLACK_DEGREES = 1e-7;

function merged(extents: Extent[], gap = 0): Extent[] {
  const joined: Extent[] = [];
  for (const [west, east] of extents.sort((a, b) => a[0] - b[0])) {
    const last = joined.at(-1);
    if (last && west <= last[1] + gap) last[1] = Math.max(last[1], east);
    else joined.push([west, east]);
  }
  return joined;
}

function edgesByRow(rings: Position[][]): Map<number, [Position, Position][]> {
  const rows = new Map<number, [Position, Position][]>();
  for (const ring of rings) {
    ring.forEach((b, index) => {
      const a = ring.at(index - 1)!;
      if (a[1] === b[1]) return;
      const last = rowOf(Math.max(a[1], b[1]));
      for (let row = rowOf(Math.min(a[1], b[1])); row <= last; row++) addTo(rows, row, [a, b]);
    });
  }
  return rows;
}

/** The even-odd test of `contains`, on only the edges that reach this row. */
function polygonStrip(part: number, row: number, edges: [Position, Position][]): Strip {
  let [west, east] = [Infinity, -Infinity];
  for (const [a, b] of edges) {
    for (const lat of [southOf(row) - SLACK_DEGREES, southOf(row + 1) + SLACK_DEGREES]) {
      const onEdge = Math.max(Math.min(a[1], b[1]), Math.min(Math.max(a[1], b[1]), lat));
      const lon = crossingAt(onEdge, a[0], a[1], b[0], b[1]);
      west = Math.min(west, lon - SLACK_DEGREES);
      east = Math.max(east, lon + SLACK_DEGREES);
    }
  }
  function covers(lat: number, lon: number): boolean {
    let inside = false;
    for (const edge of edges) {
      if (crossesEastOf(lon, lat, edge[0][0], edge[0][1], edge[1][0], edge[1][1])) inside = !inside;
    }
    return inside;
  }
  return { part, west, east, covers };
}

/** The coverages of a notice's parts, cut into the rows of the grid. It says where to read, and who is covered. */
export class CoverIndex {
  readonly #strips = new Map<number, Strip[]>();

  constructor(coverages: readonly Coverage[]) {
    coverages.forEach(({ inside = [] }, part) => {
      for (const rings of inside.flatMap(polygonsOf)) {
        for (const [row, edges] of edgesByRow(rings))
          addTo(this.#strips, row, polygonStrip(part, row, edges));
      }
    });
    // After every polygon, so that the slower tests run only for the places that those leave out.
    coverages.forEach(({ nearby }, part) => nearby && this.#addBoxes(part, nearby));
  }

  #addBoxes(part: number, nearby: NonNullable<Coverage['nearby']>): void {
    const rows = new Map<number, Extent[]>();
    for (const [west, south, east, north] of nearby.boxes) {
      for (let row = rowOf(south); row <= rowOf(north); row++) addTo(rows, row, [west, east]);
    }
    const covers = (lat: number, lon: number): boolean => nearby.covers({ lat, lon });
    for (const [row, extents] of rows) {
      for (const [west, east] of merged(extents)) addTo(this.#strips, row, { part, west, east, covers });
    }
  }

  /** Together they hold every covered place. */
  runs(): Run[] {
    return [...this.#strips].flatMap(([row, strips]) =>
      merged(
        strips.map(({ west, east }) => [columnOf(west), columnOf(east)]),
        1,
      ).map(([from, to]) => ({ row, from, to })),
    );
  }

  partAt(lat: number, lon: number): number | undefined {
    for (const strip of this.#strips.get(rowOf(lat)) ?? []) {
      if (lon >= strip.west && lon <= strip.east && strip.covers(lat, lon)) return strip.part;
    }
    return undefined;
  }
}
