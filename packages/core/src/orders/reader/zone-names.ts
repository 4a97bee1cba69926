// The names of zones in a text, and which of the county's zones each one is.
import { HYPHEN, tokensOf, type Token } from './tokens.ts';

/** One name or one range. */
export interface ZoneName {
  /** By the map's names. Empty if the county has no such zone. */
  zones: string[];
  end: number;
  /** A letter or number, which could as well be something else. */
  isShort: boolean;
}

export interface ZoneList {
  names: readonly string[];
  /** Those that are words, such as LAKE and "Black Creek 1", longest first. */
  worded: { name: string; words: string[] }[];
}

const LETTERS = 'abcdefghijklm';
const DIGITS = '123456789';
const IS_JOINED = /^(?=..)a?b?c?d?e?f?$/;
const THROUGH = new Set([HYPHEN, '-', 'through', 'thru', 'to', 'hasta', 'a']);
const ZONE_WORD = /^(zones?|levels?|zonas?|la)$/;

export function zoneListOf(names: readonly string[]): ZoneList {
  const worded = names
    .map((name) => ({ name, words: tokensOf(name).map(({ word }) => word) }))
    .filter(
      ({ name, words }) => words.length && !/^([a-m]|\d\d?)$/i.test(name) && !IS_JOINED.test(words.join('')),
    );
  return { names, worded: worded.sort((a, b) => b.words.length - a.words.length) };
}

/** Volusia's BC is named by B and by C. With no list to go by, a name is taken as written. */
function zonesCalled(short: string, { names }: ZoneList): string[] {
  const name = short.toUpperCase();
  if (!names.length) return [name];
  if (names.includes(name)) return [name];
  return names.filter((own) => IS_JOINED.test(own.toLowerCase()) && own.includes(name));
}

/** "Black Creek 1", "Black Creek Zone 1", and "Black Creek" for all three. */
function wordedAt(tokens: readonly Token[], start: number, { worded }: ZoneList): ZoneName | undefined {
  const has = (words: string[]): boolean => words.every((word, at) => tokens[start + at]?.word === word);
  const whole = worded.find(({ words }) => words.length === 1 && has(words));
  const family = worded.filter(({ words }) => words.length > 1 && has(stemOf(words)));
  if (!family.length) return whole && { zones: [whole.name], end: start + 1, isShort: false };

  let end = start + stemOf(family[0]!.words).length;
  const numbers: string[] = [];
  for (let at = ZONE_WORD.test(tokens[end]?.word ?? '') ? end + 1 : end; at < start + 24;) {
    const range = shortAt(tokens, at);
    if (!range || !DIGITS.includes(range.shorts[0]!)) break;
    numbers.push(...range.shorts);
    for (at = end = range.end; at < end + 2 && /^(,|and|&|or|\/)$/.test(tokens[at]?.word ?? '');) at++;
  }
  const named = family.filter(({ words }) => !numbers.length || numbers.includes(words.at(-1)!));
  return { zones: named.map(({ name }) => name), end, isShort: false };
}

const stemOf = (words: string[]): string[] => (/^\d+$/.test(words.at(-1)!) ? words.slice(0, -1) : words);

function shortAt(tokens: readonly Token[], start: number): { shorts: string[]; end: number } | undefined {
  const wordAt = (ahead: number): string => tokens[start + ahead]?.word ?? '';
  const first = wordAt(0);
  if (!/^([a-m]|\d\d?)$/.test(first) && !IS_JOINED.test(first)) return undefined;
  const isRoad = /^\d/.test(wordAt(wordAt(1) === HYPHEN ? 2 : 1)) && first === 'i';
  if (isRoad) return undefined;

  const row = /\d/.test(first) ? DIGITS : LETTERS;
  // A dash before a second "Zone" is a bullet.
  const skip = ZONE_WORD.test(wordAt(2)) && wordAt(1) !== '-' ? 1 : 0;
  const last = wordAt(2 + skip);
  const [from, to] = [
    row.indexOf(first[0]!),
    last.length === 1 || IS_JOINED.test(last) ? row.indexOf(last.at(-1)!) : -1,
  ];
  if (THROUGH.has(wordAt(1)) && from >= 0 && to > from && !/^\d\d/.test(first))
    return { shorts: row.slice(from, to + 1).split(''), end: start + 3 + skip };
  return { shorts: IS_JOINED.test(first) ? first.split('') : [first], end: start + 1 };
}

/** What could be a zone's name here. Whether it is one depends on the words around it. */
export function zoneNameAt(tokens: readonly Token[], start: number, list: ZoneList): ZoneName | undefined {
  const worded = wordedAt(tokens, start, list);
  if (worded) return worded;
  const short = shortAt(tokens, start);
  if (!short) return undefined;
  const zones = [...new Set(short.shorts.flatMap((name) => zonesCalled(name, list)))];
  return { zones, end: short.end, isShort: true };
}
