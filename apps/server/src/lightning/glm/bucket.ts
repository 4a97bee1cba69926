import { DAY, floorTo, HOUR } from '@storm/core/time';
import { listKeys, stamp, type TimedFile } from '../../formats/s3-listing.ts';
import type { Upstream } from '../../runtime/upstream/upstream.ts';

const START_IN_KEY = /_s(\d{4})(\d{3})(\d\d)(\d\d)(\d\d)\d_.*\.nc$/;

function hourPrefix(hour: number): string {
  const dayOfYear = Math.floor((hour - Date.UTC(new Date(hour).getUTCFullYear(), 0, 0)) / DAY);
  return stamp(hour, `YYYY/${String(dayOfYear).padStart(3, '0')}/hh/`);
}

/** The files that start from `since` until `until`, oldest first. */
export async function listGlm(
  upstream: Upstream,
  bucket: string,
  { since, until }: { since: number; until: number },
): Promise<TimedFile[]> {
  const files: TimedFile[] = [];
  for (let hour = floorTo(since, HOUR); hour <= until; hour += HOUR) {
    for (const key of await listKeys(upstream, bucket, { prefix: `GLM-L2-LCFA/${hourPrefix(hour)}` })) {
      const [year = NaN, ...dayToSecond] = START_IN_KEY.exec(key)?.slice(1).map(Number) ?? [];
      const validAt = Date.UTC(year, 0, ...dayToSecond);
      if (validAt >= since && validAt <= until) files.push({ url: `${bucket}/${key}`, validAt });
    }
  }
  return files;
}
