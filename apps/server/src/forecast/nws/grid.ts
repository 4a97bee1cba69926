// The raw grid of a cell, from /gridpoints. Its layers merge equal hours, so they do not line up until spread out.
import type { ForecastHour } from '@storm/core/forecast/forecast';
import { RAIN_POSSIBLE, worstOf, type Sky } from '@storm/core/forecast/sky';
import { floorTo, HOUR, toInstant } from '@storm/core/time';
import { z } from 'zod';
import { CapTime } from '../../formats/cap.ts';
import { DEGREES_F, INCHES, measure, MPH, PERCENT, type Quantity } from '../../formats/nws/units.ts';
import { intervalOf, type Interval } from './valid-time.ts';

/** Eight days: the seventh's night ends on the eighth's morning. */
const HOURS_KEPT = 8 * 24;

type Hour = Omit<ForecastHour, 'time'>;

export interface Grid {
  issuedAt: string;
  /** The start of the first hour. */
  from: number;
  /** A list for each field takes a fifth of the room of a record for each hour. */
  columns: { [Field in keyof Hour]: Hour[Field][] };
}

const Reply = z.object({ properties: z.looseObject({ updateTime: CapTime }) });
const Layer = z.object({ uom: z.string().nullish(), values: z.array(z.unknown()) }).catch({ values: [] });
const Entry = z.object({ validTime: z.string(), value: z.unknown() });
const WeatherKinds = z.array(z.object({ weather: z.string().nullable() }));

type Read<Value> = (value: unknown, uom: string | undefined, interval: Interval) => Value | null;

/** One value for each hour from `from`. A layer or an entry that cannot be read leaves its hours unknown. */
function spread<Value>(layer: unknown, from: number, read: Read<Value>): (Value | null)[] {
  const { uom, values } = Layer.parse(layer);
  const hours = Array<Value | null>(HOURS_KEPT).fill(null);
  const hourAt = (time: number): number => Math.max(0, Math.ceil((time - from) / HOUR));
  for (const raw of values) {
    const entry = Entry.safeParse(raw).data;
    const interval = entry && intervalOf(entry.validTime);
    if (interval)
      hours.fill(read(entry.value, uom ?? undefined, interval), hourAt(interval.from), hourAt(interval.to));
  }
  return hours;
}

const whole =
  (quantity: Quantity): Read<number> =>
  (value, uom) => {
    const measured = measure(quantity, value, uom);
    // Adding 0 turns the -0 of a rounded -0.4 into 0.
    return measured === null ? null : Math.round(measured) + 0;
  };

/** The value is the total of its interval. Four decimals let a trace spread over six hours add up again. */
const hourlyRain: Read<number> = (value, uom, { from, to }) => {
  const total = measure(INCHES, value, uom);
  return total === null ? null : Number((total / Math.max(1, (to - from) / HOUR)).toFixed(4));
};

const weatherKinds: Read<string> = (value) =>
  WeatherKinds.safeParse(value)
    .data?.map(({ weather }) => weather ?? '')
    .join(' ') ?? null;

function cloudsOf(cover: number | null): Sky | null {
  if (cover === null) return null;
  return cover <= 25 ? 'clear' : cover < 70 ? 'partly-cloudy' : 'cloudy';
}

/** A slight chance keeps the hour's clouds, or every summer hour would show a storm. */
function skyOf(
  kinds: string,
  rainChance: number | null,
  mayThunder: boolean | null,
  cover: number | null,
): Sky | null {
  const falling = mayThunder
    ? 'storms'
    : /snow|sleet|freezing_(rain|drizzle)/.test(kinds)
      ? 'wintry'
      : 'rain';
  return worstOf([
    cloudsOf(cover),
    kinds.includes('fog') ? 'fog' : null,
    (rainChance ?? 0) >= RAIN_POSSIBLE ? falling : null,
  ]);
}

/** From here on, forecasters put it in their words. */
const THUNDER_MENTIONED = 15;

/** Keeps the hours from the present one. Throws if none of them has a temperature, wind or chance of rain. */
export function readGrid(reply: unknown, now: number): Grid {
  const { properties: layers } = Reply.parse(reply);
  const from = floorTo(now, HOUR);
  const column = (name: string, quantity: Quantity): (number | null)[] =>
    spread(layers[name], from, whole(quantity));
  const [apparent, heatIndex, windChill] = ['apparentTemperature', 'heatIndex', 'windChill'].map((name) =>
    column(name, DEGREES_F),
  );
  const [rainChance, thunderChance] = [
    column('probabilityOfPrecipitation', PERCENT),
    column('probabilityOfThunder', PERCENT),
  ];
  const [kinds, cover] = [spread(layers.weather, from, weatherKinds), column('skyCover', PERCENT)];
  const mayThunder = kinds.map((named, at) => {
    const chance = thunderChance[at] ?? null;
    return named === null && chance === null
      ? null
      : !!named?.includes('thunderstorms') || (chance ?? 0) >= THUNDER_MENTIONED;
  });
  const columns: Grid['columns'] = {
    temperatureF: column('temperature', DEGREES_F),
    feelsLikeF: apparent!.map((degrees, at) => degrees ?? heatIndex![at] ?? windChill![at] ?? null),
    windMph: column('windSpeed', MPH),
    gustMph: column('windGust', MPH),
    rainChance,
    rainInches: spread(layers.quantitativePrecipitation, from, hourlyRain),
    thunderChance,
    mayThunder,
    sky: kinds.map((named, at) => skyOf(named ?? '', rainChance[at]!, mayThunder[at]!, cover[at]!)),
  };
  if ([columns.temperatureF, columns.windMph, rainChance].flat().every((value) => value === null))
    throw new Error('api.weather.gov sent a grid with no hour that is still to come');
  return { issuedAt: layers.updateTime, from, columns };
}

/** A field's values in the hours that start within an interval. Those beyond the grid are null. */
export function valuesIn<Field extends keyof Hour>(
  grid: Grid,
  field: Field,
  { from, to }: Interval,
): (Hour[Field] | null)[] {
  const first = Math.round((from - grid.from) / HOUR);
  const column: Hour[Field][] = grid.columns[field];
  return Array.from(
    { length: Math.max(0, Math.round((to - from) / HOUR)) },
    (_, at) => column[first + at] ?? null,
  );
}

/** Up to `count` hours, which end with the last of which anything is known. */
export function hoursOf({ from: gridFrom, columns }: Grid, from: number, count: number): ForecastHour[] {
  const first = Math.round((from - gridFrom) / HOUR);
  const hours = Array.from({ length: count }, (_, at): Hour => {
    const valueOf = <Value>(column: Value[]): Value | null => column[first + at] ?? null;
    return {
      temperatureF: valueOf(columns.temperatureF),
      feelsLikeF: valueOf(columns.feelsLikeF),
      windMph: valueOf(columns.windMph),
      gustMph: valueOf(columns.gustMph),
      rainChance: valueOf(columns.rainChance),
      rainInches: valueOf(columns.rainInches),
      thunderChance: valueOf(columns.thunderChance),
      mayThunder: valueOf(columns.mayThunder),
      sky: valueOf(columns.sky),
    };
  });
  const last = hours.findLastIndex((hour) => Object.values(hour).some((value) => value !== null));
  return hours.slice(0, last + 1).map((hour, at) => ({ time: toInstant(from + at * HOUR), ...hour }));
}
