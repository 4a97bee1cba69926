import shapefile from 'shpjs';
import { shapesOf, type Shape } from './kml.ts';

/**
 * The layer whose name ends in `suffix`, among a zip's files. Undefined if there is none.
 * No .prj is read: the hurricane center's names a sphere, and its numbers are meant as plain degrees.
 */
export async function readLayer(
  files: Record<string, Uint8Array>,
  suffix: string,
): Promise<Shape[] | undefined> {
  const [shp, dbf] = ['shp', 'dbf'].map(
    (type) => Object.entries(files).find(([name]) => name.endsWith(`${suffix}.${type}`))?.[1],
  );
  if (!shp) return undefined;
  // The published types predate this form of the call.
  const { features } = (await shapefile({ shp, dbf } as never)) as GeoJSON.FeatureCollection;
  return shapesOf(features);
}
