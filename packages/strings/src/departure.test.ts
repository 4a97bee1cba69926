import { situationOf } from '@storm/core/situation/situation';
import { Facts } from '@storm/core/situation/facts';
import { expect, test } from 'vitest';
import { order, report } from '../../core/test/evac.mjs';
import { phraseSituation } from './situation-wording.ts';

// 4:50 PM on Wednesday. The deadline is 8 AM on Thursday.
const reader = { language: 'en', timeZone: 'America/New_York', now: Date.parse('2024-10-09T20:50:00Z') };
const winds = {
  stormName: 'Milton',
  mayHaveBegun: false,
  from: null,
  until: null,
  prepareBy: '2024-10-10T12:00:00.000Z',
};

function wordsFor(driveKm) {
  const facts = Facts.parse(report({ orders: [order()], winds }));
  return phraseSituation(
    situationOf(facts, { isGeneralArea: false, household: {}, driveKm }, reader.now),
    reader,
  );
}

test.each([
  [undefined, 'Leave by Thu 8 AM EDT', undefined],
  [
    3,
    'Leave by Thu 7 AM EDT',
    'Leaving by Thu 7 AM EDT allows 1 hour for your drive, at 25 mph in evacuation traffic.',
  ],
  [
    135,
    'Leave by Thu 4 AM EDT',
    'Leaving by Thu 4 AM EDT allows 4 hours for your drive, at 25 mph in evacuation traffic.',
  ],
  [
    732,
    'Leave now',
    'Your drive could take 19 hours, at 25 mph in evacuation traffic, which leaves no time to spare. Somewhere nearer leaves more.',
  ],
])('with a drive of %s km: %s', (driveKm, headline, departure) => {
  expect(wordsFor(driveKm)).toMatchObject({
    headline,
    departure,
    deadline: 'Milton: be gone by Thu 8 AM EDT, ahead of its winds.',
  });
});
