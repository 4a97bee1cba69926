import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { emptyStore, testContext } from '../../../test/server.ts';

const createNotes = (db) => db.schema.createTable('notes').addColumn('text', 'text').execute();

test('a replay store refuses to open as a drill', async () => {
  const store = await emptyStore();
  await testContext({ store });
  await expect(testContext({ store, drill: true })).rejects.toThrow(
    'holds replay data and cannot run as drill',
  );
});

test('a DATA_DIR that cannot be a folder is refused at the start, and is no outage', async () => {
  const file = join((await emptyStore()).DATA_DIR, 'file');
  writeFileSync(file, '');
  await expect(testContext({ store: { DATA_DIR: join(file, 'data') } })).rejects.toThrow(
    'Could not open the database of DATA_DIR: ENOTDIR',
  );
});

test('a later release adds its steps and keeps the rows', async () => {
  const { store } = await testContext();
  await (await store.tables('notes', [createNotes])).insertInto('notes').values({ text: 'kept' }).execute();
  const addAuthor = (db) => db.schema.alterTable('notes').addColumn('author', 'text').execute();
  const db = await store.tables('notes', [createNotes, addAuthor]);
  expect(await db.selectFrom('notes').selectAll().execute()).toEqual([{ text: 'kept', author: null }]);
});

test('processes that start together migrate once', async () => {
  const store = await emptyStore();
  const processes = [await testContext({ store }), await testContext({ store })];
  const step = vi.fn(createNotes);
  await Promise.all(processes.map((process) => process.store.tables('notes', [step])));
  expect([step.mock.calls.length, ...processes.map((process) => process.store.isOpen)]).toEqual([
    1,
    true,
    true,
  ]);
});

test('a migration that fails halfway leaves nothing behind', async () => {
  const { store } = await testContext();
  const broken = (db) => createNotes(db).then(() => Promise.reject(new Error('power cut')));
  await expect(store.tables('notes', [broken])).rejects.toThrow('power cut');
  const db = await store.tables('notes', [createNotes]);
  expect(await db.selectFrom('notes').selectAll().execute()).toEqual([]);
});
