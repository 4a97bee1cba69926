import type { onRequestHookHandler } from 'fastify';
import type { Clock } from '../clock.ts';
import { HttpError } from './errors.ts';

const WINDOW_SECONDS = 10;
/** A carrier can put ten thousand phones behind one address. In one window, each may ask about its ten places. */
export const USUAL_REQUESTS_PER_SECOND = (10_000 * 10) / WINDOW_SECONDS;
/** Past this many in one window, further addresses go uncounted rather than fill the memory. */
const MOST_COUNTS = 200_000;
const LOOPBACK = new Set(['127.0.0.1', '::1', '::ffff:127.0.0.1']);

const TOO_MANY = new HttpError(
  429,
  'too_many_requests',
  'Too many requests from this address. Try again shortly.',
  { retryAfterSeconds: WINDOW_SECONDS },
);

/**
 * A ceiling for each address on each route, so that one phone's radar loop cannot use up its neighbour's check for
 * warnings. Routes that write have lower ones from @fastify/rate-limit, which is too slow to stand before every
 * read. This machine itself has none: it may be a proxy for everybody.
 */
export function limitRequests(perSecond: number, clock: Clock): onRequestHookHandler {
  let counts = new Map<string, number>();
  let window = 0;
  return ({ ip, routeOptions }, _reply, done) => {
    const now = Math.floor(clock.now() / 1000 / WINDOW_SECONDS);
    if (now !== window) [window, counts] = [now, new Map()];
    const key = `${ip} ${routeOptions.url}`;
    const count = (counts.get(key) ?? 0) + 1;
    if (count > 1 || counts.size < MOST_COUNTS) counts.set(key, count);
    done(count <= perSecond * WINDOW_SECONDS || LOOPBACK.has(ip) ? undefined : TOO_MANY);
  };
}
