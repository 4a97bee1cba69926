import { useWindowDimensions } from 'react-native';
import { useScreenLayout } from '@/ui/theme.ts';

export interface MapLayout {
  /** A list stands beside the map: on a desktop, a tablet, and a phone turned on its side. */
  beside: boolean;
  /** A small screen or large text leaves little map, so sheets open tall and the sign gives way to them. */
  tight: boolean;
}

export function useMapLayout(): MapLayout {
  const { split, cramped } = useScreenLayout();
  const { width, height } = useWindowDimensions();
  return { beside: split || (width > height && width >= 640), tight: cramped || height < 620 };
}
