import type { onRequestHookHandler } from 'fastify';
import type { Clock } from '../clock.ts';
import { HttpError } from './errors.ts';

const WINDOW_SECONDS = 10;
/** Past this many in one window, further addresses go uncounted rather than fill the memory. */
const MOST_ADDRESSES = 200_000;
const LOOPBACK = new Set(['127.0.0.1', '::1', '::ffff:127.0.0.1']);

const TOO_MANY = new HttpError(
  429,
  'too_many_requests',
  'Too many requests from this address. Try again shortly.',
);

/**
 * A ceiling for each address over all routes. Routes that write have lower ones from @fastify/rate-limit, which
 * is too slow to stand before every read. This machine itself has none: it may be a proxy for everybody.
 */
export function limitRequests(perSecond: number, clock: Clock): onRequestHookHandler {
  let counts = new Map<string, number>();
  let window = 0;
  return ({ ip }, reply, done) => {
    const now = Math.floor(clock.now() / 1000 / WINDOW_SECONDS);
    if (now !== window) [window, counts] = [now, new Map()];
    const count = (counts.get(ip) ?? 0) + 1;
    if (count > 1 || counts.size < MOST_ADDRESSES) counts.set(ip, count);
    if (count <= perSecond * WINDOW_SECONDS || LOOPBACK.has(ip)) return done();
    reply.header('retry-after', WINDOW_SECONDS);
    done(TOO_MANY);
  };
}
