import { floorTo, MINUTE } from '../time.ts';
import type { SourcePref } from './preferences.ts';

const MINUTES_PER_DAY = 24 * 60;
/** Clocks go forward or back only at the start of such a step. */
const STEP_MS = 30 * MINUTE;

const clocks = new Map<string, Intl.DateTimeFormat>();

/** "22:30" as minutes after midnight. */
export function minuteOfDay(timeOfDay: string): number {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return (hours! * 60 + minutes!) % MINUTES_PER_DAY;
}

function localMinute(time: number, timeZone: string): number {
  if (!clocks.has(timeZone)) {
    const options = { timeZone, hour: '2-digit', minute: '2-digit', hour12: false } as const;
    clocks.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  return minuteOfDay(clocks.get(timeZone)!.format(time));
}

/** When the quiet hours around `now` end. Undefined outside them, and when they start and end at one time. */
export function quietUntil(
  { quietStart, quietEnd }: Pick<SourcePref, 'quietStart' | 'quietEnd'>,
  timeZone: string,
  now: number,
): number | undefined {
  if (!quietStart || !quietEnd) return undefined;
  const start = minuteOfDay(quietStart);
  const sinceStart = (minute: number): number => (minute - start + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const length = sinceStart(minuteOfDay(quietEnd));
  let time = floorTo(now, MINUTE);
  for (;;) {
    const minutesLeft = length - sinceStart(localMinute(time, timeZone));
    if (minutesLeft <= 0) return time > now ? time : undefined;
    time = Math.min(time + minutesLeft * MINUTE, floorTo(time, STEP_MS) + STEP_MS);
  }
}
