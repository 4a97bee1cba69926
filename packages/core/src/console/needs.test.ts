import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AT, order, shelter } from '../../test/evac.mjs';
import { standingOrders } from '../orders/fold.ts';
import { MINUTE, toInstant } from '../time.ts';
import { needsOf, verdictOn } from './needs.ts';

const NOW = Date.parse(AT);
const FRESH = { messages: 'fresh', warnings: 'fresh', shelters: 'fresh' };
const QUIET = { inbox: [], bulletins: [], underSurgeWarning: [], shelters: [], sources: [], checks: FRESH };

const needs = (given) => needsOf({ ...QUIET, ...given }, NOW);
const message = (id, directives, checked = null) => ({ order: order({ id, directives }), checked });
const bulletin = (id, minutesAgo, state = 'waiting') => ({
  id,
  state,
  submittedAt: toInstant(NOW - minutesAgo * MINUTE),
});

test('messages that order something wait until they are checked, the doubtful ones first', () => {
  const inbox = [
    message('plain', [{ action: 'mandatory', zone: 'A' }]),
    message('checked', [{ action: 'mandatory', zone: 'A' }], { author: 'Ana', at: AT }),
    message('no order', []),
    message('doubtful', [{ action: 'mandatory', isDoubtful: true }]),
  ];
  expect(needs({ inbox }).messages.map((item) => item.order.id)).toEqual(['doubtful', 'plain']);
});

test('the approval that lapses first leads, and one that has lapsed or was decided is no need', () => {
  const bulletins = [
    bulletin('new', 1),
    bulletin('old', 25),
    bulletin('lapsed', 31),
    bulletin('sent', 2, 'released'),
  ];
  expect(needs({ bulletins }).approvals.map(({ id }) => id)).toEqual(['old', 'new']);
});

test.each([
  ['nothing', [], true],
  ['a voluntary order', [order({ directives: [{ action: 'voluntary', zone: 'A' }] })], false],
  ['an order to shelter', [order({ directives: [{ action: 'shelter' }] })], false],
  ['an order for a gas leak', [order({ isIncident: true })], true],
  [
    'words that we could not read',
    [order({ directives: [{ action: 'mandatory', isDoubtful: true }] })],
    true,
  ],
  [
    'an order that was lifted',
    [order({ id: 'lift', issuedAt: AT, directives: [{ action: 'lift' }] }), order()],
    true,
  ],
])('a county under a surge warning with %s', (_, orders, isListed) => {
  const underSurgeWarning = [{ county: 'Sarasota', standing: standingOrders('Sarasota', orders, NOW) }];
  expect(needs({ underSurgeWarning }).unorderedCounties).toEqual(isListed ? ['Sarasota'] : []);
});

test('a shelter is full only while a live list says so', () => {
  const listed = { status: 'open', statusBy: 'fema' };
  const shelters = [
    shelter('Full', [-82, 27], { ...listed, isFull: true }),
    shelter('Open', [-82, 27], listed),
    shelter('Full last week', [-82, 27], { ...listed, isFull: true, updatedAt: '2024-10-02T00:00:00.000Z' }),
  ];
  expect(needs({ shelters }).fullShelters.map(({ name }) => name)).toEqual(['Full']);
});

test('the desk is clear only when all was checked, the answer is current and nothing waits', () => {
  const state = fc.constantFrom('fresh', 'stale', 'unavailable');
  const checks = fc.record({ messages: state, warnings: state, shelters: state });
  fc.assert(
    fc.property(checks, state, fc.boolean(), fc.boolean(), (given, ofRadar, isWaiting, isCurrent) => {
      const sources = [{ name: 'Radar', state: ofRadar }];
      const bulletins = isWaiting ? [bulletin('one', 1)] : [];
      const { verdict, count } = verdictOn(needs({ checks: given, sources, bulletins }), isCurrent);
      const isBlind = Object.values(given).some((each) => each !== 'fresh');
      expect(count).toBe(Number(isWaiting) + Number(ofRadar !== 'fresh'));
      expect(verdict === 'clear').toBe(isCurrent && !isBlind && count === 0);
      expect(verdict === 'unknown').toBe(!isCurrent || (isBlind && !isWaiting));
    }),
    { seed: 19, numRuns: 500 },
  );
});
