import { SECOND } from '@storm/core/time';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { workerFile } from '../workers.ts';
import type { Database, Trouble } from './database.ts';
import type { SqliteQuery } from './sqlite.worker.ts';

/** Twice the wait for another process's lock. */
const HANGING_AFTER_MS = 10 * SECOND;

/** One connection in a thread of its own. A commit waits for the disk, and no warning or request may wait with it. */
class ThreadDriver implements Driver {
  readonly #thread: Piscina;
  readonly #connection: DatabaseConnection;
  readonly #oneAtATime = pLimit(1);
  #release: (() => void) | undefined;
  #runningSince: number | undefined;
  #wasLocked = false;

  constructor(file: string, distDir: string) {
    this.#thread = new Piscina({
      filename: workerFile(distDir, 'sqlite'),
      name: 'execute',
      minThreads: 1,
      maxThreads: 1,
      resourceLimits: { maxYoungGenerationSizeMb: 2 },
    });
    this.#connection = {
      executeQuery: async ({ sql, parameters }) => {
        this.#runningSince ??= Date.now();
        try {
          return await this.#thread.run({ file, sql, parameters } satisfies SqliteQuery);
        } catch (error) {
          this.#wasLocked ||= troubleOf(error) === 'locked';
          throw error;
        } finally {
          this.#runningSince = undefined;
        }
      },
      streamQuery() {
        throw new Error('SQLite results are not streamed');
      },
    };
  }

  async init(): Promise<void> {}

  acquireConnection(): Promise<DatabaseConnection> {
    return new Promise((acquired) => {
      void this.#oneAtATime(() => {
        acquired(this.#connection);
        return new Promise<void>((released) => (this.#release = released));
      });
    });
  }

  async releaseConnection(): Promise<void> {
    this.#release?.();
  }

  // A transaction that reads and then writes fails at once if another process wrote in between.
  beginTransaction = (): Promise<void> => this.#run('begin immediate');
  commitTransaction = (): Promise<void> => this.#run('commit');
  rollbackTransaction = (): Promise<void> => this.#run('rollback');

  async ping(): Promise<void> {
    if (Date.now() - (this.#runningSince ?? Infinity) > HANGING_AFTER_MS) throw new Error('the disk hangs');
    if (!this.#wasLocked) return;
    await this.#oneAtATime(() => this.beginTransaction().then(this.rollbackTransaction));
    this.#wasLocked = false;
  }

  async #run(sql: string): Promise<void> {
    await this.#connection.executeQuery(CompiledQuery.raw(sql));
  }

  destroy(): Promise<void> {
    return this.#oneAtATime(async () => {
      await this.#thread.run(undefined, { name: 'close' });
      await this.#thread.destroy();
    });
  }
}

class AtomicMigrationsAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function troubleOf(error: unknown): Trouble | undefined {
  const { code = '' } = ((error as Error).cause ?? {}) as { code?: string };
  if (/^SQLITE_(BUSY|PROTOCOL)/.test(code)) return 'locked';
  return /^(SQLITE_(FULL|IOERR|READONLY)|ENOSPC|EDQUOT)/.test(code) ? 'unwritable' : undefined;
}

export function sqlite(file: string, distDir: string): Database {
  const driver = new ThreadDriver(file, distDir);
  return {
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new AtomicMigrationsAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
    troubleOf,
    ping: () => driver.ping().then(() => 1),
    hangUp() {},
    async close() {},
  };
}
