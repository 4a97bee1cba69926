import { connect, constants, type ClientHttp2Session } from 'node:http2';
import type { Dispatcher } from 'undici';
import type { Upstream } from '../../sources/upstream.ts';
import { answerOf, TIMEOUT_MS, type Answer } from './provider.ts';

// `Upstream.request` is built on fetch, which costs several times as much for each request and has no HTTP/2.
export interface Transport {
  post(url: string, headers: Record<string, string>, body: string | Buffer): Promise<Answer>;
}

const MOST_REPLY_BYTES = 2 ** 20;

const timedOut = (): Error => Object.assign(new Error('Timed out'), { code: 'ETIMEDOUT' });

/** undici's `request` wraps this in a stream and an abort signal, which cost as much as the request itself. */
function exchange(agent: Dispatcher, request: Dispatcher.DispatchOptions): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const chunks: Buffer[] = [];
    let [status, retryAfter, isLate]: [number, unknown, boolean] = [0, undefined, false];
    let begun: Dispatcher.DispatchController | undefined;
    const timer = setTimeout(() => {
      isLate = true;
      reject(timedOut());
      begun?.abort(timedOut());
    }, TIMEOUT_MS);
    agent.dispatch(request, {
      // One that timed out in the queue will be retried, so it must not leave after all.
      onRequestStart: (controller) => (isLate ? controller.abort(timedOut()) : (begun = controller)),
      onResponseStart: (_, code, headers) => ([status, retryAfter] = [code, headers['retry-after']]),
      onResponseData: (_, chunk) => chunks.push(chunk),
      onResponseEnd() {
        clearTimeout(timer);
        resolve(answerOf(status, retryAfter, String(Buffer.concat(chunks))));
      },
      onResponseError(_, error) {
        clearTimeout(timer);
        reject(error);
      },
    });
  });
}

export function http1(upstream: Upstream): Transport {
  let agent: Promise<Dispatcher> | undefined;
  return {
    async post(url, headers, body) {
      const { origin, pathname, search } = new URL(upstream.locate(url));
      agent ??= import('undici').then(
        ({ Agent }) => new Agent({ connections: 256, maxResponseSize: MOST_REPLY_BYTES }),
      );
      return exchange(await agent, { origin, path: pathname + search, method: 'POST', headers, body });
    },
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
          reject(timedOut());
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
  };
}
