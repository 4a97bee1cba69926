import type { CoastalAlert, Storm, TrackPoint } from '@storm/core/storms/storm';
import { strengthOf, type WindThresholdKt } from '@storm/core/storms/strength';

/** The hues of the hurricane center's own maps, which Floridians know. */
export const WIND_COLORS: Record<WindThresholdKt, string> = { 34: '#E8A400', 50: '#E8650A', 64: '#C81E28' };

/** A hue that no hazard has. */
export const MODEL_COLORS = { light: '#5B3FB8', dark: '#B9A6FF' };

export interface PlateLook {
  face: string;
  ink: string;
}

const PLATES = {
  grey: { face: '#5F6B76', ink: '#FFFFFF' },
  yellow: { face: WIND_COLORS[34], ink: '#000000' },
  orange: { face: WIND_COLORS[50], ink: '#000000' },
  red: { face: WIND_COLORS[64], ink: '#FFFFFF' },
};

export const CHANCE_PLATES = {
  unknown: PLATES.grey,
  low: PLATES.yellow,
  medium: PLATES.orange,
  high: PLATES.red,
};

/** A letter, since a number would read as a hurricane's category. */
export const markOfArea = (index: number): string => String.fromCharCode(65 + (index % 26));

export function plateOfWind(windKt: number): PlateLook {
  if (windKt >= 50) return windKt >= 64 ? PLATES.red : PLATES.orange;
  return windKt >= 34 ? PLATES.yellow : PLATES.grey;
}

export type Strength = Pick<TrackPoint, 'windKt' | 'isPostTropical'>;

export const strengthNow = ({ windKt, classification }: Storm): Strength => ({
  windKt,
  isPostTropical: classification === 'PTC',
});

/** A hurricane's category, or the center's letters for a storm, a depression and a post-tropical system. */
export function markOf({ windKt, isPostTropical }: Strength): string {
  const strength = strengthOf(windKt);
  return isPostTropical ? 'P' : (['D', 'S'][strength + 1] ?? String(strength));
}

export const COAST_LOOKS: Record<CoastalAlert['kind'], { color: string; isWatch: boolean }> = {
  hurricaneWarning: { color: '#E0121F', isWatch: false },
  hurricaneWatch: { color: '#F06EB4', isWatch: true },
  tropicalStormWarning: { color: '#2470E8', isWatch: false },
  tropicalStormWatch: { color: '#E8B400', isWatch: true },
};
