// What the facts about a point come to for one household at one time.
import { isOver, isTropical } from '../alerts/alert.ts';
import type { ShelterCall, StormWinds, SurgeAnswer, ZoneAnswer } from '../evac/findings.ts';
import type { PlaceUpdate } from '../feeds/place-update.ts';
import { orderAt, type OrderAnswer, type OrderResult } from '../orders/answer.ts';
import type { Residence } from '../orders/covers.ts';
import { currentOrders } from '../orders/current.ts';
import type { Order } from '../orders/order.ts';
import type { HomeKind, Household } from '../places/household.ts';
import { goingBackTo, type GoingBack } from '../recovery/going-back.ts';
import { noticesFor, type PublicNotice } from '../recovery/public-notice.ts';
import type { AlertBrief, Facts } from './facts.ts';
import { comingStorm, deadlineOf, isPast, mayBeBlowing, type Deadline } from './timing.ts';

export interface Asker {
  /** A city or a rough fix, and not a home. */
  isGeneralArea: boolean;
  household: Household;
  /** To the destination that the household has chosen, which only its phone knows. */
  driveKm?: number;
}

export interface Findings extends Pick<Facts, 'isCovered' | 'county' | 'contacts' | 'ordersMissingBefore'> {
  household: Household;
  /** Null for a city or a rough fix: the zone of its point is nobody's own. */
  zone: ZoneAnswer | null;
  surge: SurgeAnswer;
  order: Omit<OrderAnswer, 'result'> & { result: OrderResult };
  /** The county's messages to quote, the one that decided first. */
  orders: Order[];
  /** Most urgent first, without the county's orders and notices. */
  alerts: AlertBrief[];
  shelterCalls: ShelterCall[];
  /** One whose winds could come within five days. */
  storm: StormWinds | undefined;
  /** By the local warning's words or by our arithmetic on the forecast. */
  areWindsHere: boolean;
  /** An official message says so. */
  mustShelter: boolean;
  /** A caution must then come before any directions. */
  isTooLateToDrive: boolean;
  /** Undefined once it is too late to drive. */
  deadline: Deadline | undefined;
  /** In force for this home, most pressing first. */
  notices: PublicNotice[];
  /** The storm center's that stand for this point, the gravest first. */
  updates: PlaceUpdate[];
  /** Only after a storm. An order that stands is then one not to go back, and no longer one to leave. */
  goingBack: GoingBack | undefined;
  /** Silence from these sources says nothing. */
  unchecked: (keyof Facts['sources'])[];
}

export type Location = Pick<Facts, 'point' | 'county' | 'nearCounties' | 'zone' | 'townZones'>;

export function residenceOf(at: Location, isGeneralArea: boolean, kind: HomeKind | undefined): Residence {
  const { result, zoneLetter, alsoIn = [] } = at.zone;
  const ownZones = result === 'unknown' ? undefined : zoneLetter ? [zoneLetter, ...alsoIn] : [];
  return {
    point: at.point,
    counties: at.county ? [at.county, ...at.nearCounties] : [],
    zones: isGeneralArea ? at.townZones : ownZones,
    isGeneralArea,
    kind,
  };
}

/** A notice's message is an alert too, whose name says less. After a storm it outranks the notice only as an emergency. */
function isToldAsNotice(
  { eventKey, level }: AlertBrief,
  notices: PublicNotice[],
  isAfterStorm: boolean,
): boolean {
  const yields = isAfterStorm ? level !== 'emergency' : level === 'advisory';
  return yields && notices.some((notice) => notice.eventKey === eventKey);
}

export function findingsOf(facts: Facts, { isGeneralArea, household }: Asker, now: number): Findings {
  const { isCovered, county, contacts, ordersMissingBefore, surge, sources } = facts;
  const home = residenceOf(facts, isGeneralArea, household.home);
  const order = orderAt(facts.orders, home, now);
  const isUnread = order.result === 'none_known' && (sources.orders !== 'fresh' || !isCovered);
  // A home that happens to stand at a town's centre is not the town.
  const isHere = ({ isPartOfTown }: { isPartOfTown?: boolean }): boolean => isGeneralArea || !isPartOfTown;
  const shelterCalls = facts.shelterCalls.filter((call) => isHere(call) && !isPast(call.until, now));
  const mustShelter = shelterCalls.length > 0 || order.shelter?.isCertain === true;
  const areWindsHere = mayBeBlowing(facts, now) || shelterCalls.some(({ isBrief }) => !isBrief);
  const isTooLateToDrive = mustShelter || areWindsHere;
  const storm = areWindsHere ? undefined : comingStorm(facts, now);
  const alerts = facts.alerts.filter((alert) => isHere(alert) && !isOver(alert, now));
  const notices = noticesFor(facts.recovery, home, now);
  const stormEndedAt = facts.recovery.find((each) => each.county === county)?.stormEndedAt;
  // A last statement outlives the warnings, and is about the aftermath itself.
  const isThreatened =
    storm || areWindsHere || alerts.some((alert) => isTropical(alert) && alert.level !== 'advisory');
  const goingBack =
    stormEndedAt && !isThreatened
      ? goingBackTo(home, { stormEndedAt, orders: facts.orders, order, notices }, now)
      : undefined;
  return {
    isCovered,
    county,
    contacts,
    ordersMissingBefore,
    household,
    zone: isGeneralArea ? null : facts.zone,
    surge,
    order: isUnread ? { ...order, result: 'unknown' } : order,
    orders: currentOrders(facts.orders, home.counties, order, now),
    alerts: alerts.filter((alert) => !isToldAsNotice(alert, notices, !!goingBack)),
    shelterCalls,
    storm,
    areWindsHere,
    mustShelter,
    isTooLateToDrive,
    deadline: isTooLateToDrive || goingBack ? undefined : deadlineOf(order.deadline, storm, now),
    notices,
    updates: facts.updates.filter(({ expiresAt }) => now < Date.parse(expiresAt)),
    goingBack,
    unchecked: (['alerts', 'orders', 'storms'] as const).filter((source) => sources[source] !== 'fresh'),
  };
}
