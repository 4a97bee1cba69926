import type { Freshness } from '@storm/core/freshness';
import { HOUR, MINUTE } from '@storm/core/time';
import { RAIN_HOURS } from '@storm/core/water/rain';
import { listTimedFiles } from '../../formats/s3-listing.ts';
import type { FrameStore, StoredFrame } from '../../radar/frame-store.ts';
import { FILE_LIMITS, Ingest, MOST_FAILURES, type Series } from '../../radar/ingest.ts';
import { mrmsBucket, mrmsDayPrefix } from '../../radar/mrms/bucket.ts';
import type { Context } from '../../runtime/context.ts';
import { reasonOf, type Source } from '../../runtime/polling/source.ts';
import type { RainTotals } from './totals.ts';

const SERIES: Series<'qpe'> = { name: 'rain', format: 'qpe', product: 'rain' };
/** An hour's file comes up to two hours after it ends. */
const OVERDUE_MS = 4 * HOUR;

export const rainDayPrefix = (day: number): string => mrmsDayPrefix('MultiSensor_QPE_01H_Pass2_00.00', day);

/** The day that ends with the newest of them, oldest first. */
function lastDayOf<Item extends { validAt: number }>(items: readonly Item[]): Item[] {
  const until = Math.max(...items.map(({ validAt }) => validAt));
  return items
    .filter(({ validAt }) => validAt > until - RAIN_HOURS * HOUR)
    .sort((a, b) => a.validAt - b.validAt);
}

/** Hour by hour, so that each hour costs one small file, and a missing one is known to be missing. */
function rainSource(bucket: string, ingest: Ingest<'qpe'>): Source<StoredFrame[]> {
  return {
    id: 'rainfall',
    name: 'MRMS rainfall totals',
    pollEveryMs: 10 * MINUTE,
    async poll({ upstream, previous = [], now, reject, publish }) {
      const span = { since: now - RAIN_HOURS * HOUR - OVERDUE_MS, until: now };
      const listed = await listTimedFiles(upstream, bucket, { dayPrefix: rainDayPrefix, ...span });
      const wanted = lastDayOf(listed.filter(({ validAt }) => validAt % HOUR === 0));
      let [hours, failures] = [previous, 0];
      for (const { url, validAt } of wanted.reverse()) {
        if (hours.some((hour) => hour.validAt === validAt)) continue;
        try {
          hours = lastDayOf([
            ...hours,
            await ingest.store(SERIES, validAt, await upstream.bytes(url, FILE_LIMITS)),
          ]);
        } catch (error) {
          reject(reasonOf(error));
          if (++failures === MOST_FAILURES) break;
        }
      }
      await ingest.frames.retain(SERIES.name, hours);
      if (now - (hours.at(-1)?.validAt ?? -Infinity) <= OVERDUE_MS) return hours;
      if (hours !== previous) await publish(hours);
      throw new Error('no recent hour could be read');
    },
  };
}

export interface Rainfall {
  readonly totals: RainTotals | undefined;
  freshness(): Freshness;
}

/** Rain that has fallen, by NOAA's radars and rain gauges together. */
export async function watchRainfall(
  { env, workers, sources }: Context,
  frames: FrameStore,
): Promise<Rainfall> {
  const pool = workers<typeof import('./rain.worker.ts')>('rain', { occasional: true });
  const ingest = new Ingest<'qpe'>(frames, ({ file }) => pool.run('decode', file));
  const watched = await sources.watch(frames.backing(rainSource(mrmsBucket(env), ingest)));
  const rainfall = { totals: undefined as RainTotals | undefined, freshness: () => watched.freshness() };
  watched.onChange(async (day) => {
    const read = await Promise.all(day.map(({ id }) => frames.read(id)));
    if (!read.at(-1)) return;
    const hours = read.flatMap((frame) => (frame ? [frame.bytes] : []));
    const totals = await pool.run('addUp', { hours, until: day.at(-1)!.validAt });
    if (day === watched.value) rainfall.totals = totals;
  });
  return rainfall;
}
