import rateLimit from '@fastify/rate-limit';
import { UNAVAILABLE } from '@storm/core/freshness';
import { AddressesReply, LONGEST_SEARCH } from '@storm/core/places/replies';
import { MINUTE, toInstant } from '@storm/core/time';
import { z } from 'zod';
import type { Context } from '../runtime/context.ts';
import type { Api } from '../runtime/http/api.ts';
import { BUSY, HttpError } from '../runtime/http/errors.ts';
import { httpUrl, readEnv } from '../runtime/settings.ts';
import { UpstreamError } from '../runtime/upstream/upstream.ts';
import { geocode, GEOCODER_URL } from './census/geocoder.ts';

/** Ten thousand phones can share a carrier's address. */
const MOST_PER_CLIENT_PER_MINUTE = 3000;
/** Each look-up is one request to a free public service. */
const MOST_AT_ONCE = 24;

const AddressRequest = z.object({
  address: z
    .string({ error: 'expected a street address' })
    .trim()
    .min(3, 'expected a street address')
    .max(LONGEST_SEARCH, `expected at most ${LONGEST_SEARCH} characters`),
});

const tooMany = (): HttpError =>
  new HttpError(429, 'too_many_requests', 'Too many address look-ups. Try again in a minute, or drop a pin.');

/** Nothing of the address is logged or kept. It throws `BUSY` when too many are under way. */
export type FindAddress = (address: string) => Promise<AddressesReply>;

export function addressFinder({ env, upstream, clock, log }: Context): FindAddress {
  const { CENSUS_GEOCODER_URL } = readEnv(env, { CENSUS_GEOCODER_URL: httpUrl.default(GEOCODER_URL) });
  let underWay = 0;

  return async (address) => {
    if (underWay >= MOST_AT_ONCE) throw BUSY;
    underWay++;
    try {
      const matches = await geocode(upstream, CENSUS_GEOCODER_URL, address);
      return { matches, freshness: { state: 'fresh', checkedAt: toInstant(clock.now()) } };
    } catch (error) {
      // A parser's message quotes the reply, and the reply quotes the address.
      const problem = error instanceof UpstreamError ? error.message : 'the reply could not be read';
      log.warn({ source: 'census-geocoder', problem }, 'A lookup failed');
      return { matches: [], freshness: UNAVAILABLE };
    } finally {
      underWay--;
    }
  };
}

/** A POST, so that the address is in no URL that a proxy might log. */
export async function serveAddresses({ api }: Context, findAddress: FindAddress): Promise<void> {
  await api.register(async (scope: Api) => {
    await scope.register(rateLimit, {
      max: MOST_PER_CLIENT_PER_MINUTE,
      timeWindow: MINUTE,
      errorResponseBuilder: tooMany,
    });
    const schema = {
      summary: 'Find a street address',
      body: AddressRequest,
      response: { 200: AddressesReply },
    };
    scope.post('/addresses', { schema }, ({ body }, reply) => {
      void reply.header('cache-control', 'no-store');
      return findAddress(body.address);
    });
  });
}
