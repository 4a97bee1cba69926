// What the two phone renderers share.
import type { Scheme } from '@storm/design/tokens';
import glyphs from '@storm/map-style/generated/glyphs';
import icons from '@storm/map-style/generated/icons';
import type { Layer, Source } from '@storm/map-style/overlay';
import { blankStyle, FONT, type Drawing } from '@storm/map-style/style';
import { Directory, File, Paths } from 'expo-file-system';

const RANGES = Array.from({ length: 256 }, (_, index) => `${index * 256}-${index * 256 + 255}`);

/**
 * Phones read letters from an address, which must work with no network, so they are written to a folder.
 * A missing range would hold up every label of its tile, so the ranges that we lack are there too, empty.
 */
function glyphsAddress(): string | undefined {
  const root = new Directory(Paths.cache, 'map-glyphs');
  const fileOf = (range: string): File => new File(root, FONT, `${range}.pbf`);
  try {
    if (!fileOf(RANGES.at(-1)!).exists) {
      new Directory(root, FONT).create({ intermediates: true, idempotent: true });
      const known: Partial<Record<string, string>> = glyphs;
      for (const range of RANGES) fileOf(range).write(known[range] ?? '', { encoding: 'base64' });
    }
    return `${root.uri.replace(/\/$/, '')}/{fontstack}/{range}.pbf`;
  } catch {
    // On a full disk the map goes without names, and still shows the weather.
    return undefined;
  }
}

export const phoneStyleJson = (scheme: Scheme): string =>
  JSON.stringify({ ...blankStyle(scheme), glyphs: glyphsAddress() });

export const ICON_IMAGES = Object.entries(icons).map(([name, uri]) => ({ name, image: { uri, scale: 2 } }));

/** Both libraries nest layers in their source, so each layer names the one above it to keep the order. */
export interface SourceGroup {
  id: string;
  source: Source;
  layers: { layer: Layer; below: string | undefined }[];
}

export function groupsOf({ sources, layers }: Drawing): SourceGroup[] {
  const stacked = layers.map((layer, index) => ({ layer, below: layers[index + 1]?.id }));
  return Object.entries(sources).map(([id, source]) => ({
    id,
    source,
    layers: stacked.filter(({ layer }) => layer.source === id),
  }));
}

/** Rendering a source serialises its GeoJSON, so a radar step must leave the other groups alone. */
export function isSameGroup(a: SourceGroup, b: SourceGroup): boolean {
  return (
    a.source === b.source &&
    a.layers.length === b.layers.length &&
    a.layers.every(
      ({ layer, below }, index) => layer === b.layers[index]!.layer && below === b.layers[index]!.below,
    )
  );
}

/** A tile source cannot change its address, so a new address makes a new source. */
export const keyOf = ({ id, source }: SourceGroup): string =>
  source.type === 'geojson' ? id : `${id} ${source.url ?? source.tiles?.join()}`;
