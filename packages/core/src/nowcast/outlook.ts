import type { RadarPointReply, RadarReading } from '../radar/frame.ts';
import { DOWN_AFTER_MS } from '../radar/loop.ts';
import { MINUTE } from '../time.ts';

export type Rain = 'light' | 'moderate' | 'heavy';

/** About 0.6, 3 and 12 mm an hour. Weaker echoes seldom wet the ground. */
const RAIN_FROM_DBZ: [Rain, number][] = [
  ['heavy', 40],
  ['moderate', 30],
  ['light', 20],
];

export function rainOf(dbz: number | null): Rain | null {
  return RAIN_FROM_DBZ.find(([, least]) => (dbz ?? -Infinity) >= least)?.[0] ?? null;
}

export interface RainStep {
  time: number;
  dbz: number | null;
  rain: Rain | null;
}

export type Outlook =
  | { kind: 'unknown' }
  | { kind: 'dry'; forTheHour: boolean }
  | { kind: 'coming'; rain: Rain; at: number; heavyAt: number | undefined }
  | { kind: 'raining'; rain: Rain; heavyAt: number | undefined; endsAt: number | undefined };

const STEP_MS = 5 * MINUTE;
/** A picture this recent counts as the present. Radar arrives up to 4 minutes late. */
const PRESENT_MS = 8 * MINUTE;
const MOST_OF_AN_HOUR_MS = 45 * MINUTE;

const stepOf = ({ validTime, dbz }: RadarReading): RainStep => ({
  time: Date.parse(validTime),
  dbz,
  rain: rainOf(dbz),
});

/** The present, then each step ahead up to the first gap. Empty when the present is not known. */
export function rainSteps(
  { national, nowcast }: Pick<RadarPointReply, 'national' | 'nowcast'>,
  now: number,
): RainStep[] {
  // The nowcast runs on for an hour after the last picture, and knows nothing of what has grown since.
  if (!national || now - Date.parse(national.validTime) > DOWN_AFTER_MS) return [];
  const known = [national, ...nowcast].map(stepOf);
  const present = known.filter(({ time }) => time <= now + MINUTE).at(-1);
  if (!present || now - present.time > PRESENT_MS) return [];
  const steps = [present];
  for (const step of known) {
    const last = Math.max(now, steps.at(-1)!.time);
    if (step.time > last && step.time - last <= STEP_MS) steps.push(step);
  }
  return steps;
}

/** What to tell someone about the coming hour. Only fresh radar may say that it will be dry, or that rain will end. */
export function outlookOf(reply: Omit<RadarPointReply, 'local'>, now: number): Outlook {
  const steps = rainSteps(reply, now);
  const [present] = steps;
  const first = steps.find(({ rain }) => rain);
  if (!first?.rain) {
    if (!present || reply.freshness.state !== 'fresh') return { kind: 'unknown' };
    return { kind: 'dry', forTheHour: steps.at(-1)!.time - now >= MOST_OF_AN_HOUR_MS };
  }
  const heavyAt = first.rain === 'heavy' ? undefined : steps.find(({ rain }) => rain === 'heavy')?.time;
  if (first !== present) return { kind: 'coming', rain: first.rain, at: first.time, heavyAt };
  // One dry step at the very end may be only a gap between showers.
  const dryEnd = steps.slice(steps.map(({ rain }) => rain !== null).lastIndexOf(true) + 1);
  const endsAt = dryEnd[1] && reply.freshness.state === 'fresh' ? dryEnd[0]!.time : undefined;
  return { kind: 'raining', rain: first.rain, heavyAt, endsAt };
}
