import { Conditions } from '@storm/core/conditions';
import type { Freshness } from '@storm/core/freshness';
import { SECOND } from '@storm/core/time';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Context } from '../runtime/context.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import { PointQuery } from '../runtime/http/query.ts';
import { conditionsFinder } from './finder.ts';

const Query = PointQuery.extend({ locationId: z.string().max(64).optional() });

interface Answer {
  prepared: PreparedReply;
  freshness: Freshness;
  goodUntil: number;
}

export async function serveConditions(context: Context): Promise<void> {
  const { api, clock, settings } = context;
  const find = conditionsFinder(context);
  const reuseMs = Math.min(20 * SECOND, settings.pollEveryMs ?? Infinity);
  const answers = new LRUCache<string, Answer>({ max: 5000 });

  api.get(
    '/conditions',
    {
      schema: {
        summary: 'Temperature and wind from the nearest station with a usable report',
        querystring: Query,
        response: { 200: Conditions },
      },
    },
    ({ query: { lat, lon, locationId = null } }, reply) => {
      // Neighbours within a kilometre share an answer.
      const key = `${Math.round(lat * 100)} ${Math.round(lon * 100)} ${locationId}`;
      const known = answers.get(key);
      if (known && clock.now() < known.goodUntil) return known.prepared.send(reply, known.freshness);
      return find({ lat, lon }).then(({ freshness, ...conditions }) => {
        const prepared = new PreparedReply({ locationId, ...conditions }, { sharedSeconds: 30 });
        answers.set(key, { prepared, freshness, goodUntil: clock.now() + reuseMs });
        return prepared.send(reply, freshness);
      });
    },
  );
}
