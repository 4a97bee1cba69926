import { setTimeout as sleep } from 'node:timers/promises';
import { BatchReply, BatchRequest, type BatchPart, type BatchRead } from '@storm/core/batch';
import type { Api } from './api.ts';
import { PreparedReply } from './prepared-reply.ts';

/** A larger reply is better fetched alone: it is compressed once for everybody, and a CDN can keep it. */
const LARGEST_PART_BYTES = 16 * 1024;
/** A read that waits for its source must not hold up the warnings' outlines. */
const PATIENCE_MS = 400;

/** Each read goes through its own route, with that route's checks and limits. */
export function serveBatches(api: Api, patienceMs = PATIENCE_MS): void {
  async function partOf({ path, etag }: BatchRead, remoteAddress: string): Promise<BatchPart | null> {
    const { statusCode, headers, rawPayload } = await api.inject({
      url: path,
      remoteAddress,
      headers: etag ? { 'if-none-match': etag } : {},
    });
    const checkedAt = headers['x-freshness-checked-at'] as string | undefined;
    if (statusCode === 304) return { checkedAt };
    if (statusCode !== 200 || rawPayload.length > LARGEST_PART_BYTES) return null;
    return { json: String(rawPayload), etag: headers.etag as string | undefined, checkedAt };
  }

  const schema = {
    summary: 'Several reads in one request',
    body: BatchRequest,
    response: { 200: BatchReply },
  };
  api.post('/batch', { schema }, async ({ body, ip }, reply) => {
    // With no part at all, the phone goes back for a while to the GETs that a CDN answers.
    if (api.isUnderPressure()) return { parts: body.reads.map(() => null) };
    const late = sleep(patienceMs, null, { ref: false });
    const parts = await Promise.all(
      body.reads.map((read) => Promise.race([partOf(read, ip).catch(() => null), late])),
    );
    await new PreparedReply({ parts }, { sharedSeconds: 0 }).send(reply);
    return reply;
  });
}
