// What the web app and the console both ask of maplibre-gl.
import type { Map as MapLibreMap } from 'maplibre-gl';
import icons from '../generated/icons.ts';
import { boxAround, hitsOf, type Query } from '../press.ts';
import { FONT } from '../style.ts';

type Artwork = [name: string, image: HTMLImageElement][];

/** The icons by name. Letters are drawn once and kept, so it also waits for the typeface. */
export async function loadArtwork(): Promise<Artwork> {
  const images = Object.entries(icons).map(([name, src]): Artwork[number] => [
    name,
    Object.assign(new Image(), { src }),
  ]);
  await Promise.allSettled([
    document.fonts.load(`12px ${FONT}`),
    ...images.map(([, image]) => image.decode()),
  ]);
  return images;
}

/** Calls `onReady` once a new map has its icons and can be drawn on, unless it is removed first. */
export function whenReady(map: MapLibreMap, artwork: Promise<Artwork>, onReady: () => void): void {
  let isRemoved = false;
  map.on('remove', () => (isRemoved = true));
  void Promise.all([artwork, map.once('style.load')]).then(([images]) => {
    if (isRemoved) return;
    for (const [name, image] of images) map.addImage(name, image, { sdf: true, pixelRatio: 2 });
    onReady();
  });
}

interface TileListeners {
  onSettled(sourceId?: string): void;
  onTilesFailed(sourceId: string): void;
}

export function watchTiles(map: MapLibreMap, listeners: TileListeners): void {
  map.on('idle', () => listeners.onSettled());
  map.on('error', (event) => {
    if ('sourceId' in event) listeners.onTilesFailed(String(event.sourceId));
    else console.error(event.error);
  });
  map.on('sourcedata', ({ sourceId, source, tile, isSourceLoaded }) => {
    if (!tile || source.type !== 'raster') return;
    // The library takes a 404 for a gap in the data, and no error. Our rasters have no gaps.
    if (tile.state === 'errored') listeners.onTilesFailed(sourceId);
    else if (isSourceLoaded) listeners.onSettled(sourceId);
  });
}

/** For a press at these pixels. */
export const queryAt =
  (map: MapLibreMap, { x, y }: { x: number; y: number }): Query =>
  (layerId, reach) =>
    hitsOf(map.queryRenderedFeatures(boxAround(x, y, reach), { layers: [layerId] }));
