import { positionIn, type Tile } from '@storm/core/geo/tile';
import type { RadarProduct } from '@storm/core/radar/frame';
import { dbzOfLevel, levelOfDbz, NO_COVERAGE, NO_ECHO, velocityOfLevel } from '@storm/core/radar/levels';
import { channelsOf, colorAt, NO_COVERAGE_COLOR, PALETTES, type Palette } from '@storm/core/radar/palette';
import { encodePng, paletteChunks } from '../../formats/png.ts';
import { locate, type Cells } from '../../formats/projection.ts';
import type { Raster } from '../grid/grid.ts';
import { OVERVIEW_FACTOR } from '../grid/pack.ts';
import type { PackedFrame, Window } from '../grid/packed-frame.ts';

const SIDE = 256;
const ROW_BYTES = SIDE + 1;
const NO_FILTER = 0;
const HATCH_SPACING = 8;
const EDGE_PIXELS = Array.from({ length: SIDE }, (_, at) => [
  at,
  SIDE * (SIDE - 1) + at,
  SIDE * at,
  SIDE * at + SIDE - 1,
]).flat();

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

function locatePixels(frame: PackedFrame, tile: Tile): void {
  const [lats, lons]: [number[], number[]] = [[], []];
  for (let pixel = 0.5; pixel < SIDE; pixel++) {
    const [lon, lat] = positionIn(tile, pixel / SIDE, pixel / SIDE);
    lons.push(lon);
    lats.push(lat);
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

/** The cells that the tile's pixels touch, with a margin to blend from. Its edges reach furthest. */
function windowOf({ header }: PackedFrame, scale: number): Window {
  const { width, height } = header.scales[0]!;
  let [west, east, first, last] = [width, 0, height, 0];
  for (const at of EDGE_PIXELS) {
    west = Math.min(west, cells.cols[at]!);
    east = Math.max(east, cells.cols[at]!);
    first = Math.min(first, cells.rows[at]!);
    last = Math.max(last, cells.rows[at]!);
  }
  // A tile that holds the radar, or lies due north of it, touches both ends of the scan.
  if (header.projection.kind === 'polar' && last - first > height / 3) [west, first, last] = [0, 0, height];
  const cellOf = (position: number, most: number): number =>
    Math.floor(Math.max(0, Math.min(most, position)) / OVERVIEW_FACTOR ** scale);
  const [left, top] = [cellOf(west, width) - 1, cellOf(first, height) - 1];
  return { left, top, width: cellOf(east, width) + 2 - left, height: cellOf(last, height) + 2 - top };
}

const mix = (from: number, to: number, share: number): number =>
  Math.max(from, FLOOR) * (256 - share) + Math.max(to, FLOOR) * share;

/** Blends the four cells around each pixel, unless `weakest` is 0. Positions are in 256ths of a cell. */
function paint(
  { levels, width, height }: Raster,
  { left, top }: Window,
  shrink: number,
  weakest: number,
): void {
  const { cols, rows } = cells;
  const [factor, firstCol, firstRow] = [256 * shrink, 256 * left + 128, 256 * top + 128];
  const [lastCol, lastRow] = [256 * (width - 1), 256 * (height - 1)];
  pixels.fill(NO_ECHO);
  for (let y = 0; y < SIDE; y++) {
    pixels[y * ROW_BYTES] = NO_FILTER;
    for (let x = 0, at = y * SIDE, to = y * ROW_BYTES + 1; x < SIDE; x++, at++, to++) {
      const col = (cols[at]! * factor - firstCol) | 0;
      const row = (rows[at]! * factor - firstRow) | 0;
      let nearest = NO_COVERAGE;
      if (col >= 0 && col < lastCol && row >= 0 && row < lastRow) {
        const corner = (row >> 8) * width + (col >> 8);
        const a = levels[corner]!;
        const b = levels[corner + 1]!;
        const c = levels[corner + width]!;
        const d = levels[corner + width + 1]!;
        if (a === NO_ECHO && b === NO_ECHO && c === NO_ECHO && d === NO_ECHO) continue;
        nearest = row & 128 ? (col & 128 ? d : c) : col & 128 ? b : a;
        if (nearest !== NO_COVERAGE && weakest) {
          // A neighbour that no radar sees must not pull an echo down.
          const upper = mix(a || nearest, b || nearest, col & 255);
          const lower = mix(c || nearest, d || nearest, col & 255);
          // Whole dBZ look the same as halves and make a much smaller file.
          const level = ((upper * 256 + (lower - upper) * (row & 255) + 65536) >> 16) & ~1;
          nearest = level < weakest ? NO_ECHO : Math.min(level, 254);
        }
      }
      if (nearest !== NO_COVERAGE || (x + y) % HATCH_SPACING === 0) pixels[to] = nearest;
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
  const weakest = product === 'velocity' ? 0 : projection.kind === 'polar' ? WEAKEST_IN_SCAN : WEAKEST_DRAWN;
  paint(frame.read(window, scale), window, 1 / OVERVIEW_FACTOR ** scale, weakest);

  const key = `${product} ${palette}`;
  if (!palettes.has(key)) palettes.set(key, paletteOf(product, palette));
  return encodePng({ width: SIDE, height: SIDE, bits: 8, palette: palettes.get(key) }, pixels, { level: 3 });
}
