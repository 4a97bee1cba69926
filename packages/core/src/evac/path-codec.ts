import type { Position } from '../geo/geometry.ts';

/** Whole steps of longitude and latitude in turn, each from the last: a quarter of GeoJSON's size. */
export type EncodedPath = number[];

export function encodePath(path: readonly Position[], stepsPerDegree: number): EncodedPath {
  const steps: EncodedPath = [];
  let [x, y] = [0, 0];
  for (const [lon, lat] of path) {
    const east = Math.round(lon * stepsPerDegree) - x;
    const north = Math.round(lat * stepsPerDegree) - y;
    steps.push(east, north);
    x += east;
    y += north;
  }
  return steps;
}

export function decodePath(steps: EncodedPath, stepsPerDegree: number): Position[] {
  const path: Position[] = [];
  for (let i = 0, x = 0, y = 0; i < steps.length; i += 2) {
    x += steps[i]!;
    y += steps[i + 1]!;
    path.push([x / stepsPerDegree, y / stepsPerDegree]);
  }
  return path;
}
