import { compassPoint } from '@storm/core/geo/point';
import type { Language } from '@storm/core/language';
import { DAY, HOUR, MINUTE } from '@storm/core/time';
import { kmToMiles } from '@storm/core/units';
import { calendarStrings } from './calendar.ts';
import { compassStrings } from './compass.ts';

/** Who is reading, and when. Without a time zone, times are in the device's own. */
export interface Reader {
  language: Language;
  timeZone?: string;
  now: number;
}

type Time = number | string;

const STYLES = {
  clock: { hour: 'numeric', minute: '2-digit' },
  zonedClock: { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' },
  date: { year: 'numeric', month: 'numeric', day: 'numeric' },
} as const;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** `Intl` is slow, and a push to a million phones names the same few times. */
const formatted = new Map<string, string>();
const MOST_FORMATTED = 2000;

function inStyle(style: keyof typeof STYLES, time: Time, timeZone: string | undefined): string {
  const key = `${style} ${timeZone}`;
  const known = formatted.get(`${key} ${time}`);
  if (known) return known;
  if (!formatters.has(key))
    formatters.set(key, new Intl.DateTimeFormat('en-US', { ...STYLES[style], timeZone }));
  // Some platforms put a narrow space before AM and PM, which not every font has.
  const text = formatters.get(key)!.format(new Date(time)).replace(/\s/g, ' ');
  if (formatted.size >= MOST_FORMATTED) formatted.clear();
  formatted.set(`${key} ${time}`, text);
  return text;
}

/** The calendar day in a time zone, as that date's midnight in UTC. */
function dayOf(time: Time, timeZone: string | undefined): Date {
  const [month, day, year] = inStyle('date', time, timeZone).match(/\d+/g)!.map(Number);
  return new Date(Date.UTC(year!, month! - 1, day));
}

/** "4:50 PM", or "4:50 PM EDT" with `zone`. */
export function formatClock(
  time: Time,
  { timeZone }: Pick<Reader, 'timeZone'>,
  { zone = false } = {},
): string {
  return inStyle(zone ? 'zonedClock' : 'clock', time, timeZone);
}

/** "4:50 PM" today, "Thu 4:50 PM" in the days ahead, and otherwise "Oct 9, 4:50 PM". */
export function formatWhen(time: Time, reader: Reader, { zone = false } = {}): string {
  const clock = formatClock(time, reader, { zone });
  const day = dayOf(time, reader.timeZone);
  const daysAhead = (day.getTime() - dayOf(reader.now, reader.timeZone).getTime()) / DAY;
  const { weekdays, months, date } = calendarStrings[reader.language];
  if (daysAhead === 0) return clock;
  if (daysAhead > 0 && daysAhead < 7) return `${weekdays[day.getUTCDay()]} ${clock}`;
  const year = Math.abs(daysAhead) > 180 ? ` ${day.getUTCFullYear()}` : '';
  return `${date(months[day.getUTCMonth()]!, day.getUTCDate())}${year}, ${clock}`;
}

/** "45 min", "3 hr" or "2 days". */
export function formatSpan(ms: number, { language }: Pick<Reader, 'language'>): string {
  const { minutes, hours, days } = calendarStrings[language];
  if (ms < 90 * MINUTE) return minutes(Math.floor(ms / MINUTE));
  return ms < 2 * DAY ? hours(Math.round(ms / HOUR)) : days(Math.round(ms / DAY));
}

/** "just now" or "4 min ago". */
export function formatAge(time: Time, reader: Reader): string {
  const { justNow, ago } = calendarStrings[reader.language];
  const age = reader.now - new Date(time).getTime();
  return age < MINUTE ? justNow : ago(formatSpan(age, reader));
}

/** "3.2 mi" or "48 mi". */
export function formatMiles(km: number): string {
  const miles = kmToMiles(km);
  return `${miles < 9.95 ? miles.toFixed(1) : Math.round(miles)} mi`;
}

/** "northeast". */
export function formatDirection(bearing: number, { language }: Pick<Reader, 'language'>): string {
  return compassStrings[language][compassPoint(bearing)];
}

export const capitalized = (words: string): string => words.charAt(0).toUpperCase() + words.slice(1);
