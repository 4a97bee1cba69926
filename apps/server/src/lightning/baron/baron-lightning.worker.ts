import type { LightningStrike } from '@storm/core/lightning/strike';
import { isInRegion } from '@storm/core/nowcast/region';
import { MINUTE } from '@storm/core/time';
import { z } from 'zod';
import { convertEach } from '../../runtime/polling/source.ts';
import { recentStrikes } from '../recent-strikes.ts';
import { strikeOf, type FieldNames } from './record.ts';

const Page = z.object({
  lightning: z.object({
    data: z.array(z.unknown()),
    meta: z.object({ pages: z.number(), from: z.coerce.string().optional() }).optional(),
  }),
});
type Page = z.infer<typeof Page>;

const CLOCK_SKEW_MS = 2 * MINUTE;

function pageIn(bytes: Uint8Array): Page {
  try {
    return Page.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    // The parser's own message would quote the reply, which may repeat the signed address.
    throw new Error('Baron sent something other than a lightning report');
  }
}

/** Adds one page of the report to the strikes known so far. */
export function addPage({
  bytes,
  fields,
  known,
  now,
}: {
  bytes: Uint8Array;
  fields: FieldNames;
  known: LightningStrike[];
  now: number;
}): { strikes: LightningStrike[]; meta: Page['lightning']['meta']; rejected: string[] } {
  const { data, meta } = pageIn(bytes).lightning;
  const rejected: string[] = [];
  const read = convertEach(
    data,
    (record) => strikeOf(record, fields),
    (reason) => rejected.push(reason),
  ).filter((strike) => isInRegion(strike) && Date.parse(strike.time) <= now + CLOCK_SKEW_MS);
  // A wrong field name must hand over to the satellite, and not pass for a sky with no lightning.
  if (data.length && !read.length) throw new Error("none of Baron's strikes could be read");
  return { strikes: recentStrikes(known.concat(read), now), meta, rejected };
}
