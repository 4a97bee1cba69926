import { z } from 'zod';
import type { Severity } from '../severity.ts';
import { HOUR, MINUTE } from '../time.ts';

/** Who a push speaks for. People choose for each place which of these may notify them. */
export const PushSource = z.enum(['nws', 'nhc', 'radar', 'emergency_mgmt', 'storm_center']);
export type PushSource = z.infer<typeof PushSource>;

/** How a push announces itself, from silent to loudest. Each is a notification channel on Android. */
export const Tone = z.enum(['quiet', 'watch', 'warning', 'emergency']);
export type Tone = z.infer<typeof Tone>;

export const soundsAsWarning = (tone: Tone): boolean => tone === 'warning' || tone === 'emergency';

export const PushKind = z.enum([
  'alert',
  'summary',
  'ended',
  'hurricane',
  'lightning',
  'strong-storm',
  'storm-center',
  'order',
  'order-lifted',
  'notice',
  'morning',
  'test',
  'canary',
]);
export type PushKind = z.infer<typeof PushKind>;

export type Screen = 'alert' | 'alerts' | 'storm' | 'map' | 'forecast' | 'feeds' | 'evacuation' | 'reach';

/** A limit on pushes that would otherwise repeat all afternoon. Kinds with the same `name` share it. */
export interface FrequencyCap {
  name: string;
  coolDownMs: number;
  mostPerDay: number;
}

export interface KindPolicy {
  source: PushSource;
  /** Unless the notice names its own. */
  severity: Severity;
  /** The loudest that this kind may be. */
  loudest: Tone;
  /** How long a push is worth delivering, unless the notice names its own end. */
  lifetimeMs: number;
  /** Where a tap leads. */
  screen: Screen;
  /** Only for the GPS place and the active place. */
  onlyWhereYouAre?: true;
  frequencyCap?: FrequencyCap;
}

const RADAR: KindPolicy = {
  source: 'radar',
  severity: 'moderate',
  loudest: 'watch',
  lifetimeMs: 10 * MINUTE,
  screen: 'map',
  onlyWhereYouAre: true,
  frequencyCap: { name: 'radar', coolDownMs: 4 * HOUR, mostPerDay: 3 },
};

// prettier-ignore
export const PUSH_KINDS: Record<PushKind, KindPolicy> = {
  alert:          { source: 'nws',            severity: 'moderate', loudest: 'emergency', lifetimeMs: 8 * HOUR,    screen: 'alert' },
  summary:        { source: 'nws',            severity: 'moderate', loudest: 'emergency', lifetimeMs: 8 * HOUR,    screen: 'alerts' },
  ended:          { source: 'nws',            severity: 'minor',    loudest: 'quiet',     lifetimeMs: 30 * MINUTE, screen: 'alerts' },
  hurricane:      { source: 'nhc',            severity: 'moderate', loudest: 'watch',     lifetimeMs: 6 * HOUR,    screen: 'storm' },
  lightning:      RADAR,
  'strong-storm': RADAR,
  'storm-center': { source: 'storm_center',   severity: 'moderate', loudest: 'warning',   lifetimeMs: 6 * HOUR,    screen: 'feeds' },
  order:          { source: 'emergency_mgmt', severity: 'extreme',  loudest: 'emergency', lifetimeMs: 12 * HOUR,   screen: 'evacuation' },
  'order-lifted': { source: 'emergency_mgmt', severity: 'severe',   loudest: 'watch',     lifetimeMs: 12 * HOUR,   screen: 'evacuation' },
  notice:         { source: 'emergency_mgmt', severity: 'severe',   loudest: 'watch',     lifetimeMs: 12 * HOUR,   screen: 'evacuation' },
  morning:        { source: 'nws',            severity: 'minor',    loudest: 'quiet',     lifetimeMs: 4 * HOUR,    screen: 'forecast', onlyWhereYouAre: true },
  test:           { source: 'storm_center',   severity: 'extreme',  loudest: 'warning',   lifetimeMs: 5 * MINUTE,  screen: 'reach' },
  canary:         { source: 'nws',            severity: 'extreme',  loudest: 'warning',   lifetimeMs: 5 * MINUTE,  screen: 'alerts' },
};

const TONE_BY_SEVERITY: Record<Severity, Tone> = {
  minor: 'quiet',
  moderate: 'watch',
  severe: 'watch',
  extreme: 'emergency',
};

/** The tone of a notice that is not an official alert. */
export function toneOfKind(kind: PushKind, severity: Severity): Tone {
  const [wanted, { loudest }] = [TONE_BY_SEVERITY[severity], PUSH_KINDS[kind]];
  return Tone.options.indexOf(wanted) < Tone.options.indexOf(loudest) ? wanted : loudest;
}

/** The file that the app bundles for warnings. Watches use the phone's ordinary sound. */
const WARNING_SOUND = 'warning.wav';

export const SOUND_OF_TONE: Record<Tone, string | undefined> = {
  quiet: undefined,
  watch: 'default',
  warning: WARNING_SOUND,
  emergency: WARNING_SOUND,
};
