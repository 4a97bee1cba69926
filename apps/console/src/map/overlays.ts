import type { ShapesReply } from '@storm/core/alerts/status';
import type { Geometry } from '@storm/core/geo/geometry';
import type { RadarFrame } from '@storm/core/radar/frame';
import { COLORS, type Scheme } from '@storm/design/tokens';
import { geoJsonSource, NO_OVERLAY, type Overlay } from '@storm/map-style/overlay';

/** The dark scheme's red for text is too pale to read as red over radar. */
const WARNING_RED: Record<Scheme, string> = { light: COLORS.light.danger, dark: '#FF453A' };

export function radarOverlay(frame: RadarFrame | undefined): Overlay {
  if (!frame) return NO_OVERLAY;
  const id = `radar-${frame.validTime}`;
  return {
    sources: {
      [id]: { type: 'raster', tiles: [location.origin + frame.tileUrlTemplate], tileSize: 256, maxzoom: 10 },
    },
    layers: [{ id, source: id, type: 'raster', level: 'radar', paint: { 'raster-opacity': 0.7 } }],
  };
}

/** Only the warnings that follow single storms. The outlines of a hurricane's would bury the map. */
export function warningsOverlay(shapes: ShapesReply['shapes'], scheme: Scheme): Overlay {
  const stormBased = shapes.filter(
    ({ level, hazard }) =>
      level !== 'watch' && ['tornado', 'thunderstorm', 'flash-flood', 'extreme-wind'].includes(hazard),
  );
  const outlines = stormBased.map(({ geometry }) => geometry);
  return linesOverlay('warnings', outlines, WARNING_RED[scheme], 2);
}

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
