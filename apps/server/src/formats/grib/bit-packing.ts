import { BitReader, WIDEST_BITS } from './bit-reader.ts';
import { readSigned } from './message.ts';

export type Cells = Uint8Array | Float32Array;

/** What each packed whole number stands for. `table` holds the answers of `of` for the small ones. */
export interface Scale {
  table: Float32Array;
  of(packed: number): number;
  missing: number;
}

function checkWidth(bits: number): void {
  if (bits > WIDEST_BITS) throw new Error(`values of ${bits} bits are not supported`);
}

function readList(reader: BitReader, count: number, bits: number): Int32Array {
  checkWidth(bits);
  const values = new Int32Array(count);
  for (let index = 0; index < count; index++) values[index] = reader.read(bits);
  reader.skipToWholeByte();
  return values;
}

const valueOf = (scale: Scale, packed: number): number =>
  packed >= 0 && packed < scale.table.length ? scale.table[packed]! : scale.of(packed);

/** Template 5.0: every value in the same number of bits. */
export function unpackSimple(data: Buffer, bits: number, scale: Scale, values: Cells): void {
  const reader = new BitReader(data);
  checkWidth(bits);
  for (let at = 0; at < values.length; at++) values[at] = valueOf(scale, reader.read(bits));
}

/**
 * Templates 5.2 and 5.3: groups of values, each with its own base and width. With an `order` of 1 or 2, the
 * values are differences of that order.
 */
export function unpackComplex(
  packing: Buffer,
  data: Buffer,
  order: number,
  scale: Scale,
  values: Cells,
): void {
  const [baseBits, missingCodes, groups] = [packing[19]!, packing[22]!, packing.readUInt32BE(31)];
  if (groups === 0) return void values.fill(scale.of(0));
  if (groups > values.length || order > 2 || missingCodes > 2) throw new Error('the groups make no sense');

  const seedBytes = order && packing.readUInt8(48);
  const seeds = Array.from({ length: order }, (_, index) => readSigned(data, index * seedBytes, seedBytes));
  const leastDifference = order && readSigned(data, order * seedBytes, seedBytes);
  const reader = new BitReader(data.subarray((order + 1) * seedBytes));
  const bases = readList(reader, groups, baseBits);
  const widths = readList(reader, groups, packing.readUInt8(36));
  const lengths = readList(reader, groups, packing.readUInt8(46));
  const [leastWidth, leastLength, lengthStep] = [packing[35]!, packing.readUInt32BE(37), packing[41]!];

  let [at, seeded, last, slope] = [0, 0, 0, 0];
  for (let group = 0; group < groups; group++) {
    const bits = leastWidth + widths[group]!;
    const end =
      at + (group === groups - 1 ? packing.readUInt32BE(42) : leastLength + lengths[group]! * lengthStep);
    if (end > values.length) throw new Error('the groups hold more values than the grid');
    checkWidth(bits);
    // The highest one or two codes of a group mean "missing". A constant group says so with its base.
    const firstMissing = (1 << (bits || baseBits)) - missingCodes;
    const base = bases[group]!;
    const isFlat = bits === 0 && base < firstMissing && base + leastDifference === 0 && slope === 0;
    if (isFlat && order && seeded === order) {
      values.fill(valueOf(scale, last), at, end);
      at = end;
    }
    for (; at < end; at++) {
      const code = reader.read(bits);
      if ((bits ? code : base) >= firstMissing) {
        values[at] = scale.missing;
        continue;
      }
      const number = base + code + leastDifference;
      if (seeded < order) {
        slope = seeded ? seeds[1]! - last : 0;
        last = seeds[seeded++]!;
      } else if (order === 2) last += slope += number;
      else last = order ? last + number : number;
      values[at] = valueOf(scale, last);
    }
  }
  if (at !== values.length) throw new Error('the groups hold fewer values than the grid');
}
