// The stores in test/released were written by commit f0baa09: three phones, a tornado warning, Sarasota's zones and
// its voluntary order for zone C, staff's order for A and B, their lifting of B, and an update. Their keys were
// made for them alone. It wrote the rows of waiting.json on top of that store, with a second approver required.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { expect, test } from 'vitest';
import { POINTS } from '../test/county.ts';
import { pushServer, TAMPA, titles } from '../test/phones.ts';
import { emptyStore, fakeClock } from '../test/server.ts';
import WAITING from '../test/released/waiting.json' with { type: 'json' };
import { signedIn } from '../test/staff.ts';
import { backUp, restore } from './commands/backup.ts';
import { consoleTables } from './console/tables.ts';
import { sqliteFileIn } from './runtime/store/store.ts';

const released = (name) => gunzipSync(readFileSync(new URL(`../test/released/${name}`, import.meta.url)));

async function releasedStore() {
  const store = await emptyStore();
  if (!store.DATABASE_URL) writeFileSync(sqliteFileIn(store.DATA_DIR), released('store.sqlite.gz'));
  else {
    const client = new pg.Client(store.DATABASE_URL);
    await client.connect();
    await client.query(String(released('store.sql.gz'))).finally(() => client.end());
  }
  return store;
}

test("the first release's store opens whole", async () => {
  const server = await pushServer({ store: await releasedStore(), clock: fakeClock('2024-10-09T20:53:00Z') });
  const results = ['A', 'B', 'C'].map((zone) => server.situations.reportAt(POINTS[zone]).order.result);
  expect(results).toEqual(['mandatory', 'elsewhere', 'voluntary']);
  expect(server.alerts.at(TAMPA).map(({ event }) => event)).toEqual(['Tornado Warning']);
  expect((await server.json('/feeds?source=storm_center')).items).toMatchObject([
    { title: 'Bands moving in' },
  ]);
  const ben = await signedIn(server, 'ben', 'Ben Cole');
  const { orders } = await ben.json('/desk');
  expect(orders.map(({ author }) => author)).toEqual(['Staff', undefined, 'Ana Ruiz']);

  // Orders are told once more, now in words for each place. The tornado warning is not.
  expect(titles(await server.delivered()).sort()).toEqual(['a: Leave now: Home', 'c: Considere salir: Home']);
  const pushes = await server.issue([server.alert('TO.W', { number: 2 })]);
  expect(titles(pushes)).toEqual(['tampa: Tornado Warning: Tampa']);

  const [{ id: updateId, title }] = server.situations.reportAt(TAMPA).updates;
  expect(await server.push.progress([updateId])).toMatchObject([{ state: 'done', sent: 1, held: 0 }]);
  const content = { en: { title, body: 'Stay inside.' }, severity: 'severe' };
  await ben.submit({ kind: 'correction', updateId, content, lastsHours: null });
  expect(titles(await server.delivered())).toEqual(['tampa: Correction: Bands moving in']);
});

test('what waited for approval in the first release can be approved, unless it has been overtaken', async () => {
  const env = { CONSOLE_SECOND_APPROVER: 'all' };
  const server = await pushServer({
    store: await releasedStore(),
    env,
    clock: fakeClock('2024-10-09T21:00:00Z'),
  });
  const db = await consoleTables(server.store);
  // They were written on SQLite, and PostgreSQL's copy has the same update under another id.
  const update = await db
    .selectFrom('staff_records')
    .select('id')
    .where('kind', '=', 'update')
    .executeTakeFirst();
  const rows = WAITING.map((row) => ({
    ...row,
    value: row.value.replace(/(?<="updateId":")[^"]+/, update.id),
  }));
  await db.insertInto('staff_records').values(rows).execute();
  await db
    .updateTable('staff_revision')
    .set({ revision: WAITING.at(-1).revision })
    .execute();

  const ben = await signedIn(server, 'ben', 'Ben Cole');
  const outcomes = [];
  for (const { id, draft, summary } of (await ben.json('/desk')).waiting) {
    const { phrase } = (await ben.post('/reviews', draft)).json();
    const reply = (await ben.post(`/bulletins/${id}/approve`, { confirmation: phrase ?? '' })).json();
    outcomes.push(`${summary}: ${reply.state ?? reply.code}`);
  }
  expect(outcomes).toEqual([
    'Correction: Bands by 7 PM: released',
    'Correction: Bands by 6 PM: outdated',
    'Mandatory evacuation: Sarasota County zones A, B: released',
    'Evacuation order lifted: Sarasota County zone A: outdated',
  ]);
});

async function migrationsIn({ DATA_DIR, DATABASE_URL }) {
  const query = 'select name from console_migrations order by name';
  if (!DATABASE_URL) return new Sqlite(sqliteFileIn(DATA_DIR), { readonly: true }).prepare(query).all();
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  return (await client.query(query).finally(() => client.end())).rows;
}

test('a backup taken before an upgrade leads back to a store that the first release knows', async () => {
  const [store, restored] = [await releasedStore(), await emptyStore()];
  const before = await migrationsIn(store);
  await backUp(store, join(store.DATA_DIR, 'before'));
  await pushServer({ store });
  await restore(restored, join(store.DATA_DIR, 'before'));
  expect(await migrationsIn(store)).not.toEqual(before);
  expect(await migrationsIn(restored)).toEqual(before);
});
