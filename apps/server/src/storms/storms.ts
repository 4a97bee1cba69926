import type { EditRecords } from '@storm/core/console/edit';
import type { Freshness } from '@storm/core/freshness';
import type { LatLon } from '@storm/core/geo/point';
import type { OutlookAnswer } from '@storm/core/storms/outlook-answer';
import type { Storm } from '@storm/core/storms/storm';
import type { SurgeForecast } from '@storm/core/storms/surge';
import type { Instant } from '@storm/core/time';
import type { FollowsStaff } from '../runtime/staff-records.ts';

export interface CenterText {
  id: string;
  kind: 'advisory' | 'discussion' | 'update' | 'outlook';
  title: string;
  body: string;
  publishedAt: Instant;
  url: string | null;
}

export interface Storms extends FollowsStaff<EditRecords> {
  /** Atlantic storms first, and the nearest to Florida first among them. The same array for as long as nothing changes. */
  all(): Storm[];
  /** Each storm with its `impact` on the point. */
  at(point: LatLon): Storm[];
  freshness(): Freshness;
  /** Calls `listener` when the center says something new. */
  onChange(listener: () => unknown): void;
  /** Where a storm may form. */
  outlook(): OutlookAnswer;
  /** Its lists are the same arrays for as long as nothing changes. */
  surge(): SurgeForecast;
  /** The center's texts of the last days, newest first. The same array for as long as nothing changes. */
  texts(): { texts: CenterText[]; freshness: Freshness };
}
