import { has, hasWord, indexOf, is, PEOPLE, SLIGHT, VERBS, without, type Terms } from '../../words/kinds.ts';
import { isDenied, isHedged } from './mood.ts';
import { OTHER, type Predicate, type Setting } from './predicate.ts';

/** "Too late to board up", "unsafe to drive through floodwater", "do not try to leave by boat". */
function isTooLateForOther(terms: Terms): boolean {
  const [next, object] = without(terms.slice(indexOf(terms, 'tooLate') + 1), ...SLIGHT, 'article');
  if (!is(next, 'to', 'for')) return is(next, 'topic', 'by') || next?.word === 'through';
  return (
    is(object, 'topic', 'word', 'verb') && !/^(go|drive|travel|move|head|try|attempt|run)$/.test(object!.word)
  );
}

/** "Do not try to shelter in place", "it is unsafe to shelter in place". */
function forbidsSheltering(terms: Terms): boolean {
  const before = has(terms, 'shelter') ? terms.slice(0, indexOf(terms, 'shelter')).slice(-4) : [];
  const isUnsafe = /safe|dangerous|deadly/i.test(before.at(-2)?.text ?? '') && is(before.at(-2), 'hazard');
  return is(before.at(-1), 'to') && (isUnsafe || (has(before, 'not') && !has(before, 'must', 'leave')));
}

/** What a clause with a word for sheltering, or for the time to leave, says. */
export function ofSheltering(terms: Terms, { condition, isLater }: Setting): Predicate {
  // "The time to leave is now", "the window to leave closes at 6 PM", "the time to leave is short".
  if (has(terms, 'window') && !has(terms, 'passed', 'lift'))
    return has(terms, 'now') || isLater
      ? { says: 'leave', level: 'mandatory', firmness: 'bare' }
      : { says: 'danger' };
  // "If you meant to leave, it is now too late" is so for everyone.
  const isSoNow = has(terms, 'tooLate') && has(terms, 'be') && has(terms, 'now');
  const isToCome =
    (!!condition && !isSoNow) || (has(terms, 'will') && !is(terms[indexOf(terms, 'will') + 1], 'remain'));
  if (forbidsSheltering(terms)) return { says: 'danger' };
  // "The shelter-in-place order has not been lifted."
  if (!isToCome && has(terms, 'shelter') && has(terms, 'lift') && isDenied(terms))
    return { says: 'shelter', force: 'ordered' };
  if (isToCome || isHedged(terms) || isDenied(terms)) return OTHER;
  if (has(terms, 'tooLate', 'window'))
    return isLater || isTooLateForOther(terms) ? OTHER : { says: 'shelter', force: 'tooLate' };
  if (has(terms, 'lift', 'noLonger', 'allClear', 'passed'))
    return isLater ? OTHER : { says: 'lift', ends: 'shelter' };
  // Only people shelter: "the barricades stay put".
  const subject = terms.slice(0, indexOf(terms, ...VERBS));
  if (has(subject, 'word', 'evacuation') && !has(subject, ...PEOPLE, 'zone', 'authority')) return OTHER;
  // "Zone D may shelter in place" says that it need not leave.
  if (has(terms, 'can', 'allowed')) return has(terms, 'zone') ? { says: 'notOrdered' } : OTHER;
  if (isLater && !has(terms, 'now', 'remain') && !hasWord(terms, /^through$/)) return OTHER;
  if (!has(terms, 'shelter')) return { says: 'shelter', force: 'indoors' };
  const isOrder = has(terms, 'must', 'order', 'ordered', 'mandatory', 'issue', 'inEffect');
  return { says: 'shelter', force: isOrder ? 'ordered' : 'told' };
}
