import { crc32, deflateSync, type ZlibOptions } from 'node:zlib';

export const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const COLOR_TYPES = { grey: 0, palette: 3 };

function chunk(type: string, data: Uint8Array): Buffer {
  const bytes = Buffer.allocUnsafe(data.length + 12);
  bytes.writeUInt32BE(data.length);
  bytes.write(type, 4);
  bytes.set(data, 8);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), data.length + 8);
  return bytes;
}

/** The chunks that give a palette image its colours, each as red, green, blue and opacity. */
export function paletteChunks(colors: number[][]): Buffer {
  return Buffer.concat([
    chunk('PLTE', Uint8Array.from(colors.flatMap((color) => color.slice(0, 3)))),
    chunk('tRNS', Uint8Array.from(colors.map((color) => color[3]!))),
  ]);
}

/** A palette image, or a grey one without `palette`. Each of `rows` starts with its filter byte. */
export function encodePng(
  { width, height, bits, palette }: { width: number; height: number; bits: number; palette?: Buffer },
  rows: Uint8Array,
  compression: ZlibOptions,
): Buffer {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  header.set([bits, palette ? COLOR_TYPES.palette : COLOR_TYPES.grey], 8);
  return Buffer.concat([
    PNG_SIGNATURE,
    chunk('IHDR', header),
    ...(palette ? [palette] : []),
    chunk('IDAT', deflateSync(rows, compression)),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}
