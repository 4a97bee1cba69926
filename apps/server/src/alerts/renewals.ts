// An event is pushed once unless its threat rises. A tropical warning that comes back is news although it ranks as before.
import { isTropical } from '@storm/core/alerts/alert';
import { shareAny } from '@storm/core/share-any';
import type { Entry } from './ledger.ts';
import type { Message } from './message.ts';

/** A storm keeps its number, so a warning that is dropped and brought back is still the same event. */
function comesBack(message: Message, before: Message): boolean {
  return isTropical(message.alert) && !message.ends && !!before.ends && before.ends !== 'upgraded';
}

/** How often the event has been news again for this message's area. `event` holds its other messages. */
export function renewalsOf(message: Message, event: readonly Entry[]): number {
  const [last] = event
    .filter((entry) => shareAny(entry.message.zones, message.zones))
    .sort((a, b) => b.message.alert.sent.localeCompare(a.message.alert.sent));
  if (!last) return 0;
  return (
    (last.renewals ?? 0) +
    Number(comesBack(message, last.message) && message.alert.sent > last.message.alert.sent)
  );
}
