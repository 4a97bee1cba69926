import { describe, expect, test } from 'vitest';
import { AT, order, report, SURGE } from '../../test/evac.mjs';
import { HOUR, MINUTE } from '../time.ts';
import { plainAnswer } from './plain-answer.ts';

const NOW = Date.parse(AT);
const hoursOn = (hours) => new Date(NOW + hours * HOUR).toISOString();
const answerTo = (facts, { after = 0, isCityCentre = false } = {}) =>
  plainAnswer(report(facts), { now: NOW + after, receivedAt: NOW, isCityCentre });

const COMING = {
  stormName: 'Milton',
  mayHaveBegun: false,
  prepareBy: hoursOn(4),
  from: hoursOn(10),
  until: hoursOn(30),
};
const SHELTER = {
  event: 'Hurricane Warning',
  senderName: 'NWS',
  lines: ['Remain sheltered.'],
  isBrief: false,
  until: null,
};
const TORNADO = { ...SHELTER, event: 'Tornado Warning', isBrief: true, until: hoursOn(0.5) };

test.each([
  ['in-zone', {}],
  ['outside-zones', { zone: { result: 'outside', zoneLetter: null } }],
  ['zone-unknown', { zone: { result: 'unknown', zoneLetter: null } }],
  ['in-surge-area', { surge: SURGE }],
  ['order-in-county', { surge: SURGE, orders: [order({ zones: ['B'] })] }],
  ['order-names-zone', { surge: SURGE, orders: [order({ id: 'newer', zones: [] }), order()] }],
  ['take-cover', { orders: [order()], shelterCalls: [TORNADO] }],
  ['too-late', { orders: [order()], shelterCalls: [TORNADO, SHELTER] }],
  ['too-late', { orders: [order()], winds: { ...COMING, mayHaveBegun: true } }],
])('the verdict is %s', (verdict, facts) => expect(answerTo(facts).verdict).toBe(verdict));

test("a city's centre never lends its zone, not even to an order", () => {
  expect(answerTo({}, { isCityCentre: true })).toMatchObject({ verdict: 'needs-address', zone: null });
  expect(answerTo({ orders: [order()] }, { isCityCentre: true }).verdict).toBe('order-in-county');
});

test('the deadline is dropped when the warning says to shelter', () => {
  expect(answerTo({ winds: COMING }).deadline).toEqual({
    stormName: 'Milton',
    prepareBy: hoursOn(4),
    hasPassed: false,
  });
  expect(answerTo({ winds: COMING, shelterCalls: [SHELTER] })).toMatchObject({
    deadline: null,
    isTooLateToDrive: true,
  });
});

describe('a saved copy', () => {
  test('follows the clock from deadline to too late to passed', () => {
    const at = (hours) => answerTo({ winds: COMING }, { after: hours * HOUR });
    expect(at(5)).toMatchObject({ verdict: 'in-zone', deadline: { hasPassed: true } });
    expect(at(10)).toMatchObject({ verdict: 'too-late', deadline: null });
    expect(at(31)).toMatchObject({ verdict: 'in-zone', deadline: null });
  });

  test('lets a tornado warning end, and keeps a hurricane warning', () => {
    expect(answerTo({ shelterCalls: [TORNADO] }, { after: HOUR }).verdict).toBe('in-zone');
    expect(answerTo({ shelterCalls: [SHELTER] }, { after: 48 * HOUR }).verdict).toBe('too-late');
  });

  test('keeps warning of surge but stops reassuring', () => {
    const later = { after: 31 * MINUTE };
    expect(answerTo({ surge: SURGE }, later).surge).toEqual(SURGE);
    expect(answerTo({ surge: { result: 'outside' } }, later).surge).toEqual({ result: 'unknown' });
    expect(answerTo({}, later)).toMatchObject({ surge: { result: 'unknown' }, couldCheckOrders: false });
  });
});

describe('an order', () => {
  const lift = (zones) => order({ id: 'lift', lifts: true, zones, appliesTo: ['order'] });

  test('stands after its message expires', () => {
    expect(answerTo({ orders: [order()] }, { after: 24 * HOUR })).toMatchObject({
      verdict: 'order-names-zone',
      orders: [{ hasExpired: true }],
    });
  });

  test.each([
    [['B'], 'order-names-zone'],
    [['A'], 'in-zone'],
    [[], 'in-zone'],
  ])('for A and B, lifted for %j, leaves zone A at %s', (zones, verdict) => {
    expect(answerTo({ orders: [lift(zones), order()] }).verdict).toBe(verdict);
  });

  test('is not lifted by a message that is about another order', () => {
    expect(answerTo({ orders: [order({ id: 'other' }), lift([])] }).verdict).toBe('order-names-zone');
  });
});

test('silence about winds counts only from current sources, in a recent report', () => {
  expect(answerTo({}).couldCheckDriving).toBe(true);
  expect(answerTo({}, { after: HOUR }).couldCheckDriving).toBe(false);
  expect(answerTo({ sources: { ...report().sources, weather: 'stale' } }).couldCheckDriving).toBe(false);
});
