import type { RadarProduct } from '@storm/core/radar/frame';
import type { Projection } from './projection.ts';

/** One level (see `@storm/core/radar/levels`) for each cell, row after row. */
export interface Raster {
  width: number;
  height: number;
  levels: Uint8Array;
}

export interface Grid<Where extends Projection = Projection> extends Raster {
  product: RadarProduct;
  projection: Where;
}

export interface TimedGrid extends Grid {
  validAt: number;
}

/** How many cells of a raster, each way, make one cell of its overview. */
export const OVERVIEW_FACTOR = 4;

/** A smaller copy that keeps the strongest level of each patch, so that no storm vanishes on zooming out. */
export function overviewOf(source: Raster): Raster {
  const [width, height] = [
    Math.ceil(source.width / OVERVIEW_FACTOR),
    Math.ceil(source.height / OVERVIEW_FACTOR),
  ];
  const levels = new Uint8Array(width * height);
  const line = new Uint8Array(width * OVERVIEW_FACTOR);
  const patches = new Int32Array(line.buffer);
  for (let row = 0; row < source.height; row++) {
    line.set(source.levels.subarray(row * source.width, (row + 1) * source.width));
    for (let col = 0, at = Math.floor(row / OVERVIEW_FACTOR) * width; col < width; col++, at++) {
      const four = patches[col]!;
      if (four === Math.imul(levels[at]!, 0x01010101)) continue;
      levels[at] = Math.max(levels[at]!, four & 255, (four >> 8) & 255, (four >> 16) & 255, four >>> 24);
    }
  }
  return { width, height, levels };
}
