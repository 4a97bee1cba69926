// The drill's storms, written as ProbSevere and the radars write them.
import type { Motion, StormCell } from '@storm/core/cells/cell';
import { bearingDegrees, distanceKm, RADIANS_PER_DEGREE, type LatLon } from '@storm/core/geo/point';
import type { RadarSite } from '@storm/core/radar/sites';
import { DAY, SECOND } from '@storm/core/time';
import { KM_PER_NAUTICAL_MILE } from '@storm/core/units';
import { LEVEL3_HEADER_BYTES } from '../../formats/level3.ts';
import { stamp } from '../../formats/s3-listing.ts';
import { PACKETS, PRODUCT_CODES } from '../storm-tracking/decode.ts';

export interface DrillStorm extends LatLon, Pick<StormCell, 'outline' | 'rotation'> {
  number: number;
  motion: Motion;
  maxDbz: number;
  hailInches: number;
  flashesPerMinute: number;
  chances: NonNullable<StormCell['chances']>;
}

/** Version 3. */
export function probSevereFile(storms: readonly DrillStorm[], time: number): string {
  const features = storms.map(({ outline, motion, chances, ...storm }) => {
    const heading = motion.headingDegrees * RADIANS_PER_DEGREE;
    const metresPerSecond = (motion.speedKt * KM_PER_NAUTICAL_MILE) / 3.6;
    const properties = {
      ID: String(storm.number),
      MOTION_EAST: (metresPerSecond * Math.sin(heading)).toFixed(3),
      MOTION_SOUTH: (-metresPerSecond * Math.cos(heading)).toFixed(3),
      COMPREF: storm.maxDbz.toFixed(1),
      MESH: storm.hailInches.toFixed(2),
      FLASH_RATE: String(storm.flashesPerMinute),
      ProbSevere: String(chances.severe),
      ProbHail: String(chances.hail),
      ProbWind: String(chances.wind),
      ProbTor: String(chances.tornado),
    };
    return { type: 'Feature', geometry: outline, properties };
  });
  const validTime = stamp(time, 'YYYYMMDD_hhmmss UTC');
  return JSON.stringify({ product: 'ProbSevere', validTime, type: 'FeatureCollection', features });
}

function halfwords(...values: number[]): Buffer {
  return Buffer.from(Int16Array.from(values, Math.round).buffer).swap16();
}

function packet(code: number, fields: number[], text = ''): Buffer {
  return Buffer.concat([halfwords(code, 2 * fields.length + text.length, ...fields), Buffer.from(text)]);
}

function product(code: number, site: RadarSite, time: number, packets: Buffer[], rows: string[]): Buffer {
  const drawing = Buffer.concat(packets);
  const symbology = Buffer.concat([
    halfwords(-1, 1, 0, 16 + drawing.length, 1, -1, 0, drawing.length),
    drawing,
  ]);
  const table = Buffer.concat(rows.flatMap((row) => [halfwords(80), Buffer.from(row.padEnd(80))]));
  const header = Buffer.alloc(LEVEL3_HEADER_BYTES);
  header.writeUInt16BE(code, 0);
  header.writeUInt32BE(header.length + symbology.length + table.length, 8);
  header.writeInt16BE(-1, 18);
  header.writeInt32BE(Math.round(site.lat * 1000), 20);
  header.writeInt32BE(Math.round(site.lon * 1000), 24);
  header.writeUInt16BE(Math.floor(time / DAY) + 1, 40);
  header.writeUInt32BE(Math.floor((time % DAY) / SECOND), 42);
  header.writeUInt32BE(header.length / 2, 108);
  const heading = `SDUS32 K${site.id} ${stamp(time, 'DDhhmm')}\r\r\nDRILL${site.id}\r\r\n`;
  return Buffer.concat([Buffer.from(heading), header, symbology, table]);
}

const pair = (a: number, b: number): string => [a, b].map((n) => String(Math.round(n)).padStart(3)).join('/');

function seenFrom(site: RadarSite, storm: DrillStorm) {
  const [azimuth, km] = [bearingDegrees(site, storm), distanceKm(site, storm)];
  return {
    id: String.fromCharCode(65 + (storm.number % 26)) + (Math.floor(storm.number / 26) % 10),
    position: [Math.sin, Math.cos].map((part) => 4 * km * part(azimuth * RADIANS_PER_DEGREE)),
    azimuthAndRange: pair(azimuth, km / KM_PER_NAUTICAL_MILE),
  };
}

export function nstFile(site: RadarSite, storms: readonly DrillStorm[], time: number): Buffer {
  const seen = storms.map((storm) => ({ ...storm, ...seenFrom(site, storm) }));
  const packets = seen.map(({ position, id }) => packet(PACKETS.cell, position, id));
  const rows = seen.map(
    ({ id, azimuthAndRange, motion }) =>
      `  ${id}     ${azimuthAndRange}   ${pair((motion.headingDegrees + 180) % 360, motion.speedKt)}`,
  );
  return product(PRODUCT_CODES.NST, site, time, packets, rows);
}

export function nmdFile(site: RadarSite, storms: readonly DrillStorm[], time: number): Buffer {
  const seen = storms
    .filter(({ rotation }) => rotation)
    .map((storm, index) => ({ ...storm, ...seenFrom(site, storm), label: String(100 + index) }));
  const packets = seen.flatMap(({ position, label }) => [
    packet(PACKETS.circulation, [...position, 9, 8]),
    packet(PACKETS.text, [1, ...position], `${label} `),
  ]);
  const rows = seen.map(({ label, azimuthAndRange, id, rotation }) => {
    const signature = rotation === 'tornadoSignature' ? 'Y' : 'N';
    return ` ${label}  ${azimuthAndRange}  7  ${id}  38   52  < 3   >18  100       4     41  ${signature}`;
  });
  return product(PRODUCT_CODES.NMD, site, time, packets, rows);
}
