import { MINUTE, SECOND } from '@storm/core/time';
import { GOES_BUCKET, listGoesFiles } from '../formats/goes-listing.ts';
import { bucketUrl } from '../formats/s3-listing.ts';
import type { FrameStore, StoredFrame } from '../radar/frame-store.ts';
import { Ingest, listingSpan, type Series } from '../radar/ingest.ts';
import type { Context } from '../runtime/context.ts';
import type { Source } from '../runtime/polling/source.ts';
import { httpUrl, readEnv } from '../runtime/settings.ts';

/** The continent and its seas, every 5 minutes. */
export const PRODUCT = 'ABI-L2-CMIPC';
/** Band 13 is the infrared that sees cloud tops by day and night. The number after M is the scan mode, which can change. */
const BAND_13 = /-M\dC13_/;
const DECODE_LIMIT_MS = 20 * SECOND;

const SERIES: Series<'abi'> = {
  name: 'satellite',
  format: 'abi',
  product: 'infrared',
  // Only an older picture could mislead.
  fitsName: (newerByMs) => newerByMs > -5 * MINUTE,
};

export function satelliteSource({ env, workers }: Context, frames: FrameStore): Source<StoredFrame[]> {
  const { SATELLITE_URL } = readEnv(env, { SATELLITE_URL: httpUrl.default(bucketUrl(GOES_BUCKET)) });
  // Its own thread, so that a file that hangs holds up neither the radar nor the storms.
  const pool = workers<typeof import('./satellite.worker.ts')>('satellite', { idleMs: 2 * SECOND });
  const ingest = new Ingest<'abi'>(frames, ({ file }) =>
    pool.run('decode', file, { signal: AbortSignal.timeout(DECODE_LIMIT_MS) }),
  );
  return {
    id: 'satellite',
    name: 'GOES satellite',
    pollEveryMs: 2 * MINUTE,
    staleAfterMs: 10 * MINUTE,
    async poll(poll) {
      const span = { product: PRODUCT, since: listingSpan(poll.now).since, until: poll.now };
      const listed = await listGoesFiles(poll.upstream, SATELLITE_URL, span);
      const files = listed.filter(({ url }) => BAND_13.test(url));
      return ingest.renewLoop(SERIES, files, poll);
    },
  };
}
