import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MOST_QUANTITY, placeAt, readSupplyLine, renumber } from './checklist.ts';
import { articleFor } from './guide.ts';
import { MOST_IN_HOUSEHOLD } from '../places/household.ts';
import { kitFor, repacked } from './kit.ts';

test.each(['Water, 3', 'Water,3', '  Water ;  3 ', 'Water x3', 'Water × 3', '3x Water'])(
  '"%s" is three of Water',
  (line) => {
    expect(readSupplyLine(line)).toEqual({ label: 'Water', quantity: 3 });
  },
);

test.each([
  ['Beans, black, 6', { label: 'Beans, black', quantity: 6 }],
  ['🥫'.repeat(80), { label: '🥫'.repeat(80), quantity: 1 }],
  ['x'.repeat(81), { problem: 'long-label' }],
  [' , 3', { problem: 'no-label' }],
  ...['0', '-2', '2.5'].map((number) => [`Water, ${number}`, { problem: 'quantity' }]),
])('"%s" reads as %o', (line, result) => {
  expect(readSupplyLine(line)).toEqual(result);
});

test.each([
  'Cash $1,500',
  'Cash, 1,500',
  'Tarp 10 x 12',
  'Tarp 10x12',
  'Tarp 10 ft x 12',
  'Pills at 8:30',
  'Gate code: 042',
  'Gate code, 042',
  'Gate code: 42',
  'Locker, 4821',
  'Policy ends June 5, 2027',
  'Rooms 1, 2',
  '2 x 4 lumber',
  'Sunscreen SPF 50',
  '007 x tag',
])('"%s" is kept as it was typed', (label) => {
  expect(readSupplyLine(label)).toEqual({ label, quantity: 1 });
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

test("a kit's counts follow its household, and leave alone what was changed by hand", () => {
  const before = { people: 4, pets: 1 };
  const items = [
    { label: 'Water', supply: 'water', quantity: 32, checked: true },
    { label: 'Meals', supply: 'meals', quantity: 100, checked: true },
    { label: 'Torches', supply: 'flashlights', quantity: 4, checked: true },
    { label: 'Kibble', supply: 'petFoodDays', quantity: 7, checked: false },
    { label: 'Rope', quantity: 2, checked: false },
  ];
  const { kept, lacking } = repacked(items, { before, after: { people: 3, infants: 2 }, addsAll: false });
  expect(kept.map(({ label, quantity, checked }) => [label, quantity, checked])).toEqual([
    ['Water', 35, false],
    ['Meals', 100, true],
    ['Torches', 3, true],
    ['Rope', 2, false],
  ]);
  // The batteries and the rest were deleted, and stay so.
  expect(lacking.map(({ supply }) => supply)).toEqual(['formulaDays', 'diapers']);
});

test('a first kit takes nothing from what was already listed', () => {
  const items = [
    { supply: 'diapers', quantity: 20, checked: false },
    { supply: 'batteries', quantity: 40, checked: true },
  ];
  expect(repacked(items, { before: undefined, after: {}, addsAll: true }).kept).toEqual(items);
});

test('a hurricane watch links to getting ready, and its warning to sheltering', () => {
  expect(['watch', 'warning'].map((level) => articleFor({ hazard: 'hurricane', level }))).toEqual([
    'get-ready',
    'hurricane',
  ]);
});
