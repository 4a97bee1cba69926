import { packFrame } from '../../radar/grid/pack.ts';
import type { Decoded } from '../../radar/ingest.ts';
import { decodeRain } from './decode.ts';

export { addUp } from './totals.ts';

export async function decode(file: Uint8Array): Promise<Decoded> {
  const grid = await decodeRain(file);
  return { product: grid.product, validAt: grid.validAt, packed: packFrame(grid) };
}
