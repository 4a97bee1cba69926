import type { AlertText } from '@storm/core/alerts/alert';
import { groupBy } from '@storm/core/group-by';
import { DAY, toInstant } from '@storm/core/time';
import { isForReal, readTimes, referencedIds } from '../../formats/cap.ts';
import { digestOf } from '../../runtime/digest.ts';
import { zoneOfCode } from '../../zones/zone.ts';
import { isLeftOut } from '../civil.ts';
import { eventOfCodes } from '../event-codes.ts';
import { areaOfCodes, toMessage, type Message } from '../message.ts';
import { UnreadableError } from '../unread.ts';
import { areaDescOf, geocodesOf, geometryOf, Info, valuesOf, type CapAlert } from './cap-alert.ts';

/** An alert of its own, with the Spanish that goes with it. */
interface Block {
  info: Info;
  spanish: Info | undefined;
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

const shapesOf = ({ area }: Info): string =>
  JSON.stringify(area.map(({ polygon, circle, geocode }) => [polygon, circle, geocode]));

function blocksOf(infos: Info[]): Block[] {
  const english = infos.filter(({ language }) => /^(en|$)/i.test(language));
  const spanish = infos.filter(({ language }) => /^es/i.test(language));
  const own = english.length ? english : infos.filter(({ language }) => language === infos[0]!.language);
  if (own.length === 1) return [{ info: own[0]!, spanish: spanish[0] }];
  // Another block's words would be worse than English ones.
  const [ownByArea, spanishByArea] = [groupBy(own, shapesOf), groupBy(spanish, shapesOf)];
  return own.map((info) => {
    const [peers, twins] = [ownByArea.get(shapesOf(info))!, spanishByArea.get(shapesOf(info))];
    return { info, spanish: peers.length === twins?.length ? twins[peers.indexOf(info)] : undefined };
  });
}

function readBlock(alert: CapAlert, { info, spanish }: Block, number: number): Message | undefined {
  const codes = valuesOf(info.eventCode, 'SAME');
  const text = { ...textOf(info), event: info.event || (eventOfCodes(codes) ?? 'Civil Emergency Message') };
  const phoneTexts = ['CMAMtext', 'CMAMlongtext'].flatMap((name) => valuesOf(info.parameter, name));
  const coding = { codes, responses: info.responseType, phoneTexts };
  if (isLeftOut(text, coding)) return undefined;

  const identifier = alert.identifier || digestOf(JSON.stringify(alert));
  const id = number > 1 ? `${identifier}#${number}` : identifier;
  const isCancel = /^cancel$/i.test(alert.msgType);
  const [issued, effective, expires] = readTimes(alert.sent, info.effective, info.expires);
  const sent = issued ?? effective;
  const countyCodes = geocodesOf(info, 'SAME');
  const zones = countyCodes.length ? [] : geocodesOf(info, 'UGC').flatMap((code) => zoneOfCode(code) ?? []);
  if (!sent || !(isCancel || text.headline || text.description || text.instruction || codes.length)) {
    const clues = { id, expires, ...areaOfCodes({ zones, countyCodes }) };
    throw new UnreadableError(`an alert lacks its ${sent ? 'text' : 'time'}`, clues);
  }

  return toMessage({
    alert: {
      ...text,
      id,
      severity: info.severity,
      damageThreat: null,
      source: 'emergency_mgmt',
      senderName: info.senderName || alert.sender,
      spanish: spanish ? textOf(spanish) : null,
      sent,
      effective: effective ?? sent,
      onset: null,
      expires: expires ?? toInstant(Date.parse(sent) + DAY),
      untilFurtherNotice: false,
      areaDesc: areaDescOf(info),
      geometry: geometryOf(info),
      motion: null,
    },
    series: { kind: 'single' },
    ends: isCancel ? 'cancelled' : null,
    references: referencedIds(alert.references),
    zones,
    countyCodes,
    coding,
    ...(number > 1 && { block: { of: identifier, number } }),
  });
}

/** A reader for each block of a local authority's alert, so that a bad one does not cost the others. */
export function blockReadersOf(alert: CapAlert): (() => Message | undefined)[] {
  const isPublic = !/^(restricted|private)$/i.test(alert.scope) && !/^(ack|error)$/i.test(alert.msgType);
  if (!isPublic || !isForReal(alert.status)) return [];
  const blocks = blocksOf(alert.info.length ? alert.info : [Info.parse({})]);
  return blocks.map((block, index) => () => readBlock(alert, block, index + 1));
}
