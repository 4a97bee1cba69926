import { z } from 'zod';
import { floorTo, HOUR, Instant } from '../time.ts';

export const RAIN_HOURS = 24;

export const FallenRain = z
  .object({
    until: Instant.describe('When the last hour ended. It can be two hours ago.'),
    lastHourInches: z.number().nullable(),
    inches: z.number().describe(`In the ${RAIN_HOURS} hours before then, from radar and rain gauges`),
    hoursKnown: z.number().describe(`With fewer than ${RAIN_HOURS}, more may have fallen`),
  })
  .meta({ id: 'FallenRain' });
export type FallenRain = z.infer<typeof FallenRain>;

export interface RainHour {
  time: string;
  rainInches: number | null;
}

/** From the present hour for as long as the forecast gives amounts. Beyond that is unknown, not dry. */
export function rainToCome(
  forecast: readonly RainHour[],
  now: number,
): { inches: number; hours: number } | null {
  const byTime = new Map(forecast.map(({ time, rainInches }) => [Date.parse(time), rainInches]));
  const total = { inches: 0, hours: 0 };
  for (let hour = floorTo(now, HOUR); typeof byTime.get(hour) === 'number'; hour += HOUR) {
    total.inches += byTime.get(hour)!;
    total.hours++;
  }
  return total.hours ? total : null;
}
