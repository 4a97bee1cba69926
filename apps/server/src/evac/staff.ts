import type { Edit } from '@storm/core/console/edit';
import type { Instant } from '@storm/core/time';
import type { Clock } from '../runtime/clock.ts';

/** A shelter's or route's status as the storm center set it. It outranks the public lists until it expires. */
export interface StaffStatus {
  featureId: string;
  status: 'open' | 'closed';
  note?: string | null;
  author: string;
  updatedAt: Instant;
  expiresAt: Instant;
}

export class StaffStatuses {
  readonly #clock: Clock;
  #statuses: ReadonlyMap<string, StaffStatus> = new Map();
  #nextExpiry = Infinity;

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  read(edits: readonly Edit[]): void {
    this.#keepCurrent(
      edits
        .filter((edit) => edit.kind === 'status')
        .map(({ subjectId, status, note, author, editedAt, expiresAt }) => ({
          featureId: subjectId,
          status,
          note: note || null,
          author,
          updatedAt: editedAt,
          expiresAt,
        })),
    );
  }

  #keepCurrent(statuses: readonly StaffStatus[]): void {
    const current = statuses.filter(({ expiresAt }) => Date.parse(expiresAt) > this.#clock.now());
    this.#statuses = new Map(current.map((status) => [status.featureId, status]));
    this.#nextExpiry = Math.min(...current.map(({ expiresAt }) => Date.parse(expiresAt)));
  }

  /** By feature id. The same object until one is set or expires. */
  statuses(): ReadonlyMap<string, StaffStatus> {
    if (this.#clock.now() >= this.#nextExpiry) this.#keepCurrent([...this.#statuses.values()]);
    return this.#statuses;
  }
}
