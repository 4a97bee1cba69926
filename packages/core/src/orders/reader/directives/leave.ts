// The orders to leave in a message. A clause that names nobody, or no strength, leans on those that do.
import type { Directive, Group } from '../../order.ts';
import type { Target } from '../clauses/audience.ts';
import type { ToLeave } from '../clauses/predicate.ts';
import { distinct } from '../distinct.ts';
import {
  groupOf,
  groupsOf,
  isWide,
  keyOf,
  namesSomeone,
  saying,
  targetsOf,
  THIS_AREA,
  withExcept,
  type Saying,
  type Scene,
} from './scene.ts';

type Order = Saying<'leave'>;

/** What one statement says of one group. */
interface Claim {
  order: Order;
  target: Target;
}

const BY_CODE: Order = {
  predicate: { says: 'leave', level: 'mandatory', firmness: 'unstated' },
  groups: [],
  except: [],
  some: [],
  scope: 'none',
};
const FIRMNESS = { unstated: 0, implied: 1, named: 2 };

const isSoft = ({ level, firmness }: ToLeave): boolean => level === 'voluntary' && firmness === 'implied';

/** Of two claims on one group the higher counts: a sure one, then one that states a strength, then the stricter. */
function rankOf({ predicate, isBorrowed }: Order): number {
  const { level, firmness, isDoubtful, change } = predicate;
  const isStated = firmness === 'named' || (firmness === 'implied' && !isBorrowed && !isSoft(predicate));
  return (change ? 16 : 0) + (isDoubtful ? 0 : 8) + (isStated ? 4 : 0) + (level === 'mandatory' ? 2 : 0);
}

function highest<Each>(all: readonly Each[], rank: (each: Each) => number): Each | undefined {
  return all.reduce<Each | undefined>(
    (best, each) => (best && rank(best) >= rank(each) ? best : each),
    undefined,
  );
}

/** Whether an order that names nobody is only a headline, a code or a turn of phrase in a message with other news. */
function isOutweighed(order: Order, scene: Scene): boolean {
  const { level, firmness } = order.predicate;
  if (scene.isCancel) return true;
  const lifts = saying(scene, 'lift').filter(({ predicate }) => predicate.ends !== 'shelter');
  if (lifts.some((lift) => !namesSomeone(lift) && (lift.predicate.ends ?? level) === level)) return true;
  if (firmness === 'named') return false;
  const sheltering = saying(scene, 'shelter').filter(({ predicate }) => predicate.force !== 'indoors');
  if (lifts.length || sheltering.some(({ predicate }) => predicate.force === 'tooLate')) return true;
  const saysOtherwise = sheltering.length > 0 || saying(scene, 'notYet', 'notOrdered').length > 0;
  if (order !== BY_CODE)
    return saysOtherwise && !scene.isCodedToLeave && (firmness === 'unstated' || level === 'voluntary');
  const standing = saying(scene, 'stands', 'keepOut');
  const isOtherNews = scene.isFollowUp && (!scene.hasPolygon || standing.length > 0);
  return saysOtherwise || scene.isCodedAllClear || isOtherNews || standing.some(namesSomeone);
}

/** Who an order that names nobody is for. */
function groupsAround(unnamed: readonly Order[], scene: Scene): Group[] {
  const mentioned = groupsOf(saying(scene, 'unread', 'danger', 'stands'));
  const named = mentioned.filter(({ zone, home }) => zone ?? home);
  if (named.length) return named;
  if (scene.areaZones.length) return scene.areaZones;
  const isForAll = unnamed.some(
    ({ scope, predicate }) =>
      scope === 'everyone' || (scope === 'county' && predicate.firmness !== 'unstated'),
  );
  const isNarrowed =
    scene.isIncident || mentioned.length > 0 || unnamed.some(({ scope }) => scope === 'area');
  return [isForAll && !isNarrowed ? {} : THIS_AREA];
}

/** The message's orders, each with its groups and its strength. */
function ordersIn(scene: Scene): Order[] {
  const hasLift = saying(scene, 'lift').length > 0;
  const all = saying(scene, 'leave').filter(({ predicate }) => !(predicate.isPast && hasLift));
  const unnamed = all.filter((order) => !namesSomeone(order) && !order.some.length);
  const general = highest(
    unnamed,
    ({ predicate }) => FIRMNESS[predicate.firmness] * 2 + Number(predicate.level === 'mandatory'),
  );
  const additions = scene.isOfEvacuating ? saying(scene, 'likewise').filter(namesSomeone) : [];
  // "Countywide evacuation order" may only head a list of zones.
  const hasZones = all.some(({ groups }) => groups.some(({ zone }) => zone));
  const isHeading = (order: Order): boolean =>
    hasZones && isWide(order) && order.predicate.firmness === 'unstated';
  const named = [
    ...all.filter((order) => namesSomeone(order) && !isHeading(order)),
    ...additions.map((each) => ({ ...each, predicate: (general ?? BY_CODE).predicate })),
  ];

  if (!named.length) {
    // An order for visitors or patients is none for a household, but whoever reads this may be one of them.
    const forSome = all.filter(({ some }) => some.length);
    if (forSome.length)
      return forSome.map((order) => ({
        ...order,
        groups: order.some,
        predicate: { ...order.predicate, isDoubtful: true },
      }));
    const order = general ?? (scene.isCodedToLeave ? BY_CODE : undefined);
    return order && scene.isOfEvacuating && !isOutweighed(order, scene)
      ? [{ ...order, groups: groupsAround(unnamed, scene) }]
      : [];
  }
  if (general?.predicate.firmness !== 'named') return named;

  // "Mandatory evacuation. Zone A is urged to leave now."
  const { level } = general.predicate;
  const isStrict = ({ predicate }: Order): boolean =>
    predicate.level === 'mandatory' && predicate.firmness !== 'unstated';
  const hasStrict = named.some(isStrict);
  const leaning = named.map((order) => {
    const leans = order.predicate.firmness === 'unstated' || (isSoft(order.predicate) && !hasStrict);
    return leans ? { ...order, predicate: { ...order.predicate, level } } : order;
  });
  const isForNobody =
    level === 'mandatory' &&
    !hasLift &&
    leaning.every(({ predicate }) => predicate.level !== level && !predicate.change);
  return isForNobody
    ? [...leaning, { ...general, groups: [THIS_AREA], predicate: { ...general.predicate, isDoubtful: true } }]
    : leaning;
}

/** Those that the message says are not under an order, if they are among this group. */
function sparedFrom({ zone, home, place }: Group, denied: readonly Group[]): Group[] {
  if (home) return [];
  if (zone) return denied.filter((other) => other.zone === zone && (other.place || other.home));
  return denied.filter((other) => other.zone || !place);
}

export function toLeave(scene: Scene): Directive[] {
  const claims = ordersIn(scene).flatMap((order) =>
    targetsOf(order, scene).map((target): Claim => ({ order, target })),
  );
  const winners = new Map<string, Order>();
  for (const { order, target } of claims)
    winners.set(keyOf(target), highest([winners.get(keyOf(target)) ?? order, order], rankOf)!);

  const hasZones = claims.some(({ target }) => target.zone);
  const hasMandatory = claims.some(({ order }) => order.predicate.level === 'mandatory');
  const denied = groupsOf(saying(scene, 'notOrdered'));
  const lifted = new Set(
    groupsOf(saying(scene, 'lift').filter(({ predicate }) => !predicate.ends))
      .filter(({ place }) => !place)
      .map(keyOf),
  );
  const generalBy = saying(scene, 'leave', 'unread', 'likewise').find(
    (each) => each.by && (each.isBorrowed || !namesSomeone(each)),
  )?.by;
  // A Cancel often carries the words of the order that it cancels.
  const mayBeCopied = scene.isCancel && !saying(scene, 'lift').length;

  const directives = claims.flatMap(({ order, target }): Directive[] => {
    const { level, isDoubtful, change } = winners.get(keyOf(target))!.predicate;
    const isAlsoLifted = lifted.has(keyOf(target)) && level === 'mandatory';
    if (isAlsoLifted && scene.isCancel) return [];
    const group = target.home === 'low-lying' && !hasZones ? { place: 'low-lying areas' } : groupOf(target);
    const by = target.by ?? order.by ?? (level === 'mandatory' || !hasMandatory ? generalBy : undefined);
    const deadline = by && scene.deadlineOf(by);
    const isUnsure = isDoubtful || isAlsoLifted || (mayBeCopied && !change);
    const directive: Directive = {
      action: level,
      ...group,
      ...(deadline && { deadline }),
      ...(isUnsure && { isDoubtful: true }),
    };
    return withExcept(directive, [
      ...order.except,
      ...(level === 'mandatory' ? sparedFrom(group, denied) : []),
    ]);
  });
  return distinct(directives);
}
