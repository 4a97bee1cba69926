import { STRIKE_LIFETIME_MS, type LightningStrike } from '@storm/core/lightning/strike';
import { REGION } from '@storm/core/nowcast/region';
import { MINUTE, toInstant } from '@storm/core/time';
import { signedUrl, type BaronAccount } from '../../formats/baron-api.ts';
import type { Source } from '../../runtime/polling/source.ts';
import type { OpenWorkers } from '../../runtime/workers.ts';
import type { FieldNames } from './record.ts';

export interface BaronLightning {
  strikes: LightningStrike[];
  askedAt: number;
}

/** Strikes can be reported late, so each poll asks again for the end of the one before. */
const OVERLAP_MS = 2 * MINUTE;
const MOST_PAGES = 100;
const PAGE_LIMIT_BYTES = 2 ** 20;

export function baronLightningSource(
  account: BaronAccount,
  fields: FieldNames,
  workers: OpenWorkers,
): Source<BaronLightning> {
  const pool = workers<typeof import('./baron-lightning.worker.ts')>('baron-lightning', {
    occasional: true,
  });
  const [west, south, east, north] = REGION;
  return {
    id: 'baron-lightning',
    name: 'Baron lightning',
    pollEveryMs: MINUTE,
    async poll({ upstream, previous, now, reject }) {
      const since = Math.max(now - STRIKE_LIFETIME_MS, (previous?.askedAt ?? 0) - OVERLAP_MS);
      const query: Record<string, string> = {
        n_lat: String(north),
        s_lat: String(south),
        w_lon: String(west),
        e_lon: String(east),
        time_start: toInstant(since).replace(/\.\d+/, ''),
      };
      let strikes = previous?.strikes ?? [];
      for (let page = 1, pages = 1; page <= pages; page++) {
        const url = signedUrl(account, '/reports/lightning/region.json', { ...query, page: String(page) });
        const bytes = await upstream.bytes(url, { maxBytes: PAGE_LIMIT_BYTES });
        const { meta, ...read } = await pool.run('addPage', { bytes, fields, known: strikes, now });
        read.rejected.forEach(reject);
        strikes = read.strikes;
        pages = meta?.pages ?? 1;
        if (pages > MOST_PAGES) throw new Error(`Baron listed more than ${MOST_PAGES} pages`);
        // Keeps the list still while new strikes come in.
        if (meta?.from) query.from ??= meta.from;
      }
      return { strikes, askedAt: now };
    },
  };
}
