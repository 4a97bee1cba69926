import { RADIANS_PER_DEGREE } from '@storm/core/geo/point';
import type { RadarProduct } from '@storm/core/radar/frame';
import { dbzOfLevel, levelOfDbz, NO_COVERAGE, NO_ECHO, velocityOfLevel } from '@storm/core/radar/levels';
import { channelsOf, colorAt, NO_COVERAGE_COLOR, PALETTES, type Palette } from '@storm/core/radar/palette';
import { OVERVIEW_FACTOR, type Raster } from '../grid/grid.ts';
import type { PackedFrame, Window } from '../grid/packed-frame.ts';
import { locate, type Cells } from '../grid/projection.ts';
import { encodePng, paletteChunks } from './png.ts';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

const SIDE = 256;
const ROW_BYTES = SIDE + 1;
const HATCH_SPACING = 8;

/** A tile's pixels are levels, so a palette is only a table of colours in front of them. */
function paletteOf(product: RadarProduct, palette: Palette): Buffer {
  const valueOf = product === 'velocity' ? velocityOfLevel : dbzOfLevel;
  const colors = Array.from({ length: 256 }, (_, level) =>
    colorAt(PALETTES[product][palette], valueOf(level)),
  );
  colors[NO_COVERAGE] = channelsOf(NO_COVERAGE_COLOR);
  colors[NO_ECHO] = [0, 0, 0, 0];
  return paletteChunks(colors);
}

const palettes = new Map<string, Buffer>();

/** Blending starts from here at the edge of an echo, which rounds the edge off. */
const FLOOR = levelOfDbz(0);
const WEAKEST_DRAWN = levelOfDbz(6);
/** A single radar's scans are not cleaned of insects and ground clutter, which are mostly this weak. */
const WEAKEST_IN_SCAN = levelOfDbz(10);

// Rendering is synchronous, so one set of buffers serves every tile.
const cells: Cells = { cols: new Float32Array(SIDE * SIDE), rows: new Float32Array(SIDE * SIDE) };
const pixels = new Uint8Array(SIDE * ROW_BYTES);

function locatePixels(frame: PackedFrame, { z, x, y }: Tile): void {
  const [lats, lons]: [number[], number[]] = [[], []];
  for (let pixel = 0.5; pixel < SIDE; pixel++) {
    lons.push(((x + pixel / SIDE) / 2 ** z) * 360 - 180);
    lats.push(Math.atan(Math.sinh(Math.PI * (1 - (2 * (y + pixel / SIDE)) / 2 ** z))) / RADIANS_PER_DEGREE);
  }
  locate(frame.header.projection, lats, lons, cells);
}

/** The coarsest scale that still has about a cell for each pixel. */
function scaleFor({ header }: PackedFrame): number {
  const middle = (SIDE * SIDE + SIDE) / 2;
  const cellsPerPixel = Math.abs(cells.cols[middle + 1]! - cells.cols[middle]!);
  const scale = Math.floor(Math.log(1.5 * cellsPerPixel) / Math.log(OVERVIEW_FACTOR));
  return Math.max(0, Math.min(scale || 0, header.scales.length - 1));
}

/** The cells that the tile's pixels touch, with a margin to blend from. */
function windowOf(frame: PackedFrame, scale: number): Window {
  const { cols, rows } = cells;
  const { width, height } = frame.header.scales[0]!;
  let [west, east, first, last] = [width, 0, height, 0];
  for (let at = 0; at < cols.length; at++) {
    const col = cols[at]!;
    const row = rows[at]!;
    if (!(col >= 0 && col < width && row >= 0 && row < height)) continue;
    if (col < west) west = col;
    if (col > east) east = col;
    if (row < first) first = row;
    if (row > last) last = row;
  }
  const cellOf = (position: number): number => Math.floor(position / OVERVIEW_FACTOR ** scale);
  const [left, top] = [cellOf(west) - 1, cellOf(first) - 1];
  return {
    left,
    top,
    width: Math.max(0, cellOf(east) + 2 - left),
    height: Math.max(0, cellOf(last) + 2 - top),
  };
}

function paint(
  { levels, width, height }: Raster,
  { left, top }: Window,
  shrink: number,
  weakest: number | undefined,
): void {
  const { cols, rows } = cells;
  for (let y = 0; y < SIDE; y++) {
    for (let x = 0, at = y * SIDE, to = y * ROW_BYTES + 1; x < SIDE; x++, at++, to++) {
      const col = cols[at]! * shrink - left;
      const row = rows[at]! * shrink - top;
      const isInside = col >= 1 && col < width - 1 && row >= 1 && row < height - 1;
      const nearest = isInside ? levels[(row | 0) * width + (col | 0)]! : NO_COVERAGE;
      if (nearest === NO_COVERAGE) {
        pixels[to] = (x + y) % HATCH_SPACING ? NO_ECHO : NO_COVERAGE;
        continue;
      }
      if (weakest === undefined) {
        pixels[to] = nearest;
        continue;
      }
      const corner = ((row - 0.5) | 0) * width + ((col - 0.5) | 0);
      const a = levels[corner]!;
      const b = levels[corner + 1]!;
      const c = levels[corner + width]!;
      const d = levels[corner + width + 1]!;
      if ((a | b | c | d) <= NO_ECHO) {
        pixels[to] = NO_ECHO;
        continue;
      }
      // A neighbour that no radar sees must not pull an echo down.
      const across = col - 0.5 - ((col - 0.5) | 0);
      const down = row - 0.5 - ((row - 0.5) | 0);
      const upper = Math.max(a || nearest, FLOOR) * (1 - across) + Math.max(b || nearest, FLOOR) * across;
      const lower = Math.max(c || nearest, FLOOR) * (1 - across) + Math.max(d || nearest, FLOOR) * across;
      // Whole dBZ look the same as halves and make a much smaller file.
      const level = (upper + (lower - upper) * down + 1) & ~1;
      pixels[to] = level < weakest ? NO_ECHO : Math.min(level, 254);
    }
  }
}

/** Draws a Web Mercator tile as a PNG. Reflectivity is blended between cells, and velocity is not. */
export function renderTile(frame: PackedFrame, tile: Tile, palette: Palette): Buffer {
  const { product, projection } = frame.header;
  locatePixels(frame, tile);
  const scale = scaleFor(frame);
  const window = windowOf(frame, scale);
  // Blending velocity would average away the opposite winds that mark a rotation.
  const weakest =
    product === 'velocity' ? undefined : projection.kind === 'polar' ? WEAKEST_IN_SCAN : WEAKEST_DRAWN;
  paint(frame.read(window, scale), window, 1 / OVERVIEW_FACTOR ** scale, weakest);

  const key = `${product} ${palette}`;
  if (!palettes.has(key)) palettes.set(key, paletteOf(product, palette));
  return encodePng({ width: SIDE, height: SIDE, bits: 8, palette: palettes.get(key) }, pixels, { level: 3 });
}
