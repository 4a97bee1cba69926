import type { FastifyInstance } from 'fastify';
import type { Feature } from 'geojson';
import type { DrillPart } from '../../drill/scene.ts';
import { derived } from '../../runtime/derived.ts';
import { DEFAULT_ADDRESSES } from '../addresses.ts';
import { eventRows, routeRows } from './roads.ts';
import { femaOpenRows, inventoryRows, stateOpenRows } from './shelters.ts';
import { zoneRows } from './zones.ts';

const MOST_ROWS = 1000;
const EDITED_AT = Date.parse('2024-12-01');

interface Query {
  returnCountOnly?: string;
  resultOffset?: string;
  resultRecordCount?: string;
}

/** An ArcGIS layer: its description, its count and its pages. */
function playLayer(mirror: FastifyInstance, address: string, rows: () => Feature[]): void {
  const path = address.replace('https:/', '');
  mirror.get(path, () => ({ maxRecordCount: MOST_ROWS, editingInfo: { lastEditDate: EDITED_AT } }));
  mirror.get<{ Querystring: Query }>(`${path}/query`, ({ query }) => {
    if (query.returnCountOnly) return { count: rows().length };
    const from = Number(query.resultOffset ?? 0);
    const to = from + Math.min(Number(query.resultRecordCount ?? MOST_ROWS), MOST_ROWS);
    const properties = { exceededTransferLimit: to < rows().length };
    return { type: 'FeatureCollection', properties, features: rows().slice(from, to) };
  });
}

/** The state's and FEMA's layers. */
export const play: DrillPart = (mirror, scene) => {
  const playAt = (setting: keyof typeof DEFAULT_ADDRESSES, rows: () => Feature[], layer = ''): void =>
    playLayer(mirror, DEFAULT_ADDRESSES[setting][0] + layer, rows);
  const routes = derived(routeRows);
  playAt('EVAC_ZONES_URL', derived(zoneRows));
  playAt('EVAC_ROUTES_URL', routes);
  playAt('SHELTER_INVENTORY_URL', derived(inventoryRows));
  const onceOrdered = (rows: () => Feature[]) => () => (scene.hasReached('orders') ? rows() : []);
  playAt('STATE_OPEN_SHELTERS_URL', onceOrdered(derived(stateOpenRows)));
  playAt('FEMA_OPEN_SHELTERS_URL', onceOrdered(derived(femaOpenRows)));
  playAt('FDOT_ROAD_EVENTS_URL', () => eventRows(routes(), scene));
  playAt('STATE_ROAD_EVENTS_URL', () => [], '/:layer');
};
