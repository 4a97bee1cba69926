import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CachedLedger } from './cached-ledger.ts';

test('it holds what a map would, however many different entries there are', () => {
  const write = fc.tuple(fc.nat(20_000), fc.oneof(fc.nat(3), fc.nat(2 ** 30)));
  const agrees = fc.property(fc.array(write, { maxLength: 2000, size: 'max' }), (writes) => {
    const ledger = new CachedLedger();
    for (const [device, entry] of writes) ledger.set(device, entry);
    const expected = [...new Map(writes)].sort(([a], [b]) => a - b);
    expect(expected.map(([device]) => [device, ledger.get(device)])).toEqual(expected);
    expect([...ledger]).toEqual(expected.filter(([, entry]) => entry));
    expect(ledger.get(30_000)).toBe(0);
  });
  fc.assert(agrees, { seed: 14, numRuns: 20 });
});

test('a million phones take about a megabyte', () => {
  const ledger = new CachedLedger();
  for (let device = 0; device < 1e6; device++) ledger.set(device, 1000 + (device % 40));
  expect(ledger.bytes / 1e6).toBeCloseTo(1.05, 1);
});
