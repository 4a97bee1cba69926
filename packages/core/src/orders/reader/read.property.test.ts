import fc from 'fast-check';
import { expect, test } from 'vitest';
import { COUNTIES, messageOf, read, summaryOf } from '../../../test/county-messages.ts';
import { Reading } from '../order.ts';
import { readOrder } from './read.ts';
import { ENGLISH } from './words/english.ts';

const RUNS = { seed: 13, numRuns: 400 };

const listOf = (names) =>
  names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names[0];
const WAYS_TO_NAME = [
  (zones) => `${zones.length > 1 ? 'Zones' : 'Zone'} ${listOf(zones)}`,
  (zones) => listOf(zones.map((zone) => `Zone ${zone}`)),
  (zones) => `Level ${zones.join('/')}`,
  (zones) => `evacuation zones ${zones.join(' & ')}`,
];
const WAYS_TO_SAY = {
  mandatory: [
    'a mandatory evacuation is in effect for #',
    'residents of # must leave by 7 PM',
    'the county has ordered # to evacuate',
    'evacuation is required in #',
    'everyone in # is under a mandatory evacuation order',
  ],
  voluntary: [
    'a voluntary evacuation has been issued for #',
    'people in # are encouraged to leave',
    'leaving is recommended for #',
  ],
  lift: ['the evacuation order for # has been lifted', 'residents of # may return'],
  nothing: [
    '# could be ordered to evacuate tonight',
    'there is no evacuation order for #',
    'residents in # do not need to leave',
  ],
};
const BESIDES = [
  '',
  'Life-threatening storm surge is possible along the coast.',
  'Shelters are open. Bring your medication and do not leave pets behind.',
  'If you are not in an evacuation zone, shelter in place.',
  'Schools are closed and trash pickup is cancelled.',
];

/** Each zone is dealt to one kind of clause, or to none. */
const generatedOrder = fc
  .record({
    deal: fc.array(fc.constantFrom('mandatory', 'voluntary', 'lift', 'nothing', 'unnamed'), {
      minLength: 6,
      maxLength: 6,
    }),
    order: fc.shuffledSubarray(Object.keys(WAYS_TO_SAY), { minLength: 4 }),
    picks: fc.array(fc.nat(), { minLength: 8, maxLength: 8 }),
    joint: fc.constantFrom('. ', '; ', ', and ', ', but ', '\n'),
    besides: fc.constantFrom(...BESIDES),
  })
  .map(({ deal, order, picks, joint, besides }) => {
    const zonesOf = (action) => COUNTIES.Manatee.zones.filter((_, at) => deal[at] === action);
    const pick = (ways, at) => ways[picks[at] % ways.length];
    const clauses = order
      .filter((action) => zonesOf(action).length)
      .map((action, at) =>
        pick(WAYS_TO_SAY[action], at).replace('#', pick(WAYS_TO_NAME, at + 4)(zonesOf(action))),
      );
    const meant = ['lift', 'mandatory', 'voluntary'].filter((action) => zonesOf(action).length);
    return {
      text: `${clauses.join(joint)}. ${besides}`,
      expected: meant.map((action) => [action, ...zonesOf(action)].join(' ')).join('; ') || 'nothing',
    };
  });

test('an order put together from parts is read as its parts, in any case and spacing', () => {
  const restyle = fc.constantFrom(
    (text) => text,
    (text) => text.toUpperCase(),
    (text) => text.toLowerCase(),
    (text) => text.replaceAll(' ', ' \t '),
    (text) => text.replaceAll(', ', ','),
  );
  const readsRight = ({ text, expected }, style) => {
    expect(summaryOf(read(style(text))), style(text)).toBe(expected);
  };
  fc.assert(fc.property(generatedOrder, restyle, readsRight), RUNS);
});

const unknownWords = fc
  .array(fc.constantFrom('skedaddle', 'Vamoose', 'forthrightly', 'decamps', 'quitted', 'yonder'), {
    maxLength: 4,
  })
  .map((words) => words.join(' '));
const mark = fc.constantFrom(...' ,:;.!?"()[]*/|–•\n'.split(''), ' - ', '...');
const helper = fc.constantFrom(
  '',
  'is',
  'must',
  'shall',
  'should',
  'has been',
  'to',
  'includes',
  'residents',
  'and',
);
const around = fc
  .array(fc.oneof(unknownWords, mark, helper), { maxLength: 5 })
  .map((parts) => parts.join(' '));

test('a zone that an order names among unknown words and marks is never left without a directive', () => {
  const name = fc.constantFrom(
    'Zone C',
    'Zone "C"',
    'Level C',
    'Zones B and C',
    'evacuation zone (C)',
    'Zone-C',
  );
  const frame = fc.constantFrom(
    '#',
    'Zone A must evacuate. #',
    '#. Mandatory evacuation for Zone A.',
    'Evacuate Zone A || #',
  );
  const isDirected = (whole, before, zone, after, isInCapitals) => {
    const text = whole.replace('#', `${before} ${zone} ${after}`);
    const { directives } = read(`[EVI] ${isInCapitals ? text.toUpperCase() : text}`);
    expect(
      directives.map((directive) => directive.zone),
      text,
    ).toContain('C');
  };
  fc.assert(fc.property(frame, around, name, around, fc.boolean(), isDirected), { ...RUNS, numRuns: 2000 });
});

test.each([
  '[Update] The evacuation order for Zone A has been lifted',
  '[Update] Residents of Zone A may return',
  '[CEM] A mandatory evacuation is in effect for Zone A',
])('"%s" is certain of nothing with an unknown word between any two of its phrases', (written) => {
  const isCertain = (text) => read(text).directives.some(({ isDoubtful, place }) => !isDoubtful && !place);
  const gaps = [...written.matchAll(/ (?=[a-z]+\b)(?!effect)|$/g)].map(({ index }) => index);
  const texts = gaps.map((at) => `${written.slice(0, at)} forthrightly${written.slice(at)}`);
  expect(isCertain(written)).toBe(true);
  expect(texts.filter(isCertain)).toEqual([]);
});

const KNOWN = Object.values(ENGLISH).map((phrases) => phrases.split(',')[0].replace(/\|\S+|\?/g, ''));
const jumble = fc
  .array(
    fc.constantFrom(
      ...KNOWN,
      ...'Zone A,Zone G,Zone 2,B,I,3,Cortez,7 PM,noon,\n,?,constructor'.split(','),
      ',',
    ),
    { maxLength: 30, size: 'max' },
  )
  .map((words) => words.join(' '));
const tags = fc.subarray(['EVI', 'SPW', 'Update', 'AllClear', 'Cancel'], { maxLength: 2 });

test("any text has a valid reading that names only the county's zones, and has directives if it does without them", () => {
  const holds = (text, labels, name) => {
    const [message, county] = messageOf(`[${[name, ...labels].join(' ')}] ${text}`);
    const { directives } = Reading.parse(readOrder(message, county));
    expect(directives.filter(({ zone }) => zone && !county.zones.includes(zone))).toEqual([]);
    const withoutZones = readOrder(message, { ...county, zones: [] });
    expect(directives.length).toBeGreaterThanOrEqual(Math.min(1, withoutZones.directives.length));
  };
  const names = fc.constantFrom('Manatee', 'Monroe', 'Volusia', 'Clay', 'PalmBeach');
  fc.assert(fc.property(fc.oneof(jumble, jumble, fc.string({ unit: 'binary' })), tags, names, holds), RUNS);
});

test('a long message gives no more directives than a short one of the same kind', () => {
  const streets = (count) =>
    Array.from({ length: count }, (_, at) => `Evacuate Zone A and ${at} Street.`).join(' ');
  const { directives } = read(streets(2000));
  expect(summaryOf({ directives, isIncident: false })).toBe(summaryOf(read(streets(2))));
  expect(JSON.stringify(directives).length).toBeLessThan(1000);
});
