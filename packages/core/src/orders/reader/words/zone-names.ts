// What could be the name of a zone, and which of the county's zones it is.
import { HYPHEN, tokensOf, type Token } from './tokens.ts';

/** One name or one range. */
export interface ZoneName {
  /** By the map's names, or as written if the county has none of them. */
  zones: string[];
  end: number;
  /** A letter or number, which could as well be something else. */
  isShort: boolean;
  /** "Black Creek" with no number, which may only be the creek. */
  isFamily?: boolean;
}

export interface ZoneList {
  names: readonly string[];
  /** Those that are words: LAKE, or "Black Creek 1" as its stem and its number. */
  worded: { name: string; stem: string[]; number: string | undefined }[];
}

const LETTERS = 'abcdefghijklm';
const DIGITS = '123456789';
const SPELLED = ['one', 'two', 'three', 'four', 'five'];
const IS_SINGLE = /^([a-m]|\d\d?)$/;
/** "BC" or "ABD", but not the English words that those letters spell. */
const IS_JOINED = /^(?=..)(?!(be|ad|ace)$)a?b?c?d?e?f?$/;
const THROUGH = new Set([HYPHEN, '-', 'through', 'thru', 'to', 'hasta', 'a']);
const ZONE_WORD = /^(zones?|levels?|zonas?|la)$/;
const LONGEST_LIST = 24;

const isShortName = (word: string): boolean => IS_SINGLE.test(word) || IS_JOINED.test(word);

export function zoneListOf(names: readonly string[]): ZoneList {
  const worded = names.flatMap((name) => {
    const words = tokensOf(name).map(({ word }) => word);
    if (!words.length || isShortName(name.toLowerCase())) return [];
    const number = words.length > 1 && /^\d+$/.test(words.at(-1)!) ? words.pop() : undefined;
    return { name, stem: words, number };
  });
  return { names, worded: worded.sort((a, b) => b.stem.length - a.stem.length) };
}

/** Volusia's BC is named by B and by C. */
function zonesCalled(short: string, { names }: ZoneList): string[] {
  const name = short.toUpperCase();
  if (names.includes(name)) return [name];
  return names.filter((own) => IS_JOINED.test(own.toLowerCase()) && own.includes(name));
}

/** Letters of a range that the county does not have are dropped beside those that it has. */
function zonesAmong(shorts: string[], list: ZoneList): string[] {
  const zones = new Set(shorts.flatMap((short) => zonesCalled(short, list)));
  return zones.size ? [...zones] : shorts.map((short) => short.toUpperCase());
}

/** The letters or numbers of "B", "ABC" or "A through C". */
function shortsAt(
  tokens: readonly Token[],
  start: number,
  isNumbered = false,
): { shorts: string[]; end: number } | undefined {
  const wordAt = (ahead: number): string => {
    const word = tokens[start + ahead]?.word ?? '';
    return (isNumbered && DIGITS[SPELLED.indexOf(word)]) || word;
  };
  const isInterstate = (at: number): boolean =>
    wordAt(at) === 'i' && /^\d/.test(wordAt(at + (wordAt(at + 1) === HYPHEN ? 2 : 1)));
  const isName = (at: number): boolean => isShortName(wordAt(at)) && !isInterstate(at);
  const first = wordAt(0);
  if (!isName(0)) return undefined;

  // A dash before a second "Zone" is a bullet.
  const lastAt = ZONE_WORD.test(wordAt(2)) && wordAt(1) !== '-' ? 3 : 2;
  const last = wordAt(lastAt);
  if (THROUGH.has(wordAt(1)) && isName(lastAt) && !/\d\d/.test(first + ' ' + last)) {
    const row = /\d/.test(first) ? DIGITS : LETTERS;
    const [from, to] = [row.indexOf(first[0]!), row.indexOf(last.at(-1)!)];
    if (from >= 0 && to > from) return { shorts: row.slice(from, to + 1).split(''), end: start + lastAt + 1 };
  }
  return { shorts: IS_JOINED.test(first) ? first.split('') : [first], end: start + 1 };
}

/** "LAKE", "Black Creek Zones 1 and 2", and "Black Creek" for all of that name. */
function wordedAt(tokens: readonly Token[], start: number, { worded }: ZoneList): ZoneName | undefined {
  const matches = worded.filter(({ stem }) => stem.every((word, at) => tokens[start + at]?.word === word));
  const family = matches.filter(({ stem }) => stem.length === matches[0]!.stem.length);
  if (!family.length) return undefined;

  let end = start + family[0]!.stem.length;
  const numbers: string[] = [];
  let at = ZONE_WORD.test(tokens[end]?.word ?? '') ? end + 1 : end;
  while (family[0]!.number && at < start + LONGEST_LIST && /^\d$/.test(tokens[at]?.word ?? '')) {
    const range = shortsAt(tokens, at)!;
    numbers.push(...range.shorts);
    for (at = end = range.end; at < end + 2 && /^(,|and|&|or|\/)$/.test(tokens[at]?.word ?? '');) at++;
  }
  const named = family.filter(({ number }) => !numbers.length || numbers.includes(number!));
  const zones = named.length ? named.map(({ name }) => name) : [`${family[0]!.stem.join(' ')} ${numbers[0]}`];
  return { zones, end, isShort: false, isFamily: !numbers.length && !!family[0]!.number };
}

export function zoneNameAt(tokens: readonly Token[], start: number, list: ZoneList): ZoneName | undefined {
  const worded = wordedAt(tokens, start, list);
  const short = worded ? undefined : shortsAt(tokens, start, list.names.includes('1'));
  if (!short) return worded;
  return { zones: zonesAmong(short.shorts, list), end: short.end, isShort: true };
}

/** The zones of "up to Zone C". */
export function zonesUpTo(last: string, list: ZoneList): string[] {
  const row = /\d/.test(last) ? DIGITS : LETTERS;
  const shorts = row.slice(0, row.indexOf(last.toLowerCase().at(-1)!) + 1).split('');
  return isShortName(last.toLowerCase()) ? zonesAmong(shorts, list) : [last];
}
