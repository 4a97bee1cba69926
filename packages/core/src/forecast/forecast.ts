import { z } from 'zod';
import { Freshness } from '../freshness.ts';
import { HOUR, Instant } from '../time.ts';
import { joinPeriods, SKIES } from './sky.ts';

export const HOURS_AHEAD = 48;
export const DAYS_AHEAD = 7;

/** The Storm Prediction Center's categories, lowest first. From `marginal` on they are its levels 1 to 5. */
export const RISKS = ['none', 'thunder', 'marginal', 'slight', 'enhanced', 'moderate', 'high'] as const;
export type Risk = (typeof RISKS)[number];

const measure = z.number().nullable();
const percent = measure.describe('Percent');
const sky = z.enum(SKIES).nullable();

export const ForecastHour = z
  .object({
    time: Instant.describe('When the hour starts'),
    temperatureF: measure,
    feelsLikeF: measure,
    windMph: measure,
    gustMph: measure,
    rainChance: percent,
    rainInches: measure.describe("This hour's share of its interval's total, so hours can be added up"),
    thunderChance: percent.describe('Percent. Many offices give none.'),
    mayThunder: z.boolean().nullable().describe('Whether the forecaster mentions thunderstorms at all'),
    sky,
  })
  .meta({ id: 'ForecastHour' });
export type ForecastHour = z.infer<typeof ForecastHour>;

export const ForecastPeriod = z
  .object({
    start: Instant,
    end: Instant,
    isDaytime: z.boolean(),
    rainChance: percent,
    sky,
    text: z.string().describe("The forecaster's words, in English"),
  })
  .meta({ id: 'ForecastPeriod' });
export type ForecastPeriod = z.infer<typeof ForecastPeriod>;

export const ForecastDay = z
  .object({
    date: z.iso.date().describe("The place's own. A day runs from 6 AM to 6 AM."),
    highF: measure.describe('Null once the daytime is over'),
    lowF: measure.describe('Of the night that follows'),
    rainChance: percent,
    summary: z.string().nullable(),
    sky,
    feelsLikeF: measure.describe('The highest'),
    rainInches: measure.describe('Null unless every hour is known'),
    thunderChance: percent,
    windMph: measure.describe('The highest'),
    gustMph: measure.describe('The highest'),
    sunrise: Instant.nullable(),
    sunset: Instant.nullable(),
    periods: z.array(ForecastPeriod).describe('Its daytime and its night, unless they have ended'),
  })
  .meta({ id: 'ForecastDay' });
export type ForecastDay = z.infer<typeof ForecastDay>;

export const SevereOutlook = z
  .object({
    risk: z.enum(RISKS),
    tornadoChance: percent.describe('Percent, within 25 miles. 0 stands for less than 2.'),
    strongTornadoes: z.boolean().describe('Whether a tornado here could be EF2 or worse'),
    until: Instant,
  })
  .meta({ id: 'SevereOutlook' });
export type SevereOutlook = z.infer<typeof SevereOutlook>;

/** A value that is not known is null. */
export const Forecast = z.object({
  issuedAt: Instant.nullable().describe('When the forecaster last changed it'),
  timeZone: z.string().nullable(),
  hours: z.array(ForecastHour).describe('From the present one'),
  days: z.array(ForecastDay),
  overnight: ForecastPeriod.optional().describe("From midnight to 6 AM, the night of yesterday's date"),
  severe: SevereOutlook.nullable().describe("The Storm Prediction Center's outlook for the day"),
  awayKm: z.number().describe('How far off the forecast is for, as for a point over water. Mostly 0.'),
  isCovered: z.boolean().describe('False where the weather service makes no forecast'),
});
export type Forecast = z.infer<typeof Forecast>;

export const ForecastReply = Forecast.extend({ freshness: Freshness }).meta({ id: 'Forecast' });
export type ForecastReply = z.infer<typeof ForecastReply>;

/** What is left of a saved forecast by now. */
export function stillAhead<Saved extends Forecast>(forecast: Saved, now: number): Saved {
  const isAhead = ({ end }: ForecastPeriod): boolean => Date.parse(end) > now;
  const days = forecast.days.flatMap((day) => {
    const periods = day.periods.filter(isAhead);
    if (!periods.length) return [];
    return periods.length === day.periods.length
      ? day
      : { ...day, highF: null, ...joinPeriods(periods), periods };
  });
  return {
    ...forecast,
    hours: forecast.hours.filter(({ time }) => Date.parse(time) + HOUR > now),
    days,
    overnight: forecast.overnight && isAhead(forecast.overnight) ? forecast.overnight : undefined,
    severe: forecast.severe && Date.parse(forecast.severe.until) > now ? forecast.severe : null,
  };
}
