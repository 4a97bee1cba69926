import type { EventReply, ShapeScope, StatusReply } from '@storm/core/alerts/status';
import type { Freshness } from '@storm/core/freshness';
import type { LatLon } from '@storm/core/geo/point';
import type { Order } from '@storm/core/orders/order';
import { PreparedReply } from '../http/prepared-reply.ts';
import { ReplyCache } from '../http/reply-cache.ts';
import { NearbyOrders } from './nearby-orders.ts';
import { shapesJson } from './shapes.ts';
import type { Hit, Snapshot } from './snapshot.ts';

/** One character for each hit, which is quicker to build and look up than a list of numbers. */
function nameOf(found: { hits: Hit[]; partial: boolean }[]): string {
  const codes: number[] = [];
  for (const { hits, partial } of found) {
    codes.push(2 * hits.length + Number(partial));
    for (const { position, approximate } of hits) codes.push(2 * position + Number(approximate));
  }
  return String.fromCharCode(...codes);
}

/** One snapshot's replies. Everyone under the same alerts gets the same bytes, built once. */
export class Replies {
  readonly snapshot: Snapshot;
  readonly #orders: NearbyOrders;
  readonly #prepared = new ReplyCache(48);
  readonly #shapes: Partial<Record<ShapeScope, Promise<PreparedReply>>> = {};

  constructor(snapshot: Snapshot, orders: readonly Order[]) {
    this.#orders = new NearbyOrders(orders);
    this.snapshot = snapshot;
  }

  all(): PreparedReply {
    return this.#prepared.get(
      'all',
      () => new PreparedReply({ alerts: this.snapshot.active.map(({ alert }) => alert) }),
    );
  }

  at(point: LatLon): PreparedReply {
    const hits = this.snapshot.hitsAt(point);
    const partial = this.snapshot.isPartialAt(point);
    return this.#prepared.get(
      `at ${nameOf([{ hits, partial }])}`,
      () =>
        new PreparedReply({
          alerts: hits.map((hit) => this.snapshot.alertOf(hit)),
          partial: partial || undefined,
        }),
    );
  }

  shapes(scope: ShapeScope): Promise<PreparedReply> {
    return (this.#shapes[scope] ??= shapesJson(this.snapshot.active, scope).then(
      (json) => new PreparedReply(json),
    ));
  }

  event(key: string, point: LatLon | undefined, fallbackId: string | undefined): PreparedReply {
    const alert = this.snapshot.messageOf(key, point, fallbackId);
    if (alert)
      return this.#prepared.get(
        `message ${alert.approximate} ${alert.id}`,
        () => new PreparedReply({ alert, ending: null }),
      );
    const { endings } = this.snapshot;
    const at = endings.findIndex((end) => end.eventKey === key && (!point || end.appliesTo(point)));
    return this.#prepared.get(`ending ${at}`, () => {
      const end = endings[at];
      const ending = end ? { event: end.event, reason: end.reason, endedAt: end.endedAt } : null;
      return new PreparedReply({ alert: null, ending } satisfies Omit<EventReply, 'freshness'>);
    });
  }

  status(points: LatLon[], withGeometry: boolean, localAlerts: Freshness['state']): PreparedReply {
    const found = points.map((point) => ({
      hits: this.snapshot.hitsAt(point),
      partial: this.snapshot.isPartialAt(point),
    }));
    const counties = this.#orders.countiesNear(points);
    return this.#prepared.get(
      `status ${withGeometry} ${localAlerts} ${counties.join()} ${nameOf(found)}`,
      () => {
        const positions = [
          ...new Set(found.flatMap(({ hits }) => hits.map(({ position }) => position))),
        ].sort((a, b) => a - b);
        const indexOf = ({ position }: Hit): number => positions.indexOf(position);
        const status: Omit<StatusReply, 'freshness'> = {
          locations: found.map(({ hits, partial }) => ({
            alerts: hits.map(indexOf),
            approximate: hits.filter(({ approximate }) => approximate).map(indexOf),
            partial,
          })),
          alerts: positions.map((position) => {
            const { alert } = this.snapshot.active[position]!;
            return withGeometry ? alert : { ...alert, geometry: null };
          }),
          orders: this.#orders.of(counties),
          localAlerts,
        };
        return new PreparedReply(status, { sharedSeconds: 0 });
      },
    );
  }
}
