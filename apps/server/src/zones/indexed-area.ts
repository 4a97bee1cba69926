import {
  boundsAround,
  boundsOf,
  nearestOn,
  polygonsOf,
  type Area,
  type Position,
} from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import Flatbush from 'flatbush';

const EDGES_PER_PIECE = 16;

interface Piece {
  polygon: number;
  path: Position[];
}

function piecesOf(ring: Position[], polygon: number): Piece[] {
  const closed = [...ring, ...ring.slice(0, 1)];
  return Array.from({ length: Math.ceil(ring.length / EDGES_PER_PIECE) }, (_, piece) => ({
    polygon,
    path: closed.slice(piece * EDGES_PER_PIECE, (piece + 1) * EDGES_PER_PIECE + 1),
  }));
}

/** Whether a line due east from the point crosses the path an odd number of times. */
function crossesOddly(path: Position[], { lat, lon }: LatLon): boolean {
  let isOdd = false;
  for (let at = 1; at < path.length; at++) {
    const a = path[at - 1]!;
    const b = path[at]!;
    if (a[1] > lat === b[1] > lat) continue;
    if (lon < a[0] + ((lat - a[1]) / (b[1] - a[1])) * (b[0] - a[0])) isOdd = !isOdd;
  }
  return isOdd;
}

/**
 * Answers as `contains` and `nearestOn` do, from the few edges that matter. A coastal zone has thousands of
 * islets, and a warning asks about every phone along it.
 */
class IndexedArea {
  readonly #pieces: Piece[];
  /** Each piece's bounds, four numbers in a row. */
  readonly #boxes: Float64Array;
  readonly #index: Flatbush | undefined;

  constructor(area: Area) {
    this.#pieces = polygonsOf(area).flatMap((rings, polygon) =>
      rings.flatMap((ring) => piecesOf(ring, polygon)),
    );
    const boxes = this.#pieces.map(({ path }) => boundsOf({ type: 'LineString', coordinates: path }));
    this.#boxes = Float64Array.from(boxes.flat());
    if (!boxes.length) return;
    this.#index = new Flatbush(boxes.length);
    for (const box of boxes) this.#index.add(...box);
    this.#index.finish();
  }

  contains(point: LatLon): boolean {
    const around: number[] = [];
    const boxes = this.#boxes;
    const { lat, lon } = point;
    // Most areas have a few dozen pieces, where a plain pass is quicker than the tree.
    for (let box = 0; box < boxes.length; box += 4) {
      if (boxes[box + 1]! > lat || boxes[box + 3]! < lat || boxes[box + 2]! < lon) continue;
      const { polygon, path } = this.#pieces[box / 4]!;
      if (!crossesOddly(path, point)) continue;
      const at = around.indexOf(polygon);
      if (at === -1) around.push(polygon);
      else around.splice(at, 1);
    }
    return around.length > 0;
  }

  isWithin(km: number, point: LatLon): boolean {
    return this.contains(point) || this.distanceKm(point, km) <= km;
  }

  /** To its outline. Infinity if that is further than `reachKm`. */
  distanceKm(point: LatLon, reachKm: number): number {
    const nearestOf = (found: number[] = []): number =>
      nearestOn({ type: 'MultiLineString', coordinates: found.map((at) => this.#pieces[at]!.path) }, point)
        .distanceKm;
    // The piece with the nearest box need not be the nearest, but nothing beyond it can be.
    const boundKm = Math.min(reachKm, nearestOf(this.#index?.neighbors(point.lon, point.lat, 1)));
    const km = nearestOf(this.#index?.search(...boundsAround(point, 1.001 * boundKm)));
    return km <= reachKm ? km : Infinity;
  }
}

const indexes = new WeakMap<Area, IndexedArea>();

/** Built on first use, and kept for as long as the area is. */
export function indexed(area: Area): IndexedArea {
  let index = indexes.get(area);
  if (!index) indexes.set(area, (index = new IndexedArea(area)));
  return index;
}
