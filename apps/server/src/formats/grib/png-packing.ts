// Template 5.41 holds a grey PNG. An image library would hand over all 49 MB of a national frame, nearly all of it
// the same as the row above. This reads it as a stream and touches only the cells that differ.
import { createInflate } from 'node:zlib';
import type { Cells } from './bit-packing.ts';

const FILTER = { none: 0, left: 1, up: 2, average: 3, paeth: 4 };
const CHUNK_BYTES = 2 ** 19;
/** Zeros before each row, which stand for the neighbours of its first cell. */
const MARGIN = 4;

function predict(filter: number, left: number, up: number, corner: number): number {
  if (filter === FILTER.left) return left;
  if (filter === FILTER.up) return up;
  if (filter === FILTER.average) return (left + up) >> 1;
  if (filter === FILTER.none) return 0;
  const fromLeft = Math.abs(up - corner);
  const fromUp = Math.abs(left - corner);
  const fromCorner = Math.abs(left + up - 2 * corner);
  return fromLeft <= fromUp && fromLeft <= fromCorner ? left : fromUp <= fromCorner ? up : corner;
}

/** A row of bytes that can also be read four at a time. */
function newRow(length: number): { bytes: Uint8Array; words: Int32Array } {
  const words = new Int32Array(Math.ceil((MARGIN + length) / 4));
  return { bytes: new Uint8Array(words.buffer), words };
}

class RowDecoder {
  /** Where the caller puts the next row as the file has it: the filter at `MARGIN - 1`, then the residuals. */
  readonly filtered: ReturnType<typeof newRow>;
  readonly #above: ReturnType<typeof newRow>;
  readonly #row: ReturnType<typeof newRow>;
  readonly #cellBytes: number;

  constructor(width: number, cellBytes: number) {
    this.filtered = newRow(width * cellBytes);
    this.#above = newRow(width * cellBytes);
    this.#row = newRow(width * cellBytes);
    this.#cellBytes = cellBytes;
  }

  /** `cells` comes in as a copy of the row above. */
  decode(table: Float32Array, cells: Cells): void {
    const { bytes: residuals, words: residualWords } = this.filtered;
    const { bytes: above, words: aboveWords } = this.#above;
    const { bytes: row, words: rowWords } = this.#row;
    const [step, filter, words] = [this.#cellBytes, residuals[MARGIN - 1]!, rowWords.length];
    if (filter > FILTER.paeth) throw new Error('the image has an unknown filter');
    for (let word = 1; word < words; word++) {
      // Where a cell's three neighbours agree, every filter but "none" predicts their value.
      const before = rowWords[word - 1]!;
      const isFlat = before === ((before << (8 * step)) | (before >>> (32 - 8 * step)));
      if (isFlat && before === aboveWords[word - 1] && filter !== FILTER.none) {
        while (word < words && (residualWords[word]! | (aboveWords[word]! ^ before)) === 0) word++;
        if (word === words) break;
      }
      for (let at = 4 * word; at < 4 * word + 4; at++) {
        row[at] = residuals[at]! + predict(filter, row[at - step]!, above[at]!, above[at - step]!);
      }
      for (let at = 4 * word, col = (at - MARGIN) >> (step - 1); at < 4 * word + 4; at += step, col++) {
        if (col < cells.length) cells[col] = table[step === 2 ? (row[at]! << 8) | row[at + 1]! : row[at]!]!;
      }
    }
    above.set(row);
  }
}

function compressedRows(png: Buffer): Buffer {
  const parts: Buffer[] = [];
  for (let at = 8; at + 12 <= png.length; at += 12 + png.readUInt32BE(at)) {
    const isData = png.toString('latin1', at + 4, at + 8) === 'IDAT' && png.readUInt32BE(at) > 0;
    if (isData) parts.push(png.subarray(at + 8, at + 8 + png.readUInt32BE(at)));
  }
  return Buffer.concat(parts);
}

export async function unpackPng(
  png: Buffer,
  { width, height }: { width: number; height: number },
  table: Float32Array,
  cells: Cells,
): Promise<void> {
  const [bits, colourType, interlace] = [png[24], png[25], png[28]];
  const fitsGrid =
    png.toString('latin1', 1, 4) === 'PNG' &&
    png.readUInt32BE(16) === width &&
    png.readUInt32BE(20) === height;
  if (!fitsGrid || (bits !== 8 && bits !== 16) || colourType || interlace) {
    throw new Error('the values are not a grey image of the grid');
  }
  const decoder = new RowDecoder(width, bits / 8);
  const rowBytes = 1 + (width * bits) / 8;
  // With room to spare, zlib inflates the next chunk on its own thread while this one is decoded.
  const options = { chunkSize: CHUNK_BYTES, highWaterMark: 2 * CHUNK_BYTES };
  let [start, filled] = [0, 0];
  cells.fill(table[0]!, 0, width);
  for await (const chunk of createInflate(options).end(compressedRows(png)) as AsyncIterable<Buffer>) {
    for (let at = 0; at < chunk.length;) {
      if (start === cells.length) throw new Error('the image has too many rows');
      const copied = chunk.copy(decoder.filtered.bytes, MARGIN - 1 + filled, at, at + rowBytes - filled);
      at += copied;
      filled = (filled + copied) % rowBytes;
      if (filled) continue;
      if (start) cells.copyWithin(start, start - width, start);
      decoder.decode(table, cells.subarray(start, (start += width)));
    }
  }
  if (start !== cells.length) throw new Error('the image is cut off');
}
