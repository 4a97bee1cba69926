// What a message lifts. Taking an order for its end would tell people to stay, so a lift goes no further than it says.
import type { Directive, Group } from '../../order.ts';
import { namedIn } from '../clauses/groups.ts';
import { distinct } from '../distinct.ts';
import { indexOf, is } from '../words/kinds.ts';
import {
  groupOf,
  groupsOf,
  isWide,
  namesSomeone,
  saying,
  withExcept,
  type Saying,
  type Scene,
} from './scene.ts';

type Lift = Saying<'lift'>;

const BY_CODE: Lift = {
  predicate: { says: 'lift', isAllClear: true },
  words: [],
  groups: [],
  except: [],
  some: [],
  scope: 'none',
  leftOver: 0,
};

const saysWho = (lift: Lift): boolean => namesSomeone(lift) || !!lift.predicate.isOfAll;

const freedBy = ({ groups }: Lift): Group[] => (groups.length ? groups.map(groupOf) : [{}]);

function liftsIn(scene: Scene): Lift[] {
  const lifts = saying(scene, 'lift').filter(({ groups, some }) => groups.length || !some.length);
  const isOfOrder = scene.isCodedToLeave || scene.isCodedToShelter;
  const isByCode = scene.isCodedAllClear && isOfOrder && !saying(scene, 'lift', 'stands', 'leave').length;
  return isByCode ? [BY_CODE] : lifts;
}

/** A lift that names nobody gives way to those that do, and in a Cancel to the messages that it withdraws. */
function counted(lifts: Lift[], scene: Scene): Lift[] {
  if (lifts.some(namesSomeone)) return lifts.filter(saysWho);
  if (lifts.some(saysWho)) return lifts.filter((lift) => saysWho(lift) || lift.predicate.ends);
  return scene.isCancel && scene.isFollowUp ? [] : lifts;
}

function ofOrders(all: Lift[], scene: Scene, others: readonly Directive[]): Directive[] {
  const standing = saying(scene, 'stands');
  const held = groupsOf(standing);
  const ordered = others.filter(({ action }) => action !== 'shelter').map(groupOf);
  const isOnlyVoluntary =
    all.some(({ predicate }) => predicate.ends) &&
    all.every(({ predicate }) => predicate.ends !== 'mandatory' && !predicate.isOfAll);
  // "Evacuations have ended. Shelter in place" says that it is too late, and "The order is lifted" may be of any.
  const isOfOrders = scene.isOfEvacuating || scene.isFollowUp || scene.isIncident;
  const isOfEvacuation = isOfOrders && !others.some(({ action }) => action === 'shelter');
  const isContradicted = standing.some((each) => !namesSomeone(each));

  return counted(all, scene)
    .filter((lift) => isOfEvacuation || saysWho(lift))
    .flatMap((lift) => {
      const ends = lift.predicate.ends ?? (isOnlyVoluntary && !saysWho(lift) ? 'voluntary' : undefined);
      const lacksEvidence = saysWho(lift) ? !lift.predicate.namesOrder && !isOfOrders : isContradicted;
      const doubt = (lift.predicate.isDoubtful || lacksEvidence) && { isDoubtful: true as const };
      const keptFrom = (group: Group): Group[] => {
        if (group.zone) return held.filter(({ zone }) => zone === group.zone);
        if (group.home || group.place) return [];
        return isWide(lift) && lift.scope === 'rest' ? [...held, ...ordered] : held;
      };
      return freedBy(lift).flatMap((group) =>
        withExcept({ action: 'lift', ...group, ...(ends && { ends }), ...doubt }, [
          ...lift.except,
          ...keptFrom(group),
        ]),
      );
    });
}

/** An order that is stepped down, or narrowed to some zones, is lifted as far as that goes. */
function ofChanges(scene: Scene): Directive[] {
  const changes = saying(scene, 'leave').filter(({ predicate }) => predicate.change);
  const steppedDown = changes.filter(({ predicate }) => predicate.change === 'stepDown');
  const groups = groupsOf(steppedDown);
  const kept = groupsOf(changes.filter(({ predicate }) => predicate.change === 'narrowed'));
  return [
    ...(steppedDown.length && !groups.length ? [{}] : groups).map((group): Directive => ({
      action: 'lift',
      ends: 'mandatory',
      ...group,
    })),
    ...(kept.length ? withExcept({ action: 'lift', ends: 'mandatory' }, kept) : []),
  ];
}

/** A correction takes back the zones that it denies, and may take back any that it leaves out. */
function ofCorrection(scene: Scene, others: readonly Directive[]): Directive[] {
  const kept = others.filter(({ action }) => action !== 'shelter').map(groupOf);
  if (!scene.isCorrection || !kept.some(({ zone }) => zone)) return [];
  const replaced = scene.statements.flatMap(({ words }) =>
    namedIn(words.slice(indexOf(words, 'replaces')).filter((term) => is(term, 'zone'))),
  );
  const denied = [...groupsOf(saying(scene, 'notOrdered')), ...replaced].filter(
    ({ zone }) => zone && !kept.some((group) => group.zone === zone),
  );
  if (denied.length) return denied.map((group) => ({ action: 'lift', ...group }));
  return saying(scene, 'lift').length ? [] : withExcept({ action: 'lift', isDoubtful: true }, kept);
}

/** An all-clear ends an order to leave only where the message is about one. */
function endsSheltering(
  { groups, predicate: { ends, isAllClear } }: Lift,
  scene: Scene,
  isOfSheltering: boolean,
): boolean {
  if (ends) return ends === 'shelter';
  if (isOfSheltering && !scene.isOfEvacuating) return true;
  const isOfOrder = scene.isCodedToLeave || scene.isIncident || (groups.length > 0 && scene.isOfEvacuating);
  return !!isAllClear && !isOfOrder;
}

/** `others` are the same message's directives to leave or to shelter. */
export function toLift(scene: Scene, others: readonly Directive[]): Directive[] {
  const lifts = liftsIn(scene);
  const isOfSheltering =
    scene.isCodedToShelter || lifts.some(({ predicate }) => predicate.ends === 'shelter');
  const ofShelter = lifts.filter((lift) => endsSheltering(lift, scene, isOfSheltering));
  const ofLeaving = lifts.filter((lift) => !endsSheltering(lift, scene, isOfSheltering));
  const allClears = counted(ofShelter, scene).flatMap((lift) =>
    freedBy(lift).flatMap((group) =>
      withExcept(
        { action: 'lift', ends: 'shelter', ...group, ...(lift.predicate.isDoubtful && { isDoubtful: true }) },
        lift.except,
      ),
    ),
  );
  const all = distinct([
    ...allClears,
    ...ofOrders(ofLeaving, scene, others),
    ...ofChanges(scene),
    ...ofCorrection(scene, others),
  ]);
  // What is lifted for certain is not in doubt as well.
  const certain = new Set(all.filter(({ isDoubtful }) => !isDoubtful).map((each) => JSON.stringify(each)));
  return all.filter(({ isDoubtful, ...rest }) => !isDoubtful || !certain.has(JSON.stringify(rest)));
}
