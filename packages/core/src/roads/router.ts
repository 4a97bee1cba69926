// The one rule for a drive, on the server and on a phone that is offline.
import type { RoadEvent } from '../evac/features.ts';
import { toPosition } from '../geo/geometry.ts';
import { distanceKm, type LatLon } from '../geo/point.ts';
import { barriersOf, closuresOn, type Barriers } from './closures.ts';
import { milestonesOf, type Itinerary, type Leg, type MetClosure } from './itinerary.ts';
import { nearestMilestone, type Milestone } from './milestones.ts';
import type { RoadNetwork } from './network.ts';
import {
  headingOf,
  HEADINGS,
  hoursOf,
  kmOf,
  positionAt,
  positionsOf,
  type Heading,
  type Pass,
} from './ways.ts';

/** More than any detour takes, so a closed road is used only where there is no other. */
const CLOSURE_HOURS = 100;
const LOCAL_KPH = 40;
/** A closure this near is listed, since our lines are rough and roads go by several names. */
const NEAR_KM = 3;
/** A shorter stretch is a ramp, or a slip in the data. */
const LEAST_LEG_KM = 1.5;

const tenths = (value: number): number => Math.round(value * 10) / 10;

interface Run {
  road: string;
  alongKm: number;
  km: number;
  passes: Pass[];
}

function byRoad(runs: Run[]): Run[] {
  const joined: Run[] = [];
  for (const run of runs) {
    const last = joined.at(-1);
    if (last?.road !== run.road) joined.push(run);
    else {
      last.km += run.km;
      last.passes.push(...run.passes);
    }
  }
  return joined;
}

function mainHeading(passes: Pass[]): Heading {
  const kmGoing = { north: 0, south: 0, east: 0, west: 0 };
  for (const pass of passes) kmGoing[headingOf(pass)] += kmOf(pass);
  return HEADINGS.reduce((main, other) => (kmGoing[other] > kmGoing[main] ? other : main));
}

/** A road is named once for as long as the drive keeps to it, over ramps and stretches that have no number. */
function legsOf(passes: Pass[], startKm: number): Leg[] {
  let drivenKm = startKm;
  const runs = byRoad(
    passes.map((pass) => {
      const run = { road: pass.way.road, alongKm: drivenKm, km: kmOf(pass), passes: [pass] };
      drivenKm += run.km;
      return run;
    }),
  );
  return byRoad(runs.filter(({ road, km }) => road && km >= LEAST_LEG_KM)).map((run) => ({
    road: run.road,
    heading: mainHeading(run.passes),
    alongKm: tenths(run.alongKm),
    km: tenths(run.km),
  }));
}

export interface Drive {
  itinerary: Itinerary;
  milestones: Milestone[];
}

/** Finds drives while one set of closures stands. */
export class Router {
  readonly #network: RoadNetwork;
  readonly #closures: readonly RoadEvent[];
  readonly #barriers: Barriers;

  constructor(network: RoadNetwork, closures: readonly RoadEvent[]) {
    this.#network = network;
    this.#closures = closures;
    this.#barriers = barriersOf(network, closures);
  }

  drive(start: LatLon, end: LatLon): Drive {
    const [from, to] = [this.#network.nearestSpot(start), this.#network.nearestSpot(end)];
    const directKm = distanceKm(start, end);
    const isLocal = directKm <= from.offKm + to.offKm;
    const usual = isLocal ? [] : this.#network.quickest(from, to);
    const onUsual = this.#closuresOn(usual);
    const passes = onUsual.length
      ? this.#network.quickest(from, to, (pass) => CLOSURE_HOURS * closuresOn(pass, this.#barriers).length)
      : usual;

    const coordinates = isLocal ? [start, end].map(toPosition) : [positionAt(from.way, from.km)];
    for (const pass of passes) coordinates.push(...positionsOf(pass));
    const line = { type: 'LineString' as const, coordinates };
    const milestones = milestonesOf({ line }, start, end);
    const offHighwayKm = isLocal ? directKm : from.offKm + to.offKm;
    const legs = legsOf(passes, from.offKm);
    const itinerary = {
      roads: legs.map(({ road }) => road),
      legs,
      line,
      distanceKm: tenths(milestones.at(-1)!.alongKm),
      offHighwayKm: tenths(offHighwayKm),
      hours: tenths(passes.reduce((sum, pass) => sum + hoursOf(pass), offHighwayKm / LOCAL_KPH)),
      closures: this.#met(milestones, this.#closuresOn(passes), onUsual),
    };
    return { itinerary, milestones };
  }

  #closuresOn(passes: Pass[]): RoadEvent[] {
    return passes.flatMap((pass) => closuresOn(pass, this.#barriers));
  }

  /** In the order in which they are passed. One that stands at several points is listed at its gravest. */
  #met(milestones: Milestone[], blocking: RoadEvent[], onUsual: RoadEvent[]): MetClosure[] {
    const met = new Map<string, MetClosure>();
    const note = (closures: readonly RoadEvent[], effect: MetClosure['effect'], reachKm?: number): void => {
      for (const closure of closures) {
        const at = !met.has(closure.id) && nearestMilestone(milestones, closure, reachKm);
        if (at) met.set(closure.id, { ...closure, effect, alongKm: Math.round(at.alongKm) });
      }
    };
    note(blocking, 'blocks');
    note(onUsual, 'avoided');
    note(this.#closures, 'near', NEAR_KM);
    return [...met.values()].sort((a, b) => a.alongKm - b.alongKm);
  }
}
