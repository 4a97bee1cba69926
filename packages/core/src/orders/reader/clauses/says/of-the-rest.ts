import {
  DANGERS,
  has,
  hasWord,
  indexOf,
  is,
  isGroup,
  JOINTS,
  NAMED,
  VERBS,
  type Terms,
} from '../../words/kinds.ts';
import { isDenied, isHedged } from './mood.ts';
import { OTHER, type Predicate, type Setting } from './predicate.ts';

const MAY_MEAN_LEAVING = /^(go|head|move|get|seek|pack)$/;

/** "Zone B is advised to", "but should go too", "we recommend it": advice that leaves out what to do. */
function isBareAdvice(terms: Terms): boolean {
  const advice = indexOf(terms, 'should');
  const others = terms.filter((term, at) => is(term, 'verb', 'word') || (is(term, 'name') && at > advice));
  const leansOnOther = is(terms[0], ...JOINTS) || has(terms, ...NAMED, 'cover', 'to', 'pronoun');
  return has(terms, 'should') && leansOnOther && others.every(({ word }) => /^(go|going|follow)$/.test(word));
}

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
  if (isBareAdvice(terms))
    return { says: 'leave', level: 'voluntary', firmness: hasWord(terms, /^should$/) ? 'should' : 'urged' };
  if (has(terms, 'verb')) {
    const fromVerb = terms.slice(indexOf(terms, 'verb'));
    const mayMeanLeaving = hasWord(fromVerb, MAY_MEAN_LEAVING) && !fromVerb.some(isGroup);
    if (mayMeanLeaving && !has(terms, 'can')) return { says: 'unread' };
    // "Deputies will sweep Zone A and check each door" says which zone an order that names none is for.
    return has(terms.slice(0, indexOf(terms, 'verb')), 'zone') && !has(terms, 'can')
      ? { says: 'danger' }
      : OTHER;
  }
  // In capitals an unknown verb or noun looks like a name.
  const isUnknown = has(terms, 'word') || (has(terms, 'name') && !has(terms, 'zone', 'coast'));
  // "Zone B is welcome to" does not say to what.
  if (has(terms, 'allowed') && is(terms.at(-1), 'to')) return { says: 'unread' };
  if (has(terms, 'allowed')) return has(terms, 'zone') ? { says: 'notOrdered' } : OTHER;
  if (has(terms, 'should')) return isUnknown ? { says: 'unread' } : OTHER;
  if (has(terms, 'remain'))
    return !isUnknown && (has(terms, 'inEffect', 'left') || !has(terms, 'be')) ? { says: 'stands' } : OTHER;

  const subject = terms.slice(0, indexOf(terms, ...VERBS));
  const startsWithGroup = subject.some(isGroup) && !has(subject, 'pronoun');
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
