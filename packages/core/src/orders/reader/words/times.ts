// Times of day and days as a county writes them, and the instants that they stand for.
import { DAY, floorTo, HOUR, MINUTE } from '../../../time.ts';
import { phraseAt, phrasesOf } from './phrases.ts';
import type { Token } from './tokens.ts';

export interface WrittenTime {
  /** After midnight. */
  minutes?: number;
  /** Nothing says which half of the day `minutes` is in. */
  isEitherHalf?: boolean;
  daysAhead?: number;
  weekday?: number;
  dayOfMonth?: number;
  part?: keyof typeof PARTS;
  timeZone?: string;
  inMinutes?: number;
}

/** From and to which hour. "By tonight" is taken as the first, since leaving early is the safe mistake. */
const PARTS = { morning: [6, 12], afternoon: [12, 18], evening: [18, 24] } as const;
const WEEKDAYS = [
  'sunday|domingo',
  'monday|mon|lunes',
  'tuesday|tue|tues|martes',
  'wednesday|wed|weds|miercoles',
  'thursday|thu|thur|thurs|jueves',
  'friday|fri|viernes',
  'saturday|sat|sabado',
];
const NAMED: Record<string, WrittenTime> = {
  'noon|midday|mediodia, 12 noon': { minutes: 12 * 60 },
  'midnight|medianoche, 12 midnight': { minutes: 24 * 60 },
  'today|hoy': { daysAhead: 0 },
  'tomorrow|tmrw|tmw|manana': { daysAhead: 1 },
  'tonight|tonite, this evening, esta noche': { daysAhead: 0, part: 'evening' },
  'this afternoon, esta tarde': { daysAhead: 0, part: 'afternoon' },
  'this morning': { daysAhead: 0, part: 'morning' },
  'morning|dawn|sunrise|daybreak, de la manana': { part: 'morning' },
  'afternoon, de la tarde': { part: 'afternoon' },
  'evening|night|nightfall|dark|dusk|sunset|sundown, de la noche': { part: 'evening' },
  'yesterday|ayer': { daysAhead: -1 },
  ...Object.fromEntries(WEEKDAYS.map((names, weekday) => [names, { weekday }])),
};
const NAMES = phrasesOf(Object.fromEntries(Object.keys(NAMED).map((names) => [names, names])));
const MONTH =
  /^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?$/;
const BETWEEN_PIECES = new Set([',', 'on', 'at', 'in', 'the', 'this', 'del', 'de', 'el']);
const TIME_ZONES: [RegExp, string][] = [
  [/^(e[ds]?t|eastern)$/, 'America/New_York'],
  [/^(c[ds]?t|central)$/, 'America/Chicago'],
];

type Found = { time: WrittenTime; end: number };

function clockAt(tokens: readonly Token[], at: number, isExpected: boolean): Found | undefined {
  const [, hour, minute] = /^(\d{1,2})(?:[:.]?([0-5]\d))?$/.exec(tokens[at]?.word ?? '') ?? [];
  if (!hour || Number(hour) > 24) return undefined;
  const next = tokens[at + 1]?.word ?? '';
  const minutes = Number(hour) * 60 + Number(minute ?? 0);
  if (/^[ap]\.?m$/.test(next) || next === 'p')
    return { time: { minutes: (minutes % 720) + (next.startsWith('p') ? 720 : 0) }, end: at + 2 };
  if (/^(hours?|hrs?)$/.test(next))
    return { time: minute ? { minutes } : { inMinutes: minutes }, end: at + 2 };
  const isClock =
    tokens[at]!.word.includes(':') || next === 'o' || (isExpected && tokens[at]!.word.length !== 3);
  if (!isClock) return undefined;
  const isEitherHalf = minutes < 13 * 60 && !hour.startsWith('0');
  return { time: { minutes, isEitherHalf }, end: at + (next === 'o' ? 2 : 1) };
}

function dateAt(tokens: readonly Token[], at: number): Found | undefined {
  const [first = '', second = '', third = ''] = [0, 1, 2].map((ahead) => tokens[at + ahead]?.word);
  if (MONTH.test(first) && /^\d\d?(st|nd|rd|th)?$/.test(second))
    return { time: { dayOfMonth: parseInt(second) }, end: at + 2 };
  if (/^\d\d?$/.test(first) && second === '/' && /^\d\d?$/.test(third))
    return { time: { dayOfMonth: Number(third) }, end: at + 3 };
  return undefined;
}

function pieceAt(tokens: readonly Token[], at: number, isExpected: boolean): Found | undefined {
  const named = phraseAt(NAMES, tokens, at);
  if (named) return { time: NAMED[named.meaning]!, end: named.end };
  return dateAt(tokens, at) ?? clockAt(tokens, at, isExpected);
}

/** "7 PM on Tuesday, Oct. 8". A bare number is an hour only where a time is expected, as after "by". */
export function timeAt(tokens: readonly Token[], start: number, isExpected: boolean): Found | undefined {
  let found = pieceAt(tokens, start, isExpected);
  for (let pieces = 1; found && pieces < 6; pieces++) {
    let at: number = found.end;
    while (at < found.end + 2 && BETWEEN_PIECES.has(tokens[at]?.word ?? '')) at++;
    const timeZone = TIME_ZONES.find(([name]) => name.test(tokens[found!.end]?.word ?? ''))?.[1];
    const next: Found | undefined = timeZone
      ? { time: { timeZone }, end: found.end + 1 }
      : pieceAt(tokens, at, tokens[at - 1]?.word === 'at');
    if (!next || (next.time.minutes !== undefined && found.time.minutes !== undefined)) break;
    found = { time: { ...found.time, ...next.time }, end: next.end };
  }
  return found;
}

const clocks = new Map<string, Intl.DateTimeFormat>();

/** What to add to an instant to get the time on the wall. Florida is always behind UTC. */
function offsetAt(time: number, timeZone: string): number {
  if (!clocks.has(timeZone))
    clocks.set(timeZone, new Intl.DateTimeFormat('en-US', { timeZone, hour: '2-digit', hour12: false }));
  const hour = parseInt(clocks.get(timeZone)!.format(time));
  return -((new Date(time).getUTCHours() - hour + 24) % 24) * HOUR;
}

function daysAheadOf({ daysAhead, weekday, dayOfMonth }: WrittenTime, today: number): number | undefined {
  if (dayOfMonth !== undefined) {
    const near = Array.from({ length: 21 }, (_, index) => index - 10);
    return near.find((days) => new Date(today + days * DAY).getUTCDate() === dayOfMonth) ?? NaN;
  }
  if (daysAhead !== undefined || weekday === undefined) return daysAhead;
  // A weekday five or six days ahead is one that has just been.
  return ((weekday - new Date(today).getUTCDay() + 9) % 7) - 2;
}

/** The times of day that it can mean, earliest first. */
function minutesOf({ minutes, isEitherHalf, part }: WrittenTime): number[] {
  if (minutes === undefined) return (part ? PARTS[part] : [0, 24]).map((hour) => hour * 60);
  // "2 AM tonight" is tomorrow by the calendar.
  if (!isEitherHalf) return [part === 'evening' && minutes < 6 * 60 ? minutes + 24 * 60 : minutes];
  const [early, late] = [minutes % 720, (minutes % 720) + 720];
  if (part === 'evening' && early < 60) return [early + 24 * 60];
  return part === 'morning' ? [early] : part || early < 6 * 60 ? [late] : [early, late];
}

/** Every instant that a time can mean on the day that it names, or else on the day of `sent`. Earliest first. */
export function instantsOf(time: WrittenTime, sent: number, countyTimeZone: string): number[] {
  if (time.inMinutes !== undefined) return [sent + time.inMinutes * MINUTE];
  const timeZone = time.timeZone ?? countyTimeZone;
  const offset = offsetAt(sent, timeZone);
  const today = floorTo(sent + offset, DAY);
  const day = today + (daysAheadOf(time, today) ?? 0) * DAY;
  if (Number.isNaN(day)) return [];
  return minutesOf(time).map((minutes) => {
    const onWall = day + minutes * MINUTE;
    return onWall - offsetAt(onWall - offset, timeZone);
  });
}

/** The instant of "by" this time. A bare day gives none, since any hour of it would be our own invention. */
export function deadlineOf(time: WrittenTime, sent: number, timeZone: string): number | undefined {
  if ((time.minutes ?? time.part ?? time.inMinutes) === undefined) return undefined;
  const instants = instantsOf(time, sent, timeZone);
  const coming = instants.find((instant) => instant > sent);
  const namesDay = (time.daysAhead ?? time.weekday ?? time.dayOfMonth) !== undefined;
  const last = instants.at(-1);
  // "By 7 PM" in a message of 8 PM has passed. It does not give another day.
  if (coming || namesDay || last === undefined || sent - last < 4 * HOUR) return coming ?? last;
  return instantsOf({ ...time, daysAhead: 1 }, sent, timeZone)[0];
}
