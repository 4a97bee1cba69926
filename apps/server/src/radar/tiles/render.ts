import { positionIn, type Tile } from '@storm/core/geo/tile';
import { NO_COVERAGE, NO_ECHO } from '@storm/core/radar/levels';
import type { Palette } from '@storm/core/radar/palette';
import { encodePng } from '../../formats/png.ts';
import { locate, OUT_OF_SIGHT, type Cells } from '../../formats/projection.ts';
import type { Raster } from '../grid/grid.ts';
import { OVERVIEW_FACTOR } from '../grid/pack.ts';
import type { PackedFrame, Window } from '../grid/packed-frame.ts';
import { blendingOf, paletteOf, type Blending } from './look.ts';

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
const ALL_PIXELS = Array.from({ length: SIDE * SIDE }, (_, at) => at);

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

/** The cells that the tile's pixels touch, with a margin to blend from. */
function windowOf({ header }: PackedFrame, scale: number): Window {
  const { width, height } = header.scales[0]!;
  let [west, east, first, last] = [width, 0, height, 0];
  // The edges reach furthest, unless some are hidden behind the earth.
  const isEdgeHidden = EDGE_PIXELS.some((at) => cells.cols[at] === OUT_OF_SIGHT);
  for (const at of isEdgeHidden ? ALL_PIXELS : EDGE_PIXELS) {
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

const mix = (from: number, to: number, share: number, floor: number): number =>
  Math.max(from, floor) * (256 - share) + Math.max(to, floor) * share;

/** Blends the four cells around each pixel, unless `weakest` is 0. Positions are in 256ths of a cell. */
function paint(
  { levels, width, height }: Raster,
  { left, top }: Window,
  shrink: number,
  { floor, weakest }: Blending,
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
          const upper = mix(a || nearest, b || nearest, col & 255, floor);
          const lower = mix(c || nearest, d || nearest, col & 255, floor);
          // Whole dBZ or degrees look the same as halves and make a much smaller file.
          const level = ((upper * 256 + (lower - upper) * (row & 255) + 65536) >> 16) & ~1;
          nearest = level < weakest ? NO_ECHO : Math.min(level, 254);
        }
      }
      if (nearest !== NO_COVERAGE || (x + y) % HATCH_SPACING === 0) pixels[to] = nearest;
    }
  }
}

/** Draws a Web Mercator tile as a PNG. */
export function renderTile(frame: PackedFrame, tile: Tile, palette: Palette): Buffer {
  locatePixels(frame, tile);
  const scale = scaleFor(frame);
  const window = windowOf(frame, scale);
  paint(frame.read(window, scale), window, 1 / OVERVIEW_FACTOR ** scale, blendingOf(frame.header));
  const image = { width: SIDE, height: SIDE, bits: 8, palette: paletteOf(frame.header.product, palette) };
  return encodePng(image, pixels, { level: 3 });
}
