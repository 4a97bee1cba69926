import { CORRIDOR_KM, type Milestone } from '@storm/core/situation/drive';
import type { RoadEvent } from '@storm/core/evac/features';
import { toPosition } from '@storm/core/geo/geometry';
import type { Scheme } from '@storm/design/tokens';
import { geoJsonSource, type Overlay } from '@storm/map-style/overlay';
import { closureMarks } from '../map/closure-marks.ts';
import { inksFor } from '../map/look.ts';

const ID = 'evac-corridor';
/** At zoom 0 and Florida's latitude. */
const KM_PER_POINT = 68;

export function corridorOverlay(
  scheme: Scheme,
  corridor: Milestone[],
  closures: readonly RoadEvent[],
): Overlay {
  const { route, halo } = inksFor(scheme);
  const widthAt = (zoom: number): number => (2 * CORRIDOR_KM * 2 ** zoom) / KM_PER_POINT;
  const line = {
    source: ID,
    type: 'line',
    level: 'lines',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
  } as const;
  const marks = closureMarks(`${ID}-closures`, closures, scheme);
  const path = corridor.map(toPosition);
  return {
    sources: {
      [ID]: geoJsonSource([{ geometry: { type: 'LineString', coordinates: path } }]),
      [`${ID}-end`]: geoJsonSource([{ geometry: { type: 'Point', coordinates: path.at(-1)! } }]),
      [marks.layer.id]: marks.source,
    },
    layers: [
      {
        ...line,
        id: `${ID}-band`,
        maxzoom: 8,
        paint: {
          'line-color': route,
          'line-opacity': 0.18,
          'line-width': ['interpolate', ['exponential', 2], ['zoom'], 0, widthAt(0), 8, widthAt(8)],
        },
      },
      {
        ...line,
        id: `${ID}-line`,
        paint: { 'line-color': route, 'line-width': 2.5, 'line-dasharray': [1, 2] },
      },
      {
        id: `${ID}-end`,
        source: `${ID}-end`,
        type: 'symbol',
        level: 'marks',
        layout: { 'icon-image': 'diamond', 'icon-allow-overlap': true },
        paint: { 'icon-color': route, 'icon-halo-color': halo, 'icon-halo-width': 1.5 },
      },
      marks.layer,
    ],
  };
}
