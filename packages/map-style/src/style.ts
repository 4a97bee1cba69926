import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Scheme } from '@storm/design/tokens';
import { baseLayers, BUNDLED_SOURCE, ONLINE_SOURCE } from './base-layers.ts';
import type { OnlineTiles } from './online-tiles.ts';
import type { Layer, Level, Overlay, Source } from './overlay.ts';
import { PALETTES } from './palette.ts';

export { loadBundledBase } from './bundled-base.ts';

/** Browsers take this as a CSS font family. Phones take it as the folder that holds the glyphs. */
export const FONT = 'Overpass700';

export interface MapContents {
  scheme: Scheme;
  /** From `loadBundledBase`. */
  base: Source;
  online?: OnlineTiles | undefined;
  overlays?: readonly Overlay[];
}

/** Everything on the map above its background, with the layers in order from the bottom. */
export interface Drawing {
  sources: Record<string, Source>;
  layers: Layer[];
}

export const LAND_LAYER = 'base-ground';
export const NOTHING_DRAWN: Drawing = { sources: {}, layers: [] };

const inOurFont = (layer: Layer): Layer =>
  layer.type === 'symbol' ? { ...layer, layout: { ...layer.layout, 'text-font': [FONT] } } : layer;

export function drawingOf({ scheme, base, online, overlays = [] }: MapContents): Drawing {
  const { fills, lines, names } = baseLayers(PALETTES[scheme], online);
  const given = overlays.flatMap((overlay) => overlay.layers);
  const at = (wanted: Level): Layer[] =>
    given.flatMap(({ level, pressable: _pressable, ...layer }) => (level === wanted ? [layer] : []));
  return {
    sources: Object.assign(
      { [BUNDLED_SOURCE]: base },
      online && { [ONLINE_SOURCE]: { type: 'vector', url: online.url } },
      ...overlays.map((overlay) => overlay.sources),
    ),
    layers: [
      ...fills,
      ...at('ground'),
      ...at('radar'),
      ...lines,
      ...at('areas'),
      ...at('lines'),
      ...names,
      ...at('marks'),
      ...at('places'),
    ].map(inOurFont),
  };
}

/** Bare land, for a renderer to start from and put a drawing on. */
export function blankStyle(scheme: Scheme): StyleSpecification {
  return {
    version: 8,
    // A radar frame must replace the one before it at once.
    transition: { duration: 0, delay: 0 },
    sources: {},
    layers: [{ id: LAND_LAYER, type: 'background', paint: { 'background-color': PALETTES[scheme].land } }],
  };
}

export function styleOf(scheme: Scheme, { sources, layers }: Drawing): StyleSpecification {
  const blank = blankStyle(scheme);
  return { ...blank, sources, layers: [...blank.layers, ...layers] };
}

/** The whole map as one style, for a renderer that works out the changes itself. */
export function mapStyle(contents: MapContents): StyleSpecification {
  return styleOf(contents.scheme, drawingOf(contents));
}
