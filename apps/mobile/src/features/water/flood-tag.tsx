import { isHighWater, type FloodCategory } from '@storm/core/water/flood';
import type { Tone } from '@storm/design/tokens';
import type { PhrasedGauge } from '@storm/strings/water-wording';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Tag } from '@/ui/sign.tsx';

/** Low water gets no green: it is no all-clear. */
export const FLOOD_TONES: Record<FloodCategory, Tone> = {
  unknown: 'unknown',
  no_flooding: 'plain',
  action: 'watch',
  minor: 'work',
  moderate: 'warning',
  major: 'emergency',
};

export function FloodTag({ category, status }: Pick<PhrasedGauge, 'category' | 'status'>): ReactNode {
  return (
    <Tag
      sentence
      tone={FLOOD_TONES[category]}
      icon={isHighWater(category) ? TriangleAlert : undefined}
      label={status}
    />
  );
}
