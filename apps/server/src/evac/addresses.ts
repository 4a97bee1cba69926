import { z } from 'zod';
import { httpUrl, readEnv, type Env } from '../runtime/settings.ts';

const FDEM = 'https://services.arcgis.com/3wFbqsFPLeKqOlIK/arcgis/rest/services';
const FDOT = 'https://gis.fdot.gov/arcgis/rest/services';

/** Each setting lists the addresses of one ArcGIS layer, to be tried in turn. */
export const DEFAULT_ADDRESSES = {
  EVAC_ZONES_URL: [
    `${FDEM}/KYZ_ZL_Vector_Enriched_Calculated_20230608/FeatureServer/46`,
    `${FDEM}/Evacuation_Zones_20230608/FeatureServer/12`,
  ],
  EVAC_ROUTES_URL: [`${FDEM}/Evacuation_Routes_Hosted/FeatureServer/0`],
  SHELTER_INVENTORY_URL: [`${FDEM}/Risk_Shelter_Inventory_General/FeatureServer/0`],
  STATE_OPEN_SHELTERS_URL: [`${FDEM}/Open_Shelters_in_Florida_(View_Only)/FeatureServer/0`],
  FEMA_OPEN_SHELTERS_URL: ['https://gis.fema.gov/arcgis/rest/services/NSS/OpenShelters/MapServer/0'],
  STATE_ROAD_EVENTS_URL: [`${FDEM}/Road_Closures/FeatureServer`],
  FDOT_ROAD_EVENTS_URL: [`${FDOT}/DIVAS_GetEvent/FeatureServer/0`, `${FDOT}/DIVAS_GetEvent/MapServer/0`],
};
export type Addresses = typeof DEFAULT_ADDRESSES;

// An address copied from a browser often ends in /query and its parameters.
const layerUrl = httpUrl.transform((url) => url.replace(/\/*(\/query\/?)?(\?.*)?$/i, ''));
const addressList = z
  .string()
  .transform((text) => text.split(/[\s,]+(?=https?:)/))
  .pipe(z.array(layerUrl));

export function readAddresses(env: Env): Addresses {
  const shape = Object.entries(DEFAULT_ADDRESSES).map(([name, usual]) => [name, addressList.default(usual)]);
  return readEnv(env, Object.fromEntries(shape)) as Addresses;
}
