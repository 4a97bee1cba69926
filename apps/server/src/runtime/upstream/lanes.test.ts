import { expect, test } from 'vitest';
import { WeightedQueue } from './weighted-queue.ts';

function flooded(weights) {
  const lanes = new WeightedQueue();
  for (const [name, weight] of Object.entries(weights))
    for (let count = 0; count < 100; count++) lanes.add(name, weight, name);
  return lanes;
}
const take = (lanes, count) => Array.from({ length: count }, () => lanes.take());
const countOf = (taken, name) => taken.filter((item) => item === name).length;

test('busy lanes share the turns by weight', () => {
  const taken = take(flooded({ zones: 8, products: 1 }), 90);
  expect([countOf(taken, 'zones'), countOf(taken, 'products')]).toEqual([80, 10]);
});

test('a lane that was quiet goes next', () => {
  const lanes = flooded({ zones: 8 });
  take(lanes, 20);
  lanes.add('points', 1, 'points');
  expect(lanes.take()).toBe('points');
});

test('asking one at a time earns no more than the share', () => {
  const lanes = flooded({ zones: 8 });
  const taken = Array.from({ length: 90 }, () => {
    if (!lanes.lengthOf('points')) lanes.add('points', 1, 'points');
    return lanes.take();
  });
  expect(countOf(taken, 'points')).toBeLessThanOrEqual(11);
});
