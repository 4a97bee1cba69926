import {
  DAYS_AHEAD,
  HOURS_AHEAD,
  type ForecastDay,
  type ForecastPeriod,
  type ForecastReply,
} from '@storm/core/forecast/forecast';
import { localTime } from '@storm/core/forecast/local-time';
import { highestOf, joinPeriods } from '@storm/core/forecast/sky';
import { combineFreshness, UNAVAILABLE } from '@storm/core/freshness';
import type { LatLon } from '@storm/core/geo/point';
import { floorTo, HOUR, MINUTE, toInstant, type Instant } from '@storm/core/time';
import { getTimes } from 'suncalc';
import { OUTDATED_AFTER_MS, type CellForecast, type Found } from './cells.ts';
import { hoursOf, valuesIn, type Grid } from './nws/grid.ts';
import type { Period } from './nws/periods.ts';

function sunOn(date: string, { lat, lon }: LatLon): Pick<ForecastDay, 'sunrise' | 'sunset'> {
  const solarNoon = Date.parse(date) + (12 - lon / 15) * HOUR;
  const { sunrise, sunset } = getTimes(new Date(solarNoon), lat, lon);
  const toMinute = (time: Date | null): Instant | null =>
    time && toInstant(floorTo(time.getTime() + MINUTE / 2, MINUTE));
  return { sunrise: toMinute(sunrise), sunset: toMinute(sunset) };
}

function toForecastPeriod({ start, end, isDaytime, rainChance, sky, text }: Period): ForecastPeriod {
  return { start, end, isDaytime, rainChance, sky, text };
}

function dayOf(periods: Period[], grid: Grid | undefined, point: LatLon, thisHour: number): ForecastDay {
  const { date, start, summary } = periods[0]!;
  const rest = { from: Math.max(thisHour, Date.parse(start)), to: Date.parse(periods.at(-1)!.end) };
  const values = (
    field: 'feelsLikeF' | 'rainInches' | 'thunderChance' | 'windMph' | 'gustMph',
  ): (number | null)[] => (grid ? valuesIn(grid, field, rest) : [null]);
  const rain = values('rainInches');
  const total = rain.includes(null) ? null : rain.reduce<number>((sum, inches) => sum + inches!, 0);
  return {
    date,
    highF: periods.find(({ isDaytime }) => isDaytime)?.temperatureF ?? null,
    lowF: periods.find(({ isDaytime }) => !isDaytime)?.temperatureF ?? null,
    summary,
    ...joinPeriods(periods),
    feelsLikeF: highestOf(values('feelsLikeF')),
    rainInches: total && Number(total.toFixed(2)),
    thunderChance: highestOf(values('thunderChance')),
    windMph: highestOf(values('windMph')),
    gustMph: highestOf(values('gustMph')),
    ...sunOn(date, point),
    periods: periods.map(toForecastPeriod),
  };
}

/** What is left of last night, before 6 AM, has yesterday's date, and so no day of its own. */
function daysOf(
  all: Period[],
  { cell, grid }: CellForecast,
  point: LatLon,
  now: number,
): Pick<ForecastReply, 'days' | 'overnight'> {
  const today = localTime(now, cell.timeZone).day;
  const isOfYesterday = ({ date }: Period): boolean => Date.parse(date) < today;
  const ahead = all.filter(({ end }) => Date.parse(end) > now);
  const [lastNight, periods] = [ahead.find(isOfYesterday), ahead.filter((each) => !isOfYesterday(each))];
  const dates = [...new Set(periods.map(({ date }) => date))].slice(0, DAYS_AHEAD);
  const days = dates.map((date) =>
    dayOf(
      periods.filter((period) => period.date === date),
      grid.value,
      point,
      floorTo(now, HOUR),
    ),
  );
  return { days, overnight: lastNight && toForecastPeriod(lastNight) };
}

/** What is still ahead of a cell's forecast, for a point that it serves. */
export function composeForecast(found: Found, point: LatLon, now: number): Omit<ForecastReply, 'severe'> {
  const [grid, periods] = [found?.grid.value, found?.periods.value];
  const hours = grid ? hoursOf(grid, floorTo(now, HOUR), HOURS_AHEAD) : [];
  const { days, overnight } = found && periods ? daysOf(periods.periods, found, point, now) : { days: [] };
  const issuedAt = [grid, periods].flatMap((part) => part?.issuedAt ?? []).sort()[0];
  if (!found || !issuedAt || !(hours.length || days.length))
    return {
      issuedAt: null,
      timeZone: null,
      hours: [],
      days: [],
      awayKm: 0,
      isCovered: found !== null,
      freshness: UNAVAILABLE,
    };

  const { state, checkedAt } = combineFreshness([found.grid.freshness, found.periods.freshness]);
  const isSound =
    !found.isBorrowed &&
    hours.length > 0 &&
    days.length > 0 &&
    now - Date.parse(issuedAt) < OUTDATED_AFTER_MS;
  const { timeZone, awayKm } = found.cell;
  return {
    issuedAt,
    timeZone,
    hours,
    days,
    overnight,
    awayKm,
    isCovered: true,
    freshness: { state: isSound ? state : 'stale', checkedAt },
  };
}
