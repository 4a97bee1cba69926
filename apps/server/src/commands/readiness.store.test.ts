import { utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@storm/core/time';
import { expect, test } from 'vitest';
import { testMirror } from '../../test/mirror.ts';
import { emptyStore, testContext, testServer } from '../../test/server.ts';
import { signedIn } from '../../test/staff.ts';
import { backUpDaily } from './daily-backups.ts';
import { readiness, readinessLines } from './readiness.ts';

const PUBLIC_URL = 'https://storm.example.org';

/** Checks `server`, which stands behind a proxy at the public address. */
async function check(server, env, { answered = {}, date = new Date() } = {}) {
  const mirror = await testMirror();
  if (server)
    mirror.serve(
      'storm.example.org/health',
      async () => (await server.get('/health', { 'x-forwarded-for': '203.0.113.9' })).body,
    );
  mirror.serve('api.weather.gov/', (_, response) =>
    response.writeHead(200, { date: date.toUTCString() }).end(),
  );
  const context = await testContext({ mirror: mirror.url, env: { PUBLIC_URL: env.PUBLIC_URL } });
  const steps = await readiness(context, env, new Map(Object.entries(answered)));
  return {
    toDo: steps.filter((step) => !step.isReady).map(({ name }) => name),
    text: readinessLines(steps).join('\n'),
  };
}

test('a server that is wholly set up has only the agreement left, which nobody can check', async () => {
  const store = await emptyStore();
  const env = {
    ...store,
    PUBLIC_URL,
    TRUST_PROXY: 'loopback',
    BACKUP_DIR: join(store.DATA_DIR, 'backups'),
    OPERATOR_NAME: 'Gulf Radio',
    CONTACT: 'news@gulfradio.test',
  };
  const server = await testServer({ store, env });
  await (
    await signedIn(server)
  ).put('/account/password', { current: '', password: 'a long enough passphrase' });
  backUpDaily(server);
  await server.jobs.run('daily-backup');
  const { toDo, text } = await check(server, env, {
    answered: {
      'push-webpush': true,
      'push-fcm': true,
      'push-apns': true,
      'push-expo': true,
      'operator-webhook': true,
    },
  });
  expect(toDo).toEqual(['IPAWS agreement']);
  expect(text).toMatch(
    /^\nReady\n {2}Public address +https:\/\/storm\.example\.org answers\.[^]*\n\nTo do\n/,
  );
});

test('an untrusted proxy, a fast clock, a failing provider and an empty console each get their step', async () => {
  const store = await emptyStore();
  const { toDo, text } = await check(
    await testServer({ store }),
    { ...store, PUBLIC_URL },
    {
      answered: { 'push-webpush': true, 'push-fcm': false, 'push-expo': true },
      date: new Date(Date.now() - 600_000),
    },
  );
  expect(toDo).toEqual([
    'Proxy trust',
    'Clock',
    'Android app pushes',
    'iPhone app pushes',
    'Console staff',
    'Backups',
    'Alarm',
    'Privacy policy',
    'IPAWS agreement',
  ]);
  expect(text).toMatch(/It is 6\d\d s fast[^]*It failed[^]*four APNS_ settings[^]*accounts add/);
});

test.each([[undefined], [PUBLIC_URL]])(
  'with nothing answering at %s, TLS and the proxy are not called ready',
  async (url) => {
    const { toDo } = await check(undefined, { ...(await emptyStore()), PUBLIC_URL: url });
    expect(toDo.slice(0, 3)).toEqual(['Public address', 'TLS', 'Proxy trust']);
  },
);

test("backups that have stopped, and the example's contact, are not called ready", async () => {
  const store = await emptyStore();
  const [file, then] = [join(store.DATA_DIR, 'daily-2024-10-06.backup'), new Date(Date.now() - 3 * DAY)];
  writeFileSync(file, '');
  utimesSync(file, then, then);
  const env = { BACKUP_DIR: store.DATA_DIR, OPERATOR_NAME: 'Gulf Radio', CONTACT: 'engineer@example.org' };
  const { toDo, text } = await check(undefined, { ...store, ...env });
  expect(toDo).toEqual(expect.arrayContaining(['Backups', 'Privacy policy']));
  expect(text).toContain('daily-2024-10-06.backup, is 3 days old');
});

test('a folder without a store, and a public address with a path, are named as the cause', async () => {
  const { DATA_DIR } = await emptyStore();
  const { text } = await check(undefined, { DATA_DIR, PUBLIC_URL: `${PUBLIC_URL}/` });
  expect(text).toContain(`There is no store in ${DATA_DIR}`);
  expect(text).toContain(`Write PUBLIC_URL as ${PUBLIC_URL},`);
});
