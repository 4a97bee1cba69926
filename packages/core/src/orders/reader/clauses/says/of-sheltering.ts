import { has, type Terms } from '../../words/kinds.ts';
import { isDenied, isHedged } from './mood.ts';
import { OTHER, type Predicate, type Setting } from './predicate.ts';

/** What a clause with a word for sheltering, or for the time to leave, says. */
export function ofSheltering(terms: Terms, { condition, isLater }: Setting): Predicate {
  // "The time to leave is now", "the time to leave is short".
  if (has(terms, 'window') && !has(terms, 'passed', 'lift'))
    return has(terms, 'now') ? { says: 'leave', level: 'mandatory', firmness: 'bare' } : { says: 'danger' };
  const isToCome = !!condition || (has(terms, 'will') && !has(terms, 'remain'));
  if (isToCome || isHedged(terms) || isDenied(terms)) return OTHER;
  if (has(terms, 'tooLate', 'window')) return isLater ? OTHER : { says: 'shelter', force: 'tooLate' };
  if (has(terms, 'lift', 'noLonger', 'allClear', 'passed'))
    return isLater ? OTHER : { says: 'lift', ends: 'shelter' };
  // "Zone D may shelter in place" says that it need not leave.
  if (has(terms, 'can', 'allowed')) return has(terms, 'zone') ? { says: 'notOrdered' } : OTHER;
  if (isLater && has(terms, 'starting')) return OTHER;
  if (!has(terms, 'shelter')) return { says: 'shelter', force: 'indoors' };
  const isOrder = has(terms, 'must', 'order', 'ordered', 'mandatory', 'issue', 'inEffect');
  return { says: 'shelter', force: isOrder ? 'ordered' : 'told' };
}
