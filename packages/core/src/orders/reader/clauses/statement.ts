// One clause as a statement: what it says and of whom, with its "if", "who" and "because" taken into account.
import { DANGERS, has, is, isAnchor, isCue, NAMED, SITES, without, type Term } from '../words/kinds.ts';
import type { WrittenTime } from '../words/times.ts';
import { audienceOf, type Audience } from './audience.ts';
import type { Clause } from './clauses.ts';
import { predicateOf, type Predicate, type Setting } from './predicate.ts';

export interface Statement extends Audience {
  predicate: Predicate;
  /** Its groups are those of an earlier clause. */
  isBorrowed?: boolean;
  /** It is only for those who have not left. */
  isForStayers?: boolean;
  isOfOtherCounty?: boolean;
  /** It tells of a fire, a leak or the like, and does not only advise on one. */
  tellsOfIncident?: boolean;
}

export type IsLater = (time: WrittenTime) => boolean;

/** What an "if" or "who" clause asks of a household. We cannot know whether `something` is so. */
type Test = 'lives' | 'livesElsewhere' | 'stayed' | 'left' | 'something';

function testOf([opener, ...words]: readonly Term[]): Test {
  if (has(words, 'outside')) return 'livesElsewhere';
  const hasNotLeft = has(words, 'not') && has(words, 'left', 'leave') && !has(words, 'can');
  if (hasNotLeft || has(words, 'stay', 'remain')) return 'stayed';
  if (has(words, 'left')) return 'left';
  const isOfHousehold = is(opener, 'who') || has(words, 'people', 'pronoun', 'in');
  const isWhere = has(words, ...NAMED, 'in', 'near', 'bearing') && !has(words, 'topic', ...DANGERS);
  return isOfHousehold && isWhere && without(words, 'be').every((word) => !isCue(word))
    ? 'lives'
    : 'something';
}

/** What an aside adds to the list of who is meant. */
function wordsFrom(aside: readonly Term[]): Term[] {
  const [opener, ...words] = aside;
  if (!is(opener, 'if', 'who', 'unless')) return [];
  const test = testOf(aside);
  const where = words.filter((word) => !isCue(word));
  if (is(opener, 'unless')) return test === 'lives' ? [{ ...opener!, kind: 'except' }, ...where] : [];
  if (test === 'something') return [];
  return test === 'lives' || test === 'livesElsewhere' || has(where, ...NAMED, ...SITES) ? where : [];
}

export function statementOf({ terms: all, borrowed }: Clause, isLater: IsLater): Statement {
  const asides = all.flatMap(({ terms }) => (terms ? [terms] : []));
  const opened = (...kinds: Term['kind'][]): Term[][] => asides.filter(([opener]) => is(opener, ...kinds));
  const asks = (test: Test, ...kinds: Term['kind'][]): boolean =>
    opened(...kinds).some((aside) => testOf(aside) === test);
  const terms = all.flatMap((term) => (term.terms ? wordsFrom(term.terms) : term));

  const setting: Setting = {
    condition: asks('something', 'if') ? 'if' : opened('when').length ? 'when' : undefined,
    isLater: terms.some(({ time }) => time && isLater(time)),
  };
  let predicate = predicateOf([...borrowed, ...without(all, 'aside')], setting);
  const audience = audienceOf(terms);
  // "Leave now because of surge in Zone A", "The order, which was issued for Zone A, is lifted".
  if (!audience.groups.length && audience.scope === 'none' && predicate.says !== 'shelter')
    audience.groups = audienceOf(
      opened('because', 'which')
        .flat()
        .filter((term) => is(term, 'zone')),
    ).groups;

  // "Those who need a ride", "Zone C residents who use oxygen".
  if (asks('something', 'who') && predicate.says !== 'lift') {
    if (!audience.groups.length) predicate = { says: 'other' };
    else if (predicate.says === 'leave' && !has(all, 'and', 'comma'))
      predicate = { ...predicate, isDoubtful: true };
  }

  const isAdvice = setting.condition === 'if' || is(all.find(isAnchor), 'verb', 'topic', 'be', 'not');
  return {
    ...audience,
    predicate,
    isForStayers: asks('stayed', 'if', 'who'),
    isOfOtherCounty: has(all, 'otherCounty') && !has(all, 'ownCounty'),
    tellsOfIncident:
      has(
        [
          ...all,
          ...opened('because')
            .filter(([opener]) => opener!.word !== 'to')
            .flat(),
        ],
        'incident',
      ) &&
      (!isAdvice || (!has(all, 'verb') && setting.condition !== 'if')),
  };
}
