// What it takes to be certain: a clause that was understood whole, or nearly whole with the message's codes behind it.
import { isDefinite, isEcho, isMention } from '../clauses/mentions.ts';
import type { Statement } from '../clauses/statement.ts';
import { has, hasWord, is } from '../words/kinds.ts';
import { deniesAny, namesSomeone, saying, type Scene } from './scene.ts';

/** These fall short of saying that the message is a test. */
const OF_TESTS = /^(testing|training|mock|tabletop|simulation|demonstration)$/;

const LONGEST_LIST = 8;

const inDoubt = (statement: Statement, predicate = statement.predicate): Statement => ({
  ...statement,
  predicate: { ...predicate, isDoubtful: true },
});

const isEnding = ({ words }: Statement): boolean =>
  has(words, 'lift', 'noLonger') || (has(words, 'passed') && hasWord(words, /^over$/));

/** The first ending in the rest of its sentence, or in one that goes on with "it". */
function endingAfter(statements: readonly Statement[], at: number): Statement | undefined {
  const near = statements.slice(at + 1, at + LONGEST_LIST);
  const end = near.findIndex(({ startsSentence, words }) => startsSentence && !is(words[0], 'pronoun'));
  return near.slice(0, end < 0 ? undefined : end).find(isEnding);
}

/** Whether an order that is only named may be what has ended. "Order for Zone A, schools cancelled" is a headline. */
function mayHaveEnded({ statements, vouchesFor, isFollowUp }: Scene, at: number): boolean {
  const { words, groups, startsSentence } = statements[at]!;
  const [before, ending] = [statements[at - 1], endingAfter(statements, at)];
  const goesOn = !startsSentence || is(words[0], 'and') || isEcho(words);
  if (isDefinite(words)) return !!ending || (goesOn && !!before && isEnding(before));
  if (!ending || vouchesFor) return false;
  const isOfOthers =
    ending.predicate.says === 'lift' && ending.groups.length > 0 && !is(ending.words[0], 'and');
  return !isOfOthers && (isFollowUp || !groups.length || hasWord(ending.words, /^(are|have|were)$/));
}

/** Where a list has an ending and the grammar did not settle how far it reaches, it is in doubt both ways. */
function withEndingsShared(scene: Scene): Statement[] {
  if (scene.isCancel) return [...scene.statements];
  return scene.statements.flatMap((statement, at) => {
    const { says } = statement.predicate;
    const next = scene.statements[at + 1];
    // In "has lifted the order and the curfew for Zone A", the zone may be of both.
    const mayShareGroups = !!next?.groups.length && next.words[0]?.word === 'and' && isMention(next.words);
    if (says === 'lift' && !statement.groups.length && mayShareGroups) return inDoubt(statement);
    const isOrder = says === 'leave' || says === 'shelter' || says === 'likewise';
    if (!isOrder || !statement.isMention || !mayHaveEnded(scene, at)) return statement;
    const ends = says === 'shelter' ? 'shelter' : undefined;
    return [inDoubt(statement), inDoubt(statement, { says: 'lift', ends, namesOrder: true })];
  });
}

/** The scene with a doubt on every statement that has more left over than it may. */
export function withDoubts(scene: Scene): Scene {
  const { vouchesFor, isIncident } = scene;
  const isDenied = deniesAny(scene);
  const mayBeTest = scene.sentences.some((sentence) => hasWord(sentence, OF_TESTS));
  // The code says that somebody must leave, which is no reason to think so of a second group.
  const hasWholeOrder = saying(scene, 'leave').some(
    (order) => namesSomeone(order) && !order.leftOver && order.predicate.level === 'mandatory',
  );
  const isProven = ({ predicate, leftOver, groups }: Statement): boolean => {
    switch (predicate.says) {
      case 'leave': {
        const isVouched = vouchesFor === 'leave' && (!hasWholeOrder || predicate.level === 'voluntary');
        return !mayBeTest && leftOver <= Number(isVouched);
      }
      case 'shelter':
        return !leftOver || vouchesFor === 'shelter' || isIncident;
      // A false lift keeps people at home, so nothing excuses a word of one.
      case 'lift':
        return !leftOver && !groups.some(({ isDoubtful }) => isDoubtful);
      default:
        return leftOver <= 1 || isDenied;
    }
  };
  const statements = withEndingsShared(scene).map((each) => (isProven(each) ? each : inDoubt(each)));
  return { ...scene, statements };
}
