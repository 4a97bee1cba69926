import { expect, test } from 'vitest';
import { AT, order } from '../../test/evac.mjs';
import { standingOrders } from '../orders/fold.ts';
import { orderAreasOf } from './desk-map.ts';

const POLYGON = {
  type: 'Polygon',
  coordinates: [
    [
      [-82.6, 27.2],
      [-82.5, 27.2],
      [-82.5, 27.3],
      [-82.6, 27.2],
    ],
  ],
};
const NOTHING = { zones: [], polygons: [], isWholeCounty: false };

const areasOf = (...orders) =>
  orderAreasOf('Sarasota', standingOrders('Sarasota', orders, Date.parse(AT)), ['A', 'B', 'C']);
const mandatory = (...groups) => groups.map((group) => ({ action: 'mandatory', ...group }));

test.each([
  ['zones', [{ zone: 'B' }, { zone: 'A' }], null, { zones: ['A', 'B'], isExact: true }],
  ['a zone and mobile homes', [{ zone: 'A' }, { home: 'mobile' }], null, { zones: ['A'], isExact: false }],
  ['the mobile homes of a zone', [{ zone: 'C', home: 'mobile' }], null, { isExact: false }],
  ['a zone that the map lacks', [{ zone: 'Q' }], null, { isExact: false }],
  ['part of a zone', [{ zone: 'B', place: 'west of US 41' }], null, { isExact: false }],
  ['everyone', [{}], null, { isWholeCounty: true, isExact: true }],
  ['everyone but a zone', [{ except: [{ zone: 'C' }] }], null, { isWholeCounty: true, isExact: false }],
  ['a place with its polygon', [{ place: 'the keys' }], POLYGON, { polygons: [POLYGON], isExact: true }],
  ['a place with none', [{ place: 'the keys' }], null, { isExact: false }],
  [
    'a zone and a place, sent to a polygon',
    [{ zone: 'A' }, { place: 'the keys' }],
    POLYGON,
    { zones: ['A'], isExact: false },
  ],
  ['somebody that we could not read', [{ isDoubtful: true }], null, { isExact: false }],
])('an order for %s is drawn no wider than it is known to be', (_, groups, area, drawn) => {
  expect(areasOf(order({ directives: mandatory(...groups), area }))).toMatchObject([
    { ...NOTHING, ...drawn },
  ]);
});

test('a lifted zone leaves the map, and each level has its own zones', () => {
  const first = order({
    directives: [...mandatory({ zone: 'A' }, { zone: 'B' }), { action: 'voluntary', zone: 'C' }],
  });
  const lift = order({ id: 'lift', issuedAt: AT, directives: [{ action: 'lift', zone: 'B' }] });
  expect(areasOf(lift, first).map(({ id, zones }) => `${id}: ${zones.join()}`)).toEqual([
    'Sarasota mandatory: A',
    'Sarasota voluntary: C',
  ]);
});
