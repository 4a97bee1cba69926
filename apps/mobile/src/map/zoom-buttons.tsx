import { MAP_TOUCH } from '@storm/design/tokens';
import { mapStrings } from '@storm/strings/map';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '@/ui/button.tsx';
import { useStrings } from '@/ui/wording.ts';

/** Makes a button over the map no larger than a thumb needs. */
export const SLIM = { minWidth: MAP_TOUCH, minHeight: MAP_TOUCH };

export function ZoomButtons({ onZoom }: { onZoom: (step: 1 | -1) => void }): ReactNode {
  const t = useStrings(mapStrings);
  return (
    <>
      <IconButton raised repeats style={SLIM} label={t.zoomIn} icon={Plus} onPress={() => onZoom(1)} />
      <IconButton raised repeats style={SLIM} label={t.zoomOut} icon={Minus} onPress={() => onZoom(-1)} />
    </>
  );
}
