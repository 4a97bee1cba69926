import {
  DANGERS,
  has,
  hasWord,
  indexOf,
  is,
  isGroup,
  NAMED,
  SLIGHT,
  VERBS,
  without,
  type Terms,
} from '../../words/kinds.ts';
import { isDenied, isHedged } from './mood.ts';
import { OTHER, type Predicate, type Setting } from './predicate.ts';

const MAY_MEAN_LEAVING = /^(go|head|move|get|seek|pack)$/;

/** A clause with no word for leaving, sheltering or returning can still go on from the one before. */
export function ofTheRest(terms: Terms, { condition }: Setting): Predicate {
  if (has(terms, 'question')) return { says: 'unread' };
  if (has(terms, 'stay') && !has(terms, 'verb'))
    return { says: isDenied(terms) || has(terms, ...DANGERS) ? 'danger' : 'notOrdered' };
  if ((has(terms, 'outside') && !has(terms, 'should', 'must')) || isDenied(terms))
    return has(terms, ...NAMED, 'cover', 'inEffect', 'issue') || !has(terms, 'verb', 'word', 'name', 'should')
      ? { says: 'notOrdered' }
      : OTHER;
  if (isHedged(terms) || condition === 'if') return { says: has(terms, ...DANGERS) ? 'danger' : 'notYet' };
  if (has(terms, 'topic', 'passed') || (has(terms, 'was') && has(terms, 'left'))) return OTHER;
  if (has(terms, ...DANGERS)) return { says: 'danger' };
  if (has(terms, 'verb')) {
    const fromVerb = terms.slice(indexOf(terms, 'verb'));
    const mayMeanLeaving = hasWord(fromVerb, MAY_MEAN_LEAVING) && !fromVerb.some(isGroup);
    // "We would like Zone B to go."
    const isOnlyGo = without(fromVerb, ...SLIGHT, 'comma').length === 1 && fromVerb[0]!.word === 'go';
    if (isOnlyGo && has(terms, 'should') && has(terms, ...NAMED))
      return { says: 'leave', level: 'voluntary', firmness: 'urged' };
    if (mayMeanLeaving && !has(terms, 'can')) return { says: 'unread' };
    // "Deputies will sweep Zone A and check each door" says which zone an order that names none is for.
    return has(terms.slice(0, indexOf(terms, 'verb')), 'zone') && !has(terms, 'can')
      ? { says: 'danger' }
      : OTHER;
  }
  // In capitals an unknown verb or noun looks like a name.
  const isUnknown = has(terms, 'word') || (has(terms, 'name') && !has(terms, 'zone', 'coast'));
  if (has(terms, 'allowed')) return has(terms, 'zone') ? { says: 'notOrdered' } : OTHER;
  if (has(terms, 'remain'))
    return !isUnknown && (has(terms, 'inEffect', 'left') || !has(terms, 'be')) ? { says: 'stands' } : OTHER;

  const subject = terms.slice(0, indexOf(terms, ...VERBS));
  const startsWithGroup = subject.some(isGroup) && !has(subject, 'pronoun');
  // "Zone B is advised to".
  if (has(terms, 'should')) {
    if (isUnknown) return { says: 'unread' };
    const isOfLeaving =
      has(terms, ...NAMED, 'cover') ||
      is(terms.at(-1), 'to') ||
      (has(terms, 'pronoun') && is(terms.at(-1), 'should'));
    const firmness = hasWord(terms, /^should$/) ? 'should' : 'urged';
    return isOfLeaving ? { says: 'leave', level: 'voluntary', firmness } : OTHER;
  }
  // "Zone A includes the islands" only says where the zone is.
  if (has(terms, 'cover') && startsWithGroup && !has(terms, 'be', 'must')) return OTHER;
  const isEcho = has(terms, 'also', 'must')
    ? !has(terms, 'be')
    : has(terms, 'inEffect') && has(terms, ...NAMED);
  const goesOn =
    (has(terms, 'cover', 'add') || (isEcho && !has(terms, 'will'))) &&
    !has(terms.slice(0, terms.findIndex(isGroup)), 'word');
  return goesOn
    ? { says: 'likewise', isAddition: !has(terms, 'cover') || has(terms, 'also') }
    : { says: 'unread' };
}
