// The whole server, through a database outage with a restart in it.
import { MINUTE } from '@storm/core/time';
import { expect, test } from 'vitest';
import { IPAWS } from './alerts.ts';
import { cap, feedOf } from './cap.ts';
import { failingStore } from './outage.ts';
import { boxAround, pushServer, TAMPA, titles, tokenOf } from './phones.ts';

const AT_TAMPA = `lat=${TAMPA.lat}&lon=${TAMPA.lon}`;
const MADE_UP = { geometry: boxAround(TAMPA) };

async function shownAt(server) {
  const { alerts, freshness } = await server.json(`/alerts?${AT_TAMPA}`);
  return [freshness.state, ...alerts.map(({ event }) => event).sort()];
}

async function hearCounty(server, ...messages) {
  server.mirror.serve(IPAWS, feedOf(...messages));
  await server.sources.poll('ipaws');
}

test('a server that starts without its database warns, says what it lacks, and catches up once', async () => {
  const { store, fail, mend } = await failingStore();
  const earlier = await pushServer({ store });
  await earlier.register('ana');
  const statement = earlier.alert('SV.W', { ...MADE_UP, parameters: { VTEC: [] } });
  await hearCounty(earlier, cap());
  expect(await earlier.issue([statement])).toHaveLength(2);
  const { order } = await earlier.json(`/evac?${AT_TAMPA}`);
  expect(order.result).not.toMatch(/none_known|unknown/);
  await earlier.close();

  fail();
  earlier.clock.advance(10 * MINUTE);
  const server = await pushServer({ store, after: earlier });
  // Without the first message, its update passes for a new event.
  const update = server.alert('SV.W', { ...MADE_UP, parameters: { VTEC: [] }, replaces: [statement] });
  server.serveList([update, server.alert('TO.W', MADE_UP)]);
  await server.sources.poll('nws-alerts');
  await hearCounty(
    server,
    cap({
      id: 'water',
      sent: 10,
      code: 'CDW',
      severity: 'Severe',
      event: 'Gas Leak',
      headline: 'Gas leak',
      description: 'A main has burst.',
    }),
  );
  expect(await shownAt(server)).toEqual([
    'fresh',
    'Gas Leak',
    'Severe Thunderstorm Warning',
    'Tornado Warning',
  ]);
  expect((await server.json(`/evac?${AT_TAMPA}`)).order.result).toBe('unknown');
  expect((await server.json('/health')).problems).toContainEqual(expect.stringContaining('database'));
  for (const reply of [
    await server.post('/devices', { pushToken: tokenOf('luis'), locations: [TAMPA] }),
    await server.get('/console/api/session'),
  ]) {
    expect([reply.statusCode, reply.headers['retry-after'], reply.json().code]).toEqual([
      503,
      '10',
      'database_unavailable',
    ]);
  }

  mend();
  await server.store.check();
  expect(titles(await server.delivered()).sort()).toEqual([
    'ana: Gas Leak: Tampa',
    'ana: Tornado Warning: Tampa',
  ]);
  const later = await pushServer({ store, after: server });
  for (const process of [server, later]) {
    expect((await process.json(`/evac?${AT_TAMPA}`)).order.result).toBe(order.result);
    expect(await shownAt(process)).toEqual(expect.arrayContaining(['Gas Leak', 'Tornado Warning']));
    expect(await process.delivered()).toEqual([]);
  }
  expect(server.alerts.localGapUntil()).toBe(earlier.alerts.localGapUntil());
  expect((await server.json('/health')).problems).toEqual([]);
  expect((await server.get('/console/api/session')).statusCode).toBe(200);
});
