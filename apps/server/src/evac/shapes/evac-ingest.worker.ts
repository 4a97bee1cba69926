// Turns pages of the zone and route layers into what is stored, and what is stored into indexes.
import { gunzipSync, gzipSync } from 'node:zlib';
import type { TileLayer } from '@storm/core/evac/map-data';
import type { Road } from '@storm/core/evac/routes';
import { fieldsOf, readPage, type Page } from '../../sources/arcgis/page.ts';
import { toRouteRow, toZoneRow, type ShapeRow } from '../../sources/fdem/shapes.ts';
import { convertEach } from '../../sources/source.ts';
import { packRoutes } from './pack-routes.ts';
import type { Shapes } from './shapes.ts';
import { packZones, type ZoneShapes } from './zone-index.ts';

export interface ConvertedPage {
  /** Its `ShapeRow`s as gzipped JSON. Undefined if none was usable. */
  stored: Uint8Array | undefined;
  rejected: string[];
}

export function convertPage({ layer, bytes }: { layer: TileLayer; bytes: Uint8Array }): Page<ConvertedPage> {
  const page = readPage(bytes);
  const convert = layer === 'zones' ? toZoneRow : toRouteRow;
  const rejected: string[] = [];
  const rows = convertEach(
    page.content,
    (row) => convert(fieldsOf(row)),
    (reason) => rejected.push(reason),
  );
  return { ...page, content: { stored: rows.length ? gzipSync(JSON.stringify(rows)) : undefined, rejected } };
}

function* rowsOf(pages: Uint8Array[]): Iterable<ShapeRow> {
  for (const page of pages) yield* JSON.parse(String(gunzipSync(page))) as ShapeRow[];
}

export const indexZones = (pages: Uint8Array[]): ZoneShapes => packZones(() => rowsOf(pages));
export const indexRoutes = (pages: Uint8Array[]): Shapes<Road> => packRoutes(rowsOf(pages));
