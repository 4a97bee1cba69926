// Which one thing to do, when several things are so at once.
import type { AlertLevel, Hazard } from '../alerts/alert.ts';
import type { OrderResult } from '../orders/answer.ts';
import { isAtLeast, type Severity } from '../severity.ts';
import type { AlertBrief } from './facts.ts';
import type { Findings } from './findings.ts';

/** None of these means that it is safe to stay. */
export type Action =
  // From a tornado, a leak or the like, which is soon over.
  | 'take-cover'
  // It is too late to leave.
  | 'shelter'
  | 'leave'
  // The county's words may be meant for this home.
  | 'read-order'
  // After a storm: the county has not let people back to this home.
  | 'stay-away'
  | 'consider-leaving'
  | 'prepare-to-leave'
  // Do what the alert says.
  | 'heed-alert'
  // For a storm that could come within five days.
  | 'prepare'
  // After a storm, whether or not people may go back.
  | 'recover'
  // Our meteorologists have written about this place.
  | 'read-update'
  // Orders stand for others in the county.
  | 'stay-alert'
  // A curfew, a notice to boil water or the like, on any other day.
  | 'heed-notice'
  | 'not-covered'
  | 'unchecked'
  | 'none';

export type Reason =
  | 'shelter-order'
  | 'winds'
  | 'alert'
  | 'order'
  | 'surge'
  | 'weak-home'
  | 'storm'
  | 'notice'
  | 'going-back'
  | 'update';

export interface Rule {
  action: Action;
  /** Without one, that of its alert. */
  level?: AlertLevel;
  reason?: Reason;
  applies(findings: Findings): unknown;
  /** The alert that it is about. */
  alertIn?(findings: Findings): AlertBrief | undefined;
}

/** Warnings of these leave minutes, where a hurricane or a river leaves hours. */
const SUDDEN: Hazard[] = ['flash-flood', 'thunderstorm', 'fire'];

function heed(test: (alert: AlertBrief) => boolean): Rule {
  const alertIn = ({ alerts }: Findings): AlertBrief | undefined => alerts.find(test);
  return { action: 'heed-alert', reason: 'alert', applies: alertIn, alertIn };
}

const briefCall = ({ shelterCalls }: Findings): string | undefined =>
  shelterCalls.find(({ isBrief }) => isBrief)?.event;

const alertOfBriefCall = (findings: Findings): AlertBrief | undefined =>
  findings.alerts.find(({ event }) => event === briefCall(findings));

const shelterOrder =
  (wanted: { isCertain: boolean; isIncident: boolean }) =>
  ({ order: { shelter } }: Findings): boolean =>
    shelter?.isCertain === wanted.isCertain && shelter.standing.order.isIncident === wanted.isIncident;

/** A mobile home or a boat stands up to no hurricane, in any zone. */
function isWeakHomeThreatened({ household: { home }, storm, alerts }: Findings): boolean {
  const isHurricane = storm?.isHurricane || alerts.some(({ hazard }) => hazard === 'hurricane');
  return (home === 'mobile' || home === 'boat') && isHurricane;
}

const ordered =
  (result: OrderResult) =>
  ({ order, goingBack }: Findings): boolean =>
    order.result === result && !goingBack;

const updated =
  (least: Severity) =>
  ({ updates }: Findings): boolean =>
    updates.some(({ severity }) => isAtLeast(severity, least));

/** Most pressing first. Shelter outranks leave, and an official watch outranks our own word. */
// prettier-ignore
export const RULES: Rule[] = [
  { action: 'take-cover',       level: 'emergency', reason: 'alert',         applies: briefCall, alertIn: alertOfBriefCall },
  { action: 'take-cover',       level: 'emergency', reason: 'shelter-order', applies: shelterOrder({ isCertain: true, isIncident: true }) },
  heed(({ level, hazard }) => level === 'emergency' && hazard !== 'evacuation'),
  { action: 'shelter',          level: 'emergency', reason: 'shelter-order', applies: shelterOrder({ isCertain: true, isIncident: false }) },
  { action: 'shelter',          level: 'emergency', reason: 'winds',         applies: ({ areWindsHere }) => areWindsHere },
  { action: 'read-order',       level: 'warning',   reason: 'shelter-order', applies: shelterOrder({ isCertain: false, isIncident: false }) },
  { action: 'leave',            level: 'warning',   reason: 'order',         applies: ordered('mandatory') },
  heed(({ level, hazard }) => level === 'emergency' || (level === 'warning' && SUDDEN.includes(hazard))),
  { action: 'read-order',       level: 'warning',   reason: 'shelter-order', applies: shelterOrder({ isCertain: false, isIncident: true }) },
  { action: 'read-order',       level: 'warning',   reason: 'order',         applies: ordered('unclear') },
  { action: 'stay-away',        level: 'warning',   reason: 'going-back',    applies: ({ goingBack }) => goingBack?.answer === 'no' },
  { action: 'consider-leaving', level: 'watch',     reason: 'order',         applies: ordered('voluntary') },
  { action: 'prepare-to-leave', level: 'watch',     reason: 'surge',         applies: ({ surge, goingBack }) => surge.result === 'in' && !goingBack },
  { action: 'prepare-to-leave', level: 'watch',     reason: 'weak-home',     applies: isWeakHomeThreatened },
  heed(({ level }) => level === 'warning'),
  { action: 'recover',          level: 'watch',     reason: 'going-back',    applies: ({ goingBack }) => goingBack },
  heed(({ level }) => level === 'watch'),
  { action: 'prepare',          level: 'watch',     reason: 'storm',         applies: ({ storm }) => storm },
  { action: 'read-update',      level: 'warning',   reason: 'update',        applies: updated('severe') },
  { action: 'stay-alert',       level: 'advisory',  reason: 'order',         applies: ordered('elsewhere') },
  { action: 'heed-notice',      level: 'advisory',  reason: 'notice',        applies: ({ notices }) => notices.length },
  heed(() => true),
  { action: 'read-update',      level: 'advisory',  reason: 'update',        applies: updated('moderate') },
  { action: 'not-covered', applies: ({ isCovered }) => !isCovered },
  { action: 'unchecked',   applies: ({ unchecked }) => unchecked.length },
  { action: 'none',        applies: () => true },
];
