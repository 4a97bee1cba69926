import { ForecastReply } from '@storm/core/forecast/forecast';
import type { Freshness } from '@storm/core/freshness';
import type { LatLon } from '@storm/core/geo/point';
import { floorTo, HOUR, MINUTE, SECOND } from '@storm/core/time';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Context } from '../runtime/context.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import { PointQuery } from '../runtime/http/query.ts';
import { openCells, type Found } from './cells.ts';
import { composeForecast } from './compose.ts';
import { openFinder } from './finder.ts';
import { severeAt, severeOutlooks } from './spc/outlook.ts';
import { middleOf, spotNumberOf, spotOf, type Spot } from './spots.ts';

const PATIENCE_MS = 4 * SECOND;
/** A reply that is not fresh is made again sooner, since better may have come. */
const REUSE_MS = { fresh: 5 * MINUTE, stale: 2 * SECOND };
const REPLY_MEGABYTES = 40;

export interface Forecasts {
  /** Asks the weather service if need be, and after `patienceMs` makes do with what there is. */
  at(point: LatLon, patienceMs?: number): Promise<ForecastReply>;
  /** From memory, for a caller that cannot wait at all. It asks nobody. */
  known(point: LatLon): ForecastReply;
}

interface Answer {
  prepared: PreparedReply;
  freshness: Freshness;
  goodUntil: number;
}

export async function serveForecast(context: Context): Promise<Forecasts> {
  const { api, clock, settings, sources } = context;
  const finder = openFinder(openCells(context));
  const outlooks = await sources.watch(severeOutlooks);

  function replyOf(found: Found, spot: Spot): ForecastReply {
    const [point, now] = [middleOf(spot), clock.now()];
    return {
      ...composeForecast(found, point, now),
      severe: found === null ? null : severeAt(outlooks, point, now),
    };
  }

  const forecasts: Forecasts = {
    at: async (point, patienceMs = PATIENCE_MS) =>
      replyOf(await finder.find(spotOf(point), patienceMs), spotOf(point)),
    known: (point) => replyOf(finder.known(spotOf(point)), spotOf(point)),
  };

  const answers = new LRUCache<number, Answer>({
    maxSize: REPLY_MEGABYTES * 2 ** 20,
    sizeCalculation: ({ prepared }) => prepared.size,
  });
  outlooks.onChange(() => answers.clear());

  function answerAt(point: LatLon): Answer | undefined {
    const answer = answers.get(spotNumberOf(point));
    return answer && clock.now() < answer.goodUntil ? answer : undefined;
  }

  function answerOf({ freshness, ...forecast }: ForecastReply): Answer {
    const [now, isFresh] = [clock.now(), freshness.state === 'fresh'];
    const reuseMs = Math.min(isFresh ? REUSE_MS.fresh : REUSE_MS.stale, settings.pollEveryMs ?? Infinity);
    return {
      prepared: new PreparedReply(forecast, { sharedSeconds: isFresh ? 60 : 2, isKeptCompressed: true }),
      freshness,
      // The hours start with the present one.
      goodUntil: freshness.checkedAt ? Math.min(now + reuseMs, floorTo(now, HOUR) + HOUR) : now,
    };
  }

  const schema = {
    summary: "48 hours and 7 days from the weather service, and the day's outlook for severe storms",
    querystring: PointQuery,
    response: { 200: ForecastReply },
  };
  // This runs before the query is checked, and a bad one has no answer.
  const isCostly = ({ query }: FastifyRequest): boolean => !answerAt(query as LatLon);
  api.get('/forecast', { config: { isCostly }, schema }, ({ query }, reply) => {
    const known = answerAt(query);
    if (known) return known.prepared.send(reply, known.freshness);
    return forecasts.at(query).then((forecast) => {
      const answer = answerOf(forecast);
      if (answer.goodUntil > clock.now()) answers.set(spotNumberOf(query), answer);
      return answer.prepared.send(reply, answer.freshness);
    });
  });
  return forecasts;
}
