import type { Freshness } from '@storm/core/freshness';
import { outlookStanding, TropicsReply } from '@storm/core/storms/tropics';
import { MINUTE } from '@storm/core/time';
import type { Context } from '../../runtime/context.ts';
import { derived } from '../../runtime/derived.ts';
import { PreparedReply } from '../../runtime/http/prepared-reply.ts';
import type { AreaOutlook } from './nhc-outlook.worker.ts';

const OUTLOOK_URL = 'https://www.nhc.noaa.gov/xgtwo/gtwo_atl.kmz';
const UNREAD: AreaOutlook = { issuedAt: null, areas: [] };

/** The areas of the Atlantic where a storm may form. */
export async function serveOutlook({ sources, workers, api, clock }: Context): Promise<() => TropicsReply> {
  const reader = workers<typeof import('./nhc-outlook.worker.ts')>('nhc-outlook', { occasional: true });
  const outlook = await sources.watch<AreaOutlook>({
    id: 'nhc-outlook',
    name: 'NHC tropical outlook',
    pollEveryMs: 10 * MINUTE,
    poll: async ({ upstream }) =>
      reader.run('readOutlookKmz', await upstream.bytes(OUTLOOK_URL, { maxBytes: 2 ** 20 })),
  });

  /** A file that the center has stopped renewing still downloads. */
  function freshness(): Freshness {
    const isOld = outlook.value && outlookStanding(outlook.value.issuedAt, clock.now()) === 'old';
    return isOld ? { ...outlook.freshness(), state: 'stale' } : outlook.freshness();
  }

  const prepared = derived((value: AreaOutlook) => new PreparedReply(value));
  const schema = { summary: 'Where a storm may form in the Atlantic', response: { 200: TropicsReply } };
  api.get('/tropics', { schema }, (_, reply) => prepared(outlook.value ?? UNREAD).send(reply, freshness()));
  return () => ({ ...(outlook.value ?? UNREAD), freshness: freshness() });
}
