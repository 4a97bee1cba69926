import { knotsToMph } from '../units.ts';
import type { Classification } from './storm.ts';

/** Tropical-storm, damaging and hurricane winds: the speeds whose reach is forecast. */
export const WIND_THRESHOLDS_KT = [34, 50, 64] as const;
export type WindThresholdKt = (typeof WIND_THRESHOLDS_KT)[number];

/** As the center words them. */
export const WIND_THRESHOLD_MPH: Record<WindThresholdKt, number> = { 34: 39, 50: 58, 64: 74 };

/** Where categories 1 to 5 begin. The scale is defined in knots, and rounded mph would misplace storms. */
const CATEGORY_FLOORS_KT = [64, 83, 96, 113, 137];

/** -1 for a depression's winds, 0 for a tropical storm's, and then the category. */
export function strengthOf(windKt: number): number {
  return windKt < 34 ? -1 : CATEGORY_FLOORS_KT.filter((floor) => windKt >= floor).length;
}

/** A post-tropical storm has no category, however strong it is. */
export function categoryOf(classification: Classification, windKt: number): number | null {
  return classification === 'HU' ? Math.max(1, strengthOf(windKt)) : null;
}

/** As the hurricane center states it: to the nearest 5. */
export function windMph(windKt: number): number {
  return Math.round(knotsToMph(windKt) / 5) * 5;
}
