import { has, indexOf, is, OF_LEAVING, ORDER_NOUNS, type Terms } from '../../words/kinds.ts';
import { hasUnknownVerb, isDenied, isHedged, strengthIn } from './mood.ts';
import { OTHER, type Predicate, type Setting } from './predicate.ts';

export const standing = (terms: Terms): Predicate => ({
  says: 'stands',
  isNamed: has(terms, 'evacuation'),
  level: strengthIn(terms),
});

const hasWord = (terms: Terms, wanted: string): boolean => terms.some(({ word }) => word === wanted);
const isOpened = (terms: Terms): boolean =>
  has(terms, 'reopened') || (hasWord(terms, 'open') && !has(terms, 'remain', 'stay'));

export function speaksOfLifting(terms: Terms): boolean {
  if (has(terms, 'upgrade')) return false;
  const isOver = has(terms, 'passed') && hasWord(terms, 'over') && has(terms, 'evacuation', 'order');
  return (
    isOver ||
    (isOpened(terms) && has(terms, 'zone') && !has(terms, ...OF_LEAVING)) ||
    has(terms, 'lift', 'noLonger', 'return', 'allClear')
  );
}

/** Whether what has ended is an order, and not a parking ban, a festival or the safety of the roads. */
function isOfAnOrder(terms: Terms): boolean {
  if (has(terms, ...OF_LEAVING, 'return', 'allClear')) return true;
  if (has(terms, 'noLonger')) return has(terms, 'inEffect', 'cover') && !has(terms, 'word', 'name');
  const isError = terms.some(({ kind, text }) => kind === 'lift' && /error|mistake/i.test(text));
  const subject = terms.slice(0, indexOf(terms, 'lift', 'reopened', 'verb'));
  return isError || !has(subject, 'word', 'name', 'site', 'premises', 'topic');
}

/** What a clause with a word for lifting or returning says. One that is denied or still to come leaves the order. */
export function ofLifting(terms: Terms, { condition, isLater }: Setting): Predicate {
  const isEnded = has(terms, 'lift', 'noLonger', 'passed') || isOpened(terms);
  if (
    !isOfAnOrder(terms) ||
    (!isEnded &&
      (condition === 'if' || has(terms, 'must') || (has(terms, 'verb') && !has(terms, 'can', 'not'))))
  )
    return OTHER;
  const isToCome = has(terms, 'will') || isLater || condition === 'if' || (condition === 'when' && !isEnded);
  if (isToCome || isDenied(terms) || isHedged(terms)) return standing(terms);
  if (!isEnded && !has(terms, 'can', 'allowed', 'inEffect', 'allClear')) return OTHER;
  return {
    says: 'lift',
    ends: strengthIn(terms),
    isOfAll: terms.some((term, at) => is(term, 'all') && is(terms[at + 1], ...ORDER_NOUNS, 'ownCounty')),
    isAllClear: !isEnded && !has(terms, 'return'),
    isDoubtful: hasUnknownVerb(terms),
  };
}
