import type { Bounds } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type { Overlay } from '@storm/map-style/overlay';
import { loadBundledBase, mapStyle } from '@storm/map-style/style';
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
  /** For a click, or for Enter, which picks the middle of the map. */
  onPick?: (point: LatLon) => void;
  /** Points that can be dragged. */
  handles?: readonly LatLon[];
  onMoveHandle?: (index: number, point: LatLon) => void;
}

export default function Renderer({
  label,
  overlays,
  bounds,
  onPick,
  handles,
  onMoveHandle,
}: RendererProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre>();
  const scheme = useScheme();
  const [west, south, east, north] = bounds;
  const pick = useEffectEvent((point: LngLat) => onPick?.(toLatLon(point)));
  const moveHandle = useEffectEvent((index: number, point: LngLat) => onMoveHandle?.(index, toLatLon(point)));

  useEffect(() => {
    const created = new MapLibre({
      container: container.current!,
      attributionControl: false,
      dragRotate: false,
      // A double click while drawing is two corners, not a wish to zoom.
      doubleClickZoom: false,
      locale: { 'Map.Title': label },
    });
    const canvas = created.getCanvas();
    created.addControl(new NavigationControl({ showCompass: false }));
    created.on('click', ({ lngLat, originalEvent }) => originalEvent.target === canvas && pick(lngLat));
    canvas.addEventListener('keydown', ({ key }) => key === 'Enter' && pick(created.getCenter()));
    setMap(created);
    return () => created.remove();
  }, [label]);

  useEffect(() => void map?.setStyle(mapStyle({ scheme, base, overlays })), [map, scheme, overlays]);
  useEffect(() => void map?.fitBounds([west, south, east, north], FIT), [map, west, south, east, north]);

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
