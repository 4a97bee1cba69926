import { toPosition, type Position } from '@storm/core/geo/geometry';
import { travel } from '@storm/core/geo/point';
import { trackOf, type Moment } from '@storm/core/storms/track';
import { HOUR, toInstant } from '@storm/core/time';
import { KM_PER_NAUTICAL_MILE } from '@storm/core/units';
import { STORM } from '../../drill/scene.ts';
import type { Advisory } from './advisories.ts';
import { extendedData, kml, kmz, line } from './kml.ts';
import { dateLine } from './texts.ts';

const HOURS_AHEAD = [3, 9, 15, 21, 27, 33, 39, 45, 51, 63, 75, 87, 99, 111];
const WINDS_REACH_NM = 70;

/** Half an ellipse across the track, from left to right, that bulges `leadNm` ahead of the centre. */
function front({ centre, trackErrorNm }: Moment, leadNm: number): Position[] {
  const halfWidthNm = 1.5 * WINDS_REACH_NM + trackErrorNm;
  return Array.from({ length: 19 }, (_, step) => {
    const turn = (step / 18 - 0.5) * Math.PI;
    const ahead = travel(centre, STORM.headingDegrees, leadNm * Math.cos(turn) * KM_PER_NAUTICAL_MILE);
    return toPosition(
      travel(ahead, STORM.headingDegrees + 90, halfWidthNm * Math.sin(turn) * KM_PER_NAUTICAL_MILE),
    );
  });
}

/** "Mon 8 am". */
function labelOf(time: number): string {
  const hour = new Date(time).getUTCHours();
  return `${new Date(time).toUTCString().slice(0, 3)} ${hour % 12 || 12} ${hour < 12 ? 'am' : 'pm'}`;
}

export function arrivalKmz({ stormId, number, issuedAt, points }: Advisory, isEarliest: boolean): Buffer {
  const track = trackOf(
    points.map(({ time, lat, lon, windKt }) => {
      const radiiNm = { 34: null, 50: null, 64: null };
      return { time: toInstant(time), lat, lon, windKt, isPostTropical: false, radiiNm };
    }),
  );
  const times = HOURS_AHEAD.map((hours) => (Math.floor(issuedAt / HOUR) + hours) * HOUR);
  const moments = times.filter((time) => time < track.end).map((time) => track.at(time));
  const fronts = moments.map((moment) =>
    front(moment, WINDS_REACH_NM + (isEarliest ? 0.4 * moment.trackErrorNm : 0)),
  );
  const last = track.at(track.end);
  const contour = [
    ...front(track.at(track.start), -WINDS_REACH_NM).toReversed(),
    ...fronts.map((path) => path[0]!),
    ...front(last, WINDS_REACH_NM + last.trackErrorNm),
    ...fronts.map((path) => path.at(-1)!).toReversed(),
  ];
  const labelled = (label: string, path: Position[]): string =>
    `<description><![CDATA[<table><tr><td>${label}</td></tr></table>]]></description>${line(path)}`;
  const placemarks = [
    ...moments.map(({ time }, index) => labelled(labelOf(time), fronts[index]!)),
    labelled('Wind Speed Probability 5% contour', [...contour, contour[0]!]),
  ];
  const about = { timezone: 'UTC', atcfid: stormId, advisoryNum: number, pubAdvTime: dateLine(issuedAt) };
  return kmz(kml('Time of Arrival', placemarks, extendedData(about)));
}
