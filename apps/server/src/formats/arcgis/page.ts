import { SECOND } from '@storm/core/time';
import { z } from 'zod';
import { UpstreamError } from '../../runtime/upstream/upstream-error.ts';

// Geometry is left to whoever converts a row: a schema would copy a county's 400,000 positions to check them.
const Row = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().optional(),
});
const Overflow = { exceededTransferLimit: z.boolean().optional() };
const Collection = z.object({
  features: z.array(z.unknown()),
  properties: z.object(Overflow).nullish(),
  ...Overflow,
});
const Failure = z.object({ error: z.object({ code: z.unknown(), message: z.unknown() }) });
const LARGEST_FAILURE_BYTES = 4096;

/** Throws if the reply is a 429 that ArcGIS sent as an HTTP 200. Its words may end "Retry after 60 sec." */
export function refuseRateLimit(url: string, bytes: Buffer): void {
  const text = bytes.length > LARGEST_FAILURE_BYTES ? '' : bytes.toString();
  if (String(failureIn(text)?.code) !== '429') return;
  const [, seconds] = /retry after (\d+) sec/i.exec(text) ?? [];
  const retryAfterMs = seconds === undefined ? undefined : Number(seconds) * SECOND;
  throw new UpstreamError(url, 'answered that there are too many requests', { status: 429, retryAfterMs });
}

function failureIn(text: string): z.infer<typeof Failure>['error'] | undefined {
  try {
    return Failure.parse(JSON.parse(text)).error;
  } catch {
    return undefined;
  }
}

/** ArcGIS reports its errors with HTTP 200, as JSON or as a page of HTML. */
export function readReply(bytes: Uint8Array): unknown {
  let reply: unknown;
  try {
    reply = JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new Error('ArcGIS sent something other than JSON');
  }
  const failure = Failure.safeParse(reply).data?.error;
  if (failure) throw new Error(`ArcGIS error ${String(failure.code)}: ${String(failure.message)}`);
  return reply;
}

export interface Page<Content> {
  content: Content;
  /** How many rows the server sent, usable or not. */
  rowCount: number;
  hasMore: boolean;
}

export function readPage(bytes: Uint8Array): Page<unknown[]> {
  const { features, properties, exceededTransferLimit } = Collection.parse(readReply(bytes));
  // Hosted layers put the flag inside `properties`, and map servers at the top.
  const hasMore = properties?.exceededTransferLimit ?? exceededTransferLimit ?? false;
  return { content: features, rowCount: features.length, hasMore };
}

export interface Fields {
  geometry: unknown;
  /** The first of these fields that is not blank. Names are matched without regard to case, which has changed. */
  text(...names: string[]): string | undefined;
}

const LONGEST_TEXT = 600;

export function fieldsOf(row: unknown): Fields {
  const { properties, geometry } = Row.parse(row);
  const values = new Map(
    Object.entries(properties ?? {}).map(([name, value]) => [name.toLowerCase(), value]),
  );
  function textOf(name: string): string {
    const value = values.get(name.toLowerCase());
    const written = typeof value === 'string' || typeof value === 'number' ? String(value) : '';
    return written
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .slice(0, LONGEST_TEXT);
  }
  return { geometry, text: (...names) => names.map(textOf).find(Boolean) };
}
