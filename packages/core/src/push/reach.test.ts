import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Hazard } from '../alerts/alert.ts';
import { Severity } from '../severity.ts';
import { decide } from './decision.ts';
import { PushSource } from './kinds.ts';
import { reachGaps } from './reach.ts';

const TAMPA = { name: 'Tampa', sourcesOff: [], minSeverity: 'moderate' };
const SOUND = {
  isAllowed: true,
  isMutedByPhone: false,
  isSilencedByDoNotDisturb: false,
  onlyReplays: false,
  registration: 'current',
  weatherAlerts: 'fresh',
  localAlerts: 'fresh',
  hasFailedTest: false,
  sleepsThroughWarnings: false,
  mutedHazards: [],
  places: [TAMPA],
};

test.each([
  [{}, []],
  [{ places: [{ ...TAMPA, minSeverity: 'minor' }] }, []],
  [{ isAllowed: false }, ['not-allowed']],
  [{ isMutedByPhone: true }, ['muted-by-phone']],
  [{ isSilencedByDoNotDisturb: true }, ['do-not-disturb']],
  [{ onlyReplays: true }, ['only-replays']],
  [{ registration: 'behind' }, ['unregistered']],
  [{ registration: 'checking' }, ['registering']],
  [{ weatherAlerts: 'checking', localAlerts: 'unavailable' }, ['asking']],
  [{ weatherAlerts: 'stale' }, ['weather-down']],
  [{ localAlerts: 'unavailable' }, ['local-down']],
  [{ hasFailedTest: true, mutedHazards: ['heat'] }, ['test-failed', 'hazards-off']],
  [{ sleepsThroughWarnings: true }, ['held-back']],
  [{ places: [TAMPA, { ...TAMPA, sourcesOff: ['radar', 'nws'] }] }, ['weather-off', 'sources-off']],
])('with %j the gaps are %j', (change, kinds) => {
  expect(reachGaps({ ...SOUND, ...change }).map(({ kind }) => kind)).toEqual(kinds);
});

test('there is a gap exactly when the choices keep back a push that the defaults would send', () => {
  const choices = fc.record({
    sourcesOff: fc.subarray(PushSource.options, { maxLength: 1 }),
    minSeverity: fc.constantFrom(...Severity.options),
    mutedHazards: fc.subarray(Hazard.options, { maxLength: 1 }),
  });
  fc.assert(
    fc.property(choices, ({ sourcesOff, minSeverity, mutedHazards }) => {
      const prefs = Object.fromEntries(
        PushSource.options.map((source) => [source, { enabled: !sourcesOff.includes(source), minSeverity }]),
      );
      const rules = { prefs, mutedHazards, timeZone: 'UTC', wakeForWarnings: true };
      const sendsAll = PushSource.options.every((source) =>
        Hazard.options.every(
          (hazard) => decide({ source, hazard, severity: 'moderate', tone: 'watch' }, rules, 0).send,
        ),
      );
      const gaps = reachGaps({ ...SOUND, mutedHazards, places: [{ ...TAMPA, sourcesOff, minSeverity }] });
      expect(gaps.length === 0).toBe(sendsAll);
    }),
    { seed: 14 },
  );
});
