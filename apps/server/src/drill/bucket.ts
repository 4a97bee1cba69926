import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Some of a bucket's files, each under its key, built only when it is asked for. */
export type BucketFiles = () => Map<string, () => Uint8Array | string>;

type BucketRequest = FastifyRequest<{
  Params: { '*': string };
  Querystring: Record<string, string | undefined>;
}>;

const partsOf = new WeakMap<FastifyInstance, Map<string, BucketFiles[]>>();

function listing(keys: string[], { prefix = '', 'start-after': after = '' }: BucketRequest['query']): string {
  const listed = keys.filter((key) => key.startsWith(prefix) && key > after).sort();
  const contents = listed.map((key) => `<Contents><Key>${key}</Key></Contents>`).join('');
  return `<ListBucketResult><IsTruncated>false</IsTruncated>${contents}</ListBucketResult>`;
}

/** Plays an S3 bucket. Several parts of the drill may each put files in the same one. */
export function playBucket(mirror: FastifyInstance, bucket: string, part: BucketFiles): void {
  const buckets = partsOf.get(mirror) ?? new Map<string, BucketFiles[]>();
  partsOf.set(mirror, buckets);
  if (buckets.has(bucket)) return void buckets.get(bucket)!.push(part);
  const parts = [part];
  buckets.set(bucket, parts);

  mirror.get(`/${bucket}.s3.amazonaws.com/*`, ({ params, query, headers }: BucketRequest, reply) => {
    const held = parts.map((each) => each());
    const key = params['*'];
    if (!key)
      return reply.type('application/xml').send(
        listing(
          held.flatMap((files) => [...files.keys()]),
          query,
        ),
      );
    const build = held.find((files) => files.has(key))?.get(key);
    if (!build) return reply.code(404).send();
    const file = Buffer.from(build());
    const [, first, last] = headers.range?.match(/^bytes=(\d+)-(\d*)$/) ?? [];
    if (!first) return reply.send(file);
    return reply.code(206).send(file.subarray(Number(first), last ? Number(last) + 1 : undefined));
  });
}

/** The times of the files that a product has posted in the past `spanMs`, oldest first. */
export function postedTimes(now: number, everyMs: number, spanMs: number): number[] {
  const newest = now - (now % everyMs);
  const count = Math.floor(spanMs / everyMs) + 1;
  return Array.from({ length: count }, (_, index) => newest - (count - 1 - index) * everyMs);
}
