import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { testMirror } from '../../test/mirror.ts';
import { nwsAlert } from '../../test/nws-alert.ts';
import { nameOf, ORLANDO, TAMPA, tokenOf } from '../../test/phones.ts';
import { spawnServer } from '../../test/process.ts';
import { playExpo } from '../../test/push-providers.ts';
import { emptyStore } from '../../test/server.ts';

const PATIENCE = { timeout: 45_000, interval: 50 };

const register = ({ url }, name, locations) =>
  fetch(`${url}/devices`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ pushToken: tokenOf(name), locations }),
  }).then(({ status }) => status);

async function connect(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  return async (sql) => (await client.query(sql)).rows;
}

test('a process frozen while it leases, matches and registers stops no other, and repeats nothing on thawing', async () => {
  const mirror = await testMirror();
  const expo = playExpo(mirror);
  const features = [];
  mirror.serve('api.weather.gov/alerts/active', () => ({ features }));
  const { DATABASE_URL } = await emptyStore();
  const env = { DATABASE_URL, UPSTREAM_MIRROR: mirror.url, POLL_SECONDS: '1' };
  const frozen = await spawnServer('start', env);
  onTestFinished(() => frozen.stop('SIGKILL'));
  const [ask, block] = [await connect(DATABASE_URL), await connect(DATABASE_URL)];
  for (const name of ['ana', 'bo']) await register(frozen, name, [TAMPA]);

  // A hurricane warning waits for the provider's rate.
  await ask("insert into push_budgets values ('expo', 9000000000000)");
  await ask('delete from push_rechecks');
  features.push(nwsAlert('HU.W', Date.now()));
  await expect.poll(() => ask("select from push_batches where provider = 'expo'"), PATIENCE).not.toEqual([]);

  // Each piece of work runs into this lock with its own locks taken, and is frozen there.
  await block('begin; lock table push_batches, push_places in exclusive mode');
  await ask('update push_budgets set next_at = 0');
  features.push(nwsAlert('TO.W', Date.now()));
  const isWaiting = async (start) =>
    (
      await ask(`select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock' and query like '${start}%'`)
    ).length > 0;
  const statements = ['update "push_batches"', 'insert into "push_batches"', 'delete from "push_places"'];
  const moves = [];
  await expect
    .poll(async () => {
      const waiting = [];
      for (const statement of statements) waiting.push(await isWaiting(statement));
      if (waiting[1] && !waiting[2]) moves.push(register(frozen, 'bo', [TAMPA, ORLANDO]).catch(() => 0));
      return waiting;
    }, PATIENCE)
    .toEqual([true, true, true]);
  process.kill(frozen.pid, 'SIGSTOP');
  await block('commit');

  const healthy = await spawnServer('start', env);
  onTestFinished(() => healthy.stop('SIGKILL'));
  const pushes = () => expo.accepted.map(({ to, title }) => `${nameOf(to)}: ${title}`).sort();
  const everyWarning = ['ana', 'bo'].flatMap((name) =>
    ['Hurricane', 'Tornado'].map((hazard) => `${name}: ${hazard} Warning: Tampa`),
  );
  await expect.poll(pushes, PATIENCE).toEqual(everyWarning);
  expect(await register(healthy, 'bo', [TAMPA])).toBe(200);

  process.kill(frozen.pid, 'SIGCONT');
  await Promise.all(moves);
  await healthy.stop();
  features.push(nwsAlert('SV.W', Date.now()));
  await expect.poll(() => pushes().length, PATIENCE).toBeGreaterThanOrEqual(6);
  await frozen.stop();
  expect(pushes().filter((push) => !push.includes('Thunderstorm'))).toEqual(everyWarning);
  expect(await ask("select from push_notices where kind = 'alert' and sent != matched")).toEqual([]);
});
