import { floorTo, MINUTE } from '@storm/core/time';
import { gaugeMarks } from '@storm/core/water/gauges';
import { gaugesOverlay } from '@storm/map-style/layers/gauges';
import { NO_OVERLAY, type Overlay } from '@storm/map-style/overlay';
import { waterStrings } from '@storm/strings/water';
import { useMemo } from 'react';
import { useNow } from '@/data/clock.ts';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { selectOnMap, useMapSelection } from '@/features/map-state/selection.ts';
import { useScheme } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';
import { useGauges } from './water-data.ts';

export function useGaugeOverlay(): Overlay {
  const shown = useLayerShown('gauges');
  const { data } = useGauges(shown);
  const [scheme, words, selection] = [useScheme(), useStrings(waterStrings), useMapSelection()];
  const selectedId = selection?.kind === 'gauge' ? selection.id : undefined;
  const now = floorTo(useNow(), 5 * MINUTE);
  return useMemo((): Overlay => {
    if (!shown || !data) return NO_OVERLAY;
    return {
      ...gaugesOverlay(scheme, { gauges: gaugeMarks(data, now), words, selectedId }),
      onPress: ([hit]) => selectOnMap({ kind: 'gauge', id: String(hit!.id) }),
    };
  }, [shown, data, scheme, words, selectedId, now]);
}
