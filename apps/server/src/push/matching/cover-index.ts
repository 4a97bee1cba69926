import { addTo } from '@storm/core/group-by';
import { BandedArea } from '@storm/core/geo/banded-area';
import { crossingAt, polygonsOf, type Position } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { columnOf, rowOf, southOf } from '../devices/grid.ts';
import type { Coverage } from '../notice.ts';

type Extent = [west: number, east: number];

/** What one polygon, or one coverage's boxes, hold of one row of the grid. */
interface Strip {
  part: number;
  west: number;
  east: number;
  covers(point: LatLon): boolean;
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

/** How far a polygon reaches west and east in each row of the grid. */
function extentsByRow(rings: Position[][]): Map<number, Extent> {
  const rows = new Map<number, Extent>();
  for (const ring of rings) {
    ring.forEach((b, index) => {
      const a = ring.at(index - 1)!;
      if (a[1] === b[1]) return;
      const [south, north] = [Math.min(a[1], b[1]), Math.max(a[1], b[1])];
      for (let row = rowOf(south); row <= rowOf(north); row++) {
        const crossings = [southOf(row) - SLACK_DEGREES, southOf(row + 1) + SLACK_DEGREES].map((lat) =>
          crossingAt(Math.max(south, Math.min(north, lat)), a[0], a[1], b[0], b[1]),
        );
        const ends = [...crossings, ...(rows.get(row) ?? [])];
        rows.set(row, [Math.min(...ends), Math.max(...ends)]);
      }
    });
  }
  return rows;
}

/** The coverages of a notice's parts, cut into the rows of the grid. It says where to read, and who is covered. */
export class CoverIndex {
  readonly #strips = new Map<number, Strip[]>();

  constructor(coverages: readonly Coverage[]) {
    coverages.forEach(({ inside = [] }, part) => {
      for (const rings of inside.flatMap(polygonsOf)) {
        const polygon = new BandedArea({ type: 'Polygon', coordinates: rings });
        const covers = (point: LatLon): boolean => polygon.contains(point);
        for (const [row, [west, east]] of extentsByRow(rings))
          addTo(this.#strips, row, { part, west: west - SLACK_DEGREES, east: east + SLACK_DEGREES, covers });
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
    const covers = (point: LatLon): boolean => nearby.covers(point);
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
      if (lon >= strip.west && lon <= strip.east && strip.covers({ lat, lon })) return strip.part;
    }
    return undefined;
  }
}
