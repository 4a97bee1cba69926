// A place's zone, surge result, shelters and routes in words, for the app and for the text page.
import type { NearRoute, Shelter } from '@storm/core/evac/features';
import type { CoastSurge, SurgeAnswer, ZoneAnswer } from '@storm/core/evac/findings';
import { shelterState } from '@storm/core/evac/shelters';
import { peakAt } from '@storm/core/evac/surge';
import type { Language } from '@storm/core/language';
import type { Situation } from '@storm/core/situation/situation';
import { evacuationAdviceStrings } from './evacuation-advice.ts';
import { evacuationFactStrings } from './evacuation-facts.ts';
import { evacuationStrings } from './evacuation.ts';
import { formatAge, formatMiles, formatWhen, type Reader } from './format.ts';

export interface Fact {
  label: string;
  value: string;
  details: string[];
}

export function formatFeet({ lowFt, highFt }: Pick<CoastSurge, 'lowFt' | 'highFt'>): string {
  return lowFt === highFt ? `${highFt} ft` : `${lowFt}-${highFt} ft`;
}

const present = (lines: (string | false | undefined)[]): string[] =>
  lines.filter((line): line is string => !!line);

/** Null is a city's centre. */
export function phraseZone(zone: ZoneAnswer | null, language: Language): Fact {
  const t = evacuationFactStrings[language];
  if (!zone) return { label: t.zoneLabel, value: t.zoneResults.city, details: [t.zoneOfCity] };
  const source = zone.because
    ? t.zoneUnknown[zone.because]
    : zone.result === 'in'
      ? t.zoneSource
      : t.zoneGaps;
  return {
    label: t.zoneLabel,
    value: zone.result === 'in' ? t.zone(zone.zoneLetter ?? '') : t.zoneResults[zone.result],
    details: present([zone.edgeOf && t.zoneEdge(zone.edgeOf), source]),
  };
}

export function phraseSurge(surge: SurgeAnswer, isCityCentre: boolean, language: Language): Fact {
  const { result, decidedBy, forecast } = surge;
  const t = evacuationFactStrings[language];
  return {
    label: t.surgeLabel,
    value: t.surgeResults[result],
    details: present([
      result === 'in' ? decidedBy && t.surgeDecidedBy[decidedBy] : t.surgeDetails[result],
      forecast && !peakAt(surge) && t.surgeFarCoast(formatMiles(forecast.distanceKm)),
      forecast && t.surgeFeet(formatFeet(forecast), forecast.coast, forecast.stormName, forecast.advisory),
      isCityCentre && result === 'outside' && t.surgeOfCity,
    ]),
  };
}

/** What the zone means for another day. It has nothing to add once an order or the wind has decided. */
export function zoneAdvice(
  { zone, order, isTooLateToDrive }: Situation,
  language: Language,
): string | undefined {
  const t = evacuationAdviceStrings[language];
  if (!zone) return t.needsAddressAdvice;
  if (zone.result === 'unknown') return t.zoneUnknownAdvice;
  if (isTooLateToDrive || order.result === 'mandatory') return undefined;
  return zone.result === 'in' ? t.inZoneAdvice : t.outsideZonesAdvice;
}

/** For a household that is, or may be, in a home that stands up to no hurricane. */
export function weakHomeAdvice(
  { household: { home }, surge, order, isTooLateToDrive }: Situation,
  language: Language,
): { title: string; detail: string } | undefined {
  const t = evacuationAdviceStrings[language];
  if (home === 'house' || home === 'apartment') return undefined;
  if (isTooLateToDrive) return { title: t.homeTitle, detail: t.homeTooLateAdvice };
  if (order.result === 'mandatory') return undefined;
  return { title: t.homeTitle, detail: surge.result === 'in' ? t.homeSurgeAdvice : t.homeAdvice };
}

const reporter = (source: string, name: string | undefined): string =>
  name ? `${source} (${name})` : source;

/** "Open" with "Reported by FEMA 4 min ago", or "Not announced open" with "Do not go until it is announced open". */
export function phraseShelter(shelter: Shelter, reader: Reader): { status: string; detail: string } {
  const t = evacuationStrings[reader.language];
  const { statusBy, setBy, updatedAt } = shelter;
  const state = shelterState(shelter, reader.now);
  const reported = statusBy
    ? t.reportedBy(reporter(t.statusBy[statusBy], setBy), formatAge(updatedAt, reader))
    : t.doNotGo;
  return {
    status: t.shelterStates[state],
    detail: state === 'was-open' ? t.wasOpen(formatWhen(updatedAt, reader)) : reported,
  };
}

/** "No closure reported" is said only while the road feeds are current. */
export function phraseRoute(
  { status, closure, setBy, updatedAt }: Pick<NearRoute, 'status' | 'closure' | 'setBy' | 'updatedAt'>,
  areClosuresCurrent: boolean,
  reader: Reader,
): { status: string; detail: string | undefined } {
  const t = evacuationStrings[reader.language];
  if (status === 'unknown')
    return { status: t.routeStates[areClosuresCurrent ? 'unknown' : 'unchecked'], detail: undefined };
  const detail = closure
    ? `${closure.description} (${formatAge(closure.updatedAt, reader)})`
    : t.reportedBy(reporter(t.statusBy.storm_center, setBy), formatAge(updatedAt, reader));
  return { status: t.routeStates[status], detail };
}

/** What comes before any directions. A tornado is soon over, and "too late" would keep people from leaving after it. */
export function driveCaution(situation: Situation, language: Language): string | undefined {
  const { isTooLateToDrive, action, areWindsHere, order } = situation;
  const t = evacuationStrings[language];
  const isToldToStay = order.shelter?.isCertain && !order.shelter.standing.order.isIncident;
  if (!isTooLateToDrive) return undefined;
  return action === 'take-cover' && !areWindsHere && !isToldToStay ? t.coverFirst : t.driveCaution;
}
