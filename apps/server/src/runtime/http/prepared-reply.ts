import { createHash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import type { Freshness } from '@storm/core/freshness';
import type { FastifyReply } from 'fastify';
import { deflatePart, gzipOf, inflatePart, partOf } from './gzip-parts.ts';
import { bytesOf, openingOf } from './json-pieces.ts';

const SMALLEST_WORTH_COMPRESSING = 512;
/** Takes less than half of the usual time, for a tenth more bytes. */
const QUICK_LEVEL = 3;

/** The headers and bytes of a reply under one freshness. */
interface Edition {
  freshness: Freshness | undefined;
  etag: string;
  headers: Record<string, string>;
  /** What follows the opening: the freshness and the closing brace. */
  ending: string;
  gzipped?: Buffer;
}

interface Options {
  /** How long shared caches may keep the reply. */
  sharedSeconds?: number;
  type?: string;
  /** For one of thousands that are kept for long. It is unpacked for each client that takes no gzip. */
  isKeptCompressed?: boolean;
  /** For one that is mostly sent once: `quick`, or `by-piece` when nearly all of it is a few shared records. */
  compression?: 'quick' | 'by-piece';
}

/**
 * A JSON reply that is serialised and compressed once, however often it is sent. Keep one for as long as its data
 * stands. Its ETag leaves `checkedAt` out, so a poll that found nothing new costs a phone only a 304.
 */
export class PreparedReply {
  readonly #options: Options;
  readonly #digest: string;
  /** Of the opening, which is all but the ending. */
  readonly #length: number;
  readonly #crc: number;
  readonly #isJson: boolean;
  #opening: Buffer | undefined;
  #deflated: Buffer[] | Promise<Buffer[]> | undefined;
  #edition: Edition | undefined;

  /** A field of `payload` can be a `Json`. Text is for another `type`, and is sent as it is. */
  constructor(payload: object | string, options: Options = {}) {
    const pieces = typeof payload === 'string' ? [payload] : openingOf(payload);
    this.#options = options;
    this.#isJson = typeof payload !== 'string';
    this.#opening = bytesOf(pieces);
    this.#length = this.#opening.length;
    this.#crc = crc32(this.#opening);
    this.#digest = createHash('sha1').update(this.#opening).digest('base64url').slice(0, 16);
    if (options.compression === 'by-piece') this.#deflated = pieces.map(partOf);
  }

  /** About how much memory it holds once sent, for caches that are bounded in bytes. */
  get size(): number {
    return Math.ceil((this.#options.isKeptCompressed ? 0.7 : 1.6) * this.#length) + 1024;
  }

  /** Sends the payload with `freshness` added to it. A route handler returns what this returns. */
  send(reply: FastifyReply, freshness?: Freshness): Promise<void> | undefined {
    const edition = this.#editionFor(freshness);
    const { etag, headers, ending } = edition;
    const { 'if-none-match': known, 'accept-encoding': accepted } = reply.request.headers;
    if (known?.includes(etag)) return void reply.code(304).headers(headers).send();
    if (this.#length < SMALLEST_WORTH_COMPRESSING || !accepted?.includes('gzip')) {
      const opening = this.#opening ?? inflatePart(Buffer.concat(this.#deflated as Buffer[]));
      return void reply.headers(headers).send(bytesOf([opening, ending]));
    }
    const sendGzipped = (parts: Buffer[]): undefined => {
      const length = this.#length + Buffer.byteLength(ending);
      edition.gzipped ??= gzipOf(parts, ending, crc32(ending, this.#crc), length);
      void reply.headers(headers).header('content-encoding', 'gzip').send(edition.gzipped);
    };
    const deflated = (this.#deflated ??= this.#deflate());
    return Array.isArray(deflated) ? sendGzipped(deflated) : deflated.then(sendGzipped);
  }

  async #deflate(): Promise<Buffer[]> {
    const { compression, isKeptCompressed } = this.#options;
    const part = await deflatePart(this.#opening!, compression === 'quick' ? QUICK_LEVEL : undefined);
    if (isKeptCompressed) this.#opening = undefined;
    return (this.#deflated = [part]);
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
    const { sharedSeconds = 5, type = 'application/json' } = this.#options;
    const etag = freshness ? `"${this.#digest}-${freshness.state}"` : `"${this.#digest}"`;
    const headers: Record<string, string> = {
      'content-type': `${type}; charset=utf-8`,
      'cache-control': sharedSeconds ? `public, max-age=0, s-maxage=${sharedSeconds}` : 'private, no-cache',
      vary: 'accept-encoding',
      etag: `W/${etag}`,
    };
    if (freshness) headers['x-freshness-state'] = freshness.state;
    if (freshness?.checkedAt) headers['x-freshness-checked-at'] = freshness.checkedAt;
    return (this.#edition = { freshness, etag, headers, ending: this.#endingWith(freshness) });
  }

  #endingWith(freshness: Freshness | undefined): string {
    if (!this.#isJson) return '';
    if (!freshness) return '}';
    return `${this.#length > '{'.length ? ',' : ''}"freshness":${JSON.stringify(freshness)}}`;
  }
}
