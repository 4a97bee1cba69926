import { DAY, HOUR, MINUTE, SECOND } from '@storm/core/time';

const DURATION = /^P(?:(\d+)W)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?)?$/;
const UNITS_MS = [7 * DAY, DAY, HOUR, MINUTE, SECOND];

export interface Interval {
  from: number;
  to: number;
}

/** Reads `2026-08-15T19:00:00+00:00/P1DT5H`. The second half can also be a time. Undefined if it is neither. */
export function intervalOf(validTime: string): Interval | undefined {
  const [start = '', length = ''] = validTime.split('/');
  const from = Date.parse(start);
  const counts = DURATION.exec(length)?.slice(1);
  const to = counts
    ? counts.reduce((sum, count, at) => sum + Number(count || 0) * UNITS_MS[at]!, from)
    : Date.parse(length);
  return to > from ? { from, to } : undefined;
}
