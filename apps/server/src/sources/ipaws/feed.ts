import { isDeepStrictEqual } from 'node:util';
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

/** The blocks that are each an alert of their own, with the Spanish one that goes with each. */
function blocksOf(infos: Info[]): { info: Info; spanish: Info | undefined }[] {
  const english = infos.filter(({ language }) => /^(en|$)/i.test(language));
  const spanish = infos.filter(({ language }) => /^es/i.test(language));
  const own = english.length ? english : infos.filter(({ language }) => language === infos[0]!.language);
  const shapesOf = ({ area }: Info): unknown =>
    area.map(({ polygon, circle, geocode }) => [polygon, circle, geocode]);
  const isAlike = (a: Info, b: Info): boolean => isDeepStrictEqual(shapesOf(a), shapesOf(b));
  return own.map((info) => {
    if (own.length === 1) return { info, spanish: spanish[0] };
    // Another area's words would be worse than English ones.
    const [peers, twins] = [own, spanish].map((blocks) => blocks.filter((other) => isAlike(other, info)));
    return { info, spanish: peers!.length === twins!.length ? twins![peers!.indexOf(info)] : undefined };
  });
}

function readAlert(raw: unknown): Message[] | undefined {
  const alert = Alert.parse(raw);
  const { sender, status, msgType, scope, info: infos } = alert;
  const isPublic = status === 'Actual' && ['Public', ''].includes(scope);
  if (!isPublic || sender === WEATHER_SERVICE || !['Alert', 'Update', 'Cancel'].includes(msgType))
    return undefined;
  if (!infos.length && msgType !== 'Cancel') throw new Error('an alert has no text');

  const blocks = blocksOf(infos.length ? infos : [Info.parse({})]);
  return blocks.flatMap(({ info, spanish }, index) => readBlock(alert, info, spanish, index + 1) ?? []);
}

function readBlock(
  alert: z.infer<typeof Alert>,
  info: Info,
  spanish: Info | undefined,
  number: number,
): Message | undefined {
  const { identifier, sender, sent, msgType, references } = alert;
  const text = { ...textOf(info), event: info.event || 'Civil Emergency Message' };
  const codes = valuesOf(info.eventCode, 'SAME');
  const phoneTexts = ['CMAMtext', 'CMAMlongtext'].flatMap((name) => valuesOf(info.parameter, name));
  const coding = { codes, responses: info.responseType, phoneTexts };
  if (isLeftOut(text, coding)) return undefined;

  return toMessage({
    alert: {
      ...text,
      id: number > 1 ? `${identifier}#${number}` : identifier,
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
    coding,
    ...(number > 1 && { block: { of: identifier, number } }),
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
  return { messages: messages.flat(), rejected };
}
