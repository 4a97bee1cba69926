// Whether a clause asserts what it names: it may deny it, only think it possible, or use a verb that we do not know.
import type { OrderLevel } from '../../../order.ts';
import {
  DANGERS,
  has,
  indexOf,
  is,
  isCue,
  NAMED,
  OF_LEAVING,
  OTHER_NOUNS,
  SLIGHT,
  VERBS,
  without,
  type Kinds,
  type Terms,
} from '../../words/kinds.ts';

const WEIGHTLESS: Kinds = [
  ...SLIGHT,
  'be',
  'was',
  'will',
  'can',
  'article',
  'all',
  'to',
  'for',
  'in',
  'part',
  'people',
  'close',
];
const nextOfWeight = (terms: Terms, at: number): Terms[number] | undefined =>
  without(terms.slice(at + 1, at + 8), ...WEIGHTLESS)[0];

/** "Not" denies an order in "need not leave" and "not Zone B", but not in "do not forget your pets". */
export function isDenied(terms: Terms): boolean {
  return terms.some((term, at) => {
    if (!is(term, 'not')) return is(term, 'exempt');
    const next = nextOfWeight(terms, at);
    if (!next) return true;
    return isCue(next)
      ? !is(next, 'verb') || next.word === 'need'
      : terms[at - 1]?.word !== 'do' && !is(next, ...OTHER_NOUNS);
  });
}

/** "May be ordered", but not "may return", nor an order with a storm "expected to make landfall". */
export function isHedged(terms: Terms): boolean {
  const order = indexOf(terms, ...OF_LEAVING);
  return terms.some((term, at) => {
    if (is(term, 'can'))
      return !is(
        nextOfWeight(terms, at),
        'return',
        'leave',
        'shelter',
        'indoors',
        'stay',
        'allClear',
        'not',
        'remain',
      );
    const [object] = without(terms.slice(at + 1, at + 5), 'to', 'verb', 'number');
    const isOfDanger = at > order && is(term, 'hedge') && is(object, ...DANGERS);
    return is(term, 'hedge', 'question') && !isOfDanger;
  });
}

/** With this many unknown words between its cues and its groups, a clause may say anything. */
const TOO_MANY_UNKNOWN = 4;

/** "Evacuation of Zone B is being discussed", "declined to order", "refuses to lift": any of them could undo it. */
export function hasUnknownVerb(all: Terms): boolean {
  const terms = without(all, ...SLIGHT);
  const isKey = (term: Terms[number] | undefined): boolean => is(term, ...OF_LEAVING, 'lift', 'return');
  const isInVerbsPlace = terms.some((term, at) => {
    if (!is(term, 'word', 'name')) return false;
    const [before, after] = [terms[at - 1], terms[at + 1]];
    const leadsToKey =
      is(after, 'to', 'in', 'for', 'from') && isKey(without(terms.slice(at + 2, at + 4), 'article')[0]);
    return (
      (is(before, 'be', 'was', 'will') && (is(term, 'word') || !is(after, 'name', 'site', 'coast'))) ||
      (leadsToKey && is(term, 'word'))
    );
  });
  const isKeyOrGroup = (term: Terms[number]): boolean => isKey(term) || is(term, ...NAMED);
  const between = terms.slice(terms.findIndex(isKeyOrGroup), terms.findLastIndex(isKeyOrGroup));
  const isWordy = between.filter((term) => is(term, 'word')).length >= TOO_MANY_UNKNOWN;
  // "Zone B narrowly avoided an order" has no verb of ours at all.
  const isOnlyVerb =
    is(between[0], 'zone') &&
    has(between, 'word') &&
    !has(terms, ...VERBS) &&
    !has(between, 'open', 'colon', 'dash');
  return isInVerbsPlace || isOnlyVerb || (isWordy && !has(between, 'open', 'including', 'colon', 'dash'));
}

/** In the order written, without the one that is given up in "from voluntary" and "replaces the voluntary order". */
export function strengthsIn(terms: Terms): OrderLevel[] {
  const tellsOfChange = has(terms, 'now', 'to', 'replaces');
  return terms.flatMap(({ kind }, at) => {
    if (kind !== 'mandatory' && kind !== 'voluntary') return [];
    return tellsOfChange && has(terms.slice(Math.max(0, at - 2), at), 'from', 'replaces', 'was') ? [] : kind;
  });
}

/** The strength that a clause names, unless it names both. */
export function strengthIn(terms: Terms): OrderLevel | undefined {
  const [first, ...others] = new Set(strengthsIn(terms));
  return others.length ? undefined : first;
}
