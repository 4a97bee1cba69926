import { StormsReply, type Outlook } from '@storm/core/storms/storm';
import { floorTo, MINUTE } from '@storm/core/time';
import type { FastifyRequest } from 'fastify';
import type { Alerts } from '../alerts/index.ts';
import type { Context } from '../runtime/context.ts';
import { derived } from '../runtime/derived.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import { OptionalPointQuery, pointOf } from '../runtime/http/query.ts';
import { PointReplyCache } from '../runtime/http/reply-cache.ts';
import type { Storms } from './storms.ts';

export function serveStormRoutes(
  { api, clock }: Context,
  { storms, alerts, outlook }: { storms: Storms; alerts: Alerts; outlook: () => Outlook | null },
): void {
  const cacheFor = derived((..._inputs: unknown[]) => new PointReplyCache(8));

  const schema = {
    summary: 'Active storms and the Atlantic outlook. With a point, what each storm means for it.',
    querystring: OptionalPointQuery,
    response: { 200: StormsReply },
  };
  const config = { isCostly: ({ query }: FastifyRequest) => 'lat' in (query as object) };
  api.get('/storms', { config, schema }, (request, reply) => {
    const point = pointOf(request.query);
    // An impact moves with the clock, so it is worked out again each minute.
    const cache = cacheFor(storms.all(), outlook(), alerts.active(), floorTo(clock.now(), MINUTE));
    const prepared = cache.get(
      point ? `${point.lat},${point.lon}` : 'all',
      () => new PreparedReply({ storms: point ? storms.at(point) : storms.all(), outlook: outlook() }),
    );
    return prepared.send(reply, storms.freshness());
  });
}
