import type { Bulletin } from '@storm/core/console/bulletin';
import type { Edit } from '@storm/core/console/edit';
import type { StaffReading } from '@storm/core/console/order';
import type { Update } from '@storm/core/console/update';
import type { Instant } from '@storm/core/time';
import type { StaffOrder } from '../orders/index.ts';
import type { Board } from './board.ts';
import type { PlannedPush } from './bulletins/plan.ts';

export type Records = {
  bulletin: Bulletin;
  update: Update;
  /** An order or a lifting that staff entered. */
  entry: StaffOrder & { author: string };
  /** Of a county's message, by its id. */
  reading: StaffReading & { author: string; at: Instant };
  edit: Edit;
  /** A push that is released but not yet with the gateway. They are handed over by `position`. */
  outgoing: PlannedPush & { position: number };
};

export type StaffBoard = Board<Records>;

export function newestFirst<Item>(items: Item[], timeOf: (item: Item) => string): Item[] {
  return items.toSorted((a, b) => timeOf(b).localeCompare(timeOf(a)));
}

const MOST_LISTED_UPDATES = 500;

export function latestUpdates(board: StaffBoard): Update[] {
  return newestFirst(board.all('update'), ({ publishedAt }) => publishedAt).slice(0, MOST_LISTED_UPDATES);
}
