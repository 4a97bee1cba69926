// Turns pages of the zone and route layers into what is stored, and what is stored into indexes.
import { gunzipSync, gzipSync } from 'node:zlib';
import type { TileLayer } from '@storm/core/evac/map-data';
import type { Road } from '@storm/core/evac/routes';
import { fieldsOf, readPage, type Page } from '../../formats/arcgis/page.ts';
import { convertEach, reasonOf, type Reject } from '../../runtime/polling/source.ts';
import { toRouteRow, toZoneGap, toZoneRow, type ShapeRow } from '../fdem/shapes.ts';
import { packRoutes } from './pack-routes.ts';
import type { Shapes } from './shapes.ts';
import { packZones, type ZoneShapes } from './zone-index.ts';

export interface ConvertedPage {
  /** Its `ShapeRow`s as gzipped JSON. Undefined if there is none. */
  stored: Uint8Array | undefined;
  hasShapes: boolean;
  rejected: string[];
}

export function convertPage({ layer, bytes }: { layer: TileLayer; bytes: Uint8Array }): Page<ConvertedPage> {
  const page = readPage(bytes);
  const convert = layer === 'zones' ? toZoneRow : toRouteRow;
  const rejected: string[] = [];
  const reject: Reject = (reason) => void rejected.push(reason);
  const rows = convertEach(page.content, fieldsOf, reject).flatMap((fields) => {
    try {
      return convert(fields) ?? [];
    } catch (error) {
      reject(reasonOf(error));
      return layer === 'zones' ? toZoneGap(fields) : [];
    }
  });
  const stored = rows.length ? gzipSync(JSON.stringify(rows)) : undefined;
  return { ...page, content: { stored, hasShapes: rows.some(({ parts }) => parts.length), rejected } };
}

function* rowsOf(pages: Uint8Array[]): Iterable<ShapeRow> {
  for (const page of pages) yield* JSON.parse(String(gunzipSync(page))) as ShapeRow[];
}

export const indexZones = (pages: Uint8Array[]): ZoneShapes => packZones(() => rowsOf(pages));
export const indexRoutes = (pages: Uint8Array[]): Shapes<Road> => packRoutes(rowsOf(pages));
