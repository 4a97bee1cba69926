import { copyFileSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'storm-phone-'));
let starts = 0;
afterAll(() => rmSync(folder, { recursive: true }));

/** The phone's files as they are this instant, which is all that a killed app leaves behind. */
function diskNow() {
  const copy = join(folder, `${++starts}.db`);
  for (const ending of ['', '-wal']) copyFileSync(globalThis.phoneDisk + ending, copy + ending);
  return copy;
}

/** Starts the app's storage anew, with nothing left in memory. */
async function start({ disk = join(folder, `${++starts}.db`), rules } = {}) {
  globalThis.phoneDisk = disk;
  jest.resetModules();
  delete globalThis.__JOTAI_DEFAULT_STORE__;
  const { z } = require('zod');
  const {
    savedValue,
    loadSavedValues,
    areSavedValuesLoaded,
    saveHeldValues,
    failedSaveAtom,
    unreadAtom,
    acknowledgeUnread,
  } = require('./saved-value.ts');
  const cache = require('./reply-cache.ts');
  await Promise.allSettled([loadSavedValues(), cache.loadReplyCache()]);
  const [store, failures] = [require('jotai').getDefaultStore(), []];
  store.sub(failedSaveAtom, () => failures.push(store.get(failedSaveAtom).isHeld ? 'held' : 'refused'));
  return {
    ...cache,
    failures,
    isLoaded: areSavedValuesLoaded(),
    saveHeldValues,
    acknowledgeUnread: () => acknowledgeUnread(store.get(unreadAtom)),
    unread: () => store.get(unreadAtom).map(({ key, names }) => ({ key, names })),
    saved: async () => (await require('./database.ts').database()).saved,
    list: savedValue({ key: 'list', schema: z.array(z.string()), initial: [], ...rules?.(z) }),
  };
}

test('what was saved is there after a restart, also when saves overlap', async () => {
  const { list } = await start();
  await Promise.all(['water', 'radio', 'cash'].map((item) => list.update((items) => [...items, item])));
  expect((await start({ disk: diskNow() })).list.get()).toEqual(['water', 'radio', 'cash']);
});

test('a kill after any step of a write leaves the value from before it', async () => {
  const { list } = await start();
  await list.set(['water']);
  const db = globalThis.phoneSqlite;
  const [prepare, disks] = [db.prepare.bind(db), []];
  db.prepare = (sql) => (db.inTransaction && disks.push(diskNow()), prepare(sql));
  await list.set(['water', 'radio']);
  expect(disks.length).toBeGreaterThan(2);
  for (const disk of disks.slice(-4)) expect((await start({ disk })).list.get()).toEqual(['water']);
});

const LONG = 'x'.repeat(100_000);

test('a full disk loses nothing, is reported, and the change is saved with the next once there is room', async () => {
  const { list, failures } = await start();
  await list.set(['water']);
  globalThis.phoneSqlite.pragma('max_page_count = 1');
  await list.update((items) => [...items, LONG]);
  expect([list.get(), failures]).toEqual([['water', LONG], ['held']]);
  const whileFull = diskNow();
  globalThis.phoneSqlite.pragma('max_page_count = 100000');
  await list.update((items) => [...items, 'radio']);
  expect([list.get(), failures]).toEqual([['water', LONG, 'radio'], ['held']]);
  expect((await start({ disk: diskNow() })).list.get()).toEqual(['water', LONG, 'radio']);
  expect((await start({ disk: whileFull })).list.get()).toEqual(['water']);
});

test('a first value that a full disk refused is written when it is tried again', async () => {
  const { list, failures, saveHeldValues } = await start();
  globalThis.phoneSqlite.pragma('max_page_count = 1');
  await list.set([LONG]);
  await saveHeldValues();
  expect([list.get(), failures]).toEqual([[LONG], ['held']]);
  globalThis.phoneSqlite.pragma('max_page_count = 100000');
  await saveHeldValues();
  expect((await start({ disk: diskNow() })).list.get()).toEqual([LONG]);
});

test('storage that will not open keeps values for this run, and reports each save', async () => {
  expect((await start()).isLoaded).toBe(true);
  const { list, failures, isLoaded } = await start({ disk: join(folder, 'missing/phone.db') });
  expect(isLoaded).toBe(false);
  for (const item of ['water', 'radio']) expect(await list.update((items) => [...items, item])).toBe(true);
  expect([list.get(), failures]).toEqual([
    ['water', 'radio'],
    ['held', 'held'],
  ]);
});

test('a change that is not valid is refused', async () => {
  const { list, failures } = await start();
  expect([await list.set([1]), list.get(), failures]).toEqual([false, [], ['refused']]);
});

test("an older release's value is upgraded, once", async () => {
  await (await start()).list.set(['water']);
  const rules = (z) => ({
    schema: z.array(z.object({ label: z.string() })),
    upgrades: [(labels) => labels.map((label) => ({ label }))],
  });
  const { list } = await start({ disk: diskNow(), rules });
  await list.update((items) => [...items, { label: 'radio' }]);
  expect((await start({ disk: diskNow(), rules })).list.get()).toEqual([
    { label: 'water' },
    { label: 'radio' },
  ]);
});

describe('a stored value that no longer fits its rules', () => {
  const [HOME, WORK] = ['Home', 'Work'].map((name) => ({ name, lat: 28 }));
  const BROKEN = { name: 'Beach', lat: null };
  const places = (z) => ({ schema: z.array(z.object({ name: z.string(), lat: z.number() })) });

  async function startWith(json, rules = places) {
    await (await (await start()).saved()).insert({ key: 'list', json, stamp: 0 });
    return start({ disk: diskNow(), rules });
  }
  const storedTexts = async ({ saved }) => (await (await saved()).find().exec()).map(({ json }) => json);

  test('keeps the records that can be read, and no later save destroys the rest', async () => {
    const json = JSON.stringify([HOME, BROKEN, WORK]);
    const { list, unread } = await startWith(json);
    expect(list.get()).toEqual([HOME, WORK]);
    expect(unread()).toEqual([{ key: 'list', names: ['Beach'] }]);
    await list.update((kept) => kept.slice(1));
    await list.set([]);
    const later = await start({ disk: diskNow(), rules: places });
    expect(await storedTexts(later)).toContain(json);
    expect(later.unread()).toEqual([{ key: 'list', names: ['Beach'] }]);
  });

  test('is told until the user has seen it, and then not again', async () => {
    const first = await startWith(JSON.stringify([HOME, BROKEN]));
    await first.acknowledgeUnread();
    expect(first.unread()).toEqual([]);
    await first.list.set([WORK]);
    expect((await start({ disk: diskNow(), rules: places })).unread()).toEqual([]);
  });

  test('that is not JSON is set aside too', async () => {
    const phone = await startWith('[{"name":"Ho');
    expect([phone.list.get(), phone.unread()]).toEqual([[], [{ key: 'list', names: [] }]]);
    await phone.list.set([WORK]);
    expect(await storedTexts(phone)).toContain('[{"name":"Ho');
  });

  test('is not written over while a full disk has no room to set it aside', async () => {
    const json = JSON.stringify([HOME, { ...BROKEN, name: LONG }]);
    const phone = await startWith(json);
    globalThis.phoneSqlite.pragma('max_page_count = 1');
    await phone.list.set([WORK]);
    expect(await storedTexts(phone)).toEqual([json]);
    globalThis.phoneSqlite.pragma('max_page_count = 100000');
    await phone.saveHeldValues();
    expect((await storedTexts(phone)).sort()).toEqual([json, JSON.stringify([WORK])]);
  });

  test('loses only the record on which an upgrade fails', async () => {
    const { list, unread } = await startWith(JSON.stringify([HOME, null, WORK]), (z) => ({
      schema: z.array(z.string()),
      upgrades: [(older) => older.map(({ name }) => name)],
    }));
    expect([list.get(), unread()]).toEqual([['Home', 'Work'], [{ key: 'list', names: [] }]]);
  });
});

const reply = (text, minute) => ({
  key: '/status',
  json: JSON.stringify({ text, freshness: { state: 'fresh', checkedAt: `2024-10-09T20:${minute}:00.000Z` } }),
  stamp: minute,
});

test('a reply that was only checked again is not written again, and has its new age after a restart', async () => {
  const text = 'Hurricane Warning. '.repeat(5000);
  const { cacheReply } = await start();
  await cacheReply(reply(text, 50));
  const logBytes = () => statSync(`${globalThis.phoneDisk}-wal`).size;
  const before = logBytes();
  await cacheReply(reply(text, 51));
  expect(logBytes() - before).toBeLessThan(text.length / 3);
  expect((await start({ disk: diskNow() })).cachedReply('/status')).toEqual(reply(text, 51));
});

test('an old reply never takes the age of a newer one that could not be stored', async () => {
  const { cacheReply } = await start();
  await cacheReply(reply('Nothing in effect', 50));
  await cacheReply(reply('Nothing in effect', 51));
  globalThis.phoneSqlite.pragma('max_page_count = 1');
  for (const minute of [52, 53]) await cacheReply(reply('Tornado Warning. '.repeat(5000), minute));
  expect((await start({ disk: diskNow() })).cachedReply('/status')).toEqual(reply('Nothing in effect', 51));
});

test('a kill after any step of a cleanup leaves the next cleanup working', async () => {
  const { cacheReply, forgetReplies } = await start();
  for (const key of ['/a', '/b']) await cacheReply({ ...reply('Old', 50), key });
  const db = globalThis.phoneSqlite;
  const [prepare, disks] = [db.prepare.bind(db), []];
  db.prepare = (sql) => (disks.push(diskNow()), prepare(sql));
  await forgetReplies();
  expect(disks.length).toBeGreaterThan(8);
  for (const disk of disks.slice(-8)) {
    const after = await start({ disk });
    await after.cacheReply(reply('New', 51));
    await after.forgetReplies();
    expect(
      globalThis.phoneSqlite
        .prepare("SELECT key FROM kv WHERE key LIKE '%-doc-%' AND value LIKE '%checkedAt%'")
        .all(),
    ).toEqual([]);
  }
});
