// Tokens as terms: at each point the longest phrase, name or time.
import { countyAt } from './counties.ts';
import { JOINTS, type Kinds, type Term } from './kinds.ts';
import { entryAt } from './lexicon.ts';
import { withSenses } from './senses.ts';
import { timeAt } from './times.ts';
import { HYPHEN, tokensOf } from './tokens.ts';
import { zoneListOf, type ZoneList } from './zone-names.ts';
import { bareZoneAt, namedZoneAt, type Position } from './zone-terms.ts';

/** The names that differ from county to county. */
export interface LocalNames {
  zones: ZoneList;
  county: string[];
}

export const localNamesOf = (county: string, zones: readonly string[]): LocalNames => ({
  zones: zoneListOf(zones),
  county: tokensOf(county.replace(/ county$/i, '')).map(({ word }) => word),
});

const BEFORE_TIME: Kinds = ['by', 'before', 'starting', 'until'];

function termAt(
  position: Position,
  { zones, county }: LocalNames,
): Omit<Term, 'word' | 'text'> & { end: number } {
  const { tokens, start, before } = position;
  const entry = entryAt(tokens, start);
  const time = timeAt(tokens, start, BEFORE_TIME.includes(before));
  const named =
    countyAt(tokens, start, county) ??
    namedZoneAt(position, zones) ??
    bareZoneAt(position, zones) ??
    (time && { kind: 'time' as const, ...time });
  if (named && named.end >= entry.end) return named;
  // In "the Zone A order", "Zone" belongs to the name that follows it and not to the phrase "the zone".
  const losesLastWord = entry.end > start + 1 && namedZoneAt({ ...position, start: entry.end - 1 }, zones);
  return losesLastWord ? { kind: entryAt([tokens[start]!], 0).kind, end: start + 1 } : entry;
}

export function termsOf(text: string, names: LocalNames): Term[] {
  const tokens = tokensOf(text);
  // Where there are both capitals and small letters, a word in small letters names no place.
  const hasCase = /[a-z]/.test(text) && /[A-Z]/.test(text);
  const terms: Term[] = [];
  let list: Position['list'];
  let listAfterBrackets: Position['list'];

  for (let start = 0; start < tokens.length;) {
    const { word, startsLine } = tokens[start]!;
    if (startsLine) terms.push({ kind: 'line', word: '', text: '' });
    const { end, ...term } = termAt({ tokens, start, before: terms.at(-1)?.kind ?? 'stop', list }, names);
    const written = tokens.slice(start, end).reduce((all, token) => all + token.text, '');
    const isName =
      term.kind === 'word' && (hasCase ? /[A-Z]/ : /[a-z]/i).test(written) && !word.endsWith('ly');
    terms.push({ ...term, ...(isName && { kind: 'name' }), word, text: written });

    if (term.kind === 'zone') list = /^\d/.test(tokens[end - 1]!.word) ? 'numbers' : 'letters';
    else if (term.kind === 'open') [list, listAfterBrackets] = [undefined, list];
    else if (term.kind === 'close') list = listAfterBrackets;
    else if (word !== HYPHEN && (term.kind === 'colon' || !JOINTS.includes(term.kind))) list = undefined;
    start = end;
  }
  return withSenses(terms);
}
