import type { LatLon } from '@storm/core/geo/point';
import { StormsReply, type Outlook } from '@storm/core/storms/storm';
import { floorTo, MINUTE } from '@storm/core/time';
import type { FastifyRequest } from 'fastify';
import type { Alerts } from '../alerts/index.ts';
import type { Context } from '../runtime/context.ts';
import { derived } from '../runtime/derived.ts';
import { jsonList, sharedJson } from '../runtime/http/json-pieces.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import { OptionalPointQuery, pointOf } from '../runtime/http/query.ts';
import { PointReplyCache } from '../runtime/http/reply-cache.ts';
import type { Storms } from './storms.ts';

export function serveStormRoutes(
  { api, clock }: Context,
  { storms, alerts, outlook }: { storms: Storms; alerts: Alerts; outlook: () => Outlook | null },
): void {
  const cacheFor = derived((..._inputs: unknown[]) => new PointReplyCache(8));

  function replyAt(point: LatLon): PreparedReply {
    const [shared, latest] = [storms.all(), outlook()];
    const impacts = new Map(storms.at(point).map(({ id, impact }) => [id, impact]));
    const written = shared.map((storm) => sharedJson(storm, { impact: impacts.get(storm.id) }));
    const payload = { storms: jsonList(written), outlook: latest && sharedJson(latest) };
    return new PreparedReply(payload, { compression: 'by-piece' });
  }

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
    const prepared = point
      ? cache.get(`${point.lat},${point.lon}`, () => replyAt(point))
      : cache.get('all', () => new PreparedReply({ storms: storms.all(), outlook: outlook() }));
    return prepared.send(reply, storms.freshness());
  });
}
