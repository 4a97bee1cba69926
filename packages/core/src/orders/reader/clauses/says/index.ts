// What a clause says. Its words choose the subject, and each subject has a file.
import {
  has,
  indexOf,
  is,
  OF_LEAVING,
  OTHER_NOUNS,
  STRENGTHS,
  type Kinds,
  type Terms,
} from '../../words/kinds.ts';
import { isDenied, isHedged, strengthIn } from './mood.ts';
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
  const isCommand =
    has(terms, 'tooLate', 'shelter', 'return') || (has(terms, 'must', 'ordered') && has(terms, 'leave'));
  return indexOf(terms, 'verb') < acting && !isCommand;
}

/** What a clause on another matter still tells of an order. */
function inPassing(terms: Terms): Predicate {
  if (isHedged(terms) || isDenied(terms)) return OTHER;
  const isOfTopic = indexOf(terms, 'topic') < indexOf(terms, ...OF_LEAVING);
  if (has(terms, ...STRENGTHS) && has(terms, 'evacuation', 'order'))
    return {
      says: 'stands',
      isNamed: !isOfTopic || has(terms, 'mandatory'),
      level: isOfTopic ? undefined : strengthIn(terms),
    };
  // "Schools and residents in Zone A must evacuate", "Zone A is ordered up the road".
  const mayOrder =
    has(terms, 'zone') &&
    !has(terms, 'will') &&
    has(terms, 'must', 'ordered') &&
    (has(terms, 'leave') || !has(terms, 'topic'));
  return mayOrder ? { says: 'unread' } : OTHER;
}

/** "We are glad to report that ..." only leads in to what is said. */
function withoutLeadIn(terms: Terms): Terms {
  const that = terms.findIndex(({ word }) => word === 'that');
  const leadIn = terms.slice(0, Math.max(0, that));
  const isIdle =
    has(leadIn, 'authority') &&
    !has(leadIn, ...OF_ACTING, 'lift', 'not', 'exempt', 'hedge', 'should', 'will', 'can');
  return isIdle ? terms.slice(that) : terms;
}

export function predicateOf(all: Terms, setting: Setting): Predicate {
  const terms = withoutLeadIn(all);
  if (isOfOtherMatter(terms)) return inPassing(terms);
  if (has(terms, ...OF_SHELTERING)) return ofSheltering(terms, setting);
  if (has(terms, 'keepOut'))
    return has(terms, 'zone', 'coast', 'mobile') ? { says: 'stands' } : { says: 'keepOut' };
  if (speaksOfLifting(terms)) return ofLifting(terms, setting);
  return has(terms, ...OF_LEAVING) ? ofLeaving(terms, setting) : ofTheRest(terms, setting);
}
