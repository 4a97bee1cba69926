// The highways, as stretches from one junction to the next.
import { decodePath, type EncodedPath } from '../evac/path-codec.ts';
import { toLatLon, type Position } from '../geo/geometry.ts';
import { distanceKm } from '../geo/point.ts';

/** About 10 m. */
export const WAY_STEPS_PER_DEGREE = 10_000;

/** Its path runs the way that is signed north, or east. A road with no number has an empty name. */
export type PackedWay = [road: string, signed: 'north' | 'east', kph: number, path: EncodedPath];

export interface Way {
  road: string;
  signed: PackedWay[1];
  /** In usual traffic. */
  kph: number;
  path: Position[];
  /** From its start to each of its positions. */
  kmTo: number[];
  km: number;
}

export function unpackWay([road, signed, kph, packed]: PackedWay): Way {
  const path = decodePath(packed, WAY_STEPS_PER_DEGREE);
  let km = 0;
  const kmTo = path.map(
    (position, at) => (km += distanceKm(toLatLon(path[at - 1] ?? position), toLatLon(position))),
  );
  return { road, signed, kph, path, kmTo, km };
}

/** A way, or a part of one, as it is driven. Against the way's own direction, `toKm` is the smaller. */
export interface Pass {
  way: Way;
  fromKm: number;
  toKm: number;
}

export const HEADINGS = ['north', 'south', 'east', 'west'] as const;
export type Heading = (typeof HEADINGS)[number];

/** As on the road's signs, which on I-75 say south all the way east across the Everglades. */
export function headingOf({ way, fromKm, toKm }: Pass): Heading {
  if (toKm >= fromKm) return way.signed;
  return way.signed === 'north' ? 'south' : 'west';
}

export const kmOf = ({ fromKm, toKm }: Pass): number => Math.abs(toKm - fromKm);
export const hoursOf = (pass: Pass): number => kmOf(pass) / pass.way.kph;

const toStep = (degrees: number): number => Math.round(degrees * WAY_STEPS_PER_DEGREE) / WAY_STEPS_PER_DEGREE;

export function positionAt({ path, kmTo }: Way, km: number): Position {
  const next = kmTo.findIndex((each) => each >= km);
  if (next < 0) return path.at(-1)!;
  if (kmTo[next] === km) return path[next]!;
  const [from, to] = [path[next - 1]!, path[next]!];
  const share = (km - kmTo[next - 1]!) / (kmTo[next]! - kmTo[next - 1]!);
  return [toStep(from[0] + share * (to[0] - from[0])), toStep(from[1] + share * (to[1] - from[1]))];
}

/** Every position of a pass but its first, which is the last of the pass before it. */
export function positionsOf({ way, fromKm, toKm }: Pass): Position[] {
  const [low, high] = [Math.min(fromKm, toKm), Math.max(fromKm, toKm)];
  const between = way.path.filter((_, at) => way.kmTo[at]! > low && way.kmTo[at]! < high);
  if (toKm < fromKm) between.reverse();
  between.push(positionAt(way, toKm));
  return between;
}
