import { STRIKE_LIFETIME_MS, type LightningStrike } from '@storm/core/lightning/strike';
import { isInRegion, REGION } from '@storm/core/nowcast/region';
import { MINUTE, toInstant } from '@storm/core/time';
import { z } from 'zod';
import { recentStrikes } from '../../lightning/recent-strikes.ts';
import { signedUrl, type BaronAccount } from '../baron/account.ts';
import { convertEach, type Source } from '../source.ts';
import { strikeOf, type FieldNames } from './record.ts';

export interface BaronLightning {
  strikes: LightningStrike[];
  askedAt: number;
}

const Page = z.object({
  lightning: z.object({
    data: z.array(z.unknown()),
    meta: z.object({ pages: z.number(), from: z.coerce.string().optional() }).optional(),
  }),
});

/** Strikes can be reported late, so each poll asks again for the end of the one before. */
const OVERLAP_MS = 2 * MINUTE;
const MOST_PAGES = 100;
const PAGE_LIMIT_BYTES = 2 ** 20;

export function baronLightningSource(account: BaronAccount, fields: FieldNames): Source<BaronLightning> {
  const [west, south, east, north] = REGION;
  return {
    id: 'baron-lightning',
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
      const isPlausible = (strike: LightningStrike): boolean =>
        isInRegion(strike) && Date.parse(strike.time) <= now + OVERLAP_MS;
      let strikes = previous?.strikes ?? [];
      for (let page = 1, pages = 1; page <= pages; page++) {
        const url = signedUrl(account, '/reports/lightning/region.json', { ...query, page: String(page) });
        const { data, meta } = Page.parse(await upstream.json(url, { maxBytes: PAGE_LIMIT_BYTES })).lightning;
        const read = convertEach(data, (record) => strikeOf(record, fields), reject).filter(isPlausible);
        // A wrong field name must hand over to the satellite, and not pass for a sky with no lightning.
        if (data.length && !read.length) throw new Error("none of Baron's strikes could be read");
        strikes = recentStrikes(strikes.concat(read), now);
        pages = meta?.pages ?? 1;
        if (pages > MOST_PAGES) throw new Error(`Baron listed more than ${MOST_PAGES} pages`);
        // Keeps the list still while new strikes come in.
        if (meta?.from) query.from ??= meta.from;
      }
      return { strikes, askedAt: now };
    },
  };
}
