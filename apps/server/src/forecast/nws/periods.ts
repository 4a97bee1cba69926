// A cell's days and nights, from /gridpoints/.../forecast.
import type { ForecastPeriod } from '@storm/core/forecast/forecast';
import { worstOf, type Sky } from '@storm/core/forecast/sky';
import { HOUR, toInstant } from '@storm/core/time';
import { z } from 'zod';
import { CapTime } from '../../formats/cap.ts';
import { DEGREES_F, measure, PERCENT } from '../../formats/nws/units.ts';
import { convertEach } from '../../runtime/polling/source.ts';

export interface Period extends ForecastPeriod {
  /** The place's own date. A night has that of its evening. */
  date: string;
  temperatureF: number | null;
  summary: string | null;
}

export interface Periods {
  issuedAt: string;
  periods: Period[];
}

const MOST_PERIODS = 16;
const LONGEST = { summary: 120, text: 800 };
/** Days and nights change at 06:00 and 18:00 on the place's clock. */
const DAY_BEGINS_MS = 6 * HOUR;

const Reply = z.object({ properties: z.object({ updateTime: CapTime, periods: z.array(z.unknown()) }) });
const Measured = z.object({ unitCode: z.string().optional(), value: z.unknown() });
const words = (longest: number) =>
  z
    .string()
    .transform((text) => text.trim().slice(0, longest))
    .catch('');

const RawPeriod = z.object({
  startTime: z.iso.datetime({ offset: true }),
  endTime: CapTime,
  isDaytime: z.boolean(),
  temperature: z.union([z.number(), Measured]).nullable().catch(null),
  temperatureUnit: z.enum(['F', 'C']).catch('F'),
  probabilityOfPrecipitation: Measured.nullable().catch(null),
  icon: z.string().catch(''),
  shortForecast: words(LONGEST.summary),
  detailedForecast: words(LONGEST.text),
});

/** What stands for each sky among an icon's codes, and in the short forecast. */
const SIGNS: [Sky, code: RegExp, words: RegExp][] = [
  ['clear', /^(wind_)?(skc|few)$/, /^(mostly clear|clear|sunny)/i],
  ['partly-cloudy', /^(wind_)?sct$/, /^(partly|mostly sunny)/i],
  ['cloudy', /^(wind_)?ovc$/, /^(mostly )?cloudy/i],
  ['fog', /^fog$/, /fog/i],
  ['rain', /^rain(_showers(_hi)?)?$/, /rain|drizzle|(?<!snow )showers/i],
  ['wintry', /snow|sleet|fzra|blizzard/, /snow|sleet|freezing (rain|drizzle)/i],
  ['storms', /^(tsra|tornado)/, /thunder|t-storm/i],
  ['tropical-storm', /^tropical_storm$/, /tropical storm/i],
  ['hurricane', /^hurricane$/, /hurricane/i],
];

/** An icon can hold two conditions, as in `.../day/rain_showers,40/tsra_sct,40`, of which the words name only one. */
function skyOf(icon: string, summary: string): Sky | null {
  const codes = icon.split(/[/,?]/);
  const signs = SIGNS.filter(
    ([, code, words]) => words.test(summary) || codes.some((each) => code.test(each)),
  );
  return worstOf(signs.map(([sky]) => sky));
}

function periodOf(raw: unknown): Period {
  const { startTime, endTime, isDaytime, temperature, temperatureUnit, icon, shortForecast, ...rest } =
    RawPeriod.parse(raw);
  // The time is written on the place's clock, which settles the date whatever the zone or the season.
  const wallClock = Date.parse(`${startTime.slice(0, 16)}Z`);
  const { value, unitCode } =
    typeof temperature === 'number'
      ? { value: temperature, unitCode: `deg${temperatureUnit}` }
      : (temperature ?? {});
  const degrees = measure(DEGREES_F, value, unitCode);
  const sky = skyOf(icon, shortForecast);
  const omitsStorms = sky === 'storms' && skyOf('', shortForecast) !== 'storms';
  return {
    start: toInstant(startTime),
    end: endTime,
    isDaytime,
    date: toInstant(wallClock - (isDaytime ? 0 : DAY_BEGINS_MS)).slice(0, 10),
    temperatureF: degrees === null ? null : Math.round(degrees),
    rainChance: measure(PERCENT, rest.probabilityOfPrecipitation?.value),
    sky,
    summary: (omitsStorms && shortForecast ? `${shortForecast} And Thunderstorms` : shortForecast) || null,
    text: rest.detailedForecast,
  };
}

/** A period that cannot be read costs only itself. Throws if none is still to come. */
export function readPeriods(reply: unknown, now: number): Periods {
  const { updateTime, periods } = Reply.parse(reply).properties;
  const ahead = convertEach(periods, periodOf, () => {}).filter(({ end }) => Date.parse(end) > now);
  if (!ahead.length) throw new Error('api.weather.gov sent a forecast with no period that is still to come');
  ahead.sort((a, b) => a.start.localeCompare(b.start));
  return { issuedAt: updateTime, periods: ahead.slice(0, MOST_PERIODS) };
}
