import type { StormCell } from '../cells/cell.ts';
import type { FeatureStatus } from '../evac/features.ts';
import type { PushProgress } from '../push/progress.ts';
import type { Bulletin } from './bulletin.ts';
import type { Edit } from './edit.ts';
import type { ListedOrder } from './order.ts';
import type { Update } from './update.ts';

/** What the next shift has to know. Each list is newest first. */
export interface Desk {
  waiting: Bulletin[];
  /** Those of the past 12 hours that were declined, or that nobody approved in time. */
  unsent: Bulletin[];
  /** Those that went out in the past 12 hours. */
  sent: Bulletin[];
  /** Those that have neither expired nor been retracted. */
  updates: Update[];
  orders: ListedOrder[];
  /** Counties' orders in the inbox that nobody has confirmed or corrected. */
  messagesToCheck: number;
  edits: Edit[];
}

/** A cell as the algorithms give it, before any edit. */
export type TrackedCell = StormCell & { name: string };

/** A shelter or route that a search found. */
export interface FeatureMatch {
  id: string;
  kind: 'shelter' | 'route';
  name: string;
  county: string | null;
  status: FeatureStatus;
}

/** Staff can stop these and no others, so that an official warning or order can never be held back. */
export const isStaffPush = ({ kind }: PushProgress): boolean => kind === 'storm-center' || kind === 'notice';

export const isOrderPush = ({ kind }: PushProgress): boolean => kind === 'order' || kind === 'order-lifted';
