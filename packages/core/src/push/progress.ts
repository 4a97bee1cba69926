import type { PushKind, PushSource } from './kinds.ts';

/** `sent`, `failed`, `waiting` and `held` count phones, and every phone that a push is for is in one of them. */
export interface PushProgress {
  id: string;
  kind: PushKind;
  source: PushSource;
  label: string;
  startedAt: number;
  /** `held`: only phones in their quiet hours are still to get it. `done`: none is. */
  state: 'matching' | 'sending' | 'held' | 'done' | 'stopped';
  /** Queued so far: `sent`, `failed` and `waiting` together. */
  matched: number;
  /** Taken by the phone's push service, which has not since reported a failure. */
  sent: number;
  /** Also those that were dropped because the push was stopped or had expired. */
  failed: number;
  waiting: number;
  /** Kept from it by quiet hours. When those end, an alert or order goes to them in a push of its own. */
  held: number;
  /** Places that it covers but did not notify, by reason. */
  passedOver: Record<string, number>;
}

/** Whether any phone is still to get it. */
export const isUnfinished = ({ state }: PushProgress): boolean => state !== 'done' && state !== 'stopped';
