import type { RadarProduct } from '@storm/core/radar/frame';
import type { Projection } from '../../formats/projection.ts';

export type Product = RadarProduct | 'infrared' | 'rain';

/** One level (see `@storm/core/radar/levels`) for each cell, row after row. */
export interface Raster {
  width: number;
  height: number;
  levels: Uint8Array;
}

export interface Grid<Where extends Projection = Projection> extends Raster {
  product: Product;
  projection: Where;
}

export interface TimedGrid extends Grid {
  validAt: number;
}
