import { join } from 'node:path';
import { Kysely, Migrator, type ColumnDataType } from 'kysely';
import type { Logger } from 'pino';
import type { Settings } from '../settings.ts';
import { StartupError } from '../startup-error.ts';
import { postgres } from './postgres.ts';
import { sqliteDialect } from './sqlite.ts';

export type Engine = 'sqlite' | 'postgres';

/** The column types that the two engines spell differently. Store integers, text and bytes only. */
export interface ColumnTypes {
  bytes: ColumnDataType;
  /** A primary key that numbers itself. */
  serial: ColumnDataType;
}

/** One step of a subject's schema. A released step is never edited: add another after it. */
export type Migration<Tables> = (db: Kysely<Tables>, types: ColumnTypes) => Promise<void>;

const COLUMN_TYPES: Record<Engine, ColumnTypes> = {
  sqlite: { bytes: 'blob', serial: 'integer' },
  postgres: { bytes: 'bytea', serial: 'serial' },
};

interface FactTables {
  facts: { name: string; value: string };
}

const FACT_MIGRATIONS: Migration<FactTables>[] = [
  (db) =>
    db.schema
      .createTable('facts')
      .addColumn('name', 'text', (column) => column.primaryKey())
      .addColumn('value', 'text', (column) => column.notNull())
      .execute(),
];

export interface Store {
  engine: Engine;
  /** Brings a subject's tables up to date and gives typed access to them. */
  tables<Tables>(subject: string, migrations: Migration<Tables>[]): Promise<Kysely<Tables>>;
  /** A value that is fixed on first start, such as a key. All processes get the same one. */
  fact(name: string, create: () => string): Promise<string>;
  /** Frees what a frozen process has locked. */
  check(): Promise<void>;
  close(): Promise<void>;
}

export const sqliteFileIn = (dataDir: string): string => join(dataDir, 'storm-radar-alert.sqlite');

async function migrate<Tables>(
  db: Kysely<Tables>,
  types: ColumnTypes,
  subject: string,
  steps: Migration<Tables>[],
): Promise<void> {
  const migrations = steps.map((step, index) => [
    String(index + 1).padStart(3, '0'),
    { up: (transaction: Kysely<Tables>) => step(transaction, types) },
  ]);
  const { error } = await new Migrator({
    db,
    migrationTableName: `${subject}_migrations`,
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
  }).migrateToLatest();
  if (error) throw error;
}

async function connect({ databaseUrl, dataDir }: Settings, log: Logger, distDir: string): Promise<Store> {
  const engine = databaseUrl ? 'postgres' : 'sqlite';
  const server = databaseUrl ? postgres(databaseUrl, log) : undefined;
  const dialect = server?.dialect ?? sqliteDialect(sqliteFileIn(dataDir), distDir);
  const db = new Kysely<FactTables>({ dialect });
  await migrate(db, COLUMN_TYPES[engine], 'facts', FACT_MIGRATIONS);
  return {
    engine,
    async tables<Tables>(subject: string, migrations: Migration<Tables>[]) {
      const typed = db as unknown as Kysely<Tables>;
      await migrate(typed, COLUMN_TYPES[engine], subject, migrations);
      return typed;
    },
    async fact(name, create) {
      const { value } = await db
        .insertInto('facts')
        .values({ name, value: create() })
        .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
        .returning('value')
        .executeTakeFirstOrThrow();
      return value;
    },
    check: async () => server?.ping(),
    close: () => db.destroy().then(() => server?.close()),
  };
}

export async function openStore(settings: Settings, log: Logger, distDir: string): Promise<Store> {
  const setting = settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
  const store = await connect(settings, log, distDir).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Could not open the database of ${setting}: ${error.message || error.code}.`);
  });
  // Drill warnings must never reach the phones of a live store, nor pass for real ones after a restart.
  const mode = await store.fact('mode', () => settings.mode);
  if (mode !== settings.mode) {
    await store.close();
    throw new StartupError(
      `This store holds ${mode} data and cannot run as ${settings.mode}. Change ${setting}.`,
    );
  }
  return store;
}
