import type { Hazard } from '../alerts/alert.ts';
import type { Freshness } from '../freshness.ts';
import { isAtLeast, type Severity } from '../severity.ts';
import type { PushSource } from './kinds.ts';
import { DEFAULT_PREF } from './preferences.ts';

/** All that bears on whether a push would reach this device. */
export interface ReachFacts {
  isAllowed: boolean;
  /** The phone's own settings hide or silence warnings. */
  isMutedByPhone: boolean;
  /** Do Not Disturb would silence warnings, and the phone lets its user change that. */
  isSilencedByDoNotDisturb: boolean;
  /** The build plays built-in messages and gets no real ones. */
  onlyReplays: boolean;
  /** Whether the server has the present places and choices. */
  registration: 'checking' | 'current' | 'behind';
  weatherAlerts: Freshness['state'] | 'checking';
  localAlerts: Freshness['state'];
  /** The last test failed, and no push has come since. */
  hasFailedTest: boolean;
  /** Quiet hours hold back even warnings. */
  sleepsThroughWarnings: boolean;
  mutedHazards: readonly Hazard[];
  places: readonly { name: string; sourcesOff: readonly PushSource[]; minSeverity: Severity }[];
}

/** A reason why alerts may not arrive. `check` is the part of the path that it is about. */
export type ReachGap =
  | { check: 'permission'; kind: 'not-allowed' | 'muted-by-phone' }
  | { check: 'do-not-disturb'; kind: 'do-not-disturb' }
  | { check: 'registration'; kind: 'only-replays' | 'unregistered' | 'registering' }
  | { check: 'sources'; kind: 'asking' | 'weather-down' | 'local-down' }
  | { check: 'test'; kind: 'test-failed' }
  | {
      check: 'choices';
      kind: 'weather-off' | 'held-back' | 'sources-off' | 'raised-minimum';
      places: string[];
    }
  | { check: 'choices'; kind: 'hazards-off'; hazards: readonly Hazard[] };

/** Every gap, gravest first. The first is the verdict, and alerts will reach the device only when there is none. */
export function reachGaps(facts: ReachFacts): ReachGap[] {
  const { registration, weatherAlerts, mutedHazards: hazards } = facts;
  function where(
    kind: Extract<ReachGap, { places: unknown }>['kind'],
    holds: (place: ReachFacts['places'][number]) => boolean,
  ): ReachGap | false {
    const places = facts.places.filter(holds).map(({ name }) => name);
    return places.length > 0 && { check: 'choices', kind, places };
  }
  const isAnswered = weatherAlerts !== 'checking';
  const gaps: (ReachGap | false)[] = [
    !facts.isAllowed && { check: 'permission', kind: 'not-allowed' },
    facts.isMutedByPhone && { check: 'permission', kind: 'muted-by-phone' },
    facts.onlyReplays && { check: 'registration', kind: 'only-replays' },
    registration === 'behind' && { check: 'registration', kind: 'unregistered' },
    registration === 'checking' && { check: 'registration', kind: 'registering' },
    !isAnswered && { check: 'sources', kind: 'asking' },
    isAnswered && weatherAlerts !== 'fresh' && { check: 'sources', kind: 'weather-down' },
    facts.hasFailedTest && { check: 'test', kind: 'test-failed' },
    where('weather-off', ({ sourcesOff }) => sourcesOff.includes('nws')),
    isAnswered && facts.localAlerts !== 'fresh' && { check: 'sources', kind: 'local-down' },
    // A severe warning, such as one of a flash flood, or a local order.
    where(
      'held-back',
      ({ sourcesOff, minSeverity }) =>
        facts.sleepsThroughWarnings || minSeverity === 'extreme' || sourcesOff.includes('emergency_mgmt'),
    ),
    facts.isSilencedByDoNotDisturb && { check: 'do-not-disturb', kind: 'do-not-disturb' },
    where('sources-off', ({ sourcesOff }) =>
      sourcesOff.some((off) => off !== 'nws' && off !== 'emergency_mgmt'),
    ),
    hazards.length > 0 && { check: 'choices', kind: 'hazards-off', hazards },
    where('raised-minimum', ({ minSeverity }) => !isAtLeast(DEFAULT_PREF.minSeverity, minSeverity)),
  ];
  return gaps.filter((gap) => gap !== false);
}
