import type { Position } from '@storm/core/geo/geometry';
import type { Scheme } from '@storm/design/tokens';
import { geoJsonSource, type Overlay } from '@storm/map-style/overlay';
import { PALETTES } from '@storm/map-style/palette';

const ID = 'evac-radar-fade';
const WORLD: Position[] = [
  [-180, -85],
  [180, -85],
  [180, 85],
  [-180, 85],
  [-180, -85],
];

/** Fades the radar beneath the zones and the surge. Its reds and greens would otherwise pass for zones. */
export function radarFadeOverlay(scheme: Scheme): Overlay {
  return {
    sources: { [ID]: geoJsonSource([{ geometry: { type: 'Polygon', coordinates: [WORLD] } }]) },
    layers: [
      {
        id: ID,
        source: ID,
        type: 'fill',
        level: 'radar',
        paint: { 'fill-color': PALETTES[scheme].land, 'fill-opacity': 0.8 },
      },
    ],
  };
}
