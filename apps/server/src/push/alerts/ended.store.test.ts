import { MINUTE } from '@storm/core/time';
import { expect, test } from 'vitest';
import { pushServer, TAMPA, titles } from '../../../test/phones.ts';
import { emptyStore } from '../../../test/server.ts';

test('a phone that has switched the source off since the warning is not told that it ended', async () => {
  const server = await pushServer();
  for (const name of ['ana', 'off']) await server.register(name);
  await server.issue([server.alert('TO.W')]);
  await server.register('off', [TAMPA], { prefs: [{ locationId: 'tampa', source: 'nws', enabled: false }] });
  server.clock.advance(MINUTE);
  expect(titles(await server.issue([server.alert('TO.W', { action: 'CAN' })]))).toEqual([
    'ana: Ended: Tornado Warning, Tampa',
  ]);
});

/** A process that starts an hour after another stopped with a hurricane warning in the queue. */
async function afterDowntime() {
  const store = await emptyStore();
  const first = await pushServer({ store });
  await first.register('ana');
  await first.delivered();
  const warning = first.alert('HU.W', { minutes: 480 });
  first.serveList([warning]);
  await first.sources.poll('nws-alerts');
  await first.jobs.run('push-match');
  await first.close();
  first.clock.advance(60 * MINUTE);
  return { server: await pushServer({ store, after: first }), warning };
}

test('a warning that left the list during downtime is not pushed', async () => {
  const { server } = await afterDowntime();
  expect(await server.delivered()).toEqual([]);
  for (let poll = 0; poll < 5; poll++) expect(await server.issue([], { afterMinutes: 0.5 })).toEqual([]);
  await expect
    .poll(async () => (await server.delivered(), server.push.progress()), { timeout: 10_000 })
    .toMatchObject([{ state: 'done', sent: 0 }]);
});

test('a summary whose worst alert was cancelled during downtime is worded anew', async () => {
  const store = await emptyStore();
  const first = await pushServer({ store });
  const [hurricane, watch] = ['HU.W', 'FA.A'].map((code) => first.alert(code, { minutes: 480 }));
  await first.issue([hurricane, watch]);
  await first.register('ana');
  await first.jobs.run('push-recheck');
  await first.close();
  first.clock.advance(60 * MINUTE);
  const server = await pushServer({ store, after: first });
  const pushes = await server.issue([server.alert('HU.W', { action: 'CAN' }), watch]);
  expect(titles(pushes)).toEqual(['ana: Flood Watch: Tampa']);
});

test.each(['lists it', 'is down'])(
  'a warning queued before downtime is pushed if the weather service %s',
  async (state) => {
    const { server, warning } = await afterDowntime();
    if (state === 'lists it') server.serveList([warning]);
    else server.mirror.fail('api.weather.gov/alerts/active');
    await server.sources.poll('nws-alerts');
    expect(titles(await server.delivered())).toEqual(['ana: Hurricane Warning: Tampa']);
  },
);
