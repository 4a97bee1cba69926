// Which of an event's messages still speak, and for which zones.
import { isDeepStrictEqual } from 'node:util';
import { isTropical } from '@storm/core/alerts/alert';
import { intersects } from '@storm/core/geo/geometry';
import { addTo, groupBy } from '@storm/core/group-by';
import { isLocal } from './civil.ts';
import type { Entry } from './ledger.ts';
import type { Message } from './message.ts';

function retire(entry: Entry): Entry {
  const { alert, series, references } = entry.message;
  // Local messages stay whole: a late copy is recognised by its words, and an order can outlast its message.
  if (isLocal(entry.message)) return { ...entry, zones: [], replaced: true };
  const message = {
    ...entry.message,
    // `isBeside` still needs the polygon.
    alert: {
      ...alert,
      description: '',
      instruction: null,
      geometry: isTropical(alert) ? null : alert.geometry,
    },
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

/** An order to leave outlasts news and a lift in part. The orders subject says when nothing is left of it. */
export function isReplacedBy({ alert }: Message, updates: readonly Message[]): boolean {
  if (!alert.isOrder || alert.hazard !== 'evacuation') return updates.length > 0;
  return updates.some(
    ({ ends, alert: { hazard } }) => ends || hazard === 'evacuation' || hazard === 'shelter-in-place',
  );
}

/** Two rivers of one county can be warned under one number, each with a polygon of its own. */
function isBeside({ alert, series }: Message, earlier: Message): boolean {
  const [own, other] = [alert.geometry, earlier.alert.geometry];
  if (!own || !other || isTropical(alert) || isDeepStrictEqual(own, other)) return false;
  return (series.kind === 'numbered' && series.isNew) || !intersects(own, other);
}

/** Gives each zone to the event's newest message for it. A cancel takes its zones, never its polygon. */
function yieldToLater(entry: Entry, event: Entry[], referrers: Referrers): Entry {
  const { alert, series } = entry.message;
  const citing = new Set(referrers.get(alert.id));
  const later = event
    .map(({ message }) => message)
    .filter(
      (message) =>
        citing.has(message) || (message.alert.sent > alert.sent && !isBeside(message, entry.message)),
    );
  if (series.kind === 'single') {
    // A sender who has sent a message twice may cancel the first copy only.
    const isEnded = !entry.isRepeat && later.some(({ ends }) => ends);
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
    later.some((other) => !other.ends && !other.isLast && other.alert.geometry && citing.has(other));
  return !zones.length || isRedrawn ? retire(entry) : { ...entry, zones };
}

export function supersede(entries: readonly Entry[]): Entry[] {
  const events = groupBy(entries, ({ eventKey }) => eventKey);
  const ids = new Set(entries.map(({ message }) => message.alert.id));
  const referrers: Referrers = new Map();
  for (const { message } of entries)
    for (const id of message.references) if (ids.has(id)) addTo(referrers, id, message);
  return entries.map((entry) =>
    entry.replaced ? entry : yieldToLater(entry, events.get(entry.eventKey)!, referrers),
  );
}

/** IPAWS carries the weather service's messages too, not always under the same id. */
function isSameMessage({ alert, zones, ends }: Message, other: Message): boolean {
  const isAlike = alert.sent === other.alert.sent && ends === other.ends;
  return alert.id === other.alert.id || (isAlike && zones.every((zone) => other.zones.includes(zone)));
}

/** Those of `carried` that the list has not brought itself. */
export function notListed(carried: readonly Entry[], listed: readonly Entry[]): Entry[] {
  const events = groupBy(carried.length ? listed : [], ({ eventKey }) => eventKey);
  return carried.filter(
    ({ eventKey, message }) => !events.get(eventKey)?.some((entry) => isSameMessage(message, entry.message)),
  );
}
