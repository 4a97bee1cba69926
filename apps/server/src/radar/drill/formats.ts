// Writers for the files that NOAA posts. They make the drill, and the tests that need no recording.
import { constants } from 'node:zlib';
import type { LatLon } from '@storm/core/geo/point';
import { DAY, HOUR, SECOND } from '@storm/core/time';
import { LEVEL3_HEADER_BYTES } from '../../formats/level3.ts';
import { encodePng } from '../../formats/png.ts';
import { stamp } from '../../formats/s3-listing.ts';

export interface Field {
  north: number;
  west: number;
  stepDegrees: number;
  width: number;
  height: number;
  /** Tenths of a dBZ above -999, from the north-west corner. */
  packed: Uint16Array;
}

export const packDbz = (dbz: number): number => Math.round(dbz * 10) + 9990;

export const GRIB_PARAMETERS = { mrms: [209, 10, 0], model: [0, 16, 196] } as const;

/** `length` zeros with big-endian whole numbers among them, each as `[offset, bytes, value]`. */
function record(length: number, ...numbers: [number, number, number][]): Buffer {
  const bytes = Buffer.alloc(length);
  for (const [at, size, value] of numbers) {
    bytes.writeUIntBE((Math.round(value) + 256 ** size) % 256 ** size, at, size);
  }
  return bytes;
}

const section = (number: number, length: number, ...numbers: [number, number, number][]): Buffer =>
  record(length, [0, 4, length], [4, 1, number], ...numbers);

function imageOf({ width, height, packed }: Field): Buffer {
  const samples = Buffer.from(packed.slice().buffer).swap16();
  const rows = Buffer.alloc(height * (1 + 2 * width));
  for (let row = 0; row < height; row++) {
    samples.copy(rows, row * (1 + 2 * width) + 1, row * 2 * width, (row + 1) * 2 * width);
  }
  return encodePng({ width, height, bits: 16 }, rows, { level: constants.Z_BEST_SPEED });
}

/** A GRIB2 message on a latitude and longitude grid, packed as a PNG. */
export function writeGrib(
  field: Field,
  {
    parameter,
    run,
    validAt = run,
  }: { parameter: readonly [number, number, number]; run: number; validAt?: number },
): Buffer {
  const { north, west, stepDegrees: step, width, height } = field;
  const [year, ...monthToSecond] = stamp(run, 'YYYY MM DD hh mm ss').split(' ').map(Number);
  const identity = section(1, 21, [12, 2, year!]);
  identity.set(monthToSecond, 14);
  const packing = section(5, 21, [5, 4, width * height], [9, 2, 41], [17, 2, 1], [19, 1, 16]);
  packing.writeFloatBE(-packDbz(0), 11);
  const image = imageOf(field);
  const micro = (at: number, degrees: number): [number, number, number] => [at, 4, degrees * 1e6];
  const message = Buffer.concat([
    Buffer.from('GRIB'),
    record(12, [2, 1, parameter[0]], [3, 1, 2]),
    identity,
    section(
      3,
      72,
      [6, 4, width * height],
      [14, 1, 6],
      [30, 4, width],
      [34, 4, height],
      micro(46, north - step / 2),
      micro(50, west + 360 + step / 2),
      [54, 1, 48],
      micro(55, north - (height - 0.5) * step),
      micro(59, west + 360 + (width - 0.5) * step),
      micro(63, step),
      micro(67, step),
    ),
    section(4, 34, [9, 1, parameter[1]], [10, 1, parameter[2]], [17, 1, 1], [18, 4, (validAt - run) / HOUR]),
    packing,
    section(6, 6, [5, 1, 255]),
    record(5, [0, 4, 5 + image.length], [4, 1, 7]),
    image,
    Buffer.from('7777'),
  ]);
  message.writeUInt32BE(message.length, 12);
  return message;
}

export interface Scan {
  site: LatLon & { id: string };
  product: 'N0B' | 'N0G';
  scannedAt: number;
  gates: number;
  /** Radial after radial, clockwise from north. They equal levels, except that 0 is no echo. */
  raw: Uint8Array;
}

const SCALES = { N0B: { code: 153, minimum: -32, step: 0.5 }, N0G: { code: 154, minimum: -127, step: 1 } };

/** A Level III radial product, left uncompressed, as its header allows. */
export function writeScan({ site, product, scannedAt, gates, raw }: Scan): Buffer {
  const { code, minimum, step } = SCALES[product];
  const radials = raw.length / gates;
  const tenths = 3600 / radials;
  return Buffer.concat([
    Buffer.from(`SDUS52 K${site.id} ${stamp(scannedAt, 'DDhhmm')}\r\r\n${product}${site.id}\r\r\n`),
    record(
      LEVEL3_HEADER_BYTES,
      [0, 2, code],
      [18, 2, -1],
      [20, 4, site.lat * 1000],
      [24, 4, site.lon * 1000],
      [40, 2, Math.floor(scannedAt / DAY) + 1],
      [42, 4, (scannedAt % DAY) / SECOND],
      [58, 2, 5],
      [60, 2, minimum * 10],
      [62, 2, step * 10],
      [108, 4, LEVEL3_HEADER_BYTES / 2],
    ),
    record(16, [0, 2, -1], [2, 2, 1], [8, 2, 1], [10, 2, -1]),
    record(14, [0, 2, 16], [4, 2, gates], [12, 2, radials]),
    ...Array.from({ length: radials }, (_, radial) => [
      record(6, [0, 2, gates], [2, 2, radial * tenths], [4, 2, tenths]),
      raw.subarray(radial * gates, (radial + 1) * gates),
    ]).flat(),
  ]);
}
