import {
  has,
  hasWord,
  indexOf,
  is,
  NAMED,
  OF_LEAVING,
  ORDER_NOUNS,
  PEOPLE,
  SLIGHT,
  without,
  type Terms,
} from '../../words/kinds.ts';
import { isDenied, isHedged, strengthIn } from './mood.ts';
import { OTHER, type Predicate, type Setting } from './predicate.ts';

const KEEPS_OUT = /^(closed|prohibited|barred|banned|denied|restricted|suspended|delayed|postponed)$/;

export const standing = (terms: Terms): Predicate => ({
  says: 'stands',
  isNamed: has(terms, 'evacuation'),
  level: strengthIn(terms),
});

const isOpened = (terms: Terms): boolean =>
  has(terms, 'reopened') || (hasWord(terms, /^open$/) && !has(terms, 'remain', 'stay'));

export function speaksOfLifting(terms: Terms): boolean {
  if (has(terms, 'upgrade')) return false;
  const isOver = has(terms, 'passed') && hasWord(terms, /^over$/) && has(terms, 'evacuation', 'order');
  return (
    isOver ||
    (isOpened(terms) && has(terms, 'zone') && !has(terms, ...OF_LEAVING)) ||
    has(terms, 'lift', 'noLonger', 'return', 'allClear')
  );
}

/** Whether what has ended is an order, and not a parking ban, a meeting on the evacuation or the safety of a road. */
function isOfAnOrder(all: Terms): boolean {
  const terms = without(all, ...SLIGHT, 'article');
  if (hasWord(terms, /^available$/)) return false;
  const order = indexOf(terms, ...OF_LEAVING);
  const isInPassing = is(terms[order - 1], 'for', 'in') && is(terms[order - 2], 'word', 'name');
  if (order < Infinity) return !isInPassing;
  // "Mail carriers may return."
  const subject = terms.slice(0, indexOf(terms, 'can', 'allowed', 'return'));
  if (has(terms, 'return', 'allClear'))
    return !has(subject, 'word') || has(subject, ...PEOPLE, ...NAMED, 'authority');
  if (terms.some(({ kind, text }) => kind === 'lift' && /error|mistake/i.test(text))) return true;
  // "Zone C is lifted" has no other noun.
  return (
    !has(terms, 'word', 'name', 'site', 'premises', 'topic') &&
    (!has(terms, 'noLonger') || has(terms, 'inEffect', 'cover'))
  );
}

/** What a clause with a word for lifting or returning says. One that is denied or still to come leaves the order. */
export function ofLifting(terms: Terms, { condition, isLater }: Setting): Predicate {
  if (has(terms, 'return') && hasWord(terms, KEEPS_OUT)) return standing(terms);
  const isEnded = has(terms, 'lift', 'noLonger', 'passed') || isOpened(terms);
  if (
    !isOfAnOrder(terms) ||
    (!isEnded &&
      (condition === 'if' || has(terms, 'must') || (has(terms, 'verb') && !has(terms, 'can', 'not'))))
  )
    return OTHER;
  // "Is lifted as of noon", sent a little before, may be the only word that the county sends.
  const isToday = terms.every(
    ({ time }) => !time || (!time.daysAhead && (time.weekday ?? time.dayOfMonth) === undefined),
  );
  const isAboutToBe =
    isLater && ((isToday && has(terms, 'lift')) || has(terms, 'now') || hasWord(terms, /^today$/));
  const isToCome =
    has(terms, 'will') ||
    (isLater && !isAboutToBe) ||
    condition === 'if' ||
    (condition === 'when' && !isEnded);
  if (isToCome || isDenied(terms) || isHedged(terms)) return standing(terms);
  if (!isEnded && !has(terms, 'can', 'allowed', 'inEffect', 'allClear')) return OTHER;
  return {
    says: 'lift',
    ends: strengthIn(terms),
    isOfAll: terms.some((term, at) => is(term, 'all') && is(terms[at + 1], ...ORDER_NOUNS, 'ownCounty')),
    namesOrder: has(terms, ...OF_LEAVING, 'return'),
    isAllClear: !isEnded && !has(terms, 'return'),
    isDoubtful:
      isAboutToBe ||
      // "No longer advised to leave" may mean that it is too late.
      (has(terms, 'noLonger') && has(terms, 'should')),
  };
}
