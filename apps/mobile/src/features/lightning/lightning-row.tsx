import type { LatLon } from '@storm/core/geo/point';
import { ZOOM } from '@storm/map-style/camera';
import { formatAge } from '@storm/strings/format';
import { lightningStrings } from '@storm/strings/lightning';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { showOnMap } from '@/features/map-state/selection.ts';
import { Row } from '@/ui/row.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { useLightning, useLightningNear } from './lightning.ts';

export function LightningRow({ place }: { place: LatLon }): ReactNode {
  const t = useStrings(lightningStrings);
  const reader = useReader();
  const lightning = useLightning();
  const near = useLightningNear(lightning, place);
  if (near.kind === 'unknown') return <Row icon={CloudOff} title={near.words} detail={t.ifThunder} />;
  const source = t.providers[lightning.data?.provider ?? 'glm'];
  if (near.kind === 'none')
    return <Row icon={Zap} title={near.words} detail={`${t.lastHalfHour}, ${source}`} />;
  const { id, lat, lon, time } = near.strike;
  const view = { centre: { lat, lon }, zoom: ZOOM.county };
  return (
    <Row
      icon={Zap}
      title={near.words}
      detail={`${formatAge(time, reader)}, ${source}`}
      onPress={() => showOnMap({ view, layer: 'lightning', selection: { kind: 'strike', id } })}
    >
      {near.kind === 'close' && <Text>{t.goIndoors}</Text>}
    </Row>
  );
}
