import { MINUTE, toInstant } from '@storm/core/time';
import { record, type Entry } from '../../alerts/ledger.ts';
import type { Source } from '../source.ts';
import type { IpawsFeed } from './feed.ts';

export const IPAWS_RECENT = 'https://apps.fema.gov/IPAWSOPEN_EAS_SERVICE/rest/public/recent';

/** The feed reaches back 30 minutes at most. Asking for nearly all of that rides out a short outage. */
const LOOK_BACK_MS = 29 * MINUTE;

/** The feed is national and repeats the weather service's messages, each with a signature: megabytes in a storm. */
const LIMITS = { timeoutMs: MINUTE };

/** Local authorities' messages. `relayedEntries` are the weather service's, which may have had one first. */
export function ipawsSource(
  address: string,
  read: (reply: Uint8Array) => Promise<IpawsFeed>,
  relayedEntries: () => Entry[],
): Source<Entry[]> {
  return {
    id: 'ipaws',
    pollEveryMs: 2 * MINUTE,
    async poll({ upstream, previous = [], now, reject }) {
      const since = toInstant(now - LOOK_BACK_MS).replace(/\.\d+/, '');
      const { messages, rejected } = await read(await upstream.bytes(`${address}/${since}`, LIMITS));
      rejected.forEach(reject);
      return record(previous, messages, { now, isWholeList: false, others: relayedEntries() });
    },
  };
}
