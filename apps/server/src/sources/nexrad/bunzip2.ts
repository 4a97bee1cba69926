// Inflating is nearly all the work of reading a scan, and no bzip2 package for Node keeps up with native code.

import { BitReader } from '../../radar/bit-reader.ts';
import { LARGEST_BLOCK, unsort } from './burrows-wheeler.ts';

const MAGIC = { block: [0x314159, 0x265359], end: [0x177245, 0x385090] };
const LONGEST_CODE_BITS = 20;
const QUICK_BITS = 10;
const SYMBOLS_PER_SELECTOR = 50;
/** Symbols 0 and 1 are the digits of a run's length. */
const LAST_RUN_SYMBOL = 1;

/** Past this many bytes, a call of `fill` costs less than a loop. */
const LONG_RUN = 24;

/** Four tables of 256, for a byte that has 0, 1, 2 or 3 more after it in its word. */
const CRC_TABLES = Int32Array.from({ length: 1024 }, (_, index) => {
  let crc = index << 24;
  for (let bits = 8 + 8 * (index >> 8); bits > 0; bits--) crc = crc < 0 ? (crc << 1) ^ 0x04c11db7 : crc << 1;
  return crc;
});

const upTo = (length: number): number[] => Array.from({ length }, (_, index) => index);

function corrupt(): never {
  throw new Error('the compressed radials are corrupt');
}

interface Code {
  /** By the next `QUICK_BITS` bits: a symbol times 32 plus its length, or for longer codes minus the place of the first. */
  quick: Int16Array;
  /** Every symbol in the order of its code, with the first 20-bit number that lies beyond that code. */
  entries: number[];
  limits: number[];
}

function readCode(bits: BitReader, symbols: number): Code {
  let length = bits.read(5);
  const entries = Array.from({ length: symbols }, (_, symbol) => {
    while (bits.read(1)) length += bits.read(1) ? -1 : 1;
    return length >= 1 && length <= LONGEST_CODE_BITS ? symbol * 32 + length : corrupt();
  }).sort((a, b) => (a & 31) - (b & 31) || a - b);
  const quick = new Int16Array(2 ** QUICK_BITS);
  const shift = LONGEST_CODE_BITS - QUICK_BITS;
  let start = 0;
  const limits = entries.map((entry, place) => {
    const end = start + 2 ** (LONGEST_CODE_BITS - (entry & 31));
    if ((entry & 31) <= QUICK_BITS) quick.fill(entry, start >> shift, end >> shift);
    else if (start % 2 ** shift === 0) quick[start >> shift] = -place;
    return (start = end);
  });
  return { quick, entries, limits };
}

function longEntry({ entries, limits }: Code, next: number, first: number): number {
  for (let place = first; place < limits.length; place++) if (next < limits[place]!) return entries[place]!;
  return corrupt();
}

function readSymbol(bits: BitReader, code: Code): number {
  const next = bits.peek(LONGEST_CODE_BITS);
  let entry = code.quick[next >> (LONGEST_CODE_BITS - QUICK_BITS)]!;
  if (entry <= 0) entry = longEntry(code, next, -entry);
  bits.skip(entry & 31);
  return entry >> 5;
}

/** The list holds four bytes to a word, the first lowest, so that it shifts four at a time. */
function moveToFront(list: Int32Array, index: number): number {
  const word = index >> 2;
  const shift = 8 * (index & 3);
  const item = (list[word]! >>> shift) & 255;
  let carried = item;
  for (let at = 0; at < word; at++) {
    const four = list[at]!;
    list[at] = (four << 8) | carried;
    carried = four >>> 24;
  }
  const unmoved = -256 << shift;
  list[word] = (list[word]! & unmoved) | (((list[word]! << 8) | carried) & ~unmoved);
  return item;
}

function listOf(bytes: number[]): Int32Array {
  const list = new Int32Array(64);
  bytes.forEach((byte, index) => (list[index >> 2]! |= byte << (8 * (index & 3))));
  return list;
}

/** What a block is coded with. Each selector names the code of the next 50 symbols. */
function readTables(bits: BitReader): { bytes: number[]; selectors: Code[] } {
  const flags = (): number[] => upTo(16).filter(() => bits.read(1));
  const bytes = flags().flatMap((high) => flags().map((low) => 16 * high + low));
  const tables = upTo(bits.read(3));
  const order = listOf(tables);
  const chosen = upTo(bits.read(15)).map(() => {
    let index = 0;
    while (bits.read(1)) index++;
    return index < tables.length ? moveToFront(order, index) : corrupt();
  });
  const codes = tables.map(() => readCode(bits, bytes.length + 2));
  return { bytes, selectors: chosen.map((table) => codes[table]!) };
}

/** Reads a block's bytes, still in their sorted order, into `block`, and returns how many there are. */
function readBlock(bits: BitReader, block: Uint8Array): number {
  const { bytes, selectors } = readTables(bits);
  const list = listOf(bytes);
  const lastSymbol = bytes.length;
  let count = 0;
  let digit = 1;
  for (let selector = 0; selector < selectors.length; selector++) {
    const code = selectors[selector]!;
    for (let left = SYMBOLS_PER_SELECTOR; left > 0; left--) {
      const symbol = readSymbol(bits, code);
      if (symbol > lastSymbol) return count <= block.length ? count : corrupt();
      if (symbol > LAST_RUN_SYMBOL) {
        block[count++] = moveToFront(list, symbol - 1);
        digit = 1;
      } else {
        const end = count + (digit << symbol);
        if (end > block.length) corrupt();
        while (count < end) block[count++] = list[0]!;
        digit *= 2;
      }
    }
  }
  return corrupt();
}

/** After four equal bytes comes a count of further ones. Returns where the output now ends. */
function expandRuns(block: Uint8Array, output: Uint8Array, from: number): number {
  let to = from;
  for (let at = 0, last = -1, repeats = 0; at < block.length && to <= output.length; at++) {
    const byte = block[at]!;
    if (repeats === 4) {
      if (byte > LONG_RUN) output.fill(last, to, (to += byte));
      else for (const end = to + byte; to < end; to++) output[to] = last;
      repeats = 0;
    } else {
      repeats = (repeats & -Number(byte === last)) + 1;
      output[to++] = last = byte;
    }
  }
  return to <= output.length ? to : corrupt();
}

function crcOf(bytes: Uint8Array): number {
  let crc = -1;
  let at = 0;
  for (const words = new DataView(bytes.buffer, bytes.byteOffset); at + 4 <= bytes.length; at += 4) {
    crc ^= words.getInt32(at);
    const high = CRC_TABLES[768 + (crc >>> 24)]! ^ CRC_TABLES[512 + ((crc >> 16) & 255)]!;
    crc = high ^ CRC_TABLES[256 + ((crc >> 8) & 255)]! ^ CRC_TABLES[crc & 255]!;
  }
  for (; at < bytes.length; at++) crc = (crc << 8) ^ CRC_TABLES[(crc >>> 24) ^ bytes[at]!]!;
  return ~crc;
}

/** One bzip2 stream that inflates to `size` bytes or fewer. */
export function bunzip2(stream: Buffer, size: number): Buffer {
  if (stream.toString('latin1', 0, 3) !== 'BZh') corrupt();
  const bits = new BitReader(stream.subarray(4));
  const [room, output] = [new Uint8Array(LARGEST_BLOCK), new Uint8Array(size)];
  for (let length = 0; ;) {
    const magic = String([bits.read(24), bits.read(24)]);
    if (magic === String(MAGIC.end)) return Buffer.from(output.buffer, 0, length);
    const crc = (bits.read(16) << 16) | bits.read(16);
    const isRandomised = bits.read(1);
    if (magic !== String(MAGIC.block) || isRandomised) corrupt();
    const origin = bits.read(24);
    const block = room.subarray(0, readBlock(bits, room));
    if (origin >= block.length) corrupt();
    unsort(block, origin);
    const end = expandRuns(block, output, length);
    if (crcOf(output.subarray(length, end)) !== crc) corrupt();
    length = end;
  }
}
