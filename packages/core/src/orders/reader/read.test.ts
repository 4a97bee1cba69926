import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { COUNTIES, messageOf, read, summaryOf } from '../../../test/county-messages.ts';
import { play } from '../../../test/order-scenes.ts';
import { Reading } from '../order.ts';
import { readOrder } from './read.ts';

const WORDINGS = new URL('../../../test/wordings/', import.meta.url);
const textOf = (file) => readFileSync(new URL(file, WORDINGS), 'utf8');

describe.each(readdirSync(WORDINGS).filter((file) => file.endsWith('.txt')))('%s', (file) => {
  const lines = textOf(file).split('\n');
  const cases = lines.filter((line) => line.includes(' => ')).map((line) => line.split(' => '));

  test.each(cases)('%s', (line, expected) => {
    const [message, county] = messageOf(line.replaceAll('\\n', '\n'));
    const reading = Reading.parse(readOrder(message, county));
    expect(summaryOf(reading)).toBe(expected);
    // The alerts hand a message over to orders by a reading without the county's zones.
    const withoutZones = readOrder(message, { ...county, zones: [] });
    expect(withoutZones.directives.length > 0).toBe(reading.directives.length > 0);
  });
});

test.each([
  '[EVI] Zones A and B and mobile homes must evacuate.',
  'Residents of Zone A are encouraged to evacuate.',
  '[Update] The evacuation order has been lifted.',
  '[SPW] Shelter in place now.',
  'All of Manatee County must evacuate.',
  'An evacuation order could come tonight.',
])('small talk changes nothing in "%s", in small letters or in capitals', (written) => {
  const [message, county] = messageOf(written);
  const sentences = textOf('small-talk.list').trim().split('\n');
  const texts = sentences.map((sentence) => `${message.headline} ${sentence}`);
  const changes = (description) =>
    summaryOf(readOrder({ ...message, headline: '', description }, county)) !== summaryOf(read(written));
  expect([...texts, ...texts.map((text) => text.toUpperCase())].filter(changes)).toEqual([]);
});

test('every household of the scenes gets the exact answer, but for a few that are told to read the words', () => {
  const answers = JSON.parse(textOf('scenes.json')).flatMap(play);
  const inexact = answers.filter(({ mark }) => mark !== 'exact');
  expect(answers.length).toBeGreaterThan(200);
  expect(inexact.filter(({ got, mark }) => mark === 'wrong' || got.result !== 'unclear')).toEqual([]);
  expect([...new Set(inexact.map(({ scene }) => scene))]).toEqual([
    'low-lying boilerplate',
    'zone L',
    'legalese',
    'low-lying beside zones',
    'sent in error',
    'low-lying and a possible next zone',
    'mobile homes, bullets',
    'zones and low-lying, long',
    'lifted in part, long',
    'homes',
    'chatty',
    'corrected strength',
  ]);
  expect(inexact).toHaveLength(23);
});

describe('a deadline, in a message of Tuesday 8 October at 10 AM in the east', () => {
  const deadlinesIn = (written) => read(written).directives.map(({ deadline }) => deadline?.slice(8, 16));

  test.each([
    ['by 7 PM', '08T23:00'],
    ['by 7:30p.m.', '08T23:30'],
    ['BY 7PM', '08T23:00'],
    ['by 7', '08T23:00'],
    ['by 1900 hours', '08T23:00'],
    ['by noon', '08T16:00'],
    ['by 12 PM', '08T16:00'],
    ['by midnight', '09T04:00'],
    ['by noon Wednesday', '09T16:00'],
    ['by Wednesday at 7 a.m.', '09T11:00'],
    ['no later than 6:00 a.m. on October 9, 2024', '09T10:00'],
    ['before 8 tomorrow morning', '09T12:00'],
    ['by 5 AM', '09T09:00'],
    ['by 9 AM', '08T13:00'],
    ['by 8 tonight', '09T00:00'],
    ['by 2 AM tonight', '09T06:00'],
    ['by tonight', '08T22:00'],
    ['by 7 PM CDT', '09T00:00'],
    ['within 2 hours', '08T16:00'],
    ['starting at 2 PM, and be out by 8 PM', '09T00:00'],
    ['between 2 PM and 8 PM', '09T00:00'],
    ['starting at 2 PM', undefined],
    ['at 2 PM', undefined],
    ['by Wednesday', undefined],
    ['by I-75', undefined],
    ['before winds arrive at 8 PM', undefined],
  ])('%s', (words, expected) => {
    expect(deadlinesIn(`Zone A must evacuate ${words}.`)).toEqual([expected]);
  });

  test.each([
    ['[Bay] Zone A must leave by 7 PM.', ['09T00:00']],
    ['Zone A must be out by 6 PM and Zone B by noon tomorrow.', ['08T22:00', '09T16:00']],
    ['Mandatory evacuation for Zones A and B. || || Leave by 6 PM.', ['08T22:00', '08T22:00']],
    ['Mandatory evacuation for Zone A. Deadline: 6 PM.', ['08T22:00']],
    ['Mandatory evacuation for Zone A. Be in a safe place by 6 PM.', ['08T22:00']],
    ['Zone A must leave by 9 PM. || Zone A must leave by 6 PM.', ['08T22:00']],
    ['Mandatory evacuation for Zone A. The deadline to evacuate is 6 PM.', ['08T22:00']],
    ['Residents of Zone A have until 6 PM to leave.', ['08T22:00']],
    ['Zone A must leave. Shelters will open by 3 PM. Winds arrive by 8 PM.', [undefined]],
    ['Mandatory evacuation for Zone A until 6 PM Friday.', [undefined]],
  ])('%s', (written, expected) => expect(deadlinesIn(written)).toEqual(expected));

  test('counts the hour that the clocks go back', () => {
    const [message, county] = messageOf('Zone A must leave by noon Sunday.');
    const { directives } = readOrder({ ...message, sent: '2024-11-02T14:00:00.000Z' }, county);
    expect(directives[0].deadline).toBe('2024-11-03T17:00:00.000Z');
  });
});

describe('the parts of a message besides its English words', () => {
  const summaryWith = (written, changes) =>
    summaryOf(readOrder({ ...messageOf(written)[0], ...changes }, COUNTIES.Manatee));

  test('its Spanish is read when it has nothing else', () => {
    const spanish = { headline: 'Evacuación obligatoria de la zona B', description: '', instruction: null };
    expect(summaryWith('', { spanish })).toBe('mandatory B');
    expect(summaryWith('Zone A must leave.', { spanish })).toBe('mandatory A');
  });

  test("the zones in its area's name are meant when the words name nobody", () => {
    expect(summaryWith('[EVI] Leave now.', { areaDesc: 'Evacuation Zones A and B' })).toBe('mandatory A B');
    expect(summaryWith('[EVI] Zone A must leave.', { areaDesc: 'Zones A and B' })).toBe('mandatory A');
  });

  test("a place is kept in the county's words", () => {
    expect(read('Evacuate Zone B west of U.S. 41 by noon.').directives[0].place).toBe(
      'Zone B west of U.S. 41',
    );
    expect(read('Evacuate the apartments on Sample Road now!').directives[0].place).toBe(
      'apartments on Sample Road',
    );
  });
});
