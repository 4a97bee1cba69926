import { bucketUrl, stamp } from '../../formats/s3-listing.ts';
import { httpUrl, readEnv, type Env } from '../../runtime/settings.ts';

const COMPOSITE = 'MergedReflectivityQCComposite_00.50';

export function mrmsBucket(env: Env): string {
  return readEnv(env, { MRMS_URL: httpUrl.default(bucketUrl('noaa-mrms-pds')) }).MRMS_URL;
}

export function mrmsDayPrefix(product: string, day: number): string {
  const date = stamp(day, 'YYYYMMDD');
  return `CONUS/${product}/${date}/MRMS_${product}_${date}-`;
}

export const compositeDayPrefix = (day: number): string => mrmsDayPrefix(COMPOSITE, day);
