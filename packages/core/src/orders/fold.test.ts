import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { AT, order } from '../../test/evac.mjs';
import { DAY, HOUR, MINUTE, toInstant } from '../time.ts';
import { orderAt } from './answer.ts';
import { THIS_AREA } from './order.ts';

const START = Date.parse(AT);
const each = (action, zones, more) => [...zones].map((zone) => ({ action, zone, ...more }));
const must = (zones, more) => each('mandatory', zones, more);
const may = (zones) => each('voluntary', zones);
const lift = (zones, more) => each('lift', zones, more);
const LIFT = { action: 'lift' };
const MOBILE = { action: 'mandatory', home: 'mobile' };
const SHELTER = { action: 'shelter' };
const box = (west, east) => ({
  type: 'Polygon',
  coordinates: [
    [
      [west, 27],
      [east, 27],
      [east, 28],
      [west, 28],
    ],
  ],
});
const [AROUND_HOME, ACROSS_TOWN] = [box(-83, -82), box(-82, -81)];

/** Messages a minute apart, each a list of directives or an object with more. Their ids count from "0". */
const sent = (...messages) =>
  messages.map((given, index) =>
    order({
      id: String(index),
      text: `Message ${index}`,
      issuedAt: toInstant(START + index * MINUTE),
      expires: toInstant(START + 6 * HOUR),
      ...(Array.isArray(given) ? { directives: given } : given),
    }),
  );

const home = (zone, more) => ({
  point: { lat: 27.3, lon: -82.5 },
  counties: ['Sarasota'],
  zones: zone ? [zone] : [],
  isGeneralArea: false,
  kind: 'house',
  ...more,
});
const answer = (orders, zone, more, after = HOUR) => orderAt(orders, home(zone, more), START + after);

const LETTERS = { mandatory: 'M', voluntary: 'V', unclear: '?', elsewhere: 'e', none_known: '-' };
/** For houses in zones A, B and C and in none, and a mobile home in none. */
const resultsOf = (orders) =>
  [['A'], ['B'], ['C'], [], [undefined, { kind: 'mobile' }]]
    .map(([zone, more]) => LETTERS[answer(orders, zone, more).result])
    .join('');

const update = (directives, more) => ({ directives, updates: ['0'], ...more });
const FIRE = { directives: [{ action: 'mandatory', place: 'Sample Road' }], isIncident: true };

// prettier-ignore
test.each([
  ['nothing', '-----', []],
  ['two strengths', 'MVeee', [[...must('A'), ...may('B')]]],
  ['mobile homes', 'MeeeM', [[...must('A'), MOBILE]]],
  ['everyone but a zone', 'MMeMM', [[{ action: 'mandatory', except: [{ zone: 'C' }] }]]],
  ['an area in words', 'M????', [[...must('A'), { action: 'mandatory', place: 'west of US 41' }]]],
  ['the islands', 'M??ee', [[...must('A'), { action: 'mandatory', place: 'the islands', isCoast: true }]]],
  ['voluntary, then mandatory', 'MVeee', [may('AB'), must('A')]],
  ['voluntary after mandatory', '?eeee', [must('A'), { directives: may('A'), text: 'Voluntary' }]],
  ['"should leave" after mandatory', 'Meeee', [must('A'), may('A')]],
  ['a reminder that names nobody', 'MVeee', [[...must('A'), ...may('B')], update([{ action: 'mandatory', ...THIS_AREA }])]],
  ['a step up that names nobody', '?eeee', [may('A'), update([{ action: 'mandatory', ...THIS_AREA }])]],
  ['a step down', 'Veeee', [must('A'), [...lift('A', { ends: 'mandatory' }), ...may('A')]]],
  ['an update that adds a zone', 'MMMeM', [[...must('AB'), MOBILE], update(must('C'))]],
  ['an update that leaves a zone out', 'M?eee', [must('AB'), update(must('A'))]],
  ['an update that settles a doubt', 'Meeee', [[{ action: 'mandatory', isDoubtful: true }], update(must('A'))]],
  ['doubtful words after an order', 'M????', [must('A'), [{ action: 'mandatory', isDoubtful: true }]]],
  ['a lift in part', 'MMeee', [must('ABC'), lift('C')]],
  ['a lift zone by zone', '-----', [must('AB'), lift('B'), lift('A')]],
  ['a lift of all', '-----', [[...must('A'), MOBILE], may('B'), [LIFT]]],
  ['a lift of the voluntary order', 'Meeee', [[...must('A'), ...may('B')], [{ ...LIFT, ends: 'voluntary' }]]],
  ['a lift of all but a zone', 'Meeee', [must('ABC'), [{ ...LIFT, except: [{ zone: 'A' }] }]]],
  ['a lift in part of a county order', 'MMeMM', [[{ action: 'mandatory' }], lift('C')]],
  ['a lift for mobile homes', 'Meeee', [[...must('A'), MOBILE], [{ ...LIFT, home: 'mobile' }]]],
  ['a lift for an area in words', '??eee', [must('AB'), [{ ...LIFT, place: 'the mainland' }]]],
  ["a town's lift", '?eeee', [must('A'), { directives: [LIFT], sender: 'City of Venice' }]],
  ['an order after a lift', 'Meeee', [must('AB'), [LIFT], must('A')]],
  ["the end of a fire's order", 'Meeee', [must('A'), FIRE, { directives: [LIFT], isIncident: true }]],
  ["a bare lift of a fire's order", 'Meeee', [must('A'), FIRE, { directives: [LIFT], updates: ['1'] }]],
  ["a cancel of an order's update", '-----', [must('A'), update(must('B')), { directives: [], cancels: true, updates: ['1'] }]],
  ['a cancel of "too late"', 'Meeee', [must('A'), update([SHELTER]), { directives: [], cancels: true, updates: ['1'] }]],
  ['a polygon around the home', 'MMMMM', [{ ...FIRE, area: AROUND_HOME }]],
  ['a polygon across town', 'eeeee', [{ ...FIRE, area: ACROSS_TOWN }]],
  ['zones within a polygon', 'Meeee', [{ directives: must('A'), area: AROUND_HOME }]],
  ['zones beyond a polygon', '?eeee', [{ directives: must('A'), area: ACROSS_TOWN }]],
])('%s gives %s', (_name, results, messages) => expect(resultsOf(sent(...messages))).toBe(results));

test("a storm's order outlasts its message by ten days, and a fire's does not", () => {
  const resultAfter = (ms, message) => answer(sent(message), 'A', {}, ms).result;
  expect([9 * DAY, 10 * DAY].map((ms) => resultAfter(ms, must('A')))).toEqual(['mandatory', 'none_known']);
  expect([5 * HOUR, 6 * HOUR].map((ms) => resultAfter(ms, FIRE))).toEqual(['unclear', 'none_known']);
});

describe('a message to shelter', () => {
  test('leaves the order standing, and ends with its own time or with a lift', () => {
    const orders = sent(must('AB'), update([SHELTER]), lift('B'));
    expect(answer(orders, 'A')).toMatchObject({ result: 'mandatory', shelter: { isCertain: true } });
    expect(answer(orders, 'B')).toMatchObject({ result: 'elsewhere', shelter: undefined });
    expect(answer(orders, 'A', {}, 6 * HOUR).shelter).toBeUndefined();
  });

  test('that may be meant for a home keeps it from being ordered onto the road, unless it is about one street', () => {
    const somewhere = [{ ...SHELTER, place: 'the islands' }];
    expect(answer(sent(must('A'), somewhere), 'A').result).toBe('unclear');
    expect(answer(sent(must('A'), { directives: somewhere, isIncident: true }), 'A').result).toBe(
      'mandatory',
    );
  });
});

describe('a home that cannot be placed exactly', () => {
  const orders = sent(must('B'));
  test.each([
    ['in an unmapped county', 'unclear', { zones: undefined }],
    ['whose rounded point is partly in the zone', 'mandatory', { zones: ['A', 'B'] }],
    ['in a city that reaches the zone', 'unclear', { zones: ['A', 'B'], isGeneralArea: true }],
    ['in a city that does not', 'elsewhere', { zones: ['D'], isGeneralArea: true }],
    ['on the line with the ordering county', 'unclear', { counties: ['Manatee', 'Sarasota'] }],
  ])('%s is %s', (_name, result, more) => expect(answer(orders, undefined, more).result).toBe(result));

  test('on a county line is ordered out for certain only by both counties', () => {
    const onTheLine = { counties: ['Sarasota', 'Manatee'], kind: 'mobile' };
    expect(answer(sent([MOBILE]), undefined, onTheLine).result).toBe('unclear');
    const both = sent([MOBILE], { directives: [MOBILE], counties: ['Manatee'] });
    expect(answer(both, undefined, onTheLine).result).toBe('mandatory');
  });

  test('may be low-lying, so is never told that an order for such homes is for others', () => {
    const orders = sent([...must('A'), { action: 'mandatory', home: 'low-lying' }]);
    expect(['A', 'C', undefined].map((zone) => answer(orders, zone).result)).toEqual([
      'mandatory',
      'unclear',
      'unclear',
    ]);
  });

  test('is told of the kinds of home that it could be', () => {
    const named = sent([...must('A'), MOBILE, { action: 'mandatory', home: 'low-lying' }]);
    expect(answer(named, 'C', { kind: undefined }).alsoOrdered).toEqual(['mobile', 'low-lying']);
    expect(answer(named, 'C').alsoOrdered).toEqual(['low-lying']);
  });
});

test('a repeat is no news and keeps the deadline, but an earlier deadline is news', () => {
  const by = (hours) => ({ deadline: toInstant(START + hours * HOUR) });
  expect(answer(sent(must('A', by(8)), must('AB')), 'A')).toMatchObject({
    ...by(8),
    decidedBy: { since: '0' },
  });
  expect(answer(sent(must('A', by(8)), must('A', by(4))), 'A')).toMatchObject({
    ...by(4),
    decidedBy: { since: '1' },
  });
});

test('of any run of orders and lifts for zones, in any order of arrival, the last word on a zone stands', () => {
  const message = fc.record({
    action: fc.constantFrom('mandatory', 'lift'),
    zones: fc.subarray(['A', 'B', 'C'], { minLength: 1 }),
  });
  const check = (messages) => {
    const orders = sent(...messages.map(({ action, zones }) => each(action, zones))).reverse();
    for (const zone of 'ABC') {
      const last = messages.findLast(({ zones }) => zones.includes(zone));
      expect(answer(orders, zone).result === 'mandatory').toBe(last?.action === 'mandatory');
    }
  };
  fc.assert(fc.property(fc.array(message, { maxLength: 8 }), check), { seed: 13 });
});
