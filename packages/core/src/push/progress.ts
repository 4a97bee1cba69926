import type { PushKind, PushSource } from './kinds.ts';

export interface PushProgress {
  id: string;
  kind: PushKind;
  source: PushSource;
  label: string;
  startedAt: number;
  state: 'matching' | 'sending' | 'done' | 'stopped';
  /** Phones found so far that are to get it. */
  matched: number;
  sent: number;
  failed: number;
  /** Places that it covers but did not notify, by reason. */
  passedOver: Record<string, number>;
}
