// Those that a message about evacuating names without our knowing why. They must not be told that it is not for them.
import type { Directive, Group } from '../../order.ts';
import { distinct } from '../distinct.ts';
import { groupOf, groupsOf, saying, type Scene } from './scene.ts';

const nameOf = ({ zone, home }: Group): string | undefined => zone ?? home;
const doubtful = (group: Group): Directive => ({ action: 'mandatory', ...groupOf(group), isDoubtful: true });
const hasAction = (read: readonly Directive[], ...actions: Directive['action'][]): boolean =>
  read.some(({ action }) => actions.includes(action));

/** An order that "remains in effect" is news only if there is no earlier message for it to lean on. */
function restated(scene: Scene, read: readonly Directive[]): Directive[] {
  if (scene.isFollowUp || hasAction(read, 'lift')) return [];
  const isOrder = scene.isCodedToLeave && !hasAction(read, 'shelter');
  return saying(scene, 'stands').flatMap(({ groups, predicate: { level, isNamed } }) =>
    groups
      .filter((group) => isNamed || (isOrder && nameOf(group)))
      .map((group) =>
        level || isOrder ? { action: level ?? 'mandatory', ...groupOf(group) } : doubtful(group),
      ),
  );
}

/** "Zone B need not leave, except for its mobile homes", "You need not leave unless you live in Zone A". */
function exceptedFromDenials(scene: Scene): Directive[] {
  return saying(scene, 'notOrdered').flatMap(({ groups, except }) =>
    except.filter(nameOf).flatMap((group) => {
      const zones = group.home ? groups.filter(({ zone }) => zone) : [];
      return zones.length
        ? zones.map(({ zone }): Directive => ({ action: 'mandatory', zone, home: group.home }))
        : doubtful(group);
    }),
  );
}

/** Zones in a clause that we could not read, and mobile homes that an order calls unsafe. */
function unexplained(scene: Scene, read: readonly Directive[]): Directive[] {
  const denied = new Set(groupsOf(saying(scene, 'notOrdered', 'notYet')).map(nameOf));
  const isOfHomes = !scene.isIncident && !hasAction(read, 'lift', 'shelter');
  const endangered = hasAction(read, 'mandatory', 'voluntary') ? groupsOf(saying(scene, 'danger')) : [];
  return [...groupsOf(saying(scene, 'unread')), ...endangered.filter(({ zone }) => !zone)]
    .filter((group) => (group.zone ?? (isOfHomes && group.home === 'mobile')) && !denied.has(nameOf(group)))
    .map(doubtful);
}

/** `read` is what the message has been understood to say. */
export function inDoubt(scene: Scene, read: readonly Directive[]): Directive[] {
  if (!scene.isOfEvacuating || scene.isCancel) return [];
  const directed = new Set([...read, ...read.flatMap(({ except = [] }) => except)].map(nameOf));
  const all = [...restated(scene, read), ...exceptedFromDenials(scene), ...unexplained(scene, read)];
  return distinct(all.filter((directive) => !directed.has(nameOf(directive))));
}
