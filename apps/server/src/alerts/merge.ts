import { record, type Entry } from './ledger.ts';

/**
 * Joins the stored ledger and one that a process kept without the database. Phones have been told under the
 * stored event keys, so those stay, and messages that only the process has are tied to them as if they had just come.
 */
export function mergeLedgers(
  stored: readonly Entry[],
  own: readonly Entry[],
  { isOwnNewer, others }: { isOwnNewer: boolean; others: readonly Entry[] },
): Entry[] {
  const idOf = ({ message }: Entry): string => message.alert.id;
  const storedById = new Map(stored.map((entry) => [idOf(entry), entry]));
  const ownById = new Map(own.map((entry) => [idOf(entry), entry]));
  const arrivals = own.filter((entry) => !storedById.has(idOf(entry))).map(({ message }) => message);
  // Nothing is old enough to forget at the time 0. The next poll does that.
  return record(stored, arrivals, { now: 0, isWholeList: false, others }).map((entry) => {
    const [theirs, ours] = [storedById.get(idOf(entry)), ownById.get(idOf(entry))];
    const { misses, missingSince } = (isOwnNewer ? (ours ?? theirs) : (theirs ?? ours))!;
    // A process that had seen it replaced has kept too little of it to show.
    const isReplaced = !entry.replaced && !!ours?.replaced;
    return { ...entry, misses, missingSince, ...(isReplaced && { replaced: true, zones: [] }) };
  });
}
