import { bearingDegrees, distanceKm, type LatLon } from '../geo/point.ts';
import { HOUR, MINUTE, toInstant } from '../time.ts';
import { KM_PER_NAUTICAL_MILE } from '../units.ts';
import type { ClosestApproach, WindWindow } from './impact.ts';
import type { Radii, TrackPoint } from './storm.ts';
import type { WindThresholdKt } from './strength.ts';

const STEP_MS = 15 * MINUTE;

/** Stands in where not even the reach of 34-knot winds is forecast. Few storms are larger. */
const LARGE_STORM_NM = 200;

/** The cone's radius by forecast hour: the widest of the Atlantic tables from 2022 to 2026. */
const TRACK_ERROR_NM = [
  [0, 10],
  [12, 26],
  [24, 41],
  [36, 55],
  [48, 70],
  [60, 88],
  [72, 102],
  [96, 151],
  [120, 220],
] as const;

const between = (from: number, to: number, share: number): number => from + (to - from) * share;

export function trackErrorNm(hours: number): number {
  const next = TRACK_ERROR_NM.findIndex(([hour]) => hour > hours);
  if (next === -1) return TRACK_ERROR_NM.at(-1)![1];
  const [[startHour, startNm], [endHour, endNm]] = [TRACK_ERROR_NM[next - 1]!, TRACK_ERROR_NM[next]!];
  return between(startNm, endNm, (hours - startHour) / (endHour - startHour));
}

/** Winds of unknown size reach no farther than the next slower ones. */
function widestRadii({ radiiNm }: TrackPoint, kt: WindThresholdKt): Radii {
  const slower = kt === 64 ? (radiiNm[50] ?? radiiNm[34]) : radiiNm[34];
  return radiiNm[kt] ?? slower ?? [LARGE_STORM_NM, LARGE_STORM_NM, LARGE_STORM_NM, LARGE_STORM_NM];
}

/** The storm at one moment, as seen from a place. */
interface Moment {
  time: number;
  centre: LatLon;
  distanceNm: number;
  from: TrackPoint;
  to: TrackPoint;
  share: number;
}

export interface Span {
  from: number;
  until: number;
}

/** A forecast track going by one place. Position and wind radii change evenly between the forecast's points. */
export class Passage {
  readonly #track: readonly TrackPoint[];
  readonly #times: number[];
  readonly #place: LatLon;
  /** A coarse walk along the whole track. Answers are refined to the minute from it. */
  readonly #steps: Moment[] = [];

  /** `track` has at least one point, and its times increase. */
  constructor(track: readonly TrackPoint[], place: LatLon) {
    this.#track = track;
    this.#times = track.map(({ time }) => Date.parse(time));
    this.#place = place;
    for (let time = this.start; time < this.end; time += STEP_MS) this.#steps.push(this.#at(time));
    this.#steps.push(this.#at(this.end));
  }

  get start(): number {
    return this.#times[0]!;
  }

  get end(): number {
    return this.#times.at(-1)!;
  }

  closestApproach(now: number): ClosestApproach {
    const nearer = (a: Moment, b: Moment): Moment => (b.distanceNm < a.distanceNm ? b : a);
    const { time, centre, distanceNm } = this.#minutesAround(this.#steps.reduce(nearer)).reduce(nearer);
    const isPast = time === this.start || time <= now;
    return {
      time: toInstant(time),
      distanceKm: Math.round(distanceNm * KM_PER_NAUTICAL_MILE * 10) / 10,
      bearingDegrees: Math.round(bearingDegrees(this.#place, centre)),
      when: isPast ? 'moving_away' : time === this.end ? 'beyond_forecast' : 'ahead',
    };
  }

  /** When the place is inside winds of this speed, if the storm keeps to its track. */
  windWindow(kt: WindThresholdKt): WindWindow {
    const isSized = ({ from, to, share }: Moment): boolean =>
      from.radiiNm[kt] !== null && (share === 0 || to.radiiNm[kt] !== null);
    const possible = this.#span((moment) => this.#reaches(moment, kt, 0));
    if (!possible) return null;
    const forecast = this.#span((moment) => isSized(moment) && this.#reaches(moment, kt, 0));
    return {
      from: toInstant(possible.from),
      until: toInstant(possible.until),
      isUnderWay: possible.from === this.start,
      isForecast: !!forecast,
    };
  }

  /** When tropical-storm winds could be at the place, were the storm to stray as far as the cone's edge. */
  cautiousSpan(): Span | undefined {
    return this.#span((moment) => this.#reaches(moment, 34, trackErrorNm((moment.time - this.start) / HOUR)));
  }

  #reaches({ centre, distanceNm, from, to, share }: Moment, kt: WindThresholdKt, errorNm: number): boolean {
    const [before, after] = [widestRadii(from, kt), widestRadii(to, kt)];
    const radiusNm = (quadrant: number): number => between(before[quadrant]!, after[quadrant]!, share);
    const widestNm = Math.max(radiusNm(0), radiusNm(1), radiusNm(2), radiusNm(3));
    if (widestNm === 0 || distanceNm > widestNm + errorNm) return false;
    // A storm that strays can turn any of its sides to the place.
    return errorNm > 0 || distanceNm <= radiusNm(Math.floor(bearingDegrees(centre, this.#place) / 90));
  }

  #span(isInside: (moment: Moment) => boolean): Span | undefined {
    const inside = this.#steps.filter(isInside);
    if (!inside.length) return undefined;
    return {
      from: this.#minutesAround(inside[0]!).find(isInside)!.time,
      until: this.#minutesAround(inside.at(-1)!).reverse().find(isInside)!.time,
    };
  }

  #minutesAround({ time }: Moment): Moment[] {
    const moments: Moment[] = [];
    for (let minute = time - STEP_MS; minute <= time + STEP_MS; minute += MINUTE) {
      if (minute >= this.start && minute <= this.end) moments.push(this.#at(minute));
    }
    return moments;
  }

  #at(time: number): Moment {
    let leg = 0;
    while (this.#times[leg + 1]! <= time) leg++;
    const from = this.#track[leg]!;
    const to = this.#track[leg + 1] ?? from;
    const share = to === from ? 0 : (time - this.#times[leg]!) / (this.#times[leg + 1]! - this.#times[leg]!);
    const centre = {
      lat: between(from.lat, to.lat, share),
      lon: between(from.lon, nearLon(to.lon, from.lon), share),
    };
    return {
      time,
      centre,
      from,
      to,
      share,
      distanceNm: distanceKm(centre, this.#place) / KM_PER_NAUTICAL_MILE,
    };
  }
}

/** The same meridian, numbered so that a line from `near` goes the short way across the date line. */
export function nearLon(lon: number, near: number): number {
  return lon + 360 * Math.round((near - lon) / 360);
}
