import type { Field } from './field.ts';

/** Strengths are compared within squares of twice this many cells a side, which overlap by half. */
const TILE = 128;
const BINS_PER_LEVEL = 4;
const BINS = 256 * BINS_PER_LEVEL;

const binOf = (value: number): number => Math.max(0, Math.min(BINS - 1, (value * BINS_PER_LEVEL) | 0));
const cornersAlong = (cells: number): number => Math.ceil(cells / TILE) + 1;

/** For each corner of the tiles, how many cells of the four tiles around it have each strength. */
export function countStrengths({ width, height, values }: Field): Uint32Array {
  const across = cornersAlong(width);
  const counts = new Uint32Array(across * cornersAlong(height) * BINS);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const bin = binOf(values[at]!);
      if (bin === 0) continue;
      const upper = (((y / TILE) | 0) * across + ((x / TILE) | 0)) * BINS + bin;
      const lower = upper + across * BINS;
      counts[upper]!++;
      counts[upper + BINS]!++;
      counts[lower]!++;
      counts[lower + BINS]!++;
    }
  }
  return counts;
}

/** For each corner and strength in `counts`, the strength that has the same rank in `wanted`. */
function sameRanks(counts: Uint32Array, wanted: Uint32Array): Float32Array {
  const matched = new Float32Array(counts.length);
  for (let corner = 0; corner < counts.length; corner += BINS) {
    for (let bin = BINS - 1, target = BINS, seen = 0, covered = 0; bin > 0; bin--) {
      const rank = seen + counts[corner + bin]! / 2;
      while (target > 0 && covered <= rank) covered += wanted[corner + --target]!;
      matched[corner + bin] = target / BINS_PER_LEVEL;
      seen += counts[corner + bin]!;
    }
  }
  return matched;
}

/**
 * Gives a smoothed picture back the strengths that were observed, the strongest to the strongest. Doing so
 * locally keeps a lone thunderstorm from losing its core to a broad rain area far away.
 */
export function restoreStrengths(field: Field, observed: Uint32Array): void {
  const { width, height, values } = field;
  const across = cornersAlong(width);
  const matched = sameRanks(countStrengths(field), observed);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const upper = (((y / TILE) | 0) * across + ((x / TILE) | 0)) * BINS + binOf(values[at]!);
      const lower = upper + across * BINS;
      const rightward = (x % TILE) / TILE;
      const above = matched[upper]! + (matched[upper + BINS]! - matched[upper]!) * rightward;
      const below = matched[lower]! + (matched[lower + BINS]! - matched[lower]!) * rightward;
      values[at] = above + ((below - above) * (y % TILE)) / TILE;
    }
  }
}
