// Whether a clause asserts what it names: it may deny it, only think it possible, or use a verb that we do not know.
import type { OrderLevel } from '../../../order.ts';
import {
  DANGERS,
  has,
  indexOf,
  is,
  isCue,
  OF_LEAVING,
  OTHER_NOUNS,
  SLIGHT,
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
