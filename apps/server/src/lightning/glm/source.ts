import { STRIKE_LIFETIME_MS, type LightningStrike } from '@storm/core/lightning/strike';
import { MINUTE, SECOND } from '@storm/core/time';
import { GOES_BUCKET, listGoesFiles } from '../../formats/goes-listing.ts';
import { bucketUrl } from '../../formats/s3-listing.ts';
import type { Context } from '../../runtime/context.ts';
import { reasonOf, type Source } from '../../runtime/polling/source.ts';
import { httpUrl, readEnv } from '../../runtime/settings.ts';

export interface GlmLightning {
  strikes: LightningStrike[];
  /** When each file began that has been read, and each that could not be decoded. Neither is fetched again. */
  read: number[];
  unreadable: number[];
}

const FILE_LIMIT_BYTES = 8 * 2 ** 20;
/** A damaged file can send HDF5 into a loop. Its thread is ended after this long. */
const DECODE_LIMIT_MS = 10 * SECOND;
/** A file comes every 20 seconds, lightning or not, so a longer silence is an outage. */
const LONGEST_SILENCE_MS = 5 * MINUTE;
const FILES_AT_ONCE = 6;

export function glmSource({ env, workers }: Pick<Context, 'env' | 'workers'>): Source<GlmLightning> {
  const { GLM_URL } = readEnv(env, { GLM_URL: httpUrl.default(bucketUrl(GOES_BUCKET)) });
  const pool = workers<typeof import('./glm.worker.ts')>('glm', { occasional: true });
  return {
    id: 'glm',
    name: 'GOES lightning',
    pollEveryMs: MINUTE,
    async poll({ upstream, previous, now, reject, publish }) {
      const since = now - STRIKE_LIFETIME_MS;
      const listed = await listGoesFiles(upstream, GLM_URL, { product: 'GLM-L2-LCFA', since, until: now });
      let strikes = previous?.strikes ?? [];
      const read = previous?.read.filter((time) => time >= since) ?? [];
      const unreadable = previous?.unreadable.filter((time) => time >= since) ?? [];
      const waiting = listed.filter(
        ({ validAt }) => !read.includes(validAt) && !unreadable.includes(validAt),
      );
      const value = (): GlmLightning => ({ strikes, read: [...read], unreadable: [...unreadable] });

      // Newest first, so that a server that has just started shows the present before the past.
      while (waiting.length) {
        const batch = waiting.splice(-FILES_AT_ONCE).map(({ url, validAt }) => ({
          startedAt: validAt,
          download: upstream
            .bytes(url, { maxBytes: FILE_LIMIT_BYTES })
            .catch((error) => reject(reasonOf(error))),
        }));
        const before = { read: read.length, unreadable: unreadable.length };
        for (const { startedAt, download } of batch) {
          const bytes = await download;
          if (!bytes) continue;
          const signal = AbortSignal.timeout(DECODE_LIMIT_MS);
          try {
            strikes = strikes.concat(await pool.run('strikesIn', { bytes, startedAt }, { signal }));
            read.push(startedAt);
          } catch (error) {
            reject(reasonOf(error));
            // The time may have gone in waiting for a thread, so that file gets another try.
            if (!signal.aborted) unreadable.push(startedAt);
          }
        }
        // The bucket is not answering. The rest can wait for the next poll.
        if (read.length === before.read && unreadable.length === before.unreadable) break;
        strikes = await pool.run('keepRecent', { strikes, now });
        if (read.length > before.read) await publish(value());
      }
      if (now - Math.max(...read) > LONGEST_SILENCE_MS) throw new Error('no recent GLM file could be read');
      return value();
    },
  };
}
