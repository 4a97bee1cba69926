// An event is pushed once unless its threat rises. These updates are news although they rank as before.
import { isDeepStrictEqual } from 'node:util';
import { isTropical } from '@storm/core/alerts/alert';
import { demandsIn, type Demand } from './evacuation-wording.ts';
import type { Entry } from './ledger.ts';
import type { Message } from './message.ts';

/** The firmness that each sentence gives to a zone. Places described in words may be meant by any sentence. */
function firmnessFor(zone: string | undefined, demands: Demand[]): number[] {
  const own = demands.filter(({ zones }) => (zone ? zones.includes(zone) : !zones.length));
  return (own.length || zone ? own : demands).flatMap(({ firmness }) => firmness);
}

/** Where the words leave room, the old message is read at its mildest and the new one at its firmest. */
function widensOrder(message: Message, before: Message): boolean {
  if (message.evacuation !== 'order') return false;
  if (before.evacuation !== 'order') return true;
  const [known, demands] = [demandsIn(before.alert), demandsIn(message.alert)];
  if (isDeepStrictEqual(known, demands)) return false;
  return demands.some(({ zones, firmness }) =>
    (zones.length ? zones : [undefined]).some((zone) => {
      const earlier = firmnessFor(zone, known);
      return !earlier.length || Math.max(...firmness) > Math.min(...earlier);
    }),
  );
}

/** A storm keeps its number, so a warning that is dropped and brought back is still the same event. */
function comesBack(message: Message, before: Message): boolean {
  return isTropical(message.alert) && !message.ends && !!before.ends && before.ends !== 'upgraded';
}

/** How often the event has been news again for this message's area. `event` holds its other messages. */
export function renewalsOf(message: Message, event: readonly Entry[]): number {
  const sharesArea = ({ zones }: Message): boolean =>
    message.series.kind === 'single' || zones.some((zone) => message.zones.includes(zone));
  const [last] = event
    .filter((entry) => sharesArea(entry.message))
    .sort((a, b) => b.message.alert.sent.localeCompare(a.message.alert.sent));
  if (!last) return 0;
  const isNews = widensOrder(message, last.message) || comesBack(message, last.message);
  return (last.renewals ?? 0) + Number(isNews && message.alert.sent > last.message.alert.sent);
}
