import { MINUTE } from '@storm/core/time';
import { sql, type Expression, type Kysely } from 'kysely';
import type { Migration } from '../store/store.ts';

/** No service is left alone for longer, whatever it asks. */
export const LONGEST_WAIT_MS = 5 * MINUTE;

/** Both by the wall clock. */
export interface Holds {
  /** When the next request that queues may leave. */
  next_at: number;
  /** Until then the host wants no request at all. */
  closed_until: number;
}

export interface PaceTables {
  host_paces: Holds & { host: string };
}

export const PACE_MIGRATIONS: Migration<PaceTables>[] = [
  (db) =>
    db.schema
      .createTable('host_paces')
      .addColumn('host', 'text', (column) => column.primaryKey())
      .addColumn('next_at', 'bigint', (column) => column.notNull())
      .addColumn('closed_until', 'bigint', (column) => column.notNull())
      .execute(),
];

/** A later time was written by a process whose clock is wrong. */
const latestBelieved = (): number => Date.now() + LONGEST_WAIT_MS + MINUTE;

function atLeast(time: number, column: keyof Holds): Expression<number> {
  const stored = sql.ref(`host_paces.${column}`);
  return sql`case when ${stored} between ${time} and ${latestBelieved()} then ${stored} else ${time} end`;
}

/** Where processes share out each host's time. Every change is one statement, so a frozen process holds nothing. */
export class PaceTable {
  readonly #db: Kysely<PaceTables>;

  constructor(db: Kysely<PaceTables>) {
    this.#db = db;
  }

  /** Claims the next free stretch, and resolves with its start. */
  async reserve(host: string, ms: number): Promise<number> {
    const now = Date.now();
    const { next_at } = await this.#db
      .insertInto('host_paces')
      .values({ host, next_at: now + ms, closed_until: 0 })
      .onConflict((conflict) =>
        conflict.column('host').doUpdateSet({ next_at: sql`${atLeast(now, 'next_at')} + ${ms}` }),
      )
      .returning('next_at')
      .executeTakeFirstOrThrow();
    return next_at - ms;
  }

  async hold(host: string, { next_at, closed_until }: Holds): Promise<void> {
    await this.#db
      .insertInto('host_paces')
      .values({ host, next_at, closed_until })
      .onConflict((conflict) =>
        conflict.column('host').doUpdateSet({
          next_at: atLeast(next_at, 'next_at'),
          closed_until: atLeast(closed_until, 'closed_until'),
        }),
      )
      .execute();
  }

  closed(): Promise<PaceTables['host_paces'][]> {
    return this.#db
      .selectFrom('host_paces')
      .selectAll()
      .where('closed_until', '>', Date.now())
      .where('closed_until', '<', latestBelieved())
      .execute();
  }
}
