import type { Migration } from '../store/store.ts';

export interface SourceRow {
  id: string;
  /** Of the last good value. A change tells other processes to reload it. */
  digest: string | null;
  checked_at: number | null;
  failures: number;
  problem: string | null;
  /** By the wall clock: the next poll, or the end of the lease while a process holds one. */
  due_at: number;
  holder: string | null;
}

/** How the last poll went. */
export type Outcome = Pick<SourceRow, 'checked_at' | 'failures' | 'problem'>;

export interface SourceTables {
  sources: SourceRow;
  source_values: { id: string; digest: string; value: string };
  lookups: { kind: string; key: string; value: string; fetched_at: number };
}

export const SOURCE_MIGRATIONS: Migration<SourceTables>[] = [
  async (db) => {
    await db.schema
      .createTable('sources')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('digest', 'text')
      .addColumn('checked_at', 'bigint')
      .addColumn('failures', 'integer', (column) => column.notNull())
      .addColumn('problem', 'text')
      .addColumn('due_at', 'bigint', (column) => column.notNull())
      .addColumn('holder', 'text')
      .execute();
    // Apart from the schedule, because SQLite rewrites a whole row when one column changes.
    await db.schema
      .createTable('source_values')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('digest', 'text', (column) => column.notNull())
      .addColumn('value', 'text', (column) => column.notNull())
      .execute();
    await db.schema
      .createTable('lookups')
      .addColumn('kind', 'text')
      .addColumn('key', 'text')
      .addColumn('fetched_at', 'bigint', (column) => column.notNull())
      .addColumn('value', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint('lookups_key', ['kind', 'key'])
      .execute();
  },
];
