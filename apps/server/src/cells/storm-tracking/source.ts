import { RADAR_SITES, type SiteId } from '@storm/core/radar/sites';
import { MINUTE } from '@storm/core/time';
import { level3Bucket, listLevel3 } from '../../radar/nexrad/bucket.ts';
import { reasonOf, type Poll, type Source } from '../../runtime/polling/source.ts';
import type { Env } from '../../runtime/settings.ts';
import type { CellDecoders } from '../decoders.ts';
import type { Circulation, TrackedCell } from './decode.ts';

interface Scan {
  scannedAt: number;
}

/** What one radar last reported. */
export interface SiteTracking {
  site: SiteId;
  tracks: (Scan & { cells: TrackedCell[] }) | undefined;
  rotation: (Scan & { circulations: Circulation[] }) | undefined;
}

/** The slowest scanning mode takes about 10 minutes, and its files come up to 5 minutes late. */
const LONGEST_SILENCE_MS = 20 * MINUTE;
const FILE_LIMIT_BYTES = 256 * 1024;

export function stormTrackingSource(env: Env, decoders: CellDecoders): Source<SiteTracking[]> {
  const bucket = level3Bucket(env);

  /** A radar that is down, or a file that is damaged, costs only itself. */
  async function newest<Read extends Scan>(
    { upstream, now, reject }: Poll<SiteTracking[]>,
    wanted: { site: SiteId; product: string },
    known: Read | undefined,
    decode: (bytes: Uint8Array) => Promise<Read>,
  ): Promise<Read | undefined> {
    const since = now - LONGEST_SILENCE_MS;
    const kept = known && known.scannedAt >= since ? known : undefined;
    try {
      const file = (await listLevel3(upstream, bucket, { ...wanted, since, until: now })).at(-1);
      if (!file || file.validAt === kept?.scannedAt) return kept;
      const read = await decode(await upstream.bytes(file.url, { maxBytes: FILE_LIMIT_BYTES }));
      if (Math.abs(read.scannedAt - file.validAt) > MINUTE) throw new Error('a file is of another time');
      return read;
    } catch (error) {
      reject(`${wanted.site} ${wanted.product}: ${reasonOf(error)}`);
      return kept;
    }
  }

  return {
    id: 'storm-tracking',
    name: 'NEXRAD storm tracks',
    pollEveryMs: 2 * MINUTE,
    async poll(poll) {
      const sites = await Promise.all(
        RADAR_SITES.map(async ({ id: site }) => {
          const known = poll.previous?.find((each) => each.site === site);
          const [tracks, rotation] = await Promise.all([
            newest(poll, { site, product: 'NST' }, known?.tracks, (bytes) =>
              decoders.run('decodeNst', bytes),
            ),
            newest(poll, { site, product: 'NMD' }, known?.rotation, (bytes) =>
              decoders.run('decodeNmd', bytes),
            ),
          ]);
          return { site, tracks, rotation };
        }),
      );
      if (!sites.some(({ tracks }) => tracks)) throw new Error('no radar has recent storm tracks');
      return sites;
    },
  };
}
