import type { WarningAlert } from '@storm/core/alerts/alert';
import { classify, type Rank, type Unclassified } from '@storm/core/alerts/classify';
import type { EndReason } from '@storm/core/alerts/status';
import type { LocalMessage } from '@storm/core/orders/local-message';
import { COUNTIES } from '@storm/florida/counties';
import { digestOf } from '../runtime/digest.ts';
import { countyZone, type ZoneKey } from '../zones/zone.ts';
import { rankedLocal } from './local-rank.ts';
import { isUsable } from './polygon.ts';
import { UnreadableError } from './unread.ts';

/** How the messages about one event are recognised. */
export type Series =
  /** A VTEC code without its year, which the code does not carry. */
  | { kind: 'numbered'; name: string; isNew: boolean }
  /** An office's statements of one kind, where each takes over from the last. */
  | { kind: 'reissued'; name: string }
  /** Linked to others by references alone. */
  | { kind: 'single' };

/** What a local authority's message says beside its words. */
export type CapCodes = Pick<LocalMessage, 'codes' | 'responses' | 'phoneTexts'>;

/** One message as any source gives it, before it is tied to an event. */
export interface Message {
  /** `geometry` is only its own polygon. */
  alert: Omit<WarningAlert, 'eventKey'>;
  /** Of all that it says. */
  digest: string;
  series: Series;
  /** Set on a message that announces the end of an event instead of warning of it. */
  ends: EndReason | null;
  /** It says that the event will be left to run out. The list drops the event then, though it holds to its end. */
  isLast?: true;
  /** It was sent as real, and says that it is a test. Only staff see it. */
  isTest?: true;
  references: string[];
  zones: ZoneKey[];
  /** Five-digit FIPS codes. Too wide for matching, since a county can hold several zones. */
  counties: string[];
  coding?: CapCodes;
  /** Set on each info block of a message but the first, which has the message's own id. It counts from 2. */
  block?: { of: string; number: number };
}

export interface Draft extends Pick<
  Message,
  'series' | 'ends' | 'references' | 'zones' | 'coding' | 'block' | 'isLast'
> {
  alert: Omit<Message['alert'], keyof Rank> & Pick<Unclassified, 'severity'>;
  /** Six-digit SAME or five-digit FIPS codes. */
  countyCodes: string[];
}

const ALL_OF_FLORIDA = ['12000', '00000'];

export function areaOfCodes({
  zones,
  countyCodes,
}: Pick<Draft, 'zones' | 'countyCodes'>): Pick<Message, 'zones' | 'counties'> {
  const counties = countyCodes
    .map((code) => code.slice(-5))
    .filter((fips) => /^\d{5}$/.test(fips))
    .flatMap((fips) => (ALL_OF_FLORIDA.includes(fips) ? COUNTIES.map((county) => county.fips) : [fips]));
  return {
    zones: [...new Set(zones.length ? zones : counties.flatMap((fips) => countyZone(fips) ?? []))],
    counties: [...new Set(counties)],
  };
}

/** Ranks a source's message and settles its area. Throws if it warns and does not say where. */
export function toMessage({ countyCodes, ...draft }: Draft): Message {
  const area = areaOfCodes({ zones: draft.zones, countyCodes });
  const { id, expires, source, severity, geometry: given } = draft.alert;
  const geometry = given && isUsable(given, area.zones) ? given : null;
  if (!geometry && !area.zones.length && !area.counties.length && !draft.ends)
    throw new UnreadableError('an alert names no area', { id, expires, ...area });

  const message = { ...draft, ...area, alert: { ...draft.alert, ...classify(draft.alert), geometry } };
  const digested = { ...message, digest: digestOf(JSON.stringify(message)) };
  return source === 'nws' ? digested : rankedLocal(digested, severity);
}
