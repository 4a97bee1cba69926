import { MINUTE } from '@storm/core/time';
import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

export function postgresDialect(connectionString: string, log: Logger): Dialect {
  // Times in milliseconds and counts are bigints, which `pg` would hand over as strings.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 16,
    connectionTimeoutMillis: 5000,
    // A new connection is slow at first, until it has mapped the pages that it reads.
    idleTimeoutMillis: 10 * MINUTE,
    keepAlive: true,
    // A database that goes silent in a failover would otherwise hang a poll for good.
    query_timeout: 60_000,
  });
  // Without listeners a dropped connection ends the process. Queries in flight get the error themselves.
  pool.on('error', (error) => log.debug({ reason: error.message }, 'An idle database connection closed'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
