// The orders to leave that a message makes. A clause that names nobody, or no strength, leans on those that do.
import { THIS_AREA, type Group } from '../../order.ts';
import { FIRMNESS, type ToLeave } from '../clauses/says/predicate.ts';
import type { Statement } from '../clauses/statement.ts';
import { has, ORDER_NOUNS } from '../words/kinds.ts';
import {
  deniesAny,
  groupsOf,
  highest,
  isWide,
  keyOf,
  namesSomeone,
  saying,
  type Saying,
  type Scene,
} from './scene.ts';

export type Order = Saying<'leave'>;

const BY_CODE: Order = {
  predicate: { says: 'leave', level: 'mandatory', firmness: 'bare' },
  words: [],
  groups: [],
  except: [],
  some: [],
  scope: 'none',
  leftOver: 0,
};

const firmnessOf = ({ predicate }: Order): number => FIRMNESS.indexOf(predicate.firmness);
const isFirm = ({ predicate: { firmness } }: Order): boolean => firmness === 'named' || firmness === 'must';
export const revised = (order: Order, changes: Partial<ToLeave>): Order => ({
  ...order,
  predicate: { ...order.predicate, ...changes },
});

/** "If you can see the water, leave" puts nothing off. It is only not for everyone. */
const isOfLaterOrder = ({ words }: Statement): boolean =>
  !has(words, 'leave') ||
  has(words, 'hedge', 'will', 'ordered', 'should', ...ORDER_NOUNS) ||
  !has(words, 'if');

/** Whether an order that names nobody is only a headline, a code or a turn of phrase in a message with other news. */
function isOutweighed(order: Order, scene: Scene): boolean {
  const { level, firmness } = order.predicate;
  const lifts = saying(scene, 'lift').filter(({ predicate }) => predicate.ends !== 'shelter');
  const isLifted = lifts.some((lift) => !namesSomeone(lift) && (lift.predicate.ends ?? level) === level);
  const sheltering = saying(scene, 'shelter').filter(({ predicate }) => predicate.force !== 'indoors');
  if (scene.isCancel || isLifted || sheltering.some(({ predicate }) => predicate.force === 'tooLate'))
    return true;
  if (firmness === 'named') return false;
  if (lifts.length) return true;

  // That some are not ordered out leaves room for others who are.
  const isDenied = saying(scene, 'notOrdered').some(
    ({ groups }) => !groups.length || scene.isFollowUp || !scene.isCodedToLeave,
  );
  const saysOtherwise = sheltering.length > 0 || isDenied || saying(scene, 'notYet').some(isOfLaterOrder);
  if (order !== BY_CODE) return saysOtherwise && !scene.isCodedToLeave && firmness !== 'must';
  const standing = saying(scene, 'stands', 'keepOut');
  const isOtherNews = scene.isFollowUp && (!scene.hasPolygon || standing.length > 0);
  return saysOtherwise || scene.isCodedAllClear || isOtherNews || standing.some(namesSomeone);
}

/** Who an order that names nobody is for. */
function groupsAround(unnamed: readonly Order[], scene: Scene): Group[] {
  const mentioned = groupsOf(saying(scene, 'unread', 'danger', 'stands'));
  const named = mentioned.filter(({ zone, home }) => zone ?? (home && !scene.isIncident));
  if (named.length) return named;
  if (scene.areaZones.length) return scene.areaZones;
  const isForAll = unnamed.some(
    (order) => order.scope === 'everyone' || (order.scope === 'county' && isFirm(order)),
  );
  const isNarrowed =
    scene.isIncident || mentioned.length > 0 || unnamed.some(({ scope }) => scope === 'area');
  return [isForAll && !isNarrowed ? {} : THIS_AREA];
}

/** "The order now extends to Zone C", with nothing before it in its own text to say which order. */
function additionsTo(order: Order, scene: Scene): Order[] {
  const hasLift = saying(scene, 'lift').length > 0;
  return saying(scene, 'likewise')
    .filter(({ groups, scope }) => scene.isOfEvacuating && (groups.length || scope === 'countywide'))
    .filter(({ predicate }) => predicate.isAddition || !hasLift)
    .map((addition) => ({ ...addition, predicate: { ...order.predicate, firmness: 'bare' } }));
}

/** "Mandatory evacuation. Zone A is urged to leave now" is mandatory for Zone A. */
function leaningOn(general: Order, orders: Order[], scene: Scene): Order[] {
  const { level, firmness } = general.predicate;
  const isOrder = firmness === 'order' && !orders.some(({ predicate }) => predicate.firmness === 'named');
  if (firmness !== 'named' && !isOrder) return orders;
  const hasStrict = orders.some(
    (order) => order.predicate.level === 'mandatory' && order.predicate.firmness !== 'bare',
  );
  const leaning = orders.map((order) => {
    const leans = !isFirm(order) && (order.predicate.level === 'mandatory' || !hasStrict);
    return leans ? revised(order, { level }) : order;
  });
  const isForNobody =
    level === 'mandatory' && leaning.every(({ predicate }) => predicate.level !== level && !predicate.change);
  if (!isForNobody || saying(scene, 'lift').length) return leaning;
  return [...leaning, { ...revised(general, { isDoubtful: true }), groups: [THIS_AREA] }];
}

function statedIn(all: readonly Order[], scene: Scene): Order[] {
  const unnamed = all.filter((order) => !namesSomeone(order) && !order.some.length);
  const general = highest(
    unnamed,
    (order) => firmnessOf(order) * 2 + Number(order.predicate.level === 'mandatory'),
  );
  // "Countywide evacuation order" may only head a list of zones.
  const hasZones = all.some(({ groups }) => groups.some(({ zone }) => zone));
  const named = all.filter(
    (order) => namesSomeone(order) && !(hasZones && isWide(order) && order.predicate.firmness === 'order'),
  );
  const orders = [...named, ...additionsTo(general ?? named.at(-1) ?? BY_CODE, scene)];
  if (orders.length) return general ? leaningOn(general, orders, scene) : orders;

  // An order for visitors or patients is none for a household, but whoever reads this may be one of them.
  const forSome = saying(scene, 'lift', 'shelter').length ? [] : all.filter(({ some }) => some.length);
  if (forSome.length)
    return forSome.map((order) => ({ ...revised(order, { isDoubtful: true }), groups: order.some }));
  const order = general ?? (scene.isCodedToLeave ? BY_CODE : undefined);
  return order && scene.isOfEvacuating && !isOutweighed(order, scene)
    ? [{ ...order, groups: groupsAround(unnamed, scene) }]
    : [];
}

/** A Cancel often carries the words of the order that it cancels. What follows "is cancelled" may be a new one. */
function newsIn(scene: Scene): Order[] {
  const [lift] = saying(scene, 'lift');
  const afterLift = new Set(lift ? scene.statements.slice(scene.statements.indexOf(lift)) : []);
  return saying(scene, 'leave').flatMap((order) => {
    if (order.isAddition) return order;
    // "Cancelled: evacuate Zone A" only names what is cancelled.
    return afterLift.has(order) && order.words[0]?.kind !== 'colon'
      ? revised(order, { isDoubtful: !namesSomeone(lift!) && !lift!.predicate.ends })
      : [];
  });
}

/** After "Zone B: no order", "leave by 6 PM" is not for Zone B, though it was the last to be named. */
function withoutSpared(orders: Order[], scene: Scene): Order[] {
  const spared = new Set(
    groupsOf(saying(scene, 'notOrdered', 'notYet').filter(({ isBorrowed }) => !isBorrowed)).map(keyOf),
  );
  return orders.map((order) => {
    const isGuess =
      order.isBorrowed && order.predicate.level === 'mandatory' && order.predicate.firmness !== 'named';
    return isGuess ? { ...order, groups: order.groups.filter((group) => !spared.has(keyOf(group))) } : order;
  });
}

/** Each with its groups and its strength. */
export function ordersIn(scene: Scene): Order[] {
  const hasLift = saying(scene, 'lift').length > 0;
  const isDenied = deniesAny(scene);
  const isOvertaken = hasLift || (scene.isCodedToShelter && !scene.isCodedToLeave);
  const all = (scene.isCancel ? newsIn(scene) : saying(scene, 'leave')).filter(
    ({ predicate }) => !(predicate.isPast && isOvertaken) && !(predicate.isDoubtful && isDenied),
  );
  const orders = statedIn(withoutSpared(all, scene), scene);
  // "Should leave", with the code for an order and no other word on its strength, could be either.
  const isUnstated = all.every(
    ({ predicate }) => predicate.firmness === 'should' || predicate.firmness === 'bare',
  );
  if (
    !scene.isCodedToLeave ||
    !isUnstated ||
    hasLift ||
    orders.some(({ predicate }) => predicate.level === 'mandatory')
  )
    return orders;
  return orders.map((order) =>
    revised(order, { level: 'mandatory', isDoubtful: order.predicate.isDoubtful || !scene.isIncident }),
  );
}
