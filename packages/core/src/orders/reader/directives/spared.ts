// Whether a clause is known to leave the groups that it names out of an order. It takes positive evidence:
// whoever is named without it is told to read the county's words.
import type { Statement } from '../clauses/statement.ts';
import {
  DANGERS,
  has,
  hasWord,
  indexOf,
  is,
  JOINTS,
  NAMED,
  OF_LEAVING,
  OTHER_NOUNS,
  type Term,
  type Terms,
} from '../words/kinds.ts';

const OF_LODGING = /^(friends?|relatives|hotels?|inland|sturdier|elsewhere)$/;
const OF_GOING = /^(go|head|move|get|seek|pack|shelters?|friends|relatives|hotel|sturdier)$/;

const FARTHEST = 8;

/** "They must go", "it is advised" and "leaving is still wise", but not "it is time to go". */
const refersBack = (words: Terms): boolean =>
  (has(words, 'but', 'remain', 'evacuation') && has(words, 'should', 'voluntary')) ||
  words.some(
    (term) => is(term, 'pronoun') && !/evac/i.test(term.text) && (term.word !== 'it' || !has(words, 'must')),
  );

/** The clauses that go on about the same people: the rest of the sentence, and a "they" or "it" in the next. */
export function sequelsOf(statements: readonly Statement[], at: number): Terms[] {
  const near = statements.slice(at + 1, at + FARTHEST);
  const end = near.findIndex(
    ({ words, startsSentence }) => has(words, ...NAMED, 'rest') || (startsSentence && !refersBack(words)),
  );
  // "Though urged to go, Zone B need not."
  const before = statements[at]!.startsSentence ? [] : (statements[at - 1]?.words ?? []);
  const isLeadIn = is(before[0], 'but') && !has(before, ...NAMED);
  return [
    ...near.slice(0, end < 0 ? undefined : end).map(({ words }) => words),
    ...(isLeadIn ? [before] : []),
  ];
}

/** Any urging may be to leave, and so may a "but" that we cannot read, unless it is known to be of something else. */
function mayUrgeLeaving(words: Terms): boolean {
  const urges =
    has(words, 'should', 'voluntary', 'must', 'ordered') ||
    (is(words[0], 'but') && (has(words, 'word') || hasWord(words, OF_GOING)));
  const condition = words.slice(indexOf(words, 'if', 'when'));
  // "But should not stay", "though we do not advise it".
  if (has(words, 'not'))
    return (
      urges &&
      (has(words, 'stay') || has(words.slice(indexOf(words, 'not')), 'pronoun')) &&
      !has(words, ...OF_LEAVING, 'verb', 'topic')
    );
  if (!urges || has(condition, ...OF_LEAVING, ...DANGERS, 'verb', 'issue')) return false;
  if (
    hasWord(words, OF_LODGING) ||
    (has(words, 'to') && hasWord(words, /^shelters?$/) && has(words, 'topic'))
  )
    return true;
  const isOtherAct = (term: Term): boolean =>
    is(term, 'shelter', 'indoors', 'stay', 'topic') ||
    (is(term, 'hedge') && term.word !== 'would') ||
    (is(term, 'verb') && !OF_GOING.test(term.word) && has(words, ...DANGERS, 'authority'));
  return !words.some(isOtherAct) || (has(words, 'hedge') && isPressing(words));
}

/** "... and get out", "..., but is now", "..., but it would be wise". */
function isOvertaken(sequels: readonly Terms[]): boolean {
  const [next = []] = sequels;
  const goesOn = is(next[0], ...JOINTS) && !has(next, 'if', 'can', 'topic', 'who');
  return (goesOn && has(next, 'leave', 'now')) || sequels.some(mayUrgeLeaving);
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
export function spares({ predicate: { says, isDoubtful }, words }: Statement, sequels: Terms[]): boolean {
  if (isDoubtful || isOvertaken(sequels) || (!has(words, ...NAMED) && mayUrgeLeaving(words))) return false;
  // A question, and what "always" goes with an order, put nothing off.
  if (has(words, 'question') || hasWord(words, /^(always|yesterday)$/)) return false;
  return says === 'notOrdered' ? deniesOrder(words) : says === 'notYet' && !isPressing(words);
}

/** Whether a clause is about pets, the surge or the like, with no word that could send its groups away too. */
export function isOtherBusiness({ predicate, words, groups, some }: Statement, sequels: Terms[]): boolean {
  const { says } = predicate;
  const hasHouseholds = words.some(
    (term, at) => is(term, 'people', 'everyone') && !is(words[at - 1], 'some'),
  );
  if (says === 'stands' || (some.length && !groups.length && !hasHouseholds)) return true;
  if (says === 'shelter') return predicate.force === 'indoors' && !has(words, 'must', 'ordered');
  if ((says !== 'other' && says !== 'danger') || isOvertaken(sequels)) return false;
  if (has(words, 'not'))
    return !has(words, 'stay', 'indoors') && has(words, 'topic', 'question', 'was', ...OF_LEAVING);
  if (has(words, 'hedge', 'can', 'if')) return true;
  const rest = words.slice(indexOf(words, ...NAMED));
  const isSent =
    has(rest, 'mandatory', 'evacuation') ||
    has(rest, has(words, 'who', 'until') ? 'by' : 'leave') ||
    (has(words, 'must', 'should', 'ordered') && hasWord(rest, OF_GOING));
  // An order that warns a zone of certain danger may be meant for it too.
  const isSubject =
    says === 'other' || !has(words, 'zone')
      ? has(words, ...OTHER_NOUNS, 'verb', 'pronoun', 'some')
      : has(words, 'verb', 'allowed', 'incident', 'was', 'but');
  const haveGone = hasWord(words.slice(0, indexOf(words, ...NAMED)), /^evacu(ated|ees)$/);
  return isSubject && !isSent && !haveGone;
}
