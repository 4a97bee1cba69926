import type { Ration } from '@storm/core/push/kinds';
import { DAY, floorTo, HOUR, MINUTE } from '@storm/core/time';
import { SLOTS } from '../devices/grid.ts';

/**
 * What one phone has been told of one event, in 32 bits: the slots of the places known to be covered, a tally,
 * a stamp, and whether it was pushed more than once. For an event the tally and stamp are the highest threat pushed
 * and the round of the last push. For a ration they are the pushes of the day and the minute of the last. Zero means
 * nothing.
 */
export type Told = number;

const [TALLY_BITS, STAMP_BITS] = [6, 11];
const PUSHED_AGAIN = 1 << (SLOTS + TALLY_BITS + STAMP_BITS);
const [ALL_SLOTS, MOST_TALLY, MOST_STAMP] = [2 ** SLOTS - 1, 2 ** TALLY_BITS - 1, 2 ** STAMP_BITS - 1];

const slotsOf = (told: Told): number => told & ALL_SLOTS;
const tallyOf = (told: Told): number => (told >> SLOTS) & MOST_TALLY;
const stampOf = (told: Told): number => (told >> (SLOTS + TALLY_BITS)) & MOST_STAMP;
const toldOf = (slots: number, tally: number, stamp: number): Told =>
  slots | (Math.min(tally, MOST_TALLY) << SLOTS) | (Math.min(stamp, MOST_STAMP) << (SLOTS + TALLY_BITS));

export const knewOfSlot = (told: Told, slot: number): boolean => (told & (1 << slot)) !== 0;

export interface Book {
  get(device: number): Told;
  set(device: number, told: Told): void;
}

export type Verdict =
  | { send: true; because: 'first' | 'escalated' | 'another-place' }
  | { send: false; because: 'already-sent' | 'cooling-down' | 'daily-cap' };

export interface News {
  threat: number;
  /** Counts an event's updates. A place that a later round covers is news. Round 0 never is. */
  round: number;
}

const FIRST: Verdict = { send: true, because: 'first' };
const ALREADY_SENT: Verdict = { send: false, because: 'already-sent' };

function verdictOn(told: Told, slot: number, { threat, round }: News): Verdict {
  if (!told) return FIRST;
  if (threat > tallyOf(told)) return { send: true, because: 'escalated' };
  const isLater = Math.min(round, MOST_STAMP) > stampOf(told);
  if (isLater && !knewOfSlot(told, slot)) return { send: true, because: 'another-place' };
  return ALREADY_SENT;
}

/** Whether a covered place makes an event news to its phone. The book notes the place either way. */
export function noteEvent(book: Book, device: number, slot: number, news: News, isNewPlace = false): Verdict {
  const told = book.get(device);
  // A place that moved into the event is not the event reaching it.
  const verdict = verdictOn(told, slot, isNewPlace ? { ...news, round: 0 } : news);
  const round = verdict.send ? Math.max(stampOf(told), news.round) : stampOf(told);
  const again = told && verdict.send ? PUSHED_AGAIN : told & PUSHED_AGAIN;
  book.set(device, again | toldOf(slotsOf(told) | (1 << slot), Math.max(tallyOf(told), news.threat), round));
  return verdict;
}

/** Takes back a push that never left, so that the event is news again. A phone that had an earlier one stays listed. */
export function unnoteEvent(book: Book, device: number, slot: number): void {
  const told = book.get(device);
  book.set(device, told & PUSHED_AGAIN ? PUSHED_AGAIN | (slotsOf(told) & ~(1 << slot)) : 0);
}

/** For a place that has moved out of an event, so that it is news if the event follows. The phone stays listed. */
export function forgetPlace(book: Book, device: number, slot: number): void {
  const told = book.get(device);
  if (told) book.set(device, told & ~(1 << slot) || PUSHED_AGAIN);
}

/** A ration's day begins at 8:00 UTC, when Florida sleeps and its storms are fewest. */
const DAY_BEGINS_MS = 8 * HOUR;

const dayStart = (now: number): number => floorTo(now - DAY_BEGINS_MS, DAY) + DAY_BEGINS_MS;

export const rationKey = ({ name }: Ration, now: number): string => `ration:${name}:${dayStart(now)}`;

export function noteRation(
  books: { today: Book; yesterday: Book },
  device: number,
  ration: Ration,
  now: number,
): Verdict {
  const [today, yesterday] = [books.today.get(device), books.yesterday.get(device)];
  const lastAt = dayStart(now) + (today ? stampOf(today) * MINUTE : stampOf(yesterday) * MINUTE - DAY);
  if ((today || yesterday) && now - lastAt < ration.coolDownMs)
    return { send: false, because: 'cooling-down' };
  if (tallyOf(today) >= ration.mostPerDay) return { send: false, because: 'daily-cap' };
  books.today.set(device, toldOf(0, tallyOf(today) + 1, Math.floor((now - dayStart(now)) / MINUTE)));
  return FIRST;
}
