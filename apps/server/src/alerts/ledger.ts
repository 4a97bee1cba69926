// What a source has said so far. A list alone cannot be believed: it drops live alerts and keeps dead ones.
import { isOver, isTropical } from '@storm/core/alerts/alert';
import type { Area } from '@storm/core/geo/geometry';
import { ORDERS_KEPT_MS } from '@storm/core/orders/fold';
import { DAY, HOUR } from '@storm/core/time';
import { groupBy } from '@storm/core/group-by';
import { shareAny } from '@storm/core/share-any';
import type { ZoneKey } from '../zones/zone.ts';
import { floridaCountiesOf, isCopy, isLocal, isRepeat } from './civil.ts';
import { eventKeyFor } from './event-key.ts';
import { EntryIndex } from './entry-index.ts';
import type { Message } from './message.ts';
import { renewalsOf } from './renewals.ts';
import { supersede } from './supersede.ts';
import { mayStandFor, type Unread } from './unread.ts';

export interface Entry {
  message: Message;
  eventKey: string;
  /** Those of its zones that no later message has taken over. */
  zones: ZoneKey[];
  /** Later messages have taken over all of it. It stays so that a lagging list cannot bring it back. */
  replaced: boolean;
  /** Whole lists in a row that left it out. */
  misses: number;
  missingSince: number | null;
  /** Added to its threat, so that it is told again. */
  renewals?: number;
  /** The id of the other source's copy, if that came first. */
  firstId?: string;
  /** The same as an earlier message of its sender, which it replaces. */
  isRepeat?: true;
  /** To match by, when the message's own polygon is only a sketch of it. */
  exactArea?: Area;
}

/** The weather service's caches can hide a live alert for a poll or two. */
const MISSES_TO_END = 4;
export const REMEMBERED_MS = HOUR;
/** Four national lists' worth. A list lags by minutes, so only those that left it last could come back. */
export const MOST_REPLACED_KEPT = 2000;
/** A storm can turn back toward a coast days after its warning there was cancelled. */
const TROPICAL_ENDINGS_KEPT_MS = 5 * DAY;

/** Nothing has replaced or ended it, though it may have left the list. */
export function isOpen({ message, replaced }: Entry, now: number): boolean {
  return !replaced && !message.ends && !isOver(message.alert, now);
}

export const isInEffect = (entry: Entry, now: number): boolean =>
  isOpen(entry, now) && !entry.message.isTest && entry.misses < MISSES_TO_END;

/** It has left the list before its time and with no word why. */
export const wentMissing = (entry: Entry, now: number): boolean =>
  entry.misses > 0 && !entry.message.isLast && isInEffect(entry, now);

/** `floridaEvents` are the keys of local events there, since a bare cancel names no county. */
function isWorthKeeping(entry: Entry, floridaEvents: Set<string>, now: number): boolean {
  const { message, eventKey, replaced, missingSince } = entry;
  if (floridaEvents.has(eventKey) && now < Date.parse(message.alert.sent) + ORDERS_KEPT_MS) return true;
  const isTropicalEnding = !!message.ends && !replaced && isTropical(message.alert);
  const isRecent =
    now < (missingSince ?? now) + (isTropicalEnding ? TROPICAL_ENDINGS_KEPT_MS : REMEMBERED_MS);
  return isRecent || isInEffect(entry, now);
}

/** Within `MOST_REPLACED_KEPT`, so that a flood of updates cannot fill the memory. */
function withoutOldestReplaced(entries: Entry[]): Entry[] {
  const gone = entries
    .filter(({ message, replaced, misses }) => replaced && misses > 0 && message.alert.source === 'nws')
    .sort((a, b) => a.missingSince! - b.missingSince!);
  const forgotten = new Set(gone.slice(0, -MOST_REPLACED_KEPT));
  return entries.filter((entry) => !forgotten.has(entry));
}

export function newEntry(message: Message, eventKey: string): Entry {
  return { message, eventKey, zones: message.zones, replaced: false, misses: 0, missingSince: null };
}

/** A reference to a message is one to each of its blocks. */
function citingBlocks(messages: Message[], earlier: readonly Entry[]): Message[] {
  const later = [...earlier.map(({ message }) => message), ...messages].filter(({ block }) => block);
  if (!later.length) return messages;
  const blocksOf = groupBy(later, ({ block }) => block!.of);
  return messages.map((message) => {
    const blocks = message.references.flatMap((id) => blocksOf.get(id) ?? []).map(({ alert }) => alert.id);
    return { ...message, references: [...new Set([...message.references, ...blocks])] };
  });
}

interface Occasion {
  now: number;
  /** Whether the messages are all that is in effect, and not only the recent ones. */
  isWholeList: boolean;
  /** The entries of the other source, which may hold copies. */
  others: readonly Entry[];
  /** The list's records that could not be read. What they may stand for keeps its last good version. */
  unread?: readonly Unread[];
}

/** Ties a new message to its event. */
function admit(given: Message, own: EntryIndex, elsewhere: EntryIndex): Entry {
  const original = isLocal(given)
    ? own.all.findLast((entry) => !entry.replaced && isRepeat(given, entry.message))
    : undefined;
  const isUncited = original && !given.references.includes(original.message.alert.id);
  let message = isUncited
    ? { ...given, references: [...given.references, original.message.alert.id] }
    : given;
  const eventKey = eventKeyFor(message, own, elsewhere);
  const event = [...own.ofEvent(eventKey), ...elsewhere.ofEvent(eventKey)];
  if (message.isLast && !message.alert.geometry) {
    // Without its polygon, a warning's last minutes would cover whole counties.
    const last = event.findLast(({ zones }) => shareAny(zones, given.zones));
    message = { ...message, alert: { ...message.alert, geometry: last?.message.alert.geometry ?? null } };
  }
  const copy = isLocal(message)
    ? elsewhere.ofEvent(eventKey).find((other) => isCopy(other.message, given))
    : undefined;
  return {
    ...newEntry(message, eventKey),
    renewals: renewalsOf(message, event),
    ...(copy && { firstId: copy.firstId ?? copy.message.alert.id }),
    ...(isUncited && { isRepeat: true }),
  };
}

/** Adds a poll's messages to the entries so far. */
export function record(
  previous: readonly Entry[],
  messages: Message[],
  { now, isWholeList, others, unread = [] }: Occasion,
): Entry[] {
  const listed = new Map(citingBlocks(messages, previous).map((message) => [message.alert.id, message]));
  const entries = previous.map((entry): Entry => {
    const message = listed.get(entry.message.alert.id);
    listed.delete(entry.message.alert.id);
    if (message) {
      const isRewritten = message.digest !== entry.message.digest && !entry.replaced;
      return {
        ...entry,
        ...(isRewritten && newEntry(message, entry.eventKey)),
        misses: 0,
        missingSince: null,
      };
    }
    const isKept =
      entry.misses < MISSES_TO_END &&
      (entry.message.isLast ?? unread.some((other) => mayStandFor(other, entry.message)));
    const misses = Math.min(entry.misses + Number(isWholeList), MISSES_TO_END - Number(isKept));
    return { ...entry, misses, missingSince: entry.missingSince ?? now };
  });
  const arrivals = [...listed.values()].sort((a, b) => Date.parse(a.alert.sent) - Date.parse(b.alert.sent));
  const [own, elsewhere] = [new EntryIndex(entries), new EntryIndex(others)];
  for (const message of arrivals) own.add(admit(message, own, elsewhere));
  const floridaEvents = new Set(
    [...own.all, ...others]
      .filter(({ message }) => isLocal(message) && floridaCountiesOf(message).length)
      .map(({ eventKey }) => eventKey),
  );
  return withoutOldestReplaced(
    supersede(own.all).filter((entry) => isWorthKeeping(entry, floridaEvents, now)),
  );
}
