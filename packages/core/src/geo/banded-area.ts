import { boundsOf, crossesEastOf, polygonsOf, type Area } from './geometry.ts';
import type { LatLon } from './point.ts';

/** About how many edges in a row one band takes from a stretch of outline. */
const EDGES_PER_BAND = 3;

/** Every ring's positions in a row, each ring closed, and the edges as their place in that row and their polygon. */
function flattened(area: Area): { coords: Float64Array; edges: number[] } {
  const [coords, edges]: [number[], number[]] = [[], []];
  polygonsOf(area).forEach((rings, polygon) => {
    for (const ring of rings.filter(({ length }) => length)) {
      coords.push(ring.at(-1)![0], ring.at(-1)![1]);
      for (const position of ring) {
        if (position[1] !== coords.at(-1)) edges.push(coords.length - 2, polygon);
        coords.push(position[0], position[1]);
      }
    }
  });
  return { coords: Float64Array.from(coords), edges };
}

/** An area cut into horizontal bands, so that a test of a point reads only the few edges at its latitude. */
export class BandedArea {
  readonly #coords: Float64Array;
  /** The edges of each band in turn, and where each band begins among them. */
  readonly #edges: Uint32Array;
  readonly #starts: Uint32Array;
  readonly #south: number;
  readonly #north: number;
  readonly #bandsPerDegree: number;

  constructor(area: Area) {
    const { coords, edges } = flattened(area);
    [, this.#south, , this.#north] = boundsOf(area);
    let climb = 0;
    for (let at = 0; at < edges.length; at += 2)
      climb += Math.abs(coords[edges[at]! + 3]! - coords[edges[at]! + 1]!);
    // Tall edges or wide gaps make for fewer bands, so that no outline can make the index large.
    const span = Math.max(climb, this.#north - this.#south);
    this.#bandsPerDegree = edges.length / 2 / EDGES_PER_BAND / span;
    const bands = Array.from({ length: climb && this.#bandAt(this.#north) + 1 }, (): number[] => []);
    for (let at = 0; at < edges.length; at += 2) {
      const from = this.#bandAt(coords[edges[at]! + 1]!);
      const to = this.#bandAt(coords[edges[at]! + 3]!);
      for (let band = Math.min(from, to); band <= Math.max(from, to); band++)
        bands[band]!.push(edges[at]!, edges[at + 1]!);
    }
    this.#coords = coords;
    this.#starts = new Uint32Array(bands.length + 1);
    bands.forEach(({ length }, band) => (this.#starts[band + 1] = this.#starts[band]! + length));
    this.#edges = new Uint32Array(this.#starts.at(-1)!);
    bands.forEach((own, band) => this.#edges.set(own, this.#starts[band]));
  }

  #bandAt(lat: number): number {
    return Math.floor((lat - this.#south) * this.#bandsPerDegree);
  }

  contains({ lat, lon }: LatLon): boolean {
    if (!(lat >= this.#south && lat < this.#north && this.#edges.length)) return false;
    const [coords, edges, band] = [this.#coords, this.#edges, this.#bandAt(lat)];
    let inside = false;
    for (let at = this.#starts[band]!, end = this.#starts[band + 1]!; at < end; at += 2) {
      // A polygon's edges come together, and being inside any polygon is enough.
      if (inside && edges[at + 1] !== edges[at - 1]) break;
      const a = edges[at]!;
      if (crossesEastOf(lon, lat, coords[a]!, coords[a + 1]!, coords[a + 2]!, coords[a + 3]!))
        inside = !inside;
    }
    return inside;
  }
}

const known = new WeakMap<Area, BandedArea>();

/** Answers as `contains` does, for an area that is asked often. Its index is kept for as long as the area is. */
export function containsIndexed(area: Area, point: LatLon): boolean {
  let banded = known.get(area);
  if (!banded) known.set(area, (banded = new BandedArea(area)));
  return banded.contains(point);
}
