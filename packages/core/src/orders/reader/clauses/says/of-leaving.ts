import type { OrderLevel } from '../../../order.ts';
import { has, indexOf, is, isCue, NAMED, STRENGTHS, without, type Terms } from '../../words/kinds.ts';
import { isDenied, isHedged, strengthIn, strengthsIn } from './mood.ts';
import { standing } from './of-lifting.ts';
import type { Predicate, Setting, ToLeave } from './predicate.ts';

/** The strength that an order has been changed to, if the clause says that it has. */
function changedTo(terms: Terms): OrderLevel | undefined {
  if (has(terms, 'upgrade')) return 'mandatory';
  if (has(terms, 'downgrade')) return 'voluntary';
  const last = strengthsIn(terms).at(-1);
  const hasBoth = has(terms, 'mandatory') && has(terms, 'voluntary');
  if (hasBoth && has(terms, 'change', 'replaces', 'reduce', 'from', 'now', 'to')) return last;
  if (last === 'voluntary' && has(terms, 'reduce', 'change')) return last;
  // "Evacuation of Zone C is now voluntary".
  const afterNow = without(terms.slice(indexOf(terms, 'now') + 1), 'only');
  return is(afterNow[0], 'voluntary') && !is(afterNow[1], 'evacuation') ? 'voluntary' : undefined;
}

function strengthOf(terms: Terms): Pick<ToLeave, 'level' | 'firmness'> {
  if (has(terms, ...STRENGTHS)) return { level: strengthIn(terms) ?? 'mandatory', firmness: 'named' };
  if (has(terms, 'must', 'ordered')) return { level: 'mandatory', firmness: 'must' };
  if (has(terms, 'order')) return { level: 'mandatory', firmness: 'order' };
  const advice = terms.filter((term) => is(term, 'should', 'can', 'allowed'));
  if (!advice.length) return { level: 'mandatory', firmness: 'bare' };
  return { level: 'voluntary', firmness: advice.every(({ word }) => word === 'should') ? 'should' : 'urged' };
}

/** What a clause with a word for leaving says. */
export function ofLeaving(terms: Terms, { condition, isLater }: Setting): Predicate {
  const isNoneLeft =
    terms.find(isCue)?.word === 'no' && has(terms, 'remain') && has(terms, 'evacuation', 'order');
  if (isNoneLeft) return { says: 'lift', namesOrder: true, isOfAll: true };
  if (isDenied(terms))
    return {
      says: 'notOrdered',
      isOfAny: has(terms, 'evacuation') && !has(terms, ...STRENGTHS, 'rest', 'pronoun'),
    };

  // An order that "will be issued" has not been, unless the county says when it starts.
  const isPromised =
    has(terms, 'will') &&
    has(terms, 'issue', 'ordered', 'add', 'should') &&
    !has(terms, 'starting', 'inEffect');
  const isSettled = has(terms, ...NAMED) && terms.some(({ time }) => time?.minutes !== undefined);
  const hangsOnEvent =
    condition === 'when' &&
    (has(terms, 'will') || !has(terms, 'evacuation', 'ordered', 'must', 'zone', ...STRENGTHS));
  if (isHedged(terms) || condition === 'if' || hangsOnEvent || (isPromised && !isSettled))
    return { says: 'notYet' };

  const level = changedTo(terms);
  // A step down is a lift in part, so it counts only once it has come.
  if (level === 'voluntary' && (has(terms, 'will') || (isLater && !has(terms, 'by', 'now'))))
    return { says: 'leave', level, firmness: 'named', isDoubtful: true };
  if (level)
    return {
      says: 'leave',
      level,
      firmness: 'named',
      change: level === 'voluntary' ? 'stepDown' : undefined,
    };
  const isNarrowed = has(terms, 'reduce') || (has(terms, 'cover') && has(terms, 'now') && has(terms, 'only'));
  if (!isNarrowed && !has(terms, 'leave', 'ordered', ...STRENGTHS)) {
    if (has(terms, 'remain')) return standing(terms);
    if (has(terms, 'cover', 'add')) return { says: 'likewise', isAddition: true };
  }
  return {
    says: 'leave',
    ...strengthOf(terms),
    isPast: has(terms, 'was'),
    isDoubtful: isPromised || (has(terms, ...STRENGTHS) && !strengthIn(terms)),
    change: isNarrowed ? 'narrowed' : undefined,
  };
}
