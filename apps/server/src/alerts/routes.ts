import {
  AlertsReply,
  EventReply,
  ShapeScope,
  ShapesReply,
  StatusReply,
  StatusRequest,
} from '@storm/core/alerts/status';
import type { Order } from '@storm/core/orders/order';
import { z } from 'zod';
import { derived } from '../derived.ts';
import type { Api } from '../http/api.ts';
import { OptionalPointQuery, pointOf } from '../http/query.ts';
import type { Alerts } from './alerts.ts';
import { Replies } from './replies.ts';
import type { Snapshot } from './snapshot.ts';

const EventQuery = OptionalPointQuery.extend({
  key: z.string().min(1).max(200),
  id: z.string().max(200).optional().describe('A message to fall back on when none covers the point'),
});

export function routeAlerts(
  api: Api,
  current: () => Snapshot,
  orders: () => readonly Order[],
  alerts: Alerts,
): void {
  const repliesOf = derived((snapshot: Snapshot, given: readonly Order[]) => new Replies(snapshot, given));
  const replies = (): Replies => repliesOf(current(), orders());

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
      return (point ? replies().at(point) : replies().all()).send(reply, alerts.freshness());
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
    async ({ query }, reply) => (await replies().shapes(query.scope)).send(reply, alerts.freshness()),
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
    ({ body }, reply) =>
      replies()
        .status(body.locations, body.geometry, alerts.freshness('emergency_mgmt').state)
        .send(reply, alerts.freshness()),
  );
}
