// One clause as a statement: what it says and of whom, with its "if", "who" and "because" taken into account.
import {
  DANGERS,
  has,
  hasWord,
  indexOf,
  is,
  isAnchor,
  isCue,
  JOINTS,
  NAMED,
  OF_LEAVING,
  SITES,
  without,
  type Kinds,
  type Term,
  type Terms,
} from '../words/kinds.ts';
import type { WrittenTime } from '../words/times.ts';
import { audienceOf, type Audience } from './audience.ts';
import type { Clause } from './clauses.ts';
import { hasForeign } from './left-over.ts';
import { isMention } from './mentions.ts';
import { predicateOf } from './says/index.ts';
import { OTHER, type Predicate, type Setting } from './says/predicate.ts';

export interface Statement extends Audience {
  predicate: Predicate;
  /** Every term of its clause, asides included, whatever was made of it. */
  words: Terms;
  startsSentence?: boolean;
  /** It has no verb, its own or a neighbour's. */
  isMention?: boolean;
  /** Its groups are those of an earlier clause. */
  isBorrowed?: boolean;
  /** It says "also", or that what it orders is new or goes on. */
  isAddition?: boolean;
  /** It is only for those who have not left. */
  isForStayers?: boolean;
  isOfOtherCounty?: boolean;
  /** It tells of a fire, a leak or the like, and does not only advise on one. */
  tellsOfIncident?: boolean;
}

export type IsLater = (time: WrittenTime) => boolean;

/** What an "if" or "who" clause asks of a household. We cannot know whether `something` is so. */
type Test = 'lives' | 'stayed' | 'left' | 'something';

function testOf([opener, ...words]: Terms): Test {
  if (has(words, 'outside')) return 'lives';
  const hasNotLeft =
    has(words, 'left', 'leave') && !has(words, 'can') && (has(words, 'not') || has(words, 'hedge'));
  if (hasNotLeft || has(words, 'stay', 'remain')) return 'stayed';
  if (has(words, 'left')) return 'left';
  const isOfHousehold = is(opener, 'who') || has(words, 'people', 'pronoun', 'in');
  const isWhere = has(words, ...NAMED, 'in', 'near', 'bearing') && !has(words, 'topic', ...DANGERS);
  return isOfHousehold && isWhere && !without(words, 'be').some(isCue) ? 'lives' : 'something';
}

/** What an aside adds to the list of who is meant. */
function wordsFrom(aside: Terms): Term[] {
  const [opener, ...words] = aside;
  if (!is(opener, 'if', 'who', 'unless')) return [];
  const [test, where] = [testOf(aside), words.filter((word) => !isCue(word))];
  if (is(opener, 'unless')) return test === 'lives' ? [{ ...opener!, kind: 'except' }, ...where] : [];
  // Nobody that we can find: to the list, that is a word that we do not know.
  if (is(opener, 'who') && test === 'something' && !has(words, 'some', 'hazard'))
    return [{ ...opener!, kind: 'word' }];
  return test === 'lives' || (test !== 'something' && has(where, ...NAMED, ...SITES)) ? where : [];
}

const asidesOf = (terms: Terms, ...openers: Kinds): Terms[] =>
  terms.flatMap((term) => (is(term.terms?.[0], ...openers) ? [term.terms!] : []));
const asks = (asides: Terms[], test: Test): boolean => asides.some((aside) => testOf(aside) === test);

function conditionOf(terms: Terms): Setting['condition'] {
  // "Do not try to leave unless you must" is only advice.
  const conditions = has(terms, 'tooLate') ? asidesOf(terms, 'if', 'unless') : asidesOf(terms, 'if');
  const events = asidesOf(terms, 'when');
  if (asks(conditions, 'something') || events.some((aside) => has(aside, 'ordered'))) return 'if';
  return events.length ? 'when' : undefined;
}

function saidBy({ terms, borrowed }: Clause, setting: Setting, { groups }: Audience): Predicate {
  const words = [...borrowed, ...without(terms, 'aside')];
  const main = predicateOf(words, setting);
  if (main.says === 'lift') return main;
  // An order for a zone that hangs on neither the storm nor another order may well be one now.
  const isOfFuture = asidesOf(terms, 'if', 'when').some((aside) =>
    has(aside, ...OF_LEAVING, ...DANGERS, 'issue'),
  );
  if (main.says === 'notYet' && has(words, 'zone') && !has(words, 'will') && !isOfFuture) {
    const regardless = predicateOf(words, { ...setting, condition: undefined });
    if (regardless.says === 'leave') return { ...regardless, isDoubtful: true };
  }
  // "Zone A, where evacuation is mandatory, could flood."
  const afterGroups = terms.filter((_, at) => has(terms.slice(Math.max(0, at - 2), at), ...NAMED));
  const [remark] = asidesOf(afterGroups, 'which').map((aside) => predicateOf(aside, setting));
  if (main.says !== 'leave' && main.says !== 'shelter' && remark?.says === 'leave' && !remark.isPast)
    return remark;

  // "Those who need a ride" are nobody that we can find.
  return !groups.length && asks(asidesOf(terms, 'who'), 'something') ? OTHER : main;
}

function tellsOfIncident(terms: Terms, { condition }: Setting): boolean {
  const reasons = asidesOf(terms, 'because').filter(([opener]) => opener!.word !== 'to');
  const isAdvice =
    condition === 'if' ||
    hasWord(terms, /^can$/) ||
    (has(terms, 'verb') && is(terms.find(isAnchor), 'verb', 'topic', 'be', 'not'));
  return !isAdvice && [terms, ...reasons].some((words) => has(words, 'incident'));
}

export function statementOf(clause: Clause, isLater: IsLater): Statement {
  const { terms } = clause;
  const words = [...clause.borrowed, ...terms];
  const setting: Setting = {
    condition: conditionOf(terms),
    // What "was lifted at 9 PM" was lifted yesterday, if that hour is still to come.
    isLater:
      words.some(({ time }) => time && isLater(time)) &&
      !(hasWord(words, /^(was|were)$/) && has(words, 'lift')),
  };
  const audience = audienceOf(terms.flatMap((term) => (term.terms ? wordsFrom(term.terms) : term)));
  const predicate = saidBy(clause, setting, audience);

  if (has(terms, 'window')) audience.by ??= terms.find(({ time }) => time?.minutes !== undefined)?.time;
  if (predicate.says === 'lift') audience.groups = audience.groups.filter(({ isExample }) => !isExample);
  // "Shelter in place in the middle of your home" says where to go, and not who.
  const isIndoors = hasWord(terms, /^your$/) && !has(terms, 'site', 'coast', 'area', 'zoneWord');
  if (
    predicate.says === 'shelter' &&
    isIndoors &&
    is(
      terms.find((term) => !is(term, ...JOINTS)),
      'shelter',
      'indoors',
    )
  )
    audience.groups = audience.groups.filter(({ isVague }) => !isVague);
  // "Leave now because of surge in Zone A", "The order, which was issued for Zone A, is lifted".
  if (!audience.groups.length && audience.scope === 'none' && predicate.says !== 'shelter') {
    const asides = asidesOf(terms, 'because', 'which').flat();
    const { groups } = audienceOf(asides.filter((term) => is(term, ...NAMED, 'and', 'comma', 'in')));
    audience.groups = groups.filter(({ zone, home }) => zone ?? home);
  }
  const isOfRemark =
    predicate.says === 'leave' && !has(terms, ...OF_LEAVING) && asidesOf(terms, 'which').length > 0;
  return {
    ...audience,
    predicate,
    leftOver: isOfRemark ? 0 : audience.leftOver + Number(hasForeign(terms, predicate)),
    words: terms.flatMap((term) => term.terms ?? term),
    startsSentence: clause.startsSentence,
    isMention: !clause.borrowed.length && isMention(terms),
    isAddition:
      has(terms, 'also', 'add', 'remain', 'replaces', 'change', 'upgrade', 'downgrade') ||
      is(terms[indexOf(terms, 'now') - 1], 'be', 'must'),
    isForStayers: asks(asidesOf(terms, 'if', 'who'), 'stayed'),
    isOfOtherCounty: has(terms, 'otherCounty') && !has(terms, 'ownCounty'),
    tellsOfIncident: tellsOfIncident(terms, setting),
  };
}
