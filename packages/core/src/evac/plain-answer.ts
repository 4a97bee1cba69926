import { MINUTE, type Instant } from '../time.ts';
import { isLifted, namesZone } from './orders.ts';
import type {
  EvacReport,
  EvacuationOrder,
  ShelterCall,
  StormWinds,
  SurgeAnswer,
  ZoneAnswer,
} from './report.ts';

/** The one thing to say first, most pressing first. None of them means that it is safe to stay. */
export type Verdict =
  | 'too-late'
  | 'take-cover'
  | 'order-names-zone'
  | 'order-in-county'
  | 'in-surge-area'
  | 'needs-address'
  | 'in-zone'
  | 'outside-zones'
  | 'zone-unknown';

export interface StandingOrder extends EvacuationOrder {
  namesZone: boolean;
  /** Its message has run out, and nobody has said that the order is lifted. */
  hasExpired: boolean;
}

export interface PlainAnswer {
  verdict: Verdict;
  county: string | null;
  /** Null for a city: the zone of its centre is nobody's own. */
  zone: ZoneAnswer | null;
  surge: SurgeAnswer;
  /** Orders that name the place's zone, then other orders, then word of lifted ones. */
  orders: StandingOrder[];
  couldCheckOrders: boolean;
  /** A caution must then come before any directions. */
  isTooLateToDrive: boolean;
  /** Without this, silence about winds and warnings does not mean that there is time. */
  couldCheckDriving: boolean;
  shelterCalls: ShelterCall[];
  /** Null once it is too late to drive. */
  deadline: { stormName: string; prepareBy: Instant; hasPassed: boolean } | null;
}

export interface Asking {
  now: number;
  /** When the server gave the report. Earlier than `now` on a phone that is offline. */
  receivedAt: number;
  /** Or any other point that stands for a general area, such as a rough fix. */
  isCityCentre: boolean;
}

/** A saved copy that is older than this can still warn, but no longer reassure. */
const REASSURES_FOR_MS = 30 * MINUTE;

const isPast = (time: Instant | null, now: number): boolean => time !== null && Date.parse(time) <= now;

function mayBeBlowing(winds: StormWinds | null, now: number, isOld: boolean): boolean {
  if (!winds) return false;
  if (winds.mayHaveBegun && !isOld) return true;
  return (winds.mayHaveBegun || isPast(winds.from, now)) && !isPast(winds.until, now);
}

export function standingOrders(
  all: EvacuationOrder[],
  zone: string | undefined,
  now: number,
): StandingOrder[] {
  return all
    .filter((order) => order.lifts || !isLifted(order, all, zone))
    .map((order) => ({
      ...order,
      namesZone: zone !== undefined && namesZone(order, zone),
      hasExpired: !order.lifts && isPast(order.expires, now),
    }))
    .sort((a, b) => Number(a.lifts) - Number(b.lifts) || Number(b.namesZone) - Number(a.namesZone));
}

function verdictOf(
  { shelterCalls, orders, surge, zone }: Omit<PlainAnswer, 'verdict'>,
  isWindy: boolean,
): Verdict {
  if (isWindy || shelterCalls.some(({ isBrief }) => !isBrief)) return 'too-late';
  if (shelterCalls.length) return 'take-cover';
  const [order] = orders;
  if (order && !order.lifts) return order.namesZone ? 'order-names-zone' : 'order-in-county';
  if (surge.result === 'in') return 'in-surge-area';
  if (!zone) return 'needs-address';
  return ({ in: 'in-zone', outside: 'outside-zones', unknown: 'zone-unknown' } as const)[zone.result];
}

/** "Do I have to leave, and by when?" for one household. */
export function plainAnswer(report: EvacReport, { now, receivedAt, isCityCentre }: Asking): PlainAnswer {
  const { county, winds, surge } = report;
  const isOld = now - receivedAt > REASSURES_FOR_MS;
  const zone = isCityCentre ? null : report.zone;
  const shelterCalls = report.shelterCalls.filter(({ until }) => !isPast(until, now));
  const isWindy = mayBeBlowing(winds, now, isOld);
  const isTooLateToDrive = isWindy || shelterCalls.length > 0;
  const facts: Omit<PlainAnswer, 'verdict'> = {
    county,
    zone,
    surge: isOld && surge.result !== 'in' ? { result: 'unknown' } : surge,
    orders: standingOrders(report.orders, zone?.zoneLetter ?? undefined, now),
    couldCheckOrders: !isOld && report.sources.orders === 'fresh',
    isTooLateToDrive,
    couldCheckDriving: !isOld && report.sources.weather === 'fresh',
    shelterCalls,
    deadline:
      winds?.prepareBy && !isTooLateToDrive && !isPast(winds.until, now)
        ? { stormName: winds.stormName, prepareBy: winds.prepareBy, hasPassed: isPast(winds.prepareBy, now) }
        : null,
  };
  return { verdict: verdictOf(facts, isWindy), ...facts };
}
