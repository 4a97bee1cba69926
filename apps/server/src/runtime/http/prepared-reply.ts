import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzipSync, gzip } from 'node:zlib';
import type { Freshness } from '@storm/core/freshness';
import type { FastifyReply } from 'fastify';

const SMALLEST_WORTH_COMPRESSING = 512;
const gzipAsync = promisify(gzip);

const textOf = (payload: object | string, freshness?: Freshness): string =>
  typeof payload === 'string' ? payload : JSON.stringify(freshness ? { ...payload, freshness } : payload);

/** Some bytes, plain and compressed. Each form is made on first need. */
class Body {
  readonly length: number;
  #plain: Buffer | undefined;
  #gzipped: Buffer | Promise<Buffer> | undefined;

  constructor(plain: Buffer) {
    this.length = plain.length;
    this.#plain = plain;
  }

  plain(): Buffer {
    return this.#plain ?? gunzipSync(this.#gzipped as Buffer);
  }

  gzipped(): Buffer | Promise<Buffer> {
    // Copied, because zlib gives part of a larger buffer, which would all stay in memory.
    return (this.#gzipped ??= gzipAsync(this.#plain!).then((bytes) => (this.#gzipped = Buffer.from(bytes))));
  }

  async keepOnlyCompressed(): Promise<void> {
    await this.gzipped();
    this.#plain = undefined;
  }
}

/** The bytes and headers of a reply under one freshness. */
interface Edition {
  freshness: Freshness | undefined;
  etag: string;
  headers: Record<string, string>;
  body: Body;
}

interface Options {
  /** How long shared caches may keep the reply. */
  sharedSeconds?: number;
  type?: string;
  /** For one of thousands that are kept for long. It is unpacked for each client that takes no gzip. */
  isKeptCompressed?: boolean;
}

/**
 * A JSON reply that is serialised and compressed once for each freshness, however often it is sent. Keep one for as
 * long as its data stands. Its ETag leaves `checkedAt` out, so a poll that found nothing new costs a phone only a 304.
 */
export class PreparedReply {
  readonly #length: number;
  readonly #digest: string;
  readonly #cacheControl: string;
  readonly #type: string;
  readonly #isKeptCompressed: boolean;
  /** One that is kept compressed lets go of this, and reads it back from its last edition. */
  #payload: object | string | undefined;
  #edition: Edition | undefined;

  /** `payload` must not change afterwards. Text is for another `type`, and is sent as it is. */
  constructor(
    payload: object | string,
    { sharedSeconds = 5, type = 'application/json', isKeptCompressed = false }: Options = {},
  ) {
    const text = textOf(payload);
    this.#payload = payload;
    this.#length = Buffer.byteLength(text);
    this.#type = `${type}; charset=utf-8`;
    this.#digest = createHash('sha1').update(text).digest('base64url').slice(0, 16);
    this.#cacheControl = sharedSeconds ? `public, max-age=0, s-maxage=${sharedSeconds}` : 'private, no-cache';
    this.#isKeptCompressed = isKeptCompressed;
  }

  /** About how much memory it holds once sent, for caches that are bounded in bytes. */
  get size(): number {
    return Math.ceil((this.#isKeptCompressed ? 0.4 : 2.3) * this.#length) + 1024;
  }

  /** Sends the payload with `freshness` added to it. A route handler returns what this returns. */
  send(reply: FastifyReply, freshness?: Freshness): Promise<void> | undefined {
    const { etag, headers, body } = this.#editionFor(freshness);
    const { 'if-none-match': known, 'accept-encoding': accepted } = reply.request.headers;
    if (known?.includes(etag)) return void reply.code(304).headers(headers).send();
    if (body.length < SMALLEST_WORTH_COMPRESSING || !accepted?.includes('gzip'))
      return void reply.headers(headers).send(body.plain());
    const sendGzipped = (bytes: Buffer): undefined =>
      void reply.headers(headers).header('content-encoding', 'gzip').send(bytes);
    const gzipped = body.gzipped();
    return Buffer.isBuffer(gzipped) ? sendGzipped(gzipped) : gzipped.then(sendGzipped);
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
    const headers: Record<string, string> = {
      'content-type': this.#type,
      'cache-control': this.#cacheControl,
      vary: 'accept-encoding',
      etag: `W/${etag}`,
    };
    if (freshness) headers['x-freshness-state'] = freshness.state;
    if (freshness?.checkedAt) headers['x-freshness-checked-at'] = freshness.checkedAt;
    const payload = this.#payload ?? { ...JSON.parse(String(last!.body.plain())), freshness: undefined };
    const body = new Body(Buffer.from(textOf(payload, freshness)));
    if (this.#isKeptCompressed) {
      this.#payload = undefined;
      void body.keepOnlyCompressed();
    }
    return (this.#edition = { freshness, etag, headers, body });
  }
}
