import { HOUR, toInstant } from '@storm/core/time';
import { expect, test } from 'vitest';
import { phraseMissing, phraseRiver, phraseTide, waterInBrief } from './water-wording.ts';

const NOW = Date.parse('2024-10-09T20:50:00Z');
const READER = { language: 'en', timeZone: 'America/New_York', now: NOW };
const inHours = (hours) => toInstant(NOW + hours * HOUR);
const TIDE = {
  station: 'East Bay',
  distanceKm: 4.8,
  time: inHours(-0.1),
  feetAboveHighTide: 2.08,
  feetAbovePredicted: 2.6,
  trend: 'rising',
  floodsAtFeet: 2,
  floodLevels: { minor: 2, moderate: 3.5, major: 5 },
  highTides: [{ time: inHours(8), feet: 0.2 }],
};
const RIVER = {
  name: 'Peace River',
  time: inHours(-1),
  stageFeet: 8,
  observedCategory: 'no_flooding',
  crest: null,
  floodStageFeet: 11,
};
const WATER = {
  tide: TIDE,
  silentTideGauge: null,
  rivers: [],
  rain: null,
  isCovered: true,
  isCoastal: true,
  sources: { tides: 'fresh', rivers: 'fresh', rain: 'fresh' },
};

test('the tide is told against the normal high tide', () => {
  expect(phraseTide(TIDE, READER)).toEqual({
    category: 'minor',
    status: 'Minor flooding',
    headline: '2.1 ft above normal high tide, rising',
    facts: [
      'That is 2.6 ft higher than the tide table.',
      'Flooding starts at 2.0 ft above normal high tide.',
    ],
  });
  expect(phraseTide({ ...TIDE, feetAboveHighTide: -0.02, trend: null }, READER).headline).toBe(
    'At normal high tide',
  );
});

test('water that the wind has pushed out is no all-clear', () => {
  const { headline, facts } = phraseTide(
    { ...TIDE, feetAboveHighTide: -2.3, feetAbovePredicted: -1.4, trend: 'falling' },
    READER,
  );
  expect(headline).toBe('2.3 ft below normal high tide, falling');
  expect(facts[0]).toMatch(/^That is 1.4 ft lower than the tide table. Low water is no all-clear/);
});

test('an old reading is not given as the present one', () => {
  expect(phraseTide(TIDE, { ...READER, now: NOW + 3 * HOUR })).toMatchObject({
    headline: 'No recent reading',
    facts: [
      'Last reading (4:44 PM): 2.1 ft above normal high tide.',
      'The water may be higher now.',
      expect.any(String),
    ],
  });
  expect(phraseRiver({ ...RIVER, time: inHours(-7) }, READER).status).toBe('No recent reading');
});

test('a flood that is forecast says so, and a forecast that the river has overtaken is left out', () => {
  const crest = { time: inHours(20), stageFeet: 12.4, category: 'minor' };
  expect(phraseRiver({ ...RIVER, crest }, READER)).toMatchObject({
    status: 'Minor flooding forecast',
    facts: [
      '8.0 ft on the gauge, 60 min ago.',
      'Forecast to reach 12.4 ft, Thu 12:50 PM.',
      'Floods at 11.0 ft.',
    ],
  });
  expect(phraseRiver({ ...RIVER, stageFeet: 24.67, observedCategory: 'major', crest }, READER)).toMatchObject(
    {
      status: 'Major flooding',
      facts: ['24.7 ft on the gauge, 60 min ago.', 'Floods at 11.0 ft.'],
    },
  );
});

test('only a list that was read says that no gauge is near', () => {
  const missing = (state, more) =>
    phraseMissing({ ...WATER, tide: null, sources: { tides: state, rivers: state }, ...more }, READER);
  expect(missing('fresh')).toEqual({
    tide: 'No tide gauge is near here',
    rivers: 'No river gauge within 25 mi',
  });
  expect(missing('unavailable')).toEqual({
    tide: 'Could not check the tide',
    rivers: 'Could not check the rivers',
  });
  expect(missing('unavailable', { isCoastal: false }).tide).toBeUndefined();
});

test('the brief has the storm at high tide, the far gauge and the rain that is only partly known', () => {
  const storm = {
    name: 'Milton',
    impact: { phase: 'hurry', closestApproach: { time: inHours(7), when: 'ahead' } },
  };
  const rain = { until: inHours(-1), inches: 3.24, lastHourInches: 1, hoursKnown: 20 };
  const water = {
    ...WATER,
    tide: { ...TIDE, distanceKm: 60, feetAbovePredicted: null },
    rivers: [RIVER],
    rain,
  };
  expect(waterInBrief(water, [storm], READER)).toEqual([
    'East Bay gauge, 37 mi away, 6 min ago: 2.1 ft above normal high tide, rising. Minor flooding. ' +
      'Flooding starts at 2.0 ft above normal high tide. High tide comes as Milton is closest: Thu 12:50 AM. ' +
      'The East Bay gauge is 37 mi away. The water near you can be very different.',
    'Rain that has fallen: 3.2 in (24 hours, up to 3:50 PM. Only 20 of them could be read, so more may have fallen).',
  ]);
});
