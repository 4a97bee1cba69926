import {
  arcKm,
  bearingDegrees,
  distanceKm,
  toUnitVector,
  type LatLon,
  type UnitVector,
} from '../geo/point.ts';
import { floorTo, MINUTE, toInstant } from '../time.ts';
import { KM_PER_NAUTICAL_MILE } from '../units.ts';
import type { ClosestApproach, WindWindow } from './impact.ts';
import type { TrackPoint } from './storm.ts';
import type { WindThresholdKt } from './strength.ts';
import { cautiousReachNm, trackOf, type Moment, type Track } from './track.ts';

interface Span {
  from: number;
  until: number;
}

type Test = (moment: Moment, distanceNm: number) => boolean;

/** The last minute, going from `holds` toward `fails`, at which a condition is still true. */
function lastMinute(holds: number, fails: number, isTrueAt: (time: number) => boolean): number {
  while (Math.abs(fails - holds) > MINUTE) {
    const middle = floorTo((holds + fails) / 2, MINUTE);
    if (isTrueAt(middle)) holds = middle;
    else fails = middle;
  }
  return holds;
}

/** A forecast track going by one place. Answers are found among the track's steps and refined to the minute. */
export class Passage {
  readonly #track: Track;
  readonly #place: LatLon;
  readonly #placeVector: UnitVector;
  readonly #stepDistancesNm: number[] = [];

  constructor(points: readonly TrackPoint[], place: LatLon) {
    this.#track = trackOf(points);
    this.#place = place;
    this.#placeVector = toUnitVector(place);
    for (const step of this.#track.steps) this.#stepDistancesNm.push(this.#distanceNm(step));
  }

  closestApproach(now: number): ClosestApproach {
    const track = this.#track;
    const nearest = this.#stepDistancesNm.indexOf(Math.min(...this.#stepDistancesNm));
    const time = lastMinute(
      track.steps[nearest - 1]?.time ?? track.start,
      track.steps[nearest + 1]?.time ?? track.end + MINUTE,
      (minute) =>
        this.#distanceNm(track.atMinute(minute)) < this.#distanceNm(track.atMinute(minute - MINUTE)),
    );
    const { centre } = track.atMinute(time);
    const isPast = time === track.start || time <= now;
    return {
      time: toInstant(time),
      distanceKm: Math.round(distanceKm(centre, this.#place) * 10) / 10,
      bearingDegrees: Math.round(bearingDegrees(this.#place, centre)),
      when: isPast ? 'moving_away' : time === track.end ? 'beyond_forecast' : 'ahead',
    };
  }

  /** When the place is inside winds of this speed, if the storm keeps to its track. */
  windWindow(kt: WindThresholdKt): WindWindow {
    const isInside: Test = ({ centre, winds }, distanceNm) =>
      distanceNm < winds[kt].widestNm &&
      distanceNm < winds[kt].radiiNm[Math.floor(bearingDegrees(centre, this.#place) / 90)]!;
    const inReach = this.#stepsWithin(this.#track.reachNm[kt]);
    const span = this.#span(inReach, isInside);
    if (!span) return null;
    return {
      from: toInstant(span.from),
      until: toInstant(span.until),
      isUnderWay: span.from === this.#track.start,
      isForecast: inReach.some((index) => {
        const step = this.#track.steps[index]!;
        return step.winds[kt].isSized && isInside(step, this.#stepDistancesNm[index]!);
      }),
    };
  }

  /** When storm winds could be at the place, were the storm to stray to the cone's edge with its widest side. */
  cautiousSpan(): Span | undefined {
    const inReach = this.#stepsWithin(this.#track.reachNm.cautious);
    return this.#span(inReach, (moment, distanceNm) => distanceNm < cautiousReachNm(moment));
  }

  #stepsWithin(reachNm: number[]): number[] {
    const steps: number[] = [];
    for (let step = 0; step < reachNm.length; step++)
      if (this.#stepDistancesNm[step]! < reachNm[step]!) steps.push(step);
    return steps;
  }

  #span(inReach: number[], isInside: Test): Span | undefined {
    const { steps } = this.#track;
    const isInsideAt = (index: number): boolean => isInside(steps[index]!, this.#stepDistancesNm[index]!);
    const first = inReach.find(isInsideAt);
    if (first === undefined) return undefined;
    const last = inReach.findLast(isInsideAt)!;
    const edge = (within: Moment, without = within): number =>
      lastMinute(within.time, without.time, (time) => {
        const moment = this.#track.atMinute(time);
        return isInside(moment, this.#distanceNm(moment));
      });
    return { from: edge(steps[first]!, steps[first - 1]), until: edge(steps[last]!, steps[last + 1]) };
  }

  #distanceNm({ centreVector }: Moment): number {
    return arcKm(centreVector, this.#placeVector) / KM_PER_NAUTICAL_MILE;
  }
}
