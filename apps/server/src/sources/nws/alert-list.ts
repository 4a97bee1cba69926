import { DamageThreat } from '@storm/core/alerts/alert';
import { z } from 'zod';
import { isLeftOut } from '../../alerts/civil.ts';
import { toMessage, type Message, type Series } from '../../alerts/message.ts';
import type { ZoneKey } from '../../zones/zone.ts';
import { CapSeverity, CapText, CapTime, referencedIds } from '../cap.ts';
import { convertEach } from '../source.ts';
import { parseReply } from './api.ts';
import { AnyArea } from './area.ts';
import { readMotion } from './motion.ts';
import { readVtec, type Vtec } from './vtec.ts';

const Codes = z.array(z.string()).catch([]);
const OptionalTime = CapTime.nullable().catch(null);

// Only what an alert cannot be shown without is required. Nearly every field has been seen null or missing.
const Feature = z.object({
  id: z.string().optional(),
  // An unusable polygon leaves the zones to match by.
  geometry: AnyArea.nullable().catch(null),
  properties: z.object({
    id: z.string().optional(),
    event: z.string().trim().min(1),
    status: z.string().default('Actual'),
    messageType: CapText,
    severity: CapSeverity,
    response: CapText,
    sent: OptionalTime,
    effective: OptionalTime,
    onset: OptionalTime,
    expires: OptionalTime,
    ends: OptionalTime,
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

const List = z.object({ features: z.array(z.unknown()), updated: OptionalTime });

export interface AlertList {
  /** When the weather service built the list. */
  updated: number | null;
  messages: Message[];
  rejected: string[];
}

const DAMAGE_TAGS = ['tornadoDamageThreat', 'thunderstormDamageThreat', 'flashFloodDamageThreat'];

function zonesOf({ geocode, affectedZones }: Properties): ZoneKey[] {
  const linked = affectedZones.flatMap(
    (url) => /(forecast|county|fire)\/[A-Z]{3}\d{3}$/.exec(url)?.[0] ?? [],
  );
  // Only the link tells a fire zone from the forecast zone with the same code.
  const keyOf = (code: string): ZoneKey =>
    `${code[2] === 'C' ? 'county' : linked.includes(`fire/${code}`) ? 'fire' : 'forecast'}/${code}`;
  const codes = geocode.UGC.filter((code) => /^[A-Z]{2}[CZ]\d{3}$/.test(code));
  return codes.length ? codes.map(keyOf) : (linked as ZoneKey[]);
}

function seriesOf(
  { event, parameters, senderName }: Properties,
  vtec: Vtec | undefined,
  isReissued: boolean,
): Series {
  if (vtec) return { kind: 'numbered', name: vtec.name, isNew: vtec.isNew };
  if (!isReissued) return { kind: 'single' };
  const office = parameters.WMOidentifier?.[0]?.split(' ')[1] ?? senderName;
  return { kind: 'reissued', name: `${office}.${event}`.replace(/[^\w.]+/g, '-') };
}

function readFeature(raw: unknown): Message | undefined {
  const { geometry, properties: given, id: address } = Feature.parse(raw);
  const { event, parameters, eventCode } = given;
  const vtec = readVtec(parameters.VTEC?.[0]);
  // A tsunami test has the real event's name and severity.
  if (given.status !== 'Actual' || vtec?.isOperational === false) return undefined;
  const isCivil = !vtec && (parameters['EAS-ORG']?.[0] ?? 'WXR') !== 'WXR';
  const coding = {
    codes: eventCode.SAME,
    responses: given.response ? [given.response] : [],
    phoneTexts: [...(parameters.CMAMtext ?? []), ...(parameters.CMAMlongtext ?? [])],
  };
  if (!vtec && isLeftOut(given, coding)) return undefined;

  const id = given.id ?? address?.split('/').at(-1);
  const sent = given.sent ?? given.effective;
  // `expires` is when the message is due for renewal. The hazard can outlast it.
  const expires = given.ends ?? given.expires;
  if (!id || !sent || !expires) throw new Error(`a ${event} lacks its id or its times`);
  const untilFurtherNotice = !given.ends && !!vtec && (vtec.isOpenEnded || vtec.isTropical);
  const damageTag = DAMAGE_TAGS.map((tag) => parameters[tag]?.[0]).find(Boolean);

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
      sent,
      effective: given.effective ?? sent,
      onset: given.onset && (untilFurtherNotice || given.onset < expires) ? given.onset : null,
      expires,
      untilFurtherNotice,
      areaDesc: given.areaDesc,
      geometry,
      motion: readMotion(parameters.eventMotionDescription?.[0]),
    },
    // A statement with a polygon is about one storm, and an office can have several of those at once.
    series: seriesOf(given, vtec, !isCivil && !geometry),
    // Cancels and upgrades are often typed "Alert", so the VTEC action comes first.
    ends: vtec?.ends ?? (given.messageType === 'Cancel' ? 'cancelled' : null),
    references: [
      ...given.references.map(({ identifier }) => identifier),
      // Numbered events list hundreds of these, and their number already links them.
      ...(vtec ? [] : referencedIds(parameters.expiredReferences?.[0] ?? '')),
    ],
    zones: zonesOf(given),
    ...(isCivil && { coding }),
    countyCodes: given.geocode.SAME,
    codedAsEvacuation: eventCode.SAME.includes('EVI') || given.response === 'Evacuate',
  });
}

export function readAlertList(reply: Uint8Array): AlertList {
  const list = List.safeParse(parseReply(reply));
  if (!list.success) throw new Error('api.weather.gov sent something other than a list of alerts');
  const { features, updated } = list.data;
  const rejected: string[] = [];
  const messages = convertEach(features, readFeature, (reason) => void rejected.push(reason));
  // If the format has changed, an empty list would read as an all-clear.
  if (rejected.length && !messages.length) throw new Error(`no alert could be read (${rejected[0]})`);
  return { updated: updated ? Date.parse(updated) : null, messages, rejected };
}
