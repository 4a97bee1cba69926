// A frame as it is stored: the length of a JSON header, the header, then square blocks of levels. Each block is
// compressed alone, so a tile or a point inflates only the few that it touches.
import { constants, deflateRawSync } from 'node:zlib';
import { NO_COVERAGE } from '@storm/core/radar/levels';
import type { Projection } from '../../formats/projection.ts';
import type { Grid, Product, Raster } from './grid.ts';

export const SIDE = 256;
export const LENGTH_BYTES = 4;
/** How many cells of a grid, each way, make one cell of its overview. Four are read as one 32-bit word. */
export const OVERVIEW_FACTOR = 4;
const PATCHES = SIDE / OVERVIEW_FACTOR;

/** The level that fills a block, or where its compressed bytes start and end. */
type Block = number | [start: number, end: number];

export interface Header {
  product: Product;
  projection: Projection;
  /** The full grid, then each overview of the one before. */
  scales: { width: number; height: number; blocks: Block[] }[];
}

const words = new Int32Array(PATCHES * SIDE);
const block = Buffer.from(words.buffer);

function cutBlock({ width, height, levels }: Raster, left: number, top: number): void {
  const [across, down] = [Math.min(SIDE, width - left), Math.min(SIDE, height - top)];
  if (across < SIDE || down < SIDE) block.fill(NO_COVERAGE);
  for (let row = 0, from = top * width + left; row < down; row++, from += width) {
    block.set(levels.subarray(from, from + across), row * SIDE);
  }
}

const strongestOf = (four: number): number =>
  Math.max(four & 255, (four >> 8) & 255, (four >> 16) & 255, four >>> 24);

/** Keeps the strongest level of each patch, so that no storm vanishes on zooming out. */
function shrinkBlock({ width, height, levels }: Raster, left: number, top: number): void {
  const [across, down] = [Math.min(PATCHES, width - left), Math.min(PATCHES, height - top)];
  for (let row = 0; row < down; row++) {
    for (let col = 0, at = row * SIDE, to = (top + row) * width + left; col < across; col++, at++, to++) {
      const a = words[at]!;
      const b = words[at + PATCHES]!;
      const c = words[at + 2 * PATCHES]!;
      const d = words[at + 3 * PATCHES]!;
      const isFlat = a === b && a === c && a === d && a === Math.imul(a & 255, 0x01010101);
      levels[to] = isFlat
        ? a & 255
        : Math.max(strongestOf(a), strongestOf(b), strongestOf(c), strongestOf(d));
    }
  }
}

function emptyOverviewOf(raster: Raster): Raster {
  const [width, height] = [
    Math.ceil(raster.width / OVERVIEW_FACTOR),
    Math.ceil(raster.height / OVERVIEW_FACTOR),
  ];
  return { width, height, levels: new Uint8Array(width * height) };
}

/** Too slow for the main thread: call it in a worker. */
export function packFrame(grid: Grid): Uint8Array {
  const parts: Buffer[] = [];
  let end = 0;
  function packBlock(): Block {
    if (block.subarray(1).equals(block.subarray(0, -1))) return block[0]!;
    const bytes = deflateRawSync(block, { strategy: constants.Z_RLE });
    parts.push(bytes);
    return [end, (end += bytes.length)];
  }

  const scales: Header['scales'] = [];
  for (let raster: Raster | undefined = grid; raster;) {
    // Radials narrow toward the radar, so a patch of them is no square on the map.
    const isLast: boolean = grid.projection.kind === 'polar' || raster.width <= 2 * SIDE;
    const overview: Raster | undefined = isLast ? undefined : emptyOverviewOf(raster);
    const blocks: Block[] = [];
    for (let top = 0; top < raster.height; top += SIDE) {
      for (let left = 0; left < raster.width; left += SIDE) {
        cutBlock(raster, left, top);
        blocks.push(packBlock());
        if (overview) shrinkBlock(overview, left / OVERVIEW_FACTOR, top / OVERVIEW_FACTOR);
      }
    }
    scales.push({ width: raster.width, height: raster.height, blocks });
    raster = overview;
  }
  const header = Buffer.from(JSON.stringify({ product: grid.product, projection: grid.projection, scales }));
  const length = Buffer.alloc(LENGTH_BYTES);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, ...parts]);
}
