import { shared, sharedCopy, type Shapes } from './shapes.ts';

/**
 * Each polygon cut into horizontal bands, with the runs of its edges that touch each band. A point-in-polygon
 * test then reads one band, not an outline of 45,000 positions. It costs about a byte per position.
 * Core's `BandedArea` cannot serve here: it would copy every zone out of shared memory, into each thread.
 */
export interface Bands {
  /** Each shape's first band, and then the number of bands. */
  firstBands: Uint32Array;
  /** Where each band begins in `runs`, and then where the last one ends. */
  bandStarts: Uint32Array;
  /** Pairs of places in `coords`: the first and the last position of a run. */
  runs: Uint32Array;
}

const EDGES_PER_RUN = 6;

/** Which of a shape's `count` bands holds the latitude `y`, in steps. */
export function bandAt(boxes: Int32Array, shape: number, count: number, y: number): number {
  const south = boxes[4 * shape + 1]!;
  const band = Math.floor(((y - south) * count) / (boxes[4 * shape + 3]! - south + 1));
  return Math.max(0, Math.min(count - 1, band));
}

function forEachEdge(
  { pathStarts, shapeStarts }: Shapes<unknown>,
  shape: number,
  visit: (i: number) => void,
): void {
  for (let path = shapeStarts[shape]!; path < shapeStarts[shape + 1]!; path++) {
    for (let i = pathStarts[path]!; i < pathStarts[path + 1]! - 2; i += 2) visit(i);
  }
}

function runsByBand(shapes: Shapes<unknown>, shape: number): number[][] {
  const { coords, boxes } = shapes;
  let [edges, climb] = [0, 0];
  forEachEdge(shapes, shape, (i) => {
    edges++;
    climb += Math.abs(coords[i + 3]! - coords[i + 1]!);
  });
  // Sized by how often a line across the shape meets its outline, so that no outline can make the index large.
  const crossings = Math.max(1, climb / (boxes[4 * shape + 3]! - boxes[4 * shape + 1]! + 1));
  const bands = Array.from({ length: Math.ceil(edges / crossings / EDGES_PER_RUN) }, (): number[] => []);
  forEachEdge(shapes, shape, (i) => {
    const from = bandAt(boxes, shape, bands.length, coords[i + 1]!);
    const to = bandAt(boxes, shape, bands.length, coords[i + 3]!);
    for (let band = Math.min(from, to); band <= Math.max(from, to); band++) {
      const runs = bands[band]!;
      if (runs.at(-1) === i) runs[runs.length - 1] = i + 2;
      else runs.push(i, i + 2);
    }
  });
  return bands;
}

export function bandsOf(shapes: Shapes<unknown>): Bands {
  const firstBands = shared(Uint32Array, shapes.labelOf.length + 1);
  const [bandStarts, runs] = [[0], [] as number[]];
  for (let shape = 0; shape < shapes.labelOf.length; shape++) {
    for (const band of runsByBand(shapes, shape)) {
      for (const place of band) runs.push(place);
      bandStarts.push(runs.length);
    }
    firstBands[shape + 1] = bandStarts.length - 1;
  }
  return { firstBands, bandStarts: sharedCopy(bandStarts), runs: sharedCopy(runs) };
}
