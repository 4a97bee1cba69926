import type { Kysely } from 'kysely';
import type { Migration } from '../runtime/store/store.ts';
import type { ZoneKey } from './zone.ts';

export interface ZoneTables {
  /** `outline` is JSON, or null for a code that the weather service does not know. */
  zone_outlines: { key: ZoneKey; fetched_at: number; outline: string | null };
}

export const ZONE_MIGRATIONS: Migration<ZoneTables>[] = [
  (db) =>
    db.schema
      .createTable('zone_outlines')
      .addColumn('key', 'text', (column) => column.primaryKey())
      .addColumn('fetched_at', 'bigint', (column) => column.notNull())
      .addColumn('outline', 'text')
      .execute(),
];

export async function fetchTimes(db: Kysely<ZoneTables>): Promise<Map<ZoneKey, number>> {
  const rows = await db.selectFrom('zone_outlines').select(['key', 'fetched_at']).execute();
  return new Map(rows.map((row) => [row.key, row.fetched_at]));
}
