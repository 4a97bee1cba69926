import { joinPeriods } from '../src/forecast/sky.ts';
import { DAY, floorTo, HOUR, toInstant } from '../src/time.ts';

/**
 * A clear, calm week in Tampa in summer time, as of a `now` in the daytime. `hours` and `periods` change some of it,
 * each by its number, and `severe` the outlook.
 */
export function forecastOf(now, { hours = {}, periods = {}, severe = {}, ...more } = {}) {
  const calm = { sky: 'clear', rainChance: 5 };
  const figures = { feelsLikeF: 80, windMph: 8, gustMph: null, rainInches: 0, thunderChance: null };
  const midnight = floorTo(now - 4 * HOUR, DAY) + 4 * HOUR;
  const at = (day, hour) => toInstant(midnight + day * DAY + hour * HOUR);
  const dayOf = (_, day) => {
    const halves = [0, 1].map((half) => ({
      start: at(day, 6 + 12 * half),
      end: at(day, 18 + 12 * half),
      isDaytime: !half,
      text: half ? 'Clear, with a low around 72.' : 'Sunny, with a high near 88.',
      ...calm,
      ...periods[2 * day + half],
    }));
    const sun = { sunrise: at(day, 7.5), sunset: at(day, 19) };
    const usual = { highF: 88, lowF: 72, summary: 'Sunny', ...figures, ...sun };
    return { date: at(day, 0).slice(0, 10), ...usual, ...joinPeriods(halves), periods: halves };
  };
  return {
    issuedAt: toInstant(floorTo(now, HOUR) - HOUR),
    timeZone: 'America/New_York',
    hours: Array.from({ length: 48 }, (_, ahead) => ({
      time: toInstant(floorTo(now, HOUR) + ahead * HOUR),
      temperatureF: 80,
      mayThunder: false,
      ...figures,
      ...calm,
      ...hours[ahead],
    })),
    days: Array.from({ length: 7 }, dayOf),
    severe: severe && { risk: 'none', tornadoChance: 0, strongTornadoes: false, until: at(1, 8), ...severe },
    awayKm: 0,
    isCovered: true,
    freshness: { state: 'fresh', checkedAt: toInstant(now) },
    ...more,
  };
}
