import type { EncodedPath } from '@storm/core/evac/path-codec';
import type { Bounds, Position } from '@storm/core/geo/geometry';
import Flatbush from 'flatbush';
import { STEPS_PER_DEGREE } from '../fdem/steps.ts';

/**
 * Polygons or lines in flat arrays: 8 bytes a position, against about 80 as GeoJSON. The arrays are in shared
 * memory, so the worker that builds them, the thread that answers and the workers that cut tiles hold one copy.
 */
export interface Shapes<Label> {
  /** Longitude and latitude in turn, in steps of `STEPS_PER_DEGREE`. */
  coords: Int32Array;
  /** Where each path begins in `coords`, and then where the last one ends. */
  pathStarts: Uint32Array;
  /** Each shape's first path, and then the number of paths. */
  shapeStarts: Uint32Array;
  /** West, south, east and north of each shape, in steps. */
  boxes: Int32Array;
  /** Each shape's place in `labels`. */
  labelOf: Uint32Array;
  labels: Label[];
  /** A Flatbush of `boxes`. */
  tree: ArrayBufferLike;
}

export function shared<Array>(Type: new (buffer: SharedArrayBuffer) => Array, length: number): Array {
  return new Type(new SharedArrayBuffer(4 * length));
}

export function sharedCopy(values: readonly number[]): Uint32Array {
  const copy = shared(Uint32Array, values.length);
  copy.set(values);
  return copy;
}

export interface LooseShape {
  label: number;
  paths: EncodedPath[];
}

/** `each` is walked twice, to measure and then to fill, so that the loose shapes are never all in memory. */
export function packShapes<Label>(labels: Label[], each: () => Iterable<LooseShape>): Shapes<Label> {
  const [pathStarts, shapeStarts, labelOf] = [[0], [0], [] as number[]];
  for (const { label, paths } of each()) {
    for (const path of paths) pathStarts.push(pathStarts.at(-1)! + path.length);
    shapeStarts.push(pathStarts.length - 1);
    labelOf.push(label);
  }
  const coords = shared(Int32Array, pathStarts.at(-1)!);
  const boxes = shared(Int32Array, 4 * labelOf.length);
  const tree = new Flatbush(labelOf.length, 8, Int32Array, SharedArrayBuffer);
  let at = 0;
  for (const { paths } of each()) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const path of paths) {
      for (let i = 0, x = 0, y = 0; i < path.length; i += 2) {
        coords[at++] = x += path[i]!;
        coords[at++] = y += path[i + 1]!;
        west = Math.min(west, x);
        south = Math.min(south, y);
        east = Math.max(east, x);
        north = Math.max(north, y);
      }
    }
    boxes.set([west, south, east, north], 4 * tree.add(west, south, east, north));
  }
  tree.finish();
  return {
    coords,
    pathStarts: sharedCopy(pathStarts),
    shapeStarts: sharedCopy(shapeStarts),
    boxes,
    labelOf: sharedCopy(labelOf),
    labels,
    tree: tree.data,
  };
}

export const treeOf = (shapes: Shapes<unknown>): Flatbush => Flatbush.from(shapes.tree as ArrayBuffer);

export const inSteps = (bounds: Bounds): Bounds =>
  bounds.map((degrees) => degrees * STEPS_PER_DEGREE) as Bounds;

export interface Detail {
  /** Positions closer than this to the last one are skipped. */
  finestDegrees?: number;
  /** What lies outside this box may be cut short, without changing anything inside it. */
  within?: Bounds;
}

/** A shape's paths as GeoJSON positions. */
export function unpack(
  { coords, pathStarts, shapeStarts }: Shapes<unknown>,
  shape: number,
  { finestDegrees = 0, within = [-180, -90, 180, 90] }: Detail = {},
): Position[][] {
  const finest = finestDegrees * STEPS_PER_DEGREE;
  const [west, south, east, north] = inSteps(within);
  const sidesBeyond = (i: number): number =>
    +(coords[i]! < west) |
    (+(coords[i]! > east) << 1) |
    (+(coords[i + 1]! < south) << 2) |
    (+(coords[i + 1]! > north) << 3);
  const paths: Position[][] = [];
  for (let path = shapeStarts[shape]!; path < shapeStarts[shape + 1]!; path++) {
    const [first, last] = [pathStarts[path]!, pathStarts[path + 1]! - 2];
    const positions: Position[] = [];
    for (let i = first, kept = first; i <= last; i += 2) {
      if (i !== first && i !== last) {
        if (
          Math.abs(coords[i]! - coords[kept]!) < finest &&
          Math.abs(coords[i + 1]! - coords[kept + 1]!) < finest
        )
          continue;
        if (sidesBeyond(kept) & sidesBeyond(i) & sidesBeyond(i + 2)) continue;
      }
      positions.push([coords[i]! / STEPS_PER_DEGREE, coords[i + 1]! / STEPS_PER_DEGREE]);
      kept = i;
    }
    paths.push(positions);
  }
  return paths;
}
