import { TILE_ZOOMS, type TileLayer } from '@storm/core/evac/map-data';
import type { Source } from '../overlay.ts';

export function tileSource(serverUrl: string, layer: TileLayer): Source {
  const tiles = [`${serverUrl}/evac/tiles/${layer}/{z}/{x}/{y}`];
  return { type: 'vector', tiles, minzoom: TILE_ZOOMS.min, maxzoom: TILE_ZOOMS.max };
}
