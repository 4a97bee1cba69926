import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import type { RadarProduct } from '@storm/core/radar/frame';
import { packFrame } from './grid/pack.ts';
import { decodeModel } from './models/decode.ts';
import { decodeMrms } from './mrms/decode.ts';
import { decodeScan } from './nexrad/decode.ts';

const DECODERS = { mrms: decodeMrms, level3: decodeScan, model: decodeModel };
export type FileFormat = keyof typeof DECODERS;

interface Task {
  format: FileFormat;
  file: Uint8Array;
}

interface Decoded {
  product: RadarProduct;
  validAt: number;
  packed: Uint8Array;
}

// A national file leaves 75 MB of dead buffers behind very few objects, so V8 sees no reason to collect them.
setFlagsFromString('--expose-gc');
const collect: (options?: { type: 'minor' }) => void = runInNewContext('gc');
const COLLECT_EVERY_MS = 10;

async function decodeAndPack({ format, file }: Task): Promise<Decoded> {
  const grid = await DECODERS[format](file);
  return { product: grid.product, validAt: grid.validAt, packed: packFrame(grid) };
}

export async function decode(task: Task): Promise<Decoded> {
  const collecting = setInterval(() => collect({ type: 'minor' }), COLLECT_EVERY_MS);
  try {
    return await decodeAndPack(task);
  } finally {
    clearInterval(collecting);
    if (task.format === 'mrms') collect();
  }
}
