// What it takes to be certain: a clause that was understood whole, or nearly whole with the message's codes behind it.
import type { Statement } from '../clauses/statement.ts';
import { hasWord } from '../words/kinds.ts';
import { deniesAny, namesSomeone, saying, type Scene } from './scene.ts';

/** These fall short of saying that the message is a test. */
const OF_TESTS = /^(testing|training|mock|tabletop|simulation|demonstration)$/;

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
  const statements = scene.statements.map((each) =>
    isProven(each) ? each : { ...each, predicate: { ...each.predicate, isDoubtful: true } },
  );
  return { ...scene, statements };
}
