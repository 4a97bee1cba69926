// The plain answer in words, for the app and for the text page.
import type { NearRoute, Shelter } from '@storm/core/evac/features';
import type { PlainAnswer, StandingOrder } from '@storm/core/evac/plain-answer';
import type { CoastSurge, SurgeAnswer, ZoneAnswer } from '@storm/core/evac/report';
import { shelterState } from '@storm/core/evac/shelters';
import { peakAt } from '@storm/core/evac/surge';
import type { Language } from '@storm/core/language';
import type { Situation } from '@storm/core/situation/situation';
import { eventName } from './alert-events.ts';
import { evacuationFactStrings } from './evacuation-facts.ts';
import { evacuationVerdictStrings } from './evacuation-verdicts.ts';
import { evacuationStrings } from './evacuation.ts';
import { formatAge, formatMiles, formatWhen, type Reader } from './format.ts';
import { formatHour } from './storm-wording.ts';

export interface Fact {
  label: string;
  value: string;
  details: string[];
}

/** An official's own words, untranslated. */
export interface Quote {
  title: string;
  text: string;
  language: Language;
  byline: string;
}

export interface PhrasedAnswer {
  headline: string;
  /** The warnings' own action lines, in English. */
  calls: Quote[];
  advice: string[];
  deadline: string | undefined;
  orders: Quote[];
  /** Always shown, because a list of orders is never known to be whole. */
  ordersNote: string;
  zone: Fact;
  surge: Fact;
  home: { title: string; advice: string };
}

export function formatFeet({ lowFt, highFt }: Pick<CoastSurge, 'lowFt' | 'highFt'>): string {
  return lowFt === highFt ? `${highFt} ft` : `${lowFt}-${highFt} ft`;
}

const present = (lines: (string | false | undefined)[]): string[] =>
  lines.filter((line): line is string => !!line);

function headlineAndAdvice({ verdict, zone, county, surge }: PlainAnswer, language: Language): string[] {
  const t = evacuationVerdictStrings[language];
  const name = zone?.zoneLetter ?? '';
  switch (verdict) {
    case 'too-late':
      return present([t.tooLate, t.tooLateAdvice, surge.result === 'in' && t.risingWater, t.call911]);
    case 'take-cover':
      return [t.takeCover, t.takeCoverAdvice];
    case 'order-names-zone':
      return [t.orderNamesZone(name), t.orderNamesZoneAdvice];
    case 'order-in-county':
      return [county ? t.orderInCounty(county) : t.orderNearby, t.orderAdvice];
    case 'in-surge-area':
      return [t.inSurgeArea, t.inSurgeAreaAdvice];
    case 'needs-address':
      return [t.needsAddress, t.needsAddressAdvice];
    case 'in-zone':
      return [t.inZone(name), t.inZoneAdvice];
    case 'outside-zones':
      return [t.outsideZones, t.outsideZonesAdvice];
    case 'zone-unknown':
      return [t.zoneUnknown, t.zoneUnknownAdvice];
  }
}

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
  const t = evacuationVerdictStrings[language];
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
  const t = evacuationVerdictStrings[language];
  if (home === 'house' || home === 'apartment') return undefined;
  if (isTooLateToDrive) return { title: t.homeTitle, detail: t.homeTooLateAdvice };
  if (order.result === 'mandatory') return undefined;
  return { title: t.homeTitle, detail: surge.result === 'in' ? t.homeSurgeAdvice : t.homeAdvice };
}

function quoteOrder(order: StandingOrder, reader: Reader): Quote {
  const t = evacuationFactStrings[reader.language];
  const spanish = reader.language === 'es' ? order.spanish : undefined;
  // Zones picked out of a message's words are not put in its title, where a slip would look official.
  const zones = order.kind && order.zones.length > 0 && t.zoneList(order.zones);
  const issued = t.issued(order.sender, formatWhen(order.issuedAt, reader, { zone: true }));
  return {
    title: present([t.orderKinds[order.lifts ? 'lifted' : (order.kind ?? 'unstated')], zones]).join(': '),
    text: spanish ?? order.text,
    language: spanish ? 'es' : 'en',
    byline: present([issued, order.hasExpired && t.notKnownLifted]).join(', '),
  };
}

function phraseDeadline({ deadline }: PlainAnswer, reader: Reader): string | undefined {
  const { finishBy, finishNow } = evacuationVerdictStrings[reader.language];
  if (!deadline) return undefined;
  if (deadline.hasPassed) return finishNow(deadline.stormName);
  return finishBy(deadline.stormName, formatHour(deadline.prepareBy, reader, { zone: true }));
}

/** Give the reader the place's own time zone. */
export function phraseAnswer(answer: PlainAnswer, reader: Reader): PhrasedAnswer {
  const { language } = reader;
  const [t, facts] = [evacuationVerdictStrings[language], evacuationFactStrings[language]];
  const [headline = '', ...advice] = headlineAndAdvice(answer, language);
  const homeAdvice = answer.surge.result === 'in' ? t.homeSurgeAdvice : t.homeAdvice;
  return {
    headline,
    calls: answer.shelterCalls
      .filter(({ lines }) => lines.length > 0)
      .map(({ event, senderName, lines }) => ({
        title: eventName({ event }, language),
        text: lines.join(' '),
        language: 'en',
        byline: senderName,
      })),
    advice: present([...advice, !answer.isTooLateToDrive && !answer.couldCheckDriving && t.drivingUnchecked]),
    deadline: phraseDeadline(answer, reader),
    orders: answer.orders.map((order) => quoteOrder(order, reader)),
    ordersNote: answer.couldCheckOrders ? facts.ordersIncomplete : facts.ordersUnchecked,
    zone: phraseZone(answer.zone, language),
    surge: phraseSurge(answer.surge, answer.zone === null, language),
    home: { title: t.homeTitle, advice: answer.isTooLateToDrive ? t.homeTooLateAdvice : homeAdvice },
  };
}

/** "Open" with "Reported by FEMA 4 min ago", or "Not announced open" with "Do not go until it is announced open". */
export function phraseShelter(shelter: Shelter, reader: Reader): { status: string; detail: string } {
  const t = evacuationStrings[reader.language];
  const { statusBy, updatedAt } = shelter;
  const state = shelterState(shelter, reader.now);
  const reported = statusBy ? t.reportedBy(t.statusBy[statusBy], formatAge(updatedAt, reader)) : t.doNotGo;
  return {
    status: t.shelterStates[state],
    detail: state === 'was-open' ? t.wasOpen(formatWhen(updatedAt, reader)) : reported,
  };
}

/** "No closure reported" is said only while the road feeds are current. */
export function phraseRoute(
  { status, closure, updatedAt }: Pick<NearRoute, 'status' | 'closure' | 'updatedAt'>,
  areClosuresCurrent: boolean,
  reader: Reader,
): { status: string; detail: string | undefined } {
  const t = evacuationStrings[reader.language];
  if (status === 'unknown')
    return { status: t.routeStates[areClosuresCurrent ? 'unknown' : 'unchecked'], detail: undefined };
  const detail = closure
    ? `${closure.description} (${formatAge(closure.updatedAt, reader)})`
    : t.reportedBy(t.statusBy.storm_center, formatAge(updatedAt, reader));
  return { status: t.routeStates[status], detail };
}
