import { expect, test } from 'vitest';
import { shelter } from '../../test/evac.mjs';
import { sheltersFirstFor } from './shelters-first.ts';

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
  expect(sheltersFirstFor(household, SHELTERS, 0).map(({ name }) => name)).toEqual(names.split(' '));
});
