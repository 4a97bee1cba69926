import { Migrator, type ColumnDataType, type Kysely } from 'kysely';
import { StoreUnavailable } from './unavailable.ts';

/** The column types that the two engines spell differently. Store integers, text and bytes only. */
export interface ColumnTypes {
  bytes: ColumnDataType;
  /** A primary key that numbers itself. */
  serial: ColumnDataType;
}

/** One step of a subject's schema. A released step is never edited: add another after it. */
export type Migration<Tables> = (db: Kysely<Tables>, types: ColumnTypes) => Promise<void>;

export async function migrate<Tables>(
  db: Kysely<Tables>,
  types: ColumnTypes,
  subject: string,
  steps: Migration<Tables>[],
): Promise<void> {
  const migrationTableName = `${subject}_migrations`;
  // Tables that are up to date need no lock and no write, so they open on a full disk too.
  const done = await (db as unknown as Kysely<Record<string, { name: string }>>)
    .selectFrom(migrationTableName)
    .select('name')
    .execute()
    .catch(orNoneYet);
  if (done.length === steps.length) return;

  const migrations = steps.map((step, index) => [
    String(index + 1).padStart(3, '0'),
    { up: (transaction: Kysely<Tables>) => step(transaction, types) },
  ]);
  const { error } = await new Migrator({
    db,
    migrationTableName,
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
  }).migrateToLatest();
  if (error) throw error;
}

/** Any other fault than a missing table shows again in the migration. */
function orNoneYet(error: unknown): never[] {
  if (error instanceof StoreUnavailable) throw error;
  return [];
}
