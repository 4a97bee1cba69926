import { expect, test } from 'vitest';
import { AT, shelter } from '../../test/evac.mjs';
import { nearestShelterFor, sheltersFirstFor } from './shelters-first.ts';
import { passesFilter } from './shelters.ts';

const SHELTERS = [
  ['near', 1, {}],
  ['closed', 2, { takesPets: true, specialNeeds: true, status: 'closed' }],
  ['pets', 3, { takesPets: true }],
  ['power', 4, { specialNeeds: true }],
  ['both', 5, { takesPets: true, specialNeeds: true }],
  ['far', 200, { takesPets: true, specialNeeds: true }],
].map(([name, distanceKm, more]) => shelter(name, [-82.5, 27.3], { distanceKm, ...more }));

test.each([
  [{ pets: 0 }, 'near closed pets power both far'],
  [{ pets: 2 }, 'pets both near closed power far'],
  [{ medicalPower: true }, 'power both near closed pets far'],
  [{ medicalPower: true, pets: 1 }, 'both power pets near closed far'],
])('%o is shown %s', (household, names) => {
  expect(sheltersFirstFor(household, SHELTERS).map(({ name }) => name)).toEqual(names.split(' '));
});

const OPEN = { status: 'open', statusBy: 'state' };
const LISTED = [
  ['unannounced', {}],
  ['full', { ...OPEN, isFull: true, takesPets: true }],
  ['ordered out', { ...OPEN, isOrderedOut: true, takesPets: true }],
  ['power', { ...OPEN, specialNeeds: true }],
  ['plain', OPEN],
  ['pets', { ...OPEN, takesPets: true }],
].map(([name, more], index) => shelter(name, [-82.5, 27.3], { distanceKm: index, ...more }));

test.each([
  [{}, 'plain'],
  [{ pets: 1 }, 'pets'],
  [{ medicalPower: true }, 'power'],
  [{ medicalPower: true, pets: 1 }, undefined],
])('the nearest that can take %o is %s', (household, name) => {
  expect(nearestShelterFor(household, LISTED, Date.parse(AT))?.name).toBe(name);
});

test('neither a full shelter nor one in an ordered zone counts as open', () => {
  const open = LISTED.filter((each) => passesFilter(each, { open: true }, Date.parse(AT)));
  expect(open.map(({ name }) => name)).toEqual(['power', 'plain', 'pets']);
});
