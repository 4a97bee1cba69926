// What a feature gives the map. It is plain style-spec data, so that all three renderers draw it alike.
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  GeoJSONSourceSpecification,
  LineLayerSpecification,
  RasterLayerSpecification,
  RasterSourceSpecification,
  SymbolLayerSpecification,
  VectorSourceSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Geometry } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';

export type { ExpressionSpecification as Expression } from '@maplibre/maplibre-gl-style-spec';

/**
 * From the bottom up. The coast, borders and roads lie above `radar`, and the names of towns above `lines`.
 * Broad fills belong in `ground`, where they cannot tint the radar's colours.
 */
export const LEVELS = ['ground', 'radar', 'areas', 'lines', 'marks', 'places'] as const;
export type Level = (typeof LEVELS)[number];

/** For `icon-image`: 24 points wide at `icon-size` 1, and coloured by `icon-color` and `icon-halo-color`. */
export const ICON_NAMES = [
  'arrow',
  'bolt',
  'cross',
  'diamond',
  'hurricane',
  'minus',
  'pin',
  'plus',
  'shelter',
  'square',
  'tornado',
  'triangle',
  'tropical-storm',
] as const;
export type IconName = (typeof ICON_NAMES)[number];

type TileFields = 'type' | 'url' | 'tiles' | 'minzoom' | 'maxzoom';

/** Only the fields that all three renderers take. Tile addresses must be absolute. */
export type Source =
  | Pick<GeoJSONSourceSpecification, 'type' | 'data' | 'maxzoom' | 'tolerance'>
  | Pick<RasterSourceSpecification, TileFields | 'tileSize'>
  | Pick<VectorSourceSpecification, TileFields>;

export type Layer =
  | CircleLayerSpecification
  | FillLayerSpecification
  | LineLayerSpecification
  | RasterLayerSpecification
  | SymbolLayerSpecification;

/** Leave `text-font` out: the map has one font, with the letters of Latin-1. */
export type OverlayLayer = Layer & { level: Level; pressable?: boolean };

export type Properties = Record<string, string | number | boolean | null>;

/**
 * Ids are shared by the whole map, so start them with the feature's name. GeoJSON is sent to the renderer again
 * only when `data` is a new object, and a tile source is kept for as long as its id and address stay.
 */
export interface Overlay {
  sources: Record<string, Source>;
  layers: OverlayLayer[];
  /** Gets what its pressable layers have under the finger, nearest first, unless another's thing was nearer. */
  onPress?: (hits: Properties[], point: LatLon) => void;
  /** What `onPress` would open. With a name, it is still offered when another overlay takes the press. */
  nameOf?: (hits: Properties[], point: LatLon) => string | undefined;
  /** Its marks come by the hundred, and would leave no room to press the warning around them. */
  yields?: boolean;
  /** An area with a `firm` hold keeps every press from marks that yield. A `loose` one gives up those right on a mark. */
  holdOf?: (hit: Properties) => 'firm' | 'loose' | undefined;
  /** The map waits for no more tiles, of that source or else of any. Some of them may have failed. */
  onSettled?: (sourceId?: string) => void;
  /** A tile did not come, and its place is blank. The source may be another overlay's. */
  onTilesFailed?: (sourceId: string) => void;
}

export const NO_OVERLAY: Overlay = { sources: {}, layers: [] };

export function geoJsonSource(features: readonly { geometry: Geometry; properties?: Properties }[]): Source {
  return {
    type: 'geojson',
    data: {
      type: 'FeatureCollection',
      features: features.map(({ geometry, properties = {} }) => ({ type: 'Feature', geometry, properties })),
    },
  };
}
