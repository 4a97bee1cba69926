import { MINUTE } from '@storm/core/time';
import { listTimedFiles } from '../../formats/s3-listing.ts';
import type { Source } from '../../runtime/polling/source.ts';
import type { StoredFrame } from '../frame-store.ts';
import { listingSpan, type Ingest, type Series } from '../ingest.ts';
import { compositeDayPrefix } from './bucket.ts';

const SERIES: Series = { name: 'national', format: 'mrms', product: 'reflectivity' };

/** NOAA's national mosaic. A file is posted every 2 minutes. */
export function mrmsSource(bucket: string, ingest: Ingest): Source<StoredFrame[]> {
  return {
    id: 'mrms',
    name: 'National radar (MRMS)',
    pollEveryMs: MINUTE,
    staleAfterMs: 6 * MINUTE,
    async poll(poll) {
      const { upstream, now } = poll;
      const files = await listTimedFiles(upstream, bucket, {
        dayPrefix: compositeDayPrefix,
        ...listingSpan(now),
      });
      return ingest.renewLoop(SERIES, files, poll);
    },
  };
}
