import type { Geometry } from '@storm/core/geo/geometry';
import { COLORS, type Scheme } from '@storm/design/tokens';
import { geoJsonSource, type Overlay } from '@storm/map-style/overlay';

/** What is chosen: an audience, or the cell or storm at hand. Its casing keeps it clear of any radar colour. */
export function chosenOverlay(geometries: readonly Geometry[], scheme: Scheme): Overlay {
  const { link, surface } = COLORS[scheme];
  const [source, layout] = ['chosen', { 'line-join': 'round' } as const];
  return {
    sources: { chosen: geoJsonSource(geometries.map((geometry) => ({ geometry }))) },
    layers: [
      {
        id: 'chosen-fill',
        source,
        type: 'fill',
        level: 'areas',
        filter: ['==', ['geometry-type'], 'Polygon'],
        paint: { 'fill-color': link, 'fill-opacity': 0.3 },
      },
      {
        id: 'chosen-casing',
        source,
        type: 'line',
        level: 'lines',
        layout,
        paint: { 'line-color': surface, 'line-width': 5 },
      },
      {
        id: 'chosen-edge',
        source,
        type: 'line',
        level: 'lines',
        layout,
        paint: { 'line-color': link, 'line-width': 2.5 },
      },
    ],
  };
}

export function linesOverlay(
  id: string,
  geometries: readonly Geometry[],
  color: string,
  width: number,
): Overlay {
  return {
    sources: { [id]: geoJsonSource(geometries.map((geometry) => ({ geometry }))) },
    layers: [
      { id, source: id, type: 'line', level: 'areas', paint: { 'line-color': color, 'line-width': width } },
    ],
  };
}

export function filledOverlay(id: string, geometries: readonly Geometry[], color: string): Overlay {
  return {
    sources: { [id]: geoJsonSource(geometries.map((geometry) => ({ geometry }))) },
    layers: [
      { id, source: id, type: 'fill', level: 'areas', paint: { 'fill-color': color, 'fill-opacity': 0.65 } },
    ],
  };
}
