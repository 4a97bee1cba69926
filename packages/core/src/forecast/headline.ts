import type { Outlook } from '../nowcast/outlook.ts';
import { HOUR } from '../time.ts';
import type { Forecast, ForecastPeriod } from './forecast.ts';
import {
  isExpected,
  isTropical,
  isWet,
  RAIN_LIKELY,
  RAIN_POSSIBLE,
  worstOf,
  type Weather,
  type WetSky,
} from './sky.ts';

interface Stretch extends Weather {
  from: number;
  to: number;
}

export type Later =
  /** `isRough` where only a whole day or night is known, and not the hour. */
  | { kind: 'wet'; sky: WetSky; isLikely: boolean; isAgain: boolean; at: number; isRough: boolean }
  | { kind: 'dry'; through: number }
  | { kind: 'unknown' };

/** What the forecast adds to the radar's next hour. */
export interface Headline {
  /** When the rain that radar sees, or sees coming, should be over. */
  endsBy: number | undefined;
  later: Later;
}

/** A dry spell shorter than this is not worth a sentence. */
const LEAST_DRY_MS = 6 * HOUR;
/** Further off, "ending by" would be a guess that looks exact. */
const ENDING_WITHIN_MS = 24 * HOUR;

const isRainy = ({ rainChance }: Stretch): boolean => rainChance !== null && rainChance >= RAIN_POSSIBLE;
const isDry = ({ rainChance }: Stretch): boolean => rainChance !== null && rainChance < RAIN_POSSIBLE;

function leading(stretches: readonly Stretch[], holds: (stretch: Stretch) => boolean): Stretch[] {
  const end = stretches.findIndex((stretch) => !holds(stretch));
  return stretches.slice(0, end < 0 ? undefined : end);
}

type Ahead = Pick<Forecast, 'hours' | 'days' | 'overnight'>;

const periodsOf = ({ overnight, days }: Ahead): ForecastPeriod[] => [
  ...(overnight ? [overnight] : []),
  ...days.flatMap((day) => day.periods),
];

/** The hours as far as they are known, and then the periods. */
function stretchesOf(forecast: Ahead): Stretch[] {
  const periods = periodsOf(forecast).map((period) => ({
    ...period,
    from: Date.parse(period.start),
    to: Date.parse(period.end),
  }));
  const hourly = leading(
    forecast.hours.map((hour) => ({
      ...hour,
      from: Date.parse(hour.time),
      to: Date.parse(hour.time) + HOUR,
    })),
    ({ rainChance }) => rainChance !== null,
  );
  const end = hourly.at(-1)?.to ?? 0;
  const beyond = periods
    .filter(({ to }) => to > end)
    .map((period) => ({ ...period, from: Math.max(period.from, end) }));
  return [...hourly, ...beyond];
}

function wetFrom(spell: readonly Stretch[], isAgain: boolean): Later {
  const likely = spell.find(({ rainChance }) => rainChance! >= RAIN_LIKELY);
  const named = likely ?? spell[0]!;
  // Only what falls on the same day, or storms three days on would be announced for this afternoon.
  const sky = worstOf(
    spell.filter(({ from }) => Math.abs(from - named.from) < LEAST_DRY_MS).map(({ sky }) => sky),
  );
  const isRough = named.to - named.from > HOUR;
  return {
    kind: 'wet',
    sky: isWet(sky) ? sky : 'rain',
    isLikely: !!likely,
    isAgain,
    at: named.from,
    isRough,
  };
}

function laterIn(stretches: readonly Stretch[], isAgain: boolean): Later {
  const start = stretches.findIndex(isRainy);
  if (start >= 0) return wetFrom(leading(stretches.slice(start), isRainy), isAgain);
  const dry = leading(stretches, isDry);
  const last = dry.at(-1);
  return last && last.to - dry[0]!.from >= LEAST_DRY_MS
    ? { kind: 'dry', through: last.from }
    : { kind: 'unknown' };
}

/** A hurricane in the forecast is the news, whatever showers come before it. */
function tropicalIn(periods: readonly ForecastPeriod[]): Later | undefined {
  const sky = worstOf(periods.map((period) => period.sky));
  if (!isTropical(sky)) return undefined;
  const first = periods.find((period) => period.sky === sky)!;
  return {
    kind: 'wet',
    sky,
    isLikely: isExpected(sky, periods),
    isAgain: false,
    at: Date.parse(first.start),
    isRough: true,
  };
}

/** Joins the nowcast and a forecast that has only what is still ahead. */
export function headlineOf(outlook: Outlook, forecast: Ahead, now: number): Headline {
  const all = stretchesOf(forecast);
  const tropical = tropicalIn(periodsOf(forecast));
  if (outlook.kind === 'unknown' || outlook.kind === 'dry')
    return { endsBy: undefined, later: tropical ?? laterIn(all, false) };

  const ahead = all.filter(({ to }) => to > (outlook.kind === 'coming' ? outlook.at : now));
  if (outlook.kind === 'raining' && outlook.endsAt !== undefined) {
    const afterwards = ahead.filter(({ from }) => from >= outlook.endsAt!);
    return { endsBy: undefined, later: tropical ?? laterIn(afterwards, true) };
  }
  const rest = ahead.slice(leading(ahead, isRainy).length);
  const [next] = rest;
  // A shower that the forecast did not expect has no end in it either.
  const hasEnd = rest.length < ahead.length && !!next && isDry(next) && next.from - now <= ENDING_WITHIN_MS;
  const later = hasEnd || rest.length === ahead.length ? laterIn(rest, true) : undefined;
  return {
    endsBy: hasEnd && !tropical ? next.from : undefined,
    later: tropical ?? (later?.kind === 'wet' ? later : { kind: 'unknown' }),
  };
}
