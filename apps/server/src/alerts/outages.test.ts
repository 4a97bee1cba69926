import { DAY, HOUR, MINUTE } from '@storm/core/time';
import { expect, test } from 'vitest';
import { ACTIVE, alertServer, at, feature, IPAWS } from '../../test/alerts.ts';
import { capOf, feedOf } from '../../test/cap.ts';
import { ORLANDO, pushServer, TAMPA, titles } from '../../test/phones.ts';
import { emptyStore } from '../../test/server.ts';

async function serverWithoutList() {
  const server = await pushServer();
  await server.register('ana');
  await server.issue([]);
  server.clock.advance(MINUTE);
  server.mirror.fail(ACTIVE);
  await server.sources.poll('nws-alerts');
  async function relay(...features) {
    server.mirror.serve(IPAWS, feedOf(...features.map(capOf)));
    await server.sources.poll('ipaws');
    return titles(await server.delivered());
  }
  return { server, relay };
}

test('a warning comes through IPAWS while the list is down, and is the same event when it is back', async () => {
  const { server, relay } = await serverWithoutList();
  const warning = server.alert('TO.W');
  expect(await relay(warning)).toEqual(['ana: Tornado Warning: Tampa']);
  expect(await server.json('/alerts')).toMatchObject({
    alerts: [{ source: 'nws', eventKey: 'KTBW.TO.W.0001.2024', geometry: warning.geometry }],
    freshness: { state: 'stale' },
  });
  expect(server.alerts.at(ORLANDO)).toEqual([]);

  expect(await server.issue([warning], { afterMinutes: 2 })).toEqual([]);
  expect((await server.json('/alerts')).alerts).toMatchObject([{ id: warning.properties.id }]);
  expect(await relay(warning)).toEqual([]);
  expect(server.alerts.active()).toHaveLength(1);
});

test('a cancel that came only through IPAWS still holds when the list is back', async () => {
  const { server, relay } = await serverWithoutList();
  const warning = server.alert('TO.W');
  await server.issue([warning]);
  server.mirror.fail(ACTIVE);
  server.clock.advance(5 * MINUTE);
  await server.sources.poll('nws-alerts');
  const cancel = server.alert('TO.W', { action: 'CAN' });
  expect(await relay(warning, cancel)).toEqual(['ana: Ended: Tornado Warning, Tampa']);
  expect(await server.issue([], { afterMinutes: 1 })).toEqual([]);
  expect(await relay(warning, cancel)).toEqual([]);
  expect(server.alerts.at(TAMPA)).toEqual([]);
});

test('a list that lacks what IPAWS has had for minutes is stuck', async () => {
  const server = await alertServer({ outlines: false });
  await server.list([], at(0));
  server.clock.advance(10 * MINUTE);
  await server.list([], at(0));
  await server.ipaws(capOf(feature({ vtec: 'NEW.KTBW.TO.W.0001', sent: 2 })));
  expect([server.eventsAt(TAMPA), server.alerts.freshness().state]).toEqual([['Tornado Warning'], 'stale']);
});

test('a quiet night is fresh', async () => {
  const server = await alertServer({ outlines: false });
  const advisory = feature({ event: 'Heat Advisory', ends: 600 });
  for (let poll = 0; poll < 4; poll++) {
    await server.list([advisory], at(-24));
    expect(server.alerts.freshness().state).toBe('fresh');
    server.clock.advance(HOUR);
  }
});

test('a clock an hour fast gives no fresh empty list, from either source', async () => {
  const server = await alertServer({ outlines: false });
  server.clock.advance(HOUR);
  await server.list([feature()], at(0));
  expect(await server.json('/alerts')).toMatchObject({ alerts: [], freshness: { state: 'stale' } });
  await server.list([], at(1));
  await server.ipaws();
  expect([server.alerts.freshness().state, server.alerts.localFreshnessAt(TAMPA).state]).toEqual([
    'stale',
    'stale',
  ]);
  expect(server.mirror.requests.at(-1).address).toMatch(/T20:22:00Z$/);
  expect(server.alerts.problems()).toEqual([expect.stringMatching(/clock/)]);

  server.clock.set(at(2));
  await server.list([feature()], at(2));
  expect([server.alerts.freshness().state, server.alerts.problems()]).toEqual(['fresh', []]);
});

test('a clock an hour slow still lists a warning, and is reported', async () => {
  const server = await alertServer({ outlines: false });
  server.clock.advance(-HOUR);
  await server.list([feature()], at(0));
  expect(server.eventsAt(TAMPA)).toEqual(['Tornado Warning']);
  expect(server.alerts.problems()).toEqual([expect.stringMatching(/clock/)]);
});

test('a list stamped ahead does not shut out the next', async () => {
  const server = await alertServer({ outlines: false });
  await server.list([], at(4));
  server.clock.advance(MINUTE / 2);
  await server.list([feature()]);
  expect([server.eventsAt(TAMPA), server.alerts.freshness().state]).toEqual([['Tornado Warning'], 'fresh']);
});

test('a list stamped an hour ahead does not make us ask IPAWS for the future', async () => {
  const server = await alertServer({ outlines: false });
  await server.list([], at(60));
  await server.ipaws();
  expect(server.mirror.requests.at(-1).address).toMatch(/T20:21:00Z$/);
});

test('county messages may be missing from before a first start or a long outage, and not a short one', async () => {
  const store = await emptyStore();
  const first = await alertServer({ store, outlines: false });
  await first.ipaws();
  expect(first.alerts.localGapUntil()).toBe(at(-29));
  await first.close();

  const server = await alertServer({ store, outlines: false });
  async function gapAfter(ms) {
    server.clock.advance(ms);
    await server.ipaws();
    return (await server.post('/status', { locations: [TAMPA] })).json().localMissingBefore;
  }
  expect(await gapAfter(20 * MINUTE)).toBe(at(-29));
  expect(await gapAfter(HOUR)).toBe(at(51));
  expect(server.alerts.localFreshnessAt(TAMPA).state).toBe('fresh');
  server.clock.advance(4 * DAY);
  expect(server.alerts.localGapUntil()).toBeNull();
});
