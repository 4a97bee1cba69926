import { outlookOf } from '@storm/core/nowcast/outlook';
import { MINUTE, toInstant } from '@storm/core/time';
import { expect, test } from 'vitest';
import { outlookWords } from './outlook-wording.ts';

const SCAN = Date.parse('2024-10-09T20:50:00Z');
const DBZ = { '.': null, d: 12, l: 22, m: 33, H: 47 };

/** One letter for the scan and for each 5 minutes after it. A space is a step with no coverage. */
function said(steps, { minutesLater = 0, state = 'fresh' } = {}) {
  const [national, ...nowcast] = steps
    .split('')
    .map((letter, step) =>
      letter === ' ' ? null : { dbz: DBZ[letter], validTime: toInstant(SCAN + step * 5 * MINUTE) },
    );
  const now = SCAN + minutesLater * MINUTE;
  const outlook = outlookOf({ national, nowcast: nowcast.filter(Boolean), freshness: { state } }, now);
  const { title, next } = outlookWords(outlook, { language: 'en', now });
  return next ? `${title}. ${next}` : title;
}

test.each([
  ['....HHHm.....', {}, 'Heavy rain in about 20 minutes'],
  ['....lHHm.....', {}, 'Heavy rain in about 20 minutes'],
  ['..llmmHH.....', {}, 'Light rain in about 10 minutes. Heavy in about 30 minutes'],
  ['....HHHm.....', { minutesLater: 11 }, 'Heavy rain in about 10 minutes'],
  ['....HHHm.....', { minutesLater: 20 }, 'Heavy rain now. Ending in about 20 minutes'],
  ['....HHHm.....', { minutesLater: 20, state: 'stale' }, 'Heavy rain now'],
  ['........lll..', { minutesLater: 41, state: 'stale' }, 'Could not check for rain'],
  ['.............', { minutesLater: 41 }, 'Could not check for rain'],
  ['lllHHHHHHHHHH', {}, 'Light rain now. Heavy in about 15 minutes'],
  ['mm..mm.......', {}, 'Rain now. Ending in about 30 minutes'],
  ['mmmmmmmmmmmm.', {}, 'Rain now'],
  ['..dddd.......', { minutesLater: 4 }, 'No rain expected within the hour'],
  ['.', {}, 'No rain on radar now'],
  ['... .........', {}, 'No rain on radar now'],
  [' ............', {}, 'Could not check for rain'],
  ['.', { minutesLater: 9 }, 'Could not check for rain'],
  ['.............', { state: 'stale' }, 'Could not check for rain'],
  ['HHHHHHHHHHHHH', { minutesLater: 70, state: 'stale' }, 'Could not check for rain'],
])('"%s" with %j reads "%s"', (steps, when, words) => expect(said(steps, when)).toBe(words));
