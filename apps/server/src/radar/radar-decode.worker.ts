import { packFrame } from './grid/pack.ts';
import type { Decoded } from './ingest.ts';
import { decodeModel } from './models/decode.ts';
import { decodeMrms } from './mrms/decode.ts';
import { decodeScan } from './nexrad/decode.ts';

const DECODERS = { mrms: decodeMrms, level3: decodeScan, model: decodeModel };
export type FileFormat = keyof typeof DECODERS;

interface Task {
  format: FileFormat;
  file: Uint8Array;
}

export async function decode({ format, file }: Task): Promise<Decoded> {
  const grid = await DECODERS[format](file);
  return { product: grid.product, validAt: grid.validAt, packed: packFrame(grid) };
}
