// All the statements of a message as directives.
import type { Directive } from '../../order.ts';
import type { Statement } from '../clauses/statement.ts';
import { distinct } from '../distinct.ts';
import { inDoubt } from './doubts.ts';
import { toLeave } from './leave.ts';
import { toLift } from './lift.ts';
import { onMap } from './on-map.ts';
import { withDoubts } from './proof.ts';
import { checked } from './second-reading.ts';
import { saying, type Scene } from './scene.ts';
import { toShelter } from './shelter.ts';

function allIn(written: Scene): Directive[] {
  const scene = withDoubts(written);
  const leaving = toLeave(scene);
  const told = [...leaving, ...toShelter(scene, leaving)];
  const read = [...toLift(scene, told), ...told];
  return onMap(checked(distinct([...read, ...inDoubt(scene, read)]), scene), scene.zones);
}

/** What is said of another county is left out. If nothing is said of ours, it may have been meant for us. */
export function directivesOf(scene: Scene): Directive[] {
  const isOwn = ({ isOfOtherCounty }: Statement): boolean => !isOfOtherCounty;
  const told = saying(scene, 'leave', 'shelter', 'lift', 'stands');
  if (told.every(isOwn)) return allIn(scene);
  const ofOurs = [...told.filter(({ groups }) => groups.length), ...saying(scene, 'notOrdered')].filter(
    isOwn,
  );
  if (ofOurs.length) return allIn({ ...scene, statements: scene.statements.filter(isOwn) });
  return distinct(allIn(scene).map((directive) => ({ ...directive, isDoubtful: true as const })));
}
