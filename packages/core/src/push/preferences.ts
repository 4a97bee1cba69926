import { z } from 'zod';
import type { Hazard } from '../alerts/alert.ts';
import type { HomeKind } from '../places/household.ts';
import { Severity } from '../severity.ts';
import { PushSource } from './kinds.ts';

export const TimeOfDay = z.string().regex(/^([01]?\d|2[0-3]):[0-5]\d(:00)?$/, 'expected a time like 22:00');

export const NotificationPref = z
  .object({
    locationId: z.string(),
    source: PushSource,
    enabled: z.boolean().default(true),
    minSeverity: Severity.default('moderate'),
    quietStart: TimeOfDay.nullish(),
    quietEnd: TimeOfDay.nullish(),
  })
  .refine(({ quietStart, quietEnd }) => !quietStart === !quietEnd, {
    error: 'give both quietStart and quietEnd, or neither',
  })
  .meta({ id: 'NotificationPref' });
export type NotificationPref = z.infer<typeof NotificationPref>;

export type SourcePref = Omit<NotificationPref, 'locationId' | 'source'>;

export const DEFAULT_PREF: SourcePref = { enabled: true, minSeverity: 'moderate' };

/** All that decides whether a notice at one place notifies one phone. */
export interface PlaceRules {
  /** The clock that quiet hours follow. */
  timeZone: string;
  mutedHazards: readonly Hazard[];
  wakeForWarnings: boolean;
  /** Absent when off, so that the profiles stored before it existed stay the same. */
  morningSummary?: true;
  home?: HomeKind;
  prefs: Partial<Record<PushSource, SourcePref>>;
}
