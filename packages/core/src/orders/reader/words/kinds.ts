// A term is a phrase, a name or a time with what it means. These are the classes that the grammar is written in.
import type { Meaning } from './english.ts';
import type { WrittenTime } from './times.ts';

export type Kind =
  | Meaning
  | ('comma' | 'line' | 'bullet' | 'question')
  | ('number' | 'time' | 'zone' | 'ownCounty' | 'otherCounty')
  // Of the words that we do not know, a `name` is any that could be a place's.
  | ('word' | 'name')
  // A clause that hangs on another.
  | 'aside';

export interface Term {
  kind: Kind;
  /** Its first token's. */
  word: string;
  /** As written. */
  text: string;
  /** Of a `zone`: by the map's names, or as written if the county has none of them. Empty for a spare letter. */
  zones?: string[];
  /** Of a `zone` that has no "Zone" of its own, like the B of "Zones A and B". */
  isBare?: boolean;
  time?: WrittenTime;
  /** Of an `aside`, starting with the word that opens it. */
  terms?: Term[];
}

export type Terms = readonly Term[];
export type Kinds = readonly Kind[];

export const is = (term: Term | undefined, ...kinds: Kinds): boolean => !!term && kinds.includes(term.kind);
export const has = (terms: Terms, ...kinds: Kinds): boolean => terms.some(({ kind }) => kinds.includes(kind));
export const hasWord = (terms: Terms, pattern: RegExp): boolean =>
  terms.some(({ word }) => pattern.test(word));
export const without = (terms: Terms, ...kinds: Kinds): Term[] =>
  terms.filter(({ kind }) => !kinds.includes(kind));

/** Of the first of these kinds, or Infinity. */
export function indexOf(terms: Terms, ...kinds: Kinds): number {
  const at = terms.findIndex(({ kind }) => kinds.includes(kind));
  return at < 0 ? Infinity : at;
}

export const JOINTS: Kinds = ['comma', 'and', 'but', 'colon', 'dash', 'bullet', 'line'];
export const SLIGHT: Kinds = ['filler', 'now', 'also', 'only', 'correction'];

export const HOMES: Kinds = ['mobile', 'boat', 'lowLying'];
export const NAMED: Kinds = ['zone', ...HOMES];
export const SITES: Kinds = ['site', 'premises', 'coast'];
export const PEOPLE: Kinds = ['people', 'everyone', 'rest', 'some', 'pronoun'];
export const DANGERS: Kinds = ['storm', 'hazard', 'incident'];
export const OTHER_NOUNS: Kinds = ['topic', ...DANGERS];

export const STRENGTHS: Kinds = ['mandatory', 'voluntary'];
export const ORDER_NOUNS: Kinds = ['evacuation', 'order', 'window', ...STRENGTHS];
export const OF_LEAVING: Kinds = [
  'evacuation',
  'order',
  'ordered',
  'leave',
  'upgrade',
  'downgrade',
  ...STRENGTHS,
];
export const MODALS: Kinds = ['must', 'should', 'can', 'will'];
/** Verbs that say what to do, and so need no order as their subject. */
export const COMMANDS: Kinds = [
  'leave',
  'shelter',
  'indoors',
  'return',
  'keepOut',
  'stay',
  'tooLate',
  'allClear',
  'verb',
];
/** Verbs that say what has become of an order, or of those under it. */
export const STATES: Kinds = [
  ...MODALS,
  ...(['be', 'was', 'hedge', 'not', 'noLonger', 'exempt', 'allowed', 'left', 'passed', 'reopened'] as const),
  ...(['issue', 'ordered', 'inEffect', 'remain', 'cover', 'add', 'lift'] as const),
  ...(['upgrade', 'downgrade', 'reduce', 'change', 'replaces'] as const),
];
export const VERBS: Kinds = [...COMMANDS, ...STATES];

const CUES = new Set([...ORDER_NOUNS, ...VERBS]);
const GROUPS = new Set([...NAMED, ...SITES, 'allZones', 'countywide', 'rest']);

/** A word of what is said, as opposed to whom it is said of. */
export const isCue = ({ kind }: Term): boolean => CUES.has(kind);
/** "West of", and not "western". */
export const isBoundary = (term: Term | undefined): boolean =>
  is(term, 'bearing') && /(of|del?)$/i.test(term!.text);
export const isAnchor = (term: Term): boolean => isCue(term) || OTHER_NOUNS.includes(term.kind);
export const isGroup = ({ kind, terms }: Term): boolean => GROUPS.has(kind) || !!terms?.some(isGroup);
