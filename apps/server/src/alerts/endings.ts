import { endOf } from '@storm/core/alerts/alert';
import { groupBy } from '@storm/core/group-by';
import { toInstant } from '@storm/core/time';
import type { Zones } from '../zones/index.ts';
import type { Ending } from './alerts.ts';
import { zoneTest, type Coverage } from './coverage.ts';
import { isOpen, REMEMBERED_MS, type Entry } from './ledger.ts';

/** The cancels, upgrades and expiries of the past hour, newest first. */
export function endingsOf(
  entries: Entry[],
  active: readonly Coverage[],
  zones: Zones,
  now: number,
): Ending[] {
  const events = groupBy(entries, ({ eventKey }) => eventKey);
  const endings = entries.flatMap((entry): Ending[] => {
    const { eventKey, message } = entry;
    const endedAt = message.ends ? Date.parse(message.alert.sent) : endOf(message.alert);
    if (entry.replaced || isOpen(entry, now) || endedAt < now - REMEMBERED_MS) return [];
    // An order's message runs out without the order ending.
    if (message.alert.isOrder) return [];

    const event = events.get(eventKey)!;
    const goesOn = event.some((other) => isOpen(other, now));
    const isInEndedZone = zoneTest(entry.zones);
    const remaining = goesOn ? active.filter(({ alert }) => alert.eventKey === eventKey) : [];
    const appliesTo: Ending['appliesTo'] = (point) => {
      const where = zones.locate(point);
      return !goesOn || (isInEndedZone(where) && !remaining.some((part) => part.match(where)));
    };
    // A bare cancel does not say what it cancels, but the event's first message does.
    const name = event[0]!.message.alert.event;
    return [
      { eventKey, event: name, reason: message.ends ?? 'expired', endedAt: toInstant(endedAt), appliesTo },
    ];
  });
  return endings.sort((a, b) => Date.parse(b.endedAt) - Date.parse(a.endedAt));
}
