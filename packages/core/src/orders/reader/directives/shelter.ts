// Who must shelter now. The advice on staying put that an order to leave gives to others is no such thing.
import { THIS_AREA, type Directive } from '../../order.ts';
import { distinct } from '../distinct.ts';
import { has } from '../words/kinds.ts';
import { groupOf, namesSomeone, saying, targetsOf, withExcept, type Saying, type Scene } from './scene.ts';

type Call = Saying<'shelter'>;

const isTooLate = ({ predicate }: Call): boolean => predicate.force === 'tooLate';

const isAtOnce = ({ words }: Call): boolean => words.some(({ text }) => /\b(now|immediately)$/i.test(text));

/** A bare "Do not evacuate", as opposed to "you need not". */
const forbidsLeaving = (scene: Scene): boolean =>
  saying(scene, 'notOrdered').some(
    ({ words, groups }) => words[0]?.word === 'do' && has(words, 'leave') && !groups.length,
  );

function isOfficial(call: Call, scene: Scene, ordersLeaving: boolean): boolean {
  const { force } = call.predicate;
  if (force === 'tooLate') return true;
  if (force === 'indoors')
    return (scene.isCodedToShelter || scene.isIncident || forbidsLeaving(scene)) && !ordersLeaving;
  if (scene.isCodedToShelter) return true;
  if (call.scope === 'rest' && !call.groups.length) return force === 'ordered' || isAtOnce(call);
  if (call.isBorrowed || call.isForStayers) return !ordersLeaving;
  return namesSomeone(call) || force === 'ordered' || !ordersLeaving;
}

function calledFor(scene: Scene, leaving: readonly Directive[]): Directive[] {
  const isOver = saying(scene, 'lift').some(
    ({ predicate }) => predicate.ends === 'shelter' || predicate.isAllClear,
  );
  const calls = saying(scene, 'shelter').filter(
    (call) =>
      isOfficial(call, scene, leaving.length > 0) &&
      !call.some.length &&
      (!(isOver || scene.isCodedAllClear) || namesSomeone(call)),
  );
  // Whoever may be ordered out may also be called on to shelter.
  const ordered = leaving
    .filter(({ action }) => action === 'mandatory')
    .map((each) => ({ ...(each.isDoubtful && THIS_AREA), ...groupOf(each) }));

  // "Move to the top floor if you are in Zone A" takes nobody out of a call to shelter.
  const firm = calls.filter(({ predicate }) => predicate.force !== 'indoors');
  const named = (firm.length ? firm : calls).filter(namesSomeone);
  const isTooLateForAll = calls.some(isTooLate) && !named.some(isTooLate);
  const isForAll =
    (isTooLateForAll && named.every(({ isForStayers }) => isForStayers)) ||
    firm.some(({ scope, groups, isBorrowed }) =>
      groups.length ? scope === 'rest' && !isBorrowed : scope === 'everyone',
    );
  if (named.length && !isForAll) {
    const directives = named.flatMap((call) => {
      const except = call.scope === 'rest' ? [...call.except, ...ordered] : call.except;
      return targetsOf(call, scene).flatMap((target) =>
        withExcept({ action: 'shelter', ...groupOf(target) }, except),
      );
    });
    return distinct(directives);
  }

  const isByCode =
    scene.isCodedToShelter && !isOver && !scene.isCancel && !scene.isCodedAllClear && !leaving.length;
  if (!calls.length && !isByCode) return [];
  if (scene.areaZones.length) return scene.areaZones.map((group) => ({ action: 'shelter', ...group }));
  const isLocal = scene.isIncident || (!isTooLateForAll && calls.some(({ scope }) => scope === 'area'));
  const except = [...calls.flatMap((call) => call.except), ...(isTooLateForAll ? [] : ordered)];
  return withExcept({ action: 'shelter', ...(isLocal && THIS_AREA) }, except);
}

export function toShelter(scene: Scene, leaving: readonly Directive[]): Directive[] {
  const calls = saying(scene, 'shelter');
  const isProven = scene.vouchesFor === 'shelter' || calls.some(({ predicate }) => !predicate.isDoubtful);
  return calledFor(scene, leaving).map((each) => (isProven ? each : { ...each, isDoubtful: true }));
}
