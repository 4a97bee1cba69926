import type { FrequencyCap } from '@storm/core/push/kinds';
import { DAY, floorTo, HOUR, MINUTE } from '@storm/core/time';
import { SLOTS } from '../devices/grid.ts';

/**
 * What one phone has been told of one event, in 32 bits: the slots of the places known to be covered, a tally,
 * a stamp, and whether it was pushed more than once. For an event the tally and stamp are the highest threat pushed
 * and the round of the last push. For a frequency cap they are the pushes of the day and the minute of the last.
 * Zero means nothing.
 */
export type LedgerEntry = number;

const [TALLY_BITS, STAMP_BITS] = [6, 11];
const PUSHED_AGAIN = 1 << (SLOTS + TALLY_BITS + STAMP_BITS);
const [ALL_SLOTS, MOST_TALLY, MOST_STAMP] = [2 ** SLOTS - 1, 2 ** TALLY_BITS - 1, 2 ** STAMP_BITS - 1];

const slotsOf = (entry: LedgerEntry): number => entry & ALL_SLOTS;
const tallyOf = (entry: LedgerEntry): number => (entry >> SLOTS) & MOST_TALLY;
const stampOf = (entry: LedgerEntry): number => (entry >> (SLOTS + TALLY_BITS)) & MOST_STAMP;
const entryOf = (slots: number, tally: number, stamp: number): LedgerEntry =>
  slots | (Math.min(tally, MOST_TALLY) << SLOTS) | (Math.min(stamp, MOST_STAMP) << (SLOTS + TALLY_BITS));

export const knewOfSlot = (entry: LedgerEntry, slot: number): boolean => (entry & (1 << slot)) !== 0;

export const wasToldBefore = (entry: LedgerEntry, round: number): boolean => stampOf(entry) < round;

export const knowsOfThreat = (entry: LedgerEntry, threat: number): boolean =>
  entry !== 0 && threat <= tallyOf(entry);

/** One event's part of the ledger, or one day's of a frequency cap. */
export interface EventLedger {
  get(device: number): LedgerEntry;
  set(device: number, entry: LedgerEntry): void;
}

export type Verdict =
  | { send: true; because: 'first' | 'escalated' | 'another-place' }
  | { send: false; because: 'already-sent' | 'cooling-down' | 'daily-cap' };

export interface News {
  threat: number;
  /** Counts the times that an event has spread. */
  round: number;
}

const FIRST: Verdict = { send: true, because: 'first' };
const ALREADY_SENT: Verdict = { send: false, because: 'already-sent' };

function verdictOn(entry: LedgerEntry, slot: number, threat: number, since: number): Verdict {
  if (!entry) return FIRST;
  if (threat > tallyOf(entry)) return { send: true, because: 'escalated' };
  const isLater = Math.min(since, MOST_STAMP) > stampOf(entry);
  if (isLater && !knewOfSlot(entry, slot)) return { send: true, because: 'another-place' };
  return ALREADY_SENT;
}

/**
 * Whether a covered place makes an event news to its phone. The ledger notes the place either way. `since` is the round
 * in which the event came to the place, and makes it news if that is later than the phone's last push. Round 0 never is.
 */
export function noteEvent(
  ledger: EventLedger,
  device: number,
  slot: number,
  news: News,
  since = news.round,
): Verdict {
  const entry = ledger.get(device);
  const verdict = verdictOn(entry, slot, news.threat, since);
  const round = verdict.send ? Math.max(stampOf(entry), news.round) : stampOf(entry);
  const again = entry && verdict.send ? PUSHED_AGAIN : entry & PUSHED_AGAIN;
  ledger.set(
    device,
    again | entryOf(slotsOf(entry) | (1 << slot), Math.max(tallyOf(entry), news.threat), round),
  );
  return verdict;
}

/**
 * Takes back a push that never left, so that the event is news again. A phone that had another one stays listed, and
 * if that was of a higher threat it still counts as told of that.
 */
export function unnoteEvent(ledger: EventLedger, device: number, slot: number, threat: number): void {
  const entry = ledger.get(device);
  const graver = tallyOf(entry) > threat ? tallyOf(entry) : 0;
  const others = entryOf(slotsOf(entry) & ~(1 << slot), graver, 0);
  ledger.set(device, entry & PUSHED_AGAIN ? PUSHED_AGAIN | others : 0);
}

/** For a place that has moved out of an event, so that it is news if the event follows. The phone stays listed. */
export function forgetPlace(ledger: EventLedger, device: number, slot: number): void {
  const entry = ledger.get(device);
  if (entry) ledger.set(device, entry & ~(1 << slot) || PUSHED_AGAIN);
}

/** A frequency cap's day begins at 8:00 UTC, when Florida sleeps and its storms are fewest. */
const DAY_BEGINS_MS = 8 * HOUR;

const dayStart = (now: number): number => floorTo(now - DAY_BEGINS_MS, DAY) + DAY_BEGINS_MS;

/** Ledgers are stored under this spelling. */
export const capKey = ({ name }: FrequencyCap, now: number): string => `ration:${name}:${dayStart(now)}`;

export function noteCapped(
  ledgers: { today: EventLedger; yesterday: EventLedger },
  device: number,
  cap: FrequencyCap,
  now: number,
): Verdict {
  const [today, yesterday] = [ledgers.today.get(device), ledgers.yesterday.get(device)];
  const lastAt = dayStart(now) + (today ? stampOf(today) * MINUTE : stampOf(yesterday) * MINUTE - DAY);
  if ((today || yesterday) && now - lastAt < cap.coolDownMs) return { send: false, because: 'cooling-down' };
  if (tallyOf(today) >= cap.mostPerDay) return { send: false, because: 'daily-cap' };
  ledgers.today.set(device, entryOf(0, tallyOf(today) + 1, Math.floor((now - dayStart(now)) / MINUTE)));
  return FIRST;
}
