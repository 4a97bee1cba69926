import {
  AlertsReply,
  EventReply,
  ShapeScope,
  ShapesReply,
  StatusReply,
  StatusRequest,
} from '@storm/core/alerts/status';
import { z } from 'zod';
import { derived } from '../derived.ts';
import type { Api } from '../http/api.ts';
import { PreparedReply } from '../http/prepared-reply.ts';
import { OptionalPointQuery, pointOf } from '../http/query.ts';
import type { Alerts } from './alerts.ts';
import { Replies } from './replies.ts';
import type { Snapshot } from './snapshot.ts';

const EventQuery = OptionalPointQuery.extend({
  key: z.string().min(1).max(200),
  id: z.string().max(200).optional().describe('A message to fall back on when none covers the point'),
});

/** An event's messages differ from zone to zone, so the one for the reader's own point is best. */
function findEvent(
  alerts: Alerts,
  { key, id, ...place }: z.infer<typeof EventQuery>,
): Omit<EventReply, 'freshness'> {
  const point = pointOf(place);
  const orders = point ? alerts.ordersAt(point).filter(({ coversPoint }) => coversPoint) : [];
  const candidates = [
    ...(point ? alerts.at(point) : []),
    ...orders.map(({ alert }) => alert),
    // Given a point, another zone's message would pass for a warning that still covers the reader.
    ...alerts.active().flatMap(({ alert }) => (!point || alert.id === id ? alert : [])),
  ];
  const alert = candidates.find(({ eventKey }) => eventKey === key) ?? null;
  const ending = alerts.endings().find((end) => end.eventKey === key && (!point || end.appliesTo(point)));
  if (alert || !ending) return { alert, ending: null };
  return { alert, ending: { event: ending.event, reason: ending.reason, endedAt: ending.endedAt } };
}

export function routeAlerts(api: Api, current: () => Snapshot, alerts: Alerts): void {
  const repliesOf = derived((snapshot: Snapshot) => new Replies(snapshot));
  const replies = (): Replies => repliesOf(current());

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
    ({ query }, reply) => new PreparedReply(findEvent(alerts, query)).send(reply, alerts.freshness()),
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
