import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

class WriteFirstDriver extends SqliteDriver {
  // A transaction that reads and then writes fails at once if another process wrote in between.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class AtomicMigrationsAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(file: string): Dialect {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new WriteFirstDriver({ database }),
    createAdapter: () => new AtomicMigrationsAdapter(),
  });
}

export function postgresDialect(connectionString: string, log: Logger): Dialect {
  // Times in milliseconds and counts are bigints, which `pg` would hand over as strings.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 16,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    // A database that goes silent in a failover would otherwise hang a poll for good.
    query_timeout: 60_000,
  });
  // Without listeners a dropped connection ends the process. Queries in flight get the error themselves.
  pool.on('error', (error) => log.debug({ reason: error.message }, 'An idle database connection closed'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
