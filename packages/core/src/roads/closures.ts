// Which highway a reported closure shuts.
import type { RoadEvent } from '../evac/features.ts';
import type { RoadNetwork, Spot } from './network.ts';
import { headingOf, HEADINGS, type Heading, type Pass, type Way } from './ways.ts';

/** How far our lines can be from the road that a report names. */
const SAME_ROAD_KM = 2;
/** A report that names no highway may be of a side street, so it has to lie right on one. */
const ON_ROAD_KM = 0.3;

interface Barrier {
  closure: RoadEvent;
  km: number;
  /** Undefined if it shuts both sides. */
  heading: Heading | undefined;
}

export type Barriers = ReadonlyMap<Way, Barrier[]>;

/** The feeds write "Floridas Turnpike", "Turnpike Mainline" and its two numbers. */
const TURNPIKE = /turnpike|^SR (91|821)$/i;
/** The feeds call these stretches by name, without their numbers. */
const NAMED_STRETCH = /\b(bridge|causeway|skyway|alligator alley|overseas (highway|hwy))\b/i;

export const isSameRoad = (a: string, b: string): boolean =>
  a === b || (TURNPIKE.test(a) && TURNPIKE.test(b));

function spotOf(network: RoadNetwork, closure: RoadEvent): Spot | undefined {
  const { road } = closure;
  const spots = network.spotsWithin(SAME_ROAD_KM, closure);
  const named = spots.find(({ way }) => road && isSameRoad(way.road, road));
  if (named || (road && !NAMED_STRETCH.test(road))) return named;
  return spots.find(({ offKm }) => offKm <= ON_ROAD_KM);
}

/** "Northbound", "NB" or "N". A side that the road's signs do not have could be either. */
function sideOf({ direction }: RoadEvent, { signed }: Way): Heading | undefined {
  const written = direction?.trim().toLowerCase();
  const side = HEADINGS.find((each) => [each, `${each}bound`, each[0], `${each[0]}b`].includes(written));
  return (side === 'north' || side === 'south') === (signed === 'north') ? side : undefined;
}

export function barriersOf(network: RoadNetwork, closures: readonly RoadEvent[]): Barriers {
  const barriers = new Map<Way, Barrier[]>();
  for (const closure of closures) {
    const spot = spotOf(network, closure);
    if (!spot) continue;
    const barrier = { closure, km: spot.km, heading: sideOf(closure, spot.way) };
    barriers.set(spot.way, [...(barriers.get(spot.way) ?? []), barrier]);
  }
  return barriers;
}

const NONE: RoadEvent[] = [];

export function closuresOn(pass: Pass, barriers: Barriers): RoadEvent[] {
  const { way, fromKm, toKm } = pass;
  return (
    barriers
      .get(way)
      ?.filter(
        ({ km, heading }) => (km - fromKm) * (km - toKm) <= 0 && (!heading || heading === headingOf(pass)),
      )
      .map(({ closure }) => closure) ?? NONE
  );
}
