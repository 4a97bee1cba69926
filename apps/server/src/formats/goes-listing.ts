import { DAY, floorTo, HOUR } from '@storm/core/time';
import type { Upstream } from '../runtime/upstream/upstream.ts';
import { listKeys, stamp, type TimedFile } from './s3-listing.ts';

/** GOES-East. */
export const GOES_BUCKET = 'noaa-goes19';

const START_IN_KEY = /_s(\d{4})(\d{3})(\d\d)(\d\d)(\d\d)\d_.*\.nc$/;

/** Like `stamp`, with `JJJ` for the day of the year. */
export function goesStamp(time: number, pattern: string): string {
  const dayOfYear = Math.floor((time - Date.UTC(new Date(time).getUTCFullYear(), 0, 0)) / DAY);
  return stamp(time, pattern.replace('JJJ', String(dayOfYear).padStart(3, '0')));
}

/** The files of a product that start from `since` until `until`, in the order of their names. */
export async function listGoesFiles(
  upstream: Upstream,
  bucket: string,
  { product, since, until }: { product: string; since: number; until: number },
): Promise<TimedFile[]> {
  const files: TimedFile[] = [];
  for (let hour = floorTo(since, HOUR); hour <= until; hour += HOUR) {
    const prefix = `${product}/${goesStamp(hour, 'YYYY/JJJ/hh')}/`;
    for (const key of await listKeys(upstream, bucket, { prefix })) {
      const [year = NaN, ...dayToSecond] = START_IN_KEY.exec(key)?.slice(1).map(Number) ?? [];
      const validAt = Date.UTC(year, 0, ...dayToSecond);
      if (validAt >= since && validAt <= until) files.push({ url: `${bucket}/${key}`, validAt });
    }
  }
  return files;
}
