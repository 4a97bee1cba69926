import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { box } from '../../test/alerts.ts';
import { outerEdges } from './outer-edges.ts';

test('the border between two zones is left out, even when their outlines do not quite meet', async () => {
  const [west, east] = await outerEdges([box(0, 0, 1, 1), box(1.01, 0, 2, 1)]);
  expect(west.coordinates).toEqual([
    [
      [0, 0],
      [1, 0],
    ],
    [
      [1, 1],
      [0, 1],
      [0, 0],
    ],
  ]);
  expect(east.coordinates).toEqual([
    [
      [1.01, 0],
      [2, 0],
      [2, 1],
      [1.01, 1],
    ],
  ]);
});

test('tracing many small zones lets requests in, but not after each zone', async () => {
  let ms = performance.now() + 10_000;
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => ++ms);
  onTestFinished(() => clock.mockRestore());
  const tracing = outerEdges(Array.from({ length: 150 }, (_, at) => box(at, 0, at + 1, 1)));
  let turns = 0;
  while (!(await Promise.race([tracing, yieldToEventLoop()]))) turns++;
  expect(turns).toBeGreaterThan(5);
  expect(turns).toBeLessThan(20);
});
