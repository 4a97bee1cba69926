import { distanceKm } from '@storm/core/geo/point';
import { isCovered } from '@storm/florida/coverage';
import { LRUCache } from 'lru-cache';
import type { Cells, Found } from './cells.ts';
import { middleOf, type Spot } from './spots.ts';

/** With this many spots waiting for the service, only those with nothing else to show join them. */
const CROWDED = 20;
/** About 40 seconds of the default pace. Further spots are answered at once with what there is. */
const MOST_WAITING = 100;
/** Squares of about 10 km, in which one spot's forecast stands in for another's. */
const SQUARES_PER_DEGREE = 10;

export interface Finder {
  /** Resolves within about `patienceMs`. The request stays in the queue, for the next time that someone asks. */
  find(spot: Spot, patienceMs: number): Promise<Found>;
  /** From memory alone. */
  known(spot: Spot): Found;
}

const hasForecast = (found: Found): boolean => !!(found?.grid.value ?? found?.periods.value);
/** A spot that the service does not cover has its answer too. */
const isAnswer = (found: Found): boolean => found === null || hasForecast(found);

function squareOf(spot: Spot): string {
  const { lat, lon } = middleOf(spot);
  return `${Math.floor(lat * SQUARES_PER_DEGREE)} ${Math.floor(lon * SQUARES_PER_DEGREE)}`;
}

/** A neighbour's forecast is never fresh, so that a phone soon asks again. */
function borrowed(found: Found, from: Spot, spot: Spot): Found {
  if (!found || !hasForecast(found)) return undefined;
  const awayKm = Number((found.cell.awayKm + distanceKm(middleOf(from), middleOf(spot))).toFixed(1));
  return { ...found, cell: { ...found.cell, awayKm }, isBorrowed: true };
}

/** Undefined if it takes longer. */
function within<Value>(ms: number, work: Promise<Value>): Promise<Value | undefined> {
  return new Promise((resolve, reject) => {
    const patience = setTimeout(resolve, ms, undefined);
    work.then(resolve, reject).finally(() => clearTimeout(patience));
  });
}

/** Bounds how many spots wait for the weather service and for how long, however many are new at once. */
export function openFinder(cells: Cells): Finder {
  const waiting = new Map<Spot, { since: number; found: Promise<Found> }>();
  const lastInSquare = new LRUCache<string, Spot>({ max: 10_000 });

  async function ask(spot: Spot): Promise<Found> {
    const found = await cells.find(spot).finally(() => waiting.delete(spot));
    if (hasForecast(found)) lastInSquare.set(squareOf(spot), spot);
    return found;
  }

  async function makeDo(spot: Spot): Promise<Found> {
    const own = await cells.kept(spot);
    const neighbour = lastInSquare.get(squareOf(spot));
    return isAnswer(own) || !neighbour ? own : borrowed(await cells.kept(neighbour), neighbour, spot);
  }

  return {
    async find(spot, patienceMs) {
      if (!isCovered(middleOf(spot))) return null;
      if (waiting.size >= CROWDED) {
        const atHand = await makeDo(spot);
        if (isAnswer(atHand) || waiting.size >= MOST_WAITING) return atHand;
      }
      if (!waiting.has(spot)) waiting.set(spot, { since: performance.now(), found: ask(spot) });
      const { since, found } = waiting.get(spot)!;
      // Whoever comes later does not wait all over again for a service that hangs.
      const answer = await within(Math.max(0, since + patienceMs - performance.now()), found);
      return isAnswer(answer) ? answer : makeDo(spot);
    },
    known(spot) {
      if (!isCovered(middleOf(spot))) return null;
      const own = cells.known(spot);
      const neighbour = lastInSquare.get(squareOf(spot));
      return isAnswer(own) || !neighbour ? own : borrowed(cells.known(neighbour), neighbour, spot);
    },
  };
}
