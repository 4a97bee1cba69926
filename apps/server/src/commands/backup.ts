import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chmodSync, existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { promisify } from 'node:util';
import Sqlite from 'better-sqlite3';
import { reasonOf } from '../runtime/polling/source.ts';
import { readSettings, type Env } from '../runtime/settings.ts';
import { StartupError } from '../runtime/startup-error.ts';
import { sqliteFileIn } from '../runtime/store/store.ts';

/** The password goes by the environment, since other users can read a command line. */
async function runPostgres(program: string, databaseUrl: string, args: string[]): Promise<void> {
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  await promisify(execFile)(program, [`--dbname=${url.href}`, ...args], { env }).catch(({ code, stderr }) => {
    throw new Error(code === 'ENOENT' ? `${program} is not installed` : String(stderr).trim().split('\n')[0]);
  });
}

async function copySqlite(from: string, to: string): Promise<void> {
  const source = new Sqlite(from, { fileMustExist: true });
  try {
    source.prepare('select value from facts').all();
    // One statement reads one snapshot, however busy the server is.
    source.prepare('vacuum into ?').run(to);
  } finally {
    source.close();
  }
}

/** The file holds phones' places and staff's accounts, so only its owner can read it. It appears whole or not at all. */
async function writeWhole(file: string, write: (partial: string) => Promise<void>): Promise<void> {
  // Several servers can share one folder of backups.
  const partial = `${file}.${randomUUID()}.partial`;
  try {
    mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
    writeFileSync(partial, '');
    chmodSync(partial, 0o600);
    await write(partial);
    renameSync(partial, file);
  } finally {
    rmSync(partial, { force: true });
  }
}

const failed =
  (what: string, advice = '') =>
  (error: unknown): never => {
    throw new StartupError(`Could not ${what}: ${reasonOf(error)}. ${advice}`.trim());
  };

export async function backUp(env: Env, file: string): Promise<string> {
  const { databaseUrl, dataDir } = readSettings(env);
  if (existsSync(file)) throw new StartupError(`${file} exists already. Name a new file.`);
  if (!databaseUrl && !existsSync(sqliteFileIn(dataDir)))
    throw new StartupError(`There is no store in ${dataDir}. Set DATA_DIR.`);
  await writeWhole(file, (partial) =>
    databaseUrl
      ? runPostgres('pg_dump', databaseUrl, ['--format=custom', `--file=${partial}`])
      : copySqlite(sqliteFileIn(dataDir), partial),
  ).catch(failed('back up the store'));
  return `Backed up the store to ${file}.`;
}

/** Never writes over a store: SQLite's folder must have none, and PostgreSQL's tables must not exist. */
export async function restore(env: Env, file: string): Promise<string> {
  const { databaseUrl, dataDir } = readSettings(env);
  const target = sqliteFileIn(dataDir);
  if (!existsSync(file)) throw new StartupError(`There is no file ${file}.`);
  if (!databaseUrl && [target, `${target}-wal`].some(existsSync)) {
    throw new StartupError(
      `${dataDir} already has a store. Move it away, or set DATA_DIR to an empty folder.`,
    );
  }
  const advice = databaseUrl
    ? 'With DATABASE_URL, it takes a backup of PostgreSQL and an empty database.'
    : 'Without DATABASE_URL, it takes a backup of SQLite.';
  await (
    databaseUrl
      ? runPostgres('pg_restore', databaseUrl, ['--single-transaction', '--no-owner', '--', file])
      : writeWhole(target, (partial) => copySqlite(file, partial))
  ).catch(failed(`restore ${file}`, advice));
  return `Restored the store from ${file}.`;
}
