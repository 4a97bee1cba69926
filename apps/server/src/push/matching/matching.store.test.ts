import { contains } from '@storm/core/geo/geometry';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pushServer } from '../../../test/phones.ts';
import { columnOf, rowOf } from '../devices/grid.ts';
import { CoverIndex } from './cover-index.ts';

/** Often exactly on a line of the grid, where a mistake would be. */
const near = (centre) =>
  fc.oneof(
    fc.integer({ min: -8, max: 8 }).map((cells) => Number((centre + cells / 100).toFixed(2))),
    fc.integer({ min: -80_000, max: 80_000 }).map((millionths) => centre + millionths / 1e6),
  );
const point = fc.record({ lat: near(28), lon: near(-82) });
/** Rings may cross themselves and each other, and are left unclosed. */
const ring = fc.array(fc.tuple(near(-82), near(28)), { minLength: 3, maxLength: 9 });
const area = fc
  .array(fc.array(ring, { minLength: 1, maxLength: 2 }), { minLength: 1, maxLength: 2 })
  .map((coordinates) => ({ type: 'MultiPolygon', coordinates }));

test('the index agrees with the plain test at every point, and its runs hold every covered one', () => {
  const agrees = fc.property(area, fc.array(point, { minLength: 50, maxLength: 50 }), (shape, points) => {
    const index = new CoverIndex([{ inside: [shape] }]);
    const runs = index.runs();
    const corners = shape.coordinates.flat(2).map(([lon, lat]) => ({ lat, lon }));
    for (const { lat, lon } of [...points, ...corners]) {
      const isCovered = contains(shape, { lat, lon });
      expect(index.partAt(lat, lon) === 0).toBe(isCovered);
      const holding = runs.filter(
        ({ row, from, to }) => row === rowOf(lat) && from <= columnOf(lon) && columnOf(lon) <= to,
      );
      if (isCovered) expect(holding).toHaveLength(1);
    }
  });
  fc.assert(agrees, { seed: 3, numRuns: 300 });
});

test('the audience is exactly the phones with a covered place, also when a town fills many pages', async () => {
  const server = await pushServer();
  const town = { lat: 28.001, lon: -82.001 };
  const phones = fc.sample(fc.array(point, { minLength: 1, maxLength: 4 }), { seed: 5, numRuns: 250 });
  for (const [index, points] of phones.entries()) {
    if (index % 2) points.push(town, town, town, town);
    await server.register(
      index,
      points.map((at, slot) => ({ id: String(slot), name: 'Home', ...at })),
    );
  }
  for (const shape of fc.sample(area, { seed: 8, numRuns: 25 })) {
    const covered = phones.filter((points) => points.some((at) => contains(shape, at)));
    expect(await server.push.count('storm-center', { inside: [shape] })).toBe(covered.length);
  }
  const onlyTown = {
    boxes: [[-83, 27, -81, 29]],
    covers: ({ lat, lon }) => lat === town.lat && lon === town.lon,
  };
  expect(await server.push.count('storm-center', { nearby: onlyTown })).toBe(125);
});
