// An event is pushed again when it reaches another of a phone's places. Whether it has is told from how its area
// changed, and not from the ledger alone: matching that was cut short leaves covered places unnoted.
import type { ActiveAlert } from '../../alerts/index.ts';
import type { PushDb } from '../tables.ts';

export interface Spread {
  /** Rises whenever a message names an area that the event did not have just before. */
  round: number;
  /** For each `namedArea` in effect, the round since which it has been. */
  since: Record<string, number>;
}

/** Call these two under the events' locks. */
export async function readSpreads(db: PushDb, keys: string[]): Promise<Map<string, Spread>> {
  if (!keys.length) return new Map();
  const query = db.selectFrom('push_events').select(['key', 'round', 'areas']).where('key', 'in', keys);
  const rows = await query.execute();
  return new Map(rows.map(({ key, round, areas }) => [key, { round, since: JSON.parse(areas) }]));
}

export async function storeSpread(db: PushDb, key: string, { round, since }: Spread): Promise<void> {
  await db
    .updateTable('push_events')
    .set({ round, areas: JSON.stringify(since) })
    .where('key', '=', key)
    .execute();
}

/** An event's spread once `messages` are all that it has. */
export function spreadWith(before: Spread, messages: ActiveAlert[]): Spread {
  const areas = messages.map(({ namedArea }) => namedArea);
  const round = before.round + Number(areas.some((area) => !before.since[area]));
  return { round, since: Object.fromEntries(areas.map((area) => [area, before.since[area] ?? round])) };
}
