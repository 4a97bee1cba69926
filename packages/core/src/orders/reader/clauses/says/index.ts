// What a clause says. Its words choose the subject, and each subject has a file.
import { has, indexOf, is, OF_LEAVING, OTHER_NOUNS, type Kinds, type Terms } from '../../words/kinds.ts';
import { isDenied, isHedged } from './mood.ts';
import { ofLeaving } from './of-leaving.ts';
import { ofLifting, speaksOfLifting } from './of-lifting.ts';
import { ofSheltering } from './of-sheltering.ts';
import { ofTheRest } from './of-the-rest.ts';
import { OTHER, type Predicate, type Setting } from './predicate.ts';

const OF_SHELTERING: Kinds = ['shelter', 'indoors', 'tooLate', 'window'];
const OF_ACTING: Kinds = [...OF_LEAVING, ...OF_SHELTERING, 'return', 'allClear', 'keepOut'];

/** Whether the clause is about shelters, buses or the like, and names an evacuation only in passing. */
function isOfOtherMatter(terms: Terms): boolean {
  const acting = indexOf(terms, ...OF_ACTING);
  if (indexOf(terms, 'topic') < Math.min(acting, indexOf(terms, 'must', 'should', 'issue', 'add')))
    return true;
  // "Has ordered tolls suspended".
  const isOnlyOrdered = is(terms[acting], 'ordered') && !has(terms.slice(acting + 1), ...OF_ACTING, 'left');
  if (isOnlyOrdered && has(terms.slice(acting), 'topic', 'verb', 'word', 'passed')) return true;
  if (acting === Infinity) return has(terms, ...OTHER_NOUNS) && has(terms, 'lift', 'noLonger');
  return indexOf(terms, 'verb') < acting && !has(terms, 'tooLate', 'shelter', 'must', 'ordered', 'return');
}

export function predicateOf(terms: Terms, setting: Setting): Predicate {
  if (isOfOtherMatter(terms)) {
    const namesOrder = has(terms, 'mandatory') && has(terms, 'evacuation', 'order');
    if (isHedged(terms) || isDenied(terms)) return OTHER;
    // "Schools and residents in Zone A must evacuate."
    if (has(terms, 'zone') && has(terms, 'must', 'ordered') && has(terms, 'leave')) return { says: 'unread' };
    return namesOrder ? { says: 'stands', isNamed: true } : OTHER;
  }
  if (has(terms, ...OF_SHELTERING)) return ofSheltering(terms, setting);
  if (has(terms, 'keepOut'))
    return has(terms, 'zone', 'coast', 'mobile') ? { says: 'stands' } : { says: 'keepOut' };
  if (speaksOfLifting(terms)) return ofLifting(terms, setting);
  return has(terms, ...OF_LEAVING) ? ofLeaving(terms, setting) : ofTheRest(terms, setting);
}
