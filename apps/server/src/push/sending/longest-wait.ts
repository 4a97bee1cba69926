import { MINUTE, SECOND } from '@storm/core/time';
import type { PushContext } from '../context.ts';

/** At FCM's default rate, a warning for 600,000 phones takes half as long. */
const LATE_AFTER_MS = 2 * MINUTE;

/** How long the oldest push has waited for its provider, whichever process queued it. */
export class LongestWait {
  readonly #context: PushContext;
  /** Null while the queue cannot be read. */
  #ms: number | null = null;

  constructor(context: PushContext) {
    this.#context = context;
  }

  async measure(): Promise<void> {
    const { db, clock } = this.#context;
    const queued = db.selectFrom('push_batches').select(({ fn }) => fn.min('queued_at').as('at'));
    const awaiting = db
      .selectFrom('push_rechecks')
      .select(({ fn }) => fn.min('due_at').as('at'))
      .where('awaits', 'is not', null);
    try {
      const rows = await queued.unionAll(awaiting).execute();
      this.#ms = Math.max(0, ...rows.map(({ at }) => (at === null ? 0 : clock.now() - at)));
    } catch (error) {
      this.#ms = null;
      throw error;
    }
  }

  seconds(): number | null {
    return this.#ms === null ? null : Math.round(this.#ms / SECOND);
  }

  problems(): string[] {
    return (this.#ms ?? 0) > LATE_AFTER_MS ? ['Pushes have been waiting for over two minutes.'] : [];
  }
}
