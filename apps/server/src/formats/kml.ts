import { Area, Line, type Geometry } from '@storm/core/geo/geometry';
import { kml } from '@tmcw/togeojson';
import { simplify } from '@turf/simplify';
import { DOMParser } from '@xmldom/xmldom';
import { unzipSync } from 'fflate';
import { checkXml } from './xml.ts';

export interface Shape {
  geometry: Area | Line;
  properties: Record<string, unknown>;
}

const MOST_UNPACKED_BYTES = 8 * 2 ** 20;

/** The files of a zip whose names match. fflate never unpacks more than a file declares, so that is checked. */
export function unzip(bytes: Uint8Array, wanted: RegExp): Record<string, Uint8Array> {
  let unpacked = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!wanted.test(name)) return false;
      unpacked += Math.max(size, originalSize);
      if (unpacked > MOST_UNPACKED_BYTES)
        throw new Error(`a zip unpacks to over ${MOST_UNPACKED_BYTES} bytes`);
      return true;
    },
  });
}

export const partsOf = (geometry: GeoJSON.Geometry | null): GeoJSON.Geometry[] =>
  geometry?.type === 'GeometryCollection' ? geometry.geometries.flatMap(partsOf) : geometry ? [geometry] : [];

/** The lines and areas among features. Points are only labels. */
export function shapesOf(features: GeoJSON.Feature<GeoJSON.Geometry | null>[]): Shape[] {
  return features.flatMap(({ geometry, properties }) =>
    partsOf(geometry)
      .filter(({ type }) => !type.endsWith('Point'))
      .map((part) => ({ geometry: Area.or(Line).parse(part), properties: properties ?? {} })),
  );
}

export interface KmlDocument {
  name: string;
  /** The document's own `ExtendedData`. */
  data: Record<string, string>;
  /** Unchecked, so that an odd one need not cost the others. */
  placemarks: GeoJSON.Feature<GeoJSON.Geometry | null>[];
}

function openKml(bytes: Uint8Array): KmlDocument {
  const document = new DOMParser().parseFromString(checkXml(new TextDecoder().decode(bytes)), 'text/xml');
  if (document.documentElement?.localName !== 'kml') throw new Error('a map file is not KML');
  const name = document.getElementsByTagName('name').item(0)?.textContent ?? '';
  const data = [...document.getElementsByTagName('Data')]
    .filter(({ parentNode }) => parentNode?.parentNode?.localName === 'Document')
    .map((field) => [field.getAttribute('name'), field.textContent?.trim()]);
  return { name, data: Object.fromEntries(data), placemarks: kml(document).features };
}

/** As KML has it, the first document in the zip is the main one. */
export function openKmz(bytes: Uint8Array): KmlDocument {
  const [main] = Object.values(unzip(bytes, /\.kml$/i));
  if (!main) throw new Error('a map file holds no KML');
  return openKml(main);
}

export function readKml(bytes: Uint8Array): { name: string; shapes: Shape[] } {
  const { name, placemarks } = openKml(bytes);
  return { name, shapes: shapesOf(placemarks) };
}

export function readKmz(bytes: Uint8Array): Shape[] {
  return Object.values(unzip(bytes, /\.kml$/i)).flatMap((file) => readKml(file).shapes);
}

type Nested = number[] | Nested[];

/** Four decimals are 11 m. KML's heights go too. */
function rounded(coordinates: Nested): Nested {
  if (typeof coordinates[0] !== 'number') return (coordinates as Nested[]).map(rounded);
  return (coordinates as number[]).slice(0, 2).map((degrees) => Math.round(degrees * 1e4) / 1e4);
}

export function thinned<Kind extends Geometry>(geometry: Kind, toleranceDegrees: number): Kind {
  let { coordinates } = geometry;
  try {
    ({ coordinates } = simplify(geometry, { tolerance: toleranceDegrees }));
  } catch {
    // Turf refuses a ring of next to no area. Such a shape still answers, so it is kept whole.
  }
  return { ...geometry, coordinates: rounded(coordinates) };
}
