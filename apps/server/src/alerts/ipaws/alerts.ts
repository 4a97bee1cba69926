import { DAY, HOUR, MINUTE, toInstant } from '@storm/core/time';
import type { Copies, Source } from '../../runtime/polling/source.ts';
import { record, type Entry } from '../ledger.ts';
import { mergeLedgers } from '../merge.ts';
import { isUnplaced, type Unread } from '../unread.ts';
import type { IpawsFeed } from './feed.ts';

export const IPAWS_RECENT = 'https://apps.fema.gov/IPAWSOPEN_EAS_SERVICE/rest/public/recent';

export interface IpawsAlerts {
  /** Local authorities' messages. */
  entries: Entry[];
  /** The weather service's warnings that its own list cannot vouch for. */
  carried: Entry[];
  /** The feed drops a record after half an hour, and it may hold for longer. */
  unread: (Unread & { until: number })[];
  /** The end of the latest stretch whose messages we never saw. */
  missingBefore: number | null;
}

/** Version 1 stored only the entries. */
export type StoredIpaws = IpawsAlerts | Entry[];

export function ipawsAlertsOf(stored: StoredIpaws = []): IpawsAlerts {
  return Array.isArray(stored) ? { entries: stored, carried: [], unread: [], missingBefore: null } : stored;
}

interface Needs {
  address: string;
  read: (reply: Uint8Array) => Promise<IpawsFeed>;
  /** When this source last answered, in any process. */
  lastReadAt: () => number;
  /** The weather service's list, which may have had a message first. */
  list: () => {
    entries: Entry[];
    /** It has all that was sent until then. */
    wholeUntil: number;
    clockAheadMs: number;
  };
}

/** The feed reaches back 30 minutes at most. Asking for nearly all of that rides out a short outage. */
const LOOK_BACK_MS = 29 * MINUTE;

/** The feed is national and repeats the weather service's messages, each with a signature: megabytes in a storm. */
const LIMITS = { maxBytes: 48 * 2 ** 20, timeoutMs: MINUTE };

function stillUnread(before: IpawsAlerts['unread'], feed: IpawsFeed, now: number): IpawsAlerts['unread'] {
  const settled = new Set([
    ...feed.unread.map(({ id }) => id),
    ...feed.messages.flatMap(({ alert, references }) => [alert.id, ...references]),
  ]);
  const untilOf = (unread: Unread): number =>
    Math.min(now + (isUnplaced(unread) ? HOUR : DAY), unread.expires ? Date.parse(unread.expires) : Infinity);
  return [
    ...before.filter(({ id }) => !settled.has(id)),
    ...feed.unread.map((unread) => ({ ...unread, until: untilOf(unread) })),
  ].filter(({ until }) => now < until);
}

function merge({ isOwnNewer, storedReadAt, ...copies }: Copies<StoredIpaws>, others: Entry[]): IpawsAlerts {
  const [stored, own] = [ipawsAlertsOf(copies.stored), ipawsAlertsOf(copies.own)];
  const leavesGap = storedReadAt < (own.missingBefore ?? -Infinity);
  return {
    entries: mergeLedgers(stored.entries, own.entries, { isOwnNewer, others }),
    carried: mergeLedgers(stored.carried, own.carried, { isOwnNewer, others }),
    unread: [...stored.unread.filter(({ id }) => !own.unread.some((ours) => ours.id === id)), ...own.unread],
    missingBefore: leavesGap ? own.missingBefore : stored.missingBefore,
  };
}

export function ipawsSource({ address, read, lastReadAt, list }: Needs): Source<StoredIpaws> {
  return {
    id: 'ipaws',
    name: 'County messages (IPAWS)',
    pollEveryMs: 2 * MINUTE,
    merge: (copies) => merge(copies, list().entries),
    async poll({ upstream, previous, now, reject }) {
      const before = ipawsAlertsOf(previous);
      // By a fast clock we would ask for the future, and be told of nothing.
      const since = now - Math.max(list().clockAheadMs, 0) - LOOK_BACK_MS;
      const feed = await read(
        await upstream.bytes(`${address}/${toInstant(since).replace(/\.\d+/, '')}`, LIMITS),
      );
      for (const { reason } of feed.unread) reject(reason);

      const { entries: others, wholeUntil } = list();
      const occasion = { now, isWholeList: false, others };
      const isUnvouched = ({ alert }: Entry['message']): boolean => Date.parse(alert.sent) > wholeUntil;
      const carried = before.carried.filter(({ message }) => isUnvouched(message));
      return {
        entries: record(before.entries, feed.messages, occasion),
        carried: record(carried, feed.carried.filter(isUnvouched), occasion),
        unread: stillUnread(before.unread, feed, now),
        missingBefore: lastReadAt() < now - LOOK_BACK_MS ? since : before.missingBefore,
      };
    },
  };
}
