import { expect, test } from 'vitest';
import { formatAge, formatMiles, formatWhen } from './format.ts';

const reader = { language: 'en', timeZone: 'America/New_York', now: Date.parse('2024-10-09T20:50:00Z') };

test.each([
  ['2024-10-10T03:59:00Z', {}, '11:59 PM'],
  ['2024-10-10T04:30:00Z', {}, 'Thu 12:30 AM'],
  ['2024-10-10T04:30:00Z', { timeZone: 'America/Chicago' }, '11:30 PM'],
  ['2024-10-10T04:30:00Z', { language: 'ht' }, 'jedi 12:30 AM'],
  ['2024-10-08T20:50:00Z', { language: 'es' }, '8 oct, 4:50 PM'],
  ['2023-10-09T20:50:00Z', {}, 'Oct 9 2023, 4:50 PM'],
])('%s for %o reads "%s"', (time, change, text) => {
  expect(formatWhen(time, { ...reader, ...change })).toBe(text);
});

test('ages and distances are rounded as people say them', () => {
  const ages = [0.5, 4.9, 200, 4400].map((minutes) => formatAge(reader.now - minutes * 60_000, reader));
  expect(ages).toEqual(['just now', '4 min ago', '3 hr ago', '3 days ago']);
  expect([5, 16.05, 77].map(formatMiles)).toEqual(['3.1 mi', '10 mi', '48 mi']);
});
