import { loadArtwork, queryAt, watchTiles, whenReady } from '@storm/map-style/browser/maplibre';
import { redraw } from '@storm/map-style/browser/redraw';
import { ZOOM } from '@storm/map-style/camera';
import { PALETTES } from '@storm/map-style/palette';
import { LAND_LAYER, styleOf } from '@storm/map-style/style';
import { Map as MapLibreMap, prewarm, setWorkerCount, setWorkerUrl, type MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import type { CanvasProps } from './canvas-props.ts';

setWorkerUrl(`${process.env.EXPO_BASE_URL ?? ''}/maplibre-gl-worker.mjs`);
// With one, the warnings would wait in line behind the base map.
setWorkerCount(2);
// They start while the map is being made, and outlast it for the next one.
prewarm();

/** Browsers make no request to Mapbox, whose library for them cannot draw without its servers. */
export const mapboxToken: string | undefined = undefined;

function createMap(container: HTMLElement, { scheme, drawing, camera }: CanvasProps): MapLibreMap {
  const map = new MapLibreMap({
    container,
    // Whole, because each layer that is added later is checked against a copy of the style.
    style: styleOf(scheme, drawing),
    validateStyle: __DEV__,
    center: [camera.centre.lon, camera.centre.lat],
    zoom: camera.zoom,
    minZoom: ZOOM.least,
    maxZoom: ZOOM.most,
    // North stays up, so that "moving northeast" means what it shows.
    dragRotate: false,
    maxPitch: 0,
    attributionControl: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // These stand in for the library's style sheet, which would be loaded before the first screen.
  Object.assign(map.getCanvas().style, {
    position: 'absolute',
    touchAction: 'none',
    cursor: 'grab',
    outlineOffset: '-3px',
  });
  // For the browser tests, which cannot see into a canvas.
  Object.assign(container, { map });
  return map;
}

export function MapCanvas(props: CanvasProps): ReactNode {
  const { label, scheme, drawing, camera } = props;
  const container = useRef<HTMLDivElement>(null);
  const drawn = useRef(drawing);
  const aimed = useRef(camera);
  const [map, setMap] = useState<MapLibreMap>();
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    const artwork = loadArtwork();
    const created = createMap(container.current!, latest());
    [drawn.current, aimed.current] = [latest().drawing, latest().camera];
    const pointOf = ({ lngLat }: MapMouseEvent) => ({ lat: lngLat.lat, lon: lngLat.wrap().lng });
    created.on('click', (event) => latest().onPress(pointOf(event), queryAt(created, event.point)));
    created.on('contextmenu', (event) => latest().onLongPress(pointOf(event)));
    created.on('moveend', () => {
      const { lat, lng } = created.getCenter().wrap();
      latest().onMoved({ centre: { lat, lon: lng }, zoom: created.getZoom() });
    });
    watchTiles(created, {
      onSettled: (sourceId) => latest().onSettled(sourceId),
      onTilesFailed: (sourceId) => latest().onTilesFailed(sourceId),
    });
    whenReady(created, artwork, () => setMap(created));
    return () => created.remove();
  }, []);

  useEffect(() => {
    if (!map) return;
    redraw(map, drawn.current, drawing);
    drawn.current = drawing;
  }, [map, drawing]);
  useEffect(
    () => void map?.setPaintProperty(LAND_LAYER, 'background-color', PALETTES[scheme].land),
    [map, scheme],
  );
  useEffect(() => map?.getCanvas().setAttribute('aria-label', label), [map, label]);
  useEffect(() => {
    // A glide to where the map already is would draw it at every frame all the same.
    if (!map || camera === aimed.current) return;
    aimed.current = camera;
    map.easeTo({
      center: [camera.centre.lon, camera.centre.lat],
      zoom: camera.zoom,
      duration: latest().glideMs,
    });
  }, [map, camera]);

  return (
    <div
      ref={container}
      data-testid="map"
      style={{ position: 'absolute', inset: 0, overflow: 'hidden', zIndex: 0 }}
    />
  );
}
