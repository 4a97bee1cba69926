import type { RadarProduct } from '@storm/core/radar/frame';
import { decodeModel } from '../sources/models/decode.ts';
import { decodeMrms } from '../sources/mrms/decode.ts';
import { decodeScan } from '../sources/nexrad/decode.ts';
import { packFrame } from './grid/packed-frame.ts';

const DECODERS = { mrms: decodeMrms, level3: decodeScan, model: decodeModel };
export type FileFormat = keyof typeof DECODERS;

export async function decode({ format, file }: { format: FileFormat; file: Uint8Array }): Promise<{
  product: RadarProduct;
  validAt: number;
  packed: Uint8Array;
}> {
  const grid = await DECODERS[format](file);
  return { product: grid.product, validAt: grid.validAt, packed: packFrame(grid) };
}
