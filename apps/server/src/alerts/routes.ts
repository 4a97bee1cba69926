import { AlertsReply, EventReply, ShapeScope, ShapesReply } from '@storm/core/alerts/status';
import { StatusReply, StatusRequest } from '@storm/core/situation/status';
import type { UpdateFinder } from '@storm/core/feeds/place-update';
import type { Freshness } from '@storm/core/freshness';
import type { LatLon } from '@storm/core/geo/point';
import type { Order } from '@storm/core/orders/order';
import type { CountyRecovery } from '@storm/core/recovery/public-notice';
import { z } from 'zod';
import { derived } from '../runtime/derived.ts';
import type { Api } from '../runtime/http/api.ts';
import { OptionalPointQuery, pointOf } from '../runtime/http/query.ts';
import type { Alerts } from './alerts.ts';
import { doubted, type Feeds } from './feeds.ts';
import { Replies, type Finding } from './replies.ts';
import type { Snapshot } from './snapshot.ts';

const EventQuery = OptionalPointQuery.extend({
  key: z.string().min(1).max(200),
  id: z.string().max(200).optional().describe('A message to fall back on when none covers the point'),
});

interface Needs {
  alerts: Alerts;
  feeds: Feeds;
  current: () => Snapshot;
  orders: () => readonly Order[];
  recovery: () => readonly CountyRecovery[];
  updates: () => UpdateFinder;
  findAt: (snapshot: Snapshot, point: LatLon) => Finding;
}

export function routeAlerts(
  api: Api,
  { alerts, feeds, current, orders, recovery, updates, findAt }: Needs,
): void {
  const freshness = (isUnread: boolean): Freshness => doubted(feeds.freshness(), isUnread);
  const repliesOf = derived((...inputs: ConstructorParameters<typeof Replies>) => new Replies(...inputs));
  const replies = (): Replies => repliesOf(current(), orders(), recovery(), updates());

  api.get(
    '/alerts',
    {
      schema: {
        summary: 'The alerts that cover a point, most urgent first. Without a point, all of them.',
        querystring: OptionalPointQuery,
        response: { 200: AlertsReply },
      },
    },
    ({ query }, reply) => {
      const point = pointOf(query);
      const ready = replies();
      if (!point) return ready.all().send(reply, freshness(!feeds.unreadArea('nws').isEmpty));
      const found = findAt(ready.snapshot, point);
      return ready.at(found).send(reply, freshness(found.isUnread));
    },
  );

  api.get(
    '/alerts/shapes',
    {
      schema: {
        summary: 'What the map draws, most urgent first, without text',
        querystring: z.object({ scope: ShapeScope.default('florida') }),
        response: { 200: ShapesReply },
      },
    },
    async ({ query }, reply) => {
      const { isEmpty, touchesFlorida } = feeds.unreadArea('nws');
      return (await replies().shapes(query.scope)).send(
        reply,
        freshness(query.scope === 'florida' ? touchesFlorida : !isEmpty),
      );
    },
  );

  api.get(
    '/alerts/event',
    {
      schema: {
        summary: "An event's present message, for a point if one is given, or else how it ended",
        querystring: EventQuery,
        response: { 200: EventReply },
      },
    },
    ({ query }, reply) =>
      replies().event(query.key, pointOf(query), query.id).send(reply, alerts.freshness()),
  );

  api.post(
    '/status',
    {
      schema: {
        summary: "The alerts of all of a phone's places, each alert once",
        body: StatusRequest,
        response: { 200: StatusReply },
      },
    },
    ({ body: { locations, geometry } }, reply) => {
      const ready = replies();
      const found = locations.map((point) => findAt(ready.snapshot, point));
      const local = {
        localAlerts: alerts.localFreshnessAt(...locations).state,
        localMissingBefore: alerts.localGapUntil(),
      };
      // Where only some places are in doubt, `partial` says which.
      const isUnread = found.length > 0 && found.every((place) => place.isUnread);
      return ready.status(locations, found, geometry, local).send(reply, freshness(isUnread));
    },
  );
}
