import { expect, onTestFinished, test } from 'vitest';
import { testLink } from '../../../test/link.ts';
import { startPostgres } from '../../../test/postgres.ts';
import { emptyStore, testContext } from '../../../test/server.ts';

const createNotes = (db) => db.schema.createTable('notes').addColumn('text', 'text').execute();

test('a database that hangs fails what waits for it, and half a transaction is never committed', async () => {
  const store = await emptyStore();
  const link = await testLink(store.DATABASE_URL);
  const server = await testContext({ store: { ...store, DATABASE_URL: link.url } });
  const db = await server.store.tables('notes', [createNotes]);
  const notes = db.selectFrom('notes').selectAll();
  const transaction = await db.startTransaction().execute();
  await transaction.insertInto('notes').values({ text: 'half' }).execute();

  link.hangAfter(0);
  const waiting = Promise.allSettled(Array.from({ length: 40 }, () => notes.execute()));
  await server.store.check();
  expect(new Set((await waiting).map(({ reason }) => reason.statusCode))).toEqual(new Set([503]));
  expect(server.store.isOpen).toBe(false);

  link.mend();
  await server.store.check();
  await expect(transaction.commit().execute()).rejects.toMatchObject({ statusCode: 503 });
  await transaction
    .rollback()
    .execute()
    .catch(() => {});
  expect(await notes.execute()).toEqual([]);
}, 30_000);

test('a wrong password or database is refused at the start, and is no outage', async () => {
  const cluster = await startPostgres({ fsync: 'off' }, { password: 'right' });
  onTestFinished(() => cluster.remove());
  const startOn = async (DATABASE_URL) => testContext({ store: { ...(await emptyStore()), DATABASE_URL } });
  await expect(startOn(cluster.url.replace('right', 'wrong'))).rejects.toThrow(
    'Could not open the database of DATABASE_URL: password authentication failed',
  );
  await expect(startOn(`${cluster.url}_misspelt`)).rejects.toThrow('"postgres_misspelt" does not exist');
});

test('a database that begins to hang does not hold up a shutdown', async () => {
  const store = await emptyStore();
  const link = await testLink(store.DATABASE_URL);
  const open = () => testContext({ store: { ...store, DATABASE_URL: link.url } });
  const [idle, busy] = [await open(), await open()];
  busy.jobs.onStop(() => expect(busy.sources.sync()).rejects.toMatchObject({ statusCode: 503 }));
  link.hangAfter(0);
  await Promise.all([idle.jobs.stop(), busy.jobs.stop()]);
}, 30_000);
