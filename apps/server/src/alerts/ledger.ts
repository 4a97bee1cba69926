// What a source has said so far. A list alone cannot be believed: it drops live alerts and keeps dead ones.
import { isOver, isTropical } from '@storm/core/alerts/alert';
import type { Area } from '@storm/core/geo/geometry';
import { DAY, HOUR } from '@storm/core/time';
import { addTo, groupBy } from '@storm/core/group-by';
import type { ZoneKey } from '../zones/zone.ts';
import { floridaCountiesOf, isCopy, isLocal } from './civil.ts';
import { eventKeyFor } from './event-key.ts';
import { Known } from './known.ts';
import { isReplacedBy } from './lifts.ts';
import type { Message } from './message.ts';
import { renewalsOf } from './renewals.ts';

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
  /** To match by, when the message's own polygon is only a sketch of it. */
  exactArea?: Area;
}

/** The weather service's caches can hide a live alert for a poll or two. */
export const MISSES_TO_END = 4;
export const REMEMBERED_MS = HOUR;
/** Four national lists' worth. A list lags by minutes, so only those that left it last could come back. */
export const MOST_REPLACED_KEPT = 2000;
/** An order's message lasts a day at most, and the order until it is lifted. */
export const ORDERS_KEPT_MS = 10 * DAY;
/** A storm can turn back toward a coast days after its warning there was cancelled. */
const TROPICAL_ENDINGS_KEPT_MS = 5 * DAY;

/** Nothing has replaced or ended it, though it may have left the list. */
export function isOpen({ message, replaced }: Entry, now: number): boolean {
  return !replaced && !message.ends && !isOver(message.alert, now);
}

export const isInEffect = (entry: Entry, now: number): boolean =>
  isOpen(entry, now) && entry.misses < MISSES_TO_END;

/** It has left the list before its time and with no word why. */
export const wentMissing = (entry: Entry, now: number): boolean => entry.misses > 0 && isInEffect(entry, now);

export function isKeptOrder({ message, replaced }: Entry, now: number): boolean {
  return !!message.evacuation && !replaced && now < Date.parse(message.alert.sent) + ORDERS_KEPT_MS;
}

/** `floridaEvents` are the keys of local events there, since a bare cancel names no county. */
function isWorthKeeping(entry: Entry, floridaEvents: Set<string>, now: number): boolean {
  const { message, eventKey, replaced, missingSince } = entry;
  if (floridaEvents.has(eventKey) && now < Date.parse(message.alert.sent) + ORDERS_KEPT_MS) return true;
  const isTropicalEnding = !!message.ends && !replaced && isTropical(message.alert);
  const isRecent =
    now < (missingSince ?? now) + (isTropicalEnding ? TROPICAL_ENDINGS_KEPT_MS : REMEMBERED_MS);
  return isRecent || isInEffect(entry, now) || isKeptOrder(entry, now);
}

/** Within `MOST_REPLACED_KEPT`, so that a flood of updates cannot fill the memory. */
function withoutOldestReplaced(entries: Entry[]): Entry[] {
  const gone = entries
    .filter(({ message, replaced, misses }) => replaced && misses > 0 && message.alert.source === 'nws')
    .sort((a, b) => a.missingSince! - b.missingSince!);
  const forgotten = new Set(gone.slice(0, -MOST_REPLACED_KEPT));
  return entries.filter((entry) => !forgotten.has(entry));
}

function retire(entry: Entry): Entry {
  const { alert, series, references } = entry.message;
  // Local messages stay whole: a late copy is recognised by its words, and an order can outlast its message.
  if (isLocal(entry.message)) return { ...entry, zones: [], replaced: true };
  const message = {
    ...entry.message,
    alert: { ...alert, description: '', instruction: null, geometry: null },
    // A numbered event can cite hundreds, and its number links them anyway.
    references: series.kind === 'numbered' ? [] : references,
  };
  return { ...entry, message, zones: [], replaced: true };
}

/** By the id of the message that they reference. */
type Referrers = Map<string, Message[]>;

/** The messages that reference one, directly or through others. */
function updatesOf(first: Message, referrers: Referrers): Message[] {
  const chain = new Set([first]);
  for (const { alert } of chain) for (const message of referrers.get(alert.id) ?? []) chain.add(message);
  return [...chain].slice(1);
}

/** Gives each zone to the event's newest message for it. A cancel takes its zones, never its polygon. */
function yieldToLater(entry: Entry, event: Entry[], referrers: Referrers): Entry {
  const { alert, series } = entry.message;
  const citing = new Set(referrers.get(alert.id));
  const later = event
    .filter(({ message }) => message.alert.sent > alert.sent || citing.has(message))
    .map(({ message }) => message);
  if (series.kind === 'single') {
    const isEnded = later.some(({ ends }) => ends);
    return isEnded || isReplacedBy(entry.message, updatesOf(entry.message, referrers))
      ? retire(entry)
      : entry;
  }
  if (!later.length) return entry;

  const taken = new Set(later.flatMap(({ zones }) => zones));
  const zones = entry.zones.filter((zone) => !taken.has(zone));
  // An update's polygon is all that is still warned, even before the cancel for the rest has arrived.
  const isRedrawn =
    zones.length < entry.zones.length &&
    later.some((other) => !other.ends && other.alert.geometry && citing.has(other));
  return !zones.length || isRedrawn ? retire(entry) : { ...entry, zones };
}

function supersede(entries: Entry[]): Entry[] {
  const events = groupBy(entries, ({ eventKey }) => eventKey);
  const ids = new Set(entries.map(({ message }) => message.alert.id));
  const referrers: Referrers = new Map();
  for (const { message } of entries)
    for (const id of message.references) if (ids.has(id)) addTo(referrers, id, message);
  return entries.map((entry) =>
    entry.replaced ? entry : yieldToLater(entry, events.get(entry.eventKey)!, referrers),
  );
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
}

/** Adds a poll's messages to the entries so far. */
export function record(
  previous: readonly Entry[],
  messages: Message[],
  { now, isWholeList, others }: Occasion,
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
    const misses = Math.min(entry.misses + Number(isWholeList), MISSES_TO_END);
    return { ...entry, misses, missingSince: entry.missingSince ?? now };
  });
  const arrivals = [...listed.values()].sort((a, b) => Date.parse(a.alert.sent) - Date.parse(b.alert.sent));
  const [known, elsewhere] = [new Known(entries), new Known(others)];
  for (const message of arrivals) {
    const eventKey = eventKeyFor(message, known, elsewhere);
    const event = [...known.ofEvent(eventKey), ...elsewhere.ofEvent(eventKey)];
    const copy = isLocal(message)
      ? elsewhere.ofEvent(eventKey).find((other) => isCopy(other.message, message))
      : undefined;
    const firstId = copy && (copy.firstId ?? copy.message.alert.id);
    known.add({ ...newEntry(message, eventKey), renewals: renewalsOf(message, event), firstId });
  }
  const floridaEvents = new Set(
    [...known.all, ...others]
      .filter(({ message }) => isLocal(message) && floridaCountiesOf(message).length)
      .map(({ eventKey }) => eventKey),
  );
  return withoutOldestReplaced(
    supersede(known.all).filter((entry) => isWorthKeeping(entry, floridaEvents, now)),
  );
}
