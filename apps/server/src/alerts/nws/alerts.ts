import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Mode } from '@storm/core/server-info';
import { HOUR, MINUTE, SECOND, toInstant } from '@storm/core/time';
import { NWS_API } from '../../formats/nws/api.ts';
import { reasonOf, type Source } from '../../runtime/polling/source.ts';
import type { IpawsAlerts } from '../ipaws/alerts.ts';
import { record, wentMissing, type Entry } from '../ledger.ts';
import { mergeLedgers } from '../merge.ts';
import { notListed } from '../supersede.ts';
import type { Unread } from '../unread.ts';
import type { AlertList } from './alert-list.ts';
import { isOutdated, timeOfList, type ListTime } from './list-time.ts';

export interface NwsAlerts extends ListTime {
  entries: Entry[];
  unread?: Unread[];
}

interface Needs {
  read: (reply: Uint8Array) => Promise<AlertList>;
  /** It may have had a message first. */
  ipaws: () => Pick<IpawsAlerts, 'entries' | 'carried'>;
  /** When this source last answered, in any process. */
  lastReadAt: () => number;
  mode: Mode;
}

/** A national outbreak's list is several times the usual 2 MB. */
const LIMITS = { maxBytes: 48 * 2 ** 20, timeoutMs: 20 * SECOND };
const CANCELS_LOOK_BACK_MS = { least: 30 * MINUTE, most: 6 * HOUR };

/** The national list, once for everybody. */
export function nwsAlertSource({ read, ipaws, lastReadAt, mode }: Needs): Source<NwsAlerts> {
  return {
    id: 'nws-alerts',
    name: 'NWS watches and warnings',
    pollEveryMs: 30 * SECOND,
    merge: ({ stored, own, isOwnNewer }) => ({
      ...(isOwnNewer ? own : stored),
      entries: mergeLedgers(stored.entries, own.entries, { isOwnNewer, others: ipaws().entries }),
    }),
    async poll({ upstream, previous, now, reject, publish }) {
      const download = async (path: string) => read(await upstream.bytes(NWS_API + path, LIMITS));
      const list = await download('/alerts/active?status=actual');
      const { messages, unread } = list;
      if (isOutdated(list, previous)) throw new Error('api.weather.gov sent an older list than before');
      if (unread.length && !messages.length) throw new Error(`no alert could be read (${unread[0]!.reason})`);
      // Some alert is always in effect in the nation. A mirror may hold only one state's, or a quiet scene.
      if (mode === 'live' && !messages.length) throw new Error('api.weather.gov sent an empty national list');
      for (const { reason } of unread) reject(reason);

      const [before, readAt, { entries: local, carried }] = [previous?.entries ?? [], lastReadAt(), ipaws()];
      // No list will bring the cancels that IPAWS carried during an outage.
      const cancelled = notListed(carried, before).filter(({ message }) => message.ends);
      const others = [...local, ...carried];
      const entries = record([...before, ...cancelled], messages, { now, isWholeList: true, others, unread });
      // Taking the list in and storing it are each brief, but too long a stall together.
      await yieldToEventLoop();
      const value = { entries, unread, ...timeOfList(list, previous, readAt, now) };
      if (!entries.some((entry) => wentMissing(entry, now))) return value;

      // The active list leaves cancels out. New warnings must not wait while we ask for them.
      await publish(value);
      try {
        const since = Math.max(
          Math.min(readAt, now - CANCELS_LOOK_BACK_MS.least),
          now - CANCELS_LOOK_BACK_MS.most,
        );
        const start = toInstant(since).replace(/\.\d+/, '');
        const cancels = await download(`/alerts?status=actual&message_type=cancel&start=${start}`);
        const known = new Set(entries.map(({ message }) => message.alert.id));
        const endings = cancels.messages.filter(({ ends, alert }) => ends && !known.has(alert.id));
        if (!endings.length) return value;
        return { ...value, entries: record(entries, endings, { now, isWholeList: false, others: [] }) };
      } catch (error) {
        reject(`cancels: ${reasonOf(error)}`);
        return value;
      }
    },
  };
}
