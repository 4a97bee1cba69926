// Beside a tornado, "get out of mobile homes" means to take cover next door, and never to take to the road.
import type { Statement } from './clauses/statement.ts';
import { has } from './words/kinds.ts';

const tellsOfTornado = ({ words }: Statement): boolean =>
  words.some(({ word, text }) => word === 'tornado' && !/watch/i.test(text)) &&
  !has(words, 'if', 'when', 'hedge', 'can');

const isOnlyOfHomes = ({ groups, words }: Statement): boolean =>
  groups.length > 0 &&
  groups.every(({ home, zone }) => home && !zone) &&
  !has(words, 'evacuation', 'mandatory', 'voluntary', 'ordered');

export function isCallForCover(statements: readonly Statement[]): boolean {
  const toLeave = statements.filter(({ predicate }) => predicate.says === 'leave');
  return toLeave.length > 0 && toLeave.every(isOnlyOfHomes) && statements.some(tellsOfTornado);
}

export const asCallForCover = (statement: Statement): Statement =>
  statement.predicate.says === 'leave'
    ? { ...statement, groups: [], predicate: { says: 'shelter', force: 'told' } }
    : statement;
