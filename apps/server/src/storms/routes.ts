import { StormsReply, type Outlook } from '@storm/core/storms/storm';
import { floorTo, MINUTE } from '@storm/core/time';
import { LRUCache } from 'lru-cache';
import type { Alerts } from '../alerts/index.ts';
import type { Context } from '../context.ts';
import { PreparedReply } from '../http/prepared-reply.ts';
import { OptionalPointQuery, pointOf } from '../http/query.ts';
import type { Storms } from './storms.ts';
import { whileSame } from './while-same.ts';

const MOST_CACHED_BYTES = 16 * 2 ** 20;

export function serveStormRoutes(
  { api, clock }: Context,
  { storms, alerts, outlook }: { storms: Storms; alerts: Alerts; outlook: () => Outlook | null },
): void {
  const inputs = (): unknown[] => [storms.all(), outlook()];
  const replyForAll = whileSame(
    inputs,
    () => new PreparedReply({ storms: storms.all(), outlook: outlook() }),
  );
  // An impact moves with the clock, so it is worked out again each minute.
  const repliesByPoint = whileSame(
    () => [...inputs(), floorTo(clock.now(), MINUTE)],
    () =>
      new LRUCache<string, PreparedReply>({
        maxSize: MOST_CACHED_BYTES,
        sizeCalculation: ({ size }) => size,
      }),
  );
  alerts.onChange(() => repliesByPoint().clear());

  const schema = {
    summary: 'Active storms and the Atlantic outlook. With a point, what each storm means for it.',
    querystring: OptionalPointQuery,
    response: { 200: StormsReply },
  };
  api.get('/storms', { schema }, (request, reply) => {
    const point = pointOf(request.query);
    if (!point) return replyForAll().send(reply, storms.freshness());
    const [replies, key] = [repliesByPoint(), `${point.lat},${point.lon}`];
    let prepared = replies.get(key);
    if (!prepared) {
      prepared = new PreparedReply({ storms: storms.at(point), outlook: outlook() });
      replies.set(key, prepared);
    }
    return prepared.send(reply, storms.freshness());
  });
}
