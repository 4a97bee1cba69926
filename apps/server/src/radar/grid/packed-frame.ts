import { inflateRawSync } from 'node:zlib';
import type { Bounds } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { NO_COVERAGE } from '@storm/core/radar/levels';
import { cellAt, type LatLonProjection } from '../../formats/projection.ts';
import type { Grid, Raster } from './grid.ts';
import { LENGTH_BYTES, OVERVIEW_FACTOR, SIDE, type Header } from './pack.ts';

export { packFrame } from './pack.ts';

export interface Window {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Keeps inflated blocks between reads. */
export interface BlockCache {
  get(key: object): Uint8Array | undefined;
  set(key: object, block: Uint8Array): unknown;
}

/** Reads what `packFrame` made, inflating only the blocks that it needs. */
export class PackedFrame {
  readonly bytes: Uint8Array;
  readonly header: Header;
  readonly #data: Buffer;
  readonly #cache: BlockCache | undefined;

  constructor(bytes: Uint8Array, cache?: BlockCache) {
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
    const known = this.#cache?.get(block);
    if (known) return known;
    // With a byte to spare, zlib finishes without allocating a second buffer.
    const levels = inflateRawSync(this.#data.subarray(...block), { chunkSize: SIDE * SIDE + 1 });
    this.#cache?.set(block, levels);
    return levels;
  }
}
