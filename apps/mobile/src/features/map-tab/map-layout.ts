import { useWindowDimensions } from 'react-native';
import { useScreenLayout } from '@/ui/theme.ts';

export interface MapLayout {
  /** The controls stand in a column beside the map: on a desktop, and on a phone turned on its side. */
  beside: boolean;
  /** A small screen or large text leaves little map, so what is not essential moves into a sheet. */
  tight: boolean;
  /** Both at once. The time bar folds away, or no map would be left, and a sheet opens tall enough to read. */
  scant: boolean;
}

export function useMapLayout(): MapLayout {
  const { wide, cramped } = useScreenLayout();
  const { width, height } = useWindowDimensions();
  return {
    beside: wide || (width > height && width >= 640),
    tight: cramped || height < 620,
    scant: cramped && height < 740,
  };
}
