import { connect, constants, type ClientHttp2Session } from 'node:http2';
import { SECOND } from '@storm/core/time';
import type { Clock } from '../../runtime/clock.ts';
import type { Upstream } from '../../runtime/upstream/upstream.ts';
import { answerOf, TIMEOUT_MS, type Answer } from './provider.ts';
import { MOST_REPLY_BYTES, timedOut, type Transport } from './transports.ts';

/** A firewall can forget a connection without a word. One that has been silent this long is pinged before its next use. */
const DOUBTED_AFTER_MS = SECOND;
const PING_PATIENCE_MS = SECOND;

/** A lasting connection, opened on first need and again whenever it has ended or gone deaf. */
class Connection {
  readonly #clock: Clock;
  #session: ClientHttp2Session | undefined;
  #heardAt = 0;
  #pinging: Promise<void> | undefined;

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  async post(origin: string, headers: Record<string, string>, body: string | Buffer): Promise<Answer> {
    const open = this.#open();
    if (open && !open.connecting && this.#clock.wallNow() - this.#heardAt > DOUBTED_AFTER_MS)
      await (this.#pinging ??= this.#ping(open).finally(() => (this.#pinging = undefined)));
    return this.#exchange(this.#open() ?? this.#connect(origin), headers, body);
  }

  #open(): ClientHttp2Session | undefined {
    return this.#session?.closed || this.#session?.destroyed ? undefined : this.#session;
  }

  #connect(origin: string): ClientHttp2Session {
    this.#heardAt = this.#clock.wallNow();
    // APNs allows a new connection one stream until it has seen a valid token. Each stream hears of an error itself.
    this.#session = connect(origin, { peerMaxConcurrentStreams: 1, maxSessionMemory: 64 });
    return this.#session.on('error', () => {});
  }

  async #ping(session: ClientHttp2Session): Promise<void> {
    const isAnswered = await new Promise<boolean>((resolve) => {
      setTimeout(resolve, PING_PATIENCE_MS, false).unref();
      session.ping((error) => resolve(!error));
    });
    if (isAnswered) this.#heardAt = this.#clock.wallNow();
    else retire(session);
  }

  #exchange(
    session: ClientHttp2Session,
    headers: Record<string, string>,
    body: string | Buffer,
  ): Promise<Answer> {
    return new Promise((resolve, reject) => {
      const stream = session.request(headers);
      const timer = setTimeout(() => {
        reject(timedOut());
        stream.close(constants.NGHTTP2_CANCEL);
        retire(session);
      }, TIMEOUT_MS);
      let [status, retryAfter, text]: [number, unknown, string] = [0, undefined, ''];
      stream
        .setEncoding('utf8')
        .on('response', (reply) => ([status, retryAfter] = [reply[':status'] ?? 0, reply['retry-after']]))
        .on('data', (chunk: string) => (text += text.length < MOST_REPLY_BYTES ? chunk : ''))
        .on('error', reject)
        .on('close', () => {
          clearTimeout(timer);
          if (!status) return reject(Object.assign(new Error('Closed early'), { code: 'ECONNRESET' }));
          this.#heardAt = this.#clock.wallNow();
          resolve(answerOf(status, retryAfter, text, this.#heardAt));
        })
        .end(body);
    });
  }
}

/** Requests under way may still be answered. A dead connection would never finish closing. */
function retire(session: ClientHttp2Session): void {
  if (session.closed) return;
  session.close();
  setTimeout(() => session.destroy(), TIMEOUT_MS).unref();
}

/** Takes turns on a few connections. Node queues the requests beyond what the server allows at once. */
export function http2(upstream: Upstream, count: number, clock: Clock): Transport {
  const connections = Array.from({ length: count }, () => new Connection(clock));
  let turn = 0;
  return {
    post(url, headers, body) {
      const { origin, pathname } = new URL(upstream.locate(url));
      return connections[turn++ % count]!.post(
        origin,
        { ':method': 'POST', ':path': pathname, ...headers },
        body,
      );
    },
  };
}
