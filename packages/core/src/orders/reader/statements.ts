// One text as statements: what each clause says and of whom, with "they", "this" and headings filled in.
import type { Group } from '../order.ts';
import { sentencesOf } from './asides.ts';
import { clausesOf, isCue, type Clause } from './clauses.ts';
import { audienceOf, type Audience } from './groups.ts';
import { distinct } from './merge.ts';
import { predicateOf, type Predicate, type Setting } from './predicate.ts';
import { withSenses } from './senses.ts';
import { kinds, type Term } from './terms.ts';
import type { WrittenTime } from './times.ts';

export interface Statement extends Audience {
  predicate: Predicate;
  /** Its groups are those of an earlier clause. */
  isBorrowed?: boolean;
  /** It is only for those who have not left. */
  isForStayers?: boolean;
}

const OF_STAYING = kinds('stay remain left');

/** What an "if" or "who" clause does: says where one lives, that one has not left, or something that we cannot know. */
function senseOf({ terms = [] }: Term): 'lives' | 'outside' | 'stayed' | 'unknown' {
  const cues = terms.filter(isCue);
  const has = (kind: Term['kind']): boolean => terms.some((term) => term.kind === kind);
  if (has('outside')) return 'outside';
  if (cues.some(({ kind }) => OF_STAYING.has(kind)) || (has('not') && has('leave') && !has('can')))
    return 'stayed';
  if (has('not') && terms.some(({ word }) => /^(have|has)$/.test(word)) && !has('topic')) return 'stayed';
  const isWhere = has('in') || has('near') || has('bearing') || has('mobile') || has('zone');
  return isWhere && cues.every(({ kind }) => kind === 'be') && !has('topic') ? 'lives' : 'unknown';
}

function statementOf(clause: Clause, isLater: (time: WrittenTime) => boolean): Statement {
  const setting: Setting = { condition: undefined, isLater: false };
  const reasons: Term[] = [];
  let [isForStayers, isForSome, isForRest] = [false, false, false];

  const terms = clause.terms.flatMap((term): Term[] => {
    const [opener, ...words] = term.terms ?? [];
    if (term.time && isLater(term.time)) setting.isLater = true;
    if (!opener) return [term];
    if (opener.kind === 'because') for (const word of words) if (word.kind === 'zone') reasons.push(word);
    if (opener.kind === 'when') setting.condition ??= 'when';
    if (opener.kind !== 'if' && opener.kind !== 'who') return [];
    const sense = senseOf(term);
    isForStayers ||= sense === 'stayed';
    isForRest ||= sense === 'outside';
    if (sense === 'unknown' && opener.kind === 'if') setting.condition = 'if';
    isForSome ||= sense === 'unknown' && opener.kind === 'who';
    if (sense === 'lives') return words.filter((word) => !isCue(word));
    return sense === 'stayed' ? words.filter(({ kind }) => kind === 'zone' || kind === 'coast') : [];
  });

  let predicate = predicateOf({ ...clause, terms }, setting);
  const audience = audienceOf(terms);
  if (!audience.groups.length && reasons.length) audience.groups = audienceOf(reasons).groups;
  if (isForRest && !audience.groups.length) audience.scope = 'rest';
  if (isForSome && !audience.groups.length)
    predicate = predicate.says === 'lift' ? predicate : { says: 'other' };
  else if (
    isForSome &&
    predicate.says === 'leave' &&
    clause.terms.filter(({ kind }) => kind === 'and').length === 0
  )
    predicate = { ...predicate, isDoubtful: true };
  return {
    ...audience,
    groups: distinct(audience.groups),
    except: distinct(audience.except),
    predicate,
    isForStayers,
  };
}

const TELLING = new Set<Predicate['says']>(['leave', 'shelter', 'lift', 'stands', 'notOrdered', 'notYet']);

/** Whether a clause has no more than its groups, like a line of a list under a heading. */
const isFragment = ({ terms }: Clause): boolean =>
  !terms.some(isCue) && terms.filter(({ kind }) => kind === 'word').length < 4;

export function statementsOf(terms: readonly Term[], isLater: (time: WrittenTime) => boolean): Statement[] {
  const statements: Statement[] = [];
  /** The last that told anyone anything, and the last groups named. */
  let told: Statement | undefined;
  let named: Group[] = [];

  for (const clause of sentencesOf(withSenses(terms)).flatMap(clausesOf)) {
    const statement = statementOf(clause, isLater);
    const previous = statements.at(-1);
    const { says } = statement.predicate;
    const hasGroups = statement.groups.length > 0;

    const isListed =
      says === 'nothing' &&
      isFragment(clause) &&
      previous === told &&
      clause.terms.at(-1)?.kind !== 'question' &&
      clause.terms.at(-1)?.kind !== 'colon';
    if (told && (says === 'likewise' || isListed) && (hasGroups || statement.scope === 'countywide')) {
      const goesOn =
        says === 'likewise' && clause.terms.some(({ kind }) => kind === 'evacuation' || kind === 'order');
      if (!goesOn || told.predicate.says === 'leave') statement.predicate = told.predicate;
    }
    if (told && !hasGroups && statement.except.length && !TELLING.has(says))
      told.except = distinct([...told.except, ...statement.except]);
    const refersBack =
      clause.sharesSubject ||
      statement.scope === 'pronoun' ||
      (statement.scope === 'none' && previous?.predicate.says === 'nothing');
    if (
      !hasGroups &&
      named.length &&
      refersBack &&
      TELLING.has(says) &&
      !(
        statement.predicate.says === 'shelter' &&
        statement.predicate.force === 'tooLate' &&
        previous?.predicate.says !== 'nothing'
      )
    )
      Object.assign(statement, { groups: named, isBorrowed: true });

    if (hasGroups) named = says === 'other' ? [] : statement.groups;
    if (TELLING.has(statement.predicate.says)) told = statement;
    statements.push(statement);
  }
  return statements;
}
