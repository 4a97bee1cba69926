import Bzip2 from '@foxglove/wasm-bz2';
import type { RadarProduct } from '@storm/core/radar/frame';
import { levelOfDbz, levelOfVelocity, NO_COVERAGE, NO_ECHO } from '@storm/core/radar/levels';
import { LEVEL3_HEADER_BYTES, readLevel3, type Level3 } from '../../formats/level3.ts';
import type { TimedGrid } from '../grid/grid.ts';

/** By product code. The packet has a scale of its own, but it does not give the length of a gate. */
const PRODUCTS: Record<number, { product: RadarProduct; gateM: number }> = {
  94: { product: 'reflectivity', gateM: 1000 },
  153: { product: 'reflectivity', gateM: 250 },
  154: { product: 'velocity', gateM: 250 },
};

const MOST = { radials: 720, gates: 1840, inflatedBytes: 2 * 2 ** 20 };
const RADIAL_PACKET = 16;
const HEADER_BYTES = { symbology: 16, packet: 14, radial: 6 };
/** A gate is also missing where it is range folded. */
const RAW = { belowThreshold: 0, missing: 1, lowest: 2 };

let bzip2: Promise<Bzip2> | undefined;

/** The first packet of the symbology block. */
async function packetOf({ message, symbologyAt }: Level3): Promise<Buffer> {
  if (symbologyAt === undefined || symbologyAt < LEVEL3_HEADER_BYTES)
    throw new Error('the scan has no radials');
  let body = message.subarray(LEVEL3_HEADER_BYTES);
  if (message.readUInt16BE(100) === 1) {
    const size = message.readUInt32BE(102);
    if (size > MOST.inflatedBytes) throw new Error(`a scan of ${size} bytes is too large`);
    body = Buffer.from((await (bzip2 ??= Bzip2.init())).decompress(body, size).buffer);
  }
  return body.subarray(symbologyAt - LEVEL3_HEADER_BYTES + HEADER_BYTES.symbology);
}

/** The step is read from each file: velocity doubles it in a hurricane. */
function levelsOfRaw(message: Buffer, product: RadarProduct): Uint8Array {
  const [minimum, step] = [message.readInt16BE(60) / 10, message.readInt16BE(62) / 10];
  const levelOf = product === 'velocity' ? levelOfVelocity : levelOfDbz;
  const levels = Uint8Array.from({ length: 256 }, (_, raw) => levelOf(minimum + (raw - RAW.lowest) * step));
  levels[RAW.belowThreshold] = NO_ECHO;
  levels[RAW.missing] = NO_COVERAGE;
  return levels;
}

/** Four cells at a time. */
function translate(cells: Uint8Array, table: Uint8Array): void {
  const words = new Int32Array(cells.buffer, 0, cells.length >> 2);
  for (let at = 0; at < words.length; at++) {
    const four = words[at]!;
    const low = table[four & 255]! | (table[(four >> 8) & 255]! << 8);
    words[at] = low | (table[(four >> 16) & 255]! << 16) | (table[four >>> 24]! << 24);
  }
  for (let at = 4 * words.length; at < cells.length; at++) cells[at] = table[cells[at]!]!;
}

/** Where in the packet the gates of each direction start, clockwise from north. A scan begins at any azimuth. */
function startsByDirection(packet: Buffer, radials: number, gates: number): (number | undefined)[] {
  const starts = Array.from<number | undefined>({ length: radials });
  for (let radial = 0, at = HEADER_BYTES.packet; radial < radials; radial++) {
    const [length, azimuth] = [packet.readUInt16BE(at), packet.readUInt16BE(at + 2) / 10];
    at += HEADER_BYTES.radial;
    if (length < gates || at + length > packet.length) throw new Error('a radial is cut off');
    // Azimuths wander a little, so two radials can round to one direction. One of them moves to the free side.
    let direction = Math.round((azimuth / 360) * radials) % radials;
    if (starts[direction] !== undefined) {
      const before = (direction + radials - 1) % radials;
      if (starts[before] === undefined) starts[before] = starts[direction];
      else direction = (direction + 1) % radials;
    }
    starts[direction] = at;
    at += length;
  }
  return starts;
}

/** A Level III scan of reflectivity or velocity, with every gate kept. */
export async function decodeScan(file: Uint8Array): Promise<TimedGrid> {
  const scan = readLevel3(file);
  if (!(scan.productCode in PRODUCTS)) throw new Error(`product ${scan.productCode} is not supported`);
  const { product, gateM } = PRODUCTS[scan.productCode]!;
  const packet = await packetOf(scan);
  const [gates, radials] = [packet.readUInt16BE(4), packet.readUInt16BE(12)];
  if (
    packet.readUInt16BE(0) !== RADIAL_PACKET ||
    !gates ||
    gates > MOST.gates ||
    !radials ||
    radials > MOST.radials
  ) {
    throw new Error('the scan has no usable radials');
  }
  const levels = new Uint8Array(radials * gates).fill(RAW.missing);
  startsByDirection(packet, radials, gates).forEach((start, direction) => {
    if (start !== undefined) levels.set(packet.subarray(start, start + gates), direction * gates);
  });
  translate(levels, levelsOfRaw(scan.message, product));
  const projection = { kind: 'polar', site: scan.site, radials, gateM } as const;
  return { product, validAt: scan.scannedAt, projection, width: gates, height: radials, levels };
}
