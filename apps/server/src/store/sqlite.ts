import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { workerFile } from '../workers.ts';
import type { SqliteQuery } from './sqlite.worker.ts';

/** One connection in a thread of its own. A commit waits for the disk, and no warning or request may wait with it. */
class ThreadDriver implements Driver {
  readonly #thread: Piscina;
  readonly #connection: DatabaseConnection;
  readonly #oneAtATime = pLimit(1);
  #release: (() => void) | undefined;

  constructor(file: string, distDir: string) {
    this.#thread = new Piscina({
      filename: workerFile(distDir, 'sqlite'),
      name: 'execute',
      minThreads: 1,
      maxThreads: 1,
      resourceLimits: { maxYoungGenerationSizeMb: 2 },
    });
    this.#connection = {
      executeQuery: ({ sql, parameters }) =>
        this.#thread.run({ file, sql, parameters } satisfies SqliteQuery),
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

export function sqliteDialect(file: string, distDir: string): Dialect {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  return {
    createDriver: () => new ThreadDriver(file, distDir),
    createAdapter: () => new AtomicMigrationsAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
