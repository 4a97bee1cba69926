import { connect, constants, type ClientHttp2Session } from 'node:http2';
import type { Agent } from 'undici';
import type { Upstream } from '../../sources/upstream.ts';
import { answerOf, TIMEOUT_MS, type Answer } from './provider.ts';

// `Upstream.request` is built on fetch, which costs several times as much for each request and has no HTTP/2.
export interface Transport {
  post(url: string, headers: Record<string, string>, body: string | Buffer): Promise<Answer>;
  close(): unknown;
}

const MOST_REPLY_BYTES = 2 ** 20;

export function http1(upstream: Upstream): Transport {
  let agent: Promise<Agent> | undefined;
  return {
    async post(url, headers, body) {
      agent ??= import('undici').then(
        ({ Agent }) => new Agent({ connections: 256, maxResponseSize: MOST_REPLY_BYTES }),
      );
      const { origin, pathname, search } = new URL(upstream.locate(url));
      const deadline = new AbortController();
      const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
      try {
        const reply = await (
          await agent
        ).request({
          origin,
          path: pathname + search,
          method: 'POST',
          headers,
          body,
          signal: deadline.signal,
        });
        return answerOf(reply.statusCode, reply.headers['retry-after'], await reply.body.text());
      } finally {
        clearTimeout(timer);
      }
    },
    close: async () => (await agent)?.destroy(),
  };
}

/** Takes turns on a few lasting connections. Node queues the requests beyond what the server allows at once. */
export function http2(upstream: Upstream, connections: number): Transport {
  const sessions = new Map<number, ClientHttp2Session>();
  let turn = 0;

  function sessionTo(origin: string): ClientHttp2Session {
    const index = turn++ % connections;
    const open = sessions.get(index);
    if (open && !open.closed && !open.destroyed) return open;
    // APNs allows a new connection one stream until it has seen a valid token. Each stream hears of an error itself.
    const session = connect(origin, { peerMaxConcurrentStreams: 1, maxSessionMemory: 64 }).on(
      'error',
      () => {},
    );
    sessions.set(index, session);
    return session;
  }

  return {
    post: (url, headers, body) =>
      new Promise((resolve, reject) => {
        const { origin, pathname } = new URL(upstream.locate(url));
        const session = sessionTo(origin);
        const stream = session.request({ ':method': 'POST', ':path': pathname, ...headers });
        const timer = setTimeout(() => {
          reject(Object.assign(new Error('Timed out'), { code: 'ETIMEDOUT' }));
          stream.close(constants.NGHTTP2_CANCEL);
          // A connection can die without a word, so the next request opens another.
          session.close();
        }, TIMEOUT_MS);
        let [status, retryAfter, text]: [number, unknown, string] = [0, undefined, ''];
        stream
          .setEncoding('utf8')
          .on('response', (reply) => ([status, retryAfter] = [reply[':status'] ?? 0, reply['retry-after']]))
          .on('data', (chunk: string) => (text += text.length < MOST_REPLY_BYTES ? chunk : ''))
          .on('error', reject)
          .on('close', () => {
            clearTimeout(timer);
            if (status) resolve(answerOf(status, retryAfter, text));
            else reject(Object.assign(new Error('Closed early'), { code: 'ECONNRESET' }));
          })
          .end(body);
      }),
    close: () => sessions.forEach((session) => session.destroy()),
  };
}
