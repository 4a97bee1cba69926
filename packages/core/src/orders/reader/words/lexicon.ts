// What a word or phrase means wherever it stands.
import { ENGLISH, type Meaning } from './english.ts';
import type { Kind } from './kinds.ts';
import { phraseAt, phrasesOf } from './phrases.ts';
import { SPANISH } from './spanish.ts';
import { BULLET, HYPHEN, LINK, type Token } from './tokens.ts';

const PHRASES = phrasesOf<Meaning>(SPANISH, ENGLISH);
const MARKS = new Map<string, Kind>([
  [',', 'comma'],
  ['?', 'question'],
  ['|', 'bullet'],
  [BULLET, 'bullet'],
  [HYPHEN, 'filler'],
  [LINK, 'topic'],
]);

/** With a number after them. */
const HIGHWAYS = new Set(['i', 'us', 'u.s']);

/** Past the last token there is a full stop. */
export function entryAt(tokens: readonly Token[], at: number): { kind: Kind; end: number } {
  const numberAt = tokens[at + 1]?.word === HYPHEN ? at + 2 : at + 1;
  if (HIGHWAYS.has(tokens[at]?.word ?? '') && /^\d/.test(tokens[numberAt]?.word ?? ''))
    return { kind: 'site', end: numberAt + 1 };
  const phrase = phraseAt(PHRASES, tokens, at);
  if (phrase) return { kind: phrase.meaning, end: phrase.end };
  const word = tokens[at]?.word;
  return {
    kind: word === undefined ? 'stop' : (MARKS.get(word) ?? (/^\d/.test(word) ? 'number' : 'word')),
    end: at + 1,
  };
}
