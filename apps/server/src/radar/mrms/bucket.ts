import { bucketUrl, stamp } from '../../formats/s3-listing.ts';
import { httpUrl, readEnv, type Env } from '../../runtime/settings.ts';

const PRODUCT = 'MergedReflectivityQCComposite_00.50';

export function mrmsBucket(env: Env): string {
  return readEnv(env, { MRMS_URL: httpUrl.default(bucketUrl('noaa-mrms-pds')) }).MRMS_URL;
}

export function compositeDayPrefix(day: number): string {
  const date = stamp(day, 'YYYYMMDD');
  return `CONUS/${PRODUCT}/${date}/MRMS_${PRODUCT}_${date}-`;
}
