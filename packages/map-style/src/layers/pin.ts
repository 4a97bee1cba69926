import { toPosition } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { COLORS } from '@storm/design/tokens';
import { geoJsonSource, type Overlay } from '../overlay.ts';

export function pinOverlay(point: LatLon): Overlay {
  return {
    sources: {
      point: geoJsonSource([{ geometry: { type: 'Point', coordinates: toPosition(point) } }]),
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
}
