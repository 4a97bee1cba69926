import type { Position } from '@storm/core/geo/geometry';
import type { ModelCycle } from '@storm/core/storms/models';
import { nearLon } from '@storm/core/storms/track';
import { MODEL_COLORS } from '@storm/map-style/layers/storm-look';
import { geoJsonSource, type Overlay } from '@storm/map-style/overlay';
import { useMemo } from 'react';
import { useColors, useScheme } from '@/ui/theme.ts';

/** Thin and all alike, so that none passes for the forecast. List it before the storms, to lie beneath them. */
export function useModelOverlay(cycles: readonly ModelCycle[]): Overlay {
  const { surface } = useColors();
  const color = MODEL_COLORS[useScheme()];
  return useMemo(() => {
    const features = cycles
      .flatMap(({ tracks }) => tracks)
      .flatMap(({ name, points }) => {
        const path = points.map(({ lat, lon }): Position => [nearLon(lon, points[0]!.lon), lat]);
        return [
          { geometry: { type: 'LineString' as const, coordinates: path } },
          { geometry: { type: 'Point' as const, coordinates: path.at(-1)! }, properties: { name } },
        ];
      });
    const shared = { source: 'storm-models', level: 'lines' } as const;
    return {
      sources: { 'storm-models': geoJsonSource(features) },
      layers: [
        { ...shared, id: 'storm-models', type: 'line', paint: { 'line-color': color, 'line-width': 1.1 } },
        {
          ...shared,
          id: 'storm-models-name',
          type: 'symbol',
          filter: ['has', 'name'],
          layout: {
            'text-field': ['get', 'name'],
            'text-size': 10,
            'text-variable-anchor': ['left', 'bottom', 'top'],
            'text-radial-offset': 0.3,
          },
          paint: { 'text-color': color, 'text-halo-color': surface, 'text-halo-width': 1.2 },
        },
      ],
    };
  }, [cycles, color, surface]);
}
