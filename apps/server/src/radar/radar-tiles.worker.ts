import type { Tile } from '@storm/core/geo/tile';
import type { Palette } from '@storm/core/radar/palette';
import { LRUCache } from 'lru-cache';
import { PackedFrame } from './grid/packed-frame.ts';
import { renderTile } from './tiles/render.ts';

/** 8 MB, enough for the neighbouring tiles of several frames. */
const blocks = new LRUCache<object, Uint8Array>({ max: 128 });
const frames = new LRUCache<string, PackedFrame>({ max: 16 });

export function render(request: { id: string; bytes: Uint8Array; tile: Tile; palette: Palette }): Uint8Array {
  const { id, bytes, tile, palette } = request;
  if (!frames.has(id)) frames.set(id, new PackedFrame(bytes, blocks));
  // A small Buffer is a slice of a larger one, all of which would be copied back and then held in the cache.
  return new Uint8Array(renderTile(frames.get(id)!, tile, palette));
}
