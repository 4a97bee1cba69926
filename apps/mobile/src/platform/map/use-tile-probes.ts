import { tileAt } from '@storm/core/geo/tile';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { CanvasProps } from './canvas-props.ts';

/**
 * Asks whether one tile of each new raster source is there, without fetching it. MapLibre Native takes a 404 for an
 * empty tile, and Mapbox on Android (@rnmapbox/maps 10.3.5) reports no failure at all. Such failures of the other
 * tiles go unnoticed.
 */
export function useTileProbes({
  drawing,
  camera,
  onTilesFailed,
}: Pick<CanvasProps, 'drawing' | 'camera' | 'onTilesFailed'>): void {
  const probed = useRef(new Set<string>());
  const report = useEffectEvent(onTilesFailed);
  useEffect(() => {
    for (const [id, source] of Object.entries(drawing.sources)) {
      if (source.type !== 'raster' || !source.tiles?.[0] || probed.current.has(id)) continue;
      // The map itself is likely to want this one, so the server draws nothing more for it.
      const zoom = Math.round(camera.zoom + Math.log2(512 / (source.tileSize ?? 512)));
      const tile = tileAt(camera.centre, Math.min(zoom, source.maxzoom ?? zoom));
      const url = source.tiles[0].replace(/\{([zxy])\}/g, (_, axis: keyof typeof tile) => String(tile[axis]));
      fetch(url, { method: 'HEAD' }).then(
        ({ ok }) => ok || report(id),
        () => report(id),
      );
    }
    probed.current = new Set(Object.keys(drawing.sources));
  }, [drawing, camera]);
}
