import type { Expression } from './overlay.ts';

/** Street-level vector tiles, and what their provider calls the things that we draw. */
export interface OnlineTiles {
  /** A TileJSON address. */
  url: string;
  credit: string;
  layers: { water: string; building: string; road: string; roadName: string; town: string };
  isTown: Expression;
  /** Lower for the towns that matter more. */
  townRank: Expression;
}

const classIsOneOf = (...classes: string[]): Expression => ['match', ['get', 'class'], classes, true, false];

/** Both providers class roads by OpenStreetMap's words. */
export const IS_HIGHWAY = classIsOneOf('motorway');
export const IS_MAIN_ROAD = classIsOneOf('trunk', 'primary', 'secondary');
export const IS_STREET = classIsOneOf('tertiary', 'minor', 'street', 'street_limited');

/** OpenFreeMap, or any other server of the OpenMapTiles schema. */
export function openMapTiles(url: string): OnlineTiles {
  return {
    url,
    credit: `${url.includes('openfreemap.org') ? 'OpenFreeMap ' : ''}© OpenMapTiles © OpenStreetMap`,
    layers: {
      water: 'water',
      building: 'building',
      road: 'transportation',
      roadName: 'transportation_name',
      town: 'place',
    },
    isTown: classIsOneOf('city', 'town', 'village', 'suburb'),
    townRank: ['get', 'rank'],
  };
}

export const MAPBOX_STREETS: OnlineTiles = {
  url: 'mapbox://mapbox.mapbox-streets-v8',
  credit: '© Mapbox © OpenStreetMap',
  layers: { water: 'water', building: 'building', road: 'road', roadName: 'road', town: 'place_label' },
  isTown: classIsOneOf('settlement'),
  townRank: ['get', 'symbolrank'],
};
