import type { ShapeScope, StatusReply } from '@storm/core/alerts/status';
import type { Freshness } from '@storm/core/freshness';
import type { LatLon } from '@storm/core/geo/point';
import { LRUCache } from 'lru-cache';
import { PreparedReply } from '../http/prepared-reply.ts';
import { shapesJson } from './shapes.ts';
import type { Hit, Snapshot } from './snapshot.ts';

const nameOf = (hits: Hit[]): string =>
  hits.map(({ position, approximate }) => (approximate ? `${position}?` : position)).join();

/** One snapshot's replies. Everyone under the same alerts gets the same bytes, built once. */
export class Replies {
  readonly snapshot: Snapshot;
  readonly #prepared = new LRUCache<string, PreparedReply>({
    maxSize: 48 * 2 ** 20,
    sizeCalculation: (reply) => reply.size,
  });

  readonly #shapes: Partial<Record<ShapeScope, Promise<PreparedReply>>> = {};

  constructor(snapshot: Snapshot) {
    this.snapshot = snapshot;
  }

  all(): PreparedReply {
    return this.#once(
      'all',
      () => new PreparedReply({ alerts: this.snapshot.active.map(({ alert }) => alert) }),
    );
  }

  at(point: LatLon): PreparedReply {
    const hits = this.snapshot.hitsAt(point);
    const partial = this.snapshot.isPartialAt(point) || undefined;
    return this.#once(
      `at ${nameOf(hits)} ${partial}`,
      () => new PreparedReply({ alerts: hits.map((hit) => this.snapshot.alertOf(hit)), partial }),
    );
  }

  shapes(scope: ShapeScope): Promise<PreparedReply> {
    return (this.#shapes[scope] ??= shapesJson(this.snapshot.active, scope).then(
      (json) => new PreparedReply(json),
    ));
  }

  status(points: LatLon[], withGeometry: boolean, localAlerts: Freshness['state']): PreparedReply {
    const found = points.map((point) => ({
      hits: this.snapshot.hitsAt(point),
      partial: this.snapshot.isPartialAt(point),
    }));
    const names = found.map(({ hits, partial }) => `${nameOf(hits)} ${partial}`);
    return this.#once(`status ${withGeometry} ${localAlerts} ${names.join(';')}`, () => {
      const positions = [...new Set(found.flatMap(({ hits }) => hits.map(({ position }) => position)))].sort(
        (a, b) => a - b,
      );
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
        localAlerts,
      };
      return new PreparedReply(status, { sharedSeconds: 0 });
    });
  }

  #once(name: string, prepare: () => PreparedReply): PreparedReply {
    let reply = this.#prepared.get(name);
    if (!reply) this.#prepared.set(name, (reply = prepare()));
    return reply;
  }
}
