import { setImmediate as breathe } from 'node:timers/promises';
import type { Mode } from '@storm/core/server-info';
import { MINUTE, SECOND, toInstant } from '@storm/core/time';
import { record, wentMissing, type Entry } from '../../alerts/ledger.ts';
import { reasonOf, type Source } from '../source.ts';
import type { AlertList } from './alert-list.ts';
import { NWS_API } from './api.ts';

export interface NwsAlerts {
  entries: Entry[];
  updated: number | null;
  /** When `updated` last moved on, by our clock. */
  advancedAt: number;
}

/** A national outbreak's list is several times the usual 2 MB. */
const LIMITS = { maxBytes: 48 * 2 ** 20, timeoutMs: 20 * SECOND };
const CANCELS_LOOK_BACK_MS = 30 * MINUTE;

function isOutdated({ updated }: AlertList, previous: NwsAlerts | undefined, now: number): boolean {
  if (!updated || !previous?.updated) return false;
  // One list with a date in the future must not shut out all the true ones after it.
  return updated < previous.updated && previous.updated < now + 10 * MINUTE;
}

/** The national list, once for everybody. `localEntries` are the IPAWS messages that it may repeat. */
export function nwsAlertSource(
  read: (reply: Uint8Array) => Promise<AlertList>,
  localEntries: () => Entry[],
  mode: Mode,
): Source<NwsAlerts> {
  return {
    id: 'nws-alerts',
    pollEveryMs: 30 * SECOND,
    async poll({ upstream, previous, now, reject, publish }) {
      const download = async (path: string) => read(await upstream.bytes(NWS_API + path, LIMITS));
      const list = await download('/alerts/active?status=actual');
      if (isOutdated(list, previous, now)) throw new Error('api.weather.gov sent an older list than before');
      // Some alert is always in effect in the nation. A mirror may hold only one state's, or a quiet scene.
      if (mode === 'live' && !list.messages.length)
        throw new Error('api.weather.gov sent an empty national list');
      list.rejected.forEach(reject);

      const { updated, messages } = list;
      const advancedAt = updated && updated === previous?.updated ? previous.advancedAt : now;
      const entries = record(previous?.entries ?? [], messages, {
        now,
        isWholeList: true,
        others: localEntries(),
      });
      // Taking the list in and storing it are each brief, but too long a stall together.
      await breathe();
      const value = { entries, updated, advancedAt };
      if (!entries.some((entry) => wentMissing(entry, now))) return value;

      // The active list leaves cancels out. New warnings must not wait while we ask for them.
      await publish(value);
      try {
        const start = toInstant(now - CANCELS_LOOK_BACK_MS).replace(/\.\d+/, '');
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
