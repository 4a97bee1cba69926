import { SECOND } from '@storm/core/time';
import type { Kysely } from 'kysely';
import type { Outcome, SourceRow, SourceTables } from './tables.ts';

/** A process that dies or freezes mid-poll is replaced after this long. A living one keeps renewing its lease. */
export const LEASE_MS = 10 * SECOND;

export class LeaseLost extends Error {
  constructor() {
    super('another process took over the poll');
  }
}

/** Where processes share their sources: the values, the schedule and who is polling what. */
export class SourceTable {
  readonly #db: Kysely<SourceTables>;
  readonly #holder: string;

  constructor(db: Kysely<SourceTables>, holder: string) {
    this.#db = db;
    this.#holder = holder;
  }

  rows(): Promise<SourceRow[]> {
    return this.#db.selectFrom('sources').selectAll().execute();
  }

  value(id: string): Promise<SourceTables['source_values']> {
    return this.#db.selectFrom('source_values').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  }

  /** Undefined if another process holds it or, unless `early`, if the source is not due. */
  lease(id: string, { early }: { early: boolean }): Promise<SourceRow | undefined> {
    const now = Date.now();
    const lease = { holder: this.#holder, due_at: now + LEASE_MS };
    return this.#db
      .insertInto('sources')
      .values({ id, failures: 0, ...lease })
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(lease)
          .where((is) =>
            is.or([
              is('sources.due_at', '<=', now),
              is('sources.holder', '=', this.#holder),
              ...(early ? [is('sources.holder', 'is', null)] : []),
            ]),
          ),
      )
      .returningAll()
      .executeTakeFirst();
  }

  async renew(id: string): Promise<void> {
    await this.#ownRow(this.#db, id)
      .set({ due_at: Date.now() + LEASE_MS })
      .execute();
  }

  save({ id, digest, value }: SourceTables['source_values'], outcome: Outcome): Promise<void> {
    return this.#db.transaction().execute(async (transaction) => {
      const { numUpdatedRows } = await this.#ownRow(transaction, id)
        .set({ ...outcome, digest })
        .executeTakeFirst();
      if (!numUpdatedRows) throw new LeaseLost();
      await transaction
        .insertInto('source_values')
        .values({ id, digest, value })
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet((row) => ({ digest, value: row.ref('excluded.value') })),
        )
        .execute();
    });
  }

  async release(id: string, dueAt: number, outcome?: Outcome): Promise<void> {
    await this.#ownRow(this.#db, id)
      .set({ ...outcome, holder: null, due_at: Math.round(dueAt) })
      .execute();
  }

  #ownRow(db: Kysely<SourceTables>, id: string) {
    return db.updateTable('sources').where('id', '=', id).where('holder', '=', this.#holder);
  }
}
