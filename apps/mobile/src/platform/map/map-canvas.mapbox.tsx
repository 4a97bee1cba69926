import {
  Camera,
  CircleLayer,
  FillLayer,
  Images,
  LineLayer,
  MapView,
  RasterLayer,
  RasterSource,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  SymbolLayer,
  VectorSource,
} from '@rnmapbox/maps';
import { toLatLon, toPosition, type Position } from '@storm/core/geo/geometry';
import { SPACE } from '@storm/design/tokens';
import { ZOOM } from '@storm/map-style/camera';
import { hitsOf } from '@storm/map-style/press';
import { memo, useEffect, useMemo, useRef, type ElementType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CanvasProps } from './canvas-props.ts';
import {
  groupsOf,
  ICON_IMAGES,
  isSameGroup,
  keyOf,
  phoneStyleJson,
  type SourceGroup,
} from './phone-style.ts';
import { usePhoneCamera } from './use-phone-camera.ts';
import { useTileProbes } from './use-tile-probes.ts';

export const mapboxToken: string | undefined = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
void setAccessToken(mapboxToken ?? null);

const IMAGES = Object.fromEntries(
  ICON_IMAGES.map(({ name, image }) => [name, { image, sdf: true, scale: image.scale }]),
);
const LAYERS = {
  circle: CircleLayer,
  fill: FillLayer,
  line: LineLayer,
  raster: RasterLayer,
  symbol: SymbolLayer,
};
const LOGO_WIDTH = 92;
/** The camera is reported at every frame, and `onMapIdle` waits for tiles that may never come. */
const SETTLED_MS = 120;

const camelCase = (name: string): string =>
  name.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());

/** The library's own `<Style>` does the same, but cannot put a layer under another. */
function layerElement({ layer, below }: SourceGroup['layers'][number]): ReactElement {
  const TypedLayer: ElementType = LAYERS[layer.type];
  const style = Object.entries({ ...layer.layout, ...layer.paint }).map(([name, value]) => [
    camelCase(name),
    value,
  ]);
  const props: object = {
    id: layer.id,
    sourceLayerID: layer['source-layer'],
    belowLayerID: below,
    minZoomLevel: layer.minzoom,
    maxZoomLevel: layer.maxzoom,
    filter: layer.filter,
    style: Object.fromEntries(style),
  };
  return <TypedLayer key={layer.id} {...props} />;
}

const Group = memo(({ id, source, layers }: SourceGroup): ReactNode => {
  const shared = { id, maxZoomLevel: source.maxzoom, children: layers.map(layerElement) };
  if (source.type === 'geojson') {
    const data = typeof source.data === 'string' ? { url: source.data } : { shape: source.data };
    return <ShapeSource {...shared} {...data} tolerance={source.tolerance} />;
  }
  const tiles = { ...shared, url: source.url, tileUrlTemplates: source.tiles, minZoomLevel: source.minzoom };
  return source.type === 'raster' ? (
    <RasterSource {...tiles} tileSize={source.tileSize} />
  ) : (
    <VectorSource {...tiles} />
  );
}, isSameGroup);

const pointOf = (coordinates: number[]) => toLatLon(coordinates as Position);

const viewOf = ({ centre, zoom }: CanvasProps['camera']) => ({
  centerCoordinate: toPosition(centre),
  zoomLevel: zoom,
});

/** Mapbox, for phones built with a token. metro.config.js swaps it in. */
export function MapCanvas({
  label,
  scheme,
  drawing,
  camera,
  glideMs,
  insets,
  onPress,
  onLongPress,
  onMoved,
  onSettled,
  onTilesFailed,
}: CanvasProps): ReactNode {
  const map = useRef<MapView>(null);
  const mover = useRef<Camera>(null);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  const style = useMemo(() => phoneStyleJson(scheme), [scheme]);
  const { first, onStyleLoaded } = usePhoneCamera(camera, () =>
    mover.current?.setCamera({ ...viewOf(camera), animationMode: 'easeTo', animationDuration: glideMs }),
  );
  useEffect(() => setTelemetryEnabled(false), []);
  useTileProbes({ drawing, camera, onTilesFailed });

  const corner = { left: (insets.left ?? 0) + SPACE.s, bottom: (insets.bottom ?? 0) + SPACE.xl };
  return (
    <MapView
      ref={map}
      aria-label={label}
      style={StyleSheet.absoluteFill}
      styleJSON={style}
      projection="mercator"
      surfaceView={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={corner}
      attributionPosition={{ ...corner, left: corner.left + LOGO_WIDTH }}
      onDidFinishLoadingStyle={onStyleLoaded}
      onMapIdle={() => onSettled()}
      // The library's types leave out what it passes. Only iOS calls it.
      onMapLoadingError={(error?: { sourceId?: string }) => error?.sourceId && onTilesFailed(error.sourceId)}
      onCameraChanged={({ properties: { center, zoom } }) => {
        clearTimeout(settling.current);
        settling.current = setTimeout(() => onMoved({ centre: pointOf(center), zoom }), SETTLED_MS);
      }}
      onLongPress={({ geometry }) => onLongPress(pointOf(geometry.coordinates))}
      onPress={({ geometry, properties: { screenPointX: x, screenPointY: y } }) =>
        onPress(pointOf(geometry.coordinates), async (layerId, reach) => {
          const found = await map.current?.queryRenderedFeaturesInRect(
            [y - reach, x - reach, y + reach, x + reach],
            [],
            [layerId],
          );
          return hitsOf(found?.features);
        })
      }
    >
      <Camera
        ref={mover}
        defaultSettings={viewOf(first)}
        minZoomLevel={ZOOM.least}
        maxZoomLevel={ZOOM.most}
      />
      <Images images={IMAGES} />
      {groupsOf(drawing).map((group) => (
        <Group key={keyOf(group)} {...group} />
      ))}
    </MapView>
  );
}
