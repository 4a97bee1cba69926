// What a list's `updated` says about the list, and about our own clock.
import { endOf } from '@storm/core/alerts/alert';
import { MINUTE, SECOND } from '@storm/core/time';
import type { Entry } from '../ledger.ts';
import type { AlertList } from './alert-list.ts';

export interface ListTime {
  updated: number | null;
  /** When `updated` last changed, by our clock. */
  advancedAt: number;
  /** How far our clock is ahead of the weather service's, or behind it. Zero unless it is plainly off. */
  clockAheadMs?: number;
  /** It holds alerts that are over by our clock and not by its own: it is stuck, or our clock is fast. */
  isBehind?: boolean;
}

/** More than a cache's lag or a clock's drift. */
const PLAINLY_OFF_MS = 10 * MINUTE;
const LONGEST_LAG_MS = 5 * MINUTE;
const SLACK_MS = 30 * SECOND;

/** A cache can serve an older list after a newer one. */
export function isOutdated(
  { updated, messages }: AlertList,
  previous: (ListTime & { entries: Entry[] }) | undefined,
): boolean {
  if (!updated || !previous?.updated || updated >= previous.updated) return false;
  // A list that was stamped ahead must not shut out the true ones after it.
  if (previous.updated > previous.advancedAt + SLACK_MS) return false;
  const newest = previous.entries.reduce(
    (latest, { message: { alert } }) => (alert.sent > latest ? alert.sent : latest),
    '',
  );
  const known = new Set(previous.entries.map(({ message }) => message.alert.id));
  return !messages.some(({ alert }) => alert.sent >= newest && !known.has(alert.id));
}

function clockAheadMs(
  updated: number,
  previous: ListTime | undefined,
  lastReadAt: number,
  now: number,
): number {
  if (updated === previous?.updated) return previous.clockAheadMs ?? 0;
  const isSlow = updated > now + PLAINLY_OFF_MS;
  // An old stamp alone is a quiet night. But this change was made since our last read, so it cannot be older.
  const isFast =
    updated > (previous?.updated ?? Infinity) && updated < Math.min(lastReadAt, now) - PLAINLY_OFF_MS;
  return isSlow || isFast ? now - updated : 0;
}

export function timeOfList(
  { updated, messages }: AlertList,
  previous: ListTime | undefined,
  lastReadAt: number,
  now: number,
): ListTime {
  if (!updated) return { updated, advancedAt: now };
  const isOverSince = (end: number): boolean => end > updated && end < now - SLACK_MS;
  return {
    updated,
    advancedAt: updated === previous?.updated ? previous.advancedAt : now,
    clockAheadMs: clockAheadMs(updated, previous, lastReadAt, now),
    isBehind:
      now - updated > LONGEST_LAG_MS &&
      messages.some(({ alert, ends }) => !ends && isOverSince(endOf(alert))),
  };
}
