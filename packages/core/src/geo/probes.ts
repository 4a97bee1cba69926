import { edgesMeet, toLatLon, type Edge } from './geometry.ts';
import type { LatLon } from './point.ts';

/** About a millimetre. */
const STEP_DEGREES = 1e-8;

/** How far along `edge`, from 0 to 1, `other` crosses it. Not a number if they run together. */
function crossingOf([a, b]: Edge, [c, d]: Edge): number {
  const [east, north] = [d[0] - c[0], d[1] - c[1]];
  return ((c[0] - a[0]) * north - (c[1] - a[1]) * east) / ((b[0] - a[0]) * north - (b[1] - a[1]) * east);
}

/** A point on either side of each piece into which `others` cut an edge: one in every patch that it borders. */
export function pointsBeside(edge: Edge, others: Edge[]): LatLon[] {
  const [[x, y], to] = edge;
  const [east, north] = [to[0] - x, to[1] - y];
  const aside = STEP_DEGREES / Math.hypot(east, north);
  if (aside === Infinity) return [];
  const crossings = others.filter((other) => edgesMeet(edge, other)).map((other) => crossingOf(edge, other));
  const cuts = [0, ...crossings.filter((cut) => cut > 0 && cut < 1).sort((a, b) => a - b), 1];
  return cuts.slice(1).flatMap((cut, before) => {
    const middle = (cuts[before]! + cut) / 2;
    return [aside, -aside].map((side) =>
      toLatLon([x + middle * east - side * north, y + middle * north + side * east]),
    );
  });
}
