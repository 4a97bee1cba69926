import fc from 'fast-check';
import { expect, test } from 'vitest';
import { looksLikeStreetAddress } from './replies.ts';
import { unusedName, withActive, withAdded, without, withRestored } from './saved-locations.ts';

let count = 0;
const place = (name, more) => ({
  id: name,
  name,
  kind: 'city',
  county: 'Lee',
  lat: count++,
  lon: 0,
  isActive: false,
  isCurrentGps: false,
  ...more,
});
const listOf = (...places) => places.reduce(withAdded, []);
const activeIn = (saved) => saved.filter(({ isActive }) => isActive).map(({ id }) => id);

test('the first place is active, and a later one only if it asks to be', () => {
  expect(activeIn(listOf(place('Alva'), place('Estero')))).toEqual(['Alva']);
  expect(activeIn(listOf(place('Alva'), place('Estero', { isActive: true })))).toEqual(['Estero']);
});

test('a name, an address or the GPS place is saved only once', () => {
  const gps = { kind: 'gps', isCurrentGps: true };
  const saved = listOf(place('Mom', { kind: 'address', streetAddress: '1 Elm St' }), place('Near Alva', gps));
  expect(withAdded(saved, place(' mom ', { kind: 'pin' }))).toBe('already-saved');
  expect(withAdded(saved, place('Home', { kind: 'address', streetAddress: '1 Elm St' }))).toBe(
    'already-saved',
  );
  expect(withAdded(saved, place('Near Estero', gps))).toBe('already-saved');
  expect(withAdded(saved, place('Near Alva', { kind: 'pin' }))).toHaveLength(3);
});

test('one spot is saved once, whatever it is called, but the house next door is another', () => {
  const spot = { kind: 'pin', lat: 27.5, lon: -82.7 };
  const saved = listOf(place('Pin', spot));
  expect(withAdded(saved, place('Pin 2', spot))).toBe('already-saved');
  expect(withAdded(saved, place('Home', { ...spot, kind: 'address', lat: 27.50005 }))).toBe('already-saved');
  expect(withAdded(saved, place('Next door', { ...spot, lat: 27.5002 }))).toHaveLength(2);
  expect(withAdded(saved, place('Anna Maria', { ...spot, kind: 'city' }))).toHaveLength(2);
});

test('undoing any run of removals, the latest first, gives back the very list', () => {
  // Release 0.1.0 let one spot be saved twice.
  const twins = ['Pin', 'Pin 2'].map((name) => place(name, { kind: 'pin', lat: 27.5 }));
  const all = [...listOf(place('Alva'), place('Estero'), place('Sanibel')), ...twins];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(
        all.map(({ id }) => id),
        { maxLength: 4 },
      ),
      (ids) => {
        const lists = ids.reduce((past, id) => [...past, without(past.at(-1), id)], [all]);
        const restored = ids.reduceRight(
          (saved, id, step) =>
            withRestored(
              saved,
              lists[step].find((each) => each.id === id),
              lists[step],
            ),
          lists.at(-1),
        );
        expect(restored).toEqual(all);
      },
    ),
    { seed: 1 },
  );
});

test('a namesake in another county is saved under its county, once', () => {
  const second = place('Midway', { id: 'second', county: 'Gadsden' });
  const saved = listOf(place('Midway', { county: 'Santa Rosa' }), second);
  expect(saved.map(({ name }) => name)).toEqual(['Midway', 'Midway (Gadsden)']);
  expect(withAdded(without(saved, 'Midway'), second)).toBe('already-saved');
});

test('the eleventh place is refused', () => {
  const saved = listOf(...Array.from({ length: 10 }, (_, index) => place(`Town ${index}`)));
  expect(saved).toHaveLength(10);
  expect(withAdded(saved, place('One more'))).toBe('too-many');
});

test('there is always one active place', () => {
  const saved = listOf(place('Alva'), place('Estero'));
  expect(activeIn(withActive(saved, 'removed in another tab'))).toEqual(['Alva']);
  expect(activeIn(without(saved, 'Alva'))).toEqual(['Estero']);
  expect(activeIn(without(without(saved, 'Alva'), 'Estero'))).toEqual(['Estero']);
});

test('a suggested name is numbered until it is free', () => {
  expect(unusedName(listOf(place('Pin'), place('pin 2')), 'Pin')).toBe('Pin 3');
});

test('a street address is told from a town or a ZIP code', () => {
  expect(['100 Example St', '12B 5th Ave', '33602 Main'].map(looksLikeStreetAddress)).toEqual([
    true,
    true,
    true,
  ]);
  expect(['Tampa 33602', '33602', '33602-1234'].map(looksLikeStreetAddress)).toEqual([false, false, false]);
});
