import { shareAny } from '@storm/core/share-any';
import { digestOf } from '../runtime/digest.ts';
import { isCopy } from './civil.ts';
import type { EntryIndex } from './entry-index.ts';
import type { Entry } from './ledger.ts';
import type { Message } from './message.ts';

const yearOf = ({ alert }: Message): string => alert.sent.slice(0, 4);

/**
 * Ties a message to the event of an earlier one, or names a new event. `own` holds the messages of its own
 * source, and `others` those of the source that may have carried a copy.
 */
export function eventKeyFor(message: Message, own: EntryIndex, others: EntryIndex): string {
  const { alert, series, zones, counties, block } = message;
  const references = new Set(message.references);
  const isReferenced = (entry: Entry): boolean => references.has(entry.message.alert.id);

  if (series.kind === 'single') {
    if (alert.source === 'nws') return own.all.find(isReferenced)?.eventKey ?? `nws.${digestOf(alert.id)}`;
    const local = others.all.filter((entry) => entry.message.alert.source === alert.source);
    const cited = [...own.all, ...local].filter(isReferenced);
    const earlier =
      cited.find((entry) => entry.message.block?.number === block?.number) ??
      (block ? undefined : cited[0]) ??
      local.find((entry) => isCopy(entry.message, message));
    // Made from what copies share, so that two sources that meet a message in the same instant still agree.
    const shared = `${alert.sent} ${counties.join()} ${alert.description}${block?.number ?? ''}`;
    return earlier?.eventKey ?? `local.${digestOf(shared)}`;
  }

  const relatives = [...others.inSeriesOf(message), ...own.inSeriesOf(message)];
  const sharesZone = (entry: Entry): boolean => shareAny(entry.message.zones, zones);
  const closest = relatives.findLast(isReferenced) ?? relatives.findLast(sharesZone);
  if (series.kind === 'reissued') {
    const earlier = closest ?? (references.size ? own.all.findLast(isReferenced) : undefined);
    return earlier?.eventKey ?? `${series.name}.${digestOf(alert.id)}`;
  }

  // Numbers start over each January while running events keep theirs, so the year is fixed at first sight.
  const running = series.isNew ? undefined : (closest ?? relatives.at(-1));
  return running?.eventKey ?? `${series.name}.${yearOf(message)}`;
}
