// Whether a clause is known to leave the groups that it names out of an order. It takes positive evidence:
// whoever is named without it is told to read the county's words.
import { MAY_MEAN_LEAVING } from '../clauses/says/of-the-rest.ts';
import type { Statement } from '../clauses/statement.ts';
import {
  has,
  indexOf,
  is,
  JOINTS,
  NAMED,
  OF_LEAVING,
  OTHER_NOUNS,
  without,
  type Terms,
} from '../words/kinds.ts';

const REFUGES = /^(shelters?|friends|relatives|hotel|sturdier)$/;
/** Of the hedges, these tell a household what to do or what is wanted of it. The others say what may happen. */
const OF_READYING = /prepar|ready|plan/i;
const OF_WISHING = /plan to|expect|hope/i;

const hasDeadline = (words: Terms): boolean => has(words, 'by') && has(words, 'time');
const namesRefuge = (words: Terms): boolean => words.some(({ word }) => REFUGES.test(word));

/** "... and get out". */
const goesOnToLeave = (next: Statement | undefined): boolean =>
  !!next &&
  has(next.words, 'leave') &&
  !has(next.words, ...NAMED, 'if', 'can') &&
  is(next.words[0], ...JOINTS);

/** "Be ready to leave" is no order yet. With a day or an hour, or as "plan to leave", it may well be one. */
export function isPressing({ predicate, words }: Statement, next: Statement | undefined): boolean {
  const hedges = words.filter((term) => is(term, 'hedge')).map(({ text }) => text);
  if (predicate.says !== 'notYet' || has(words, 'if', 'when', 'unless', 'can', 'question', 'otherCounty'))
    return false;
  if (!hedges.length || !hedges.every((text) => OF_READYING.test(text) || OF_WISHING.test(text)))
    return false;
  if (goesOnToLeave(next)) return true;
  const isOfGoing = has(words, 'leave', 'cover') || namesRefuge(words);
  if (!hedges.some((text) => OF_WISHING.test(text))) return isOfGoing && has(words, 'time');
  const isOfOrder = has(words, 'evacuation', 'issue') || words.some(({ word }) => word.startsWith('order'));
  return !isOfOrder && (isOfGoing || hasDeadline(words));
}

/** "Zone B need not leave" denies an order. "Nobody should be in Zone B" and "Zone B is not safe" do not. */
const deniesOrder = (words: Terms): boolean =>
  !has(words, 'not') ||
  has(words, ...OF_LEAVING, 'cover', 'inEffect', 'issue', 'add', 'outside') ||
  !(has(words, 'should', 'allowed', 'can') || has(words.slice(indexOf(words, 'not')), 'word'));

/** Whether a clause about pets, the surge or the like may be sending its groups away too. */
function mayOrder(words: Terms, next: Statement | undefined): boolean {
  if (has(words, 'not'))
    return has(words, 'stay', 'indoors') || !has(words, 'topic', 'question', 'was', ...OF_LEAVING);
  if (has(words, 'hedge', 'can')) return false;
  if (next?.predicate.says === 'leave' && goesOnToLeave(next)) return true;
  const rest = words.slice(indexOf(words, ...NAMED));
  const isSent =
    rest.some(({ word }) => MAY_MEAN_LEAVING.test(word)) ||
    (has(rest, 'must', 'should', 'ordered') && !has(rest, 'shelter') && namesRefuge(rest));
  const hasGone = words.some(
    ({ word }, at) =>
      /^evacu(ated|ees)$/.test(word) &&
      has(without(words.slice(at + 1, at + 3), 'from', 'in').slice(0, 1), 'zone'),
  );
  return (
    isSent ||
    hasGone ||
    has(rest, 'mandatory') ||
    is(rest[1], 'evacuation') ||
    (has(rest, 'who') && hasDeadline(rest)) ||
    (!has(words, 'if', 'who', 'until') && has(rest, 'leave'))
  );
}

/** Whether the clause says that its groups are under no order, or none yet. */
export function spares(statement: Statement, next: Statement | undefined): boolean {
  const { predicate, words } = statement;
  // "Zone B was not included, but is now."
  const isOutdated =
    !!next && is(next.words[0], 'but') && has(next.words, 'now') && !has(next.words, ...NAMED);
  if (isOutdated) return false;
  if (predicate.says === 'notOrdered') return deniesOrder(words);
  // A question, and what "always" goes with an order, put nothing off.
  const putsOff = !has(words, 'question') && !words.some(({ word }) => /^(always|yesterday)$/.test(word));
  return predicate.says === 'notYet' && putsOff && !isPressing(statement, next) && !goesOnToLeave(statement);
}

/** Whether the clause spares its groups, or is about other business. */
export function isExplained(statement: Statement, next: Statement | undefined): boolean {
  const { predicate, words, groups, some } = statement;
  const { says } = predicate;
  if (says === 'stands' || spares(statement, next)) return true;
  const hasHouseholds = words.some(
    (term, at) => is(term, 'people', 'everyone') && !is(words[at - 1], 'some'),
  );
  if (some.length && !groups.length) return !hasHouseholds || !has(words, 'and');
  if (says === 'shelter') return predicate.force === 'indoors' && !has(words, 'must', 'ordered');
  // An order that warns a zone of certain danger may be meant for it too.
  if (
    says === 'danger' &&
    has(words, 'zone') &&
    !has(words, 'hedge', 'can', 'if', 'verb', 'allowed', 'incident', 'was', 'but')
  )
    return false;
  const hasSubject = has(words, ...OTHER_NOUNS, 'verb', 'hedge', 'not', 'if', 'pronoun', 'some');
  return (says === 'other' || says === 'danger') && hasSubject && !mayOrder(words, next);
}
