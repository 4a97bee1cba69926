import { z } from 'zod';
import { Area } from '../geo/geometry.ts';
import { LatLon } from '../geo/point.ts';
import { Severity } from '../severity.ts';
import { Instant } from '../time.ts';

/** Most urgent first. An emergency puts life at risk this minute; `advisory` takes in statements too. */
export const AlertLevel = z.enum(['emergency', 'warning', 'watch', 'advisory']);
export type AlertLevel = z.infer<typeof AlertLevel>;

/** What an alert is about, whatever its level. Most urgent first, which orders the alerts of one level. */
export const Hazard = z.enum([
  'tornado',
  'extreme-wind',
  'tsunami',
  'flash-flood',
  'evacuation',
  'shelter-in-place',
  'thunderstorm',
  'surge',
  'hurricane',
  'civil',
  'tropical-storm',
  'fire',
  'flood',
  'coastal-flood',
  'wind',
  'heat',
  'cold',
  'marine',
  'fire-weather',
  'rip-current',
  'fog',
  'air',
  'other',
]);
export type Hazard = z.infer<typeof Hazard>;

const TROPICAL_HAZARDS: Hazard[] = ['hurricane', 'tropical-storm', 'surge'];

export const isTropical = ({ hazard }: { hazard: Hazard }): boolean => TROPICAL_HAZARDS.includes(hazard);

/** The weather service's tag on a tornado, thunderstorm or flash flood warning that is worse than most. */
export const DamageThreat = z.enum(['considerable', 'destructive', 'catastrophic']);
export type DamageThreat = z.infer<typeof DamageThreat>;

/** What a local authority's notice is about. Most pressing first. */
export const NoticeTopic = z.enum(['re-entry', 'curfew', 'boil-water', 'bridge', 'supplies'], {
  error: 'Choose what it is about.',
});
export type NoticeTopic = z.infer<typeof NoticeTopic>;

export const AlertText = z.object({
  headline: z.string(),
  description: z.string(),
  instruction: z.string().nullable(),
});
export type AlertText = z.infer<typeof AlertText>;

export const StormMotion = z.object({
  observedAt: Instant,
  headingDegrees: z.number().describe('Where the storm is going'),
  speedKt: z.number(),
  positions: z.array(LatLon),
});
export type StormMotion = z.infer<typeof StormMotion>;

/** The present message about an event, for some or all of the event's area. */
export const WarningAlert = AlertText.extend({
  id: z.string().describe('Changes with every update'),
  eventKey: z.string().describe('Stays the same across updates, zones and offices'),
  event: z.string(),
  hazard: Hazard,
  level: AlertLevel,
  severity: Severity,
  damageThreat: DamageThreat.nullable(),
  threat: z.number().describe('Rises when an event escalates. Comparable only within one event.'),
  source: z.enum(['nws', 'emergency_mgmt']),
  senderName: z.string(),
  sent: Instant,
  effective: Instant,
  onset: Instant.nullable().describe('When the hazard begins, which can be days ahead'),
  expires: Instant.describe('When the hazard is over. Not an end when untilFurtherNotice is true.'),
  untilFurtherNotice: z.boolean(),
  areaDesc: z.string(),
  geometry: Area.nullable().describe("The alert's polygon, or else the outlines of its zones"),
  motion: StormMotion.nullable(),
  spanish: AlertText.nullable().describe("The sender's own Spanish text"),
  isOrder: z
    .literal(true)
    .optional()
    .describe('It gives or lifts an order in Florida. Whom that means is in `orders`.'),
  topics: z.array(NoticeTopic).optional().describe("Of a local authority's notice, such as a curfew"),
  approximate: z.boolean().optional().describe('Matched by county, because a zone outline is missing'),
  isPartOfTown: z
    .boolean()
    .optional()
    .describe("The point is a town's centre, and the alert covers another part of it"),
}).meta({ id: 'WarningAlert' });
export type WarningAlert = z.infer<typeof WarningAlert>;

type Timed = Pick<WarningAlert, 'expires' | 'untilFurtherNotice'>;

/** When an alert leaves by the clock alone. One with no end never does: only its source can end it. */
export function endOf({ expires, untilFurtherNotice }: Timed): number {
  return untilFurtherNotice ? Infinity : Date.parse(expires);
}

export const isOver = (alert: Timed, now: number): boolean => endOf(alert) <= now;

export function isUpcoming({ onset }: Pick<WarningAlert, 'onset'>, now: number): boolean {
  return onset !== null && Date.parse(onset) > now;
}

/**
 * The level whose colour an alert wears, wherever it is shown. It is that of what the alert asks for: a tornado
 * warning means "take cover" like any emergency, and an order means "leave" like a warning.
 */
export function shownLevel({ level, hazard }: Pick<WarningAlert, 'level' | 'hazard'>): AlertLevel {
  if (level === 'warning' && hazard === 'tornado') return 'emergency';
  return level === 'emergency' && hazard === 'evacuation' ? 'warning' : level;
}

type Ranked = Pick<WarningAlert, 'level' | 'hazard' | 'threat' | 'sent'>;

/** A tornado warning comes before an evacuation order: one leaves minutes and the other hours. */
const ORDER_OF_LEVELS: Record<AlertLevel, number> = { emergency: 0, warning: 1, watch: 2, advisory: 3 };
const standing = ({ level, hazard }: Ranked): number =>
  level === 'warning' && hazard === 'tornado' ? ORDER_OF_LEVELS.emergency : ORDER_OF_LEVELS[level];

/** Sorts the worst first. Severity cannot: the weather service rates a Tornado Watch extreme. */
export function byDanger(a: Ranked, b: Ranked): number {
  return (
    standing(a) - standing(b) ||
    Hazard.options.indexOf(a.hazard) - Hazard.options.indexOf(b.hazard) ||
    b.threat - a.threat
  );
}

/** The worst first, and of equals the newest. */
export const byUrgency = (a: Ranked, b: Ranked): number =>
  byDanger(a, b) || Date.parse(b.sent) - Date.parse(a.sent);
