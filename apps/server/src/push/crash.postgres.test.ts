import { EventEmitter, once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { storeCrowd, tokenOfNumber } from '../../test/crowd.ts';
import { testMirror } from '../../test/mirror.ts';
import { boxAround, nwsAlert, TAMPA } from '../../test/nws-alert.ts';
import { spawnServer } from '../../test/process.ts';
import { playExpo } from '../../test/push-providers.ts';
import { emptyStore, testServer } from '../../test/server.ts';
import { MOST_BATCHES_PER_LEASE } from './sending/outbox.ts';
import { MOST_IN_FLIGHT } from './sending/sender.ts';

const [STORED, JOINING] = [55_000, 300];
const placeOf = (id) => ({
  ...TAMPA,
  lat: TAMPA.lat + (id % 200) / 1000,
  lon: TAMPA.lon + (id % 170) / 1000,
});
const numbers = (first, count) => Array.from({ length: count }, (_, index) => first + index);

test('with two of three processes killed mid-send, nobody is missed and only batches in flight repeat', async () => {
  const mirror = await testMirror();
  const expo = playExpo(mirror);
  mirror.serve('api.weather.gov/alerts/active', { features: [] });
  const store = await emptyStore();
  const { DATABASE_URL } = store;
  // Opening a store creates its tables.
  await (await testServer({ store })).close();
  await storeCrowd(
    DATABASE_URL,
    numbers(1, STORED).map((id) => ({ id, places: [placeOf(id)] })),
    Date.now(),
  );
  const env = {
    DATABASE_URL,
    UPSTREAM_MIRROR: mirror.url,
    POLL_SECONDS: '1',
    EXPO_PUSHES_PER_SECOND: '1000000',
  };
  // Each has its own access token, by which the gateway tells them apart.
  const servers = await Promise.all(
    [0, 1, 2].map((index) => spawnServer('start', { ...env, EXPO_ACCESS_TOKEN: String(index) })),
  );
  onTestFinished(() => Promise.all(servers.map((server) => server.stop())));

  // The gateway takes batches but holds back its answers, until every process is waiting for some.
  const gate = new EventEmitter().setMaxListeners(0);
  const inFlight = [new Set(), new Set(), new Set()];
  let [isHolding, mostHeld] = [true, 0];
  const held = [0, 0, 0];
  expo.after = async (pushes, { headers }, response) => {
    const sender = Number(headers.authorization.at(-1));
    // A killed process's last requests can still be arriving after the gate has opened.
    if (isHolding || sender !== 2) for (const { to } of pushes) inFlight[sender].add(to);
    if (!isHolding) return;
    mostHeld = Math.max(mostHeld, (held[sender] += pushes.length));
    // On a slow machine a held batch times out, and another takes its place.
    response.once('close', () => (held[sender] -= pushes.length));
    if (inFlight.every(({ size }) => size)) gate.emit('all-sending');
    await once(gate, 'open');
  };
  const allSending = once(gate, 'all-sending');
  mirror.serve('api.weather.gov/alerts/active', {
    features: [nwsAlert('TO.W', Date.now(), { geometry: boxAround(TAMPA, 0.5) })],
  });

  async function register(id, server) {
    const body = JSON.stringify({ pushToken: tokenOfNumber(id), locations: [placeOf(id)] });
    const reply = await fetch(`${server.url}/devices`, {
      method: 'POST',
      body,
      headers: { 'content-type': 'application/json' },
    });
    if (!reply.ok) throw new Error(`Answered ${reply.status}`);
  }
  const joinThrough = async (server, first) => {
    // Like the app, a phone that gets no answer tries again.
    for (const id of numbers(first, JOINING / 3))
      await register(id, server).catch(() => register(id, servers[2]));
  };
  await expect.poll(() => expo.accepted.length, { timeout: 30_000, interval: 5 }).toBeGreaterThan(0);
  const joining = Promise.all(
    servers.map((server, index) => joinThrough(server, STORED + 1 + (index * JOINING) / 3)),
  );
  await allSending;
  await Promise.all([servers[0].stop('SIGKILL'), servers[1].stop('SIGKILL')]);
  isHolding = false;
  gate.emit('open');
  await joining;

  const lost = new Set([...inFlight[0], ...inFlight[1]]);
  const depth = async () =>
    /queue_depth{provider="expo"} (\d+)/.exec(await (await fetch(`${servers[2].url}/metrics`)).text())[1];
  await expect.poll(depth, { timeout: 90_000, interval: 250 }).toBe('0');
  const reached = () => new Set(expo.accepted.map(({ to }) => to)).size;
  await expect.poll(reached, { timeout: 30_000, interval: 250 }).toBe(STORED + JOINING);
  const counts = new Map();
  for (const { to } of expo.accepted) counts.set(to, (counts.get(to) ?? 0) + 1);

  expect(numbers(1, STORED + JOINING).filter((id) => !counts.has(tokenOfNumber(id)))).toEqual([]);
  expect([...lost].filter((to) => counts.get(to) < 2)).toEqual([]);
  // On a slow machine the survivor's held batches time out, and those too are in doubt.
  expect([...counts].filter(([to, count]) => count > 1 && !lost.has(to) && !inFlight[2].has(to))).toEqual([]);
  expect(mostHeld).toBeLessThanOrEqual((MOST_IN_FLIGHT + MOST_BATCHES_PER_LEASE) * 100);
  expect(new Set(expo.accepted.map(({ collapseId }) => collapseId)).size).toBe(1);
}, 145_000);
