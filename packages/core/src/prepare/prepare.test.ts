import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MOST_QUANTITY, placeAt, readSupplyLine, renumber } from './checklist.ts';
import { articleFor } from './guide.ts';
import { MOST_IN_HOUSEHOLD } from '../places/household.ts';
import { kitFor } from './kit.ts';

test.each(['Water, 3', 'Water,3', '  Water ;  3 ', 'Water x3', 'Water × 3', '3x Water', 'Water: 03'])(
  '"%s" is three of Water',
  (line) => {
    expect(readSupplyLine(line)).toEqual({ label: 'Water', quantity: 3 });
  },
);

test.each([
  ['Sunscreen SPF 50', { label: 'Sunscreen SPF 50', quantity: 1 }],
  ['Tarp 10x12', { label: 'Tarp 10x12', quantity: 1 }],
  ['Beans, black, 6', { label: 'Beans, black', quantity: 6 }],
  ['🥫'.repeat(80), { label: '🥫'.repeat(80), quantity: 1 }],
  ['x'.repeat(81), { problem: 'long-label' }],
  [' , 3', { problem: 'no-label' }],
  ...['0', '-2', '2.5', '1,000'].map((number) => [`Water, ${number}`, { problem: 'quantity' }]),
])('"%s" reads as %o', (line, result) => {
  expect(readSupplyLine(line)).toEqual(result);
});

test('deleting an item and putting it back restores the list', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.uuid(), { minLength: 1 }), fc.nat(), (ids, pick) => {
      const items = renumber(ids.map((id) => ({ id })));
      const deleted = items[pick % items.length];
      expect(placeAt(renumber(items.filter((item) => item !== deleted)), deleted, deleted.position)).toEqual(
        items,
      );
    }),
    { seed: 1 },
  );
});

test('a kit lasts its household seven days, and the largest still fits the list', () => {
  const kit = (household) =>
    Object.fromEntries(kitFor(household).map(({ supply, quantity }) => [supply, quantity]));
  const family = kit({ people: 2, infants: 1, pets: 1, medicalPower: false });
  expect(family).toMatchObject({ water: 25, meals: 42, diapers: 70, petFoodDays: 7 });
  expect(family).not.toHaveProperty('backupPower');
  const most = MOST_IN_HOUSEHOLD;
  expect(
    Math.max(...Object.values(kit({ people: most, infants: most, pets: most, medicalPower: true }))),
  ).toBeLessThanOrEqual(MOST_QUANTITY);
});

test('a hurricane watch links to getting ready, and its warning to sheltering', () => {
  expect(['watch', 'warning'].map((level) => articleFor({ hazard: 'hurricane', level }))).toEqual([
    'get-ready',
    'hurricane',
  ]);
});
