import { contains } from '../geo/geometry.ts';
import { distanceKm, type LatLon } from '../geo/point.ts';
import { floorTo, HOUR, toInstant } from '../time.ts';
import { officialArrival } from './arrival.ts';
import { strengthAround } from './course.ts';
import type { ForecastChange, StormImpact } from './impact.ts';
import type { Storm } from './storm.ts';
import { strengthOf, windMph } from './strength.ts';
import { Passage } from './passage.ts';

/** Storms run early and late. Milton passed Tampa over five hours before advisory 17 had it there. */
const TIMING_MARGIN_MS = 6 * HOUR;

/** Beyond this, a listed city's wind chances say little about the place. */
const CHANCES_REACH_KM = 60;

/** A near miss with a smaller official chance of storm winds is no reason to prepare. */
const LEAST_CHANCE_PERCENT = 5;

/** A new forecast comes every six hours. One that has missed two turns says nothing of where the storm is not. */
const FORECAST_LASTS_MS = 12 * HOUR;

/** A storm that was never to come this near is no concern of the place, however old its forecast. */
const OUTDATED_REACH_KM = 1000;

/** Smaller changes between two forecasts are noise. */
const LEAST_CHANGE = { mph: 5, km: 16, hours: 2 };

export type ForecastImpact = Omit<StormImpact, 'threats'>;
export type StormForecast = Pick<
  Storm,
  | 'windKt'
  | 'windMph'
  | 'observedAt'
  | 'arrivalMaps'
  | 'forecast'
  | 'trackPoints'
  | 'previousForecast'
  | 'conePolygon'
  | 'windChances'
>;
type Course = Pick<StormImpact, 'winds' | 'closestApproach' | 'arrival'>;
type Timing = Pick<StormImpact, 'phase' | 'prepareBy'>;

const DISTANT: Timing = { phase: 'distant', prepareBy: null };
const OUTDATED: Timing = { phase: 'outdated', prepareBy: null };

/** The center advises being ready by its earliest time. That can bring our deadline forward, and never puts it off. */
function officialDeadline(arrival: Course['arrival']): number {
  const { after, before } = arrival?.earliest ?? {};
  if (after) return Date.parse(after);
  return before ? Date.parse(before) - TIMING_MARGIN_MS : Infinity;
}

function timingOf(passage: Passage, { winds, closestApproach, arrival }: Course, now: number): Timing {
  const cautious = passage.cautiousSpan();
  if (!cautious) return DISTANT;
  // An advisory comes out before its nominal time, and winds that it starts with are already blowing.
  if (winds[34] && (winds[34].isUnderWay || now >= Date.parse(winds[34].from))) {
    const over = Math.min(cautious.until, Date.parse(winds[34].until) + TIMING_MARGIN_MS);
    return { phase: now > over ? 'passed' : 'winds', prepareBy: null };
  }
  const hasGoneBy = !winds[34] && (closestApproach.when === 'moving_away' || now > cautious.until);
  if (hasGoneBy) return { phase: 'passed', prepareBy: null };
  const prepareBy = floorTo(Math.min(cautious.from - TIMING_MARGIN_MS, officialDeadline(arrival)), HOUR);
  return { phase: now < prepareBy ? 'prepare' : 'hurry', prepareBy: toInstant(prepareBy) };
}

function nearestChances({ windChances }: StormForecast, place: LatLon): StormImpact['chances'] {
  const [nearest] = (windChances?.sites ?? [])
    .map((site) => ({ site, km: Math.round(distanceKm(site, place)) }))
    .filter(({ km }) => km <= CHANCES_REACH_KM)
    .sort((a, b) => a.km - b.km);
  return nearest ? { ...nearest.site, distanceKm: nearest.km } : null;
}

function changeOf(storm: StormForecast, course: Course, place: LatLon, now: number): ForecastChange | null {
  const { previousForecast } = storm;
  if (!previousForecast) return null;
  const earlier = new Passage(previousForecast.trackPoints, place);
  const [was, is] = [earlier.closestApproach(now), course.closestApproach];
  const [windsWere, windsAre] = [earlier.windWindow(34), course.winds[34]];
  // A time at the very end of a track says only where that forecast stops, so it cannot be compared.
  const passesAhead = was.when === 'ahead' && is.when === 'ahead';
  const windsAhead = windsWere && windsAre && !windsAre.isUnderWay && Date.parse(windsAre.from) > now;
  const ifAtLeast = (least: number, change: number): number | null =>
    Math.abs(change) >= least ? Math.round(change) : null;
  return {
    sinceAdvisory: previousForecast.advisory,
    strongerMph: ifAtLeast(
      LEAST_CHANGE.mph,
      storm.windMph - windMph(previousForecast.trackPoints[0]!.windKt),
    ),
    closerKm: passesAhead ? ifAtLeast(LEAST_CHANGE.km, was.distanceKm - is.distanceKm) : null,
    soonerHours: windsAhead
      ? ifAtLeast(LEAST_CHANGE.hours, (Date.parse(windsWere.from) - Date.parse(windsAre.from)) / HOUR)
      : null,
  };
}

/** What the center's forecast means for a place. Null if the storm has no forecast, which is not "no impact". */
export function forecastImpact(storm: StormForecast, place: LatLon, now: number): ForecastImpact | null {
  if (!storm.trackPoints.length) return null;
  const passage = new Passage(storm.trackPoints, place);
  const winds = { 34: passage.windWindow(34), 50: passage.windWindow(50), 64: passage.windWindow(64) };
  const course = {
    closestApproach: passage.closestApproach(now),
    winds,
    arrival: officialArrival(storm, place),
  };
  const chances = nearestChances(storm, place);
  const isUnlikely =
    !winds[34] &&
    chances &&
    storm.windChances?.advisory === storm.forecast?.advisory &&
    (chances.percent[34] ?? 0) < LEAST_CHANCE_PERCENT;
  const timing = isUnlikely ? DISTANT : timingOf(passage, course, now);
  const isOld = !!storm.forecast && now - Date.parse(storm.forecast.issuedAt) > FORECAST_LASTS_MS;
  return {
    ...(isOld && (timing.phase === 'distant' || timing.phase === 'passed') ? OUTDATED : timing),
    ...course,
    strength: strengthAround(storm, course.closestApproach.time),
    isInCone: storm.conePolygon && contains(storm.conePolygon, place),
    chances,
    change: changeOf(storm, course, place, now),
  };
}

/** A depression brings no storm winds, so a place in its cone counts too. */
export function couldAffect(impact: ForecastImpact | null): boolean {
  if (impact?.phase === 'outdated') return impact.closestApproach.distanceKm < OUTDATED_REACH_KM;
  return !!impact && impact.phase !== 'passed' && (impact.phase !== 'distant' || impact.isInCone === true);
}

/** The strength with which a storm is still to pass a place that it could affect. */
export function strengthToCome(impact: ForecastImpact): ForecastImpact['strength'] {
  const isComing = impact.phase !== 'outdated' && impact.closestApproach.when !== 'moving_away';
  return isComing && couldAffect(impact) ? impact.strength : undefined;
}

/** Its category then, if it is to be a hurricane. */
export function categoryToCome(impact: ForecastImpact): number | undefined {
  const strength = strengthToCome(impact);
  if (!strength || strength.isPostTropical) return undefined;
  const category = strengthOf(Math.max(strength.fromKt, strength.toKt));
  return category > 0 ? category : undefined;
}
