// Where a storm is and how strong, at times other than that of its last report.
import type { LatLon } from '../geo/point.ts';
import type { Instant } from '../time.ts';
import type { PassingStrength } from './impact.ts';
import type { Storm, TrackPoint } from './storm.ts';
import { strengthOf } from './strength.ts';
import { between, nearLon } from './track.ts';

type Fix = LatLon & { time: Instant };

/** The past track and the forecast, joined at the last report, which is newer than the start of both. */
export function courseOf({
  pastTrack,
  position,
  observedAt,
  trackPoints,
}: Pick<Storm, 'pastTrack' | 'position' | 'observedAt' | 'trackPoints'>): Fix[] {
  return [
    ...pastTrack.filter(({ time }) => time < observedAt),
    { ...position, time: observedAt },
    ...trackPoints.filter(({ time }) => time > observedAt),
  ].map(({ time, lat, lon }) => ({ time, lat, lon: nearLon(lon, position.lon) }));
}

/** Before a course starts and after it ends, the centre stays at that end. */
export function centreAt(course: readonly Fix[], time: number): LatLon {
  const next = course.findIndex((fix) => Date.parse(fix.time) > time);
  const [from, to] = next === -1 ? [course.at(-1)!] : [course[next - 1] ?? course[0]!, course[next]];
  if (!to || to === from) return { lat: from.lat, lon: from.lon };
  const share = (time - Date.parse(from.time)) / (Date.parse(to.time) - Date.parse(from.time));
  return { lat: between(from.lat, to.lat, share), lon: between(from.lon, to.lon, share) };
}

/**
 * The forecast's strength on either side of a time. It is not interpolated: landfall falls between two points,
 * and a storm keeps its strength up to the coast.
 */
export function strengthAround(
  { trackPoints, observedAt, windKt }: Pick<Storm, 'trackPoints' | 'observedAt' | 'windKt'>,
  time: Instant,
): PassingStrength {
  const from = trackPoints.findLast((point) => point.time <= time) ?? trackPoints[0]!;
  const to = trackPoints.find((point) => point.time >= time) ?? from;
  const isReportedSince = from.time < observedAt && observedAt < to.time;
  return {
    fromKt: isReportedSince ? windKt : from.windKt,
    toKt: to.windKt,
    isPostTropical: from.isPostTropical && to.isPostTropical,
  };
}

/** The forecast's strongest point, if that is a class above the storm as it is. */
export function peakAhead(
  { trackPoints, windKt }: Pick<Storm, 'trackPoints' | 'windKt'>,
  now: number,
): TrackPoint | undefined {
  return trackPoints
    .filter((point) => Date.parse(point.time) > now && !point.isPostTropical)
    .filter((point) => strengthOf(point.windKt) > strengthOf(windKt))
    .sort((a, b) => b.windKt - a.windKt)[0];
}
