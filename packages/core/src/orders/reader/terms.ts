// Tokens as terms: each phrase, zone name or time with what it means.
import { phraseAt, phrasesOf } from './phrases.ts';
import { SPANISH } from './spanish.ts';
import { timeAt, type WrittenTime } from './times.ts';
import { BULLET, HYPHEN, LINK, tokensOf, type Token } from './tokens.ts';
import { ENGLISH, type Meaning } from './vocabulary.ts';
import { zoneListOf, zoneNameAt, type ZoneList, type ZoneName } from './zone-names.ts';

/** `word` is any that we do not know, and `aside` a clause that hangs on another. */
export type Kind =
  | Meaning
  | ('word' | 'number' | 'time' | 'zone' | 'ownCounty' | 'comma' | 'line' | 'bullet' | 'question' | 'aside');

export interface Term {
  kind: Kind;
  /** Its first token's. */
  word: string;
  /** As written. */
  text: string;
  /** Of a `zone`: empty if the county has none of that name. */
  zones?: string[];
  /** Of a `zone` that has no "Zone" of its own, like the B of "Zones A and B". */
  isBare?: boolean;
  time?: WrittenTime;
  /** Of an `aside`, starting with the word that opens it. */
  terms?: Term[];
}

export const kinds = (list: string): ReadonlySet<Kind | undefined> => new Set(list.split(/\s+/) as Kind[]);

/** The names that differ from county to county. */
export interface LocalNames {
  zones: ZoneList;
  county: string[];
}

export const localNamesOf = (county: string, zones: readonly string[]): LocalNames => ({
  zones: zoneListOf(zones),
  county: tokensOf(county.replace(/ county$/i, '')).map(({ word }) => word),
});

const PHRASES = phrasesOf<Meaning>(SPANISH, ENGLISH);
const MARKS = new Map<string, Kind>([
  [',', 'comma'],
  ['?', 'question'],
  ['|', 'bullet'],
  [BULLET, 'bullet'],
  [HYPHEN, 'filler'],
  [LINK, 'topic'],
]);

const BEFORE_TIME = kinds('by before starting until');
const LISTING = kinds('comma and bullet dash');
/** What the article "a" and the pronoun "I" are never followed by. */
const AFTER_NAME =
  kinds(`stop comma and colon dash open close bullet question but must should can will be was remain
  leave lift not noLonger only also now by starting for in except including zoneWord levelWord because to`);
/** What a letter with no "Zone" can follow, unlike the one in "Plan B" or "Building C". */
const BEFORE_BARE_NAME =
  kinds(`stop comma and colon dash open bullet line but for in to except including not all
  whole mandatory voluntary evacuation order leave lift cover zone`);
/** After these, a letter or number is part of an address or a measure. */
const NOT_AFTER_NAME = kinds('site hazard');

interface Cursor {
  tokens: readonly Token[];
  terms: Term[];
  names: LocalNames;
  /** The last zone's, while only commas, "and" and brackets have come since. */
  list: 'letters' | 'numbers' | undefined;
}

type Found = Pick<Term, 'kind' | 'zones' | 'isBare' | 'time'> & { end: number };

function kindAt(tokens: readonly Token[], at: number): Kind {
  const word = tokens[at]?.word ?? '.';
  return MARKS.get(word) ?? phraseAt(PHRASES, tokens, at)?.meaning ?? (/^\d/.test(word) ? 'number' : 'word');
}

/** Whether a name here could not be an ordinary word, nor the start of an address, a measure or a time. */
function standsAlone({ tokens, names }: Cursor, start: number, { end, isShort }: ZoneName): boolean {
  const { word } = tokens[start]!;
  const next = tokens[end]?.startsLine ? 'stop' : kindAt(tokens, end);
  if (
    /^\d/.test(word) &&
    timeAt(tokens, start, false)?.time.dayOfMonth === undefined &&
    timeAt(tokens, start, false)
  )
    return false;
  if (end > start + 1 || !isShort) return next !== 'site' || !isShort;
  if (kindAt(tokens, start) === 'word' || /^\d/.test(word))
    return word === 'i' ? AFTER_NAME.has(next) && tokens[end]?.word !== 'am' : !NOT_AFTER_NAME.has(next);
  const isBeforeName = /^[b-m]$/.test(tokens[end]?.word ?? '') && !!zoneNameAt(tokens, end, names.zones);
  return kindAt(tokens, start) !== 'bearing' && (AFTER_NAME.has(next) || isBeforeName);
}

/** A name after "Zone", "Level" or "Area". */
function namedZoneAt(cursor: Cursor, start: number): Found | undefined {
  const { tokens, names } = cursor;
  const phrase = phraseAt(PHRASES, tokens, start);
  const isZoneWord = phrase?.meaning === 'zoneWord';
  if (!phrase || !(isZoneWord || phrase.meaning === 'levelWord' || /^areas?$/.test(tokens[start]!.word)))
    return undefined;
  let at = phrase.end;
  if (tokens[at]?.word === 'de' && tokens[at + 1]?.word === 'evacuacion') at += 2;
  const isAdjacent = ![':', '-', HYPHEN, '(', BULLET].includes(tokens[at]?.word ?? '');
  if (!isAdjacent) at++;
  const name = zoneNameAt(tokens, at, names.zones);
  if (!name || (tokens[at]!.word === 'de' && tokens[start]!.word.startsWith('zona'))) return undefined;
  const isSure = isAdjacent && phrase.meaning !== 'area' && !/^\d/.test(tokens[at]!.word);
  return isSure || standsAlone(cursor, at, name)
    ? { kind: 'zone', zones: name.zones, end: name.end }
    : undefined;
}

/** A name that goes on with a list, comes before "Zone", or can be nothing else where it stands. */
function bareZoneAt(cursor: Cursor, start: number): Found | undefined {
  const { tokens, terms, names, list } = cursor;
  const name = zoneNameAt(tokens, start, names.zones);
  if (!name) return undefined;
  const { zones, end, isShort } = name;
  const { word } = tokens[start]!;
  const before = terms.at(-1)?.kind ?? 'stop';
  const found: Found = { kind: 'zone', zones, end, isBare: true };
  const isBeforeZoneWord = kindAt(tokens, end) === 'zoneWord' && !zoneNameAt(tokens, end + 1, names.zones);
  if (isBeforeZoneWord && !/^(a|de|\d+)$/.test(word)) return { ...found, end: end + 1, isBare: !!list };
  if (!standsAlone(cursor, start, name)) return undefined;

  const isNumber = /^\d/.test(word);
  if (list && (LISTING.has(before) || before === 'zone' || before === 'line'))
    return !isShort || isNumber === (list === 'numbers') ? found : undefined;
  if (!isShort) return kindAt(tokens, start) === 'word' ? { ...found, isBare: false } : undefined;
  const next = kindAt(tokens, end);
  if (isNumber)
    return before === 'colon' && names.zones.names.includes(word) && AFTER_NAME.has(next) ? found : undefined;
  const isKnown = word.length === 1 || kindAt(tokens, start) === 'word';
  return isKnown && BEFORE_BARE_NAME.has(before) && next !== 'word' && next !== 'number' ? found : undefined;
}

function ownCountyAt({ tokens, names: { county } }: Cursor, start: number): Found | undefined {
  if (!county.length || !county.every((word, at) => tokens[start + at]?.word === word)) return undefined;
  const end = start + county.length;
  if (kindAt(tokens, end) === 'county') return { kind: 'ownCounty', end: end + 1 };
  // Alone, "Lake" and "Palm Beach" are as likely a place within the county.
  return county.every((_, at) => kindAt(tokens, start + at) === 'word')
    ? { kind: 'ownCounty', end }
    : undefined;
}

function termAt(cursor: Cursor, start: number): Found {
  const { tokens, terms } = cursor;
  const phrase = phraseAt(PHRASES, tokens, start);
  const named = ownCountyAt(cursor, start) ?? namedZoneAt(cursor, start) ?? bareZoneAt(cursor, start);
  if (named && named.end >= (phrase?.end ?? 0)) return named;
  // In "the zone A", "zone" belongs to the name that follows it.
  if (
    phrase &&
    phrase.end > start + 1 &&
    phrase.meaning !== 'anywhere' &&
    namedZoneAt(cursor, phrase.end - 1)
  )
    return { kind: kindAt(tokens.slice(start, start + 1), 0), end: start + 1 };
  const time = timeAt(tokens, start, BEFORE_TIME.has(terms.at(-1)?.kind));
  if (time && time.end >= (phrase?.end ?? 0)) return { kind: 'time', ...time };
  return { kind: kindAt(tokens, start), end: phrase?.end ?? start + 1 };
}

export function termsOf(text: string, names: LocalNames): Term[] {
  const tokens = tokensOf(text);
  const cursor: Cursor = { tokens, terms: [], names, list: undefined };
  let isInBrackets = false;
  for (let at = 0; at < tokens.length;) {
    const { word, startsLine } = tokens[at]!;
    if (startsLine) cursor.terms.push({ kind: 'line', word: '', text: '' });
    const { end, ...term } = termAt(cursor, at);
    const written = tokens.slice(at, end).map((token) => token.text);
    cursor.terms.push({ ...term, word, text: written.join('') });

    if (term.kind === 'zone') cursor.list = /^\d/.test(tokens[end - 1]!.word) ? 'numbers' : 'letters';
    else if (term.kind === 'open' || term.kind === 'close') isInBrackets = term.kind === 'open';
    else if (term.kind === 'stop' || (!isInBrackets && !LISTING.has(term.kind))) cursor.list = undefined;
    at = end;
  }
  return cursor.terms;
}
