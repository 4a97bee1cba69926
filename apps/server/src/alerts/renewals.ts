// An event is pushed once unless its threat rises. These updates are news although they rank as before.
import { isTropical } from '@storm/core/alerts/alert';
import { zonesNamedIn } from '@storm/core/evac/orders';
import type { Entry } from './ledger.ts';
import type { Message } from './message.ts';

function demandsOf({ alert: { headline, description } }: Message): string[] {
  const text = `${headline}\n${description}`;
  return [...zonesNamedIn(text), ...(/mandatory/i.test(text) ? ['mandatory'] : [])];
}

function widensOrder(message: Message, before: Message): boolean {
  if (message.evacuation !== 'order') return false;
  const known = demandsOf(before);
  return before.evacuation !== 'order' || demandsOf(message).some((demand) => !known.includes(demand));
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
