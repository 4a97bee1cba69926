import { expect, test } from 'vitest';
import { byUrgency } from './alert.ts';
import { classify } from './classify.ts';

const rank = (event, severity, damageThreat = null) => classify({ event, severity, damageThreat });

test.each([
  ['Flash Flood Warning', 'severe', null, 'flash-flood warning severe'],
  ['Flash Flood Warning', 'severe', 'considerable', 'flash-flood warning severe'],
  ['Flash Flood Warning', 'severe', 'catastrophic', 'flash-flood emergency extreme'],
  ['Severe Thunderstorm Warning', 'severe', 'destructive', 'thunderstorm emergency extreme'],
  ['Extreme Wind Warning', null, null, 'extreme-wind emergency extreme'],
  ['Evacuation Immediate', 'minor', null, 'evacuation emergency extreme'],
  ['Tsunami Warning', 'severe', null, 'tsunami emergency extreme'],
  ['Tsunami Advisory', 'moderate', null, 'tsunami advisory moderate'],
  ['Tornado Watch', 'extreme', null, 'tornado watch extreme'],
  ['Hurricane Force Wind Warning', 'severe', null, 'marine warning severe'],
  ['Tropical Cyclone Local Statement', 'moderate', null, 'tropical-storm advisory moderate'],
  ['Fire Warning', null, null, 'fire warning severe'],
  ['Air Quality Alert', null, null, 'air advisory minor'],
  ['Meteor Shower', 'extreme', null, 'other warning extreme'],
])('%s, %s, %s is %s', (event, given, damageThreat, expected) => {
  const { hazard, level, severity } = rank(event, given, damageThreat);
  expect(`${hazard} ${level} ${severity}`).toBe(expected);
});

test('each damage tag is a higher threat, even when the severity can rise no further', () => {
  const threats = [null, 'considerable', 'catastrophic'].map(
    (tag) => rank('Tornado Warning', 'extreme', tag).threat,
  );
  expect(threats).toEqual([3, 5, 7]);
});

test('minutes come before hours, and every warning before any watch', () => {
  const order = [
    'Tornado Warning',
    'Evacuation Immediate',
    'Flash Flood Warning',
    'Hurricane Warning',
    'Freeze Warning',
    'Tornado Watch',
    'Heat Advisory',
  ];
  const alerts = order
    .toReversed()
    .map((event) => ({ event, sent: '2024-10-09T20:50:00Z', ...rank(event, 'severe') }));
  expect(alerts.sort(byUrgency).map(({ event }) => event)).toEqual(order);
});
