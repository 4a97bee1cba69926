import { expect, test } from 'vitest';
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
