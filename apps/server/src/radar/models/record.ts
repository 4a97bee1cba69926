import { UpstreamError, type Upstream } from '../../runtime/upstream/upstream.ts';
import { FILE_LIMITS } from '../ingest.ts';

const INDEX_LIMIT_BYTES = 2 ** 18;

/** Where an index says that composite reflectivity is. The last record of a file has no `lastByte`. */
export function findReflectivity(index: string): { firstByte: number; lastByte: number | undefined } {
  const records = index.split('\n').map((line) => line.split(':'));
  // By name alone, since each model words the level in its own way.
  const at = records.findIndex((fields) => fields[3] === 'REFC');
  const firstByte = Number(records[at]?.[1]);
  if (!Number.isSafeInteger(firstByte)) throw new Error('the index lists no composite reflectivity');
  const next = Number(records[at + 1]?.[1]);
  return { firstByte, lastByte: next > firstByte ? next - 1 : undefined };
}

/** Fetches that one record, a few hundred kB of a file of over 100 MB. */
export async function downloadReflectivity(upstream: Upstream, url: string): Promise<Buffer> {
  const index = await upstream.bytes(`${url}.idx`, { maxBytes: INDEX_LIMIT_BYTES });
  const { firstByte, lastByte } = findReflectivity(String(index));
  const headers = { range: `bytes=${firstByte}-${lastByte ?? ''}` };
  const reply = await upstream.request(url, { ...FILE_LIMITS, headers });
  if (reply.status !== 206) throw new UpstreamError(url, `answered ${reply.status} to a range`, reply);
  return reply.body;
}
