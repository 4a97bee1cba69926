// One record of the weather service's list. Whatever it lacks is made up for from its codes, where they allow.
import { DamageThreat } from '@storm/core/alerts/alert';
import { hazardsIn } from '@storm/core/alerts/classify';
import { z } from 'zod';
import { CapSeverity, CapText, hasOffset, isForReal, readTimes, referencedIds } from '../../formats/cap.ts';
import { AnyArea } from '../../formats/nws/area.ts';
import { digestOf } from '../../runtime/digest.ts';
import { zoneOfCode, type ZoneKey } from '../../zones/zone.ts';
import { isLeftOut } from '../civil.ts';
import { eventOfCodes } from '../event-codes.ts';
import { areaOfCodes, toMessage, type Message, type Series } from '../message.ts';
import { MOST_POINTS } from '../polygon.ts';
import { UnreadableError } from '../unread.ts';
import { readMotion } from './motion.ts';
import { readVtec, type Vtec } from './vtec.ts';

const Codes = z.array(z.string()).catch([]);

function numbersIn(value: unknown): number {
  if (typeof value !== 'object' || !value) return 1;
  return (Array.isArray(value) ? value : Object.values(value)).reduce(
    (sum: number, item) => sum + numbersIn(item),
    0,
  );
}

// Nearly every field has been seen null or missing.
const Feature = z.object({
  id: CapText,
  // Checking a polygon copies it, so one that is far too long is refused first.
  geometry: z
    .preprocess(
      (given) => (numbersIn(given) > 4 * MOST_POINTS ? null : given),
      AnyArea.nullable().catch(null),
    )
    .catch(null),
  properties: z.object({
    id: CapText,
    event: CapText,
    status: CapText,
    messageType: CapText,
    severity: CapSeverity,
    response: CapText,
    sent: CapText,
    effective: CapText,
    onset: CapText,
    expires: CapText,
    ends: CapText,
    senderName: CapText,
    headline: CapText,
    description: CapText,
    instruction: CapText,
    areaDesc: CapText,
    geocode: z.object({ UGC: Codes, SAME: Codes }).catch({ UGC: [], SAME: [] }),
    affectedZones: Codes,
    references: z.array(z.object({ identifier: z.string() })).catch([]),
    eventCode: z.object({ SAME: Codes }).catch({ SAME: [] }),
    parameters: z.record(z.string(), Codes).catch({}),
  }),
});
type Properties = z.infer<typeof Feature>['properties'];

const DAMAGE_TAGS = ['tornadoDamageThreat', 'thunderstormDamageThreat', 'flashFloodDamageThreat'];
/** These can be about anything, and an office can have several at once. */
const ON_ANY_SUBJECT = /^(Special|Marine) Weather Statement$/;

function zonesOf({ geocode, affectedZones }: Properties): ZoneKey[] {
  const linked = affectedZones.flatMap(
    (url) => /(forecast|county|fire)\/[A-Z]{3}\d{3}$/.exec(url)?.[0] ?? [],
  );
  // Only the link tells a fire zone from the forecast zone with the same code.
  const coded = geocode.UGC.flatMap((code): ZoneKey[] | ZoneKey =>
    linked.includes(`fire/${code}`) ? `fire/${code}` : (zoneOfCode(code) ?? []),
  );
  return coded.length ? coded : (linked as ZoneKey[]);
}

/** A reissue rewords its headline, but keeps to the same hazards. */
function subjectOf({ parameters, description }: Properties): string {
  const words = parameters.NWSheadline?.[0] ?? description.slice(0, 200);
  return hazardsIn(words).join('.') || digestOf(words);
}

function seriesOf(given: Properties, vtec: Vtec | undefined, isReissued: boolean): Series {
  if (vtec) return { kind: 'numbered', name: vtec.name, isNew: vtec.isNew };
  if (!isReissued) return { kind: 'single' };
  const office = given.parameters.WMOidentifier?.[0]?.split(' ')[1] ?? given.senderName;
  const subject = ON_ANY_SUBJECT.test(given.event) ? [subjectOf(given)] : [];
  return { kind: 'reissued', name: [office, given.event, ...subject].join('.').replace(/[^\w.]+/g, '-') };
}

function timesOf(given: Properties, vtec: Vtec | undefined) {
  const [issued, effective, onset, due, stated] = readTimes(
    given.sent,
    given.effective,
    given.onset,
    given.expires,
    given.ends,
  );
  const sent = issued ?? effective ?? vtec?.startsAt;
  const coded = vtec?.isTropical ? undefined : vtec?.endsAt;
  const ends = hasOffset(given.ends) ? stated : (coded ?? stated);
  const untilFurtherNotice = !ends && !!vtec;
  // The record's `expires` is when the message is due for renewal. The hazard can outlast it.
  const expires = ends ?? due ?? (untilFurtherNotice ? sent : undefined);
  if (!sent || !expires) return undefined;
  return {
    sent,
    effective: effective ?? sent,
    onset: onset && (untilFurtherNotice || onset < expires) ? onset : null,
    expires,
    untilFurtherNotice,
  };
}

/** Undefined for a test or a search for a person. */
export function readFeature(raw: unknown): Message | undefined {
  const { geometry, properties: given, id: address } = Feature.parse(raw);
  const { parameters, eventCode } = given;
  const vtec = readVtec(parameters.VTEC?.[0]);
  // A tsunami test has the real event's name and severity.
  if (!isForReal(given.status) || vtec?.isOperational === false) return undefined;
  const isCivil = !vtec && (parameters['EAS-ORG']?.[0] ?? 'WXR') !== 'WXR';
  const coding = {
    codes: eventCode.SAME,
    responses: given.response ? [given.response] : [],
    phoneTexts: [...(parameters.CMAMtext ?? []), ...(parameters.CMAMlongtext ?? [])],
  };
  if (!vtec && isLeftOut(given, coding)) return undefined;

  const id = given.id || address.split('/').at(-1) || digestOf(JSON.stringify(given));
  const event = given.event || eventOfCodes([vtec?.code ?? '', ...eventCode.SAME]);
  const times = timesOf(given, vtec);
  const area = { zones: zonesOf(given), countyCodes: given.geocode.SAME };
  if (!event || !times)
    throw new UnreadableError(`an alert lacks its ${event ? 'times' : 'name'}`, { id, ...areaOfCodes(area) });
  const damageTag = DAMAGE_TAGS.map((tag) => parameters[tag]?.[0]).find(Boolean);
  // "Will expire at 5:00" is sent up to half an hour before.
  const isLast = vtec?.ends === 'expired' && !times.untilFurtherNotice && times.expires > times.sent;

  return toMessage({
    alert: {
      id,
      event,
      severity: given.severity,
      damageThreat: DamageThreat.safeParse(damageTag?.toLowerCase()).data ?? null,
      source: isCivil ? 'emergency_mgmt' : 'nws',
      senderName: given.senderName,
      headline: given.headline || event,
      description: given.description,
      instruction: given.instruction || null,
      spanish: null,
      ...times,
      areaDesc: given.areaDesc,
      geometry,
      motion: readMotion(parameters.eventMotionDescription?.[0]),
    },
    // A statement with a polygon is about one storm, and an office can have several of those at once.
    series: seriesOf(given, vtec, !isCivil && !geometry),
    // Cancels and upgrades are often typed "Alert", so the VTEC action comes first.
    ends: isLast ? null : (vtec?.ends ?? (given.messageType === 'Cancel' ? 'cancelled' : null)),
    references: [
      ...given.references.map(({ identifier }) => identifier),
      // Numbered events list hundreds of these, and their number already links them.
      ...(vtec ? [] : referencedIds(parameters.expiredReferences?.[0] ?? '')),
    ],
    ...area,
    ...(isLast && { isLast }),
    ...(isCivil && { coding }),
  });
}
