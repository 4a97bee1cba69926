import type { StormCell } from '@storm/core/cells/cell';
import { MINUTE } from '@storm/core/time';
import { listTimedFiles, stamp } from '../../formats/s3-listing.ts';
import { mrmsBucket } from '../../radar/mrms/bucket.ts';
import { reasonOf, type Source } from '../../runtime/polling/source.ts';
import type { Env } from '../../runtime/settings.ts';
import type { CellDecoders } from '../decoders.ts';

export interface ProbSevere {
  validAt: number;
  cells: StormCell[];
}

/** A file comes every 2 minutes, storms or not. */
const LONGEST_SILENCE_MS = 12 * MINUTE;
const FILE_LIMIT_BYTES = 16 * 2 ** 20;

export const probSevereDayPrefix = (day: number): string =>
  stamp(day, 'ProbSevere/YYYYMMDD/MRMS_PROBSEVERE_YYYYMMDD_');

export function probSevereSource(env: Env, decoders: CellDecoders): Source<ProbSevere> {
  const bucket = mrmsBucket(env);
  return {
    id: 'probsevere',
    name: 'ProbSevere storm cells',
    pollEveryMs: MINUTE,
    async poll({ upstream, previous, now, reject }) {
      const span = { dayPrefix: probSevereDayPrefix, since: now - LONGEST_SILENCE_MS, until: now };
      for (const { url, validAt } of (await listTimedFiles(upstream, bucket, span)).reverse()) {
        if (validAt === previous?.validAt) return previous;
        try {
          const bytes = await upstream.bytes(url, { maxBytes: FILE_LIMIT_BYTES });
          const { observedAt, cells, rejected } = await decoders.run('parseProbSevere', bytes);
          if (Math.abs(Date.parse(observedAt) - validAt) > 5 * MINUTE)
            throw new Error('a file is of another time');
          rejected.forEach(reject);
          return { validAt, cells };
        } catch (error) {
          reject(reasonOf(error));
        }
      }
      throw new Error('no recent ProbSevere file could be read');
    },
  };
}
