import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Settings } from '../settings.ts';
import type { Pacer } from './pacer.ts';
import { UpstreamError } from './upstream-error.ts';

export { UpstreamError };

export interface RequestOptions {
  method?: 'GET' | 'POST';
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  /** For the whole exchange, body included, from when it has its turn. */
  timeoutMs?: number;
  /** After decompression. */
  maxBytes?: number;
  /** Hangs up without reading the body, as for an endless stream. */
  headersOnly?: boolean;
}

export interface UpstreamReply {
  status: number;
  headers: Headers;
  body: Buffer;
}

export type UpstreamSettings = Pick<Settings, 'mirror' | 'contact' | 'publicUrl'>;

const MEGABYTE = 2 ** 20;
const MOST_REDIRECTS = 4;
const REDIRECTS = new Set([301, 302, 303, 307, 308]);

async function readBody(url: string, { body }: Response, maxBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > maxBytes) throw new UpstreamError(url, `sent more than ${maxBytes} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function describe(error: unknown): string {
  const { name, cause } = error as { name?: string; cause?: { code?: string } };
  return name === 'AbortError' ? 'did not answer in time' : `could not be read (${cause?.code ?? name})`;
}

export function locate(url: string, mirror: string | undefined): string {
  if (!mirror || url.startsWith(`${mirror}/`)) return url;
  return `${mirror}/${url.replace(/^[a-z]+:\/\//i, '')}`;
}

/** The only way out of the server. With a mirror set, nothing leaves for any other host. */
export class Upstream {
  readonly #mirror: string | undefined;
  readonly #userAgent: string;
  readonly #stopping: AbortSignal;
  readonly #pacer: Pacer | undefined;
  /** Each reply is handed on in a turn of the event loop of its own, or reading several would add up to one stall. */
  readonly #inTurn = pLimit(1);
  readonly #validated = new LRUCache<string, UpstreamReply>({
    maxSize: 16 * MEGABYTE,
    sizeCalculation: ({ body }) => body.length + 1024,
  });

  constructor({ mirror, contact, publicUrl }: UpstreamSettings, stopping: AbortSignal, pacer?: Pacer) {
    this.#mirror = mirror;
    this.#userAgent = `StormRadarAlert (${contact ?? publicUrl ?? 'self-hosted'})`;
    this.#stopping = stopping;
    this.#pacer = pacer;
  }

  /** Where an outside address is really reached. Use it for addresses handed to the app, too. */
  locate(url: string): string {
    return locate(url, this.#mirror);
  }

  /** For a service that asks for a pause in words of its own. Rejects when the server stops. */
  wait(ms: number): Promise<void> {
    return sleep(ms, undefined, { signal: this.#stopping });
  }

  /** Any status is an answer. Throws when there is none, or when it is too slow or too large. */
  async request(url: string, options: RequestOptions = {}): Promise<UpstreamReply> {
    // Pushes have budgets of their own.
    const pacer = options.method === 'POST' ? undefined : this.#pacer;
    await pacer?.turn(url);
    const reply = await this.#exchange(url, options);
    pacer?.heed(url, reply);
    if (!pacer?.isUrgent(url)) await this.#inTurn(yieldToEventLoop);
    return reply;
  }

  async #exchange(url: string, options: RequestOptions): Promise<UpstreamReply> {
    const { method = 'GET', body, timeoutMs = 10_000, maxBytes = 16 * MEGABYTE } = options;
    const headers = { 'user-agent': this.#userAgent, ...options.headers };
    const exchange = new AbortController();
    const abort = (): void => exchange.abort();
    const timer = setTimeout(abort, timeoutMs);
    this.#stopping.addEventListener('abort', abort);
    try {
      this.#stopping.throwIfAborted();
      let target = this.locate(url);
      for (let redirects = 0; redirects <= MOST_REDIRECTS; redirects++) {
        const response = await fetch(target, {
          method,
          headers,
          body,
          redirect: 'manual',
          signal: exchange.signal,
        });
        const location = response.headers.get('location');
        if (method !== 'GET' || !location || !REDIRECTS.has(response.status)) {
          if (options.headersOnly) await response.body?.cancel();
          const bytes = options.headersOnly ? Buffer.alloc(0) : await readBody(url, response, maxBytes);
          return { status: response.status, headers: response.headers, body: bytes };
        }
        await response.body?.cancel();
        target = this.locate(new URL(location, target).href);
        if (!this.#mirror && !target.startsWith('https://'))
          throw new UpstreamError(url, 'redirected off https');
      }
      throw new UpstreamError(url, 'redirected too often');
    } catch (error) {
      throw error instanceof UpstreamError ? error : new UpstreamError(url, describe(error));
    } finally {
      clearTimeout(timer);
      this.#stopping.removeEventListener('abort', abort);
    }
  }

  /** Throws unless the status is 2xx. For files that never change under their address. */
  async bytes(url: string, options?: RequestOptions): Promise<Buffer> {
    return bodyOf(url, await this.request(url, options));
  }

  /** Throws unless the status is 2xx. A repeat asks only whether the document changed. */
  async text(url: string, options: RequestOptions = {}): Promise<string> {
    const known = this.#validated.get(url);
    const [etag, modified] = [known?.headers.get('etag'), known?.headers.get('last-modified')];
    const headers = {
      ...options.headers,
      ...(etag ? { 'if-none-match': etag } : modified ? { 'if-modified-since': modified } : {}),
    };
    const answer = await this.request(url, { ...options, headers });
    const reply = answer.status === 304 && known ? known : answer;
    const text = new TextDecoder().decode(bodyOf(url, reply));
    if (reply.headers.has('etag') || reply.headers.has('last-modified')) this.#validated.set(url, reply);
    return text;
  }

  async json(url: string, options?: RequestOptions): Promise<unknown> {
    const text = await this.text(url, options);
    try {
      return JSON.parse(text);
    } catch {
      throw new UpstreamError(url, 'sent something other than JSON');
    }
  }
}

function bodyOf(url: string, reply: UpstreamReply): Buffer {
  if (reply.status >= 300) throw new UpstreamError(url, `answered ${reply.status}`, reply);
  return reply.body;
}
