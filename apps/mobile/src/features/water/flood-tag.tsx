import { isHighWater } from '@storm/core/water/flood';
import { FLOOD_TONES } from '@storm/map-style/layers/gauges';
import type { PhrasedGauge } from '@storm/strings/water-wording';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Tag } from '@/ui/sign.tsx';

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
