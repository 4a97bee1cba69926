import type { AlertLevel, Hazard, WarningAlert } from '../alerts/alert.ts';
import type { HomeKind } from '../places/household.ts';
import { isAtLeast, type Severity } from '../severity.ts';
import { soundsAsWarning, type PushKind, type PushSource, type Tone } from './kinds.ts';
import { DEFAULT_PREF, type PlaceRules } from './preferences.ts';
import { quietUntil } from './quiet-hours.ts';

/** What people's preferences are held against. */
export interface Pushable {
  kind?: PushKind;
  source: PushSource;
  severity: Severity;
  tone: Tone;
  hazard?: Hazard;
  /** Only for places with these kinds of home. Null is one that was not given. */
  homes?: readonly (HomeKind | null)[];
}

export type PushDecision =
  | { send: true; because: 'wanted' | 'extreme' | 'wake-for-warnings' }
  | { send: false; because: 'other-home' | 'source-off' | 'below-minimum' | 'muted' }
  | { send: false; because: 'quiet-hours'; until: number };

export function decide(pushable: Pushable, rules: PlaceRules, now: number): PushDecision {
  const { kind, source, severity, tone, hazard, homes } = pushable;
  // It has a switch of its own, and wakes nobody.
  if (kind === 'morning')
    return rules.morningSummary ? { send: true, because: 'wanted' } : { send: false, because: 'source-off' };
  if (homes && !homes.includes(rules.home ?? null)) return { send: false, because: 'other-home' };
  const pref = rules.prefs[source] ?? DEFAULT_PREF;
  if (!pref.enabled) return { send: false, because: 'source-off' };
  if (severity === 'extreme') return { send: true, because: 'extreme' };
  if (!isAtLeast(severity, pref.minSeverity)) return { send: false, because: 'below-minimum' };
  if (hazard && rules.mutedHazards.includes(hazard)) return { send: false, because: 'muted' };
  const until = quietUntil(pref, rules.timeZone, now);
  if (until === undefined) return { send: true, because: 'wanted' };
  // A freeze warning is moderate, and can wait for the morning.
  if (rules.wakeForWarnings && soundsAsWarning(tone) && severity === 'severe')
    return { send: true, because: 'wake-for-warnings' };
  return { send: false, because: 'quiet-hours', until };
}

const TONE_OF_LEVEL: Record<AlertLevel, Tone> = {
  emergency: 'emergency',
  warning: 'warning',
  watch: 'watch',
  advisory: 'quiet',
};

export function pushableOf({ source, severity, level, hazard }: WarningAlert): Pushable {
  return { source, severity, hazard, tone: TONE_OF_LEVEL[level] };
}

type Classed = Pick<WarningAlert, 'level' | 'hazard'>;

const isWarningOf =
  (...hazards: Hazard[]) =>
  ({ level, hazard }: Classed): boolean =>
    (level === 'warning' || level === 'emergency') && hazards.includes(hazard);

/** Too urgent to be one line of a summary. */
export const goesOnItsOwn = isWarningOf('tornado', 'extreme-wind', 'flash-flood');

/** People shelter from these, so they are told when it is over. */
export const getsEndedNotice = isWarningOf('tornado', 'thunderstorm', 'flash-flood');
