// One text as statements, with "they", "this" and what stands under a heading filled in from what came before.
import type { Group } from '../../order.ts';
import { distinct } from '../distinct.ts';
import {
  has,
  hasWord,
  indexOf,
  is,
  isCue,
  NAMED,
  OF_LEAVING,
  SITES,
  STRENGTHS,
  without,
  type Terms,
} from '../words/kinds.ts';
import { clausesOf, type Clause } from './clauses.ts';
import { OTHER, type Predicate } from './says/predicate.ts';
import { sentencesOf } from './sentences.ts';
import { statementOf, type IsLater, type Statement } from './statement.ts';

const TELLING: Predicate['says'][] = ['leave', 'shelter', 'lift', 'stands', 'notOrdered', 'notYet'];
export const isTelling = ({ predicate }: Statement): boolean => TELLING.includes(predicate.says);

interface Context {
  previous?: Statement;
  /** The last statement that told anyone anything. */
  told?: Statement;
  /** The last groups named, and those that the text is addressed to: "Zone A: ...". */
  named: Group[];
  addressed: Group[];
  /** `told` has a colon, so a list may follow it. */
  isUnderHeading?: boolean;
  hasMandatory?: boolean;
  /** The last thing that anyone was told to do is not to leave. */
  isOfOtherAct?: boolean;
}

/** Whether a clause has no more than its groups, like a line of a list under a heading. */
function isListed({ terms }: Clause): boolean {
  const isHeading = is(terms.at(-1), 'colon', 'question');
  return (
    !isHeading &&
    !terms.some((term) => isCue(term) || has(term.terms ?? [], 'leave')) &&
    !has(terms, 'number', 'pronoun') &&
    terms.filter((term) => is(term, 'word')).length < 4
  );
}

/** "This includes mobile homes", and a line of a list, say what the clause before said. */
function goingOn(
  statement: Statement,
  clause: Clause,
  { told, previous, named, isUnderHeading, hasMandatory, isOfOtherAct }: Context,
): Statement {
  const { predicate, scope } = statement;
  // "The curfew is lifted for Zone A. It has ended for Zone B too."
  const isOfIt =
    /^(it|this)$/.test(clause.terms.find((term) => is(term, 'pronoun'))?.word ?? '') &&
    !has(clause.terms, 'evacuation', 'order', 'leave', 'return', 'shelter', 'tooLate');
  if (
    isOfIt &&
    previous?.predicate.says === 'other' &&
    ['lift', 'leave', 'likewise'].includes(predicate.says)
  )
    return { ...statement, predicate: OTHER };
  // "Zone A must shelter. Zone B is urged to do the same."
  const namesAct = has(statement.words, ...OF_LEAVING, 'window') || hasWord(clause.terms, /^go$/);
  if (isOfOtherAct && predicate.says === 'leave' && !namesAct)
    return { ...statement, predicate: { says: 'unread' } };
  const isItem = predicate.says === 'unread' && previous === told && isListed(clause);
  if (!isItem && predicate.says !== 'likewise') return statement;
  // "The order for Zone B has ended and the one for Zone A is extended."
  if (told?.predicate.says === 'lift' && clause.terms.some(({ word }) => word.startsWith('extend')))
    return { ...statement, predicate: { says: 'stands' } };
  // "Zone B need not, but mobile homes must" says the opposite of the clause before.
  if (told?.predicate.says === 'notOrdered' && (has(clause.terms, 'must') || is(clause.terms[0], 'but')))
    return { ...statement, predicate: { says: 'unread' } };
  // The places that zones "include" describe them.
  const isAddition = predicate.says !== 'likewise' || predicate.isAddition;
  const describes = isItem
    ? !isUnderHeading && !is(clause.terms[0], 'bullet')
    : !isAddition && named.some(({ zone }) => zone);
  const groups = statement.groups.filter(({ zone, home }) => !describes || (zone ?? home));
  const isOfAnotherOrder = has(clause.terms, 'evacuation', 'order') && told?.predicate.says !== 'leave';
  const namesSomeone = groups.length > 0 || (!isItem && (scope === 'countywide' || scope === 'rest'));
  if (!told || isOfAnotherOrder || !namesSomeone) return isItem ? statement : { ...statement, groups };
  // "Zone A must leave. Zone B may. Mobile homes anywhere" could go with either.
  const isOfEither = isItem && describes && clause.startsSentence && hasMandatory;
  if (isOfEither && told.predicate.says === 'leave' && told.predicate.level === 'voluntary')
    return { ...statement, groups, predicate: { ...told.predicate, level: 'mandatory', isDoubtful: true } };
  // What a call to all includes takes nobody out of it.
  const isForAll = !told.groups.length && (told.predicate.says !== 'leave' || told.scope === 'countywide');
  return { ...statement, groups, predicate: isForAll && !isAddition ? OTHER : told.predicate };
}

/** "They" and "these zones" are those last named. "It" and "this order" are only where the clause has news of them. */
function refersBack({ predicate, isAddition }: Statement, { terms, startsSentence }: Clause): boolean {
  const isOfPeople = terms.some((term) => is(term, 'pronoun') && !/^\s*(it|this)('s)?$/i.test(term.text));
  return isOfPeople || predicate.says !== 'leave' || !!isAddition || !startsSentence;
}

/** The groups that a clause with none of its own is about. */
function groupsMeant(statement: Statement, clause: Clause, context: Context): Group[] {
  const { predicate, scope } = statement;
  const { previous, named, addressed } = context;
  if (scope !== 'none' && scope !== 'pronoun' && scope !== 'everyone') return [];
  if (addressed.length) return addressed;
  if (is(clause.terms[0], 'colon') && previous?.groups.length) return (context.addressed = previous.groups);
  // "It is too late" has no one in mind.
  if (predicate.says === 'shelter' && predicate.force === 'tooLate') return [];
  if (clause.sharesSubject) return previous?.groups ?? [];
  if (!named.length && clause.terms.some(({ text }) => /^ ?(that|th[eo]se) zones?$/i.test(text)))
    return previous?.groups ?? [];
  // "Zone B need not leave. It is recommended, though."
  const isUrgedInstead =
    predicate.says === 'leave' &&
    predicate.level === 'voluntary' &&
    previous?.predicate.says === 'notOrdered';
  if (scope === 'pronoun') return isUrgedInstead || refersBack(statement, clause) ? named : [];

  // "Zone C is no longer under an order, but leaving is still advised."
  const isInstead =
    predicate.says === 'shelter' && previous?.predicate.says === 'notOrdered' && scope === 'none';
  const isSecondHalf =
    !clause.startsSentence &&
    is(clause.terms[0], 'but', 'comma') &&
    (predicate.says === 'leave' || isInstead);
  const contradicts =
    previous?.predicate.says === 'notOrdered' &&
    predicate.says === 'leave' &&
    predicate.level === 'mandatory';
  return isSecondHalf && !contradicts ? (previous?.groups ?? []) : [];
}

/** "Zone A: ...", "Attention Zone A residents.", "Do you live in Zone A?" */
function isAddress({ terms, startsSentence }: Clause, { says }: Predicate): boolean {
  const label = terms.slice(0, indexOf(terms, 'colon'));
  const isWhole = label.length === terms.length;
  if (!startsSentence || !has(label, 'zone', 'mobile') || (isWhole && says !== 'unread')) return false;
  return has(label, 'question') || !without(label, 'remain').some(isCue);
}

/** In "leaving is recommended but not required for Zone B", the zone belongs to both halves. */
function isAsideOf({ predicate, groups }: Statement, { terms, startsSentence }: Clause): boolean {
  const [first, second] = terms.filter(isCue);
  return (
    !startsSentence &&
    predicate.says === 'leave' &&
    !groups.length &&
    is(first, 'not') &&
    is(second, ...STRENGTHS)
  );
}

export function statementsOf(terms: Terms, isLater: IsLater): Statement[] {
  const context: Context = { named: [], addressed: [] };
  return sentencesOf(terms)
    .flatMap(clausesOf)
    .map((clause) => {
      const statement = goingOn(statementOf(clause, isLater), clause, context);
      const { groups, except, predicate } = statement;
      if (statement.scope === 'rest') context.addressed = [];
      if (groups.length) {
        if (context.previous && isAsideOf(context.previous, clause)) context.previous.groups = groups;
        // In capitals, the subject of "DRIVING IS DANGEROUS" looks like a place.
        const isGuess = predicate.says === 'danger' && !has(clause.terms, ...NAMED, ...SITES, 'in');
        context.named = predicate.says === 'other' || isGuess ? [] : groups;
        context.addressed = isAddress(clause, predicate) ? groups : [];
      } else if (
        context.told &&
        predicate.says === 'notOrdered' &&
        is(without(clause.terms, 'comma')[0], 'except')
      ) {
        // ", except for those who are outside the zones".
        context.told.except = distinct([...context.told.except, ...except]);
      } else if (isTelling(statement) && !statement.some.length) {
        statement.groups = groupsMeant(statement, clause, context);
        statement.isBorrowed = statement.groups.length > 0 && clause.startsSentence;
      } else if (context.told && predicate.says === 'unread' && statement.scope !== 'rest') {
        // "Except Zone E."
        context.told.except = distinct([...context.told.except, ...except]);
      }
      if (isTelling(statement)) context.told = statement;
      context.hasMandatory ||= predicate.says === 'leave' && predicate.level === 'mandatory';
      if (predicate.says === 'leave') context.isOfOtherAct = false;
      else if (
        predicate.says === 'shelter' ||
        (predicate.says === 'other' && has(clause.terms, 'must', 'should'))
      )
        context.isOfOtherAct = true;
      if (clause.terms.some(isCue)) context.isUnderHeading = has(clause.terms, 'colon');
      return (context.previous = statement);
    });
}
