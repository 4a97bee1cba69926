import { colorAt, NO_COVERAGE_COLOR, PALETTES, channelsOf, type Palette } from '@storm/core/radar/palette';
import { shapesOf, type Sketch } from '@storm/core/radar/sketch';
import type { Frame } from '@storm/core/radar/timeline';
import { SATELLITE_MAX_ZOOM } from '@storm/core/satellite/frame';
import { geoJsonSource, type Overlay, type Source } from '../overlay.ts';
import { sourceIdOf, type FrameLoad } from './frame-loading.ts';

const OPACITY = 0.88;

/** Past `maxzoom` a tile holds no more detail, so the map enlarges the last one. */
function sourceOf({ layer, model, tileUrlTemplate }: Frame, serverUrl: string, palette: Palette): Source {
  if (layer === 'satellite')
    return {
      type: 'raster',
      tiles: [serverUrl + tileUrlTemplate],
      tileSize: 256,
      maxzoom: SATELLITE_MAX_ZOOM,
    };
  const tiles = [serverUrl + tileUrlTemplate + (palette === 'standard' ? '' : `?palette=${palette}`)];
  // A model's cells are 3 km or more. Drawing its tiles at twice the size lets a phone hold all 48 hours.
  if (layer === 'future' && model !== 'nowcast') return { type: 'raster', tiles, tileSize: 512, maxzoom: 9 };
  return { type: 'raster', tiles, tileSize: 256, maxzoom: layer === 'local' ? 13 : 11 };
}

/** Every frame of `held` has its tiles, so that a step of the loop changes only which can be seen. */
export function frameLayers(
  held: readonly FrameLoad[],
  seen: FrameLoad | undefined,
  serverUrl: string,
  palette: Palette,
): Overlay {
  const byId = new Map(held.map((load) => [sourceIdOf(load), load.frame]));
  return {
    sources: Object.fromEntries([...byId].map(([id, frame]) => [id, sourceOf(frame, serverUrl, palette)])),
    layers: [...byId.keys()].sort().map((id) => ({
      id,
      source: id,
      type: 'raster',
      level: 'radar',
      paint: {
        'raster-opacity': seen && id === sourceIdOf(seen) ? OPACITY : 0,
        'raster-opacity-transition': { duration: 0 },
        'raster-fade-duration': 0,
      },
    })),
  };
}

const rgbaOf = ([red, green, blue, opacity]: number[]): string =>
  `rgba(${red},${green},${blue},${(opacity! / 255).toFixed(2)})`;

export function sketchLayers(sketch: Sketch, palette: Palette): Overlay {
  const shapes = shapesOf(sketch).map(({ dbz, area }) => ({
    geometry: area,
    properties: {
      color: rgbaOf(
        dbz === null ? channelsOf(NO_COVERAGE_COLOR) : colorAt(PALETTES.reflectivity[palette], dbz),
      ),
    },
  }));
  return {
    sources: { 'radar-sketch': { ...geoJsonSource(shapes), tolerance: 0, maxzoom: 8 } as Source },
    layers: [
      {
        id: 'radar-sketch',
        source: 'radar-sketch',
        type: 'fill',
        level: 'radar',
        // Smoothed edges would draw a seam between rows.
        paint: { 'fill-color': ['get', 'color'], 'fill-opacity': OPACITY, 'fill-antialias': false },
      },
    ],
  };
}
