import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isNameOf, MOST_RESULTS, searchPlaces } from './search.ts';
import { spellingKey } from './spelling.ts';
import { TOWNS } from './towns.ts';

const names = (typed) => searchPlaces(typed).map(({ name }) => name);

test.each([
  ['Vilano Beach', /^Vill?ano/],
  ['Westwood Lakes', /^Westwood Lake/],
])('%s is listed once, with its people', (name, spellings) => {
  const listed = TOWNS.filter((town) => spellings.test(town.name));
  expect(listed.map((town) => [town.name, town.population > 0])).toEqual([[name, true]]);
});

test.each([
  ['TAMPA', 'Tampa'],
  ['  tampa ,  fl ', 'Tampa'],
  ['Tampa, Florida, USA', 'Tampa'],
  ['Saint Petersburg', 'St. Petersburg'],
  ['st pete', 'St. Petersburg'],
  ['stpete', 'St. Petersburg'],
  ['Ft. Myers', 'Fort Myers'],
  ['ft myers bch', 'Fort Myers Beach'],
  ['ftlauderdale', 'Fort Lauderdale'],
  ['Boca Ratón', 'Boca Raton'],
  ['De Land', 'DeLand'],
  ['keywest', 'Key West'],
  ['Land O’ Lakes', "Land O' Lakes"],
  ['Florida City, FL', 'Florida City'],
  ['lauderdale', 'Lauderdale Lakes'],
  ['jax', 'Jacksonville'],
  ['orlnado', 'Orlando'],
  ['talahassee', 'Tallahassee'],
  ['Kissimmmee', 'Kissimmee'],
  ['Talahasee', 'Tallahassee'],
  ['Kisimee', 'Kissimmee'],
  ['Okachobee', 'Okeechobee'],
  ['Appalachacola', 'Apalachicola'],
  ['Penzakola', 'Pensacola'],
  ['Zefyrhills', 'Zephyrhills'],
  ['Sarazota, FL', 'Sarasota'],
  ['Horseshoe Beach', 'Horseshoe Beach'],
  ['33602', 'Tampa 33602'],
  ['Tampa, FL 33602-1234', 'Tampa 33602'],
  ['Lee County', 'Cape Coral'],
  ['', 'Jacksonville'],
])('"%s" finds %s first', (typed, name) => {
  expect(names(typed)[0]).toBe(name);
});

test.each([
  ['ft myers, Lee County, FL', true],
  ['Tampa, Florida, USA', true],
  ['Tampa 33602', true],
  ['336', false],
  ['Jackson', false],
  ['Lee County', false],
  ['Atlanta', false],
])('whether "%s" is the name of what it finds: %s', (typed, isName) => {
  expect(isNameOf(searchPlaces(typed)[0], typed)).toBe(isName);
});

test('typos can be refused', () => {
  expect(searchPlaces('Atlanta', { forgivesTypos: false })).toEqual([]);
});

test('towns of one name are told apart by county', () => {
  const counties = searchPlaces('Midway').map(({ county }) => county);
  expect(counties).toEqual(['Santa Rosa', 'Gadsden', 'Seminole']);
  expect(searchPlaces('Midway, Gadsden County').map(({ county }) => county)).toEqual(['Gadsden']);
});

test.each(['Savannah', '90210', '33602 Main St', '???', 'constructor'])('"%s" finds nothing', (typed) => {
  expect(names(typed)).toEqual([]);
});

test('every town is found by its own name', () => {
  expect(TOWNS.length).toBeGreaterThan(955);
  expect(TOWNS.filter(({ name }) => spellingKey(names(name)[0]) !== spellingKey(name))).toEqual([]);
});

test('one wrong letter anywhere still finds a town', () => {
  const towns = fc.constantFrom(...TOWNS.filter(({ name }) => /^[A-Za-z]{6,}$/.test(name)));
  fc.assert(
    fc.property(towns, fc.nat(), ({ name }, at) => {
      const letters = name.split('');
      letters[at % name.length] = 'q';
      expect(names(letters.join(''))).toContain(name);
    }),
    { seed: 1 },
  );
});

test('any text at all gets a short list', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (typed) => searchPlaces(typed).length <= MOST_RESULTS),
    { seed: 1 },
  );
});
