// Writes map files in the hurricane center's form.
import { strToU8, zipSync } from 'fflate';

type Path = readonly number[][];

const coordinates = (path: Path): string =>
  `<coordinates>${path.map((at) => `${at.join()},0`).join(' ')}</coordinates>`;

export const point = (at: number[]): string => `<Point>${coordinates([at])}</Point>`;
export const line = (path: Path): string => `<LineString>${coordinates(path)}</LineString>`;
export const polygon = (ring: Path): string =>
  `<Polygon><outerBoundaryIs><LinearRing>${coordinates(ring)}</LinearRing></outerBoundaryIs></Polygon>`;

export function extendedData(fields: Record<string, string | number>): string {
  const data = Object.entries(fields).map(
    ([name, value]) => `<Data name="${name}"><value>${value}</value></Data>`,
  );
  return `<ExtendedData>${data.join('')}</ExtendedData>`;
}

/** `about` is the document's own `extendedData`. */
export function kml(name: string, placemarks: string[], about = ''): string {
  const body = placemarks.map((placemark) => `<Placemark>${placemark}</Placemark>`).join('\n');
  return `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>${name}</name>${about}${body}</Document></kml>`;
}

export const kmz = (document: string): Buffer => Buffer.from(zipSync({ 'doc.kml': strToU8(document) }));
