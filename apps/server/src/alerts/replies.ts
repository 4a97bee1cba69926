import type { WarningAlert } from '@storm/core/alerts/alert';
import type { EventReply, ShapeScope } from '@storm/core/alerts/status';
import type { StatusReply } from '@storm/core/situation/status';
import type { UpdateFinder } from '@storm/core/feeds/place-update';
import type { LatLon } from '@storm/core/geo/point';
import type { Order } from '@storm/core/orders/order';
import type { CountyRecovery } from '@storm/core/recovery/public-notice';
import { jsonList, sharedJson, type Json } from '../runtime/http/json-pieces.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import { ReplyCache } from '../runtime/http/reply-cache.ts';
import { MATCHES } from './coverage.ts';
import { NearbyOrders } from './nearby-orders.ts';
import { drawnShapes } from './shapes.ts';
import type { Hit, Snapshot } from './snapshot.ts';

/** What is known of one point. */
export interface Finding {
  hits: Hit[];
  /** A record that could not be read may be for it. */
  isUnread: boolean;
  /** An alert may be missing from the hits, for that or another reason. */
  partial: boolean;
  isCovered: boolean;
}

/** One character for each hit, which is quicker to build and look up than a list of numbers. */
function nameOf(found: Finding[]): string {
  const codes: number[] = [];
  for (const { hits, isUnread, partial, isCovered } of found) {
    codes.push(8 * hits.length + 4 * Number(isUnread) + 2 * Number(isCovered) + Number(partial));
    for (const { position, how } of hits) codes.push(MATCHES.length * position + MATCHES.indexOf(how));
  }
  return String.fromCharCode(...codes);
}

const withoutGeometry = new WeakMap<WarningAlert, WarningAlert>();

function written(alert: WarningAlert, withGeometry: boolean): Json {
  if (withGeometry) return sharedJson(alert);
  if (!withoutGeometry.has(alert)) withoutGeometry.set(alert, { ...alert, geometry: null });
  return sharedJson(withoutGeometry.get(alert)!);
}

type Local = Pick<StatusReply, 'localAlerts' | 'localMissingBefore'>;

/** One snapshot's replies. Everyone under the same alerts gets the same bytes, built once. */
export class Replies {
  readonly snapshot: Snapshot;
  readonly #orders: NearbyOrders;
  readonly #updatesAt: UpdateFinder;
  readonly #prepared = new ReplyCache(24);
  readonly #shapes: Partial<Record<ShapeScope, Promise<PreparedReply>>> = {};

  constructor(
    snapshot: Snapshot,
    orders: readonly Order[],
    recovery: readonly CountyRecovery[],
    updatesAt: UpdateFinder,
  ) {
    this.#updatesAt = updatesAt;
    this.#orders = new NearbyOrders(orders, recovery);
    this.snapshot = snapshot;
  }

  all(): PreparedReply {
    return this.#prepared.get(
      'all',
      () => new PreparedReply({ alerts: this.snapshot.active.map(({ alert }) => alert) }),
    );
  }

  at(found: Finding): PreparedReply {
    const { hits, partial, isCovered } = found;
    return this.#prepared.get(
      `at ${nameOf([found])}`,
      () =>
        new PreparedReply({
          alerts: jsonList(hits.map((hit) => sharedJson(this.snapshot.alertOf(hit)))),
          partial: partial || undefined,
          isCovered,
        }),
    );
  }

  shapes(scope: ShapeScope): Promise<PreparedReply> {
    return (this.#shapes[scope] ??= drawnShapes(this.snapshot.active, scope).then(
      (shapes) => new PreparedReply({ shapes }),
    ));
  }

  event(key: string, point: LatLon | undefined, fallbackId: string | undefined): PreparedReply {
    const alert = this.snapshot.messageOf(key, point, fallbackId);
    if (alert)
      return this.#prepared.get(
        `message ${alert.approximate} ${alert.isPartOfTown} ${alert.id}`,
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

  status(points: LatLon[], found: Finding[], withGeometry: boolean, local: Local): PreparedReply {
    const counties = this.#orders.countiesNear(points);
    const updatesOf = points.map(this.#updatesAt);
    const updateIds = updatesOf.map((updates) => updates.map(({ id }) => id)).join(';');
    return this.#prepared.get(
      `status ${withGeometry} ${local.localAlerts} ${local.localMissingBefore} ${counties.join()} ${updateIds} ${nameOf(found)}`,
      () => {
        const positions = [
          ...new Set(found.flatMap(({ hits }) => hits.map(({ position }) => position))),
        ].sort((a, b) => a - b);
        const indexOf = ({ position }: Hit): number => positions.indexOf(position);
        const updates = [...new Set(updatesOf.flat())];
        const status: Omit<StatusReply, 'freshness' | 'alerts'> = {
          locations: found.map(({ hits, partial, isCovered }, place) => ({
            alerts: hits.map(indexOf),
            approximate: hits.filter(({ how }) => how === 'approximate').map(indexOf),
            partOfTown: hits.filter(({ how }) => how === 'part-of-town').map(indexOf),
            updates: updates.length ? updatesOf[place]!.map((update) => updates.indexOf(update)) : undefined,
            // An app that does not know `isCovered` must not call such a place clear either.
            partial: partial || !isCovered,
            isCovered,
          })),
          ...this.#orders.of(counties),
          ...local,
        };
        const alerts = positions.map((position) =>
          written(this.snapshot.active[position]!.alert, withGeometry),
        );
        return new PreparedReply(
          {
            ...status,
            alerts: jsonList(alerts),
            updates: updates.length ? jsonList(updates.map((update) => sharedJson(update))) : undefined,
          },
          { sharedSeconds: 0, compression: 'quick' },
        );
      },
    );
  }
}
