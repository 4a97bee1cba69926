import { gzipSync } from 'node:zlib';
import type { LatLon } from '@storm/core/geo/point';
import { stamp } from '../../formats/s3-listing.ts';
import { packDbz, writeGrib } from '../../radar/drill/formats.ts';
import { HOURLY_RAIN } from '../rain/decode.ts';
import { rainDayPrefix } from '../rain/source.ts';

const GRID = { north: 32, west: -89, stepDegrees: 0.1, width: 100, height: 85 };

export const rainKey = (time: number): string => `${rainDayPrefix(time)}${stamp(time, 'hhmmss')}.grib2.gz`;

/** The hour that ends at `time`, for the drill and for tests that need no recording. */
export function writeRainHour(time: number, mmAt: (point: LatLon) => number): Buffer {
  const { north, west, stepDegrees: step, width, height } = GRID;
  // Millimetres are packed as dBZ are, in tenths.
  const packed = new Uint16Array(width * height).map((_, at) =>
    packDbz(
      mmAt({ lat: north - (Math.floor(at / width) + 0.5) * step, lon: west + ((at % width) + 0.5) * step }),
    ),
  );
  return gzipSync(writeGrib({ ...GRID, packed }, { parameter: [209, ...HOURLY_RAIN], run: time }));
}
