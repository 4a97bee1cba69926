import { levelOf, type Danger } from '@storm/core/forecast/dangers';
import type { ForecastDay, ForecastHour } from '@storm/core/forecast/forecast';
import type { Headline, Later } from '@storm/core/forecast/headline';
import { localTime } from '@storm/core/forecast/local-time';
import { isExpected, isTropical, isWet, roundChance } from '@storm/core/forecast/sky';
import type { Outlook } from '@storm/core/nowcast/outlook';
import type { Wording } from '@storm/core/push/message';
import { DAY } from '@storm/core/time';
import { whatToDo } from './alert-advice.ts';
import { forecastStrings, type PartOfDay } from './forecast.ts';
import { capitalized, formatClock, formatWhen, type Reader } from './format.ts';
import { outlookWords } from './outlook-wording.ts';

/** Days and nights change at these hours, as in the weather service's periods. */
const [DAWN, NOON, DUSK] = [6, 12, 18];

export type DayInBrief = Pick<ForecastDay, 'highF' | 'lowF' | 'sky' | 'rainChance' | 'periods'>;

type Phrase = string | false | null | undefined;

export const formatDegrees = (degrees: number): string => `${degrees}°`;
export const formatInches = (inches: number): string =>
  inches > 0 && inches < 0.005 ? '<0.01' : inches.toFixed(2);
/** "4 PM". */
export const formatClockHour = (time: number | string, reader: Reader): string =>
  formatClock(time, reader).replace(':00', '');

const present = (phrases: Phrase[]): string[] => phrases.filter((phrase): phrase is string => !!phrase);
/** One phrase stands alone, and several become sentences. */
export function joinPhrases(...phrases: Phrase[]): string {
  const given = present(phrases);
  return given.length > 1 ? given.map((phrase) => phrase.replace(/\.?$/, '.')).join(' ') : given.join('');
}

const daysUntil = (day: number, { now, timeZone }: Reader): number =>
  (day - localTime(now, timeZone).day) / DAY;

/** "this afternoon" or "Saturday night". The small hours belong to the night before. */
function partOfDay(time: number, reader: Reader, { isRough = false } = {}): string {
  const t = forecastStrings[reader.language];
  const { day, hour } = localTime(time, reader.timeZone);
  const isNight = hour < DAWN || hour >= DUSK;
  const part: PartOfDay = isNight ? 'night' : isRough ? 'day' : hour < NOON ? 'morning' : 'afternoon';
  const named = hour < DAWN ? day - DAY : day;
  const ahead = daysUntil(named, reader);
  if (ahead < 0) return t.beforeDawn;
  return [t.today, t.tomorrow][ahead]?.[part] ?? t.onDay(t.weekdays[new Date(named).getUTCDay()]!, part);
}

/** "Storms again Saturday afternoon". */
export function laterWords(later: Later, reader: Reader): string | undefined {
  const t = forecastStrings[reader.language];
  if (later.kind === 'unknown') return undefined;
  if (later.kind === 'dry') return t.dryThrough(partOfDay(later.through, reader, { isRough: true }));
  const [sure, unsure] = later.isAgain
    ? [t.again, t.perhapsAgain]
    : [isTropical(later.sky) ? t.expected : t.likely, t.possible];
  return (later.isLikely ? sure : unsure)(t.skies[later.sky], partOfDay(later.at, reader, later));
}

function endingBy(rain: string, time: number, reader: Reader): string {
  const t = forecastStrings[reader.language];
  const { day, hour } = localTime(time, reader.timeZone);
  if (hour === 0) return t.endingByMidnight(rain);
  return t.endingBy(rain, formatClockHour(time, reader), hour >= DAWN && daysUntil(day, reader) > 0);
}

export interface HeadlineWords {
  /** "Rain in about 20 minutes, ending by 4 PM". */
  title: string;
  /** "Storms again Saturday afternoon". Empty if there is no more to say. */
  next: string;
  /** Both, as briefly as they can be put. */
  line: string;
}

export function headlineWords(outlook: Outlook, { endsBy, later }: Headline, reader: Reader): HeadlineWords {
  const radar = outlookWords(outlook, reader);
  const title = endsBy === undefined ? radar.title : endingBy(radar.title, endsBy, reader);
  const afterwards = laterWords(later, reader);
  const next = joinPhrases(radar.next, afterwards);
  if (afterwards && outlook.kind === 'dry')
    return {
      title,
      next,
      line: joinPhrases(later.kind === 'wet' && forecastStrings[reader.language].dryForNow, afterwards),
    };
  return {
    title,
    next,
    line: outlook.kind === 'unknown' ? joinPhrases(next, title) : joinPhrases(title, next),
  };
}

/** "Today", "Tonight" or "Saturday". */
export function dayName({ date, periods }: Pick<ForecastDay, 'date' | 'periods'>, reader: Reader): string {
  const t = forecastStrings[reader.language];
  const ahead = daysUntil(Date.parse(date), reader);
  if (ahead > 0) return capitalized(t.weekdays[new Date(date).getUTCDay()]!);
  return capitalized(ahead < 0 ? t.beforeDawn : t.today[periods[0]?.isDaytime ? 'day' : 'night']);
}

/** "Storms, 40%" or "Partly cloudy". */
export function skyWords({ sky, rainChance, periods }: DayInBrief, { language }: Reader): string {
  const t = forecastStrings[language];
  const chance = roundChance(rainChance ?? 0);
  // The chance is of rain, and beside "Hurricane conditions" would read as the hurricane's.
  if (isTropical(sky)) return (isExpected(sky, periods) ? t.expected : t.possible)(t.skies[sky], '').trim();
  if (isWet(sky)) return chance ? `${t.skies[sky]}, ${chance}%` : t.skies[sky];
  return present([sky && t.skies[sky], chance >= 20 && t.rainChance(chance)]).join(', ') || t.noValues;
}

/** ["High 90°", "Low 75°"], without one that is not known. */
export function temperatureWords(
  { highF, lowF }: Pick<ForecastDay, 'highF' | 'lowF'>,
  { language }: Reader,
): string[] {
  const t = forecastStrings[language];
  return present([
    highF !== null && t.high(formatDegrees(highF)),
    lowF !== null && t.low(formatDegrees(lowF)),
  ]);
}

const gustsAbove = ({ windMph, gustMph }: Pick<ForecastHour, 'windMph' | 'gustMph'>): number | null =>
  (gustMph ?? 0) > (windMph ?? 0) ? gustMph : null;

export function sunWords({ sunrise, sunset }: ForecastDay, reader: Reader): string | undefined {
  if (!sunrise || !sunset) return undefined;
  return forecastStrings[reader.language].sun(formatClock(sunrise, reader), formatClock(sunset, reader));
}

/** What a day's row has no room for. */
export function dayFacts(day: ForecastDay, reader: Reader): string[] {
  const t = forecastStrings[reader.language];
  const { feelsLikeF, rainInches, thunderChance, windMph } = day;
  return present([
    feelsLikeF !== null && t.feelsUpTo(formatDegrees(feelsLikeF)),
    rainInches !== null && t.rainAmount(formatInches(rainInches)),
    thunderChance !== null && t.thunderChance(roundChance(thunderChance)),
    windMph !== null && t.windUpTo(windMph, gustsAbove(day)),
    sunWords(day, reader),
  ]);
}

/** All of an hour, for a screen reader. */
export function hourWords(hour: ForecastHour, reader: Reader): string {
  const t = forecastStrings[reader.language];
  const { time, sky, temperatureF, feelsLikeF, rainChance, rainInches, thunderChance, mayThunder, windMph } =
    hour;
  const facts = present([
    temperatureF !== null && formatDegrees(temperatureF),
    feelsLikeF !== null && feelsLikeF !== temperatureF && t.feelsLike(formatDegrees(feelsLikeF)),
    sky && t.skies[sky],
    rainChance !== null && t.rainChance(roundChance(rainChance)),
    !!rainInches && t.rainAmount(formatInches(rainInches)),
    mayThunder && (thunderChance ? t.thunderChance(roundChance(thunderChance)) : t.mayThunder),
    windMph !== null && t.wind(windMph, gustsAbove(hour)),
  ]);
  return `${formatWhen(time, reader).replace(':00', '')}: ${joinPhrases(...facts) || t.noValues}`;
}

export interface DangerWords {
  title: string;
  /** "Level 3 of 5". */
  level?: string;
  /** When, and how bad. */
  facts: string[];
  advice: string;
}

export function dangerWords(danger: Danger, reader: Reader): DangerWords {
  const { severe, heat, freeze, ripCurrents } = forecastStrings[reader.language];
  const when = (time: string): string => formatWhen(time, reader).replace(':00', '');
  switch (danger.kind) {
    case 'severe': {
      const { tornadoChance, strongTornadoes, until } = danger;
      const facts = [
        !!tornadoChance && severe.tornado(tornadoChance),
        strongTornadoes && severe.strong,
        severe.until(when(until)),
      ];
      const level = levelOf(danger) ? severe.level(levelOf(danger)) : undefined;
      return { title: severe.title, level, facts: present(facts), advice: severe.advice };
    }
    case 'heat': {
      const facts = [heat.when(partOfDay(Date.parse(danger.time), reader))];
      return { title: heat.title(formatDegrees(danger.degreesF)), facts, advice: heat.advice };
    }
    case 'freeze':
      return {
        title: freeze.title(formatDegrees(danger.degreesF)),
        facts: [freeze.when(when(danger.time))],
        advice: freeze.advice,
      };
    case 'rip-current':
      return { title: ripCurrents, facts: [], advice: whatToDo(danger.alert, reader.language) ?? '' };
  }
}

/** The morning summary. A tornado chance is part of it, and advice is left to the app. */
export function morningWords(
  place: string,
  day: DayInBrief,
  dangers: readonly Danger[],
  reader: Reader,
): Wording {
  const warnings = dangers
    .map((danger) => dangerWords(danger, reader))
    .flatMap(({ title, level, facts }) => [title, level, ...facts]);
  return {
    title: forecastStrings[reader.language].morning.title(place, skyWords(day, reader)),
    body: joinPhrases(...temperatureWords(day, reader), ...warnings),
  };
}
