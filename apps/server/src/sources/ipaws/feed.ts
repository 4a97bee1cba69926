import type { AlertText } from '@storm/core/alerts/alert';
import { toPosition, type Area, type Position } from '@storm/core/geo/geometry';
import { LatLon, travel } from '@storm/core/geo/point';
import { DAY, toInstant } from '@storm/core/time';
import { z } from 'zod';
import { isLeftOut } from '../../alerts/civil.ts';
import { toMessage, type Message } from '../../alerts/message.ts';
import { CapSeverity, CapText, CapTime, referencedIds } from '../cap.ts';
import { convertEach } from '../source.ts';
import { readXml, repeated } from '../xml.ts';

const Pairs = repeated(z.object({ valueName: CapText, value: CapText }).catch({ valueName: '', value: '' }));

const Info = z.object({
  language: CapText,
  event: CapText,
  responseType: repeated(CapText),
  severity: CapSeverity,
  eventCode: Pairs,
  effective: CapTime.optional().catch(undefined),
  expires: CapTime.optional().catch(undefined),
  senderName: CapText,
  headline: CapText,
  description: CapText,
  instruction: CapText,
  parameter: Pairs,
  area: repeated(
    z.object({ areaDesc: CapText, polygon: repeated(CapText), circle: repeated(CapText), geocode: Pairs }),
  ),
});
type Info = z.infer<typeof Info>;

const Alert = z.object({
  identifier: z.string().min(1),
  sender: CapText,
  sent: CapTime,
  status: z.string(),
  msgType: z.string(),
  scope: CapText,
  references: CapText,
  info: repeated(Info),
});

const Feed = z.object({ alerts: z.union([z.literal(''), z.object({ alert: repeated(z.unknown()) })]) });

/** Its messages reach us sooner through its own list. */
const WEATHER_SERVICE = 'w-nws.webmaster@noaa.gov';

const valuesOf = (pairs: z.infer<typeof Pairs>, name: string): string[] =>
  pairs.filter(({ valueName }) => valueName === name).map(({ value }) => value);

/** CAP writes latitude first. */
function readPoint(text: string): LatLon | undefined {
  const [lat, lon] = text.split(',').map(Number.parseFloat);
  return LatLon.safeParse({ lat, lon }).data;
}

function readPolygon(text: string): Position[] | undefined {
  const points = text.split(/\s+/).map(readPoint);
  return points.length >= 3 && points.every((point) => !!point) ? points.map(toPosition) : undefined;
}

function readCircle(text: string): Position[] | undefined {
  const [middle = '', radius] = text.split(/\s+/);
  const [centre, km] = [readPoint(middle), Number(radius)];
  if (!centre || !(km > 0)) return undefined;
  return Array.from({ length: 37 }, (_, step) => toPosition(travel(centre, (step * 10) % 360, km)));
}

/** Null if any part is unusable or missing: its counties then stand in, so that nobody is left out. */
function geometryOf({ area }: Info): Area | null {
  const parts = area.map(({ polygon, circle }) => [...polygon.map(readPolygon), ...circle.map(readCircle)]);
  const rings = parts.flatMap((part) => (part.length ? part : [undefined]));
  if (!rings.length || !rings.every((ring) => !!ring)) return null;
  return rings.length === 1
    ? { type: 'Polygon', coordinates: rings }
    : { type: 'MultiPolygon', coordinates: rings.map((ring) => [ring]) };
}

/** A message meant only for phones has its words in the parameters. */
function textOf({ event, headline, description, instruction, parameter }: Info): AlertText {
  const [[short = ''], [long]] = [valuesOf(parameter, 'CMAMtext'), valuesOf(parameter, 'CMAMlongtext')];
  return {
    headline: headline || short || event,
    description: description || long || short,
    instruction: instruction || null,
  };
}

function readAlert(raw: unknown): Message | undefined {
  const { identifier, sender, sent, status, msgType, scope, references, info: infos } = Alert.parse(raw);
  const isPublic = status === 'Actual' && ['Public', ''].includes(scope);
  if (!isPublic || sender === WEATHER_SERVICE || !['Alert', 'Update', 'Cancel'].includes(msgType))
    return undefined;
  if (!infos.length && msgType !== 'Cancel') throw new Error('an alert has no text');

  const info = infos.find(({ language }) => /^(en|$)/i.test(language)) ?? infos[0] ?? Info.parse({});
  const spanish = infos.find(({ language }) => /^es/i.test(language));
  const text = { ...textOf(info), event: info.event || 'Civil Emergency Message' };
  const codes = valuesOf(info.eventCode, 'SAME');
  if (isLeftOut(text, codes)) return undefined;

  return toMessage({
    alert: {
      ...text,
      id: identifier,
      severity: info.severity,
      damageThreat: null,
      source: 'emergency_mgmt',
      senderName: info.senderName || sender,
      spanish: spanish ? textOf(spanish) : null,
      sent,
      effective: info.effective ?? sent,
      onset: null,
      expires: info.expires ?? toInstant(Date.parse(sent) + DAY),
      untilFurtherNotice: false,
      areaDesc: info.area.map(({ areaDesc }) => areaDesc).join('; '),
      geometry: geometryOf(info),
      motion: null,
    },
    series: { kind: 'single' },
    ends: msgType === 'Cancel' ? 'cancelled' : null,
    references: referencedIds(references),
    zones: [],
    countyCodes: info.area.flatMap(({ geocode }) => valuesOf(geocode, 'SAME')),
    codedAsEvacuation: codes.includes('EVI') || info.responseType.includes('Evacuate'),
  });
}

export interface IpawsFeed {
  messages: Message[];
  rejected: string[];
}

export function readIpawsFeed(reply: Uint8Array): IpawsFeed {
  const feed = Feed.safeParse(readXml(new TextDecoder().decode(reply)));
  if (!feed.success) throw new Error('apps.fema.gov sent something other than a list of alerts');
  const rejected: string[] = [];
  const { alerts } = feed.data;
  const messages = convertEach(alerts ? alerts.alert : [], readAlert, (reason) => void rejected.push(reason));
  return { messages, rejected };
}
