import {
  has,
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
import { hasUnknownVerb, isDenied, isHedged, strengthIn } from './mood.ts';
import { OTHER, type Predicate, type Setting } from './predicate.ts';

/** A return that is only for a visit, and a "previous message" that could be any. */
const LEAVES_DOUBT = /^(temporarily|temporary|briefly|belongings|daylight|disregard)$/;

const KEEPS_OUT = /^(closed|prohibited|barred|banned|denied|restricted|suspended|delayed|postponed)$/;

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

/** Whether what has ended is an order, and not a parking ban, a meeting on the evacuation or the safety of a road. */
function isOfAnOrder(all: Terms): boolean {
  const terms = without(all, ...SLIGHT, 'article');
  if (hasWord(terms, 'available')) return false;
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

/** "Re-entry is cancelled", "the all-clear was sent in error". */
function takesBackLift(terms: Terms): boolean {
  const [first, ...others] = terms.filter((term) => is(term, 'lift', 'return', 'allClear'));
  const isNoun = is(first, 'allClear') || /^(re|reentry|lifting|lift)$/.test(first?.word ?? '');
  return (
    (isNoun && has(others, 'lift')) ||
    (is(first, 'lift') && hasWord(terms, 'mistake') && hasWord(terms, 'that'))
  );
}

/** A false lift keeps people at home, so one is certain only where we know every word that leads up to it. */
function isPlain(terms: Terms): boolean {
  const subject = terms.slice(0, indexOf(terms, 'lift', 'noLonger', 'passed', 'reopened', 'return'));
  // "No longer advised to leave" may mean that it is too late.
  if (has(terms, 'noLonger') && has(terms, 'should')) return false;
  const isOfOrder = has(subject, ...OF_LEAVING);
  return !isOfOrder || !has(subject.slice(0, indexOf(subject, ...OF_LEAVING)), 'word', 'verb', 'not');
}

/** What a clause with a word for lifting or returning says. One that is denied or still to come leaves the order. */
export function ofLifting(terms: Terms, { condition, isLater }: Setting): Predicate {
  if (has(terms, 'return') && terms.some(({ word }) => KEEPS_OUT.test(word))) return standing(terms);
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
    isLater && ((isToday && has(terms, 'lift')) || has(terms, 'now') || hasWord(terms, 'today'));
  const isToCome =
    has(terms, 'will') ||
    (isLater && !isAboutToBe) ||
    condition === 'if' ||
    (condition === 'when' && !isEnded);
  if (isToCome || isDenied(terms) || isHedged(terms) || takesBackLift(terms)) return standing(terms);
  if (!isEnded && !has(terms, 'can', 'allowed', 'inEffect', 'allClear')) return OTHER;
  return {
    says: 'lift',
    ends: strengthIn(terms),
    isOfAll: terms.some((term, at) => is(term, 'all') && is(terms[at + 1], ...ORDER_NOUNS, 'ownCounty')),
    namesOrder: has(terms, ...OF_LEAVING, 'return'),
    isAllClear: !isEnded && !has(terms, 'return'),
    isDoubtful:
      isAboutToBe ||
      !isPlain(terms) ||
      hasUnknownVerb(terms) ||
      terms.some(({ word }) => LEAVES_DOUBT.test(word)),
  };
}
