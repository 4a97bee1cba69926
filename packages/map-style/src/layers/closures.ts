import type { RoadEvent } from '@storm/core/evac/features';
import { toPosition } from '@storm/core/geo/geometry';
import type { Scheme } from '@storm/design/tokens';
import { geoJsonSource, type OverlayLayer, type Source } from '../overlay.ts';
import { inksFor } from './look.ts';

export function closureMarks(
  id: string,
  closures: readonly RoadEvent[],
  scheme: Scheme,
): { source: Source; layer: OverlayLayer } {
  const { shut, text } = inksFor(scheme);
  return {
    source: geoJsonSource(
      closures.map((closure) => ({
        geometry: { type: 'Point', coordinates: toPosition(closure) },
        properties: { id: closure.id, name: closure.road },
      })),
    ),
    layer: {
      id,
      source: id,
      type: 'symbol',
      level: 'marks',
      layout: { 'icon-image': 'cross', 'icon-allow-overlap': true },
      paint: { 'icon-color': shut, 'icon-halo-color': text, 'icon-halo-width': 1.2 },
    },
  };
}
