import type { Dispatcher } from 'undici';
import type { Clock } from '../../runtime/clock.ts';
import type { Upstream } from '../../runtime/upstream/upstream.ts';
import { answerOf, TIMEOUT_MS, type Answer } from './provider.ts';

// `Upstream.request` is built on fetch, which costs several times as much for each request and has no HTTP/2.
export interface Transport {
  post(url: string, headers: Record<string, string>, body: string | Buffer): Promise<Answer>;
}

export const MOST_REPLY_BYTES = 2 ** 20;

export const timedOut = (): Error => Object.assign(new Error('Timed out'), { code: 'ETIMEDOUT' });

/** undici's `request` wraps this in a stream and an abort signal, which cost as much as the request itself. */
function exchange(agent: Dispatcher, request: Dispatcher.DispatchOptions, clock: Clock): Promise<Answer> {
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
        resolve(answerOf(status, retryAfter, String(Buffer.concat(chunks)), clock.wallNow()));
      },
      onResponseError(_, error) {
        clearTimeout(timer);
        reject(error);
      },
    });
  });
}

export function http1(upstream: Upstream, clock: Clock): Transport {
  let agent: Promise<Dispatcher> | undefined;
  return {
    async post(url, headers, body) {
      const { origin, pathname, search } = new URL(upstream.locate(url));
      agent ??= import('undici').then(
        ({ default: { Agent } }) => new Agent({ connections: 256, maxResponseSize: MOST_REPLY_BYTES }),
      );
      return exchange(await agent, { origin, path: pathname + search, method: 'POST', headers, body }, clock);
    },
  };
}
