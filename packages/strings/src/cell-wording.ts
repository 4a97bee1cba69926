import type { StormCell } from '@storm/core/cells/cell';
import { arrivalAt, courseOf, roughMinutes, type Arrival } from '@storm/core/cells/path';
import { isStrong } from '@storm/core/cells/signs';
import type { LatLon } from '@storm/core/geo/point';
import type { Language } from '@storm/core/language';
import { knotsToMph } from '@storm/core/units';
import { cellStrings } from './cells.ts';
import { formatDirection, type Reader } from './format.ts';

/** It is called a thunderstorm only when its lightning has been counted. */
export function cellName(cell: StormCell, language: Language): string {
  const { names } = cellStrings[language];
  if (isStrong(cell)) return names.strong;
  return cell.flashesPerMinute ? names.thunderstorm : names.shower;
}

/** "Moving northeast at 25 mph". */
export function cellMovement(cell: StormCell, language: Language): string {
  const { moving, still, noMotion } = cellStrings[language];
  const course = courseOf(cell);
  if (!course) return cell.motion ? still : noMotion;
  return moving(formatDirection(course.headingDegrees, { language }), Math.round(knotsToMph(course.speedKt)));
}

/** "Reaches Tampa in about 20 minutes". */
export function cellArrival(
  cell: StormCell,
  place: LatLon & { name: string },
  { language, now }: Reader,
): string {
  const { reaches, over, misses, mayReach } = cellStrings[language];
  const arrivesAt = arrivalAt(cell, place, now);
  if (arrivesAt === undefined) return cell.motion ? misses(place.name) : mayReach(place.name);
  return arrivesAt > now ? reaches(place.name, roughMinutes(arrivesAt - now)) : over(place.name);
}

/** "Strong storm in about 20 minutes". */
export function cellDue({ cell, arrivesAt }: Arrival, { language, now }: Reader): string {
  const { arrivesIn, overhead } = cellStrings[language];
  const name = cellName(cell, language);
  return arrivesAt > now ? arrivesIn(name, roughMinutes(arrivesAt - now)) : overhead(name);
}
