import type { Language } from '@storm/core/language';
import { arrivalAhead } from '@storm/core/storms/arrival';
import { peakAhead } from '@storm/core/storms/course';
import type {
  ArrivalWindow,
  ChanceBand,
  ClosestApproach,
  ForecastChange,
  PassingStrength,
  StormImpact,
} from '@storm/core/storms/impact';
import type { Storm, TrackPoint } from '@storm/core/storms/storm';
import { strengthOf, windMph } from '@storm/core/storms/strength';
import { floorTo, HOUR } from '@storm/core/time';
import { formatClock, formatDirection, formatMiles, formatSpan, formatWhen, type Reader } from './format.ts';
import { stormImpactStrings } from './storm-impact.ts';
import { stormStrings } from './storms.ts';

/** "Hurricane Milton". */
export function stormTitle(
  { classification, name }: Pick<Storm, 'classification' | 'name'>,
  language: Language,
): string {
  return `${stormStrings[language].classes[classification]} ${name}`;
}

/** "Category 4, 155 mph", or only the speed. */
export function stormStrength(
  { category, windMph: mph }: Pick<Storm, 'category' | 'windMph'>,
  language: Language,
): string {
  return `${category ? `${stormStrings[language].category(category)}, ` : ''}${mph} mph`;
}

/** "Category 3, 125 mph" or "Tropical Storm, 60 mph". */
export function forecastStrength(
  { windKt, isPostTropical }: Pick<TrackPoint, 'windKt' | 'isPostTropical'>,
  language: Language,
): string {
  const { postTropical, classes, category } = stormStrings[language];
  const strength = strengthOf(windKt);
  const kind = isPostTropical ? postTropical : ([classes.TD, classes.TS][strength + 1] ?? category(strength));
  return `${kind}, ${windMph(windKt)} mph`;
}

/** For a storm that is forecast to become more than it is. */
export function peakSentence(
  storm: Pick<Storm, 'trackPoints' | 'windKt'>,
  reader: Reader,
): string | undefined {
  const peak = peakAhead(storm, reader.now);
  return (
    peak &&
    stormStrings[reader.language].peak(forecastStrength(peak, reader.language), formatHour(peak.time, reader))
  );
}

/** "Up to Category 3, 125 mph": the stronger of the forecasts on either side of a passage. */
export function passingStrength(
  { fromKt, toKt, isPostTropical }: PassingStrength,
  language: Language,
): string {
  const strongest = forecastStrength({ windKt: Math.max(fromKt, toKt), isPostTropical }, language);
  return fromKt === toKt ? strongest : stormImpactStrings[language].upTo(strongest);
}

/** Nearer than this, a distance and a side would claim more than a track knows. */
const VERY_CLOSE_KM = 16;

/** How near the centre comes and when, and what that strength does not mean. */
export function passingSentences(
  { fromKt, toKt }: PassingStrength,
  { distanceKm, bearingDegrees, time, when }: ClosestApproach,
  reader: Reader,
): string[] {
  const t = stormImpactStrings[reader.language];
  const where = [
    formatMiles(distanceKm),
    formatDirection(bearingDegrees, reader),
    formatHour(time, reader),
  ] as const;
  if (distanceKm < VERY_CLOSE_KM) return [t.passesOver(where[2])];
  if (when === 'beyond_forecast') return [t.stillComing(...where)];
  const isWeakening = strengthOf(toKt) < strengthOf(fromKt);
  return [t.passes(...where), isWeakening ? t.weakensTo(windMph(toKt)) : t.nearCenterOnly];
}

/** "between Thu 8 PM and Fri 8 AM EDT". */
export function arrivalSpan({ after, before }: ArrivalWindow, reader: Reader): string {
  const t = stormImpactStrings[reader.language];
  const last = formatHour((before ?? after)!, reader, { zone: true });
  if (after && before) return t.between(formatHour(after, reader), last);
  return before ? t.before(last) : t.after(last);
}

/** "Northeast at 16 mph". */
export function stormMovement(
  { motion, isStationary }: Pick<Storm, 'motion' | 'isStationary'>,
  language: Language,
): string {
  const { moving, stationary, movementUnknown } = stormStrings[language];
  if (!motion) return isStationary ? stationary : movementUnknown;
  const direction = formatDirection(motion.towardDegrees, { language });
  return moving(direction[0]!.toUpperCase() + direction.slice(1), motion.speedMph);
}

/** "Thu 3 AM": the hour in which a time falls. Minutes would claim more than a forecast knows. */
export function formatHour(time: string, reader: Reader, { zone = false } = {}): string {
  const hour = floorTo(Date.parse(time), HOUR);
  // Many read "Fri 12 AM" as Friday night, and would be a day late.
  const isMidnight = formatClock(hour, reader) === '12:00 AM';
  return formatWhen(isMidnight ? hour - HOUR : hour, reader, { zone }).replace(':00', '');
}

/** The one line that answers "what does it mean for this place?". */
export function impactAnswer(
  impact: Pick<StormImpact, 'phase' | 'prepareBy'> | null,
  reader: Reader,
): string {
  const { noForecast, finishBy, phases } = stormImpactStrings[reader.language];
  if (!impact) return noForecast;
  if (impact.phase !== 'prepare') return phases[impact.phase];
  return finishBy(formatHour(impact.prepareBy!, reader, { zone: true }));
}

/** What to do about it. */
export function impactAdvice(impact: Pick<StormImpact, 'phase'> | null, language: Language): string {
  const { advice, noForecastAdvice } = stormImpactStrings[language];
  if (!impact) return noForecastAdvice;
  return advice[impact.phase === 'shelter' ? 'winds' : impact.phase];
}

/** When storm winds may come, for as long as there is still time to prepare. The center's word goes before ours. */
export function windOutlook(
  impact: Pick<StormImpact, 'prepareBy' | 'winds' | 'arrival' | 'phase' | 'closestApproach'>,
  reader: Reader,
): string | undefined {
  const { prepareBy, winds } = impact;
  if (!prepareBy) return undefined;
  const { windsAround, nearMiss, mostLikelyBegin } = stormImpactStrings[reader.language];
  const official = arrivalAhead(impact)?.mostLikely;
  if (official) return mostLikelyBegin(arrivalSpan(official, reader));
  return winds[34] ? windsAround(formatHour(winds[34].from, reader)) : nearMiss;
}

/** ["15 mph stronger", "20 mi closer", "3 hr sooner"], without what has not changed. */
export function changePhrases(
  { strongerMph, closerKm, soonerHours }: ForecastChange,
  language: Language,
): string[] {
  const { stronger, weaker, closer, farther, sooner, later } = stormImpactStrings[language];
  return [
    strongerMph && (strongerMph > 0 ? stronger : weaker)(Math.abs(strongerMph)),
    closerKm && (closerKm > 0 ? closer : farther)(formatMiles(Math.abs(closerKm))),
    soonerHours && (soonerHours > 0 ? sooner : later)(formatSpan(Math.abs(soonerHours) * HOUR, { language })),
  ].filter((phrase) => typeof phrase === 'string');
}

/** "under 5%", "60–70%" or "over 90%". */
export function chanceBand({ from, to }: ChanceBand, language: Language): string {
  const t = stormImpactStrings[language];
  if (from === 0) return t.under(to);
  return to === 100 ? t.over(from) : `${from}–${to}%`;
}
