// A frozen process is played by a store that stops in mid-transaction, or by a link that stops carrying its bytes.
import { SECOND } from '@storm/core/time';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { testLink } from '../../../test/link.ts';
import { emptyStore, testContext } from '../../../test/server.ts';

const createBudget = async (db) => {
  await db.schema.createTable('budget').addColumn('spent', 'integer').addColumn('note', 'text').execute();
  await db.insertInto('budget').values({ spent: 0 }).execute();
};
const spend = (db) =>
  db
    .updateTable('budget')
    .set({ spent: sql`spent + 1` })
    .execute();

async function processOn(store) {
  const context = await testContext({ store });
  return { ...context, db: await context.store.tables('budget', [createBudget]) };
}

test('a frozen process loses its locks, with all that it had queued for them, and then carries on', async () => {
  const store = await emptyStore();
  const link = await testLink(store.DATABASE_URL);
  const [frozen, other] = [await processOn({ ...store, DATABASE_URL: link.url }), await processOn(store)];
  const waiting = () =>
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`
      .execute(other.db)
      .then(({ rows }) => rows.length);

  const holder = await frozen.db.startTransaction().execute();
  await spend(holder);
  const queued = Promise.allSettled([1, 2, 3].map(() => frozen.db.transaction().execute(spend)));
  await expect.poll(waiting, { timeout: 5 * SECOND }).toBe(3);
  // PostgreSQL's own timeouts do not run while it reads a statement, so this is the worst moment.
  link.hangAfter(10_000);
  const cutOff = holder
    .updateTable('budget')
    .set({ note: 'x'.repeat(100_000) })
    .execute()
    .catch((error) => error);

  other.jobs.start();
  await other.db.transaction().execute(async (transaction) => {
    await sql`set local statement_timeout = '15s'`.execute(transaction);
    await spend(transaction);
  });

  link.mend();
  expect(await cutOff).toBeInstanceOf(Error);
  await holder
    .rollback()
    .execute()
    .catch(() => {});
  expect((await queued).map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected']);
  await spend(frozen.db);
  expect(await other.db.selectFrom('budget').selectAll().execute()).toEqual([{ spent: 2, note: null }]);
}, 30_000);

test('PostgreSQL itself ends an idle transaction of ours, and of no other program', async () => {
  const store = await emptyStore();
  const { db } = await processOn(store);
  const backup = new pg.Client(store.DATABASE_URL);
  await backup.connect();
  onTestFinished(() => backup.end());
  const show = 'show idle_in_transaction_session_timeout';
  expect(Object.values((await sql.raw(show).execute(db)).rows[0])).toEqual(['10s']);
  expect(Object.values((await backup.query(show)).rows[0])).toEqual(['0']);
});
