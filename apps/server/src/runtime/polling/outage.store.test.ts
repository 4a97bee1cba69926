import { MINUTE, SECOND } from '@storm/core/time';
import { expect, test, vi } from 'vitest';
import { testMirror } from '../../../test/mirror.ts';
import { failingStore, fillDisk } from '../../../test/outage.ts';
import { emptyStore, testContext } from '../../../test/server.ts';

/** Remembers every notice that the service has listed. */
const notices = {
  id: 'notices',
  pollEveryMs: MINUTE,
  poll: async ({ upstream, previous = [] }) => [
    ...new Set([...previous, ...(await upstream.json('https://notices.example'))]),
  ],
  merge: ({ stored, own }) => [...new Set([...stored, ...own])],
};
const tides = {
  id: 'tides',
  pollEveryMs: MINUTE,
  poll: ({ upstream }) => upstream.json('https://tides.example'),
};

async function processOn(store, mirror, clock) {
  const context = await testContext({ store, mirror: mirror.url, clock });
  const { sources } = context;
  const watched = { notices: await sources.watch(notices), tides: await sources.watch(tides) };
  async function receive(id, answer) {
    mirror.serve(`${id}.example`, answer);
    context.clock.advance(SECOND);
    await sources.poll(id);
  }
  return { ...context, ...watched, receive };
}

test('polling keeps its schedule without the database, and what it found is stored afterwards', async () => {
  const [mirror, { store, fail, mend }] = [await testMirror(), await failingStore()];
  const server = await processOn(store, mirror);
  await server.receive('notices', ['before']);
  await server.jobs.run('poll-sources');
  await server.receive('tides', { feet: 3 });
  await server.sources.poll('notices');

  fail();
  mirror.serve('notices.example', ['during']);
  server.clock.advance(MINUTE);
  vi.spyOn(Date, 'now').mockReturnValue(Date.now() + MINUTE);
  const tick = () => server.jobs.run('poll-sources').catch(() => {});
  const requestsBefore = mirror.requests.length;
  await tick();
  await expect.poll(() => server.notices.value, { timeout: 20 * SECOND }).toEqual(['before', 'during']);
  expect(server.notices.freshness()).toEqual({ state: 'fresh', checkedAt: '2024-10-09T20:51:02.000Z' });
  await tick();
  await server.receive('tides', { feet: 4 });
  expect(mirror.requests.length - requestsBefore).toBe(3);

  mirror.fail('notices.example');
  await server.sources.poll('notices');
  expect(server.notices.freshness().state).toBe('stale');

  mend();
  await server.store.check();
  await server.jobs.run('poll-sources');
  vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 5 * SECOND);
  await server.jobs.run('poll-sources');
  const other = await processOn(store, mirror);
  expect([other.notices.value, other.tides.value]).toEqual([['before', 'during'], { feet: 4 }]);
});

test('a process starts without its database, and later merges with it, even in mid-poll', async () => {
  const [mirror, { store, fail, mend }] = [await testMirror(), await failingStore()];
  const earlier = await processOn(store, mirror);
  await earlier.receive('notices', ['before']);
  await earlier.receive('tides', { feet: 3 });
  await earlier.jobs.stop();

  fail();
  const [first, second] = await Promise.all([1, 2].map(() => processOn(store, mirror, earlier.clock)));
  expect(first.store.problem()).toContain('The database is unavailable');
  expect(first.logs).toMatchObject([{ source: 'database', msg: expect.stringContaining('from memory') }]);
  const createNotes = (db) => db.schema.createTable('notes').addColumn('text', 'text').execute();
  const notes = (await first.store.tables('notes', [createNotes])).selectFrom('notes').selectAll();
  await expect(notes.execute()).rejects.toMatchObject({ statusCode: 503 });
  const readNotes = vi.fn(() => notes.execute());
  first.tides.onChange(readNotes);
  await first.receive('notices', ['first']);
  await first.receive('tides', { feet: 4 });
  expect(first.notices.value).toEqual(['first']);

  await second.receive('notices', async () => {
    mend();
    await first.store.check();
    await second.store.check();
    expect(second.notices.value).toEqual(['before', 'first']);
    return ['second'];
  });
  expect(first.store.problem()).toBeNull();
  mirror.serve('notices.example', []);
  await second.jobs.run('poll-sources');
  await first.jobs.run('poll-sources');
  for (const server of [first, second])
    expect([server.notices.value, server.tides.value]).toEqual([['before', 'first', 'second'], { feet: 4 }]);
  await expect(readNotes.mock.results[1].value).resolves.toEqual([]);
});

test('on a full disk the others poll for themselves, and never take the old value for a fresh one', async () => {
  const [mirror, store] = [await testMirror(), await emptyStore()];
  const server = await processOn(store, mirror);
  const other = await processOn(store, mirror, server.clock);
  await server.receive('tides', { feet: 3 });
  const [makeRoom] = [await fillDisk(server), await fillDisk(other)];

  server.clock.advance(10 * MINUTE);
  const high = { feet: 9, note: 'high '.repeat(20_000) };
  await server.receive('tides', high);
  await other.sources.sync();
  expect([server.tides.value.feet, server.tides.freshness().state]).toEqual([9, 'fresh']);
  expect([other.tides.value.feet, other.tides.freshness().state]).toEqual([3, 'stale']);
  expect(server.store.problem()).toContain('full');
  await other.sources.poll('tides');
  expect([other.tides.value.feet, other.tides.freshness().state]).toEqual([9, 'fresh']);

  await makeRoom();
  mirror.fail('tides.example');
  await server.jobs.run('poll-sources');
  expect((await processOn(store, mirror)).tides.value).toEqual(high);
  vi.spyOn(Date, 'now').mockReturnValue(Date.now() + MINUTE);
  expect(server.store.problem()).toBeNull();
});

test('a store of the wrong mode is never used, even if it turns up late', async () => {
  const [mirror, { store, fail, mend }] = [await testMirror(), await failingStore()];
  await (await testContext({ store, drill: true })).jobs.stop();
  fail();
  const server = await processOn(store, mirror);
  mend();
  await server.store.check();
  expect(server.logs.at(-1).problem).toContain('holds drill data and cannot run as replay');
  await expect(server.store.fact('key', () => 'new')).rejects.toMatchObject({ statusCode: 503 });
  await server.receive('tides', { feet: 3 });
  expect(server.tides.value).toEqual({ feet: 3 });
});
