import { randomUUID } from 'node:crypto';
import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@storm/core/time';
import { CompiledQuery, PostgresAdapter, PostgresDialect, sql, type Kysely } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database, Trouble } from './database.ts';

const PATIENCE_MS = 5 * SECOND;
/** Each process names its sessions with this and an id of its own. */
const APPLICATION = 'storm-radar-alert';
/** Kysely's own, so that a release that uses its adapter waits for the same lock. */
const MIGRATION_LOCK = sql.lit(3853314791062309107n);

/**
 * Ends every session of a process that has held a lock and said nothing for 7 s. PostgreSQL's timeouts are not
 * enough: none runs while it reads a statement, and a frozen process's queued sessions would each hold the lock in turn.
 */
const END_FROZEN_PROCESSES = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and application_name <> current_setting('application_name')
    and application_name in (
      select application_name from pg_stat_activity
      where application_name like '${APPLICATION} %' and usename = current_user
        and wait_event_type = 'Client' and state_change < now() - interval '7 seconds'
        and (backend_xid is not null or pid in (select pid from pg_locks where locktype = 'advisory')))`;
/** For when no other process is there to do that. Backups and restores have sessions of their own, without it. */
const END_IDLE_TRANSACTIONS = "set idle_in_transaction_session_timeout = '10s'";

const COUNT_PROCESSES = `
  select count(distinct application_name) from pg_stat_activity
  where datname = current_database() and application_name like '${APPLICATION} %'`;

/** The network's codes, and PostgreSQL's for a lost connection, a shutdown, a failing disk and too many clients. */
const UNREACHABLE_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN|ENOENT|08(?!P01)|57P0|58|53300|25P03)/;
/** The errors of `pg` and Kysely have no code. */
const UNREACHABLE_MESSAGE = /Connection terminated|timeout|not queryable|socket disconnected|been discarded/;
/** A full disk, and a server that only reads. */
const UNWRITABLE_CODES = ['53100', '25006'];

function troubleOf(error: unknown): Trouble | undefined {
  const { code, message } = error as NodeJS.ErrnoException;
  if (code && UNWRITABLE_CODES.includes(code)) return 'unwritable';
  return (code ? UNREACHABLE_CODE.test(code) : UNREACHABLE_MESSAGE.test(message)) ? 'unreachable' : undefined;
}

/** Waits for another process's migration however long it takes, but not for a process that froze in one. */
class MigrationAdapter extends PostgresAdapter {
  override async acquireMigrationLock(db: Kysely<unknown>): Promise<void> {
    const lock = sql<{ isOurs: boolean }>`select pg_try_advisory_lock(${MIGRATION_LOCK}) as "isOurs"`;
    while (!(await lock.execute(db)).rows[0]!.isOurs) {
      await sql.raw(END_FROZEN_PROCESSES).execute(db);
      await sleep(50);
    }
  }

  override async releaseMigrationLock(db: Kysely<unknown>): Promise<void> {
    await sql`select pg_advisory_unlock(${MIGRATION_LOCK})`.execute(db);
  }
}

class Dialect extends PostgresDialect {
  override createAdapter(): MigrationAdapter {
    return new MigrationAdapter();
  }
}

export function postgres(connectionString: string, log: Logger): Database {
  // Times in milliseconds and counts are bigints, which `pg` would hand over as strings.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const name = `${APPLICATION} ${process.pid} ${randomUUID().slice(0, 8)}`;
  const sockets = new Set<Socket>();

  function openSocket(): Socket {
    const socket = new Socket();
    sockets.add(socket);
    return socket.once('close', () => sockets.delete(socket));
  }

  function openPool(max: number, timeoutMs: number): pg.Pool {
    const pool = new pg.Pool({
      connectionString,
      application_name: name,
      stream: openSocket,
      types,
      max,
      connectionTimeoutMillis: PATIENCE_MS,
      // A new connection is slow at first, until it has mapped the pages that it reads.
      idleTimeoutMillis: 10 * MINUTE,
      keepAlive: true,
      query_timeout: timeoutMs,
    });
    // Without listeners a dropped connection ends the process. Queries in flight get the error themselves.
    pool.on('error', (error) => log.debug({ reason: error.message }, 'An idle database connection closed'));
    pool.on('connect', (client) => client.on('error', () => {}));
    return pool;
  }
  // Apart from the others, which may all be waiting for a frozen process's lock.
  const lookout = openPool(1, PATIENCE_MS);

  return {
    dialect: new Dialect({
      pool: openPool(16, MINUTE),
      async onCreateConnection(connection) {
        // Not a start-up parameter, which poolers refuse. If it fails, so does the query that follows.
        await connection.executeQuery(CompiledQuery.raw(END_IDLE_TRANSACTIONS)).catch(() => {});
      },
    }),
    troubleOf,
    async ping() {
      const { rows } = await lookout.query<{ count: number }>(COUNT_PROCESSES);
      // A database that forbids this is still of use.
      const ended = await lookout.query(END_FROZEN_PROCESSES).catch((error: unknown) => {
        if (troubleOf(error)) throw error;
      });
      if (ended?.rowCount) log.warn({ count: ended.rowCount }, 'Ended the sessions of a frozen process');
      return Math.max(1, rows[0]!.count);
    },
    hangUp: () => sockets.forEach((socket) => socket.destroy()),
    close: () => lookout.end(),
  };
}
