// Those that a message about evacuating names without our knowing why. They must not be told that it is not for them.
import type { Directive, Group } from '../../order.ts';
import { distinct } from '../distinct.ts';
import { groupOf, groupsOf, saying, type Scene } from './scene.ts';

/** An order that "remains in effect" is news only if there is no earlier message for it to lean on. */
function restated(scene: Scene, read: readonly Directive[]): Directive[] {
  if (scene.isFollowUp || read.some(({ action }) => action === 'lift')) return [];
  const isOrder = scene.isCodedToLeave && !read.some(({ action }) => action === 'shelter');
  return saying(scene, 'stands')
    .filter(({ predicate }) => predicate.isNamed || isOrder)
    .flatMap(({ groups, predicate: { level } }) =>
      groups.map((group) => ({
        action: level ?? 'mandatory',
        ...groupOf(group),
        ...(!level && !isOrder && { isDoubtful: true as const }),
      })),
    );
}

/** "Zone B need not leave, except for mobile homes." */
function exceptionsToDenials(scene: Scene): Group[] {
  return saying(scene, 'notOrdered').flatMap(({ groups, except }) =>
    except.flatMap((spared) =>
      (groups.length && spared.home ? groups : [{}]).map((group) => groupOf({ ...group, ...spared })),
    ),
  );
}

/** `read` is what the message has been understood to say. */
export function inDoubt(scene: Scene, read: readonly Directive[]): Directive[] {
  if (!scene.isOfEvacuating || scene.isCancel) return [];
  const denied = groupsOf(saying(scene, 'notOrdered', 'notYet'));
  const namesIn = (groups: readonly Group[]): Set<string | undefined> =>
    new Set(groups.map(({ zone, home }) => zone ?? home));
  const directed = namesIn([...read, ...read.flatMap(({ except = [] }) => except)]);
  const settled = new Set([...directed, ...namesIn(denied), undefined, 'low-lying']);

  const ordersLeaving = read.some(({ action }) => action === 'mandatory' || action === 'voluntary');
  const endangered = ordersLeaving
    ? groupsOf(saying(scene, 'danger')).filter(({ zone, home }) => home && !zone)
    : [];
  const unread = [...groupsOf(saying(scene, 'unread')), ...endangered].filter(
    ({ zone, home }) => !settled.has(zone ?? home),
  );
  const excepted = exceptionsToDenials(scene).filter(
    ({ zone, home }) => (zone ?? home) && !directed.has(home ?? zone),
  );
  return distinct([
    ...restated(scene, read).filter(({ zone, home }) => !directed.has(zone ?? home)),
    ...excepted.map((group): Directive => ({
      action: 'mandatory',
      ...group,
      ...(!(group.zone && group.home) && { isDoubtful: true }),
    })),
    ...unread.map((group): Directive => ({ action: 'mandatory', ...group, isDoubtful: true })),
  ]);
}
