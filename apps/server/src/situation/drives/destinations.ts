import { nearestFirst } from '@storm/core/evac/features';
import { distanceKm, type LatLon } from '@storm/core/geo/point';
import { beatsTheWinds, escapeAt, type Escape, type OfferedTown } from '@storm/core/situation/destinations';
import { LONGEST_DRIVE_KM, type DestinationFacts } from '@storm/core/situation/drive';
import { outlooksOf } from '@storm/core/situation/outlook';
import { situationOf } from '@storm/core/situation/situation';
import type { City } from '@storm/florida/cities-beyond';
import { INLAND_TOWNS } from '@storm/florida/inland-towns';
import { LRUCache } from 'lru-cache';
import { factsAt, type Subjects } from '../facts.ts';
import { routerFor } from './router.ts';

/** A bay or a closure can make the nearest town a long way round, so more are routed than are offered. */
const ROUTED = 3;
const NEAR_OFFERS = 2;
/** Next-door suburbs are one choice, and a town this near to the start is no place to go to. */
const APART_KM = 15;

/** Most drives end at a town's centre or a shelter, and Florida has fewer of those than this. */
const MOST_KEPT = 3000;

interface Standing {
  facts: DestinationFacts;
  escapes: Escape | undefined;
}

/** Places that people drive to. It serves for as long as nothing that it draws on changes, and looks at each once. */
export class Destinations {
  readonly #subjects: Subjects;
  readonly #standings = new Map<City, Standing>();
  readonly #facts = new LRUCache<string, DestinationFacts>({ max: MOST_KEPT });

  constructor(subjects: Subjects) {
    this.#subjects = subjects;
  }

  at({ lat, lon }: LatLon): DestinationFacts {
    const known = this.#facts.get(`${lat} ${lon}`);
    if (known) return known;
    const { clock, storms } = this.#subjects;
    const facts = factsAt(this.#subjects, { lat, lon });
    const { order } = situationOf(facts, { isGeneralArea: false, household: {} }, clock.now());
    const there = {
      ...facts,
      hasOrder: order.decidedBy !== undefined,
      outlooks: outlooksOf(storms.at({ lat, lon })),
    };
    this.#facts.set(`${lat} ${lon}`, there);
    return there;
  }

  /** The nearest that are out of the water's way, and the nearest that is out of the winds too. */
  from(start: LatLon): OfferedTown[] {
    const towns = INLAND_TOWNS.map((town) => ({ town, distanceKm: distanceKm(start, town) }))
      .filter((each) => each.distanceKm >= APART_KM && each.distanceKm <= LONGEST_DRIVE_KM)
      .sort(nearestFirst)
      .map(({ town }) => town);
    const near = this.#nearestByRoad(start, towns, ['water', 'winds']).slice(0, NEAR_OFFERS);
    if (near.some(({ escapes }) => escapes === 'winds')) return near.sort(nearestFirst);
    return [...near, ...this.#nearestByRoad(start, towns, ['winds']).slice(0, 1)].sort(nearestFirst);
  }

  /** Those that a closure cuts off come last. */
  #nearestByRoad(start: LatLon, towns: City[], wanted: Escape[]): OfferedTown[] {
    const router = routerFor(this.#subjects.evac.layers.routeStatuses());
    const now = this.#subjects.clock.now();
    const [open, cutOff]: [OfferedTown[], OfferedTown[]] = [[], []];
    for (const town of towns) {
      if (open.length + cutOff.length === ROUTED) break;
      const { facts, escapes } = this.#standingOf(town);
      if (!escapes || !wanted.includes(escapes)) continue;
      // No road is shorter than the straight line, which spares most searches.
      if (!beatsTheWinds(facts, distanceKm(start, town), now)) continue;
      if ([...open, ...cutOff].some((other) => distanceKm(other, town) < APART_KM)) continue;
      const { itinerary } = router.drive(start, town);
      if (!beatsTheWinds(facts, itinerary.distanceKm, now)) continue;
      const isCutOff = itinerary.closures.some(({ effect }) => effect === 'blocks');
      (isCutOff ? cutOff : open).push({ ...town, escapes, facts, distanceKm: itinerary.distanceKm });
    }
    return [...open.sort(nearestFirst), ...cutOff.sort(nearestFirst)];
  }

  #standingOf(town: City): Standing {
    let standing = this.#standings.get(town);
    if (!standing) {
      const facts = this.at(town);
      standing = { facts, escapes: escapeAt(facts, this.#subjects.clock.now()) };
      this.#standings.set(town, standing);
    }
    return standing;
  }
}
