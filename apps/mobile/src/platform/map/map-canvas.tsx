import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  LogManager,
  Map as MapLibreMap,
  RasterSource,
  VectorSource,
  type CameraRef,
  type LayerProps,
  type LngLat,
  type MapRef,
} from '@maplibre/maplibre-react-native';
import { toLatLon } from '@storm/core/geo/geometry';
import { ZOOM } from '@storm/map-style/camera';
import { boxAround, hitsOf } from '@storm/map-style/press';
import { memo, useEffect, useEffectEvent, useMemo, useRef, type ReactNode } from 'react';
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

export const mapboxToken: string | undefined = undefined;

const IMAGES = Object.fromEntries(ICON_IMAGES.map(({ name, image }) => [name, { source: image, sdf: true }]));

/** The library tells of a failed tile only in its log, which has one handler for all maps. */
const tileFailureListeners = new Set<(sourceId: string) => void>();
LogManager.onLog(({ message }) => {
  const sourceId = /Failed to load tile \S+ for source (\S+): /.exec(message)?.[1];
  if (sourceId) for (const listener of tileFailureListeners) listener(sourceId);
  return sourceId !== undefined;
});

const Group = memo(({ id, source, layers }: SourceGroup): ReactNode => {
  // A layer with a new neighbour is made anew. When `beforeId` changes, iOS takes the layer off and never puts it back,
  // and Android throws if it has become the top one.
  const children = layers.map(({ layer, below }) => (
    <Layer key={`${layer.id} ${below}`} {...(layer as LayerProps)} beforeId={below} />
  ));
  if (source.type === 'geojson') {
    const { type: _, ...options } = source;
    return (
      <GeoJSONSource id={id} {...options}>
        {children}
      </GeoJSONSource>
    );
  }
  const { type, ...options } = source;
  const TileSource = type === 'raster' ? RasterSource : VectorSource;
  return (
    <TileSource id={id} {...options}>
      {children}
    </TileSource>
  );
}, isSameGroup);

const viewOf = ({ centre, zoom }: CanvasProps['camera']) => ({
  center: [centre.lon, centre.lat] as LngLat,
  zoom,
});

/** MapLibre Native, for phones with no Mapbox token. */
export function MapCanvas({
  label,
  scheme,
  drawing,
  camera,
  glideMs,
  onPress,
  onLongPress,
  onMoved,
  onSettled,
  onTilesFailed,
}: CanvasProps): ReactNode {
  const map = useRef<MapRef>(null);
  const mover = useRef<CameraRef>(null);
  const style = useMemo(() => phoneStyleJson(scheme), [scheme]);
  const { first, onStyleLoaded } = usePhoneCamera(camera, () =>
    mover.current?.easeTo({ ...viewOf(camera), duration: glideMs }),
  );
  const reportFailure = useEffectEvent(onTilesFailed);
  useEffect(() => {
    const listener = (sourceId: string): void => reportFailure(sourceId);
    tileFailureListeners.add(listener);
    return () => void tileFailureListeners.delete(listener);
  }, []);
  useTileProbes({ drawing, camera, onTilesFailed });

  return (
    <MapLibreMap
      ref={map}
      aria-label={label}
      style={StyleSheet.absoluteFill}
      mapStyle={style}
      // A surface view would show through the sheets and screens that slide over it.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={onStyleLoaded}
      onDidFinishRenderingFrameFully={() => onSettled()}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) => onMoved({ centre: toLatLon(center), zoom })}
      onLongPress={({ nativeEvent }) => onLongPress(toLatLon(nativeEvent.lngLat))}
      onPress={({
        nativeEvent: {
          lngLat,
          point: [x, y],
        },
      }) =>
        onPress(toLatLon(lngLat), async (layerId, reach) => {
          const found = await map.current?.queryRenderedFeatures(boxAround(x, y, reach), {
            layers: [layerId],
          });
          return hitsOf(found);
        })
      }
    >
      <Camera ref={mover} initialViewState={viewOf(first)} minZoom={ZOOM.least} maxZoom={ZOOM.most} />
      <Images images={IMAGES} />
      {groupsOf(drawing).map((group) => (
        <Group key={keyOf(group)} {...group} />
      ))}
    </MapLibreMap>
  );
}
