import { LatLon } from '@storm/core/geo/point';
import { DAY, SECOND } from '@storm/core/time';

/** What every NEXRAD Level III product starts with. */
export interface Level3 {
  productCode: number;
  site: LatLon;
  scannedAt: number;
  /** The big-endian message, without the two lines of text before it. */
  message: Buffer;
  /** Byte offsets into `message`, undefined when a quiet scan has no such block. */
  symbologyAt: number | undefined;
  tableAt: number | undefined;
}

export const LEVEL3_HEADER_BYTES = 120;
const LINE_END = '\r\r\n';
const LONGEST_TEXT = 64;
const BLOCK_DIVIDER = -1;

export function readLevel3(file: Uint8Array): Level3 {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.length);
  const text = bytes.subarray(0, LONGEST_TEXT);
  const secondLineEnd = text.indexOf(LINE_END, text.indexOf(LINE_END) + 1);
  const message = bytes.subarray(secondLineEnd + LINE_END.length);
  if (
    secondLineEnd < 0 ||
    message.length < LEVEL3_HEADER_BYTES ||
    message.readInt16BE(18) !== BLOCK_DIVIDER
  ) {
    throw new Error('not a Level III product');
  }
  const offsetAt = (at: number): number | undefined => message.readUInt32BE(at) * 2 || undefined;
  return {
    productCode: message.readUInt16BE(0),
    site: LatLon.parse({ lat: message.readInt32BE(20) / 1000, lon: message.readInt32BE(24) / 1000 }),
    // Day 1 is the first of January 1970.
    scannedAt: (message.readUInt16BE(40) - 1) * DAY + message.readUInt32BE(42) * SECOND,
    message,
    symbologyAt: offsetAt(108),
    tableAt: offsetAt(116),
  };
}
