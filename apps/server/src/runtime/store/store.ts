import { join } from 'node:path';
import { SECOND } from '@storm/core/time';
import { Kysely } from 'kysely';
import type { Logger } from 'pino';
import type { Settings } from '../settings.ts';
import { StartupError } from '../startup-error.ts';
import type { Database } from './database.ts';
import { describe, Gate } from './gate.ts';
import { migrate, type ColumnTypes, type Migration } from './migrate.ts';
import { postgres } from './postgres.ts';
import { sqlite } from './sqlite.ts';
import { StoreUnavailable } from './unavailable.ts';

export type { Migration } from './migrate.ts';

export type Engine = 'sqlite' | 'postgres';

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

/** Small writes can succeed on a full disk, so only a spell without failures shows that there is room again. */
const UNWRITABLE_FOR_MS = 15 * SECOND;

export const sqliteFileIn = (dataDir: string): string => join(dataDir, 'storm-radar-alert.sqlite');

async function readFact(db: Kysely<FactTables>, name: string, create: () => string): Promise<string> {
  const { value } =
    (await db.selectFrom('facts').select('value').where('name', '=', name).executeTakeFirst()) ??
    (await db
      .insertInto('facts')
      .values({ name, value: create() })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
      .returning('value')
      .executeTakeFirstOrThrow());
  return value;
}

/** The database, which may come and go. While it is away, every query rejects at once with `StoreUnavailable`. */
export class Store {
  readonly engine: Engine;
  readonly #settings: Settings;
  readonly #log: Logger;
  readonly #database: Database;
  readonly #gate: Gate;
  readonly #db: Kysely<FactTables>;
  /** Passes the gate while it is shut. */
  readonly #earlyDb: Kysely<FactTables>;
  readonly #migrations = new Map<string, () => Promise<void>>();
  readonly #beforeReopening: (() => Promise<unknown>)[] = [];
  #checking: Promise<void> | undefined;
  #writeFailedAt = -Infinity;
  #processes: number | undefined;

  constructor(settings: Settings, log: Logger, distDir: string) {
    const { databaseUrl, dataDir } = settings;
    this.engine = databaseUrl ? 'postgres' : 'sqlite';
    this.#settings = settings;
    this.#log = log;
    this.#database = databaseUrl ? postgres(databaseUrl, log) : sqlite(sqliteFileIn(dataDir), distDir);
    this.#gate = new Gate(this.#database, (trouble, reason) =>
      trouble === 'locked' ? this.#lose(reason) : this.#noteFailedWrite(reason),
    );
    this.#db = new Kysely({ dialect: this.#gate.dialect({ passesWhileShut: false }) });
    this.#earlyDb = new Kysely({ dialect: this.#gate.dialect({ passesWhileShut: true }) });
  }

  /** False while nothing can be read, so that what others have stored is not known. */
  get isOpen(): boolean {
    return this.#gate.shutBecause === undefined;
  }

  /** How many processes were using the database when it last answered a check. */
  get processes(): number | undefined {
    return this.#processes;
  }

  /** What is wrong and what that costs, fit for anyone to read. The log has the database's own words. */
  problem(): string | null {
    if (!this.isOpen) {
      return 'The database is unavailable. Warnings are served from memory, but no push leaves, and phones and staff cannot save anything.';
    }
    return this.#isUnwritable()
      ? 'The database is full or read-only. Warnings are served from memory, but pushes may not leave.'
      : null;
  }

  /** Typed access to a subject's tables. They are brought up to date now, or else when the database is back. */
  async tables<Tables>(subject: string, migrations: Migration<Tables>[]): Promise<Kysely<Tables>> {
    const update = (): Promise<void> =>
      migrate(this.#earlyDb as unknown as Kysely<Tables>, COLUMN_TYPES[this.engine], subject, migrations);
    if (this.isOpen) await update().catch((error: unknown) => this.#loseOrThrow(error));
    this.#migrations.set(subject, update);
    return this.#db as unknown as Kysely<Tables>;
  }

  /** A value that is fixed on first start, such as a key. All processes get the same one. */
  fact(name: string, create: () => string): Promise<string> {
    return readFact(this.#db, name, create);
  }

  /** Runs `step` when the database is back and migrated, before anything else can use it. */
  beforeReopening<Tables>(step: (db: Kysely<Tables>) => Promise<unknown>): void {
    this.#beforeReopening.push(() => step(this.#earlyDb as unknown as Kysely<Tables>));
  }

  /** For the start of a process. An outage leaves the store shut, and a mistake in the settings is refused. */
  async open(): Promise<void> {
    try {
      await this.#prepare().then(
        () => this.#gate.open(),
        (error: unknown) => this.#loseOrThrow(error),
      );
    } catch (error) {
      await this.close();
      throw error instanceof StartupError ? error : this.#refusal(describe(error));
    }
  }

  /** Like `open`, for what is of no use without the database. */
  async openOrRefuse(): Promise<void> {
    await this.open();
    const reason = this.#gate.shutBecause;
    if (reason === undefined) return;
    await this.close();
    throw this.#refusal(reason);
  }

  /** Notices that the database has gone or come back, and frees what a frozen process has locked. */
  check(): Promise<void> {
    return (this.#checking ??= this.#check().finally(() => (this.#checking = undefined)));
  }

  async close(): Promise<void> {
    await this.#checking;
    await this.#gate.destroy();
  }

  async #check(): Promise<void> {
    try {
      this.#processes = await this.#database.ping();
      if (this.isOpen) return;
      await this.#prepare();
      for (const step of this.#beforeReopening) await step();
      this.#gate.open();
      this.#log.info({ source: 'database' }, 'The database is back');
    } catch (error) {
      // A process that is already serving warnings goes on doing so, even if what came back is the wrong store.
      this.#lose(error instanceof StoreUnavailable ? error.reason : describe(error));
    }
  }

  async #prepare(): Promise<void> {
    const { mode } = this.#settings;
    await migrate(this.#earlyDb, COLUMN_TYPES[this.engine], 'facts', FACT_MIGRATIONS);
    // Drill warnings must never reach the phones of a live store, nor pass for real ones after a restart.
    const stored = await readFact(this.#earlyDb, 'mode', () => mode);
    if (stored !== mode) {
      throw new StartupError(
        `This store holds ${stored} data and cannot run as ${mode}. Change ${this.#setting}.`,
      );
    }
    for (const update of this.#migrations.values()) await update();
  }

  #lose(reason: string): void {
    if (reason !== this.#gate.shutBecause)
      this.#log.error(
        { source: 'database', problem: reason },
        'Serving from memory, without pushes or saving',
      );
    this.#gate.shut(reason);
  }

  #loseOrThrow(error: unknown): void {
    if (!(error instanceof StoreUnavailable)) throw error;
    this.#lose(error.reason);
  }

  #isUnwritable(): boolean {
    return Date.now() - this.#writeFailedAt < UNWRITABLE_FOR_MS;
  }

  #noteFailedWrite(reason: string): void {
    if (!this.#isUnwritable())
      this.#log.error({ source: 'database', problem: reason }, 'The database cannot be written');
    this.#writeFailedAt = Date.now();
  }

  get #setting(): string {
    return this.engine === 'postgres' ? 'DATABASE_URL' : 'DATA_DIR';
  }

  #refusal(reason: string): StartupError {
    return new StartupError(`Could not open the database of ${this.#setting}: ${reason}.`);
  }
}

/** For a command, which is of no use without the database. */
export async function openStore(settings: Settings, log: Logger, distDir: string): Promise<Store> {
  const store = new Store(settings, log, distDir);
  await store.openOrRefuse();
  return store;
}
