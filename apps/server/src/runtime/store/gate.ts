import type { DatabaseConnection, Dialect, Driver } from 'kysely';
import type { Database } from './database.ts';
import { StoreUnavailable } from './unavailable.ts';

/** A database that hangs never answers a goodbye. */
const CLOSING_PATIENCE_MS = 2000;

/** A refused connection has no message when its host has several addresses. */
export function describe(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}

interface GatedConnection extends DatabaseConnection {
  real: DatabaseConnection;
  /** It may still be in a transaction that nobody waits for. */
  isAbandoned: boolean;
}

/** Stands between the subjects and the database. While it is shut, statements fail at once instead of piling up. */
export class Gate {
  readonly #database: Database;
  readonly #driver: Driver;
  readonly #onTrouble: (trouble: 'locked' | 'unwritable', reason: string) => void;
  readonly #underWay = new Set<(error: StoreUnavailable) => void>();
  #ready: Promise<void> | undefined;
  #destroyed: Promise<void> | undefined;
  #shutBecause: string | undefined = 'it is not open yet';

  constructor(database: Database, onTrouble: (trouble: 'locked' | 'unwritable', reason: string) => void) {
    this.#database = database;
    this.#driver = database.dialect.createDriver();
    this.#onTrouble = onTrouble;
  }

  get shutBecause(): string | undefined {
    return this.#shutBecause;
  }

  open(): void {
    this.#shutBecause = undefined;
  }

  /** Also fails the statements under way. */
  shut(reason: string): void {
    this.#shutBecause = reason;
    for (const fail of this.#underWay) fail(new StoreUnavailable(reason));
    this.#underWay.clear();
    this.#database.hangUp();
  }

  destroy(): Promise<void> {
    this.#shutBecause = 'it was closed';
    return (this.#destroyed ??= this.#closeConnections());
  }

  async #closeConnections(): Promise<void> {
    const patience = setTimeout(() => this.#database.hangUp(), CLOSING_PATIENCE_MS);
    await Promise.all([this.#driver.destroy(), this.#database.close()]).finally(() => clearTimeout(patience));
  }

  /** With `passesWhileShut`, for the work that must be done before the gate opens. */
  dialect({ passesWhileShut }: { passesWhileShut: boolean }): Dialect {
    const { dialect } = this.#database;
    const driver = this.#driver;
    const guard = <Result>(work: () => Promise<Result>, onAbandon: () => void): Promise<Result> => {
      if (this.#shutBecause === undefined || passesWhileShut) return this.#watch(work(), onAbandon);
      onAbandon();
      return Promise.reject(new StoreUnavailable(this.#shutBecause));
    };
    const on = <Result>(
      connection: GatedConnection,
      work: (real: DatabaseConnection) => Promise<Result>,
    ): Promise<Result> =>
      // The gate may have opened again, but the rest of a broken transaction must not run.
      connection.isAbandoned
        ? Promise.reject(new StoreUnavailable('the connection was given up'))
        : guard(
            () => work(connection.real),
            () => (connection.isAbandoned = true),
          );

    async function acquireConnection(): Promise<GatedConnection> {
      let asked: Promise<DatabaseConnection> | undefined;
      const real = await guard(
        () => (asked = driver.acquireConnection()),
        () => void asked?.then((late) => driver.releaseConnection(late)).catch(() => {}),
      );
      const connection: GatedConnection = {
        real,
        isAbandoned: false,
        executeQuery: (query) => on(connection, () => real.executeQuery(query)),
        streamQuery() {
          throw new Error('Results are not streamed');
        },
      };
      return connection;
    }

    const gated: Driver = {
      init: () => (this.#ready ??= driver.init()),
      acquireConnection,
      beginTransaction: (connection: GatedConnection, settings) =>
        on(connection, (real) => driver.beginTransaction(real, settings)),
      commitTransaction: (connection: GatedConnection) =>
        on(connection, (real) => driver.commitTransaction(real)),
      rollbackTransaction: (connection: GatedConnection) =>
        on(connection, (real) => driver.rollbackTransaction(real)),
      async releaseConnection({ real, isAbandoned }: GatedConnection) {
        if (!isAbandoned) return driver.releaseConnection(real);
        const release = (): Promise<void> => driver.releaseConnection(real);
        void driver.rollbackTransaction(real).then(release, release);
      },
      async destroy() {},
    };
    return {
      createDriver: () => gated,
      createAdapter: () => dialect.createAdapter(),
      createQueryCompiler: () => dialect.createQueryCompiler(),
      createIntrospector: (db) => dialect.createIntrospector(db),
    };
  }

  #watch<Result>(work: Promise<Result>, onAbandon: () => void): Promise<Result> {
    return new Promise((resolve, reject) => {
      const abandon = (error: StoreUnavailable): void => {
        onAbandon();
        reject(error);
      };
      this.#underWay.add(abandon);
      work.then(
        (result) => this.#underWay.delete(abandon) && resolve(result),
        (error: unknown) => this.#underWay.delete(abandon) && reject(this.#explain(error)),
      );
    });
  }

  #explain(error: unknown): unknown {
    const trouble = this.#database.troubleOf(error);
    if (!trouble) return error;
    if (trouble !== 'unreachable') this.#onTrouble(trouble, describe(error));
    return new StoreUnavailable(describe(error));
  }
}
