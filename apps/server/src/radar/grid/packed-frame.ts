// A frame as it is stored: the length of a JSON header, the header, then square blocks of levels. Each block is
// compressed alone, so a tile or a point inflates only the few that it touches.
import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';
import type { Bounds } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type { RadarProduct } from '@storm/core/radar/frame';
import { NO_COVERAGE } from '@storm/core/radar/levels';
import { OVERVIEW_FACTOR, overviewOf, type Grid, type Raster } from './grid.ts';
import { cellAt, type LatLonProjection, type Projection } from './projection.ts';

const SIDE = 256;
const BLOCK_BYTES = SIDE * SIDE;
const LENGTH_BYTES = 4;

/** The level that fills a block, or where its compressed bytes start and end. */
type Block = number | [start: number, end: number];

interface Header {
  product: RadarProduct;
  projection: Projection;
  /** The full grid, then each overview of the one before. */
  scales: { width: number; height: number; blocks: Block[] }[];
}

export interface Window {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Keeps inflated blocks between reads. */
export interface BlockCache {
  get(key: string): Uint8Array | undefined;
  set(key: string, block: Uint8Array): unknown;
}

function* blocksOf({ width, height, levels }: Raster): Generator<Buffer> {
  const block = Buffer.alloc(BLOCK_BYTES);
  for (let top = 0; top < height; top += SIDE) {
    for (let left = 0; left < width; left += SIDE) {
      const [across, down] = [Math.min(SIDE, width - left), Math.min(SIDE, height - top)];
      if (across < SIDE || down < SIDE) block.fill(levels[top * width + left]!);
      for (let row = 0, from = top * width + left; row < down; row++, from += width) {
        block.set(levels.subarray(from, from + across), row * SIDE);
      }
      yield block;
    }
  }
}

/** Too slow for the main thread: call it in a worker. */
export function packFrame(grid: Grid): Uint8Array {
  const rasters: Raster[] = [grid];
  // Radials narrow toward the radar, so a patch of them is no square on the map.
  while (grid.projection.kind !== 'polar' && rasters.at(-1)!.width > 2 * SIDE) {
    rasters.push(overviewOf(rasters.at(-1)!));
  }
  const parts: Buffer[] = [];
  let end = 0;
  function pack(block: Buffer): Block {
    if (block.subarray(1).equals(block.subarray(0, -1))) return block[0]!;
    const bytes = deflateRawSync(block, { strategy: constants.Z_RLE });
    parts.push(bytes);
    return [end, (end += bytes.length)];
  }
  const scales = rasters.map((raster) => ({
    width: raster.width,
    height: raster.height,
    blocks: Array.from(blocksOf(raster), pack),
  }));
  const header = Buffer.from(JSON.stringify({ product: grid.product, projection: grid.projection, scales }));
  const length = Buffer.alloc(LENGTH_BYTES);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, ...parts]);
}

export class PackedFrame {
  readonly bytes: Uint8Array;
  readonly header: Header;
  readonly #data: Buffer;
  readonly #cache: { id: string; blocks: BlockCache } | undefined;

  constructor(bytes: Uint8Array, cache?: { id: string; blocks: BlockCache }) {
    const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    const dataAt = LENGTH_BYTES + buffer.readUInt32BE(0);
    this.bytes = bytes;
    this.header = JSON.parse(buffer.toString('utf8', LENGTH_BYTES, dataAt));
    this.#data = buffer.subarray(dataAt);
    this.#cache = cache;
  }

  levelAt(point: LatLon): number {
    const { col, row } = cellAt(this.header.projection, point);
    const { width, height } = this.header.scales[0]!;
    if (!(col >= 0 && col < width && row >= 0 && row < height)) return NO_COVERAGE;
    const block = this.#block(0, Math.floor(col / SIDE), Math.floor(row / SIDE));
    return typeof block === 'number' ? block : block[(row % SIDE) * SIDE + (col % SIDE)]!;
  }

  /** A part of the grid (scale 0) or of an overview. What lies outside it has no coverage. */
  read({ left, top, width, height }: Window, scale = 0): Raster {
    const levels = new Uint8Array(width * height);
    const whole = this.header.scales[scale]!;
    const [right, bottom] = [Math.min(left + width, whole.width), Math.min(top + height, whole.height)];
    const nextEdge = (cell: number): number => cell - (cell % SIDE) + SIDE;
    for (let y = Math.max(0, top); y < bottom; y = nextEdge(y)) {
      for (let x = Math.max(0, left); x < right; x = nextEdge(x)) {
        const block = this.#block(scale, Math.floor(x / SIDE), Math.floor(y / SIDE));
        const across = Math.min(right, nextEdge(x)) - x;
        for (let row = y; row < Math.min(bottom, nextEdge(y)); row++) {
          const [from, to] = [(row % SIDE) * SIDE + (x % SIDE), (row - top) * width + x - left];
          if (typeof block === 'number') levels.fill(block, to, to + across);
          else levels.set(block.subarray(from, from + across), to);
        }
      }
    }
    return { width, height, levels };
  }

  /** The cells of a national frame within `bounds`, as a grid of their own. */
  crop([west, south, east, north]: Bounds, scale = 0): Grid<LatLonProjection> {
    const { product, projection } = this.header;
    if (projection.kind !== 'latlon') throw new Error('Only a latitude and longitude grid can be cropped');
    const factor = OVERVIEW_FACTOR ** scale;
    const [latStep, lonStep] = [projection.latStep * factor, projection.lonStep * factor];
    const first = {
      lat: projection.first.lat + (latStep - projection.latStep) / 2,
      lon: projection.first.lon + (lonStep - projection.lonStep) / 2,
    };
    const left = Math.round((west - first.lon) / lonStep + 0.5);
    const top = Math.round(((latStep < 0 ? north : south) - first.lat) / latStep + 0.5);
    const width = Math.round((east - west) / lonStep);
    const height = Math.round((north - south) / Math.abs(latStep));
    return {
      product,
      projection: {
        kind: 'latlon',
        latStep,
        lonStep,
        first: { lat: first.lat + top * latStep, lon: first.lon + left * lonStep },
      },
      ...this.read({ left, top, width, height }, scale),
    };
  }

  #block(scale: number, across: number, down: number): number | Uint8Array {
    const { width, blocks } = this.header.scales[scale]!;
    const block = blocks[down * Math.ceil(width / SIDE) + across]!;
    if (typeof block === 'number') return block;
    const key = `${this.#cache?.id} ${block[0]}`;
    const known = this.#cache?.blocks.get(key);
    if (known) return known;
    // With a byte to spare, zlib finishes without allocating a second buffer.
    const levels = inflateRawSync(this.#data.subarray(...block), { chunkSize: BLOCK_BYTES + 1 });
    this.#cache?.blocks.set(key, levels);
    return levels;
  }
}
