import { toUnitVector, type LatLon, type UnitVector } from '../geo/point.ts';
import { HOUR, MINUTE } from '../time.ts';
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

export const between = (from: number, to: number, share: number): number => from + (to - from) * share;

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

interface Winds {
  radiiNm: number[];
  widestNm: number;
  /** False where `radiiNm` only stands in for a size that is not forecast. */
  isSized: boolean;
}

/** The storm at one time. Its position and wind radii change evenly between the forecast's points. */
export interface Moment {
  time: number;
  centre: LatLon;
  centreVector: UnitVector;
  trackErrorNm: number;
  winds: Record<WindThresholdKt, Winds>;
}

function windsBetween(from: TrackPoint, to: TrackPoint, share: number, kt: WindThresholdKt): Winds {
  const after = widestRadii(to, kt);
  const radiiNm = widestRadii(from, kt).map((before, quadrant) => between(before, after[quadrant]!, share));
  const isSized = from.radiiNm[kt] !== null && (share === 0 || to.radiiNm[kt] !== null);
  return { radiiNm, widestNm: Math.max(...radiiNm), isSized };
}

/** How far storm winds could get, were the storm to stray to the cone's edge with its widest side. */
export const cautiousReachNm = ({ winds, trackErrorNm: errorNm }: Moment): number =>
  winds[34].widestNm && winds[34].widestNm + errorNm;

/** A forecast of at least one point, whose times increase. */
export class Track {
  readonly start: number;
  readonly end: number;
  /** Every quarter of an hour, and the end. */
  readonly steps: Moment[] = [];
  /** For each step, how far its winds get on any side. Most steps are ruled out for a place by this alone. */
  readonly reachNm: Record<WindThresholdKt | 'cautious', number[]>;
  readonly #points: readonly TrackPoint[];
  readonly #times: number[];
  readonly #minutes = new Map<number, Moment>();

  constructor(points: readonly TrackPoint[]) {
    this.#points = points;
    this.#times = points.map(({ time }) => Date.parse(time));
    this.start = this.#times[0]!;
    this.end = this.#times.at(-1)!;
    for (let time = this.start; time < this.end; time += STEP_MS) this.steps.push(this.at(time));
    this.steps.push(this.at(this.end));
    const widest = (kt: WindThresholdKt): number[] => this.steps.map(({ winds }) => winds[kt].widestNm);
    this.reachNm = {
      34: widest(34),
      50: widest(50),
      64: widest(64),
      cautious: this.steps.map(cautiousReachNm),
    };
  }

  /** `at` for a whole minute of the forecast. Neighbours ask about the same ones, so each is worked out once. */
  atMinute(time: number): Moment {
    const minute = (time - this.start) / MINUTE;
    let moment = this.#minutes.get(minute);
    if (!moment) this.#minutes.set(minute, (moment = this.at(time)));
    return moment;
  }

  at(time: number): Moment {
    let leg = 0;
    while (this.#times[leg + 1]! <= time) leg++;
    const from = this.#points[leg]!;
    const to = this.#points[leg + 1] ?? from;
    const share = to === from ? 0 : (time - this.#times[leg]!) / (this.#times[leg + 1]! - this.#times[leg]!);
    const winds = {
      34: windsBetween(from, to, share, 34),
      50: windsBetween(from, to, share, 50),
      64: windsBetween(from, to, share, 64),
    };
    const centre = {
      lat: between(from.lat, to.lat, share),
      lon: between(from.lon, nearLon(to.lon, from.lon), share),
    };
    return {
      time,
      centre,
      centreVector: toUnitVector(centre),
      trackErrorNm: trackErrorNm((time - this.start) / HOUR),
      winds,
    };
  }
}

const tracks = new WeakMap<readonly TrackPoint[], Track>();

/** Thousands of places ask about the same forecast, so its steps are worked out once. */
export function trackOf(points: readonly TrackPoint[]): Track {
  if (!tracks.has(points)) tracks.set(points, new Track(points));
  return tracks.get(points)!;
}

/** The same meridian, numbered so that a line from `near` goes the short way across the date line. */
export function nearLon(lon: number, near: number): number {
  return lon + 360 * Math.round((near - lon) / 360);
}
