import type { Bounds } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { loadArtwork, queryAt, watchTiles, whenReady } from '@storm/map-style/browser/maplibre';
import { redraw } from '@storm/map-style/browser/redraw';
import type { Overlay } from '@storm/map-style/overlay';
import { PALETTES } from '@storm/map-style/palette';
import { targetsAt, type Target } from '@storm/map-style/press';
import { blankStyle, drawingOf, LAND_LAYER, loadBundledBase, NOTHING_DRAWN } from '@storm/map-style/style';
import { keepingUnchanged } from '@storm/map-style/unchanged';
import { Map as MapLibre, Marker, NavigationControl, setWorkerUrl, type LngLat } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useScheme } from '../ui/theme.ts';

setWorkerUrl('/console/maplibre-gl-worker.mjs');
const base = await loadBundledBase();

const FIT = { padding: 32, maxZoom: 9, animate: false };
const toLatLon = ({ lat, lng }: LngLat): LatLon => ({ lat, lon: lng });

export interface RendererProps {
  label: string;
  overlays: Overlay[];
  /** The map moves here whenever these numbers change. */
  bounds: Bounds;
  /** A new one moves the map to `bounds` again, after somebody has panned away. */
  visit?: number;
  /** For a click, or for Enter, which picks the middle of the map. `targets` lie there, the likeliest first. */
  onPick?: (point: LatLon, targets: Target[]) => void;
  /** Points that can be dragged. */
  handles?: readonly LatLon[];
  onMoveHandle?: (index: number, point: LatLon) => void;
}

export default function Renderer({
  label,
  overlays,
  bounds,
  visit,
  onPick,
  handles,
  onMoveHandle,
}: RendererProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre>();
  const scheme = useScheme();
  const [west, south, east, north] = bounds;
  const drawn = useRef(NOTHING_DRAWN);
  const latest = useEffectEvent(() => ({ overlays, scheme, bounds }));
  const pick = useEffectEvent((on: MapLibre, at: LngLat) => {
    const point = toLatLon(at);
    // A map that is still blank has none of the layers to ask.
    const asked = drawn.current === NOTHING_DRAWN ? [] : overlays;
    void targetsAt(asked, point, queryAt(on, on.project(at))).then((targets) => onPick?.(point, targets));
  });
  const moveHandle = useEffectEvent((index: number, point: LngLat) => onMoveHandle?.(index, toLatLon(point)));

  useEffect(() => {
    const created = new MapLibre({
      container: container.current!,
      style: blankStyle(latest().scheme),
      bounds: latest().bounds,
      fitBoundsOptions: FIT,
      attributionControl: false,
      dragRotate: false,
      // A double click while drawing is two corners, not a wish to zoom.
      doubleClickZoom: false,
      locale: { 'Map.Title': label },
    });
    const canvas = created.getCanvas();
    created.addControl(new NavigationControl({ showCompass: false }));
    created.on(
      'click',
      ({ lngLat, originalEvent }) => originalEvent.target === canvas && pick(created, lngLat),
    );
    canvas.addEventListener('keydown', ({ key }) => key === 'Enter' && pick(created, created.getCenter()));
    watchTiles(created, {
      onSettled: (sourceId) => latest().overlays.forEach((overlay) => overlay.onSettled?.(sourceId)),
      onTilesFailed: (sourceId) => latest().overlays.forEach((overlay) => overlay.onTilesFailed?.(sourceId)),
    });
    whenReady(created, loadArtwork(), () => setMap(created));
    // For the browser tests, which cannot see into a canvas.
    Object.assign(container.current!, { map: created });
    return () => {
      drawn.current = NOTHING_DRAWN;
      setMap(undefined);
      created.remove();
    };
  }, [label]);

  useEffect(() => {
    if (!map) return;
    const drawing = keepingUnchanged(drawn.current, drawingOf({ scheme, base, overlays }));
    redraw(map, drawn.current, drawing);
    drawn.current = drawing;
  }, [map, scheme, overlays]);
  useEffect(
    () => void map?.setPaintProperty(LAND_LAYER, 'background-color', PALETTES[scheme].land),
    [map, scheme],
  );
  useEffect(
    () => void map?.fitBounds([west, south, east, north], FIT),
    [map, west, south, east, north, visit],
  );

  useEffect(() => {
    if (!map || !handles) return;
    const markers = handles.map(({ lat, lon }, index) => {
      const element = document.createElement('div');
      const marker = new Marker({ element, className: 'map-handle', draggable: true });
      marker
        .setLngLat([lon, lat])
        .addTo(map)
        .on('dragend', () => moveHandle(index, marker.getLngLat()));
      element.ariaHidden = 'true';
      element.removeAttribute('tabindex');
      return marker;
    });
    return () => markers.forEach((marker) => marker.remove());
  }, [map, handles]);

  return <div ref={container} className="map-canvas" data-picking={Boolean(onPick)} />;
}
