// The radars' own products: NST (58) tracks storm cells, and NMD (141) finds rotation. Positions are in drawing
// packets, and everything else is in tables of text.
import { Motion } from '@storm/core/cells/cell';
import { RADIANS_PER_DEGREE, roundPoint, travel, type LatLon } from '@storm/core/geo/point';
import { readLevel3, type Level3 } from '../../formats/level3.ts';

export interface TrackedCell extends LatLon {
  /** Unique only at its radar, and reused. */
  id: string;
  motion: Motion | null;
  maxDbz: number | null;
}

export interface Circulation extends LatLon {
  cellId: string;
  /** From 1 to 25. The radar itself calls it a mesocyclone from 5. */
  strengthRank: number;
  hasTornadoSignature: boolean;
}

export const PRODUCT_CODES = { NST: 58, NMD: 141 };
export const PACKETS = { text: 8, cell: 15, circulation: 20 };
const SYMBOLOGY_HEADER_BYTES = 16;
/** The radar's own limit is 100. */
const MOST_MARKS = 200;

const MOVEMENT_ROW = / ([A-Z]\d) +\d{1,3}\/ *\d{1,3} +(\d{1,3})\/ *(\d{1,3}) /g;
const CIRCULATION_ROW = /(\d{1,3}) +\d{1,3}\/ *\d{1,3} +(\d{1,2})L? +(\S\S) [ \d<>]{20,50} ([A-Z]) /g;

function open(file: Uint8Array, product: keyof typeof PRODUCT_CODES): Level3 & { text: string } {
  const level3 = readLevel3(file);
  const { productCode, message } = level3;
  if (productCode !== PRODUCT_CODES[product]) throw new Error(`product ${productCode} is not ${product}`);
  if (message.readUInt32BE(8) > message.length) throw new Error(`an ${product} file is cut off`);
  return { ...level3, text: message.toString('latin1') };
}

/** The bodies of the drawing packets of one kind. A quiet scan has none. */
function packetsOf({ message, symbologyAt }: Level3, kind: number): Buffer[] {
  if (symbologyAt === undefined) return [];
  const bodies: Buffer[] = [];
  const end = symbologyAt + message.readUInt32BE(symbologyAt + 4);
  for (let at = symbologyAt + SYMBOLOGY_HEADER_BYTES; at < end; at += 4 + message.readUInt16BE(at + 2)) {
    if (message.readUInt16BE(at) !== kind) continue;
    if (bodies.push(message.subarray(at + 4, at + 4 + message.readUInt16BE(at + 2))) > MOST_MARKS) {
      throw new Error(`a scan has more than ${MOST_MARKS} storms`);
    }
  }
  return bodies;
}

/** Packets count quarter kilometres east and north. At long range the earth's flattening is worth most of a km. */
function positionOf(packet: Buffer, site: LatLon): LatLon {
  const [eastKm, northKm] = [packet.readInt16BE(0) / 4, packet.readInt16BE(2) / 4];
  const flattening = 1 - 0.00669438 * Math.sin(site.lat * RADIANS_PER_DEGREE) ** 2;
  const [east, north] = [(eastKm * flattening ** 0.5) / 1.001119, (northKm * flattening ** 1.5) / 0.994417];
  return roundPoint(travel(site, Math.atan2(east, north) / RADIANS_PER_DEGREE, Math.hypot(east, north)));
}

/** The summary lists six cells a page, in columns of ten characters. */
function peaksIn(text: string): Map<string, number> {
  const peaks = new Map<string, number>();
  for (const [, ids, values] of text.matchAll(/ STORM ID {2}(.{60}).{0,400}? DBZM HGT {2}(.{60})/gs)) {
    for (let at = 0; at < 60; at += 10) {
      const dbz = parseInt(values!.slice(at, at + 10));
      if (dbz > 0 && dbz < 100) peaks.set(ids!.slice(at, at + 10).trim(), dbz);
    }
  }
  return peaks;
}

export function decodeNst(file: Uint8Array): { scannedAt: number; cells: TrackedCell[] } {
  const product = open(file, 'NST');
  const peaks = peaksIn(product.text);
  const motions = new Map<string, Motion | undefined>();
  for (const [, id, fromDegrees, speedKt] of product.text.matchAll(MOVEMENT_ROW)) {
    const motion = { headingDegrees: (Number(fromDegrees) + 180) % 360, speedKt: Number(speedKt) };
    motions.set(id!, Motion.safeParse(motion).data);
  }
  const cells = packetsOf(product, PACKETS.cell).map((packet) => {
    const id = packet.toString('latin1', 4, 6);
    if (!/^[A-Z]\d$/.test(id)) throw new Error('a storm has no id');
    return {
      id,
      ...positionOf(packet, product.site),
      motion: motions.get(id) ?? null,
      maxDbz: peaks.get(id) ?? null,
    };
  });
  return { scannedAt: product.scannedAt, cells };
}

export function decodeNmd(file: Uint8Array): { scannedAt: number; circulations: Circulation[] } {
  const product = open(file, 'NMD');
  const rows = new Map([...product.text.matchAll(CIRCULATION_ROW)].map((row) => [Number(row[1]), row]));
  // Each circulation's packet is followed by one that writes its number.
  const labels = packetsOf(product, PACKETS.text);
  const circulations = packetsOf(product, PACKETS.circulation).flatMap((packet, at) => {
    const [, , rank, cellId, signature] = rows.get(Number(labels[at]?.toString('latin1', 6))) ?? [];
    if (!cellId) return [];
    const position = positionOf(packet, product.site);
    return { ...position, cellId, strengthRank: Number(rank), hasTornadoSignature: signature === 'Y' };
  });
  return { scannedAt: product.scannedAt, circulations };
}
