import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Freshness } from '@storm/core/freshness';
import type { FastifyReply } from 'fastify';
import { sendBytes } from './send-bytes.ts';

const SMALLEST_WORTH_COMPRESSING = 512;

/** The bytes and headers of a reply under one freshness. */
interface Edition {
  freshness: Freshness | undefined;
  etag: string;
  headers: Record<string, string>;
  gzipHeaders: Record<string, string>;
  plain: Buffer;
  gzipped?: Buffer | Promise<Buffer>;
}

/**
 * A JSON reply that is serialised and compressed once, however often it is sent. Keep one for as long as its
 * data stands. Its ETag leaves `checkedAt` out, so a poll that found nothing new costs a phone only a 304.
 */
export class PreparedReply {
  readonly #json: Buffer;
  readonly #digest: string;
  readonly #cacheControl: string;
  readonly #type: string;
  #edition: Edition | undefined;

  /** `payload` may be text already, of JSON or of another `type`. Shared caches may keep the reply for `sharedSeconds`. */
  constructor(payload: object | string, { sharedSeconds = 5, type = 'application/json' } = {}) {
    this.#json = Buffer.from(typeof payload === 'string' ? payload : JSON.stringify(payload));
    this.#type = `${type}; charset=utf-8`;
    this.#digest = createHash('sha1').update(this.#json).digest('base64url').slice(0, 16);
    this.#cacheControl = sharedSeconds ? `public, max-age=0, s-maxage=${sharedSeconds}` : 'private, no-cache';
  }

  /** About how much memory it holds once sent, for caches that are bounded in bytes. */
  get size(): number {
    return Math.ceil(2.2 * this.#json.length) + 1024;
  }

  /** Sends the payload with `freshness` added to it. A route handler returns what this returns. */
  send(reply: FastifyReply, freshness?: Freshness): Promise<void> | undefined {
    const edition = this.#editionFor(freshness);
    const { 'if-none-match': known, 'accept-encoding': accepted } = reply.request.headers;
    if (known?.includes(edition.etag)) return sendBytes(reply, edition.headers);
    if (edition.plain.length < SMALLEST_WORTH_COMPRESSING || !accepted?.includes('gzip')) {
      return sendBytes(reply, edition.headers, edition.plain);
    }
    edition.gzipped ??= promisify(gzip)(edition.plain).then((bytes) => (edition.gzipped = bytes));
    if (Buffer.isBuffer(edition.gzipped)) return sendBytes(reply, edition.gzipHeaders, edition.gzipped);
    return edition.gzipped.then((bytes) => sendBytes(reply, edition.gzipHeaders, bytes));
  }

  #editionFor(freshness: Freshness | undefined): Edition {
    const last = this.#edition;
    if (
      last &&
      last.freshness?.state === freshness?.state &&
      last.freshness?.checkedAt === freshness?.checkedAt
    ) {
      return last;
    }
    const etag = freshness ? `"${this.#digest}-${freshness.state}"` : `"${this.#digest}"`;
    const headers = {
      'content-type': this.#type,
      'cache-control': this.#cacheControl,
      vary: 'accept-encoding',
      etag: `W/${etag}`,
      ...(freshness && { 'x-freshness-state': freshness.state }),
      ...(freshness?.checkedAt && { 'x-freshness-checked-at': freshness.checkedAt }),
    };
    const plain = freshness
      ? Buffer.concat([this.#json.subarray(0, -1), Buffer.from(`,"freshness":${JSON.stringify(freshness)}}`)])
      : this.#json;
    return (this.#edition = {
      freshness,
      etag,
      headers,
      gzipHeaders: { ...headers, 'content-encoding': 'gzip' },
      plain,
    });
  }
}
