import { unpackComplex, unpackSimple, type Cells, type Scale } from './bit-packing.ts';
import { readSigned, type GribMessage } from './message.ts';
import { unpackPng } from './png-packing.ts';

const TABLE_SIZE = 2 ** 16;
const PACKING = { simple: 0, complex: 2, differenced: 3, png: 41 };

function scaleOf(packing: Buffer, convert: (value: number) => number): Scale {
  const reference = packing.readFloatBE(11);
  const [binary, decimal] = [2 ** readSigned(packing, 15, 2), 10 ** readSigned(packing, 17, 2)];
  const of = (packed: number): number => convert((reference + packed * binary) / decimal);
  const table = new Float32Array(TABLE_SIZE);
  for (let packed = 0; packed < TABLE_SIZE; packed++) table[packed] = of(packed);
  return { table, of, missing: convert(NaN) };
}

/** Moves the first `count` values of `cells` to the cells that the bitmap marks. */
function spread(cells: Cells, count: number, bitmap: Buffer, missing: number): void {
  for (let at = cells.length - 1; at >= 0; at--) {
    cells[at] = bitmap[at >> 3]! & (128 >> (at & 7)) ? cells[--count]! : missing;
  }
  if (count !== 0) throw new Error('the bitmap does not match the values');
}

/**
 * Fills `cells` with `convert` of each value, which gets NaN for a missing one. Going straight from packed
 * numbers to the caller's bytes spares a national grid 100 MB of floats.
 */
export async function unpackField(
  { packing, data, bitmap, width, height }: GribMessage,
  convert: (value: number) => number,
  cells: Cells,
): Promise<void> {
  const [count, template, bits] = [packing.readUInt32BE(5), packing.readUInt16BE(9), packing.readUInt8(19)];
  if (bitmap ? count > cells.length : count !== cells.length)
    throw new Error('the values do not match the grid');
  const scale = scaleOf(packing, convert);
  const values = cells.subarray(0, count);
  if (template === PACKING.simple) unpackSimple(data, bits, scale, values);
  else if (template === PACKING.complex) unpackComplex(packing, data, 0, scale, values);
  else if (template === PACKING.differenced)
    unpackComplex(packing, data, packing.readUInt8(47), scale, values);
  else if (template === PACKING.png && bits === 0) values.fill(scale.of(0));
  else if (template === PACKING.png && !bitmap) await unpackPng(data, { width, height }, scale.table, values);
  else throw new Error(`packing 5.${template} is not supported`);
  if (bitmap) spread(cells, count, bitmap, scale.missing);
}
