import { MINUTE, SECOND } from '@storm/core/time';
import { expect, inject, test, vi } from 'vitest';
import { failingStore } from '../../test/outage.ts';
import { pushServer, timeTravel, titles } from '../../test/phones.ts';

const problemsOf = async (server) => (await server.json('/health')).problems;

test('a process that starts without its database says so, and pushes what still stands once that is back', async () => {
  const { store, fail, mend } = await failingStore();
  const before = await pushServer({ store });
  await before.register('ana');
  await before.delivered();
  const { webPushKey } = await before.json('/devices/config');
  await before.close();
  fail();

  const server = await pushServer({ store, after: before });
  const list = [server.alert('HU.W'), server.alert('TO.W', { minutes: 5 })];
  server.serveList(list);
  await server.sources.poll('nws-alerts');
  for (const job of ['canary', 'push-measure-wait', 'push-match', 'push-send', 'push-recheck'])
    await server.jobs.run(job).catch(() => {});
  expect(await server.json('/health')).toMatchObject({ status: 'failing', oldestWaitingPushSeconds: null });
  expect((await problemsOf(server))[0]).toMatch(/^The database is unavailable/);
  expect((await server.get('/devices/config')).statusCode).toBe(503);
  const errors = server.logs.filter(({ level }) => level >= 50);
  expect(errors.filter(({ route }) => !route).map(({ source }) => source)).toEqual(['database']);

  mend();
  await server.store.check();
  expect(titles(await server.issue(list, { afterMinutes: 6 }))).toEqual(['ana: Hurricane Warning: Tampa']);
  expect(await server.json('/devices/config')).toMatchObject({ webPushKey });
  const flight = server.jobs.run('canary');
  await vi.waitFor(
    async () => (await server.push.drain(), expect(await problemsOf(server)).toEqual([])),
    MINUTE,
  );
  await flight;
});

// SQLite would take ten seconds to give up on its locked file.
test.runIf(inject('postgresUrl'))(
  'a push that leaves as the database goes is not repeated, however long that stays away',
  async () => {
    const { store, fail, mend } = await failingStore();
    const server = await pushServer({ store });
    const wait = timeTravel(server);
    await server.register('ana');
    await wait(MINUTE);
    server.expo.after = async () => fail();
    const sending = server.issue([server.alert('HU.W')]).catch(() => []);
    await vi.waitFor(
      async () => (await server.store.check(), expect(server.store.problem()).not.toBeNull()),
      MINUTE,
    );
    server.expo.after = async () => undefined;
    await wait(5 * MINUTE).catch(() => {});

    mend();
    await server.store.check();
    const pushes = [...(await server.delivered()), ...(await sending), ...(await wait(30 * SECOND))];
    expect(titles(pushes)).toEqual(['ana: Hurricane Warning: Tampa']);
    expect(await server.push.progress()).toMatchObject([{ state: 'done', sent: 1 }]);
  },
);
