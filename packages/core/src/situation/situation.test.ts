import { describe, expect, test } from 'vitest';
import { AT, order, report, SURGE } from '../../test/evac.mjs';
import { HOUR, MINUTE, toInstant } from '../time.ts';
import { byGravity } from './gravity.ts';
import { aged, nothingKnown, withStatus } from './known.ts';
import { nextStepOf } from './next-step.ts';
import { situationOf } from './situation.ts';

const NOW = Date.parse(AT);
const hoursOn = (hours) => toInstant(NOW + hours * HOUR);
const situation = (facts, { after = 0, isGeneralArea = false, ...household } = {}) =>
  situationOf(aged(report(facts), after), { isGeneralArea, household }, NOW + after);

const alert = (event, hazard, level, more) => ({
  id: event,
  eventKey: event,
  event,
  hazard,
  level,
  expires: hoursOn(0.5),
  untilFurtherNotice: false,
  description: '',
  instruction: null,
  ...more,
});
const COMING = {
  stormName: 'Milton',
  isHurricane: true,
  mayHaveBegun: false,
  prepareBy: hoursOn(4),
  from: hoursOn(10),
  until: hoursOn(30),
};
const CALL = {
  event: 'Hurricane Warning',
  senderName: 'NWS',
  lines: ['Remain sheltered.'],
  isBrief: false,
  until: null,
};
const TORNADO = {
  alerts: [alert('Tornado Warning', 'tornado', 'warning')],
  shelterCalls: [{ ...CALL, event: 'Tornado Warning', isBrief: true, until: hoursOn(0.5) }],
};
const HURRICANE = alert('Hurricane Warning', 'hurricane', 'warning', { untilFurtherNotice: true });
const saying = (...directives) => ({ orders: [order({ directives })] });
const ZONE_A = { action: 'mandatory', zone: 'A' };
const down = (source) => ({ sources: { ...report().sources, [source]: 'stale' } });

// prettier-ignore
test.each([
  ['none', undefined, {}],
  ['unchecked', undefined, down('orders')],
  ['not-covered', undefined, { isCovered: false }],
  ['stay-alert', 'advisory', saying({ action: 'mandatory', zone: 'B' })],
  ['prepare', 'watch', { winds: COMING }],
  ['heed-alert', 'warning', { winds: COMING, alerts: [HURRICANE] }],
  ['prepare-to-leave', 'warning', { surge: SURGE, alerts: [HURRICANE] }],
  ['consider-leaving', 'watch', { surge: SURGE, ...saying({ action: 'voluntary', zone: 'A' }) }],
  ['read-order', 'warning', saying({ action: 'mandatory', place: 'west of US 41' })],
  ['leave', 'warning', { surge: SURGE, alerts: [HURRICANE], ...saying(ZONE_A) }],
  ['shelter', 'emergency', saying(ZONE_A, { action: 'shelter' })],
  ['shelter', 'emergency', { shelterCalls: [CALL], ...saying(ZONE_A) }],
  ['shelter', 'emergency', { winds: { ...COMING, mayHaveBegun: true }, ...saying(ZONE_A) }],
  ['take-cover', 'emergency', { ...TORNADO, ...saying(ZONE_A) }],
])('the action is %s, as %s', (action, level, facts) => expect(situation(facts)).toMatchObject({ action, level }));

test('only an official message makes it a must to shelter', () => {
  expect(situation({ winds: { ...COMING, mayHaveBegun: true } })).toMatchObject({
    mustShelter: false,
    isTooLateToDrive: true,
  });
  expect(situation({ shelterCalls: [CALL] }).mustShelter).toBe(true);
});

test('with orders unread, none is known only as unknown, and one that is known still stands', () => {
  expect(situation(down('orders')).order.result).toBe('unknown');
  expect(situation({ ...down('orders'), ...saying(ZONE_A) })).toMatchObject({
    action: 'leave',
    unchecked: ['orders'],
  });
});

test("a city's centre never lends its zone, not even to an order", () => {
  expect(situation(saying(ZONE_A), { isGeneralArea: true })).toMatchObject({
    action: 'read-order',
    zone: null,
  });
});

test('a warning over part of a city counts for the city, and not for a home at its centre', () => {
  const inPart = (items) => items.map((item) => ({ ...item, isPartOfTown: true }));
  const facts = { alerts: inPart(TORNADO.alerts), shelterCalls: inPart(TORNADO.shelterCalls) };
  expect([true, false].map((isGeneralArea) => situation(facts, { isGeneralArea }).action)).toEqual([
    'take-cover',
    'none',
  ]);
});

test("the deadline is the earlier of the county's and ours, and goes once it is too late", () => {
  const deadline = (hours, more) =>
    situation({ winds: COMING, ...saying({ ...ZONE_A, deadline: hoursOn(hours) }), ...more }).deadline;
  expect(deadline(2)).toEqual({ at: hoursOn(2), setBy: 'county', hasPassed: false });
  expect(deadline(6)).toEqual({ at: hoursOn(4), setBy: 'forecast', hasPassed: false });
  expect(deadline(2, { shelterCalls: [CALL] })).toBeUndefined();
});

test('the household changes the answer and the time to allow', () => {
  expect(situation({ winds: COMING }, { home: 'mobile' })).toMatchObject({
    action: 'prepare-to-leave',
    reasons: ['weak-home', 'storm'],
  });
  expect(situation({ winds: { ...COMING, isHurricane: false } }, { home: 'mobile' }).action).toBe('prepare');
  const hours = (household) => situation({ winds: COMING, ...saying(ZONE_A) }, household).hoursToAllow;
  expect([{}, { pets: 2 }, { hasCar: false, medicalPower: true }].map(hours)).toEqual([2, 3, 12]);
});

describe('a saved copy', () => {
  test('follows the clock from deadline to too late, and then cannot say that it is over', () => {
    const at = (hours) => situation({ winds: COMING }, { after: hours * HOUR });
    expect(at(5)).toMatchObject({ action: 'prepare', deadline: { hasPassed: true } });
    expect(at(10)).toMatchObject({ action: 'shelter', deadline: undefined });
    expect(at(31).action).toBe('unchecked');
  });

  test('lets a tornado warning end, and keeps a hurricane warning', () => {
    expect(situation(TORNADO, { after: HOUR }).action).toBe('unchecked');
    expect(situation({ shelterCalls: [CALL] }, { after: 48 * HOUR }).action).toBe('shelter');
  });

  test('keeps warning of surge but stops reassuring', () => {
    const later = { after: 31 * MINUTE };
    expect(situation({ surge: SURGE }, later).surge).toEqual(SURGE);
    expect(situation({ surge: { result: 'outside' } }, later).surge).toEqual({ result: 'unknown' });
  });
});

describe('a later status', () => {
  const status = (state, more) => ({
    isCovered: true,
    alerts: [],
    orders: [],
    ordersMissingBefore: null,
    sources: { alerts: state, orders: state },
    ...more,
  });
  const actionOf = (facts) => situationOf(facts, { isGeneralArea: false, household: {} }, NOW).action;

  test('takes a danger away only if it is fresh', () => {
    for (const [action, danger] of [
      ['leave', saying(ZONE_A)],
      ['take-cover', TORNADO],
    ]) {
      expect(actionOf(withStatus(report(danger), status('unavailable')))).toBe(action);
      expect(actionOf(withStatus(report(danger), status('fresh')))).toBe('none');
    }
  });

  test('warns a place that has no report', () => {
    const bare = nothingKnown({ lat: 27.3, lon: -82.5 }, 'Sarasota');
    expect(actionOf(withStatus(bare, status('fresh', saying(ZONE_A))))).toBe('read-order');
    expect(actionOf(withStatus(bare, status('fresh', { alerts: TORNADO.alerts })))).toBe('take-cover');
  });
});

describe('after a storm', () => {
  const notice = (reentry, more) => ({
    id: reentry,
    topics: ['re-entry'],
    reentry,
    readBy: 'staff',
    issuedAt: hoursOn(-1),
    endsAt: hoursOn(12),
    area: null,
    zones: [],
    ...more,
  });
  const after = (...notices) => ({ recovery: [{ county: 'Sarasota', stormEndedAt: hoursOn(-3), notices }] });
  const LIFT = order({ id: 'lift', issuedAt: hoursOn(-2), directives: [{ action: 'lift' }] });
  const LIFTED = { orders: [LIFT, order()] };
  const liftedWith = (words) => ({ orders: [{ ...LIFT, text: `All orders are lifted. ${words}` }, order()] });
  // prettier-ignore
  const SIESTA_KEY = { type: 'Polygon', coordinates: [[[-82.6, 27.2], [-82.5, 27.2], [-82.5, 27.3], [-82.6, 27.3], [-82.6, 27.2]]] };

  // prettier-ignore
  test.each([
    ['recover', 'unknown', after()],
    ['stay-away', 'no', { ...after(), ...saying(ZONE_A) }],
    ['recover', 'read', { ...after(), ...saying({ action: 'mandatory', place: 'west of US 41' }) }],
    ['recover', 'yes', { ...after(), ...LIFTED }],
    ['stay-away', 'no', { ...after(notice('closed')), ...LIFTED }],
    ['recover', 'yes', { ...after(notice('closed', { zones: ['B'] })), ...LIFTED }],
    ['recover', 'read', { ...after(notice('open')), ...saying(ZONE_A) }],
    // A county's lift replaces its earlier word for all, and does not open what was closed apart.
    ['recover', 'yes', { ...after(notice('closed', { issuedAt: hoursOn(-2.5) })), ...LIFTED }],
    ['recover', 'read', { ...after(notice('closed', { issuedAt: hoursOn(-2.5), zones: ['A'] })), ...LIFTED }],
    ['recover', 'read', { ...after(notice('closed', { issuedAt: hoursOn(-2.5), area: SIESTA_KEY })), ...LIFTED }],
    ['recover', 'read', { ...after(), ...liftedWith('The barrier islands remain closed.') }],
    ['recover', 'read', { ...after(), ...liftedWith('There is no access to Siesta Key.') }],
    ['recover', 'yes', { ...after(), ...liftedWith('Schools remain closed. Shelters will be closed at noon.') }],
    ['heed-alert', 'yes', { ...after(), ...LIFTED, alerts: [alert('Flood Warning', 'flood', 'warning')] }],
    ['stay-away', 'no', { ...after(), ...saying(ZONE_A), alerts: [alert('Hurricane Local Statement', 'hurricane', 'advisory')] }],
    // The next storm, or this one after all.
    ['leave', undefined, { ...after(), ...saying(ZONE_A), winds: COMING }],
    ['leave', undefined, { ...after(), ...saying(ZONE_A), alerts: [HURRICANE] }],
  ])('%s, and going back is %s (%#)', (action, answer, facts) => {
    const got = situation(facts, { home: 'house' });
    expect([got.action, got.goingBack?.answer]).toEqual([action, answer]);
  });

  test('offline, a notice ends by the clock, and its end is no yes', () => {
    const answerAfter = (hours) =>
      situation(after(notice('closed')), { after: hours * HOUR }).goingBack.answer;
    expect([answerAfter(11), answerAfter(12)]).toEqual(['no', 'unknown']);
  });

  test('an order that lapses unlifted is no yes', () => {
    const facts = {
      ...after(notice('limited', { topics: ['curfew'], reentry: undefined, endsAt: hoursOn(300) })),
      ...saying(ZONE_A),
    };
    expect(situation(facts, { after: 250 * HOUR }).goingBack.answer).toBe('unknown');
  });
});

test('under a tornado warning the one action is to read it, and not to call 911', () => {
  const stepOf = (facts) => nextStepOf(situation(facts), false);
  expect([TORNADO, { shelterCalls: [CALL] }].map(stepOf)).toEqual(['read-alert', 'call-911']);
});

test("among places, a county's voluntary order comes before the storm center's own word", () => {
  const update = { id: 'u', severity: 'severe', issuedAt: AT, expiresAt: hoursOn(1) };
  const places = [{ updates: [update] }, saying({ action: 'voluntary', zone: 'A' })].map((facts) =>
    situation(facts),
  );
  expect(places.toSorted(byGravity).map(({ action }) => action)).toEqual(['consider-leaving', 'read-update']);
});
