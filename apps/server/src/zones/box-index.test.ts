import { overlaps } from '@storm/core/geo/geometry';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BoxIndex } from './box-index.ts';

test("a point finds the boxes that hold it in the list's order, also on the edge of a box or a cell", () => {
  const degrees = fc.integer({ min: -20, max: 20 }).map((steps) => steps / 32);
  const box = fc
    .tuple(degrees, degrees, degrees, degrees)
    .map(([west, south, width, height]) => [west, south, west + Math.abs(width), south + Math.abs(height)]);
  const points = fc.array(fc.record({ lat: degrees, lon: degrees }), { minLength: 20 });
  const property = fc.property(fc.array(box, { maxLength: 40 }), points, (boxes, asked) => {
    const index = new BoxIndex(boxes, (bounds) => bounds);
    for (const { lat, lon } of asked)
      expect(index.around({ lat, lon })).toEqual(
        boxes.filter((each) => overlaps(each, [lon, lat, lon, lat])),
      );
  });
  fc.assert(property, { seed: 1 });
});
