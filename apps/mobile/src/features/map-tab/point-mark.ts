import { toPosition } from '@storm/core/geo/geometry';
import { COLORS } from '@storm/design/tokens';
import { geoJsonSource, NO_OVERLAY, type Overlay } from '@storm/map-style/overlay';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { openSheetAtom } from '@/features/map-state/selection.ts';

/** A pin on the spot whose sheet is open. */
export function usePointMark(): Overlay {
  const sheet = useAtomValue(openSheetAtom);
  return useMemo((): Overlay => {
    if (sheet?.kind !== 'point') return NO_OVERLAY;
    return {
      sources: {
        point: geoJsonSource([{ geometry: { type: 'Point', coordinates: toPosition(sheet.point) } }]),
      },
      layers: [
        {
          id: 'point-pin',
          source: 'point',
          level: 'places',
          type: 'symbol',
          layout: {
            'icon-image': 'pin',
            'icon-size': 1.25,
            'icon-offset': [0, -12],
            'icon-allow-overlap': true,
          },
          paint: {
            'icon-color': COLORS.light.ink,
            'icon-halo-color': COLORS.light.surface,
            'icon-halo-width': 2,
          },
        },
      ],
    };
  }, [sheet]);
}
