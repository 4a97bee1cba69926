import { encodePath, type EncodedPath } from '@storm/core/evac/path-codec';
import { zoneName } from '@storm/core/evac/zones';
import { pathsOf, polygonsOf, type Area, type Line, type Position } from '@storm/core/geo/geometry';
import { countyNamed } from '@storm/florida/counties';
import { countyAt } from '@storm/florida/county-outlines';
import { z } from 'zod';
import type { Fields } from '../../formats/arcgis/page.ts';
import { isNearFlorida } from '../../formats/arcgis/values.ts';
import { roadName } from '../roads/road-name.ts';
import { STEPS_PER_DEGREE } from './steps.ts';

/** A row of the zone or route layer as it is stored. A part is a polygon's rings, or one line. */
export interface ShapeRow {
  /** Empty for a ramp or a road with no name. */
  name: string;
  county: string | null;
  /** None for a zone whose outline cannot be read. */
  parts: EncodedPath[][];
}

const unchecked = (...types: string[]) =>
  z.object({ type: z.enum(types), coordinates: z.array(z.unknown()) });
const AnyArea = unchecked('Polygon', 'MultiPolygon');
const AnyLine = unchecked('LineString', 'MultiLineString');

function encoded(path: Position[]): EncodedPath {
  if (!path.every(isNearFlorida)) throw new Error('a shape has a position outside Florida');
  return encodePath(path, STEPS_PER_DEGREE);
}

function countyOf(written: string | undefined, [lon, lat]: Position): string | null {
  return (countyNamed(written ?? '') ?? countyAt({ lat, lon }))?.name ?? null;
}

export function toZoneRow(fields: Fields): ShapeRow | undefined {
  const name = zoneName(fields.text('EZone', 'EZone_2') ?? '');
  if (!name) return undefined;
  // Official outlines cross themselves and are left unclosed. They are kept, and only slivers are dropped.
  const polygons = polygonsOf(AnyArea.parse(fields.geometry) as Area)
    .filter(([outer]) => outer && outer.length >= 3)
    .map((rings) => rings.filter((ring) => ring.length >= 3));
  if (!polygons[0]) return undefined;
  const closed = (ring: Position[]): Position[] =>
    String(ring[0]) === String(ring.at(-1)) ? ring : [...ring, ring[0]!];
  return {
    name,
    county: countyOf(fields.text('County_Nam'), polygons[0][0]![0]!),
    parts: polygons.map((rings) => rings.map((ring) => encoded(closed(ring)))),
  };
}

/** Stands for a zone's row that `toZoneRow` refused, so that its land is not taken to be in no zone. */
export function toZoneGap(fields: Fields): ShapeRow {
  return { name: '', county: countyNamed(fields.text('County_Nam') ?? '')?.name ?? null, parts: [] };
}

export function toRouteRow(fields: Fields): ShapeRow {
  const paths = pathsOf(AnyLine.parse(fields.geometry) as Line).filter((path) => path.length >= 2);
  if (!paths[0]) throw new Error('a route has no line');
  const numbered = [fields.text('SHIELD'), fields.text('HWY_NUM')];
  return {
    name: roadName(fields.text('NAME') ?? (numbered[1] ? `${numbered[0] ?? 'Highway'} ${numbered[1]}` : '')),
    county: countyOf(fields.text('NAMELSAD'), paths[0][0]!),
    parts: paths.map((path) => [encoded(path)]),
  };
}
