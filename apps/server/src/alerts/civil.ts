// Local authorities write their messages freely and code them loosely, so their words have to be read.
import { isDeepStrictEqual } from 'node:util';
import type { AlertText } from '@storm/core/alerts/alert';
import { contains, pathsOf, toLatLon } from '@storm/core/geo/geometry';
import type { LocalMessage } from '@storm/core/orders/local-message';
import { shareAny } from '@storm/core/share-any';
import { MINUTE } from '@storm/core/time';
import { COUNTIES, countyByFips } from '@storm/florida/counties';
import { countyAt } from '@storm/florida/county-outlines';
import { floridaFipsOf } from '../zones/zone.ts';
import type { CapCodes, Message } from './message.ts';

type Worded = AlertText & { event: string };

const TEST_CODES = ['RWT', 'RMT', 'NPT', 'DMO', 'NMN'];
const SEARCH_CODES = ['CAE', 'MEP', 'BLU'];
const ABOUT_A_PERSON =
  /child abduction|\b(amber|silver|purple|blue|ashanti) alert|\bmissing(,| and| or|\/)? ?(endangered|persons?|child|adult|juvenile|teen|senior|elderly|man|woman|boy|girl|\d+.year)|endangered missing/i;
const A_TEST = /required (weekly|monthly) test|^test message|practice\/demo/i;

const OF_LEAVING = /\bevac|\bshelter|\b(must|to) leave\b|\bleave (now|immediately)|\bzones?\b/i;

/** Missing-person messages hold personal details and are not about the weather. One that may hold an order stays. */
export function isLeftOut(text: Worded, { codes, responses, phoneTexts }: CapCodes): boolean {
  const { event, headline, description, instruction } = text;
  if (codes.includes('EVI')) return false;
  if (shareAny(codes, TEST_CODES) || A_TEST.test(event)) return true;
  const isSearch =
    shareAny(codes, SEARCH_CODES) ||
    ABOUT_A_PERSON.test(`${event}\n${headline}\n${description.slice(0, 160)}`);
  return (
    isSearch &&
    !OF_LEAVING.test([event, headline, description, instruction, ...phoneTexts, ...responses].join('\n'))
  );
}

export const isLocal = ({ alert }: Message): boolean => alert.source === 'emergency_mgmt';

/** By its codes, or by its polygon if it has none. */
export function floridaCountiesOf({ counties, zones, alert: { geometry } }: Message): string[] {
  const coded = [...counties, ...zones.filter((zone) => zone.startsWith('county/FL')).map(floridaFipsOf)];
  if (coded.length || !geometry) return [...new Set(coded.filter((fips) => countyByFips(fips)))];
  const atCorners = new Set(
    pathsOf(geometry).flatMap((path) => path.map((corner) => countyAt(toLatLon(corner)))),
  );
  return COUNTIES.filter((county) => atCorners.has(county) || contains(geometry, county)).map(
    ({ fips }) => fips,
  );
}

export function toLocalMessage(message: Message, eventKey: string): LocalMessage {
  const { id, senderName, sent, expires, event, headline, description, instruction } = message.alert;
  const { spanish, areaDesc, geometry } = message.alert;
  return {
    id,
    eventKey,
    senderName,
    sent,
    expires,
    references: message.references,
    isCancel: !!message.ends,
    event,
    headline,
    description,
    instruction,
    ...(message.coding ?? { codes: [], responses: [], phoneTexts: [] }),
    spanish,
    areaDesc,
    counties: floridaCountiesOf(message),
    polygon: geometry,
  };
}

const RELAY_DELAY_MS = 30 * MINUTE;
const lettersOf = ({ description, headline }: AlertText): string =>
  (description || headline).toLowerCase().replace(/[^a-z\d]/g, '');

const areClose = (a: Message, b: Message): boolean =>
  Math.abs(Date.parse(a.alert.sent) - Date.parse(b.alert.sent)) <= RELAY_DELAY_MS;

const contentOf = ({ alert, counties, coding }: Message): unknown[] => [
  alert.event,
  alert.description,
  alert.instruction,
  alert.geometry,
  counties,
  coding,
];

/** A sender can send one message twice, under two ids. */
export function isRepeat(message: Message, earlier: Message): boolean {
  if (message.ends || earlier.ends || message.alert.headline !== earlier.alert.headline) return false;
  return areClose(message, earlier) && isDeepStrictEqual(contentOf(message), contentOf(earlier));
}

/** The weather service repeats local messages, under their own id or under a new one with a preface. */
export function isCopy(a: Message, b: Message): boolean {
  if (a.alert.id === b.alert.id) return true;
  if (!shareAny(a.counties, b.counties)) return false;
  if (!areClose(a, b)) return false;
  const [shorter, longer] = [lettersOf(a.alert), lettersOf(b.alert)].sort((x, y) => x.length - y.length);
  return shorter !== '' && longer!.endsWith(shorter!);
}
