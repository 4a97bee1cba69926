// Whether a clause is known to leave the groups that it names out of an order. It takes positive evidence:
// whoever is named without it is told to read the county's words.
import type { Statement } from '../clauses/statement.ts';
import {
  has,
  hasWord,
  indexOf,
  is,
  JOINTS,
  NAMED,
  OF_LEAVING,
  OTHER_NOUNS,
  type Terms,
} from '../words/kinds.ts';

const OF_GOING = /^(go|head|move|get|seek|pack|shelters?|friends|relatives|hotel|sturdier)$/;

/** "... and get out", "..., but is now", "..., but it would be wise". */
function isOvertaken(next: Terms = []): boolean {
  const isAdvice =
    is(next[0], 'but') &&
    has(next, 'should', 'voluntary') &&
    !has(next, 'verb', 'hedge', 'shelter', 'indoors', 'stay');
  const goesOn = is(next[0], ...JOINTS) && !has(next, ...NAMED, 'if', 'can', 'topic', 'who');
  return goesOn && (isAdvice || has(next, 'leave', 'now'));
}

/** "Be ready to leave" is no order yet. With an hour, or as "plan to leave", it may well be one. */
function isPressing(words: Terms): boolean {
  const hedges = words.filter((term) => is(term, 'hedge')).map(({ text }) => text);
  if (
    has(words, 'if', 'when', 'unless', 'can', 'otherCounty', 'evacuation', 'ordered', 'issue') ||
    hasWord(words, /^ordered$/)
  )
    return false;
  if (!hedges.every((text) => /prepar|ready|plan|expect|hope/i.test(text))) return false;
  const isOfGoing = has(words, 'leave', 'cover', 'by') || hasWord(words, OF_GOING);
  return isOfGoing && (has(words, 'time') || hedges.some((text) => /plan to|expect|hope/i.test(text)));
}

/** "Zone B need not leave" denies an order. "Nobody should be in Zone B" and "Zone B is not safe" do not. */
const deniesOrder = (words: Terms): boolean =>
  !has(words, 'not') ||
  has(words, ...OF_LEAVING, 'cover', 'inEffect', 'issue', 'add', 'outside') ||
  !(has(words, 'should', 'allowed', 'can') || has(words.slice(indexOf(words, 'not')), 'word'));

/** Whether the clause says that its groups are under no order, or none yet. */
export function spares({ predicate: { says, isDoubtful }, words }: Statement, next?: Statement): boolean {
  if (isDoubtful || isOvertaken(next?.words)) return false;
  // A question, and what "always" goes with an order, put nothing off.
  if (has(words, 'question') || hasWord(words, /^(always|yesterday)$/)) return false;
  return says === 'notOrdered' ? deniesOrder(words) : says === 'notYet' && !isPressing(words);
}

/** Whether a clause is about pets, the surge or the like, with no word that could send its groups away too. */
export function isOtherBusiness({ predicate, words, groups, some }: Statement, next?: Statement): boolean {
  const { says } = predicate;
  const hasHouseholds = words.some(
    (term, at) => is(term, 'people', 'everyone') && !is(words[at - 1], 'some'),
  );
  if (says === 'stands' || (some.length && !groups.length && !hasHouseholds)) return true;
  if (says === 'shelter') return predicate.force === 'indoors' && !has(words, 'must', 'ordered');
  if ((says !== 'other' && says !== 'danger') || isOvertaken(next?.words)) return false;
  if (has(words, 'not'))
    return !has(words, 'stay', 'indoors') && has(words, 'topic', 'question', 'was', ...OF_LEAVING);
  if (has(words, 'hedge', 'can', 'if')) return true;
  const rest = words.slice(indexOf(words, ...NAMED));
  const isSent =
    has(rest, 'mandatory', 'evacuation') ||
    has(rest, has(words, 'who', 'until') ? 'by' : 'leave') ||
    (has(rest, 'must', 'should', 'ordered') && hasWord(rest, OF_GOING));
  // An order that warns a zone of certain danger may be meant for it too.
  const isSubject =
    says === 'other' || !has(words, 'zone')
      ? has(words, ...OTHER_NOUNS, 'verb', 'pronoun', 'some')
      : has(words, 'verb', 'allowed', 'incident', 'was', 'but');
  const haveGone = hasWord(words.slice(0, indexOf(words, ...NAMED)), /^evacu(ated|ees)$/);
  return isSubject && !isSent && !haveGone;
}
