import { floorTo, HOUR, MINUTE } from '../time.ts';

export const LOOP_MS = HOUR;
export const LOOP_STEP_MS = 5 * MINUTE;
export const FUTURE_HOURS = 48;
/** A radar with nothing newer than this is down. A slow scan takes 10 minutes and can arrive 5 late. */
export const DOWN_AFTER_MS = 20 * MINUTE;

interface Timed {
  validAt: number;
}

export function nearestInTime<Item extends Timed>(items: readonly Item[], time: number): Item | undefined {
  const gaps = items.map(({ validAt }) => Math.abs(validAt - time));
  return items[gaps.indexOf(Math.min(...gaps))];
}

/**
 * Up to 13 of `items`, oldest first: the newest, the one an hour before it, and those nearest the 5-minute marks
 * between. Keeping to the clock's marks means that a refresh changes only the ends, so the tiles of the rest stay
 * cached. A mark with nothing near it is skipped.
 */
export function pickLoop<Item extends Timed>(items: readonly Item[]): Item[] {
  const end = Math.max(...items.map(({ validAt }) => validAt));
  const lastMark = floorTo(end - LOOP_STEP_MS / 2, LOOP_STEP_MS);
  const marks = Array.from(
    { length: LOOP_MS / LOOP_STEP_MS - 1 },
    (_, back) => lastMark - back * LOOP_STEP_MS,
  );
  const picked = [end - LOOP_MS, ...marks.reverse(), end].flatMap((slot) => {
    const item = nearestInTime(items, slot);
    return item && Math.abs(item.validAt - slot) <= LOOP_STEP_MS / 2 ? [item] : [];
  });
  return [...new Set(picked)];
}

/** The whole hours from `now` until the first that is at least 48 hours ahead. */
export function futureHours(now: number): number[] {
  const first = Math.ceil(now / HOUR) * HOUR;
  return Array.from({ length: FUTURE_HOURS + 1 }, (_, hours) => first + hours * HOUR);
}
