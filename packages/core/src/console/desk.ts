import type { StormCell } from '../cells/cell.ts';
import type { FeatureStatus } from '../evac/features.ts';
import type { PushProgress } from '../push/progress.ts';
import type { Bulletin } from './bulletin.ts';
import type { Edit } from './edit.ts';
import type { ZoneOrder } from './order.ts';
import type { Update } from './update.ts';

/** What the next shift has to know. Each list is newest first. */
export interface Desk {
  waiting: Bulletin[];
  /** Those of the past 12 hours that were declined, or that nobody approved in time. */
  unsent: Bulletin[];
  /** Those that have neither expired nor been retracted. */
  updates: Update[];
  /** Standing, or lifted in the past days. */
  orders: ZoneOrder[];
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

export const isUnderWay = ({ state }: PushProgress): boolean => state === 'matching' || state === 'sending';

export const STAFF_PUSH_KINDS = ['storm-center', 'order', 'order-lifted'] as const;

/** Staff can stop these and no others, so that an official warning can never be held back. */
export function isStaffPush({ kind }: PushProgress): boolean {
  return STAFF_PUSH_KINDS.some((staffKind) => staffKind === kind);
}
