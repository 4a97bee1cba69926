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
