// A phone renews most of what it shows at the same moments, such as on resume. Those reads travel together.
import { BatchReply, isBatchable, MOST_BATCHED, type BatchPart } from '@storm/core/batch';
import { MINUTE } from '@storm/core/time';
import { deviceNow } from './clock.ts';

/** Reads that are due together start a few timers apart. */
const GATHER_MS = 20;
const MOST_HELD = 32;
/** A server that answers no part of a batch is busy or takes none, and is not asked for another soon. */
const REST_MS = 10 * MINUTE;
let refusedAt = -Infinity;

/** The last reply to each path, the newest last. A path that is not here is asked for alone. */
const held = new Map<string, { json: string; etag: string | undefined }>();

interface Waiting {
  path: string;
  etag: string | undefined;
  /** Null sends the read alone. */
  answer(part: BatchPart | null): void;
}
let waiting: Waiting[] = [];

function hold(path: string, json: string, etag: string | undefined): void {
  held.delete(path);
  held.set(path, { json, etag });
  for (const oldest of [...held.keys()].slice(0, -MOST_HELD)) held.delete(oldest);
}

async function sendTogether(server: string, signal: AbortSignal): Promise<void> {
  const reads = waiting;
  waiting = [];
  let parts: BatchReply['parts'] = [];
  try {
    if (reads.length === 1) return;
    const response = await fetch(`${server}/batch`, {
      method: 'POST',
      signal,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ reads: reads.map(({ path, etag }) => ({ path, etag })) }),
    });
    if (response.ok) ({ parts } = BatchReply.parse(await response.json()));
    if (!parts.some(Boolean)) refusedAt = deviceNow();
  } catch {
    // Each read then meets the trouble by itself, and reports it as its own.
  } finally {
    reads.forEach(({ answer }, index) => answer(parts[index] ?? null));
  }
}

/** A GET that shares a request with the others of its moment, when it renews an earlier reply. */
export async function fetchRead(server: string, path: string, signal: AbortSignal): Promise<Response> {
  const last = held.get(path);
  const isResting = Math.abs(deviceNow() - refusedAt) < REST_MS;
  if (last && !isResting && waiting.length < MOST_BATCHED) {
    if (!waiting.length) setTimeout(() => void sendTogether(server, signal), GATHER_MS);
    const part = await new Promise<BatchPart | null>((answer) =>
      waiting.push({ path, etag: last.etag, answer }),
    );
    if (part) {
      if (part.json !== undefined) hold(path, part.json, part.etag);
      return new Response(part.json ?? last.json, {
        headers: part.checkedAt ? { 'x-freshness-checked-at': part.checkedAt } : {},
      });
    }
  }
  const response = await fetch(server + path, { method: 'GET', signal });
  const { ok, headers } = response;
  if (!ok || !isBatchable(path) || !headers.get('content-type')?.includes('json')) return response;
  const json = await response.text();
  hold(path, json, headers.get('etag') ?? undefined);
  return new Response(json, { headers });
}
