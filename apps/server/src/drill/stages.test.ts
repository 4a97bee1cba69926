import { DAY, MINUTE } from '@storm/core/time';
import { expect, test } from 'vitest';
import { emptyStore, fakeClock, testServer } from '../../test/server.ts';
import { createScene } from './scene.ts';

const BEACH = { lat: 27.725, lon: -82.741 };
const HOUSE = { isGeneralArea: false, household: { home: 'house' } };
const GOING_BACK = { aftermath: 'no', return: 'yes' };
const SOURCES = ['fdem-zones', 'fdem-open-shelters', 'ipaws', 'nws-alerts', 'nhc-storms', 'nhc-texts'];

test.each([
  ['five-days', 'Tropical Storm Drill', undefined, 'none_known', false],
  ['watches', 'Hurricane Drill', 'Hurricane Watch', 'none_known', false],
  ['orders', 'Hurricane Drill', 'Hurricane Warning', 'mandatory', true],
  ['outer-bands', 'Hurricane Drill', 'Hurricane Warning', 'mandatory', true],
  ['landfall', 'Hurricane Drill', 'Hurricane Warning', 'mandatory', true],
  ['aftermath', 'Tropical Storm Drill', undefined, 'mandatory', true],
  ['return', undefined, undefined, 'none_known', true],
])('DRILL_STAGE=%s starts with %s, %s and the order %s', async (stage, storm, alert, order, hasShelters) => {
  const server = await testServer({ drill: true, env: { DRILL_STAGE: stage } });
  for (const source of SOURCES) await server.sources.poll(source);
  const report = server.situations.reportAt(BEACH);
  expect(server.storms.all()[0]?.title).toBe(storm);
  expect(report.alerts.find(({ hazard }) => hazard === 'hurricane')?.event).toBe(alert);
  expect(report.order.result).toBe(order);
  expect(report.shelters.some(({ status }) => status === 'open')).toBe(hasShelters);
  expect(server.situations.at(BEACH, HOUSE).goingBack?.answer).toBe(GOING_BACK[stage]);
  expect(server.logs.filter(({ level }) => level >= 40)).toEqual([]);
});

test('five days out, when the lightning is mostly too far off to list, its source still answers', async () => {
  const server = await testServer({ drill: true, env: { DRILL_STAGE: 'five-days' } });
  for (let minute = 0; minute < 20; minute++) {
    await server.sources.poll('baron-lightning');
    server.clock.advance(MINUTE);
  }
  expect(server.logs.filter(({ level }) => level >= 40)).toEqual([]);
  expect((await server.json('/lightning')).freshness.state).toBe('fresh');
});

test('a run lasts from five days before landfall to three days after, and then starts over', () => {
  const clock = fakeClock();
  const scene = createScene(clock.now(), clock.now, 'five-days');
  expect(scene.timeOf('landfall') - clock.now()).toBe(5 * DAY);
  clock.advance(8 * DAY - 1);
  expect([scene.run(), scene.hasReached('return')]).toEqual([0, true]);
  clock.advance(1);
  expect([scene.run(), scene.timeOf('five-days')]).toEqual([1, clock.now()]);
});

test('an unknown stage is refused, and so is another stage for a store that has begun', async () => {
  const store = await emptyStore();
  const start = (DRILL_STAGE) => testServer({ drill: true, store, env: { DRILL_STAGE } });
  await expect(start('eye')).rejects.toThrow(/^DRILL_STAGE is not valid: expected one of five-days, watches/);
  await (await start('orders')).close();
  await expect(start('return')).rejects.toThrow(/began at orders/);
});
