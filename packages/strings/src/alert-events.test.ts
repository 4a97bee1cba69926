import { classify } from '@storm/core/alerts/classify';
import { expect, test } from 'vitest';
import { whatToDo } from './alert-advice.ts';
import { eventName, eventPeriod } from './alert-events.ts';
import { furtherSteps } from './alert-steps.ts';

test('a name keeps watches apart from warnings in every language, and an unknown one stays as sent', () => {
  const names = (alert) => ['en', 'es', 'ht'].map((language) => eventName(alert, language));
  expect(names({ event: 'Tornado Watch' })).toEqual([
    'Tornado Watch',
    'Vigilancia de tornado',
    'Siveyans tònad',
  ]);
  expect(names({ event: 'Tornado Warning', damageThreat: 'catastrophic' })).toEqual([
    'Tornado Emergency',
    'Emergencia de tornado',
    'Ijans tònad',
  ]);
  expect(names({ event: 'Meteor Warning' })).toEqual(Array(3).fill('Meteor Warning'));
});

test('a message that lifts an order is not named as an order', () => {
  expect(eventName({ event: 'Evacuation Immediate', hazard: 'evacuation' }, 'en')).toBe('Evacuation Order');
  expect(eventName({ event: 'Evacuation Immediate', hazard: 'civil' }, 'en')).toBe('Evacuation Update');
});

test("times are the place's own, and an order's message expiry is never shown as its end", () => {
  const reader = { language: 'en', timeZone: 'America/Chicago', now: Date.parse('2024-10-09T20:50:00Z') };
  const alert = {
    sent: '2024-10-09T20:00:00Z',
    onset: null,
    expires: '2024-10-09T23:00:00Z',
    untilFurtherNotice: false,
  };
  expect(eventPeriod(alert, reader)).toBe('Until 6:00 PM CDT');
  expect(eventPeriod({ ...alert, onset: '2024-10-09T22:00:00Z' }, reader)).toBe(
    'From 5:00 PM until 6:00 PM CDT',
  );
  expect(eventPeriod({ ...alert, untilFurtherNotice: true }, reader)).toBe('Until further notice');
  expect(eventPeriod({ ...alert, hazard: 'evacuation' }, reader)).toBe('Issued 3:00 PM CDT');
});

test('a watch does not send people to shelter', () => {
  expect(whatToDo({ hazard: 'tornado', level: 'watch' }, 'en')).toMatch(/^Tornadoes are possible/);
  expect(whatToDo({ hazard: 'tropical-storm', level: 'advisory' }, 'en')).toMatch(/^Read the full message/);
  expect(whatToDo({ hazard: 'tornado', level: 'emergency' }, 'en')).toMatch(/^Take shelter now/);
});

const DEADLY =
  `Tornado, Extreme Wind, Hurricane, Storm Surge, Tropical Storm, Tsunami, Flash Flood, Flood, Coastal Flood,
  Severe Thunderstorm, Special Marine, Hurricane Force Wind, High Wind, High Surf, Extreme Heat, Extreme Cold, Fire, Dust Storm,
  Blizzard, Ice Storm, Winter Storm, Snow Squall, Earthquake, Shelter In Place, Hazardous Materials, Nuclear Power Plant,
  Radiological Hazard, Civil Danger, Law Enforcement`.split(/,\s+/);

test.each(DEADLY)('a %s Warning has a name and an action of its own in Spanish and Creole', (subject) => {
  const event = `${subject} Warning`;
  const alert = { event, ...classify({ event, severity: 'severe', damageThreat: null }) };
  for (const language of ['es', 'ht']) {
    const vague = ['civil', 'other', 'air'].map((hazard) => whatToDo({ hazard, level: 'warning' }, language));
    expect(eventName(alert, language)).not.toBe(event);
    expect([...vague, whatToDo(alert, 'en')]).not.toContain(whatToDo(alert, language));
  }
});

test('further steps come with a warning, and not with its watch', () => {
  expect(furtherSteps({ hazard: 'surge', level: 'warning' }, 'ht').join()).toContain('Rele 911');
  expect(furtherSteps({ hazard: 'surge', level: 'watch' }, 'ht')).toEqual([]);
});
