// How each product is drawn.
import { dbzOfLevel, levelOfDbz, NO_COVERAGE, NO_ECHO, velocityOfLevel } from '@storm/core/radar/levels';
import { channelsOf, colorAt, NO_COVERAGE_COLOR, PALETTES, type Palette } from '@storm/core/radar/palette';
import { celsiusOfLevel, INFRARED_COLORS } from '@storm/core/satellite/infrared';
import { paletteChunks } from '../../formats/png.ts';
import type { Product } from '../grid/grid.ts';
import type { Header } from '../grid/pack.ts';

export interface Blending {
  /** Blending starts from this level at the edge of an echo, which rounds the edge off. */
  floor: number;
  /** The weakest level that is drawn. With 0, cells are not blended. */
  weakest: number;
}

const MOSAIC: Blending = { floor: levelOfDbz(0), weakest: levelOfDbz(6) };
/** A single radar's scans are not cleaned of insects and ground clutter, which are mostly this weak. */
const SCAN: Blending = { ...MOSAIC, weakest: levelOfDbz(10) };
const CLOUD: Blending = { floor: NO_ECHO, weakest: NO_ECHO + 1 };
/** Blending velocity would average away the opposite winds that mark a rotation. */
const SHARP: Blending = { floor: 0, weakest: 0 };

export function blendingOf({ product, projection }: Header): Blending {
  if (product === 'reflectivity') return projection.kind === 'polar' ? SCAN : MOSAIC;
  return product === 'infrared' ? CLOUD : SHARP;
}

const CLEAR = [0, 0, 0, 0];
const COLOR_OF: Record<Product, (level: number, palette: Palette) => number[]> = {
  reflectivity: (level, palette) => colorAt(PALETTES.reflectivity[palette], dbzOfLevel(level)),
  velocity: (level, palette) => colorAt(PALETTES.velocity[palette], velocityOfLevel(level)),
  infrared: (level) => colorAt(INFRARED_COLORS, celsiusOfLevel(level)),
  // Kept for its numbers. No route lists its tiles.
  rain: () => CLEAR,
};

const palettes = new Map<string, Buffer>();

/** A tile's pixels are levels, so a palette is only a table of colours in front of them. */
export function paletteOf(product: Product, palette: Palette): Buffer {
  const key = `${product} ${palette}`;
  if (!palettes.has(key)) {
    const colors = Array.from({ length: 256 }, (_, level) => COLOR_OF[product](level, palette));
    colors[NO_COVERAGE] = channelsOf(NO_COVERAGE_COLOR);
    colors[NO_ECHO] = CLEAR;
    palettes.set(key, paletteChunks(colors));
  }
  return palettes.get(key)!;
}
