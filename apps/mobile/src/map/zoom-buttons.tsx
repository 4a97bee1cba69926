import { mapStrings } from '@storm/strings/map';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '@/ui/button.tsx';
import { useStrings } from '@/ui/wording.ts';

export function ZoomButtons({ onZoom }: { onZoom: (step: 1 | -1) => void }): ReactNode {
  const t = useStrings(mapStrings);
  return (
    <>
      <IconButton raised repeats label={t.zoomIn} icon={Plus} onPress={() => onZoom(1)} />
      <IconButton raised repeats label={t.zoomOut} icon={Minus} onPress={() => onZoom(-1)} />
    </>
  );
}
