import { callbackify } from 'node:util';
import rateLimit, { normalizeIP, type FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import { MINUTE } from '@storm/core/time';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { fullDigestOf } from '../../runtime/digest.ts';
import type { Api } from '../../runtime/http/api.ts';
import { HttpError } from '../../runtime/http/errors.ts';
import type { Db } from '../tables.ts';

const WINDOW_MS = 15 * MINUTE;

const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip);
const usernameOf = (request: FastifyRequest): string =>
  (request.body as { username?: string }).username ?? request.account?.username ?? addressOf(request);

/** Failures allowed in a window. The tight limit is per address, so that one stranger cannot lock staff out. */
const LIMITS: { max: number; keyGenerator: (request: FastifyRequest) => string }[] = [
  { max: 30, keyGenerator: (request) => `address ${addressOf(request)}` },
  { max: 5, keyGenerator: (request) => `pair ${addressOf(request)} ${usernameOf(request)}` },
  { max: 100, keyGenerator: (request) => `account ${usernameOf(request)}` },
];

type Counted = (error: Error | null, result?: { current: number; ttl: number }) => void;

/** Counts in the database, so that the limits hold across processes and restarts. */
function sharedStore(db: Db): FastifyRateLimitStoreCtor {
  const add = callbackify(async (key: string, amount: number) => {
    const [digest, now] = [fullDigestOf(key), Date.now()];
    await db.deleteFrom('staff_attempts').where('resets_at', '<=', now).execute();
    const { count, resets_at } = await db
      .insertInto('staff_attempts')
      .values({ digest, count: Math.max(0, amount), resets_at: now + WINDOW_MS })
      .onConflict((conflict) =>
        conflict.column('digest').doUpdateSet({ count: sql`staff_attempts.count + ${amount}` }),
      )
      .returning(['count', 'resets_at'])
      .executeTakeFirstOrThrow();
    return { current: count, ttl: resets_at - now };
  });
  return class {
    incr = (key: string, done: Counted): void => add(key, 1, done);
    decr = (key: string, done: Counted): void => add(key, -1, done);
    child = (): this => this;
  };
}

/** Runs a check of credentials unless too many have failed. A check that throws counts as a failure. */
export type Attempt = <Result>(reply: FastifyReply, check: () => Promise<Result>) => Promise<Result>;

export async function limitAttempts(api: Api, db: Db): Promise<Attempt> {
  await api.register(rateLimit, { global: false, timeWindow: WINDOW_MS, store: sharedStore(db) });
  const limiters = LIMITS.map((limit) => api.createRateLimit(limit));
  return async (reply, check) => {
    // Counted first and refunded on success, so that guesses made at the same moment cannot all slip through.
    for (const limiter of limiters) {
      const limit = await limiter(reply.request);
      if (limit.isAllowed || !limit.isExceeded) continue;
      reply.header('retry-after', limit.ttlInSeconds);
      const wait = `Try again in ${Math.ceil(limit.ttl / MINUTE)} min.`;
      throw new HttpError(429, 'too_many_requests', `Too many failed attempts. ${wait}`);
    }
    const result = await check();
    for (const limiter of limiters) await limiter(reply.request, { refund: true });
    return result;
  };
}
