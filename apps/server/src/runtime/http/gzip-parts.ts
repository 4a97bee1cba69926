// A gzip stream (RFC 1952) is a row of deflate blocks (RFC 1951), so parts that were compressed apart can be joined.
import { promisify } from 'node:util';
import { constants, deflateRaw, deflateRawSync, inflateRawSync } from 'node:zlib';
import type { Piece } from './json-pieces.ts';

/** Ends a part on a whole byte, and leaves the stream open. */
const AS_PART = { finishFlush: constants.Z_SYNC_FLUSH };
const HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff]);
const MOST_STORED_BYTES = 0xffff;
const deflateAsync = promisify(deflateRaw);

/** Copied, because zlib gives part of a larger buffer, which would all stay in memory. */
export const deflatePart = async (bytes: Buffer, level: number | undefined): Promise<Buffer> =>
  Buffer.from(await deflateAsync(bytes, { ...AS_PART, level }));

export const inflatePart = (part: Buffer): Buffer => inflateRawSync(part, AS_PART);

/** A block that is not compressed. A few fields would hardly shrink, and starting zlib is slow. */
function stored(text: string, isLast = false): Buffer {
  const length = Buffer.byteLength(text);
  const block = Buffer.allocUnsafe(5 + length);
  block.writeUInt8(Number(isLast), 0);
  block.writeUInt16LE(length, 1);
  block.writeUInt16LE(length ^ MOST_STORED_BYTES, 3);
  block.write(text, 5);
  return block;
}

const sharedParts = new WeakMap<Buffer, Buffer>();

/** Shared bytes are compressed once for all replies. */
export function partOf(piece: Piece): Buffer {
  if (typeof piece === 'string')
    return Buffer.byteLength(piece) > MOST_STORED_BYTES ? deflateRawSync(piece, AS_PART) : stored(piece);
  if (!sharedParts.has(piece)) sharedParts.set(piece, deflateRawSync(piece, AS_PART));
  return sharedParts.get(piece)!;
}

/** `crc` and `length` are those of all the plain bytes, the short `ending` included. */
export function gzipOf(parts: Buffer[], ending: string, crc: number, length: number): Buffer {
  const trailer = Buffer.allocUnsafe(8);
  trailer.writeUInt32LE(crc, 0);
  trailer.writeUInt32LE(length, 4);
  return Buffer.concat([HEADER, ...parts, stored(ending, true), trailer]);
}
