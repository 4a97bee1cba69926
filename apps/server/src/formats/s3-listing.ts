import { DAY, floorTo, toInstant } from '@storm/core/time';
import { z } from 'zod';
import { UpstreamError, type Upstream } from '../runtime/upstream/upstream.ts';
import { readXml, repeated } from './xml.ts';

export const bucketUrl = (name: string): string => `https://${name}.s3.amazonaws.com`;

const MOST_PAGES = 5;
const PAGE_LIMIT_BYTES = 2 ** 20;

const Page = z.object({
  ListBucketResult: z.object({
    IsTruncated: z.enum(['true', 'false']),
    NextContinuationToken: z.string().optional(),
    Contents: repeated(z.object({ Key: z.string() })).default([]),
  }),
});

/** The keys under `prefix` that sort after `startAfter`, in order. A file is at `${bucket}/${key}`. */
export async function listKeys(
  upstream: Upstream,
  bucket: string,
  { prefix, startAfter }: { prefix: string; startAfter?: string },
): Promise<string[]> {
  const query = new URLSearchParams({
    'list-type': '2',
    prefix,
    ...(startAfter && { 'start-after': startAfter }),
  });
  const keys: string[] = [];
  for (let count = 0; count < MOST_PAGES; count++) {
    const xml = await upstream.bytes(`${bucket}/?${query.toString()}`, { maxBytes: PAGE_LIMIT_BYTES });
    const page = Page.safeParse(readXml(String(xml))).data?.ListBucketResult;
    if (!page) throw new UpstreamError(bucket, 'sent something other than a listing');
    keys.push(...page.Contents.map(({ Key }) => Key));
    if (!page.NextContinuationToken) return keys;
    query.set('continuation-token', page.NextContinuationToken);
  }
  throw new UpstreamError(bucket, `listed more than ${MOST_PAGES} pages`);
}

/** Writes a UTC time as NOAA's keys do, such as `stamp(time, 'YYYYMMDD-hhmmss')`. */
export function stamp(time: number, pattern: string): string {
  const [YYYY, MM, DD, hh, mm, ss] = toInstant(time).split(/\D/);
  const parts: Record<string, string | undefined> = { YYYY, MM, DD, hh, mm, ss };
  return pattern.replace(/YYYY|MM|DD|hh|mm|ss/g, (part) => parts[part]!);
}

export interface TimedFile {
  url: string;
  validAt: number;
}

const TIME_IN_KEY = /(\d{4})_?(\d\d)_?(\d\d)[-_](\d\d)_?(\d\d)_?(\d\d)(\.[\w.]+)?$/;

/**
 * The files of a product whose keys end in a date and a time, from `since` until `until`, oldest first.
 * `dayPrefix` gives a day's keys up to and including the separator before the hour.
 */
export async function listTimedFiles(
  upstream: Upstream,
  bucket: string,
  { dayPrefix, since, until }: { dayPrefix: (day: number) => string; since: number; until: number },
): Promise<TimedFile[]> {
  const files: TimedFile[] = [];
  for (let day = floorTo(since, DAY); day <= until; day += DAY) {
    const prefix = dayPrefix(day);
    const startAfter = since > day ? prefix + stamp(since, 'hh') : undefined;
    for (const key of await listKeys(upstream, bucket, { prefix, startAfter })) {
      const [, year, month, date, hour, minute, second] = key.match(TIME_IN_KEY) ?? [];
      const validAt = Date.parse(`${year}-${month}-${date}T${hour}:${minute}:${second}Z`);
      if (validAt >= since && validAt <= until) files.push({ url: `${bucket}/${key}`, validAt });
    }
  }
  return files;
}
