import { packFrame } from '../radar/grid/pack.ts';
import type { Decoded } from '../radar/ingest.ts';
import { decodeSatellite } from './decode.ts';

export function decode(file: Uint8Array): Decoded {
  const grid = decodeSatellite(file);
  return { product: grid.product, validAt: grid.validAt, packed: packFrame(grid) };
}
