import { mkdirSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { onTestFinished } from 'vitest';
import { sqliteFileIn } from '../src/runtime/store/store.ts';
import { testLink } from './link.ts';
import { emptyStore } from './server.ts';

/**
 * An empty store that `fail()` takes away and `mend()` gives back. PostgreSQL's link is cut. SQLite's file is locked,
 * which takes a running server 5 s to notice.
 */
export async function failingStore() {
  const store = await emptyStore();
  if (store.DATABASE_URL) {
    const link = await testLink(store.DATABASE_URL);
    return { store: { ...store, DATABASE_URL: link.url }, fail: link.cut, mend: link.mend };
  }
  let other;
  const mend = () => other?.close();
  onTestFinished(mend);
  function fail() {
    mkdirSync(store.DATA_DIR, { recursive: true });
    other = new Sqlite(sqliteFileIn(store.DATA_DIR));
    // While no server has the file open, readers can be shut out too.
    other.pragma('busy_timeout = 0');
    try {
      other.exec('pragma locking_mode = exclusive; begin exclusive');
    } catch {
      other.close();
      other = new Sqlite(sqliteFileIn(store.DATA_DIR)).exec('begin immediate');
    }
  }
  return { store, fail, mend };
}

/** Leaves a server's store no room for a source's value of some kilobytes. Returns how to make room again. */
export async function fillDisk({ store }) {
  const db = await store.tables('facts_of_test', []);
  const run = (statement) => sql.raw(statement).execute(db);
  if (store.engine === 'sqlite') {
    await run('pragma max_page_count = 1');
    return () => run('pragma max_page_count = 1000000');
  }
  await run(`create or replace function no_room() returns trigger language plpgsql
    as 'begin raise disk_full using message = ''No space left on device''; end'`);
  await run('create or replace trigger no_room before insert on source_values execute function no_room()');
  return () => run('drop trigger if exists no_room on source_values');
}
