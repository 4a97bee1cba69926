import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, floorTo, MINUTE } from '../time.ts';
import { decide } from './decision.ts';
import { finishWording } from './message.ts';
import { quietUntil } from './quiet-hours.ts';

const [EASTERN, CENTRAL] = ['America/New_York', 'America/Chicago'];
const NIGHT = { quietStart: '22:00', quietEnd: '07:00' };

test.each([
  ['begin on the minute', NIGHT, EASTERN, '2025-07-02T02:00:00Z', '2025-07-02T11:00:00Z'],
  ['have not begun an hour west', NIGHT, CENTRAL, '2025-07-02T02:00:00Z', undefined],
  ['cross midnight', NIGHT, CENTRAL, '2025-07-02T05:00:30Z', '2025-07-02T12:00:00Z'],
  ['end on the minute', NIGHT, EASTERN, '2025-07-02T11:00:00Z', undefined],
  ['are an hour shorter in spring', NIGHT, EASTERN, '2025-03-09T03:00:00Z', '2025-03-09T11:00:00Z'],
  ['are an hour longer in autumn', NIGHT, EASTERN, '2025-11-02T02:00:00Z', '2025-11-02T12:00:00Z'],
  [
    'end when their end is skipped',
    { ...NIGHT, quietEnd: '02:30' },
    EASTERN,
    '2025-03-09T06:00:00Z',
    '2025-03-09T07:00:00Z',
  ],
  ['of no length are off', { ...NIGHT, quietEnd: '22:00' }, EASTERN, '2025-07-02T02:00:00Z', undefined],
])('quiet hours %s', (_, pref, zone, now, until) => {
  expect(quietUntil(pref, zone, Date.parse(now))).toBe(until && Date.parse(until));
});

test('quiet hours agree with walking the clock minute by minute, around both changes of 2025', () => {
  const [spring, autumn] = [Date.parse('2025-03-09T02:00Z'), Date.parse('2025-11-02T02:00Z')];
  // The law, without Intl: the changes come at 2:00 local time.
  function minuteAt(time, hoursBehind) {
    const standard = time - hoursBehind * 60 * MINUTE;
    const isSummer = standard >= spring && standard < autumn - 60 * MINUTE;
    return (Math.floor(standard / MINUTE) + (isSummer ? 60 : 0)) % 1440;
  }
  const text = (minute) => `${Math.floor(minute / 60)}:${String(minute % 60).padStart(2, '0')}`;
  const minute = fc.oneof(fc.integer({ min: 0, max: 1439 }), fc.integer({ min: 0, max: 200 }));
  const instant = fc
    .tuple(fc.constantFrom(spring, autumn), fc.integer({ min: -DAY, max: DAY }))
    .map(([day, ms]) => day + ms);
  const agrees = fc.property(
    minute,
    minute,
    instant,
    fc.constantFrom([EASTERN, 5], [CENTRAL, 6]),
    (start, end, now, [zone, behind]) => {
      const isQuiet = (at) => (start <= end ? at >= start && at < end : at >= start || at < end);
      let time = floorTo(now, MINUTE);
      while (isQuiet(minuteAt(time, behind))) time += MINUTE;
      expect(quietUntil({ quietStart: text(start), quietEnd: text(end) }, zone, now)).toBe(
        time > now ? time : undefined,
      );
    },
  );
  fc.assert(agrees, { seed: 6, numRuns: 1000 });
});

const FLOOD = { source: 'nws', severity: 'severe', tone: 'warning', hazard: 'flood' };

test.each([
  ['wanted', {}, {}, {}],
  ['below-minimum', { severity: 'minor' }, undefined, {}],
  ['source-off', { severity: 'extreme' }, { enabled: false }, {}],
  ['muted', {}, {}, { mutedHazards: ['flood'] }],
  ['quiet-hours', {}, NIGHT, {}],
  ['extreme', { severity: 'extreme' }, NIGHT, { mutedHazards: ['flood'] }],
  ['wake-for-warnings', {}, NIGHT, { wakeForWarnings: true }],
  ['quiet-hours', { tone: 'watch' }, NIGHT, { wakeForWarnings: true }],
])('a decision gives its reason: %s', (because, notice, pref, more) => {
  const prefs = pref ? { nws: { enabled: true, minSeverity: 'moderate', ...pref } } : {};
  const rules = { timeZone: EASTERN, mutedHazards: [], wakeForWarnings: false, prefs, ...more };
  const send = ['wanted', 'extreme', 'wake-for-warnings'].includes(because);
  expect(decide({ ...FLOOD, ...notice }, rules, Date.parse('2025-07-02T07:00Z'))).toMatchObject({
    send,
    because,
  });
});

test('long wording is cut between characters, after the drill’s mark', () => {
  const { title } = finishWording({ title: `a${'🌀'.repeat(80)}`, body: '' }, 'drill');
  expect(title).toBe(`DRILL: a${'🌀'.repeat(45)}…`);
});
