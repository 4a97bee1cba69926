import { once } from 'node:events';
import { MINUTE } from '@storm/core/time';
import { expect, test, vi } from 'vitest';
import { emptyStore, testContext } from '../../../test/server.ts';

const rules = { kind: 'reports', freshForMs: 5 * MINUTE, keepForMs: 30 * MINUTE };

test('simultaneous callers and other processes share one request', async () => {
  const [store, load] = [await emptyStore(), vi.fn(async (key) => `${key} is calm`)];
  const first = (await testContext({ store })).lookup({ ...rules, load });
  const second = (await testContext({ store })).lookup({ ...rules, load });
  await Promise.all([first('KTPA'), first('KTPA')]);
  expect((await second('KTPA')).value).toBe('KTPA is calm');
  expect(load).toHaveBeenCalledTimes(1);
});

test('while the service fails, the last answer is stale and then gone', async () => {
  const { lookup, clock } = await testContext();
  const load = vi.fn().mockResolvedValueOnce('calm').mockRejectedValue(new Error('limit'));
  const reports = lookup({ ...rules, load });
  expect((await reports('KTPA')).freshness.state).toBe('fresh');
  clock.advance(29 * MINUTE);
  expect(await reports('KTPA')).toMatchObject({ value: 'calm', freshness: { state: 'stale' } });
  await reports('KTPA');
  expect(load).toHaveBeenCalledTimes(2);
  clock.advance(2 * MINUTE);
  expect(await reports('KTPA')).toMatchObject({ value: undefined, freshness: { state: 'unavailable' } });
});

test('a caller in doubt has an older answer asked for again', async () => {
  const { lookup, clock } = await testContext();
  const load = vi.fn().mockResolvedValueOnce('calm').mockResolvedValue('windy');
  const reports = lookup({ ...rules, load });
  await reports('KTPA');
  expect((await reports('KTPA', MINUTE)).value).toBe('calm');
  clock.advance(MINUTE);
  expect((await reports('KTPA')).value).toBe('calm');
  expect((await reports('KTPA', MINUTE)).value).toBe('windy');
});

test('what memory has let go of is still kept, and reading it asks nobody', async () => {
  const { lookup, clock } = await testContext();
  const load = vi.fn(async (key) => `${key} is calm`);
  const reports = lookup({ ...rules, keysInMemory: 1, load });
  await reports('KTPA');
  await reports('KMIA');
  clock.advance(6 * MINUTE);
  expect(reports.known('KTPA').value).toBeUndefined();
  expect(await reports.kept('KTPA')).toMatchObject({ value: 'KTPA is calm', freshness: { state: 'stale' } });
  expect(load).toHaveBeenCalledTimes(2);
});

test('a stop that cuts a lookup short does not blame the service', async () => {
  const { lookup, jobs, logs } = await testContext();
  const load = () => once(jobs.signal, 'abort').then(() => Promise.reject(new Error('cut short')));
  let loading;
  const asked = lookup({ kind: 'slow', freshForMs: 1, keepForMs: 1, load: () => (loading = load()) })('key');
  await vi.waitFor(() => expect(loading).toBeDefined());
  await Promise.all([jobs.stop(), asked]);
  expect(logs).toEqual([]);
});
