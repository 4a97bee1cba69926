// The words of a clause that no rule has used. Any of them could turn its sense: "proposed", "dissolving", "minus".
// A word counts unless it is known to be harmless, so wording that nobody foresaw ends in doubt.
import { has, hasWord, indexOf, is, OF_LEAVING, STRENGTHS, type Kinds, type Terms } from '../words/kinds.ts';
import type { Item } from './items.ts';
import type { Predicate } from './says/predicate.ts';

const HARMLESS = new Set(
  `red orange yellow green blue purple alone basis entirely completely fall falls lie lies makes goes went out moves
  takes puts gives runs go follows followed remind reminds confirms say report happy glad pleased good news
  address addresses type city cities town council chair chairman leaders team residential permanent sturdy sturdier
  safer solid place ground indoors away through listed lists time hour hours hrs day days shown marked shaded
  outlined highlighted alerted receiving lowest lying working visiting phase meeting session pls`.split(
    /\s+/,
  ),
);

const hasStray = (terms: Terms, ...kinds: Kinds): boolean =>
  terms.some((term) => is(term, ...kinds) && !HARMLESS.has(term.word));

/** An unknown name beside "Sheriff" or "Hurricane" is theirs. What follows a time says when. */
export function hasUnknown({ terms, role, isInBrackets }: Item): boolean {
  if (role !== 'meant' || isInBrackets) return false;
  const words = terms.slice(0, indexOf(terms, 'by', 'starting', 'time') || undefined);
  return (
    hasStray(words, 'word') ||
    (hasStray(words, 'name') && !has(words, 'authority', 'ownCounty', 'storm', 'site'))
  );
}

/** Whether a clause has a word that we know, and that has no part in what it was taken to say. */
export function hasForeign(terms: Terms, { says }: Predicate): boolean {
  const subject = terms.slice(
    0,
    indexOf(terms, ...OF_LEAVING, 'return', 'lift', 'shelter', 'indoors', 'tooLate'),
  );
  // "Ends only when the sheriff says so", "has ended because it is now mandatory", "was to be lifted", "is lifted to voluntary".
  if (says === 'lift')
    return (
      hasStray(subject, 'verb') ||
      terms.filter((term) => is(term, 'lift', 'return', 'allClear')).length > 1 ||
      hasWord(terms, /^(when|once|until|should|disregard|belongings)$/) ||
      terms.some(
        (term, at) =>
          is(term, 'to') && (is(terms[at - 1], 'was') || has(terms.slice(at, at + 3), ...STRENGTHS)),
      ) ||
      (has(terms, 'now') && has(terms, 'mandatory') && has(terms, 'voluntary'))
    );
  // "An order depends on the track", "were under an order", "for every hurricane".
  return (
    says === 'leave' &&
    (hasStray(has(terms, 'leave') ? subject : terms, 'verb', 'passed') ||
      (has(terms, 'was') && !has(terms, 'issue', 'ordered', 'leave', 'add', 'upgrade', 'downgrade', 'now')) ||
      hasWord(terms, /^ago$/) ||
      (has(terms, 'was') && hasWord(terms, /^during$/)) ||
      terms.some((term, at) => /^(any|every|last|previous)$/.test(term.word) && is(terms[at + 1], 'storm')))
  );
}
