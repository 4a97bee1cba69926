import { bucketUrl, listTimedFiles, stamp, type TimedFile } from '../../formats/s3-listing.ts';
import { httpUrl, readEnv, type Env } from '../../runtime/settings.ts';
import type { Upstream } from '../../runtime/upstream/upstream.ts';

export function level3Bucket(env: Env): string {
  return readEnv(env, { NEXRAD_URL: httpUrl.default(bucketUrl('unidata-nexrad-level3')) }).NEXRAD_URL;
}

/** One radar's files of one product, such as TBW's N0B, oldest first. */
export function listLevel3(
  upstream: Upstream,
  bucket: string,
  { site, product, since, until }: { site: string; product: string; since: number; until: number },
): Promise<TimedFile[]> {
  const dayPrefix = (day: number): string => `${site}_${product}_${stamp(day, 'YYYY_MM_DD')}_`;
  return listTimedFiles(upstream, bucket, { dayPrefix, since, until });
}
