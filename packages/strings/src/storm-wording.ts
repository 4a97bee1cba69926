import type { Language } from '@storm/core/language';
import type { ForecastChange, StormImpact } from '@storm/core/storms/impact';
import type { Outlook, Storm } from '@storm/core/storms/storm';
import { floorTo, HOUR } from '@storm/core/time';
import { formatClock, formatDirection, formatMiles, formatSpan, formatWhen, type Reader } from './format.ts';
import { stormImpactStrings } from './storm-impact.ts';
import { stormStrings } from './storms.ts';

/** In season an outlook comes every six hours. The last one of November stays in the feed all winter. */
const OUTLOOK_LASTS_MS = 12 * HOUR;

/** "Hurricane Milton". */
export function stormTitle(
  { classification, name }: Pick<Storm, 'classification' | 'name'>,
  language: Language,
): string {
  return `${stormStrings[language].classes[classification]} ${name}`;
}

/** "Category 4, 155 mph", or only the speed. */
export function stormStrength(
  { category, windMph }: Pick<Storm, 'category' | 'windMph'>,
  language: Language,
): string {
  return `${category ? `${stormStrings[language].category(category)}, ` : ''}${windMph} mph`;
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

/** When storm winds may come, for as long as there is still time to prepare. */
export function windOutlook(
  { prepareBy, winds }: Pick<StormImpact, 'prepareBy' | 'winds'>,
  reader: Reader,
): string | undefined {
  if (!prepareBy) return undefined;
  const { windsAround, nearMiss } = stormImpactStrings[reader.language];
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

/** One line on what may form. It claims a quiet week only while the outlook is current and says so itself. */
export function outlookSummary({ disturbances, text, issuedAt }: Outlook, reader: Reader): string {
  const { areasToWatch, nothingForming, asOf } = stormStrings[reader.language];
  const percents = disturbances.flatMap(({ chances }) => chances.map(({ percent }) => percent));
  const isCurrent = reader.now - Date.parse(issuedAt) < OUTLOOK_LASTS_MS;
  if (isCurrent && percents.length) return areasToWatch(disturbances.length, Math.max(...percents));
  if (isCurrent && /formation\s+is\s+not\s+expected/.test(text)) return nothingForming;
  return asOf(formatWhen(issuedAt, reader));
}
