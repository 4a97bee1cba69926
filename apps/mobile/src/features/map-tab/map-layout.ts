import { useWindowDimensions } from 'react-native';
import { useScreenLayout, useTextScale } from '@/ui/theme.ts';

export interface MapLayout {
  /** A list stands beside the map: on a desktop, a tablet, and a phone turned on its side. */
  beside: boolean;
  /** A small screen or large text leaves little map, so sheets open tall and the sign gives way to them. */
  tight: boolean;
  /** Text is large for a sheet, which is as narrow as a phone even on a desktop. */
  stacked: boolean;
}

export function useMapLayout(): MapLayout {
  const { split, cramped } = useScreenLayout();
  const { width, height, fontScale } = useWindowDimensions();
  const isLarge = fontScale * useTextScale() > 1.3;
  return {
    beside: split || (width > height && width >= 640),
    tight: cramped || height < 620,
    stacked: cramped || isLarge,
  };
}
