import type { Radii, TrackPoint } from '@storm/core/storms/storm';
import type { WindThresholdKt } from '@storm/core/storms/strength';
import { toInstant } from '@storm/core/time';
import { LatLon } from '@storm/core/geo/point';
import type { Bulletin } from './bulletin.ts';

/** Begins each point's block. The "REPEAT..." line restates the first one. */
const POINT_START = /^(?=(?:FORECAST|OUTLOOK) VALID |(?!REPEAT).*CENTER LOCATED NEAR )/m;
const POSITION = /(\d*\.\d)([NS]) +(\d*\.\d)([EW])/;
const TIME = /(\d\d)\/(\d\d)(\d\d)Z/;
const WIND = /^MAX (?:SUSTAINED WINDS|WIND) +(\d+) KT/m;

/** A point has a day but no month, so it takes the month that puts it nearest to the issue time. */
function timeNear(issuedAt: Date, [day, hour, minute]: number[]): number {
  const [year, month] = [issuedAt.getUTCFullYear(), issuedAt.getUTCMonth()];
  const gap = (time: number): number => Math.abs(time - issuedAt.getTime());
  return [-1, 0, 1]
    .map((months) => Date.UTC(year, month + months, day, hour, minute))
    .reduce((best, time) => (gap(time) < gap(best) ? time : best));
}

/** The center stops forecasting sizes days before the track ends, so no line does not always mean no wind. */
function radiiOf(block: string, kt: WindThresholdKt, windKt: number): Radii | null {
  const line = block.match(new RegExp(`^${kt} KT\\.+ *(\\d+)NE +(\\d+)SE +(\\d+)SW +(\\d+)NW`, 'm'));
  if (line) return line.slice(1).map(Number) as Radii;
  return windKt < kt ? [0, 0, 0, 0] : null;
}

function readPoint(block: string, issuedAt: Date): TrackPoint | undefined {
  const firstLine = block.split('\n', 1)[0]!;
  const [position, time, wind] = [firstLine.match(POSITION), firstLine.match(TIME), block.match(WIND)];
  if (!position || !time || !wind) return undefined;
  const [, lat, north, lon, east] = position;
  const windKt = Number(wind[1]);
  return {
    time: toInstant(timeNear(issuedAt, time.slice(1).map(Number))),
    ...LatLon.parse({
      lat: Number(lat) * (north === 'N' ? 1 : -1),
      lon: Number(lon) * (east === 'E' ? 1 : -1),
    }),
    windKt,
    isPostTropical: /POST-TROP|REMNANTS/.test(firstLine),
    radiiNm: {
      34: radiiOf(block, 34, windKt),
      50: radiiOf(block, 50, windKt),
      64: radiiOf(block, 64, windKt),
    },
  };
}

/** The present position and the forecast ones, up to where the storm dissipates or is absorbed. */
export function readTrack({ text, issuedAt }: Bulletin): TrackPoint[] {
  const blocks = text.split(POINT_START).slice(1);
  if (!blocks[0]?.includes('CENTER LOCATED'))
    throw new Error('a forecast advisory gives no present position');
  const track: TrackPoint[] = [];
  for (const block of blocks) {
    const point = readPoint(block, new Date(issuedAt));
    if (!point && track.length && /DISSIPAT|ABSORB|MERGE/.test(block)) break;
    // Half a track would tell the places along the rest that nothing is coming.
    if (!point) throw new Error('a forecast advisory has a point that we cannot read');
    if (point.time <= (track.at(-1)?.time ?? '')) throw new Error('a forecast advisory goes back in time');
    track.push(point);
  }
  if (!/^(\$\$|NEXT ADVISORY)/m.test(text)) throw new Error('a forecast advisory is cut off');
  return track;
}
