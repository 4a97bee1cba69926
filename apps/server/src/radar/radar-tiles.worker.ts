import type { Palette } from '@storm/core/radar/palette';
import { LRUCache } from 'lru-cache';
import { PackedFrame } from './grid/packed-frame.ts';
import { renderTile, type Tile } from './tiles/render.ts';

/** 16 MB, enough for the neighbouring tiles of a whole loop. */
const blocks = new LRUCache<string, Uint8Array>({ max: 256 });

export function render(request: { id: string; bytes: Uint8Array; tile: Tile; palette: Palette }): Uint8Array {
  const { id, bytes, tile, palette } = request;
  // A small Buffer is a slice of a larger one, all of which would be copied back and then held in the cache.
  return new Uint8Array(renderTile(new PackedFrame(bytes, { id, blocks }), tile, palette));
}
