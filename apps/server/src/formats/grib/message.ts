import { DAY, HOUR, MINUTE } from '@storm/core/time';
import type { Projection } from '../projection.ts';

/** One GRIB2 message, with its values still packed. Offsets into a section count from 0. */
export interface GribMessage {
  /** Discipline, category and number. */
  parameter: [number, number, number];
  referenceTime: number;
  validAt: number;
  width: number;
  height: number;
  projection: Projection;
  /** Section 5. */
  packing: Buffer;
  /** One bit for each cell, set where it has a value. */
  bitmap: Buffer | undefined;
  data: Buffer;
}

const HEADER_BYTES = 16;
const END_MARK = '7777';
const TIME_UNITS_MS: Record<number, number> = { 0: MINUTE, 1: HOUR, 2: DAY };
const EARTH_RADII_M: Record<number, number> = { 0: 6367470, 6: 6371229 };
const SCAN = { southward: 0, northward: 0x40 };
const BITMAP = { follows: 0, none: 255 };

/** GRIB writes a sign and a magnitude, not two's complement. */
export function readSigned(bytes: Buffer, at: number, length: number): number {
  const sign = 2 ** (8 * length - 1);
  const value = bytes.readUIntBE(at, length);
  return value >= sign ? sign - value : value;
}

function sectionsOf(bytes: Buffer): (number: number) => Buffer {
  if (bytes.toString('latin1', 0, 4) !== 'GRIB' || bytes[7] !== 2) throw new Error('not a GRIB2 message');
  const end = Number(bytes.readBigUInt64BE(8)) - END_MARK.length;
  if (bytes.toString('latin1', end, end + END_MARK.length) !== END_MARK)
    throw new Error('the message is cut off');
  const sections = new Map<number, Buffer>();
  for (let at = HEADER_BYTES; at < end && !sections.has(7);) {
    const length = bytes.readUInt32BE(at);
    if (length < 5 || at + length > end) throw new Error('a section has an impossible length');
    sections.set(bytes[at + 4]!, bytes.subarray(at, (at += length)));
  }
  return (number) => {
    const section = sections.get(number);
    if (!section) throw new Error(`section ${number} is missing`);
    return section;
  };
}

function projectionOf(grid: Buffer): Projection {
  const degrees = (at: number): number => readSigned(grid, at, 4) / 1e6;
  const longitude = (at: number): number => (degrees(at) >= 180 ? degrees(at) - 360 : degrees(at));
  const template = grid.readUInt16BE(12);
  if (template === 0 && (grid[71] === SCAN.southward || grid[71] === SCAN.northward)) {
    return {
      kind: 'latlon',
      first: { lat: degrees(46), lon: longitude(50) },
      lonStep: degrees(63),
      latStep: grid[71] === SCAN.northward ? degrees(67) : -degrees(67),
    };
  }
  if (template === 30 && grid[64] === SCAN.northward && degrees(65) === degrees(69)) {
    return {
      kind: 'lambert',
      first: { lat: degrees(38), lon: longitude(42) },
      meridian: longitude(51),
      tangentLat: degrees(65),
      stepM: grid.readUInt32BE(55) / 1000,
      earthRadiusM: EARTH_RADII_M[grid[14]!] ?? grid.readUInt32BE(16) / 10 ** grid[15]!,
    };
  }
  throw new Error(`grid 3.${template} is not supported in this layout`);
}

/** Reads everything but the values. `mostCells` bounds the memory that unpacking them can take. */
export function readGrib(file: Uint8Array, mostCells: number): GribMessage {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.length);
  const section = sectionsOf(bytes);
  const [identity, grid, product, mask] = [section(1), section(3), section(4), section(6)];
  const [width, height] = [grid.readUInt32BE(30), grid.readUInt32BE(34)];
  if (!width || !height || width * height > mostCells || Math.max(width, height) > 2 * Math.sqrt(mostCells)) {
    throw new Error(`a grid of ${width} by ${height} is out of bounds`);
  }
  const [month, day, hour, minute, second] = identity.subarray(14);
  const referenceTime = Date.UTC(identity.readUInt16BE(12), month! - 1, day, hour, minute, second);
  const validAt = referenceTime + product.readUInt32BE(18) * TIME_UNITS_MS[product[17]!]!;
  if (Number.isNaN(validAt)) throw new Error('the message has no usable time');
  if (mask[5] !== BITMAP.follows && mask[5] !== BITMAP.none)
    throw new Error('the bitmap is not in the message');
  return {
    parameter: [bytes[6]!, product[9]!, product[10]!],
    referenceTime,
    validAt,
    width,
    height,
    projection: projectionOf(grid),
    packing: section(5),
    bitmap: mask[5] === BITMAP.follows ? mask.subarray(6) : undefined,
    data: section(7).subarray(5),
  };
}
