import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { QueryResult } from 'kysely';

export interface SqliteQuery {
  file: string;
  sql: string;
  parameters: readonly unknown[];
}

let database: Sqlite.Database | undefined;

function open(file: string): Sqlite.Database {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const opened = new Sqlite(file);
  try {
    opened.pragma('journal_mode = WAL');
    opened.pragma('synchronous = FULL');
    opened.pragma('foreign_keys = ON');
    return opened;
  } catch (error) {
    opened.close();
    throw error;
  }
}

export function execute({ file, sql, parameters }: SqliteQuery): QueryResult<unknown> {
  try {
    database ??= open(file);
    // SQLite has rolled back by itself after some failures, such as a full disk.
    if (sql === 'rollback' && !database.inTransaction) return { rows: [] };
    const statement = database.prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  } catch (error) {
    // SQLite's own error class loses its message between threads, and every error its code.
    const { message, code } = error as NodeJS.ErrnoException;
    // oxlint-disable-next-line preserve-caught-error
    throw new Error(message, { cause: { code } });
  }
}

export function close(): void {
  database?.close();
}
